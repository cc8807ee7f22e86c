/** Bearer tokens. Only their hashes are stored, so a copy of the database signs nobody in. */
import { createHash, randomBytes } from "node:crypto";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { preparedOnce } from "../../db/prepared.ts";
import type { Caller } from "../../http/services.ts";
import { operators, sessions } from "./accounts.table.ts";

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
    })
    .from(sessions)
    .leftJoin(operators, eq(operators.userId, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.createdAt, oldestValid),
      ),
    ),
);

export async function findCaller(db: Database, token: string): Promise<Caller | null> {
  const [caller] = await callerQuery(db).execute({ tokenHash: hashToken(token) });
  return caller ?? null;
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function sweepSessions(db: Database): Promise<void> {
  await db.delete(sessions).where(lte(sessions.createdAt, oldestValid));
}
