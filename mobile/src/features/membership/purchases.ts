import type { ProductId, RestoreResult } from "@hotel-invest/common/accounts";
import { refetchAll } from "@/redux/api";
import { selectOnline } from "@/redux/connection.slice";
import { receiptHeld, refusalsRetried } from "@/redux/receipts.slice";
import { selectOwnerId, selectSignedIn } from "@/redux/session.slice";
import { selectLanguage } from "@/redux/settings.slice";
import type { AppThunk } from "@/redux/state";
import { failureOf, isUnanswered } from "@/services/failure";
import { http } from "@/services/http";
import type { Billing, PurchaseResult, Sale } from "./billing";
import {
  confirmations,
  needsDistrict,
  selectUnspentUnlock,
  type Confirmation,
} from "./receipts.saga";

export type PurchaseOutcome = Confirmation | "cancelled" | "failed" | "pending";

/** A district unlock that is paid for already is used before the store is asked for another. */
export const purchase =
  (billing: Billing, productId: ProductId, scope?: string): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, getState, { flush }) => {
    const ownerId = selectOwnerId(getState());
    const unspent = productId === "district-unlock" && selectUnspentUnlock(getState());
    const result: PurchaseResult = unspent
      ? { status: "purchased", productId, receipt: unspent.receipt }
      : await billing.purchase(productId).catch(() => ({ status: "failed" }));
    if (result.status !== "purchased") return result.status;
    const canConfirm = selectOnline(getState()) && selectSignedIn(getState());
    const outcome = canConfirm ? confirmations.wait(result.receipt) : "waiting";
    dispatch(receiptHeld({ ownerId, receipt: result.receipt, scope }));
    await flush();
    return outcome;
  };

/** A store doesn't know which district an unlock was for. Resolves to whether it is still unspent. */
const holdIfUnspent =
  ({ receipt }: Sale): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const ownerId = selectOwnerId(getState());
    const failure = await http.post("/entitlements/confirm", { receipt }).then(
      () => undefined,
      (error) => failureOf(error, selectLanguage(getState())),
    );
    if (failure && isUnanswered(failure)) throw failure;
    if (!failure || !needsDistrict(failure)) return false;
    dispatch(receiptHeld({ ownerId, receipt, refusal: failure.message, unspent: true }));
    return true;
  };

/** Resolves to how many purchases had not been granted before. */
export const restorePurchases =
  (billing: Billing): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const results = await billing.restore();
    dispatch(refusalsRetried());
    // A held receipt is confirmed by its own buyer, who may be someone else on this phone.
    const held = getState().receipts.held.map(({ receipt }) => receipt);
    const sales = results
      .filter((result) => result.status === "purchased")
      .filter(({ receipt }) => !held.includes(receipt));
    const receipts = sales.map(({ receipt }) => ({ receipt }));
    const { data } = await http.post<RestoreResult>("/entitlements/restore", { receipts });
    dispatch(refetchAll());
    const unlocks = sales.filter(({ productId }) => productId === "district-unlock");
    const unspent = await Promise.all(unlocks.map((sale) => dispatch(holdIfUnspent(sale))));
    return data.restored + unspent.filter(Boolean).length;
  };
