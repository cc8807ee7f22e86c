/** A table in a file, whatever the format: a header, and rows of text below it. */
import type { Wording } from "@hotel-invest/common";
import { MarketRefusal } from "../../market/store/refusal.ts";

export interface InputFile {
  path: string;
  /** What to call it in messages. */
  name: string;
}

export interface ScannedFile extends InputFile {
  bytes: number;
  encoding: string;
  /** Its first lines, if it is text. */
  head: string;
}

export interface Heading {
  header: string[];
  /** From 1, as a spreadsheet numbers it. Of several rows, the last. */
  headerRow: number;
  /** How many of its cells name a known column. */
  known: number;
  /** The text of the rows above it. */
  title?: string;
  /** For a header of several rows: its first, and each column's headings from the top. */
  firstHeaderRow?: number;
  stacks?: string[][];
}

/** A merged cell's first and last rows and columns, which count from 0. */
export type Merge = Record<"top" | "bottom" | "left" | "right", number>;

export interface Sheet extends Heading {
  /** Only a workbook's sheets have one. */
  name?: string;
  hidden?: boolean;
  /** Merged cells below the header, each down to the last row that `rows` repeats its value for. */
  merged?: Merge[];
  /** Every row below the header, empty ones too. May be read more than once. */
  rows(onProgress?: (share: number) => void): AsyncIterable<string[]> | Iterable<string[]>;
}

export type KnowsHeader = (cell: string) => boolean;

export const EMPTY_FILE = { en: "the file is empty.", zh: "文件是空的。" };

export function aboutFile({ name }: InputFile, { en, zh }: Wording): Wording {
  return { en: `${name}: ${en}`, zh: `${name}：${zh}` };
}

/** `flag` is the way out on the command line. The console has its own, and shows only the wording. */
export function refuseFile(file: InputFile, cause: Wording, flag?: string): MarketRefusal {
  const refusal = new MarketRefusal(aboutFile(file, cause));
  if (flag) refusal.message += ` Use ${flag}.`;
  return refusal;
}

/** A column's header, with any headings above and below it. */
export const columnLabel = ({ header, stacks }: Heading, index: number): string =>
  (stacks?.[index] ?? [header[index]]).map((cell) => cell.trim()).join(" / ");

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

/** The `rows` of a sheet that is held in memory. */
export const rowsOf = <Item>(items: Item[], toCells: (item: Item) => string[]): Sheet["rows"] =>
  function* (onProgress) {
    for (const [at, item] of items.entries()) {
      onProgress?.(at / items.length);
      yield toCells(item);
    }
  };
