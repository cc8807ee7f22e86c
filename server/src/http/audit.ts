/** The record of what operators changed. */
import { arrayContains, eq } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { auditLog } from "./audit.table.ts";
import { ApiError } from "./errors.ts";

const LONGEST_TEXT = 500;
const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

// The log says what was done, so an article's opening is enough. jsonb holds neither NUL nor half
// of a surrogate pair.
const abridge = (_: string, value: unknown): unknown =>
  typeof value === "string"
    ? value.slice(0, LONGEST_TEXT).replace(/[\0\p{Surrogate}]/gu, "\ufffd")
    : value;

/**
 * Every operator route that may change something runs in this. The entry is committed before `act`
 * starts, so no crash can leave a change unrecorded, and is marked finished only after it. One
 * transaction for both would not do: an import takes several, and an upload writes files.
 */
export async function audited<Result>(
  db: Database,
  { input, ...entry }: { operatorId: string; action: string; input: unknown },
  act: () => Promise<Result>,
  changedAnything: (result: Result) => boolean = () => true,
): Promise<Result> {
  const detail = JSON.stringify(input ?? null, abridge);
  const namedIds = `${entry.action} ${detail}`.match(UUIDS) ?? [];
  const [{ id }] = await db
    .insert(auditLog)
    .values({ ...entry, namedIds, detail: JSON.parse(detail) })
    .returning({ id: auditLog.id });
  const isEntry = eq(auditLog.id, id);
  const result = await act().catch(async (error: unknown) => {
    // A refusal changed nothing.
    if (error instanceof ApiError) await db.delete(auditLog).where(isEntry);
    throw error;
  });
  if (changedAnything(result)) await db.update(auditLog).set({ finished: true }).where(isEntry);
  else await db.delete(auditLog).where(isEntry);
  return result;
}

/** Keeps that something was done to a deleted account, but not what the operator wrote about it. */
export async function eraseAuditDetail(tx: Database, userId: string): Promise<void> {
  await tx
    .update(auditLog)
    .set({ detail: null, namedIds: [] })
    .where(arrayContains(auditLog.namedIds, [userId]));
}
