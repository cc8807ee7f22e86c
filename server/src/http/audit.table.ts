import { sql } from "drizzle-orm";
import { bigserial, boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { created } from "../db/columns.ts";

export const auditLog = pgTable(
  "audit_log",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    /** No foreign key: the log outlives accounts. */
    operatorId: uuid().notNull(),
    action: text().notNull(),
    searchText: text().generatedAlwaysAs(sql`lower(action)`),
    detail: jsonb(),
    /** Every id in the action or its detail, so that deleting an account finds its entries. */
    namedIds: uuid().array().notNull(),
    /** False while the action runs, and for good if a fault left its outcome unknown. */
    finished: boolean().notNull().default(false),
    ...created,
  },
  (table) => [
    index().on(table.id, table.operatorId, table.searchText),
    index().on(table.operatorId),
    index().using("gin", table.namedIds),
  ],
);
