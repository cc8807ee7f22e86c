import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Row } from "read-excel-file/node";
import { WORKBOOK_READER } from "../../paths.ts";
import { MarketRefusal } from "../../market/store/refusal.ts";
import { cleanCell, errorIn } from "../cells/cell.ts";
import { findHeading, HEADER_WINDOW } from "./heading.ts";
import {
  type InputFile,
  type KnowsHeader,
  type Merge,
  refuseFile,
  rowsOf,
  type Sheet,
} from "./sheet.ts";
import { readLayout, type SheetLayout } from "./xlsx-layout.ts";

const UNREADABLE = {
  en: "this is not an xlsx file that can be read. Open it in Excel or WPS and save it as xlsx or CSV.",
  zh: "无法读取此 xlsx 文件。请用 Excel 或 WPS 打开，另存为 xlsx 或 CSV。",
};

/** A sheet that holds only a chart has no `data`. */
type Workbook = { sheet: string; data?: Row[] }[];

async function readWorkbook(file: InputFile): Promise<[SheetLayout[], Workbook]> {
  const layouts = await readLayout(file);
  const [workbook] = await once(new Worker(WORKBOOK_READER, { workerData: file.path }), "message");
  return [layouts, workbook];
}

/** The reader leaves out rows and columns at the end that it takes for empty, so the sheet may grow. */
function putShown(rows: Row[], shown: SheetLayout["shown"]): void {
  if (shown.length === 0) return;
  const width = shown.reduce(
    (most, { column }) => Math.max(most, column + 1),
    rows[0]?.length ?? 0,
  );
  for (const { row, column, text } of shown) {
    while (rows.length <= row) rows.push([]);
    rows[row][column] = text;
  }
  for (const row of rows) for (let at = 0; at < width; at++) row[at] ??= null;
}

const holdsValue = (cell: Row[number]): boolean => cell !== null && !errorIn(String(cell));

/** Gives a merged cell's value to each row that it spans, except one that holds nothing else. */
function fillDown(rows: Row[], merge: Merge): Merge[] {
  const { top, left } = merge;
  const value = rows[top]?.[left] ?? null;
  if (!cleanCell(String(value ?? ""))) return [];
  let bottom = top;
  for (const [at, row] of rows.slice(top + 1, merge.bottom + 1).entries()) {
    if (row[left] !== null || !row.some(holdsValue)) continue;
    row[left] = value;
    bottom = top + 1 + at;
  }
  return [{ ...merge, bottom }];
}

/** A spreadsheet keeps 15 digits of a number, and puts zeros for the rest. */
const lostDigits = (value: number): boolean =>
  value >= 1e15 && (value % 10 === 0 || !Number.isSafeInteger(value));

function toCell(cell: Row[number]): string {
  // A date cell has no time zone. The reader gives its digits as UTC.
  if (cell instanceof Date) return (cell.toJSON() ?? "").slice(0, 10);
  return typeof cell === "number" && lostDigits(cell) ? cell.toExponential() : String(cell ?? "");
}

const toCells = (row: Row): string[] => row.map(toCell);

export async function openXlsx(file: InputFile, knows: KnowsHeader): Promise<Sheet[]> {
  const [layouts, workbook] = await readWorkbook(file).catch((error: unknown) => {
    throw error instanceof MarketRefusal ? error : refuseFile(file, UNREADABLE);
  });
  return workbook.flatMap(({ sheet: name, data = [] }, at) => {
    const { hidden = false, merges = [], shown = [] } = layouts.at(at) ?? {};
    putShown(data, shown);
    const filled = merges.flatMap((merge) => fillDown(data, merge));
    const heading = findHeading(
      data.slice(0, HEADER_WINDOW).map(toCells),
      knows,
      filled.filter(({ top }) => top < HEADER_WINDOW),
    );
    if (!heading) return [];
    const merged = filled.filter(({ top }) => top >= heading.headerRow);
    const rows = rowsOf(data.slice(heading.headerRow), toCells);
    return { ...heading, name, hidden, merged, rows };
  });
}
