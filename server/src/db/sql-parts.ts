/** Pieces of SQL for statements that work on any table. */
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { getTableConfig, type PgTable } from "drizzle-orm/pg-core";

export const columnNames = (table: PgTable): string[] =>
  Object.keys(getTableColumns(table)).map(toSnakeCase);

export function keyNames(table: PgTable): string[] {
  const { columns, primaryKeys } = getTableConfig(table);
  const key = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
  return key.map((column) => toSnakeCase(column.name));
}

/** `a, b`, or with an alias `t.a, t.b`. The names must be the program's own. */
export const nameList = (names: string[], alias?: string): SQL =>
  sql.raw(names.map((name) => (alias ? `${alias}."${name}"` : `"${name}"`)).join(", "));

/** True where two aliased rows agree on every one of `names`. */
export const sameOn = (names: string[], left: string, right: string): SQL =>
  sql`(${nameList(names, left)}) = (${nameList(names, right)})`;

/** True where `column` is one of `values`, which go as one parameter however many they are. */
export const isAnyOf = (column: SQL, values: Iterable<string> | Iterable<number>): SQL =>
  sql`${column} = any(${`{${[...values].join(",")}}`})`;
