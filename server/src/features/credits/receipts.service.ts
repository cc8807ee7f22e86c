/** Store receipts: checked by this backend's verifier, then granted. */
import { once } from "node:events";
import {
  productIdSchema,
  type ReceiptClaim,
  type RestoreResult,
  type ServiceInfo,
} from "@hotel-invest/common/accounts";
import { z } from "zod";
import type { Config, ReceiptVerifier } from "../../config.ts";
import { ApiError } from "../../http/errors.ts";
import { failureCode } from "../../http/request-log.ts";
import type { Services } from "../../http/services.ts";
import { readEntitlements } from "./entitlements.service.ts";
import { grantOnce, revokePayment } from "./purchases.service.ts";

const VERIFIER_TIMEOUT_MS = 10_000;

const verdictSchema = z
  .object({
    transactionId: z.string().min(1),
    productId: productIdSchema,
    state: z.enum(["paid", "pending", "refunded"]).optional(),
  })
  .nullable();

const verifyTestReceipt: ReceiptVerifier = async (receipt) => {
  const [prefix, productId, uuid, ...rest] = receipt.split(":");
  const wellFormed =
    productIdSchema.safeParse(productId).success && z.guid().safeParse(uuid).success;
  return prefix === "test" && wellFormed && rest.length === 0
    ? { transactionId: uuid.toLowerCase(), productId }
    : null;
};

export function billingOf({ mode, verifyReceipt }: Config): ServiceInfo["billing"] {
  if (mode === "demo") return "test";
  return verifyReceipt ? "store" : "offline";
}

/** Any doubt is a 503, which tells the app to keep the receipt and try again. */
async function verify(
  { config, log }: Services,
  userId: string,
  receipt: string,
): Promise<z.infer<typeof verdictSchema>> {
  const verifier = config.mode === "demo" ? verifyTestReceipt : config.verifyReceipt;
  if (!verifier) {
    throw new ApiError(503, "billing_unavailable", {
      en: "Purchases in the app aren't available. Contact the operator to buy.",
      zh: "暂不支持应用内购买，请联系平台购买。",
    });
  }
  if (config.mode === "live" && receipt.startsWith("test:")) return null;
  const signal = AbortSignal.timeout(VERIFIER_TIMEOUT_MS);
  try {
    const verdict = verifier(receipt, { userId, signal });
    const timedOut = once(signal, "abort").then(() => signal.throwIfAborted());
    return verdictSchema.parse(await Promise.race([verdict, timedOut]));
  } catch (error) {
    log.error({ failure: failureCode(error) }, "receipt verifier failed");
    throw new ApiError(503, "verifier_unavailable", {
      en: "The purchase could not be checked yet. It will be tried again.",
      zh: "暂时无法核验购买，稍后将自动重试。",
    });
  }
}

/** Whether the receipt granted anything now. Sending one's own again changes nothing. */
export async function confirmReceipt(
  services: Services,
  userId: string,
  { receipt, scope }: ReceiptClaim,
): Promise<boolean> {
  const verdict = await verify(services, userId, receipt);
  if (!verdict) {
    throw new ApiError(400, "bad_receipt", { en: "The receipt is not valid", zh: "购买凭证无效" });
  }
  if (verdict.state === "pending") {
    throw new ApiError(503, "payment_pending", {
      en: "The store has not received the payment yet",
      zh: "商店尚未收到付款",
    });
  }
  const payment = { reason: "purchase", paymentId: verdict.transactionId } as const;
  if (verdict.state === "refunded") {
    await revokePayment(services.db, payment);
    throw new ApiError(409, "refunded", { en: "This purchase was refunded", zh: "该购买已退款" });
  }
  const { purchase, isNew } = await grantOnce(services, {
    userId,
    ...payment,
    productId: verdict.productId,
    quantity: 1,
    scope,
  });
  if (purchase.userId === userId) return isNew;
  throw new ApiError(409, "receipt_used", {
    en: "This purchase belongs to another account",
    zh: "该购买已用于其他账号",
  });
}

export async function restoreReceipts(
  services: Services,
  userId: string,
  claims: ReceiptClaim[],
): Promise<RestoreResult> {
  const counts = { restored: 0, refused: 0 };
  for (const claim of claims) {
    try {
      if (await confirmReceipt(services, userId, claim)) counts.restored++;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) throw error;
      counts.refused++;
    }
  }
  return { ...counts, entitlements: await readEntitlements(services.db, userId) };
}
