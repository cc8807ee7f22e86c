/** Makes a create safe to send again after a lost reply, through its Idempotency-Key. */
import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { and, eq, isNull, lt, or, sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../db/database.ts";
import { ApiError } from "./errors.ts";
import { keyedCreates } from "./repeats.table.ts";

export const idempotencyHeadersSchema = z.object({
  "idempotency-key": z.string().min(1).max(200).optional(),
});

export const keyReused = (): ApiError =>
  new ApiError(422, "idempotency_key_reused", {
    en: "This Idempotency-Key was used for a different request",
    zh: "该 Idempotency-Key 已用于其他请求",
  });

type Row = typeof keyedCreates.$inferSelect;
type Key = Pick<Row, "userId" | "path" | "key">;

const TWIN_POLL_MS = 100;

/** Waits for a twin that is still running. A claim a minute old was left by a process that died. */
async function claim(db: Database, key: Key): Promise<Row> {
  const { userId, path, claimedAt } = keyedCreates;
  for (;;) {
    const [row] = await db
      .insert(keyedCreates)
      .values({ ...key, claimedAt: sql`now()` })
      .onConflictDoUpdate({
        target: [userId, path, keyedCreates.key],
        set: { claimedAt: sql`now()` },
        setWhere: or(isNull(claimedAt), lt(claimedAt, sql`now() - interval '1 minute'`)),
      })
      .returning();
    if (row) return row;
    await sleep(TWIN_POLL_MS);
  }
}

/**
 * The same request again gets the first reply. A changed one is refused, unless the route `amends`:
 * `create` is then told what the key made, so that the user ends up with what they last asked for.
 */
export async function createOnce(
  db: Database,
  { request, amends, ...key }: Key & { request: unknown; amends?: boolean },
  create: (earlierId?: string) => Promise<object>,
): Promise<object> {
  const requestHash = createHash("sha256").update(JSON.stringify(request)).digest("hex");
  const earlier = await claim(db, key);
  const isKey = and(
    eq(keyedCreates.userId, key.userId),
    eq(keyedCreates.path, key.path),
    eq(keyedCreates.key, key.key),
  );
  let outcome = earlier;
  try {
    if (earlier.reply && earlier.requestHash === requestHash) return earlier.reply;
    if (earlier.reply && !amends) throw keyReused();
    const reply = await create(earlier.reply?.id);
    outcome = { ...earlier, requestHash, reply };
    return reply;
  } finally {
    if (outcome.reply)
      await db
        .update(keyedCreates)
        .set({ ...outcome, claimedAt: null })
        .where(isKey);
    else await db.delete(keyedCreates).where(isKey);
  }
}

export async function sweepKeyedCreates(db: Database): Promise<void> {
  await db.delete(keyedCreates).where(lt(keyedCreates.createdAt, sql`now() - interval '7 days'`));
}
