import { ABUSE_STATUSES, ABUSE_TARGET_TYPES } from "@hotel-invest/common/listings";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { created, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const abuseReports = pgTable(
  "abuse_reports",
  {
    ...randomId,
    ...owned,
    targetType: text({ enum: ABUSE_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    status: text({ enum: ABUSE_STATUSES }).notNull().default("open"),
    ...created,
  },
  (table) => [
    uniqueIndex().on(table.userId, table.targetId),
    index().on(table.status, table.createdAt, table.id),
  ],
);
