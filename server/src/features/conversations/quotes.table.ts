import { QUOTE_STATUSES } from "@hotel-invest/common/mall";
import { index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { created, randomId } from "../../db/columns.ts";
import { owned, users } from "../accounts/accounts.table.ts";
import { ofConversation } from "./conversations.table.ts";

export const quotes = pgTable(
  "quotes",
  {
    ...randomId,
    ...owned,
    ...ofConversation,
    supplierId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    clientId: text().notNull(),
    /** No foreign key, since a request outlives its item. */
    itemId: uuid().notNull(),
    itemTitle: text().notNull(),
    note: text().notNull(),
    quantity: integer(),
    status: text({ enum: QUOTE_STATUSES }).notNull().default("sent"),
    ...created,
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.clientId),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.supplierId, table.createdAt, table.id),
  ],
);
