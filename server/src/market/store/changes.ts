/** Works out how incoming rows would change a table, and later applies just that. */
import { getTableName, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "../../db/database.ts";
import { columnNames, keyNames, nameList, sameOn } from "../../db/sql-parts.ts";
import type { Journal } from "./journal.ts";

/** A connection that holds the writer's lock. */
export interface Workspace {
  db: Database;
  /** A table's present rows, for a FROM clause. Those of a sample about to be replaced don't count. */
  stored(table: PgTable): SQL;
}

export interface MergeRules {
  /**
   * The value of a column, from the rows `given` and `old`. By default the given value wins, but an
   * empty one erases nothing.
   */
  columns?: Record<string, SQL>;
  /** Then fills columns from the `merged` row, and from whatever `joins` brings in. */
  derive?: { joins: SQL; columns: Record<string, SQL> };
}

/** The temporary table of rows that are new (`is_new`) or differ from their stored selves. */
export const changesTo = (table: PgTable): SQL => sql.raw(`changes_to_${getTableName(table)}`);

const selectList = (names: string[], valueOf: (name: string) => SQL): SQL =>
  sql.join(
    names.map((name) => sql`${valueOf(name)} as ${sql.identifier(name)}`),
    sql`, `,
  );

/** `given` is a query for any of the table's columns, one row for each key. */
export async function prepareChanges(
  { db, stored }: Workspace,
  table: PgTable,
  given: SQL,
  { columns = {}, derive }: MergeRules = {},
): Promise<void> {
  const [names, key] = [columnNames(table), keyNames(table)];
  const latest = (name: string): SQL => sql.raw(`coalesce(given."${name}", old."${name}")`);
  await db.execute(sql`create temp table ${changesTo(table)} (like ${table}, is_new boolean)`);
  await db.execute(sql`
    insert into ${changesTo(table)} (${nameList(names)}, is_new)
    select ${nameList(names, "final")}, old.${nameList([key[0]])} is null
    from (
      select ${selectList(names, (name) => derive?.columns[name] ?? nameList([name], "merged"))}
      from (
        select ${selectList(names, (name) => columns[name] ?? latest(name))}
        from (${given}) given left join ${stored(table)} old on ${sameOn(key, "given", "old")}
      ) merged ${derive?.joins}
    ) final left join ${stored(table)} old on ${sameOn(key, "final", "old")}
    where (${nameList(names, "final")}) is distinct from (${nameList(names, "old")})`);
  await db.execute(sql`analyze ${changesTo(table)} (${nameList([...key, "is_new"])})`);
}

/** A select list for `prepareChanges` that gives these columns, and leaves the others empty. */
export const onlyColumns = (table: PgTable, values: Record<string, SQL>): SQL =>
  selectList(
    columnNames(table),
    (name) => values[name] ?? sql`(null::${table}).${nameList([name])}`,
  );

/** The cities of the rows that change, both where they were and where they will be. */
export async function citiesChanging(workspace: Workspace, table: PgTable): Promise<string[]> {
  if (!columnNames(table).includes("city_code")) return [];
  const rows = await queryRows<{ code: string }>(
    workspace.db,
    sql`select city_code as code from ${changesTo(table)}
      union select old.city_code from ${workspace.stored(table)} old
      join ${changesTo(table)} using (id)`,
  );
  return rows.map(({ code }) => code);
}

const STALE_SHARE = 0.05;

/** Statistics take a second for a large table, and a few new rows would not move them. */
async function analyzeIfMuchChanged(tx: Database, table: PgTable, changes: SQL): Promise<void> {
  const [{ stale }] = await queryRows<{ stale: boolean }>(
    tx,
    sql`select (select count(*) from ${changes}) > greatest(reltuples, 0) * ${STALE_SHARE} as stale
      from pg_class where oid = ${getTableName(table)}::text::regclass`,
  );
  if (stale) await tx.execute(sql`analyze ${table}`);
}

export async function applyChanges(tx: Database, table: PgTable, journal: Journal): Promise<void> {
  const [names, changes] = [columnNames(table), changesTo(table)];
  const replaces = sql`not is_new and ${sameOn(keyNames(table), "old", "change")}`;
  await journal(
    table,
    "replaced",
    sql`select old.* from ${table} old, ${changes} change where ${replaces}`,
  );
  await tx.execute(sql`
    update ${table} old set (${nameList(names)}) = row(${nameList(names, "change")})
    from ${changes} change where ${replaces}`);
  const added = sql`select ${nameList(names)} from ${changes} where is_new`;
  await journal(table, "added", added);
  // In key order, so that the index is filled from one end and a hotel's rows lie together.
  await tx.execute(
    sql`insert into ${table} (${nameList(names)}) ${added} order by ${nameList(keyNames(table))}`,
  );
  await analyzeIfMuchChanged(tx, table, changes);
}

/** Deletes the rows that meet `condition`, so that `undo` can put them back. */
export async function removeRows(
  tx: Database,
  table: PgTable,
  condition: SQL,
  journal: Journal,
): Promise<void> {
  await journal(table, "replaced", sql`select * from ${table} where ${condition}`);
  await tx.execute(sql`delete from ${table} where ${condition}`);
}
