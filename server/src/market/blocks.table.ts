/**
 * Confidential figures, summed over fixed groups of neighbouring hotels. Reports read only these,
 * so two reports can differ by whole blocks and never by one hotel. A row exists only if released.
 */
import { TIERS } from "@hotel-invest/common";
import { COST_CATEGORIES, GUEST_DIMS } from "@hotel-invest/common/market";
import { index, integer, pgTable, primaryKey, smallint, text } from "drizzle-orm/pg-core";
import { cents, month, position } from "../db/columns.ts";

export const blocks = pgTable(
  "blocks",
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    cityCode: text().notNull(),
    /** The district that its centre is in. */
    districtCode: text(),
    tier: text({ enum: TIERS }).notNull(),
    /** The mean position of its members. */
    ...position,
  },
  (table) => [index().on(table.cityCode)],
);

export const blockMembers = pgTable(
  "block_members",
  {
    hotelId: integer().primaryKey(),
    blockId: integer().notNull(),
    /** 0 to 8: the hotel's bit in `block_months.reporters`. */
    seat: smallint().notNull(),
  },
  (table) => [index().on(table.blockId)],
);

export const blockMonths = pgTable(
  "block_months",
  {
    blockId: integer().notNull(),
    month: month().notNull(),
    /** One bit for each seat whose hotel is in the sums. */
    reporters: smallint().notNull(),
    available: integer().notNull(),
    sold: integer().notNull(),
    /** Released on its own terms, so null where too few gave it. */
    hourlySold: integer(),
    roomRevenue: cents().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockId, table.month] })],
);

export const blockGuests = pgTable(
  "block_guests",
  {
    blockId: integer().notNull(),
    year: smallint().notNull(),
    dim: text({ enum: GUEST_DIMS }).notNull(),
    value: text().notNull(),
    nights: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockId, table.year, table.dim, table.value] })],
);

export const blockCosts = pgTable(
  "block_costs",
  {
    blockId: integer().notNull(),
    month: month().notNull(),
    category: text({ enum: COST_CATEGORIES }).notNull(),
    cost: cents().notNull(),
    /** Of the hotels that gave this category. */
    revenue: cents().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockId, table.month, table.category] })],
);
