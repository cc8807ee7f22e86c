/** Each table of hotels' own rows, beside the table that its figures are released in. */
import { type ConfidentialTable, COST_CATEGORIES } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { nameList } from "../../db/sql-parts.ts";
import { blockCosts, blockGuests, blockMonths, reportedPeriods } from "../blocks.table.ts";
import { costs, guests, hotelMonths } from "../market.table.ts";

interface Confidential {
  rows: PgTable;
  released: PgTable;
  period: SQL;
  /** The columns of what is released as one, with its own five hotels. */
  unit: string[];
  /** The columns of `rows` in which any change is a correction. */
  figures: string[];
  /** A PMS gives rows of zeros for a hotel that is shut or not yet open. They are no report. */
  isReport: SQL;
}

export const CONFIDENTIAL: Record<ConfidentialTable, Confidential> = {
  hotel_months: {
    rows: hotelMonths,
    released: blockMonths,
    period: sql`month`,
    unit: ["block_id", "month"],
    figures: ["sold", "available", "room_revenue"],
    isReport: sql`(sold > 0 and room_revenue is not null)`,
  },
  guests: {
    rows: guests,
    released: blockGuests,
    period: sql`year`,
    unit: ["block_id", "year", "dimension"],
    figures: ["nights"],
    isReport: sql`nights > 0`,
  },
  costs: {
    rows: costs,
    released: blockCosts,
    period: sql`month`,
    unit: ["block_id", "month", "category"],
    figures: ["revenue", ...COST_CATEGORIES],
    isReport: sql`revenue > 0`,
  },
};

/** For a FROM clause: who has reported when, as `hotel_id` and `period`, and never what. */
export function reportsIn(table: ConfidentialTable): SQL {
  const { rows, period, isReport } = CONFIDENTIAL[table];
  return sql`(select hotel_id, ${period} as period from ${rows} where ${isReport})`;
}

/** A query for the confidential ones among `given` rows, with their month or year as `period`. */
export function confidentialAmong(table: ConfidentialTable, given: SQL): SQL {
  const { period, figures } = CONFIDENTIAL[table];
  const columns = table === "hotel_months" ? [...figures, "hourly_sold"] : figures;
  return sql`select *, ${period} as period from ${given} where num_nonnulls(${nameList(columns)}) > 0`;
}

/** For a FROM clause: the released rows, with their month or year as `period`. */
export function releasedIn(table: ConfidentialTable): SQL {
  const { released, period } = CONFIDENTIAL[table];
  return sql`(select *, ${period} as period from ${released})`;
}

/** Of a block's member beside one of its released rows. */
export const IS_COUNTED = sql`(reporters >> member_index) & 1 = 1`;

/** A query for the `city_code` and `period` of all that is being collected. */
export const heldPeriods = (table: ConfidentialTable): SQL =>
  sql`select city_code, period from ${reportedPeriods} where table_name = ${table} and held`;
