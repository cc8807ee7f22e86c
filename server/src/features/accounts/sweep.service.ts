import { lt, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { sweepCounters } from "../../http/limits.ts";
import { passkeyChallenges, signInCodes } from "./accounts.table.ts";
import { sweepSessions } from "./sessions.service.ts";

/** Frees space only: every reader checks the expiry itself. */
export async function sweepExpired(db: Database): Promise<void> {
  for (const table of [signInCodes, passkeyChallenges]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  await sweepSessions(db);
  await sweepCounters(db);
}
