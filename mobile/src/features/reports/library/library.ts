/** Keeps the list of reports, and the copies on this phone, in step with each other. */
import type { ReportSummary } from "@hotel-invest/common/report";
import type { BaseQueryApi } from "@reduxjs/toolkit/query";
import { storeValue } from "@/redux/hooks";
import { libraryChanged, type Library } from "@/redux/library.slice";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppState, AppThunk } from "@/redux/state";
import { selectValue } from "@/redux/values.slice";
import { storedReports } from "./stored-reports";

export type StoreAccess = Pick<BaseQueryApi, "dispatch" | "getState">;

/** By report id: whether the user wants it on this phone. */
type KeepChoices = Partial<Record<string, boolean>>;

const KEEP_CHOICES = "kept-reports";

/** Undefined until the current user's has been read. */
export const selectLibrary = (state: AppState): Library | undefined =>
  state.library.ownerId === selectOwnerId(state) ? state.library : undefined;

const selectKeepChoices = (state: AppState): KeepChoices | undefined =>
  selectValue(state, selectOwnerId(state), KEEP_CHOICES) as KeepChoices | undefined;

/** The server's `saved` holds until a choice is made on this phone. */
export const selectIsKept = (
  state: AppState,
  { id, saved }: Pick<ReportSummary, "id" | "saved">,
): boolean => selectKeepChoices(state)?.[id] ?? saved;

export const chooseToKeep =
  (id: string, isKept: boolean): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const choices = { ...selectKeepChoices(getState()), [id]: isKept };
    return dispatch(storeValue(selectOwnerId(getState()), KEEP_CHOICES, choices));
  };

/** Reads the current user's list from the phone, unless that has been done. */
export async function loadLibrary({ dispatch, getState }: StoreAccess): Promise<void> {
  const state = (): AppState => getState() as AppState;
  if (selectLibrary(state())) return;
  const [ownerId, stored] = [selectOwnerId(state()), storedReports(getState)];
  const [reports, storedIds] = await Promise.all([stored.index(), stored.ids()]);
  if (selectOwnerId(state()) === ownerId && !selectLibrary(state()))
    dispatch(libraryChanged({ ownerId, reports, storedIds }));
}

/** On a full disk the user has been told, and the write is made once there is room. */
export const storeIndex: AppThunk<Promise<void>> = async (_dispatch, getState) => {
  const library = selectLibrary(getState());
  if (library)
    await storedReports(getState)
      .putIndex(library.reports)
      .catch(() => undefined);
};
