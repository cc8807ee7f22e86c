/** Turns a payment into entitlements, once ever. */
import { createHash } from "node:crypto";
import type { Page, PageQuery } from "@hotel-invest/common";
import {
  PRODUCT_IDS,
  PRODUCTS,
  type Grant,
  type ProductId,
  type Purchase,
} from "@hotel-invest/common/accounts";
import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { ApiError, foundRow, invalidFields, refusalAt } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { cityFigures } from "../../evaluation/industry-series.ts";
import { purchases } from "./credits.table.ts";
import { addCredits, reclaimCredits } from "./ledger.service.ts";
import { extendPass, shortenPass } from "./passes.service.ts";

interface Payment {
  userId: string;
  /** From a store, or paid offline and granted by the operator. */
  reason: "purchase" | "grant";
  /** Unique among the payments of its reason. */
  paymentId: string;
  productId: ProductId;
  quantity: number;
  scope?: string | null;
  reference?: string;
}

type PurchaseRow = typeof purchases.$inferSelect;

type PaymentKey = Pick<Payment, "reason" | "paymentId">;

const hashOf = ({ reason, paymentId }: PaymentKey): string =>
  createHash("sha256").update(`${reason}:${paymentId}`).digest("hex");

async function checkedScope({ market }: Services, payment: Payment): Promise<string | null> {
  if (PRODUCTS[payment.productId].benefit.kind !== "districtUnlock") return null;
  if (payment.quantity > 1) {
    throw invalidFields({
      quantity: { en: "A district is unlocked once", zh: "一个区县只需解锁一次" },
    });
  }
  const view = await market.view();
  const district = payment.scope && view.geography.district(payment.scope);
  if (!district) {
    throw invalidFields({ scope: { en: "Name the district to unlock", zh: "请选择要解锁的区县" } });
  }
  if (cityFigures(await view.snapshot(district.cityCode), district.code).length === 0) {
    throw invalidFields({
      scope: { en: "This district has no data to unlock yet", zh: "该区县暂无数据，无需解锁" },
    });
  }
  return district.code;
}

async function deliver(
  tx: Database,
  { id, userId, productId, quantity, scope }: PurchaseRow,
  reason: Payment["reason"],
): Promise<void> {
  const { benefit } = PRODUCTS[productId];
  if (benefit.kind === "queryCredit") {
    return addCredits(tx, { userId, reason, causeId: id }, benefit.credits * quantity);
  }
  const pass = { userId, kind: benefit.kind, scope: scope ?? "" };
  if (await extendPass(tx, pass, benefit.months && benefit.months * quantity)) return;
  // Rolls the purchase back, so the same payment can still unlock another district.
  throw new ApiError(409, "already_unlocked", {
    en: "This is already unlocked",
    zh: "已经解锁，无需重复购买",
  });
}

/** The purchase that the payment made, now or, if `isNew` is false, earlier and maybe for another. */
export async function grantOnce(
  services: Services,
  payment: Payment,
): Promise<{ purchase: PurchaseRow; isNew: boolean }> {
  const { db } = services;
  const paymentHash = hashOf(payment);
  const recorded = async (from: Database): Promise<PurchaseRow> =>
    (await from.select().from(purchases).where(eq(purchases.paymentHash, paymentHash)))[0];

  // A restored receipt comes without its district.
  const earlier = await recorded(db);
  if (earlier) return { purchase: earlier, isNew: false };

  const scope = await checkedScope(services, payment);
  return db.transaction(async (tx) => {
    // Waits here while a twin's transaction is open.
    const [purchase] = await tx
      .insert(purchases)
      .values({ ...payment, paymentHash, scope })
      .onConflictDoNothing()
      .returning();
    if (!purchase) return { purchase: await recorded(tx), isNew: false };
    await deliver(tx, purchase, payment.reason);
    return { purchase, isNew: true };
  });
}

/** Takes back what the matching purchase gave, once. Credits that are spent stay spent. */
function revokePurchase(db: Database, which: SQL): Promise<void> {
  return db.transaction(async (tx) => {
    const [revoked] = await tx
      .update(purchases)
      .set({ revokedAt: sql`now()` })
      .where(and(which, isNull(purchases.revokedAt)))
      .returning();
    if (!revoked) return;
    const { id, userId, productId, quantity, scope } = revoked;
    const { benefit } = PRODUCTS[productId];
    if (benefit.kind === "queryCredit") {
      return reclaimCredits(
        tx,
        { userId, reason: "refund", causeId: id },
        benefit.credits * quantity,
      );
    }
    const pass = { userId, kind: benefit.kind, scope: scope ?? "" };
    await shortenPass(tx, pass, benefit.months && benefit.months * quantity);
  });
}

export const revokePayment = (db: Database, payment: PaymentKey): Promise<void> =>
  revokePurchase(db, eq(purchases.paymentHash, hashOf(payment)));

/** A grant's reference is freed, for the user that it was meant for. A store's receipt stays spent. */
export function revokeById(db: Database, id: string): Promise<Purchase> {
  const isIt = eq(purchases.id, id);
  return db.transaction(async (tx) => {
    await revokePurchase(tx, isIt);
    await tx
      .update(purchases)
      .set({ paymentHash: id })
      .where(and(isIt, isNotNull(purchases.reference)));
    return foundRow(tx.select().from(purchases).where(isIt));
  });
}

export async function grantOffline(
  services: Services,
  userId: string,
  grant: Grant,
): Promise<Purchase> {
  // The same reference, typed again by someone else, may differ in width, case and spacing.
  const paymentId = grant.reference.normalize("NFKC").replace(/\s/g, "").toUpperCase();
  const payment = { ...grant, userId, reason: "grant" as const, paymentId };
  const { purchase, isNew } = await grantOnce(services, payment);
  if (isNew) return purchase;
  throw refusalAt("reference", 409, "reference_used", {
    en: "This payment has already been granted",
    zh: "该付款凭证已发放过",
  });
}

/** Purchases of credits are in the ledger, and these are the rest. */
export const IS_PASS = inArray(
  purchases.productId,
  PRODUCT_IDS.filter((id) => PRODUCTS[id].benefit.kind !== "queryCredit"),
);

export function listPurchases(
  db: Database,
  userId: string,
  query: PageQuery,
  filter?: SQL,
): Promise<Page<Purchase>> {
  const sortKey = { createdAt: purchases.createdAt, id: purchases.id };
  return paginate(
    query,
    sortKey,
    "desc",
    db.select().from(purchases),
    and(eq(purchases.userId, userId), filter),
  );
}

/** A reference may name the payer. Its hash stays, so it still can't grant again. */
export async function eraseReferences(tx: Database, userId: string): Promise<void> {
  await tx.update(purchases).set({ reference: null }).where(eq(purchases.userId, userId));
}
