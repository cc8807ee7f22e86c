import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { sql, type SQL } from "drizzle-orm";
import { type Database, queryRows } from "../../../db/database.ts";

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
