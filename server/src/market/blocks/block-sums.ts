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

/** Over a group of reporters. Where a room count is unknown, `size` stands in for them all. */
function hidesEachHotel(size: string, among = "true"): SQL {
  const over = (aggregate: string): string => `${aggregate} filter (where ${among})`;
  const noMajority = (of: string): string =>
    `2::bigint * ${over(`max(${of})`)} <= ${over(`sum(${of})`)}`;
  return sql.raw(`${over("count(*)")} >= ${MIN_BLOCK_HOTELS} and case
    when ${over("count(rooms)")} = ${over("count(*)")} then ${noMajority("rooms")}
    else ${noMajority(size)} end`);
}

/** The room nights on offer: as `stated`, or else from the columns `rooms` and `month`. */
export const availableNights = (stated: SQL): SQL => sql`coalesce(${stated}, rooms * case
  when month % 12 <> 1 then ('{31,0,31,30,31,30,31,31,30,31,30,31}'::int[])[month % 12 + 1]
  when month / 12 % 4 = 0 then 29 else 28 end)`;

const monthSums = (inScope: SQL): SQL => sql`
  select block_id, month, sum(1 << seat) as reporters, sum(nights) as available, sum(sold) as sold,
    case when ${hidesEachHotel("nights", "hourly_sold is not null")}
      then sum(hourly_sold) end as hourly_sold,
    sum(room_revenue) as room_revenue
  from (
    select *, ${availableNights(sql`available`)} as nights from seated join ${hotelMonths} using (hotel_id)
    where sold is not null and room_revenue is not null and ${inScope}
  ) reports
  where nights > 0
  group by 1, 2 having ${hidesEachHotel("nights")}`;

const guestSums = (inScope: SQL): SQL => sql`
  with reports as (
    select * from seated join ${guests} using (hotel_id) where nights > 0 and ${inScope}
  ), hidden as (
    select block_id, year, dim
    from (
      select block_id, year, dim, min(rooms) as rooms, sum(nights) as nights
      from reports group by 1, 2, 3, hotel_id
    ) reporters
    group by 1, 2, 3 having ${hidesEachHotel("nights")}
  ), totals as (
    select block_id, year, dim, value, sum(nights) as nights from reports group by 1, 2, 3, 4
  )
  select block_id, year, dim,
    case when nights < ${MIN_GUEST_NIGHTS} then ${OTHER} else value end as value,
    sum(nights) as nights
  from totals join hidden using (block_id, year, dim)
  group by 1, 2, 3, 4`;

const COST_LINES = sql.raw(COST_CATEGORIES.map((name) => `('${name}', "${name}")`).join(", "));

const costSums = (inScope: SQL): SQL => sql`
  select block_id, month, category, sum(cost) as cost, sum(revenue) as revenue
  from seated join ${costs} using (hotel_id), lateral (values ${COST_LINES}) line (category, cost)
  where cost is not null and ${inScope}
  group by 1, 2, 3 having ${hidesEachHotel("revenue")}`;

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
