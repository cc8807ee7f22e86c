/**
 * The country's figures. The database does the adding up, once for each market version, because
 * loading every city's snapshot would take minutes and push out those that reports are using.
 */
import { monthText, parseMonth } from "@hotel-invest/common";
import { SHARE_SCALE } from "@hotel-invest/common/market";
import { count, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import type { MonthSums } from "../../evaluation/block-sums.ts";
import { windowEnding } from "../../evaluation/windows.ts";
import { blockMonths, blocks } from "../../market/blocks.table.ts";
import { DAYS_IN_MONTH } from "../../market/nights-available.ts";
import { hotels } from "../../market/market.table.ts";
import type { MarketView } from "../../market/market.ts";
import { rememberFor } from "../../memo.ts";
import { HISTORY_MONTHS, statusOf } from "../../market/snapshot/snapshot.ts";
import { hotelCounts, performanceFigures, type Figure } from "../../evaluation/industry-series.ts";

async function countryHotelCounts(view: MarketView, db: Database): Promise<Figure[]> {
  const { kind, status, opened, closed } = hotels;
  const groups = await db
    .select({ kind, status, opened, closed, count: count() })
    .from(hotels)
    .groupBy(kind, status, opened, closed);
  const latest = [...view.cities.values()]
    .flatMap(({ sources }) => sources.filter(({ table }) => table === "hotels"))
    .reduce((month, { asOf }) => Math.max(month, parseMonth(asOf)), 0);
  return hotelCounts(
    groups.map((group) => ({
      ...group,
      homestay: group.kind === "homestay",
      status: statusOf(group),
    })),
    latest,
  );
}

async function countrySums(db: Database): Promise<(MonthSums & { cities: number })[]> {
  const available = sql`${blocks.rooms}::float8 * ${DAYS_IN_MONTH}`;
  const sold = sql`${available} * ${blockMonths.occupancy} / ${SHARE_SCALE}`;
  const byCity = db
    .select({
      month: blockMonths.month,
      available: sql`sum(${available})`.as("available"),
      sold: sql`sum(${sold})`.as("sold"),
      revenue: sql`sum(${sold} * ${blockMonths.adr})`.as("revenue"),
    })
    .from(blockMonths)
    .innerJoin(blocks, eq(blocks.id, blockMonths.blockId))
    .where(isNull(blockMonths.withdrawnBy))
    .groupBy(blocks.cityCode, blockMonths.month)
    .as("by_city");
  const months = await db
    .select({
      month: byCity.month,
      available: sql`sum(${byCity.available})`.mapWith(Number),
      sold: sql`sum(${byCity.sold})`.mapWith(Number),
      revenue: sql`sum(${byCity.revenue})`.mapWith(Number),
      cities: count(),
    })
    .from(byCity)
    .groupBy(byCity.month)
    .orderBy(byCity.month);
  const { first } = windowEnding(months.at(-1)?.month ?? null, HISTORY_MONTHS);
  return months.filter(({ month, available }) => month >= first && available > 0);
}

export const countryFigures = rememberFor(
  async (view: MarketView, db: Database): Promise<Figure[]> => {
    const [counts, months] = await Promise.all([countryHotelCounts(view, db), countrySums(db)]);
    const reporting = months.map(({ month, cities }): Figure => ({
      month: monthText(month),
      indicator: "reporting_cities",
      value: cities,
    }));
    return [...counts, ...performanceFigures(months), ...reporting];
  },
);
