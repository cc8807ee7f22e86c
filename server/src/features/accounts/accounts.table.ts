import type { Role } from "@hotel-invest/common/accounts";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { created, randomId } from "../../db/columns.ts";

export const users = pgTable("users", {
  ...randomId,
  phone: text().unique(),
  email: text().unique(),
  displayName: text().notNull(),
  roles: text().array().$type<Role[]>().notNull().default(["investor"]),
  city: text().notNull().default(""),
  ...created,
});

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

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), ...owned, ...created },
  (table) => [index().on(table.userId)],
);
