/** List prices month by month. */
import { monthText, type Month } from "@hotel-invest/common";
import type { ReportFigures, Series } from "@hotel-invest/common/report";
import { HISTORY_MONTHS } from "../market/snapshot/snapshot.ts";
import { sumBy } from "../statistics.ts";
import type { Area } from "./area.ts";
import { priceIn } from "./attributes.ts";
import { MIN_FOR_MEDIAN } from "./readings.ts";
import type { HotelRows, HotelSet } from "./sets/hotel-set.ts";
import { windowEnding } from "./windows.ts";

export function medianPriceByMonth({ city, open }: Area): ReportFigures["priceTrend"] {
  const { first, last } = windowEnding(city.latest.priceMonth, HISTORY_MONTHS);
  const trend: ReportFigures["priceTrend"] = [];
  for (let month = first; month <= last; month++) {
    const { value, n } = open.quantile(priceIn(month), 0.5);
    if (n >= MIN_FOR_MEDIAN) trend.push({ month: monthText(month), adrCents: Math.round(value) });
  }
  return trend;
}

/** Of the hotels priced in `month` and the one before: how many, and the logarithm of all their changes. */
function changeInto(month: Month, { among, rows }: HotelRows): { pairs: number; log: number } {
  const grid = among[0].prices;
  const [prices, earlier] = [grid.in(month), grid.in(month - 1)];
  if (!prices || !earlier) return { pairs: 0, log: 0 };
  let pairs = 0;
  let log = 0;
  // Logarithms are slow, so one is taken for every 32 prices: as many as can't overflow a product.
  for (let start = 0; start < rows.length; start += 32) {
    let now = 1;
    let before = 1;
    for (let at = start, end = Math.min(start + 32, rows.length); at < end; at++) {
      const price = prices[rows[at]];
      const last = earlier[rows[at]];
      if (price < 0 || last < 0) continue;
      now *= price;
      before *= last;
      pairs++;
    }
    log += Math.log(now / before);
  }
  return { pairs, log };
}

/**
 * Chains each month to the last by the hotels priced in both. A month with too few breaks the
 * chain, and only the newest unbroken run is given, starting at 1.
 */
export function chainedPriceIndex(hotels: HotelSet, latest: Month): { curve: Series; n: number } {
  const cities = hotels.byList();
  let run: { curve: Series; n: number } = { curve: [], n: 0 };
  for (let month = latest - HISTORY_MONTHS + 2; month <= latest; month++) {
    const changes = cities.map((city) => changeInto(month, city));
    const n = sumBy(changes, ({ pairs }) => pairs);
    if (n < MIN_FOR_MEDIAN) continue;
    const before = monthText(month - 1);
    const curve = run.curve.at(-1)?.key === before ? run.curve : [{ key: before, value: 1 }];
    const step = Math.exp(sumBy(changes, ({ log }) => log) / n);
    curve.push({ key: monthText(month), value: curve[curve.length - 1].value * step });
    run = { curve, n };
  }
  return run;
}
