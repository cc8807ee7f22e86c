import { eq, like, or, sql } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { auditLog } from "./audit.table.ts";
import { ApiError } from "./errors.ts";

const LONGEST_TEXT = 500;

// The log says what was done, so an article's opening is enough. jsonb holds neither NUL nor half
// of a surrogate pair.
const abridge = (_: string, value: unknown): unknown =>
  typeof value === "string"
    ? value.slice(0, LONGEST_TEXT).replace(/[\0\p{Surrogate}]/gu, "\ufffd")
    : value;

/**
 * Every operator route that changes something runs in this; handlers needn't call it. The entry is
 * committed before `act` starts, so no crash can leave a change unrecorded. One transaction for both
 * would not do: an import takes several, and an upload writes files.
 */
export async function audited<Result>(
  db: Database,
  { input, ...entry }: { operatorId: string; action: string; input: unknown },
  act: () => Promise<Result>,
): Promise<Result> {
  const detail: unknown = JSON.parse(JSON.stringify(input ?? null, abridge));
  const [{ id }] = await db
    .insert(auditLog)
    .values({ ...entry, detail })
    .returning({ id: auditLog.id });
  const isEntry = eq(auditLog.id, id);
  const result = await act().catch(async (error: unknown) => {
    // A refusal changed nothing.
    if (error instanceof ApiError) await db.delete(auditLog).where(isEntry);
    throw error;
  });
  await db.update(auditLog).set({ finished: true }).where(isEntry);
  return result;
}

/** Keeps that something was done to a deleted account, but not what the operator wrote about it. */
export async function eraseAuditDetail(tx: Database, userId: string): Promise<void> {
  const named = `%${userId}%`;
  await tx
    .update(auditLog)
    .set({ detail: null })
    .where(
      or(like(sql`lower(${auditLog.action})`, named), like(sql`${auditLog.detail}::text`, named)),
    );
}
