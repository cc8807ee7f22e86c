import { ilike, like, type Column, type SQL } from "drizzle-orm";

/** Substring search, since full-text search doesn't split Chinese. `%` and `_` stay text. */
export function contains(column: Column | SQL, text: string): SQL {
  // Folding every row's case is most of a scan's time, and Chinese and digits have none.
  const compare = text.toLowerCase() === text.toUpperCase() ? like : ilike;
  return compare(column, `%${text.replace(/[\\%_]/g, "\\$&")}%`);
}
