/**
 * The sums that may be released, for each confidential table. Each query reads `seated`, the
 * members of the blocks in question, and keeps the periods that pass `inScope`.
 */
import { COST_CATEGORIES, OTHER } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { blockCosts, blockGuests, blockMonths } from "../blocks.table.ts";
import { costs, guests, hotelMonths } from "../market.table.ts";
import { MIN_BLOCK_HOTELS } from "./group-neighbours.ts";

export const CONFIDENTIAL_TABLES = ["hotel_months", "guests", "costs"] as const;
export type ConfidentialTable = (typeof CONFIDENTIAL_TABLES)[number];

export interface BlockSums {
  released: PgTable;
  period: "month" | "year";
  /** The columns of what is released and frozen as one. */
  unit: string[];
  query(inScope: SQL): SQL;
}

const MIN_GUEST_NIGHTS = 30;

/** Above this share of its dim, moving a guest value to "other" would bend the shares. */
const MAX_MOVED_GUESTS = 0.05;

/** Either of two hotels could subtract its own part. */
const MIN_CONTRIBUTORS = 3;
const MAX_PERCENT_OF_FIGURE = 80;

/** Reporters that give 0, or next to it, hide nobody. A sum of nothing but zeros passes. */
const isSpread = (figure: string): SQL =>
  sql.raw(`(max(${figure}) = 0 or count(nullif(${figure}, 0)) >= ${MIN_CONTRIBUTORS}
    and 100::bigint * max(${figure}) <= ${MAX_PERCENT_OF_FIGURE} * sum(${figure}))`);

/**
 * Over the reporters in a group that give `figure`. Where a room count is unknown, `size` stands in
 * for them all.
 */
function hidesEachHotel(figure: string, size: string): SQL {
  const over = (aggregate: string): string => `${aggregate} filter (where ${figure} is not null)`;
  const noMajority = (of: string): string =>
    `2::bigint * ${over(`max(${of})`)} <= ${over(`sum(${of})`)}`;
  const enough = sql.raw(`count(${figure}) >= ${MIN_BLOCK_HOTELS} and case
    when ${over("count(rooms)")} = count(${figure}) then ${noMajority("rooms")}
    else ${noMajority(size)} end`);
  return sql`${enough} and ${isSpread(figure)}`;
}

/** A PMS gives rows of zeros for a hotel that is shut or not yet open. They are no report. */
export const IS_TRADING = {
  hotel_months: sql`sold > 0`,
  guests: sql`nights > 0`,
  costs: sql`revenue > 0`,
} satisfies Record<ConfidentialTable, SQL>;

/** Of the column `month`. */
export const DAYS_IN_MONTH = sql`case
  when month % 12 <> 1 then ('{31,0,31,30,31,30,31,31,30,31,30,31}'::int[])[month % 12 + 1]
  when month / 12 % 4 = 0 then 29 else 28 end`;

/** The room nights on offer: as `stated`, or else from the columns `rooms` and `month`. */
export const availableNights = (stated: SQL): SQL =>
  sql`coalesce(${stated}, rooms * ${DAYS_IN_MONTH})`;

const monthSums = (inScope: SQL): SQL => sql`
  select block_id, month, sum(1 << seat) as reporters, sum(nights) as available, sum(sold) as sold,
    case when ${hidesEachHotel("hourly_sold", "nights")}
      then sum(hourly_sold) end as hourly_sold,
    sum(room_revenue) as room_revenue
  from (
    select *, ${availableNights(sql`available`)} as nights from seated join ${hotelMonths} using (hotel_id)
    where ${IS_TRADING.hotel_months} and room_revenue is not null and ${inScope}
  ) reports
  where nights > 0
  group by 1, 2 having ${hidesEachHotel("sold", "nights")} and ${isSpread("room_revenue")}`;

const guestSums = (inScope: SQL): SQL => sql`
  with reports as (
    select block_id, year, dim, value, hotel_id, rooms, sum(nights) as nights
    from seated join ${guests} using (hotel_id) where ${IS_TRADING.guests} and ${inScope}
    group by 1, 2, 3, 4, 5, 6
  ), hidden as (
    select block_id, year, dim, sum(nights) as all_nights
    from (
      select block_id, year, dim, min(rooms) as rooms, sum(nights) as nights
      from reports group by 1, 2, 3, hotel_id
    ) reporters
    group by 1, 2, 3 having ${hidesEachHotel("nights", "nights")}
  ), totals as (
    select block_id, year, dim, value, sum(nights) as nights,
      value = ${OTHER} or sum(nights) < ${MIN_GUEST_NIGHTS} as is_other,
      ${isSpread("nights")} as is_spread
    from reports group by 1, 2, 3, 4
  )
  select block_id, year, dim,
    case when is_other or not is_spread then ${OTHER} else value end as value,
    sum(nights) as nights
  from (
    select *, bool_and(is_other or is_spread or nights <= all_nights * ${MAX_MOVED_GUESTS}::float8)
      over (partition by block_id, year, dim) as keeps_shares
    from totals join hidden using (block_id, year, dim)
  ) judged
  where keeps_shares
  group by 1, 2, 3, 4`;

const COST_LINES = sql.raw(COST_CATEGORIES.map((name) => `('${name}', "${name}")`).join(", "));

const costSums = (inScope: SQL): SQL => sql`
  select block_id, month, category, sum(cost) as cost, sum(revenue) as revenue
  from seated join ${costs} using (hotel_id), lateral (values ${COST_LINES}) line (category, cost)
  where ${IS_TRADING.costs} and cost is not null and ${inScope}
  group by 1, 2, 3 having ${hidesEachHotel("cost", "revenue")} and ${isSpread("revenue")}`;

export const BLOCK_SUMS: Record<ConfidentialTable, BlockSums> = {
  hotel_months: {
    released: blockMonths,
    period: "month",
    unit: ["block_id", "month"],
    query: monthSums,
  },
  guests: {
    released: blockGuests,
    period: "year",
    unit: ["block_id", "year", "dim"],
    query: guestSums,
  },
  costs: {
    released: blockCosts,
    period: "month",
    unit: ["block_id", "month", "category"],
    query: costSums,
  },
};
