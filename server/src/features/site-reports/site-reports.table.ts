import type { Survey } from "@hotel-invest/common/forecast";
import type { LeasePlan, ReportSummary } from "@hotel-invest/common/report";
import {
  boolean,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { bytes, created, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export type ReportHead = Omit<
  ReportSummary,
  "id" | "userId" | "createdAt" | "name" | "saved" | "plan" | "survey" | "previousId"
>;

export const siteReports = pgTable(
  "site_reports",
  {
    ...randomId,
    ...owned,
    name: text(),
    saved: boolean().notNull().default(true),
    plan: jsonb().$type<LeasePlan>(),
    survey: jsonb().$type<Survey>(),
    previousId: uuid().references((): AnyPgColumn => siteReports.id, { onDelete: "set null" }),
    /** What a list shows, so that it needn't unpack bodies. */
    head: jsonb().$type<ReportHead>().notNull(),
    /** The version of `body`'s layout. */
    format: smallint().notNull(),
    /** The report as it was first sent: gzipped JSON, never changed. */
    body: bytes().notNull(),
    ...created,
  },
  (table) => [index().on(table.userId, table.createdAt, table.id), index().on(table.previousId)],
);
