import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { Worker } from "node:worker_threads";
import type { Range } from "@e965/xlsx";
import iconv from "iconv-lite";
import { openPromise as openZip } from "yauzl";
import { WORKBOOK_READER } from "../../paths.ts";
import { cleanCell, errorIn } from "../cells/cell.ts";
import { findHeading, HEADER_WINDOW } from "./heading.ts";
import { asShown } from "./number-format.ts";
import { refuseFile, rowsOf } from "./sheet.ts";
import type { KnowsHeader, Merge, ScannedFile, Sheet } from "./sheet.ts";

type Cell = string | number | boolean | Date | { value: number; format: string } | null;
type Workbook = { name: string; hidden: boolean; merges: Range[]; rows: Cell[][] }[];

const MAX_ROWS = 200_000;
const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
const resourceLimits = { maxOldGenerationSizeMb: 1024 };

const TOO_LARGE = {
  en: "a workbook may have 200,000 rows and 200 MB unpacked. Save it as CSV, which may be 1 GB.",
  zh: "工作簿最多 20 万行、解压后 200 MB。请另存为 CSV 后导入。",
};
export const UNREADABLE = {
  en: "this is not CSV, GeoJSON or a workbook that can be read. Open it in Excel or WPS, remove any password, and save it as xlsx or CSV.",
  zh: "不是可读取的 CSV、GeoJSON 或工作簿。请用 Excel 或 WPS 打开，去掉密码后另存为 xlsx 或 CSV。",
};

/** Only an xlsx file is packed. */
async function unpackedBytes(path: string): Promise<number> {
  let bytes = 0;
  for await (const entry of (await openZip(path)).eachEntry()) bytes += entry.uncompressedSize;
  return bytes;
}

async function readWorkbook(file: ScannedFile): Promise<Workbook> {
  const bytes = await unpackedBytes(file.path).catch(() => file.bytes);
  if (bytes > MAX_UNPACKED_BYTES) throw refuseFile(file, TOO_LARGE);
  const content = await readFile(file.path);
  const workerData = file.head ? iconv.decode(content, file.encoding) : content;
  const reader = new Worker(WORKBOOK_READER, { workerData, resourceLimits });
  const [workbook]: Workbook[] = await once(reader, "message").catch(({ code }) => {
    throw refuseFile(file, code === "ERR_WORKER_OUT_OF_MEMORY" ? TOO_LARGE : UNREADABLE);
  });
  if (workbook.some(({ rows }) => rows.length > MAX_ROWS + 1)) throw refuseFile(file, TOO_LARGE);
  return workbook;
}

function textOf(cell: Cell): string {
  if (cell instanceof Date) return (cell.toJSON() ?? "").slice(0, 10);
  if (cell && typeof cell === "object") return asShown(cell.value, cell.format);
  // A spreadsheet keeps 15 digits of a number, and puts zeros for the rest.
  const lostDigits =
    typeof cell === "number" && cell >= 1e15 && (cell % 10 === 0 || cell > 2 ** 53);
  return lostDigits ? cell.toExponential() : String(cell ?? "");
}

const textsOf = (row: Cell[], length = row.length): string[] =>
  Array.from({ length }, (_, at) => textOf(row[at]));

/** Gives a merged cell's value to each row that it spans, except one that holds nothing else. */
function fillDown(rows: Cell[][], { s: { r: top, c: left }, e: end }: Range): Merge[] {
  const value = rows[top]?.[left];
  if (!cleanCell(textOf(value))) return [];
  let bottom = top;
  for (const [at, row] of rows.slice(top + 1, end.r + 1).entries()) {
    if (row[left] != null || !row.some((cell) => cell !== null && !errorIn(textOf(cell)))) continue;
    row[left] = value;
    bottom = top + 1 + at;
  }
  return [{ top, bottom, left, right: end.c }];
}

/** It may also be a web page or XML, which hotel systems often save under the name .xls. */
export async function openWorkbook(file: ScannedFile, knows: KnowsHeader): Promise<Sheet[]> {
  return (await readWorkbook(file)).flatMap(({ name, hidden, merges, rows }) => {
    const filled = merges.flatMap((merge) => fillDown(rows, merge));
    const width = rows.reduce((widest, { length }) => Math.max(widest, length), 0);
    const firstRows = rows.slice(0, HEADER_WINDOW).map((row) => textsOf(row, width));
    const firstMerges = filled.filter(({ top }) => top < HEADER_WINDOW);
    const heading = findHeading(firstRows, knows, firstMerges);
    if (!heading) return [];
    const merged = filled.filter(({ top }) => top >= heading.headerRow);
    return {
      ...heading,
      name,
      hidden,
      merged,
      rows: rowsOf(rows.slice(heading.headerRow), textsOf),
    };
  });
}
