import { is, sql } from "drizzle-orm";
import { NodePgDatabase, NodePgTransaction } from "drizzle-orm/node-postgres";
import pLimit, { type LimitFunction } from "p-limit";
import type { Database } from "../../db/database.ts";
import { memoised } from "../../memo.ts";

/** Writers of one process queue here, so that waiting takes no connection from the pool. */
const queueOf = memoised<Database, LimitFunction>(() => pLimit(1));

export const isEmbedded = (db: Database): boolean =>
  !is(db, NodePgDatabase) && !is(db, NodePgTransaction);

async function withRoomToWork<Result>(
  session: Database,
  work: (session: Database) => Promise<Result>,
): Promise<Result> {
  await session.execute(sql`set work_mem = '64MB'`);
  try {
    return await work(session);
  } finally {
    // In a transaction that has failed these fail too, and its rollback does the same.
    for (const tidy of [sql`discard temp`, sql`reset work_mem`]) {
      await session.execute(tidy).catch(() => {});
    }
  }
}

/**
 * Runs `work` as the only writer of market data, on one connection, so that it can prepare rows in
 * temporary tables and then apply them in `session.transaction`. The embedded database answers
 * nobody else during a transaction, so there the preparing stays outside of one.
 */
export function asMarketWriter<Result>(
  db: Database,
  work: (session: Database) => Promise<Result>,
): Promise<Result> {
  return queueOf(db)(() =>
    isEmbedded(db)
      ? withRoomToWork(db, work)
      : db.transaction(async (tx) => {
          await tx.execute(sql`select pg_advisory_xact_lock(hashtext('market'))`);
          return withRoomToWork(tx, work);
        }),
  );
}
