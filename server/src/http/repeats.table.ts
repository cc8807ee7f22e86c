import { json, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { created, instant } from "../db/columns.ts";

export const keyedCreates = pgTable(
  "keyed_creates",
  {
    userId: uuid().notNull(),
    path: text().notNull(),
    key: text().notNull(),
    /** Set while a request with this key is running. */
    claimedAt: instant(),
    /** The last request that succeeded, as a hash, and its reply. */
    requestHash: text(),
    reply: json().$type<{ id?: string }>(),
    ...created,
  },
  (table) => [primaryKey({ columns: [table.userId, table.path, table.key] })],
);
