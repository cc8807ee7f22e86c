import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Row } from "read-excel-file/node";
import { WORKBOOK_READER } from "../../../paths.ts";
import { MarketRefusal } from "../../store/refusal.ts";
import {
  findHeading,
  HEADER_WINDOW,
  type InputFile,
  type KnowsHeader,
  type MergedCell,
  refuseFile,
  rowsOf,
  type Sheet,
} from "./sheet.ts";
import { type Merge, readLayout } from "./xlsx-layout.ts";

const UNREADABLE = {
  en: "this is not an xlsx file that can be read. Open it in Excel or WPS and save it as xlsx or CSV.",
  zh: "无法读取此 xlsx 文件。请用 Excel 或 WPS 打开，另存为 xlsx 或 CSV。",
};

/** A sheet that holds only a chart has no `data`. */
type Workbook = { sheet: string; data?: Row[] }[];

async function readWorkbook(file: InputFile): Promise<[Merge[][], Workbook]> {
  const merges = await readLayout(file);
  const [workbook] = await once(new Worker(WORKBOOK_READER, { workerData: file.path }), "message");
  return [merges, workbook];
}

/** Gives a merged cell's value to each row that it spans, except one that holds nothing else. */
function fillDown(rows: Row[], { column, top, bottom }: Merge): MergedCell[] {
  const value = rows[top]?.[column] ?? null;
  if (value === null) return [];
  const lacking = rows
    .slice(top + 1, bottom + 1)
    .filter((row) => row[column] === null && row.some((cell) => cell !== null));
  for (const row of lacking) row[column] = value;
  return lacking.length > 0 ? [{ column, row: top + 1 }] : [];
}

// A date cell has no time zone. The reader gives its digits as UTC.
const toCells = (row: Row): string[] =>
  row.map((cell) =>
    cell instanceof Date ? (cell.toJSON() ?? "").slice(0, 10) : String(cell ?? ""),
  );

export async function openXlsx(file: InputFile, knows: KnowsHeader): Promise<Sheet[]> {
  const [merges, workbook] = await readWorkbook(file).catch((error: unknown) => {
    throw error instanceof MarketRefusal ? error : refuseFile(file, UNREADABLE);
  });
  return workbook.flatMap(({ sheet: name, data = [] }, at) => {
    const filled = (merges.at(at) ?? []).flatMap((merge) => fillDown(data, merge));
    const heading = findHeading(data.slice(0, HEADER_WINDOW).map(toCells), knows);
    if (!heading) return [];
    const merged = filled.filter(({ row }) => row > heading.headerRow);
    return { ...heading, name, merged, rows: rowsOf(data.slice(heading.headerRow), toCells) };
  });
}
