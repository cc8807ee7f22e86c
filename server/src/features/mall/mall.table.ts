import { MALL_KINDS, MALL_STATUSES, type MallCategory } from "@hotel-invest/common/mall";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { cents, randomId } from "../../db/columns.ts";
import { users } from "../accounts/accounts.table.ts";
import { reviewed } from "../review/review.columns.ts";

export const mallItems = pgTable(
  "mall_items",
  {
    ...randomId,
    supplierId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    kind: text({ enum: MALL_KINDS }).notNull(),
    category: text().$type<MallCategory>().notNull(),
    title: text().notNull(),
    priceFromCents: cents(),
    description: text().notNull(),
    status: text({ enum: MALL_STATUSES }).notNull(),
    sample: boolean().notNull().default(false),
    ...reviewed,
  },
  ({ status, kind, category, supplierId, updatedAt, id }) => [
    index().on(status, updatedAt, id),
    index().on(status, kind, updatedAt, id),
    index().on(status, category, updatedAt, id),
    index().on(supplierId, updatedAt, id),
  ],
);
