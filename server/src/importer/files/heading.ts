/** Finds a table's header, which may have a title above it and be several rows tall. */
import { cleanCell } from "../cells/cell.ts";
import { isUnit } from "../cells/units.ts";
import { type Heading, type KnowsHeader, likeliest, type Merge } from "./sheet.ts";

/** How far down a header is looked for. */
export const HEADER_WINDOW = 30;

/** As in 制表人：张三, a date or 经营月报表. Such a cell heads no columns. */
const ABOUT_THE_FILE =
  /[:：]|\d{4}[-/.年]\d\d?[-/.月]\d|导出|打印|制表|填报|[表报]$|清单|一览|export/i;
const YEAR = /^(?:19|20)\d\d(?:年\D*)?$/;

const NUMBER = /^[\d.,]+$/;
const TOTAL = /^(?:合计|总计|小计|总数|total)$/i;

const filled = (cell?: string): boolean => Boolean(cleanCell(cell ?? ""));

/** A title stands alone at the left, and so is told from the headings of groups of columns. */
function headsGroups(row: string[], header: string[], knows: KnowsHeader): boolean {
  if (row.some((cell) => NUMBER.test(cell) && !YEAR.test(cell))) return false;
  if (row.some(knows) && row.some((cell, at) => filled(cell) && !filled(header[at]))) return true;
  const beyondFirst = row.slice(header.findIndex(filled) + 1);
  return beyondFirst.some(filled) && !row.some((cell) => ABOUT_THE_FILE.test(cell));
}

/** Without merged cells to tell, it takes a row with no figures that divides or explains a column. */
function continuesHeader(row: string[], header: string[], knows: KnowsHeader): boolean {
  const isFigure = (cell: string): boolean => /\d/.test(cell) && !knows(cell) && !YEAR.test(cell);
  const explains = (cell: string, at: number): boolean =>
    filled(cell) && (!filled(header[at]) || knows(cell) || isUnit(cell));
  // A row of data would have its id or name here.
  const first = row[header.findIndex(knows)];
  return (!filled(first) || knows(first)) && !row.some(isFigure) && row.some(explains);
}

/** A heading reaches as far as it is merged or, where none is, up to the next heading. */
function spread(row: string[], merges: Merge[], below: string[]): string[] {
  const across = merges.filter(({ left, right }) => right > left);
  let heading = "";
  return below.map((under, at) => {
    if (filled(row[at])) heading = filled(under) && under !== row[at] ? row[at] : "";
    if (filled(row[at]) || !filled(under)) return row[at] ?? "";
    if (across.length === 0) return heading;
    return row[across.find(({ left, right }) => left <= at && at <= right)?.left ?? at] ?? "";
  });
}

/** For each column, its cells in the rows from `first` to `last`. */
function stacks(rows: string[][], merges: Merge[], first: number, last: number): string[][] {
  const width = Math.max(...rows.slice(first, last + 1).map((row) => row.length));
  const tiers = [Array.from({ length: width }, (_, at) => rows[last][at] ?? "")];
  for (let at = last - 1; at >= first; at--) {
    const inRow = merges.filter(({ top, bottom }) => top <= at && at <= bottom);
    tiers.unshift(spread(rows[at], inRow, tiers[0]));
  }
  return tiers[0].map((_, at) => [...new Set(tiers.map((tier) => tier[at]).filter(filled))]);
}

/** Each column goes by its lowest known heading. 地址 over 城市 and 详细地址 only groups them. */
function namesOf(columns: string[][], knows: KnowsHeader): string[] {
  const groups = columns.flatMap((cells) => cells.filter(knows).slice(0, -1));
  return columns.map((cells) => {
    const lowest = cells.at(-1) ?? "";
    const name = cells.filter(knows).at(-1) ?? lowest;
    return groups.includes(name) && !TOTAL.test(lowest.trim()) ? lowest : name;
  });
}

export function findHeading(
  allRows: string[][],
  knows: KnowsHeader,
  merges: Merge[] = [],
): Heading | undefined {
  const rows = allRows.slice(0, HEADER_WINDOW);
  const main = likeliest(
    rows.map((header, at) => ({ header, headerRow: at + 1, known: header.filter(knows).length })),
  );
  if (!main) return undefined;
  const joinsNext = (at: number): boolean =>
    merges.some(
      ({ top, bottom, left }) => top <= at && at < bottom && knows(rows[top][left] ?? ""),
    );
  let [first, last] = [main.headerRow - 1, main.headerRow - 1];
  while (first > 0 && (joinsNext(first - 1) || headsGroups(rows[first - 1], rows[first], knows))) {
    first--;
  }
  while (
    rows[last + 1] &&
    (joinsNext(last) || continuesHeader(rows[last + 1], main.header, knows))
  ) {
    last++;
  }
  const title = rows.slice(0, first).flat().join(" ");
  if (first === last) return { ...main, title };
  const columns = stacks(rows, merges, first, last);
  const header = namesOf(columns, knows);
  const known = header.filter(knows).length;
  return { header, headerRow: last + 1, known, title, firstHeaderRow: first + 1, stacks: columns };
}
