/** List prices month by month. */
import { monthText, type Month } from "@hotel-invest/common";
import type { ReportFigures, Series } from "@hotel-invest/common/report";
import { UNKNOWN } from "../market/snapshot/month-grid.ts";
import { HISTORY_MONTHS, type Hotel } from "../market/snapshot/snapshot.ts";
import { MIN_FOR_MEDIAN } from "./readings.ts";
import { median } from "./statistics.ts";
import { windowEnding } from "./windows.ts";

export function medianPriceByMonth(
  hotels: Hotel[],
  last: Month | null,
): ReportFigures["priceTrend"] {
  if (last === null) return [];
  const { first } = windowEnding(last, HISTORY_MONTHS);
  const counts = new Int32Array(HISTORY_MONTHS);
  const byMonth = new Float64Array(HISTORY_MONTHS * hotels.length);
  for (const { prices, row } of hotels) {
    for (let column = 0; column < HISTORY_MONTHS; column++) {
      const price = prices.list.at(row, first + column);
      if (price !== UNKNOWN) byMonth[column * hotels.length + counts[column]++] = price;
    }
  }
  return [...counts].flatMap((count, column) => {
    if (count < MIN_FOR_MEDIAN) return [];
    const prices = byMonth.subarray(column * hotels.length, column * hotels.length + count);
    return { month: monthText(first + column), adrCents: Math.round(median(prices)) };
  });
}

/**
 * Chains each month to the last by the hotels priced in both. A month with too few breaks the
 * chain, and only the newest unbroken run is given, starting at 1.
 */
export function chainedPriceIndex(hotels: Hotel[], last: Month): { curve: Series; n: number } {
  const { first } = windowEnding(last, HISTORY_MONTHS);
  const pairs = new Int32Array(HISTORY_MONTHS);
  const products = new Float64Array(HISTORY_MONTHS).fill(1);
  const logs = new Float64Array(HISTORY_MONTHS);
  for (const { prices, row } of hotels) {
    let before = UNKNOWN;
    for (let column = 0; column < HISTORY_MONTHS; column++) {
      const price = prices.list.at(row, first + column);
      if (price !== UNKNOWN && before !== UNKNOWN) {
        pairs[column]++;
        products[column] *= price / before;
        // A logarithm for every ratio is slow, so one is taken only before the product overflows.
        if (products[column] > 1e200 || products[column] < 1e-200) {
          logs[column] += Math.log(products[column]);
          products[column] = 1;
        }
      }
      before = price;
    }
  }
  const end = pairs.findLastIndex((count) => count >= MIN_FOR_MEDIAN);
  if (end < 0) return { curve: [], n: 0 };
  const start = pairs.findLastIndex((count, column) => column < end && count < MIN_FOR_MEDIAN);
  const curve = [{ key: monthText(first + start), value: 1 }];
  for (let column = start + 1, level = 1; column <= end; column++) {
    level *= Math.exp((logs[column] + Math.log(products[column])) / pairs[column]);
    curve.push({ key: monthText(first + column), value: level });
  }
  return { curve, n: pairs[end] };
}
