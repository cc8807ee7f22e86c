/**
 * What the workbook reader doesn't tell: a file's size before it is read, hidden sheets, merged
 * cells, and the cells that it reads as empty or without their unit.
 */
import type { Readable } from "node:stream";
import { openPromise as openZip } from "yauzl";
import { UNCALCULATED } from "../cells/cell.ts";
import { inLargeUnit } from "./number-format.ts";
import { type InputFile, type Merge, refuseFile } from "./sheet.ts";
import { INDEX_PARTS, readIndex, type WorkbookIndex } from "./xlsx-index.ts";
import { attribute, eachTag } from "./xlsx-tags.ts";

const MAX_ROWS = 200_000;
const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
/** The reader fills in every cell up to the last row and column, however few have a value. */
const MAX_CELLS = 20_000_000;

const TOO_LARGE = {
  en: "an xlsx file may have 200,000 rows and 200 MB unpacked. Save it as CSV, which may be 1 GB.",
  zh: "xlsx 文件最多 20 万行、解压后 200 MB。请另存为 CSV 后导入。",
};

interface Cells {
  merges: Merge[];
  /** Text to take in place of the reader's value. Rows and columns count from 0. */
  shown: { row: number; column: number; text: string }[];
}

export interface SheetLayout extends Cells {
  hidden: boolean;
}

const [placeOf, typeOf, styleOf, rangeOf] = ["r", "t", "s", "ref"].map(attribute);

function position(address: string): [row: number, column: number] {
  const [, letters = "", row] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return [Number(row) - 1, column - 1];
}

interface Cell {
  tag: string;
  hasFormula: boolean;
  value?: string;
}

function shownText({ tag, hasFormula, value }: Cell, index: WorkbookIndex): string | undefined {
  const type = typeOf(tag) ?? "n";
  if (hasFormula && type !== "inlineStr") {
    // A formula may well give empty text. Some writers put 0 where they have no result.
    const lacksResult = type === "str" ? value === undefined : !value;
    if (lacksResult || (index.awaitsCalculation && value === "0")) return UNCALCULATED;
  }
  if (type === "e") return value;
  const format = type === "n" && value && index.formats[Number(styleOf(tag) ?? 0)];
  return format ? inLargeUnit(Number(value), format) : undefined;
}

async function readCells(file: InputFile, part: Readable, index: WorkbookIndex): Promise<Cells> {
  const found: Cells = { merges: [], shown: [] };
  let [row, column, rows, columns, mergedRows] = [-1, -1, 0, 0, 0];
  let cell: Cell | undefined;
  function endCell(): void {
    const text = cell && shownText(cell, index);
    if (text) found.shown.push({ row, column, text });
    cell = undefined;
  }
  await eachTag(part, ["row", "c", "f", "v", "is", "mergeCell", "extLst"], (name, tag) => {
    if (name === "f" || name === "v" || name === "is") {
      if (!cell) return;
      if (name === "f") cell.hasFormula = true;
      if (name === "v") cell.value = tag.slice(tag.indexOf(">") + 1).trim();
      [rows, columns] = [Math.max(rows, row + 1), Math.max(columns, column + 1)];
    } else endCell();
    // A row or cell that gives no place follows the one before.
    if (name === "row") [row, column] = [Number(placeOf(tag) ?? row + 2) - 1, -1];
    if (name === "c") {
      const place = placeOf(tag);
      [row, column] = place ? position(place) : [row, column + 1];
      cell = { tag, hasFormula: false };
    }
    if (name === "mergeCell") {
      const [first, end = first] = (rangeOf(tag) ?? "").split(":");
      const [[top, left], [last, right]] = [position(first), position(end)];
      const bottom = Math.min(last, rows - 1);
      if (!(bottom >= top)) return;
      found.merges.push({ top, bottom, left, right });
      mergedRows += bottom - top;
    }
    if (rows > MAX_ROWS + 1 || Math.max(rows * columns, mergedRows) > MAX_CELLS) {
      throw refuseFile(file, TOO_LARGE);
    }
  });
  endCell();
  return found;
}

async function* eachPart(
  file: InputFile,
  isWanted: (name: string) => boolean,
): AsyncIterable<Readable & { name: string }> {
  const zip = await openZip(file.path);
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_BYTES) throw refuseFile(file, TOO_LARGE);
    if (!isWanted(entry.fileName)) continue;
    yield Object.assign(await zip.openReadStreamPromise(entry), { name: entry.fileName });
  }
}

/** Streams through the file, and refuses one that is too large. Gives its sheets in order. */
export async function readLayout(file: InputFile): Promise<SheetLayout[]> {
  const index = await readIndex(eachPart(file, (name) => INDEX_PARTS.includes(name)));
  const parts = new Map<string, Cells>();
  for await (const part of eachPart(file, (name) => name.endsWith(".xml"))) {
    parts.set(part.name, await readCells(file, part, index));
  }
  return index.sheets.map(({ part, hidden }) => ({
    hidden,
    ...(parts.get(part) ?? { merges: [], shown: [] }),
  }));
}
