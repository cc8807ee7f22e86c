import type { BrandFees, RoiInputs, RoiResult } from "@hotel-invest/common/roi";
import { index, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { created, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const roiScenarios = pgTable(
  "roi_scenarios",
  {
    ...randomId,
    ...owned,
    name: text().notNull(),
    inputs: jsonb().$type<RoiInputs>().notNull(),
    brandFees: jsonb().$type<BrandFees>(),
    result: jsonb().$type<RoiResult>().notNull(),
    ...created,
  },
  (table) => [index().on(table.userId, table.createdAt, table.id)],
);
