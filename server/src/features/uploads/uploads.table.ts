import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { created, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const uploads = pgTable(
  "uploads",
  {
    ...randomId,
    ...owned,
    /** SHA-256 of the bytes as they were sent, so that sending them again stores nothing. */
    contentHash: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** On disk, in all its sizes. 0 if it was stored before accounts had a quota. */
    bytes: integer().notNull().default(0),
    ...created,
  },
  (table) => [uniqueIndex().on(table.userId, table.contentHash)],
);

/** An upload is public for as long as some approved item shows it. */
export const publicUploads = pgTable(
  "public_uploads",
  {
    uploadId: uuid()
      .notNull()
      .references(() => uploads.id, { onDelete: "cascade" }),
    itemId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uploadId, table.itemId] }), index().on(table.itemId)],
);
