/** Many rows in one statement, as one array for each column: near COPY's speed on both databases. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { getTableColumns, is, sql, SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "./database.ts";

type KeyOf<Table extends PgTable> = keyof Table["$inferInsert"] & string;

const BATCH_ROWS = 20_000;

function arrayElement(value: unknown): string | number | boolean {
  if (value == null) return "NULL";
  if (typeof value === "number" || typeof value === "boolean") return value;
  const text = typeof value === "string" ? value : JSON.stringify(value);
  return `"${text.replace(/["\\]/g, "\\$&")}"`;
}

export const arrayOf = (values: unknown[], type: string): SQL =>
  sql`${`{${values.map(arrayElement).join(",")}}`}::text::${sql.raw(type)}[]`;

/** Column names, and a set of `rows` for a FROM clause. Only for scalar and JSON columns. */
function unnestRows<Table extends PgTable>(
  table: Table,
  rows: Partial<Table["$inferInsert"]>[],
  keys: KeyOf<Table>[],
): { columns: SQL; source: SQL } {
  const definitions = getTableColumns(table);
  const arrays = keys.map((key) => {
    const column = definitions[key];
    const fallback = is(column.default, SQL) ? null : column.default;
    const values = rows.map((row) => row[key] ?? fallback);
    return sql`unnest(${arrayOf(values, column.getSQLType())})`;
  });
  const names = keys.map((key) => sql.identifier(toSnakeCase(key)));
  // In a select list the arrays are read in step; in FROM, each would first be copied to a table.
  const source = sql`(select ${sql.join(arrays, sql`, `)})`;
  return { columns: sql.join(names, sql`, `), source };
}

export function* inBatches<Row>(rows: Iterable<Row>): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of rows) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Inserts the columns that any row has. */
export async function insertMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  const allKeys = Object.keys(getTableColumns(table)) as KeyOf<Table>[];
  for (const batch of inBatches(rows)) {
    const keys = allKeys.filter((key) => batch.some((row) => row[key] !== undefined));
    const { columns, source } = unnestRows(table, batch, keys);
    await db.execute(sql`insert into ${table} (${columns}) ${source}`);
    // The embedded database never gives way by itself.
    await yieldToEventLoop();
  }
}
