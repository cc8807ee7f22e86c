/** A table in a file, whatever the format: a header, and rows of text below it. */
import type { Wording } from "@hotel-invest/common";
import { MarketRefusal } from "../../store/refusal.ts";

export interface InputFile {
  path: string;
  /** What to call it in messages. */
  name: string;
}

export interface Heading {
  header: string[];
  /** From 1, as a spreadsheet numbers it. */
  headerRow: number;
  /** How many of its cells name a known column. */
  known: number;
  /** The text of the rows above it. */
  title?: string;
}

/** `column` is a position in the header, and `row` the cell's first, as a spreadsheet numbers it. */
export interface MergedCell {
  column: number;
  row: number;
}

export interface Sheet extends Heading {
  /** Only a workbook's sheets have one. */
  name?: string;
  /** Cells below the header whose value `rows` repeats for each row that they span. */
  merged?: MergedCell[];
  /** Every row below the header, empty ones too. May be read more than once. */
  rows(onProgress?: (share: number) => void): AsyncIterable<string[]> | Iterable<string[]>;
}

export type KnowsHeader = (cell: string) => boolean;

/** How far down a header is looked for. */
export const HEADER_WINDOW = 30;

export const refuseFile = ({ name }: InputFile, { en, zh }: Wording): MarketRefusal =>
  new MarketRefusal({ en: `${name}: ${en}`, zh: `${name}：${zh}` });

const words = ({ header }: Heading): number => header.filter((cell) => /\p{L}/u.test(cell)).length;

/** The one that names the most known columns, or else has the most words. Of equals, the first. */
export function likeliest<Candidate extends Heading>(
  candidates: Candidate[],
): Candidate | undefined {
  // A line of export details may hold one known word by chance.
  const known = (heading: Heading): number => (heading.known > 1 ? heading.known : 0);
  return candidates
    .filter(({ header }) => header.some((cell) => cell.trim()))
    .sort((a, b) => known(b) - known(a) || words(b) - words(a))[0];
}

export const findHeading = (rows: string[][], knows: KnowsHeader): Heading | undefined =>
  likeliest(
    rows.slice(0, HEADER_WINDOW).map((header, at) => ({
      header,
      headerRow: at + 1,
      known: header.filter(knows).length,
      title: rows.slice(0, at).flat().join(" "),
    })),
  );

/** The `rows` of a sheet that is held in memory. */
export const rowsOf = <Item>(items: Item[], toCells: (item: Item) => string[]): Sheet["rows"] =>
  function* (onProgress) {
    for (const [at, item] of items.entries()) {
      onProgress?.(at / items.length);
      yield toCells(item);
    }
  };
