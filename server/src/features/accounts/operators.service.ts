/** Who may use the console. Only the command line changes this. */
import { eq, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { operators, users } from "./accounts.table.ts";
import type { Contact } from "./contact.ts";
import { findOrCreateUser } from "./users.service.ts";

export const DEMO_OPERATOR: Contact = { channel: "email", value: "operator@example.com" };

/** Creates the account too, if they have never signed in. */
export async function addOperator(db: Database, contact: Contact): Promise<void> {
  const user = await findOrCreateUser(db, contact);
  await db.insert(operators).values({ userId: user.id }).onConflictDoNothing();
}

/** Whether they were one. Their open sessions lose the console at once. */
export async function removeOperator(db: Database, { channel, value }: Contact): Promise<boolean> {
  const account = db.select({ id: users.id }).from(users).where(eq(users[channel], value));
  const removed = await db.delete(operators).where(inArray(operators.userId, account)).returning();
  return removed.length > 0;
}
