import { FAVOURITE_TYPES } from "@hotel-invest/common/favourites";
import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { created } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const favourites = pgTable(
  "favourites",
  {
    ...owned,
    targetType: text({ enum: FAVOURITE_TYPES }).notNull(),
    targetId: text().notNull(),
    ...created,
  },
  (table) => [primaryKey({ columns: [table.userId, table.targetType, table.targetId] })],
);
