import { bigserial, boolean, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { created } from "../db/columns.ts";

export const auditLog = pgTable("audit_log", {
  id: bigserial({ mode: "number" }).primaryKey(),
  /** No foreign key: the log outlives accounts. */
  operatorId: uuid().notNull(),
  action: text().notNull(),
  detail: jsonb(),
  /** False while the action runs, and for good if a fault left its outcome unknown. */
  finished: boolean().notNull().default(false),
  ...created,
});
