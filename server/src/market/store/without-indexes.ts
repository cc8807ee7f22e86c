import { getTableName, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";

/**
 * Runs `fill` with the tables' indexes and keys gone, and then builds them again, which takes half
 * the time of adding to them row by row. Readers of the tables wait until the transaction ends.
 */
export async function withoutIndexes<Result>(
  tx: Database,
  tables: PgTable[],
  fill: () => Promise<Result>,
): Promise<Result> {
  const indexes = await queryRows<{ drop: string; create: string }>(
    tx,
    sql`select
        coalesce(altering || ' drop ' || named, 'drop index ' || indexrelid::regclass) as drop,
        coalesce(altering || ' add ' || named || ' ' || pg_get_constraintdef(key.oid),
          pg_get_indexdef(indexrelid)) as create
      from pg_index left join pg_constraint key on conindid = indexrelid,
        lateral (values ('alter table ' || indrelid::regclass, 'constraint ' || quote_ident(conname)))
          parts (altering, named)
      where ${isAnyOf(sql`indrelid::regclass::text`, tables.map(getTableName))}
      order by indrelid`,
  );
  for (const { drop } of indexes) await tx.execute(sql.raw(drop));
  const result = await fill();
  for (const { create } of indexes) await tx.execute(sql.raw(create));
  return result;
}
