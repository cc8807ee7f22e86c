/** Confirms each stored receipt, and goes on trying until the server has answered. */
import type { ServiceInfo } from "@hotel-invest/common/accounts";
import { createSelector } from "@reduxjs/toolkit";
import type { SagaIterator } from "redux-saga";
import { call, put, select } from "redux-saga/effects";
import { api, refetchAll } from "@/redux/api";
import { createWaiters, drain } from "@/redux/queue.saga";
import {
  receiptHeld,
  receiptReleased,
  refusalsRetried,
  type HeldReceipt,
} from "@/redux/receipts.slice";
import { selectOwnerId } from "@/redux/session.slice";
import { selectLanguage } from "@/redux/settings.slice";
import type { AppState } from "@/redux/state";
import { failureOf, type ApiFailure } from "@/services/failure";
import { http } from "@/services/http";

export type Confirmation = "granted" | "waiting" | "refused";

export const confirmations = createWaiters<Confirmation>();

export const selectOwnReceipts = createSelector(
  [(state: AppState) => state.receipts.held, selectOwnerId],
  (held, owner) => held.filter(({ ownerId }) => ownerId === owner),
);

export const selectUnspentUnlock = (state: AppState): HeldReceipt | undefined =>
  selectOwnReceipts(state).find(({ unspent }) => unspent);

/** The payment is good, but its district is missing, has no data, or is unlocked already. */
export const needsDistrict = ({ code, fields }: ApiFailure): boolean =>
  code === "already_unlocked" || fields?.scope !== undefined;

async function finishInStore(receipt: string): Promise<void> {
  const { data } = await http.request<ServiceInfo>({ url: "/service" });
  const { BILLINGS } = await import("./billings");
  await BILLINGS[data.billing]?.finish?.(receipt);
}

/** Returns whether the queue may go straight on. */
function* setAside(held: HeldReceipt, failure: ApiFailure): SagaIterator<boolean> {
  // It may have been held again meanwhile, with its district.
  if (!(yield select()).receipts.held.includes(held)) return true;
  const refused = failure.status === 400 || failure.status === 409;
  if (refused) {
    yield put(receiptHeld({ ...held, refusal: failure.message, unspent: needsDistrict(failure) }));
    confirmations.settle(held.receipt, "refused");
  } else {
    // To the back of the queue, so that a pending payment holds up no other.
    yield put(receiptHeld(held));
    confirmations.settleAll("waiting");
  }
  return refused;
}

function* confirm(held: HeldReceipt): SagaIterator<boolean> {
  const { receipt, scope } = held;
  try {
    yield call(() => http.post("/entitlements/confirm", { receipt, scope }));
    yield call(finishInStore, receipt);
  } catch (error) {
    const failure = failureOf(error, yield select(selectLanguage));
    if (failure.code === "refunded") yield put(refetchAll());
    return yield call(setAside, held, failure);
  }
  yield put(receiptReleased(receipt));
  // The tag also catches a read of the balance that is still on its way; the rest may be unlocked now.
  yield put(api.util.invalidateTags(["Entitlements"]));
  yield put(refetchAll());
  confirmations.settle(receipt, "granted");
  return true;
}

export function* receiptsSaga(): SagaIterator {
  yield put(refusalsRetried());
  yield call(drain<HeldReceipt>, {
    selectNext: (state) => selectOwnReceipts(state).find(({ refusal }) => !refusal),
    attempt: confirm,
    added: [receiptHeld.type],
  });
}
