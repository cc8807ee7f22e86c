import { LEDGER_REASONS, PASS_KINDS, PRODUCT_IDS } from "@hotel-invest/common/accounts";
import { sql } from "drizzle-orm";
import {
  bigserial,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { cents, created, instant, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

/** Append-only. It has no foreign key, so it stays, without a name, when an account is deleted. */
export const creditLedger = pgTable(
  "credit_ledger",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    userId: uuid().notNull(),
    change: integer().notNull(),
    reason: text({ enum: LEDGER_REASONS }).notNull(),
    /** The reason and the id of what caused the row, so that nothing is booked twice. */
    cause: text().notNull().unique(),
    ...created,
  },
  (table) => [index().on(table.userId, table.id)],
);

/** The ledger's sum for each user: the row that racing debits queue on. */
export const creditBalances = pgTable(
  "credit_balances",
  { ...owned, credits: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId] }),
    check("credits_not_negative", sql`${table.credits} >= 0`),
  ],
);

export const passes = pgTable(
  "passes",
  {
    ...owned,
    kind: text({ enum: PASS_KINDS }).notNull(),
    /** The district of an unlock, else empty. */
    scope: text().notNull().default(""),
    /** Null for a pass that never ends. */
    expiresAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.scope] })],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  { ...owned, key: text().notNull(), request: text().notNull(), resultId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** A row for each product whose price the operator has set. */
export const productOffers = pgTable("product_offers", {
  id: text({ enum: PRODUCT_IDS }).primaryKey(),
  priceCents: cents().notNull(),
  onSale: boolean().notNull(),
});

/** Every payment that was granted. Like the ledger it outlives the account, so none grants twice. */
export const purchases = pgTable(
  "purchases",
  {
    ...randomId,
    /** A hash of the store's transaction id or the operator's payment reference. */
    paymentHash: text().notNull().unique(),
    userId: uuid().notNull(),
    productId: text({ enum: PRODUCT_IDS }).notNull(),
    quantity: integer().notNull(),
    scope: text(),
    reference: text(),
    revokedAt: instant(),
    ...created,
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
