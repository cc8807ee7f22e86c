/** Bearer tokens. Only their hashes are stored, so a copy of the database signs nobody in. */
import { createHash, randomBytes } from "node:crypto";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { preparedOnce } from "../../db/prepared.ts";
import type { Caller } from "../../http/services.ts";
import { deletedSessions, operators, sessions, suspensions } from "./accounts.table.ts";

const oldestValid = sql`now() - interval '30 days'`;

const hashToken = (token: string): string => createHash("sha256").update(token).digest("hex");

export async function startSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId });
  return token;
}

const callerQuery = preparedOnce((db) =>
  db
    .select({
      id: sessions.userId,
      isOperator: sql<boolean>`${operators.userId} is not null
        and ${sessions.createdAt} > now() - interval '12 hours'`,
      isSuspended: sql<boolean>`${suspensions.userId} is not null`,
    })
    .from(sessions)
    .leftJoin(operators, eq(operators.userId, sessions.userId))
    .leftJoin(suspensions, eq(suspensions.userId, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.createdAt, oldestValid),
      ),
    ),
);

export async function findCaller(db: Database, token: string): Promise<Caller | "deleted" | null> {
  const tokenHash = hashToken(token);
  const [caller] = await callerQuery(db).execute({ tokenHash });
  if (caller) return caller;
  return (await db.$count(deletedSessions, eq(deletedSessions.tokenHash, tokenHash)))
    ? "deleted"
    : null;
}

export async function markSessionsDeleted(tx: Database, userId: string): Promise<void> {
  const ended = await tx
    .delete(sessions)
    .where(eq(sessions.userId, userId))
    .returning({ tokenHash: sessions.tokenHash });
  if (ended.length > 0) await tx.insert(deletedSessions).values(ended);
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function sweepSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(lte(sessions.createdAt, oldestValid));
  await db
    .delete(deletedSessions)
    .where(lte(deletedSessions.createdAt, sql`now() - interval '1 year'`));
}
