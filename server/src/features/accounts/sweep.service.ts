import { lt, sql } from "drizzle-orm";
import { removeDiscardedFiles } from "../../db/discarded-files.ts";
import { sweepCounters } from "../../http/limits.ts";
import { sweepKeyedCreates } from "../../http/repeats.ts";
import type { Services } from "../../http/services.ts";
import { passkeyChallenges, signInCodes } from "./accounts.table.ts";
import { sweepSessions } from "./sessions.service.ts";

/** Frees space only: every reader checks the expiry itself. */
export async function sweepExpired({ db, config }: Services): Promise<void> {
  for (const table of [signInCodes, passkeyChallenges]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  await sweepSessions(db);
  await sweepCounters(db);
  await sweepKeyedCreates(db);
  await removeDiscardedFiles(db, config.dataDir);
}
