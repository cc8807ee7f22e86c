/** Cities side by side, from figures that each city's own page gives free. */
import type { CitySummary, CityTable } from "@hotel-invest/common/industry";
import { COVERED_CITY_HOTELS } from "@hotel-invest/common/market";
import type { Database } from "../../db/database.ts";
import { performanceTrend, total, type MonthSums } from "../../evaluation/block-sums.ts";
import { windowEnding } from "../../evaluation/windows.ts";
import { wholeList } from "../../http/paging.ts";
import type { MarketView } from "../../market/market.ts";
import { groupBy } from "../../statistics.ts";
import { cityMonths } from "./country.ts";

type Results = Pick<CitySummary, "months" | "occupancy" | "adrCents" | "revparCents">;

function latestYear(months: MonthSums[] = []): Results {
  const { first, last } = windowEnding(months.at(-1)?.month ?? null, 12);
  const year = months.filter(({ month }) => month >= first);
  if (year.length === 0) return { months: 0, occupancy: null, adrCents: null, revparCents: null };
  const [{ occupancy, achievedAdrCents, revparCents }] = performanceTrend([
    { month: last, ...total(year) },
  ]);
  return { months: year.length, occupancy, adrCents: achievedAdrCents, revparCents };
}

export async function cityTable(view: MarketView, db: Database): Promise<CityTable> {
  const monthsOf = groupBy(await cityMonths(view, db), ({ cityCode }) => cityCode);
  const items = view.geography.cities
    .map(({ code, name, nameEn }) => ({
      cityCode: code,
      name,
      nameEn,
      hotels: view.cities.get(code)?.openHotels ?? 0,
      ...latestYear(monthsOf.get(code)),
    }))
    .filter(({ hotels }) => hotels >= COVERED_CITY_HOTELS)
    .sort((a, b) => b.hotels - a.hotels);
  return { ...wholeList(items), sample: view.sample };
}
