import { boolean, pgTable, text } from "drizzle-orm/pg-core";

/** One row, written by the first server that starts on the database. */
export const installation = pgTable("installation", {
  singleton: boolean().primaryKey().default(true),
  mode: text({ enum: ["demo", "live"] }).notNull(),
  secret: text().notNull(),
});
