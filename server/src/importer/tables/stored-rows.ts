/** Ways to read the stored rows that an import is compared with. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { sql, type SQL } from "drizzle-orm";
import { arrayOf } from "../../db/bulk.ts";
import { type Database, queryRows } from "../../db/database.ts";

const PAGE_ROWS = 5000;

/** Visits the rows of `query` by `id`, a page at a time, so that they are never all in memory. */
export async function eachStored<Row extends { id: number }>(
  db: Database,
  query: SQL,
  visit: (row: Row) => void,
): Promise<void> {
  for (let after = 0; ;) {
    const page = await queryRows<Row>(
      db,
      sql`select * from (${query}) stored where id > ${after} order by id limit ${PAGE_ROWS}`,
    );
    page.forEach(visit);
    if (page.length < PAGE_ROWS) return;
    after = page[PAGE_ROWS - 1].id;
    await yieldToEventLoop();
  }
}

/** Visits the stored rows that have one of these keys, unless an earlier call has. */
export type LookUp = (keys: (string | undefined)[]) => Promise<void>;

/** So that an import reads only what its file mentions. `query` has an indexed column named `key`. */
export function lookUpIn<Row>(
  db: Database,
  query: SQL,
  visit: (row: Row & { key: string }) => void,
  keyType = "text",
): LookUp {
  const asked = new Set<string>();
  return async (keys) => {
    const fresh = keys.filter((key) => key && !asked.has(key) && asked.add(key));
    if (fresh.length === 0) return;
    const rows = await queryRows<Row & { key: string }>(
      db,
      sql`select * from (${query}) stored where key = any(${arrayOf(fresh, keyType)})`,
    );
    rows.forEach(visit);
  };
}
