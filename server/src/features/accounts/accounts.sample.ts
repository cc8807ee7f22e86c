import type { Role } from "@hotel-invest/common/accounts";
import type { Database } from "../../db/database.ts";
import { users } from "./accounts.table.ts";

/**
 * The id of a fictional user, who signs in on `demo` as `HANDLE@example.com`. The first call for a
 * handle decides their name and role.
 */
export async function sampleUser(
  db: Database,
  handle: string,
  displayName: string,
  role: Role,
): Promise<string> {
  const email = `${handle}@example.com`;
  const [{ id }] = await db
    .insert(users)
    .values({ email, displayName, roles: [role] })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return id;
}
