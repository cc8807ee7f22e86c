/** Reads many rows of numbers as one binary value, which is several times as fast as row objects. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { sql, type Column, type SQL } from "drizzle-orm";
import { queryRows, type Database } from "../../db/database.ts";
import { UNKNOWN } from "./month-grid.ts";

// Small enough that neither a query nor decoding its result holds up other requests.
const IDS_PER_QUERY = 250;

/** `columns` of the rows whose `owner` is in `ids`: flat batches, with UNKNOWN for null. */
export async function readPacked(
  db: Database,
  owner: Column,
  ids: number[],
  columns: (Column | SQL)[],
): Promise<Float64Array[]> {
  const packed = columns.map(
    (column) => sql`float8send(coalesce(${column}, ${sql.raw(String(UNKNOWN))}))`,
  );
  const batches: Float64Array[] = [];
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    const batchIds = `{${ids.slice(start, start + IDS_PER_QUERY).join(",")}}`;
    const [{ bytes }] = await queryRows<{ bytes: Buffer | null }>(
      db,
      sql`select string_agg(${sql.join(packed, sql` || `)}, ''::bytea) as bytes
        from ${owner.table} where ${owner} = any(${batchIds}::text::int[])`,
    );
    if (bytes) batches.push(new Float64Array(new Uint8Array(bytes.swap64()).buffer));
    await yieldToEventLoop();
  }
  return batches;
}

/** The greatest `column` (a position in each row) among rows that have a value in `given`. */
export function latestWith(
  batches: Float64Array[],
  width: number,
  column: number,
  given: number,
): number | null {
  let latest = UNKNOWN;
  for (const batch of batches) {
    for (let at = 0; at < batch.length; at += width) {
      if (batch[at + given] !== UNKNOWN && batch[at + column] > latest) latest = batch[at + column];
    }
  }
  return latest === UNKNOWN ? null : latest;
}
