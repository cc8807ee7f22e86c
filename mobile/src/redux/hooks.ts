import type { User } from "@hotel-invest/common/accounts";
import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectOnline } from "./connection.slice";
import { selectOwnerId, selectSignedIn } from "./session.slice";
import type { AppDispatch, AppState, AppThunk } from "./state";
import { selectValue, valueStored } from "./values.slice";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** Null for a guest. Someone whose session ran out is still the user, until they sign out. */
export const useUser = (): User | null => useAppSelector((state) => state.session.user);

/** Whether requests carry a token. Skip private queries while this is false. */
export const useSignedIn = (): boolean => useAppSelector(selectSignedIn);

/** Whether the backend can be reached. */
export const useOnline = (): boolean => useAppSelector(selectOnline);

export const storeValue =
  (ownerId: string, key: string, value: unknown): AppThunk<Promise<void>> =>
  async (dispatch, getState, { flush }) => {
    // A reply that arrives after its user has left must not write their value back.
    if (selectOwnerId(getState()) !== ownerId) return;
    dispatch(valueStored({ ownerId, key, value }));
    await flush();
  };

/** A small JSON value of the current user's. The setter resolves once the value is on disk. */
export function useStoredValue<Value>(
  key: string,
  fallback: Value,
): [Value, (value: Value | undefined) => Promise<void>] {
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector(selectOwnerId);
  const stored = useAppSelector((state) => selectValue(state, ownerId, key)) as Value | undefined;
  const store = useCallback(
    (value: Value | undefined) => dispatch(storeValue(ownerId, key, value)),
    [dispatch, ownerId, key],
  );
  return [stored === undefined ? fallback : stored, store];
}
