import type { ProductId, RestoreResult, ServiceInfo } from "@hotel-invest/common/accounts";
import { refetchAll } from "@/redux/api";
import { selectOnline } from "@/redux/connection.slice";
import { receiptHeld } from "@/redux/receipts.slice";
import { selectOwnerId, selectSignedIn } from "@/redux/session.slice";
import type { AppThunk } from "@/redux/state";
import { http } from "@/services/http";
import type { Billing } from "./billing";
import { confirmations, type Confirmation } from "./receipts.saga";
import { testBilling } from "./test-billing";

/** The store for each kind of backend. A real one goes under `store`; without one, the operator sells. */
export const BILLINGS: Partial<Record<ServiceInfo["billing"], Billing>> = { test: testBilling };

export type PurchaseOutcome = Confirmation | "cancelled" | "failed";

export const purchase =
  (billing: Billing, productId: ProductId, scope?: string): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, getState, { flush }) => {
    const ownerId = selectOwnerId(getState());
    const result = await billing.purchase(productId).catch(() => ({ status: "failed" as const }));
    if (result.status !== "purchased") return result.status;
    const canConfirm = selectOnline(getState()) && selectSignedIn(getState());
    const outcome = canConfirm ? confirmations.wait(result.receipt) : "waiting";
    dispatch(receiptHeld({ ownerId, receipt: result.receipt, scope }));
    await flush();
    return outcome;
  };

/** Resolves to how many purchases had not been granted before. */
export const restorePurchases =
  (billing: Billing): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const results = await billing.restore();
    // A held receipt is confirmed by its own buyer, who may be someone else on this phone.
    const held = getState().receipts.held.map(({ receipt }) => receipt);
    const receipts = results.flatMap((result) =>
      result.status === "purchased" && !held.includes(result.receipt)
        ? [{ receipt: result.receipt }]
        : [],
    );
    const { data } = await http.post<RestoreResult>("/entitlements/restore", { receipts });
    dispatch(refetchAll());
    return data.restored;
  };
