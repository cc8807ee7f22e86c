import { pgTable, text } from "drizzle-orm/pg-core";

/** Files and folders that no row names any longer, by their path below the data folder. */
export const discardedFiles = pgTable("discarded_files", { path: text().primaryKey() });
