import { useEffect } from "react";
import { useAppDispatch, useUser } from "@/redux/hooks";
import { receiptHeld } from "@/redux/receipts.slice";
import { useServiceInfoQuery } from "@/redux/service.api";
import type { AppThunk } from "@/redux/state";
import { BILLINGS } from "./billings";

/** A receipt that is held already keeps its buyer and its district. */
const present =
  (ownerId: string, receipt: string): AppThunk<void> =>
  (dispatch, getState) => {
    const held = getState().receipts.held.find((other) => other.receipt === receipt);
    dispatch(receiptHeld({ ownerId: held?.ownerId ?? ownerId, receipt, scope: held?.scope }));
  };

/** Passes on to the server each sale that the store reports by itself. */
export function useStoreUpdates(): void {
  const dispatch = useAppDispatch();
  const userId = useUser()?.id;
  const kind = useServiceInfoQuery(undefined, { skip: !userId }).data?.billing;
  useEffect(() => {
    if (!userId || !kind) return undefined;
    return BILLINGS[kind]?.watch?.(({ receipt }) => dispatch(present(userId, receipt)));
  }, [dispatch, kind, userId]);
}
