import { sql } from "drizzle-orm";
import { integer, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns.ts";

/** For a table whose rows operators review. It also needs `id` and `status`. */
export const reviewed = {
  /** Goes up with every change by the owner. */
  version: integer().notNull().default(1),
  rejectReason: text(),
  photoIds: uuid().array().notNull().default([]),
  updatedAt: instant()
    .notNull()
    .default(sql`now()`),
};
