import { boolean, pgTable } from "drizzle-orm/pg-core";

/** One row, committed together with the features' fictional content. */
export const sampleContent = pgTable("sample_content", {
  singleton: boolean().primaryKey().default(true),
});
