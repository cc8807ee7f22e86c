import { ilike, type Column, type SQL } from "drizzle-orm";

/** Substring search, since full-text search doesn't split Chinese. `%` and `_` stay text. */
export const contains = (column: Column | SQL, text: string): SQL =>
  ilike(column, `%${text.replace(/[\\%_]/g, "\\$&")}%`);
