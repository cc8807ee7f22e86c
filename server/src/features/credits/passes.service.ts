import type { PassKind } from "@hotel-invest/common/accounts";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { passes } from "./credits.table.ts";

export const passIsCurrent = sql`coalesce(${passes.expiresAt} > now(), true)`;

export async function holdsPass(
  db: Database,
  userId: string,
  kind: PassKind,
  scope = "",
): Promise<boolean> {
  const held = and(eq(passes.userId, userId), eq(passes.kind, kind), eq(passes.scope, scope));
  return (await db.$count(passes, and(held, passIsCurrent))) > 0;
}
