import { LANGUAGES } from "@hotel-invest/common";
import type { SiteReport } from "@hotel-invest/common/report";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { created, instant, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";
import { siteReports } from "../site-reports/site-reports.table.ts";

export const memoLinks = pgTable(
  "memo_links",
  {
    ...randomId,
    ...owned,
    reportId: uuid()
      .notNull()
      .references(() => siteReports.id, { onDelete: "cascade" }),
    /** Not hashed: its owner may copy the link again, and it opens only what is stored beside it. */
    token: text().notNull().unique(),
    language: text({ enum: LANGUAGES }).notNull(),
    notes: boolean().notNull(),
    photos: boolean().notNull(),
    /** As they were when shared, so that a lender never sees what the owner tries out later. */
    shared: jsonb().$type<Pick<SiteReport, "name" | "plan" | "survey">>().notNull(),
    ...created,
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.reportId, table.createdAt, table.id), index().on(table.userId)],
);
