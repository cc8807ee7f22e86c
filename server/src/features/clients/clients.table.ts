import { SIZE_BANDS } from "@hotel-invest/common/clients";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { created, position, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const clientSearches = pgTable(
  "client_searches",
  {
    ...randomId,
    ...owned,
    label: text().notNull(),
    cityCode: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    radiusKm: smallint(),
    foundCount: integer().notNull(),
    keptCount: integer().notNull(),
    creditSpent: boolean().notNull(),
    sample: boolean().notNull(),
    ...created,
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);

/**
 * Copies of the companies that a search found, so that no later import changes what was paid for.
 * A search is only ever deleted with its owner, whose key takes these rows too.
 */
export const clientResults = pgTable(
  "client_results",
  {
    searchId: uuid().notNull(),
    /** Its place in the result. */
    ordinal: smallint().notNull(),
    ...owned,
    companyId: integer().notNull(),
    name: text().notNull(),
    industry: text(),
    sizeBand: text({ enum: SIZE_BANDS }),
    ...position,
    cityCode: text().notNull(),
    distanceKm: doublePrecision(),
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.ordinal] }),
    index().on(table.userId, table.companyId),
  ],
);
