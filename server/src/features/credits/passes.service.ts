/** Entitlements that are held rather than spent: membership, districts and the client finder. */
import type { PassKind } from "@hotel-invest/common/accounts";
import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { preparedOnce } from "../../db/prepared.ts";
import { passes } from "./credits.table.ts";

type Pass = Omit<typeof passes.$inferSelect, "expiresAt">;

export const passIsCurrent = sql`coalesce(${passes.expiresAt} > now(), true)`;

const passQuery = preparedOnce((db) =>
  db
    .select({ kind: passes.kind })
    .from(passes)
    .where(
      and(
        eq(passes.userId, sql.placeholder("userId")),
        eq(passes.kind, sql.placeholder("kind")),
        eq(passes.scope, sql.placeholder("scope")),
        passIsCurrent,
      ),
    ),
);

export async function holdsPass(
  db: Database,
  userId: string,
  kind: PassKind,
  scope = "",
): Promise<boolean> {
  return (await passQuery(db).execute({ userId, kind, scope })).length > 0;
}

/** Calendar months, by China's calendar. */
const monthsAfter = (start: SQL, months: number): SQL => sql`
  (${start} at time zone interval '8 hours' + make_interval(months => ${months}))
    at time zone interval '8 hours'`;

/**
 * Adds `months` to the later of now and the pass's expiry; with null the pass never ends. Gives
 * false, and changes nothing, if the user already holds it for good.
 */
export async function extendPass(
  tx: Database,
  pass: Pass,
  months: number | null,
): Promise<boolean> {
  const endFrom = (start: SQL): SQL | null => (months === null ? null : monthsAfter(start, months));
  const extended = await tx
    .insert(passes)
    .values({ ...pass, expiresAt: endFrom(sql`now()`) })
    .onConflictDoUpdate({
      target: [passes.userId, passes.kind, passes.scope],
      set: { expiresAt: endFrom(sql`greatest(now(), ${passes.expiresAt})`) },
      setWhere: isNotNull(passes.expiresAt),
    })
    .returning();
  return extended.length > 0;
}

/** Undoes `extendPass`. */
export async function shortenPass(
  tx: Database,
  { userId, kind, scope }: Pass,
  months: number | null,
): Promise<void> {
  const isPass = and(eq(passes.userId, userId), eq(passes.kind, kind), eq(passes.scope, scope));
  if (months === null) await tx.delete(passes).where(isPass);
  else
    await tx
      .update(passes)
      .set({ expiresAt: monthsAfter(sql`${passes.expiresAt}`, -months) })
      .where(isPass);
}
