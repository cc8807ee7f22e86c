/** Many values or rows in one statement. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { getTableColumns, getTableName, is, sql, SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { copyRows } from "./copy.ts";
import type { Database } from "./database.ts";
import { nameList } from "./sql-parts.ts";

export const BATCH_ROWS = 10_000;

type Scalar = string | number | null | undefined;

const arrayElement = (value: Scalar): string | number =>
  typeof value === "string" ? `"${value.replace(/["\\]/g, "\\$&")}"` : (value ?? "NULL");

export const arrayOf = (values: Scalar[], type: string): SQL =>
  sql`${`{${values.map(arrayElement).join(",")}}`}::text::${sql.raw(type)}[]`;

/** `rows` as a table named `name`, for a FROM clause. `types` has each column's name and type. */
export function tableOf(name: string, types: Record<string, string>, rows: Scalar[][]): SQL {
  const arrays = Object.values(types).map((type, at) =>
    arrayOf(
      rows.map((row) => row[at]),
      type,
    ),
  );
  return sql`unnest(${sql.join(arrays, sql`, `)}) ${sql.raw(name)} (${nameList(Object.keys(types))})`;
}

/** Only for scalar and JSON columns. */
export async function insertMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  const defaults = Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      is(column.default, SQL) ? null : column.default,
    ]),
  );
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    await copyRows(db, getTableName(table), defaults, rows.slice(from, from + BATCH_ROWS));
    // The embedded database never gives way by itself.
    await yieldToEventLoop();
  }
}
