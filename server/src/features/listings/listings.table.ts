import { LISTING_STATUSES, LISTING_TYPES } from "@hotel-invest/common/listings";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { cents, created, randomId } from "../../db/columns.ts";
import { users } from "../accounts/accounts.table.ts";
import { reviewed } from "../review/review.columns.ts";

export const isLive = sql`"listings"."status" = 'live'`;

/** Columns that a submitted listing must have are null only in drafts. */
export const listings = pgTable(
  "listings",
  {
    ...randomId,
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    clientId: text(),
    type: text({ enum: LISTING_TYPES }).notNull(),
    status: text({ enum: LISTING_STATUSES }).notNull(),
    title: text().notNull(),
    address: text().notNull().default(""),
    city: text(),
    district: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    rooms: integer(),
    areaSqm: doublePrecision(),
    priceCents: cents(),
    monthlyRentCents: cents(),
    leaseRemainingMonths: integer(),
    description: text().notNull().default(""),
    /** The title, address and place names, folded as a search is. */
    searchText: text().notNull().default(""),
    sample: boolean().notNull().default(false),
    ...reviewed,
    ...created,
  },
  (table) => {
    // Each index of live rows holds what its queries filter on, so a long scan never visits the table.
    const { lat, lng, city, updatedAt, id, searchText } = table;
    const facts = [
      table.type,
      table.priceCents,
      table.monthlyRentCents,
      table.rooms,
      table.areaSqm,
    ];
    return [
      uniqueIndex().on(table.ownerId, table.clientId),
      index("listings_review_queue")
        .on(table.status, updatedAt, id)
        .where(sql`status <> 'live'`),
      index("listings_live_newest")
        .on(updatedAt, id, city, ...facts, searchText)
        .where(isLive),
      index("listings_live_city")
        .on(city, updatedAt, id, lat, lng, ...facts, searchText)
        .where(isLive),
      index("listings_live_position")
        .on(lat, lng, ...facts)
        .where(isLive),
      // Much larger than the last, so kept apart for maps that have a search word.
      index("listings_live_position_text")
        .on(lat, lng, ...facts, searchText)
        .where(isLive),
    ];
  },
);

export type ListingRow = typeof listings.$inferSelect;
