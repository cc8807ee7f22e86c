import type { SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this["row"]>;
}

/**
 * Either database, or a transaction on it. Inside a transaction use only the transaction: the
 * embedded database has one connection, and would wait for itself.
 */
export type Database = PgDatabase<RowsResult>;

export interface Connection {
  db: Database;
  close(): Promise<void>;
}

/** Rows of a query written in SQL. On both databases `bigint` arrives as a number. */
export async function queryRows<Row>(db: Database, query: SQL): Promise<Row[]> {
  return (await db.execute(query)).rows as Row[];
}

export const FOREIGN_KEY_VIOLATION = "23503";
export const DEADLOCK = "40P01";

/** The SQLSTATE of a failed query, which drizzle keeps in the error's cause. */
export function sqlState(error: unknown): string | undefined {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof Error && "code" in cause ? String(cause.code) : undefined;
}
