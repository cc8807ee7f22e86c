/**
 * Questions about a hotel. Each is declared once as a plain function, and answered for a whole
 * city's hotels when first asked, so that a report reads packed answers instead of hotels.
 */
import type { Month } from "@hotel-invest/common";
import { categorise, type Categories } from "../../market/snapshot/categories.ts";
import { UNKNOWN } from "../../market/snapshot/month-grid.ts";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import { memoised } from "../../memo.ts";
import { wordsFor } from "./bits.ts";
import { Ranking } from "./ranking.ts";

/** Yes or no, a bit for each hotel. One for which it is unknown is on neither side. */
export type FlagColumn = (hotels: Hotel[]) => Record<"yes" | "no", Int32Array>;
/** A figure that is never negative. */
export type NumberColumn = (hotels: Hotel[]) => Ranking;
export type CategoryColumn = (hotels: Hotel[]) => Categories;

export const flagColumn = (test: (hotel: Hotel) => boolean | null): FlagColumn =>
  memoised((hotels) => {
    const words = wordsFor(hotels.length);
    const sides = { yes: new Int32Array(words), no: new Int32Array(words) };
    hotels.forEach((hotel, row) => {
      const passes = test(hotel);
      if (passes !== null) sides[passes ? "yes" : "no"][row >> 5] |= 1 << row;
    });
    return sides;
  });

/** For values that the snapshot already holds side by side. */
export const packedColumn = (valuesOf: (hotels: Hotel[]) => Ranking["values"]): NumberColumn =>
  memoised((hotels) => new Ranking(hotels.length, valuesOf(hotels)));

export const numberColumn = (pick: (hotel: Hotel) => number | null): NumberColumn =>
  packedColumn((hotels) => new Float64Array(hotels.map((hotel) => pick(hotel) ?? UNKNOWN)));

export const categoryColumn = (nameOf: (hotel: Hotel) => string | null): CategoryColumn =>
  memoised((hotels) => categorise(hotels.map(nameOf)));

/** For a question that depends on a month. Across a border that is the pin's city's month. */
export function monthly<Column>(columnIn: (month: Month) => Column): (month: Month) => Column {
  const columns = new Map<Month, Column>();
  return (month) => {
    let column = columns.get(month);
    if (!column) columns.set(month, (column = columnIn(month)));
    return column;
  };
}
