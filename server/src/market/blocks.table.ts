/**
 * What is released of hotels' confidential rows: rounded ratios for fixed groups of neighbours.
 * Every figure here is safe to show whole, so nothing that is worked out from them can leak.
 * Shares and ratios are in thousandths.
 */
import { TIERS } from "@hotel-invest/common";
import {
  CONFIDENTIAL_TABLES,
  COST_CATEGORIES,
  GUEST_DIMENSIONS,
} from "@hotel-invest/common/market";
import { boolean, index, integer, pgTable, primaryKey, smallint, text } from "drizzle-orm/pg-core";
import { month, position } from "../db/columns.ts";

export const blocks = pgTable(
  "blocks",
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    cityCode: text().notNull(),
    /** The district that its centre is in. */
    districtCode: text(),
    tier: text({ enum: TIERS }).notNull(),
    /** The mean position of its first members. */
    ...position,
    /** Its weight beside other blocks. All members count, so it can't tell who missed a month. */
    rooms: integer().notNull().default(0),
  },
  (table) => [index().on(table.cityCode)],
);

export const blockMembers = pgTable(
  "block_members",
  {
    hotelId: integer().primaryKey(),
    blockId: integer().notNull(),
    /** From 0, in order of joining: the hotel's bit in `reporters`. */
    memberIndex: smallint().notNull(),
  },
  (table) => [index().on(table.blockId)],
);

const release = {
  /** One bit for each member that the figure counts. */
  reporters: smallint().notNull(),
  /** A withdrawn figure is never shown. Its row stays, so that no second version takes its place. */
  withdrawnBy: text({ enum: ["correction", "operator"] }),
};

export const blockMonths = pgTable(
  "block_months",
  {
    blockId: integer().notNull(),
    month: month().notNull(),
    occupancy: integer().notNull(),
    /** In fen. */
    adr: integer().notNull(),
    /** Hourly stays ÷ nights sold. Null where too few gave them. */
    hourlyRatio: integer(),
    /** `adr` ÷ the members' list price. Null where too few have one. */
    achievedShare: integer(),
    ...release,
  },
  (table) => [primaryKey({ columns: [table.blockId, table.month] })],
);

export const blockGuests = pgTable(
  "block_guests",
  {
    blockId: integer().notNull(),
    year: smallint().notNull(),
    dimension: text({ enum: GUEST_DIMENSIONS }).notNull(),
    value: text().notNull(),
    /** Of the dimension's nights. */
    share: integer().notNull(),
    ...release,
  },
  (table) => [primaryKey({ columns: [table.blockId, table.year, table.dimension, table.value] })],
);

export const blockCosts = pgTable(
  "block_costs",
  {
    blockId: integer().notNull(),
    month: month().notNull(),
    category: text({ enum: COST_CATEGORIES }).notNull(),
    /** Of the revenue of the hotels that gave this category. */
    share: integer().notNull(),
    ...release,
  },
  (table) => [primaryKey({ columns: [table.blockId, table.month, table.category] })],
);

/** Each period that a city's hotels have reported, whether or not any of it could be released. */
export const reportedPeriods = pgTable(
  "reported_periods",
  {
    cityCode: text().notNull(),
    tableName: text({ enum: CONFIDENTIAL_TABLES }).notNull(),
    /** A month, or for guests a year. */
    period: smallint().notNull(),
    hotels: integer().notNull(),
    /** True while it is being collected: nothing new of it is released. */
    held: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cityCode, table.tableName, table.period] })],
);
