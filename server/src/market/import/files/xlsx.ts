import type { Readable } from "node:stream";
import readWorkbook, { type Row } from "read-excel-file/node";
import { openPromise as openZip } from "yauzl";
import { MarketRefusal } from "../../store/refusal.ts";
import {
  findHeading,
  HEADER_WINDOW,
  type InputFile,
  type KnowsHeader,
  refuseFile,
  rowsOf,
  type Sheet,
} from "./sheet.ts";

const MAX_ROWS = 200_000;
const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
/** The reader fills in every cell up to the last row and column, however few have a value. */
const MAX_CELLS = 20_000_000;

const TOO_LARGE = {
  en: "an xlsx file may have 200,000 rows and 200 MB unpacked. Save it as CSV, which may be 1 GB.",
  zh: "xlsx 文件最多 20 万行、解压后 200 MB。请另存为 CSV 后导入。",
};
const UNREADABLE = {
  en: "this is not an xlsx file that can be read. Open it in Excel or WPS and save it as xlsx or CSV.",
  zh: "无法读取此 xlsx 文件。请用 Excel 或 WPS 打开，另存为 xlsx 或 CSV。",
};

const CELL_WITH_VALUE = /<(?:\w+:)?c\b[^<>]*? r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

async function fitsLimits(worksheet: Readable): Promise<boolean> {
  let [rows, columns] = [0, 0];
  for await (const xml of worksheet.setEncoding("latin1") as AsyncIterable<string>) {
    for (const [, letters, row] of xml.matchAll(CELL_WITH_VALUE)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
    if (rows > MAX_ROWS + 1 || rows * columns > MAX_CELLS) return false;
  }
  return true;
}

/** The reader holds a whole workbook in memory, so its size is found out first, by streaming. */
async function refuseIfTooLarge(file: InputFile): Promise<void> {
  const zip = await openZip(file.path);
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_BYTES) throw refuseFile(file, TOO_LARGE);
    if (!entry.fileName.endsWith(".xml")) continue;
    if (!(await fitsLimits(await zip.openReadStreamPromise(entry)))) {
      throw refuseFile(file, TOO_LARGE);
    }
  }
}

// A date cell has no time zone. The reader gives its digits as UTC.
const toCells = (row: Row): string[] =>
  row.map((cell) =>
    cell instanceof Date ? (cell.toJSON() ?? "").slice(0, 10) : String(cell ?? ""),
  );

export async function openXlsx(file: InputFile, knows: KnowsHeader): Promise<Sheet[]> {
  const workbook = await refuseIfTooLarge(file)
    .then(() => readWorkbook(file.path))
    .catch((error: unknown) => {
      throw error instanceof MarketRefusal ? error : refuseFile(file, UNREADABLE);
    });
  return workbook.flatMap(({ sheet: name, data }) => {
    const heading = findHeading(data.slice(0, HEADER_WINDOW).map(toCells), knows);
    return heading
      ? { ...heading, name, rows: rowsOf(data.slice(heading.headerRow), toCells) }
      : [];
  });
}
