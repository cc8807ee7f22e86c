/**
 * The country's figures. The database does the adding up, once for each market version, because
 * loading every city's snapshot would take minutes and push out those that reports are using.
 */
import { monthText, parseMonth } from "@hotel-invest/common";
import { SHARE_SCALE } from "@hotel-invest/common/market";
import { and, count, eq, gt, isNull, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { total, type MonthSums } from "../../evaluation/block-sums.ts";
import { windowEnding } from "../../evaluation/windows.ts";
import { blockMonths, blocks } from "../../market/blocks.table.ts";
import { DAYS_IN_MONTH } from "../../market/nights-available.ts";
import { hotels } from "../../market/market.table.ts";
import type { MarketView } from "../../market/market.ts";
import { rememberFor } from "../../memo.ts";
import { HISTORY_MONTHS, statusOf } from "../../market/snapshot/snapshot.ts";
import { hotelCounts, performanceFigures, type Figure } from "../../evaluation/industry-series.ts";
import { groupBy } from "../../statistics.ts";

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

/** Every city's released results, month by month, oldest first. */
export const cityMonths = rememberFor(
  async (_view: MarketView, db: Database): Promise<(MonthSums & { cityCode: string })[]> => {
    const available = sql`${blocks.rooms}::float8 * ${DAYS_IN_MONTH}`;
    const sold = sql`${available} * ${blockMonths.occupancy} / ${SHARE_SCALE}`;
    return db
      .select({
        cityCode: blocks.cityCode,
        month: blockMonths.month,
        available: sql`sum(${available})`.mapWith(Number),
        sold: sql`sum(${sold})`.mapWith(Number),
        revenue: sql`sum(${sold} * ${blockMonths.adr})`.mapWith(Number),
      })
      .from(blockMonths)
      .innerJoin(blocks, eq(blocks.id, blockMonths.blockId))
      .where(and(isNull(blockMonths.withdrawnBy), gt(blocks.rooms, 0)))
      .groupBy(blocks.cityCode, blockMonths.month)
      .orderBy(blockMonths.month);
  },
);

async function countrySums(
  view: MarketView,
  db: Database,
): Promise<(MonthSums & { cities: number })[]> {
  const all = await cityMonths(view, db);
  const { first } = windowEnding(all.at(-1)?.month ?? null, HISTORY_MONTHS);
  return [...groupBy(all, ({ month }) => month)]
    .filter(([month]) => month >= first)
    .map(([month, cities]) => ({ month, ...total(cities), cities: cities.length }));
}

export const countryFigures = rememberFor(
  async (view: MarketView, db: Database): Promise<Figure[]> => {
    const [counts, months] = await Promise.all([
      countryHotelCounts(view, db),
      countrySums(view, db),
    ]);
    const reporting = months.map(({ month, cities }): Figure => ({
      month: monthText(month),
      indicator: "reporting_cities",
      value: cities,
    }));
    return [...counts, ...performanceFigures(months), ...reporting];
  },
);
