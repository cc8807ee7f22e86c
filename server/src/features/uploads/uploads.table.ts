import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { created, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const uploads = pgTable("uploads", { ...randomId, ...owned, ...created }, (table) => [
  index().on(table.userId),
]);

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
