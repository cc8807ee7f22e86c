/** Usage limits, kept as rows so that they hold across processes. */
import { nextChinaMidnight, type Wording } from "@hotel-invest/common";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { ApiError } from "./errors.ts";
import { usageCounters } from "./limits.table.ts";

export interface Limit {
  name: string;
  max: number;
  /** A calendar day in China, or seconds from the first use. */
  per: "day" | number;
  wording: Wording;
}

/** Counts one use by `subject`, or throws a 429. In a transaction, a failure isn't counted. */
export async function countUse(db: Database, limit: Limit, subject: string): Promise<void> {
  const now = new Date();
  const resetsAt = (
    limit.per === "day" ? nextChinaMidnight(now) : new Date(now.getTime() + limit.per * 1000)
  ).toISOString();
  const lapsed = sql`${usageCounters.resetsAt} <= ${now.toISOString()}`;
  const [counter] = await db
    .insert(usageCounters)
    .values({ subject, limitName: limit.name, used: 1, resetsAt })
    .onConflictDoUpdate({
      target: [usageCounters.subject, usageCounters.limitName],
      set: {
        used: sql`case when ${lapsed} then 1 else ${usageCounters.used} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${usageCounters.resetsAt} end`,
      },
    })
    .returning();
  if (counter.used <= limit.max) return;
  const retryAfterSeconds = Math.ceil((Date.parse(counter.resetsAt) - now.getTime()) / 1000);
  throw new ApiError(429, "too_many_requests", limit.wording, { retryAfterSeconds });
}

/** Takes back a counted use that turned out not to be one. */
export async function refundUse(db: Database, limit: Limit, subject: string): Promise<void> {
  await db
    .update(usageCounters)
    .set({ used: sql`${usageCounters.used} - 1` })
    .where(
      and(
        eq(usageCounters.subject, subject),
        eq(usageCounters.limitName, limit.name),
        gt(usageCounters.used, 0),
      ),
    );
}

export async function sweepCounters(db: Database): Promise<void> {
  await db.delete(usageCounters).where(lt(usageCounters.resetsAt, sql`now()`));
}
