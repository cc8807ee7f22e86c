import type { Role } from "@hotel-invest/common/accounts";
import { sql } from "drizzle-orm";
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { bytes, created, instant, randomId } from "../../db/columns.ts";

export const users = pgTable(
  "users",
  {
    ...randomId,
    phone: text().unique(),
    email: text().unique(),
    displayName: text().notNull(),
    roles: text().array().$type<Role[]>().notNull().default(["investor"]),
    city: text().notNull().default(""),
    /** What the console finds an account by. */
    searchText: text().generatedAlwaysAs(
      sql`lower(display_name || chr(10) || coalesce(email, '') || chr(10) || coalesce(phone, ''))`,
    ),
    ...created,
  },
  (table) => [index().on(table.createdAt, table.id, table.searchText)],
);

/** For a row that is erased with its owner's account. */
export const owned = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

/** Kept apart from `roles`, which users edit. */
export const operators = pgTable("operators", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
});

/** Accounts that an operator has barred from creating anything. */
export const suspensions = pgTable("suspensions", { ...owned, ...created }, (table) => [
  primaryKey({ columns: [table.userId] }),
]);

/** The tokens of deleted accounts, so that their other phones can be told. They name nobody. */
export const deletedSessions = pgTable("deleted_sessions", {
  tokenHash: text().primaryKey(),
  ...created,
});

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), ...owned, ...created },
  (table) => [index().on(table.userId)],
);

/** The latest code for each phone or e-mail. Both are stored as keyed hashes. */
export const signInCodes = pgTable("sign_in_codes", {
  contactHash: text().primaryKey(),
  codeHash: text().notNull(),
  guesses: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  "passkeys",
  {
    /** The authenticator's credential id. */
    id: text().primaryKey(),
    ...owned,
    name: text().notNull(),
    publicKey: bytes().notNull(),
    counter: bigint({ mode: "number" }).notNull(),
    lastUsedAt: instant(),
    ...created,
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable("passkey_challenges", {
  challenge: text().primaryKey(),
  /** `sign-in`, or the id of the user who is enrolling. */
  purpose: text().notNull(),
  expiresAt: instant().notNull(),
});
