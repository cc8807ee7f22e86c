import { TIERS } from "@hotel-invest/common";
import type { OpsEntry } from "@hotel-invest/common/operations";
import { index, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { cents, created, position, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

/** An owner's own books. They go into nobody's benchmark. */
export const opsEntries = pgTable(
  "ops_entries",
  {
    ...randomId,
    ...owned,
    hotelName: text().notNull(),
    ...position,
    rooms: integer().notNull(),
    tier: text({ enum: TIERS }).notNull(),
    /** YYYY-MM */
    month: text().notNull(),
    revenueCents: cents().notNull(),
    nightsSold: integer(),
    costLines: jsonb().$type<OpsEntry["costLines"]>().notNull(),
    ...created,
  },
  (table) => [index().on(table.userId, table.month, table.id)],
);
