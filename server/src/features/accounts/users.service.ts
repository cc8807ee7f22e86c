/** Accounts, made by a first sign-in, and the profile that their users edit. */
import { randomInt } from "node:crypto";
import type { Language } from "@hotel-invest/common";
import type { Profile, User } from "@hotel-invest/common/accounts";
import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { requireCity } from "../../http/area-errors.ts";
import { foundRow } from "../../http/errors.ts";
import type { Services } from "../../http/services.ts";
import { users } from "./accounts.table.ts";
import type { Contact } from "./contact.ts";

// Other users see the name, so it is never made from the phone number or e-mail.
const startingName = (language: Language): string =>
  `${{ en: "User", zh: "用户" }[language]} ${randomInt(1000, 10_000)}`;

export async function findOrCreateUser(
  db: Database,
  { channel, value }: Contact,
  language: Language = "zh",
): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ [channel]: value, displayName: startingName(language) })
    .onConflictDoUpdate({ target: users[channel], set: { [channel]: value } })
    .returning();
  return user;
}

export function readUser(db: Database, userId: string): Promise<User> {
  return foundRow(db.select().from(users).where(eq(users.id, userId)));
}

export async function updateProfile(
  { db, market }: Services,
  userId: string,
  changes: Partial<Profile>,
): Promise<User> {
  if (changes.city) requireCity((await market.view()).geography, changes.city, "city");
  if (Object.keys(changes).length > 0) {
    await db.update(users).set(changes).where(eq(users.id, userId));
  }
  return readUser(db, userId);
}
