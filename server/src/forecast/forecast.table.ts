import { pgTable, text } from "drizzle-orm/pg-core";
import { bytes } from "../db/columns.ts";

/** Fits and back-tests of public prices. Any row may be deleted: it is then worked out again. */
export const priceResults = pgTable("price_results", {
  name: text().primaryKey(),
  /** Of the method and the hotels that gave it. */
  fingerprint: text().notNull(),
  value: bytes().notNull(),
});
