/** Only one writer runs at a time, so it numbers new rows itself and needs no round trip for each. */
import { getTableName, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "./database.ts";

const sequenceOf = (table: PgTable): SQL =>
  sql`pg_get_serial_sequence(${getTableName(table)}, 'id')`;

export async function firstFreeId(db: Database, table: PgTable): Promise<number> {
  const [{ id }] = await queryRows<{ id: number }>(
    db,
    sql`select greatest(nextval(${sequenceOf(table)}), max(id) + 1) as id from ${table}`,
  );
  return id;
}

/** Keeps the ids in use from being given again, even after their rows are taken back. */
export async function claimIds(db: Database, table: PgTable): Promise<void> {
  await db.execute(
    sql`select setval(${sequenceOf(table)}, ${await firstFreeId(db, table)}, false)`,
  );
}
