import { randomInt } from "node:crypto";
import type { Language } from "@hotel-invest/common";
import type { Profile, User } from "@hotel-invest/common/accounts";
import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { found, invalidFields } from "../../http/errors.ts";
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

export async function readUser(db: Database, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return found(user);
}

export async function updateProfile(
  { db, market }: Services,
  userId: string,
  changes: Partial<Profile>,
): Promise<User> {
  if (changes.city && !(await market.view()).geography.city(changes.city)) {
    throw invalidFields({ city: { en: "No city has this code", zh: "没有这个城市" } });
  }
  if (Object.keys(changes).length > 0) {
    await db.update(users).set(changes).where(eq(users.id, userId));
  }
  return readUser(db, userId);
}
