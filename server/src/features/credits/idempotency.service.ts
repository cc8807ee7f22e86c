/** Makes a paid request safe to send twice: the key commits with the result and its debit. */
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { placeholdersFor, preparedOnce } from "../../db/prepared.ts";
import { keyReused } from "../../http/repeats.ts";
import { idempotencyKeys } from "./credits.table.ts";

export interface PaidRequest {
  userId: string;
  key: string | undefined;
  /** Tells this request from another under the same key: its route and parsed body. */
  request: string;
}

const keyQuery = preparedOnce((db) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, sql.placeholder("userId")),
        eq(idempotencyKeys.key, sql.placeholder("key")),
      ),
    ),
);

const claimQuery = preparedOnce((db) =>
  db
    .insert(idempotencyKeys)
    .values(placeholdersFor(idempotencyKeys))
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key }),
);

/** The id of what this key already bought. Ask before doing any work that could now fail. */
export async function earlierResult(
  db: Database,
  { userId, key, request }: PaidRequest,
): Promise<string | undefined> {
  if (key === undefined) return undefined;
  const [earlier] = await keyQuery(db).execute({ userId, key });
  if (earlier && earlier.request !== request) throw keyReused();
  return earlier?.resultId;
}

/**
 * Runs `payAndStore` in a transaction unless a twin request got there first, and gives the id of
 * the result that counts. A failure rolls the key back too, so a retry after buying works.
 */
export function commitOnce(
  db: Database,
  paid: PaidRequest,
  resultId: string,
  payAndStore: (tx: Database) => Promise<void>,
): Promise<string> {
  return db.transaction(async (tx) => {
    const { userId, key, request } = paid;
    if (key !== undefined) {
      // Waits here while a twin's transaction is open.
      const claimed = await claimQuery(tx).execute({ userId, key, request, resultId });
      const twinResult = claimed.length === 0 && (await earlierResult(tx, paid));
      if (twinResult) return twinResult;
    }
    await payAndStore(tx);
    return resultId;
  });
}
