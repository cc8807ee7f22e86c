/** Turns a file's rows into rows for `staged`, and notes those that can't be. */
import { Readable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { cleanCell, EMPTY_CELL, errorIn, Fault } from "./cells/cell.ts";
import { refuseUnitOutsideHeader } from "./doubtful-layout.ts";
import type { FaultLog } from "./fault-log.ts";
import type { Fields, ValuesOf } from "./fields.ts";
import type { Input } from "./inputs.ts";
import { holdsNoData, isFootnote } from "./non-data-rows.ts";
import type { RowMaker, StagedRow } from "./tables/table-spec.ts";

export interface RowReading {
  makeRows: RowMaker<Fields>;
  faults: FaultLog;
  /** Reading stops at this many bad rows. */
  maxBadRows: number;
  stage(rows: StagedRow[]): Promise<void>;
}

/** Few enough that a server which is importing goes on answering. */
const BATCH_ROWS = 1000;

const TOO_WIDE = new Fault(
  "has more cells than the header; a value that holds the separator needs quotation marks",
  "单元格比表头多；含分隔符的值需要加引号",
);
const LONE_CELL = new Fault(
  "has only one cell filled; if it is a note or a heading, remove the row",
  "只有一个单元格有内容；若是注释或小标题，请删去该行",
);

const isLone = (cells: string[]): boolean => cells.filter(cleanCell).length === 1;

function readCells({ columns, sheet }: Input, cells: string[]): ValuesOf<Fields> | Fault[] {
  if (cells.length > sheet.header.length && cells.slice(sheet.header.length).some(cleanCell)) {
    return [TOO_WIDE];
  }
  const values: Record<string, unknown> = {};
  const faults: Fault[] = [];
  for (const { key, field, index, exponent } of columns) {
    const cell = cleanCell(cells[index] ?? "");
    const value =
      (cell ? (errorIn(cell) ?? field.read(cell, exponent)) : null) ??
      (field.required ? EMPTY_CELL : undefined);
    if (value instanceof Fault) faults.push(value.blaming(key));
    else values[key] = value;
  }
  if (faults.length === 0) return values;
  return isLone(cells) && !cells.some(errorIn) ? [LONE_CELL] : faults;
}

async function* inBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
): AsyncIterable<Item[]> {
  const batch: Item[] = [];
  for await (const item of items) if (batch.push(item) === BATCH_ROWS) yield batch.splice(0);
  yield batch;
}

/** Gives the last line that it read. */
export async function readRows(
  input: Input,
  { makeRows, faults, maxBadRows, stage }: RowReading,
  onProgress: (share: number) => void,
): Promise<number> {
  const keys = new Set(input.columns.map(({ key }) => key));
  const file = { source: input.source, has: (key: string) => keys.has(key) };
  let line = input.lineOffset + input.sheet.headerRow;
  // A stream reads ahead, so the next batch is parsed while the database works on this one.
  const batches = Readable.from(inBatches(input.sheet.rows(onProgress)), { highWaterMark: 1 });
  for await (const batch of batches as AsyncIterable<string[][]>) {
    const read = batch.map((cells) => readCells(input, cells));
    const readable = read.filter((values): values is ValuesOf<Fields> => !Array.isArray(values));
    const made = (await makeRows(readable, file)).values();
    const good: StagedRow[] = [];
    for (const [at, values] of read.entries()) {
      if (faults.badRows >= maxBadRows) return line;
      line++;
      const row = Array.isArray(values) ? values : (made.next().value as StagedRow | Fault);
      if (!Array.isArray(row) && !(row instanceof Fault)) {
        good.push(Object.assign(row, { line, file: input.lineOffset }));
        continue;
      }
      const cells = batch[at];
      if (isLone(cells) || isFootnote(cells)) {
        refuseUnitOutsideHeader(input, cells.join(" "), input.columns);
      }
      if (!holdsNoData(cells, input)) faults.add(line, [row].flat());
    }
    if (good.length > 0) await stage(good);
    await yieldToEventLoop();
  }
  return line;
}
