import { accountSaga } from "@/features/account/account.saga";
import { prefetchHome } from "@/features/home/previews";
import { receiptsSaga } from "@/features/membership/receipts.saga";
import { outboxSaga } from "@/features/outbox/outbox.saga";
import type { AppDispatch } from "@/redux/state";
import { startStore, type RunningStore } from "@/redux/store";
import { holdGates } from "@/services/navigation";

const SAGAS = [accountSaga, outboxSaga, receiptsSaga];

let startedEarly: Promise<RunningStore> | undefined;

/** Asks for Home's listings before anything is drawn, so that they travel meanwhile. */
export function startForHome(): void {
  holdGates();
  startedEarly = startStore(SAGAS);
  void startedEarly.then(({ store }) => (store.dispatch as AppDispatch)(prefetchHome));
}

/** Whoever takes the store also stops it. */
export function takeStore(): Promise<RunningStore> {
  const starting = startedEarly ?? startStore(SAGAS);
  startedEarly = undefined;
  return starting;
}
