import { integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../db/columns.ts";

export const usageCounters = pgTable(
  "usage_counters",
  {
    /** A user's id, or the keyed hash of a contact or network. */
    subject: text().notNull(),
    limitName: text().notNull(),
    used: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.limitName] })],
);
