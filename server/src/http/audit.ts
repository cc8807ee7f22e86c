import { like, or, sql } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { auditLog } from "./audit.table.ts";

const LONGEST_TEXT = 500;

// The log says what was done, so an article's opening is enough. jsonb holds neither NUL nor half
// of a surrogate pair.
const abridge = (_: string, value: unknown): unknown =>
  typeof value === "string"
    ? value.slice(0, LONGEST_TEXT).replace(/[\0\p{Surrogate}]/gu, "\ufffd")
    : value;

/** Every operator route that changes something is recorded; handlers needn't call this. */
export async function recordAudit(
  db: Database,
  operatorId: string,
  action: string,
  input: unknown,
): Promise<void> {
  const detail: unknown = JSON.parse(JSON.stringify(input ?? null, abridge));
  await db.insert(auditLog).values({ operatorId, action, detail });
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
