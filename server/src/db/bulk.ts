/** Many rows in one statement, as one array for each column: near COPY's speed on both databases. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./database.ts";

type KeyOf<Table extends PgTable> = keyof Table["$inferInsert"] & string;

const BATCH_ROWS = 20_000;

function arrayElement(value: unknown): string {
  if (value == null) return "NULL";
  return typeof value === "string" ? `"${value.replace(/["\\]/g, "\\$&")}"` : String(value);
}

/** Column names, and a set of `rows` for a FROM clause. Only for columns of scalar types. */
export function unnestRows<Table extends PgTable>(
  table: Table,
  rows: Partial<Table["$inferInsert"]>[],
  keys: KeyOf<Table>[],
): { columns: SQL; source: SQL } {
  const definitions = getTableColumns(table);
  const arrays = keys.map((key) => {
    const literal = `{${rows.map((row) => arrayElement(row[key])).join(",")}}`;
    return sql`${literal}::text::${sql.raw(definitions[key].getSQLType())}[]`;
  });
  const names = keys.map((key) => sql.identifier(toSnakeCase(key)));
  return { columns: sql.join(names, sql`, `), source: sql`unnest(${sql.join(arrays, sql`, `)})` };
}

/** Inserts the columns that the first row has. */
export async function insertMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    const { columns, source } = unnestRows(table, batch, Object.keys(rows[0]) as KeyOf<Table>[]);
    await db.execute(sql`insert into ${table} (${columns}) select * from ${source}`);
    // The embedded database never gives way by itself.
    await yieldToEventLoop();
  }
}
