/** Turns a file's rows into rows for `staged`, and notes those that can't be. */
import { Readable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { cleanCell, EMPTY_CELL, errorIn, Fault } from "./cells/cell.ts";
import { ROOM_VAT } from "./cells/units.ts";
import { refuseUnitOutsideHeader } from "./doubtful-layout.ts";
import type { FaultLog } from "./fault-log.ts";
import type { Fields, ValuesOf } from "./fields.ts";
import type { Meanings } from "./meanings.ts";
import type { Input } from "./inputs.ts";
import { holdsNoData, isFootnote } from "./non-data-rows.ts";
import type { FileContext, RowMaker, StagedRow } from "./tables/table-spec.ts";

export interface RowReading {
  makeRows: RowMaker<Fields>;
  faults: FaultLog;
  meanings: Meanings;
  /** Reading stops at this many bad rows. Unknown words don't count, so that all are asked at once. */
  maxBadRows: number;
  stage(rows: StagedRow[]): Promise<void>;
  /** Is given what could be read of them. */
  noteBadRows(rows: ValuesOf<Fields>[], file: FileContext): Promise<void>;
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

function readCells(
  input: Input,
  cells: string[],
  meanings: Meanings,
): { values: ValuesOf<Fields>; faults: Fault[] } {
  const { columns, sheet, fixed } = input;
  const values: Record<string, unknown> = { ...fixed };
  const faults: Fault[] = [];
  for (const { key, field, index, exponent, vat } of columns) {
    const cell = cleanCell(cells[index] ?? "");
    const read = (word: string): unknown => field.read(word, exponent);
    const value =
      (cell ? (errorIn(cell) ?? meanings.read(field.label, cell, read)) : null) ??
      (field.required ? EMPTY_CELL : undefined);
    if (value instanceof Fault) faults.push(value.blaming(key));
    else if (value && vat === "excluded") values[key] = Math.round(Number(value) * (1 + ROOM_VAT));
    else values[key] = value;
  }
  if (cells.slice(sheet.header.length).some(cleanCell)) return { values, faults: [TOO_WIDE] };
  const isNote = faults.length > 0 && isLone(cells) && !cells.some(errorIn);
  return { values, faults: isNote ? [LONE_CELL] : faults };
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
  { makeRows, faults, meanings, maxBadRows, stage, noteBadRows }: RowReading,
  onProgress: (share: number) => void,
): Promise<number> {
  const keys = new Set(input.columns.map(({ key }) => key));
  const file = { source: input.source, has: (key: string) => keys.has(key) || key in input.fixed };
  let line = input.lineOffset + input.sheet.headerRow;
  // A stream reads ahead, so the next batch is parsed while the database works on this one.
  const batches = Readable.from(inBatches(input.sheet.rows(onProgress)), { highWaterMark: 1 });
  for await (const batch of batches as AsyncIterable<string[][]>) {
    const read = batch.map((cells) => readCells(input, cells, meanings));
    const readable = read.filter((row) => row.faults.length === 0).map(({ values }) => values);
    const made = (await makeRows(readable, file)).values();
    const good: StagedRow[] = [];
    const bad: ValuesOf<Fields>[] = [];
    for (const [at, own] of read.entries()) {
      if (faults.badRows - faults.unexplainedRows >= maxBadRows) return line;
      line++;
      const results = own.faults.length > 0 ? own.faults : [made.next().value ?? []].flat();
      const causes = results.filter((result) => result instanceof Fault);
      if (causes.length === 0) {
        for (const row of results) good.push(Object.assign(row, { line, file: input.lineOffset }));
        continue;
      }
      const cells = batch[at];
      if (isLone(cells) || isFootnote(cells)) {
        refuseUnitOutsideHeader(input, cells.join(" "), input.columns);
      }
      if (holdsNoData(cells, input)) continue;
      faults.add(line, causes);
      if (!isLone(cells)) bad.push(own.values);
    }
    if (good.length > 0) await stage(good);
    if (bad.length > 0) await noteBadRows(bad, file);
    await yieldToEventLoop();
  }
  return line;
}
