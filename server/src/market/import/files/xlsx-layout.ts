/** What the workbook reader doesn't tell: a file's size before it is read, and its merged cells. */
import type { Readable } from "node:stream";
import { openPromise as openZip } from "yauzl";
import { type InputFile, refuseFile } from "./sheet.ts";

const MAX_ROWS = 200_000;
const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
/** The reader fills in every cell up to the last row and column, however few have a value. */
const MAX_CELLS = 20_000_000;

const TOO_LARGE = {
  en: "an xlsx file may have 200,000 rows and 200 MB unpacked. Save it as CSV, which may be 1 GB.",
  zh: "xlsx 文件最多 20 万行、解压后 200 MB。请另存为 CSV 后导入。",
};

/** The first column of a merged cell, which holds its value in row `top`. All count from 0. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

interface Part {
  merges: Merge[];
  /** The tags that list sheets, and those that say in which part each is. */
  links: string[];
}

const CELL_WITH_VALUE = /<(?:\w+:)?c\b[^<>]*? r="([A-Z]+)(\d+)"[^<>]*(?<!\/)>(?!<\/)/g;
const MERGED_CELL = /<(?:\w+:)?mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;
const LINK = /<(?:\w+:)?(?:sheet|Relationship) [^<]*/g;
const LONGEST_TAG = 2000;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The text in pieces that cut no tag. */
async function* wholeTags(part: Readable): AsyncIterable<string> {
  let rest = "";
  for await (const piece of part.setEncoding("latin1")) {
    const xml: string = rest + piece;
    const end = Math.max(xml.lastIndexOf("<"), xml.length - LONGEST_TAG, 0);
    rest = xml.slice(end);
    yield xml.slice(0, end);
  }
  yield rest;
}

async function readPart(file: InputFile, part: Readable): Promise<Part> {
  const found: Part = { merges: [], links: [] };
  let [rows, columns, mergedRows] = [0, 0, 0];
  for await (const xml of wholeTags(part)) {
    for (const [, letters, row] of xml.matchAll(CELL_WITH_VALUE)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
    for (const [, letters, first, last] of xml.matchAll(MERGED_CELL)) {
      const [top, bottom] = [Number(first) - 1, Math.min(Number(last), rows) - 1];
      if (bottom <= top) continue;
      found.merges.push({ column: columnNumber(letters) - 1, top, bottom });
      mergedRows += bottom - top;
    }
    found.links.push(...(xml.match(LINK) ?? []));
    if (rows > MAX_ROWS + 1 || Math.max(rows * columns, mergedRows) > MAX_CELLS) {
      throw refuseFile(file, TOO_LARGE);
    }
  }
  return found;
}

/** Streams through the file, and refuses one that is too large. Gives each sheet's merges, in order. */
export async function readLayout(file: InputFile): Promise<Merge[][]> {
  const zip = await openZip(file.path);
  const parts = new Map<string, Part>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_BYTES) throw refuseFile(file, TOO_LARGE);
    if (!/\.xml(\.rels)?$/.test(entry.fileName)) continue;
    parts.set(entry.fileName, await readPart(file, await zip.openReadStreamPromise(entry)));
  }
  const linksIn = (name: string): string[] => parts.get(name)?.links ?? [];
  const targets = new Map(
    linksIn("xl/_rels/workbook.xml.rels").map((link) => [
      / Id="([^"]*)"/.exec(link)?.[1],
      / Target="(?:\/xl\/)?([^"]*)"/.exec(link)?.[1],
    ]),
  );
  return linksIn("xl/workbook.xml").map(
    (sheet) => parts.get(`xl/${targets.get(/:id="([^"]*)"/.exec(sheet)?.[1])}`)?.merges ?? [],
  );
}
