import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";
import { instant, randomId } from "../../db/columns.ts";

export const articles = pgTable(
  "articles",
  {
    ...randomId,
    title: text().notNull(),
    body: text().notNull(),
    // Truncated, since rounding could put it a moment into the future.
    publishedAt: instant()
      .notNull()
      .default(sql`date_trunc('second', now())`),
    sample: boolean().notNull().default(false),
  },
  (table) => [index().on(table.publishedAt, table.id)],
);
