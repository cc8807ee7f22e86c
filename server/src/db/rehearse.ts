import { TransactionRollbackError } from "drizzle-orm";
import type { Database } from "./database.ts";

/** Gives what `work` gave, and takes back all that it wrote. */
export async function rehearse<Result>(
  db: Database,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  let result!: Result;
  try {
    await db.transaction(async (tx) => {
      result = await work(tx);
      tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return result;
}
