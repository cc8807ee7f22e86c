/** Turns a file's rows into rows for `staged`, and notes those that can't be. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { cleanCell, Misread } from "./cells/cell.ts";
import type { FaultLog } from "./fault-log.ts";
import type { Fields, ValuesOf } from "./fields.ts";
import type { Input } from "./inputs.ts";
import type { RowMaker, StagedRow } from "./tables/table-spec.ts";

export interface RowReading {
  makeRow: RowMaker<Fields>;
  faults: FaultLog;
  /** Reading stops at this many bad rows. */
  maxBadRows: number;
  stage(rows: StagedRow[]): Promise<void>;
}

const BATCH_ROWS = 2000;
/** So that a server which is importing goes on answering. */
const ROWS_PER_TURN = 500;

const EMPTY = new Misread("is empty", "不能为空");
const TOO_WIDE = new Misread(
  "has more cells than the header; a value that holds the separator needs quotation marks",
  "单元格比表头多；含分隔符的值需要加引号",
);
const TOTALS = /^(?:合计|总计|小计|(?:grand )?totals?)[:：]?$/i;

function readCells({ columns, sheet }: Input, cells: string[]): ValuesOf<Fields> | Misread[] {
  if (cells.length > sheet.header.length && cells.slice(sheet.header.length).some(cleanCell)) {
    return [TOO_WIDE];
  }
  const values: Record<string, unknown> = {};
  const faults: Misread[] = [];
  for (const { key, field, index, exponent } of columns) {
    const cell = cleanCell(cells[index] ?? "");
    const value =
      (cell ? field.read(cell, exponent) : null) ?? (field.required ? EMPTY : undefined);
    if (value instanceof Misread) faults.push(new Misread(value.cause.en, value.cause.zh, key));
    else values[key] = value;
  }
  return faults.length > 0 ? faults : values;
}

/** Of rows that can't be read: an empty one, a line of totals, or the header again. */
function holdsNoData(cells: string[], header: string[]): boolean {
  const texts = cells.map(cleanCell);
  const first = texts.find(Boolean);
  return (
    !first || TOTALS.test(first) || texts.every((text, at) => text === cleanCell(header[at] ?? ""))
  );
}

/** Gives the last line that it read. */
export async function readRows(
  input: Input,
  { makeRow, faults, maxBadRows, stage }: RowReading,
  onProgress: (share: number) => void,
): Promise<number> {
  const keys = new Set(input.columns.map(({ key }) => key));
  const file = { source: input.source, has: (key: string) => keys.has(key) };
  let line = input.lineOffset + input.sheet.headerRow;
  let batch: StagedRow[] = [];
  for await (const cells of input.sheet.rows(onProgress)) {
    if (faults.badRows >= maxBadRows) break;
    if (++line % ROWS_PER_TURN === 0) await yieldToEventLoop();
    const values = readCells(input, cells);
    const row = Array.isArray(values) ? values : makeRow(values, file);
    if (Array.isArray(row) || row instanceof Misread) {
      if (!holdsNoData(cells, input.sheet.header)) faults.add(line, [row].flat());
    } else if (batch.push(Object.assign(row, { line })) === BATCH_ROWS) {
      await stage(batch);
      batch = [];
    }
  }
  if (batch.length > 0) await stage(batch);
  return line;
}
