/**
 * Removes files as if within a transaction: a rollback keeps them, and once it commits they go, even
 * if the process dies first.
 */
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { eq } from "drizzle-orm";
import type { Database } from "./database.ts";
import { discardedFiles } from "./discarded-files.table.ts";

export async function discardOnCommit(tx: Database, path: string): Promise<void> {
  await tx.insert(discardedFiles).values({ path }).onConflictDoNothing();
}

/** Call it outside any transaction. */
export async function removeDiscardedFiles(db: Database, dataDir: string): Promise<void> {
  for (const { path } of await db.select().from(discardedFiles)) {
    await rm(join(dataDir, path), { recursive: true, force: true, maxRetries: 3 });
    await db.delete(discardedFiles).where(eq(discardedFiles.path, path));
  }
}
