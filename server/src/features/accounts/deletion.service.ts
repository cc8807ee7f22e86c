/** Deletes an account: its rows in one transaction, and then its files. */
import { eq } from "drizzle-orm";
import { DEADLOCK, sqlState } from "../../db/database.ts";
import { removeDiscardedFiles } from "../../db/discarded-files.ts";
import { eraseAuditDetail } from "../../http/audit.ts";
import { usageCounters } from "../../http/limits.table.ts";
import { keyedCreates } from "../../http/repeats.table.ts";
import { failureCode } from "../../http/request-log.ts";
import type { Services } from "../../http/services.ts";
import { passkeyChallenges, users } from "./accounts.table.ts";
import { markSessionsDeleted } from "./sessions.service.ts";

async function eraseRows(services: Services, userId: string, retries = 3): Promise<void> {
  try {
    await services.db.transaction(async (tx) => {
      // The lock holds back any write that would add a row for this user behind the features' backs.
      const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("update");
      if (!user) return;
      for (const feature of services.features) await feature.eraseUser?.(tx, userId, services);
      await eraseAuditDetail(tx, userId);
      await tx.delete(passkeyChallenges).where(eq(passkeyChallenges.purpose, userId));
      await tx.delete(usageCounters).where(eq(usageCounters.subject, userId));
      await tx.delete(keyedCreates).where(eq(keyedCreates.userId, userId));
      await markSessionsDeleted(tx, userId);
      await tx.delete(users).where(eq(users.id, userId));
    });
  } catch (error) {
    // A write that is held back may itself hold a row that must be erased.
    if (sqlState(error) !== DEADLOCK || retries === 0) throw error;
    await eraseRows(services, userId, retries - 1);
  }
}

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, config, log } = services;
  await eraseRows(services, userId);
  // The account is gone whatever happens here, and the next sweep tries again.
  await removeDiscardedFiles(db, config.dataDir).catch((error: unknown) =>
    log.warn({ failure: failureCode(error) }, "files not removed"),
  );
}
