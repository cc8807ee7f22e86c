import { is, sql } from "drizzle-orm";
import { NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Database } from "../../db/database.ts";

const turns = new WeakMap<Database, Promise<unknown>>();

/**
 * Runs `work` as the only writer of market data, on one connection, so that it can prepare rows in
 * temporary tables and then apply them in `session.transaction`. The embedded database answers
 * nobody else during a transaction, so there the preparing stays outside of one.
 */
export function asMarketWriter<Result>(
  db: Database,
  work: (session: Database) => Promise<Result>,
): Promise<Result> {
  const run = (): Promise<Result> =>
    !is(db, NodePgDatabase)
      ? work(db).finally(() => db.execute(sql`discard temp`))
      : db.transaction(async (tx) => {
          await tx.execute(sql`select pg_advisory_xact_lock(hashtext('market'))`);
          await tx.execute(sql`set local work_mem = '64MB'`);
          const result = await work(tx);
          await tx.execute(sql`discard temp`);
          return result;
        });
  // Writers of one process queue here, so that waiting takes no connection from the pool.
  const turn = (turns.get(db) ?? Promise.resolve()).then(run, run);
  turns.set(db, turn);
  return turn;
}
