import { integer, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../db/columns.ts";

export const usageCounters = pgTable("usage_counters", {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
