/** How a city's prices and occupancy move through the week and the year. */
import type { Forecast } from "@hotel-invest/common/forecast";
import { mean, range } from "d3-array";
import { resultsAt } from "../../market/snapshot/block-history.ts";
import { UNKNOWN } from "../../market/snapshot/month-grid.ts";
import type { Block, CitySnapshot } from "../../market/snapshot/snapshot.ts";
import { median } from "../../statistics.ts";

export type Calendar = Pick<Forecast, "yearPriceRatio" | "seasons" | "weekendLift">;

const SAMPLE_SIZE = 300;
const FEWEST_HOTELS = 3;

const sampleOf = <Item>(items: Item[]): Item[] =>
  range(0, items.length, Math.ceil(items.length / SAMPLE_SIZE)).map((at) => items[at]);

const rounded = (value = 0): number => Math.round(value * 1000) / 1000;

const typical = (values: number[]): number | null =>
  values.length < FEWEST_HOTELS ? null : rounded(median(values));

/** The latest prices may be a high season's, and a lease is paid all year. */
function yearPriceRatio({ hotels, latest }: CitySnapshot): number {
  const ratios = sampleOf(hotels.items).flatMap(({ prices, row }) => {
    const year = range(12).map((ago) => prices.at(row, (latest.priceMonth ?? 0) - ago));
    return year.includes(UNKNOWN) ? [] : (mean(year) ?? 0) / year[0];
  });
  return typical(ratios) ?? 1;
}

/** January first. Empty unless all twelve months are released. */
function seasonsOf({ history, row, recent }: Block): number[] {
  if (recent?.months !== 12 || recent.occupancy === 0) return [];
  return range(12).map((monthOfYear) => {
    const at = resultsAt(history, row, recent.lastMonth - ((recent.lastMonth - monthOfYear) % 12));
    return history.results[at + 1] / history.results[at] / recent.occupancy;
  });
}

function weekendLifts({ hotels }: CitySnapshot): number[] {
  const lifts: number[] = [];
  for (const { weekendRatio } of hotels.items) if (weekendRatio) lifts.push(weekendRatio - 1);
  return lifts;
}

export function calendarOf(city: CitySnapshot): Calendar {
  const years = sampleOf(city.blocks.items)
    .map(seasonsOf)
    .filter(({ length }) => length > 0);
  return {
    yearPriceRatio: yearPriceRatio(city),
    seasons: years[0]?.map((_, month) => rounded(mean(years, (year) => year[month]))) ?? null,
    weekendLift: typical(weekendLifts(city)),
  };
}
