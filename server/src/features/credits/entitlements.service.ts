import type { Entitlements } from "@hotel-invest/common/accounts";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { passes } from "./credits.table.ts";
import { creditsLeft } from "./ledger.service.ts";
import { passIsCurrent } from "./passes.service.ts";

/** What the user can use now: current passes, and credits if any are left. */
export async function readEntitlements(db: Database, userId: string): Promise<Entitlements> {
  const credits = await creditsLeft(db, userId);
  const held = await db
    .select()
    .from(passes)
    .where(and(eq(passes.userId, userId), passIsCurrent))
    .orderBy(passes.kind, passes.scope);
  const items: Entitlements["items"] = held.map(({ kind, expiresAt, scope }) => ({
    userId,
    kind,
    expiresAt,
    creditsLeft: null,
    scope: scope || null,
  }));
  if (credits > 0) {
    items.push({ userId, kind: "queryCredit", expiresAt: null, creditsLeft: credits, scope: null });
  }
  return { creditsLeft: credits, items };
}
