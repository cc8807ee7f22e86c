/** A change to a report's name or plan is kept on the phone until the server has taken it. */
import { withTerms, type ReportChanges, type ReportSummary } from "@hotel-invest/common/report";
import type { Action } from "@reduxjs/toolkit";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppState, AppThunk } from "@/redux/state";
import { selectValue, valueStored } from "@/redux/values.slice";

/** By report id. */
export type Edits = Record<string, ReportChanges | undefined>;

const KEY = "report-edits";
const NONE: Edits = {};

export const selectEdits = (state: AppState): Edits =>
  (selectValue(state, selectOwnerId(state), KEY) as Edits | undefined) ?? NONE;

export const selectUnsentReportCount = (state: AppState): number =>
  Object.keys(selectEdits(state)).length;

export const isEditAction = (action: Action): boolean =>
  valueStored.match(action) && action.payload.key === KEY;

const editsStored = (state: AppState, value: Edits): Action =>
  valueStored({ ownerId: selectOwnerId(state), key: KEY, value });

export function withEdit<Notes extends Pick<ReportSummary, "plan">>(
  notes: Notes,
  { terms, ...others }: ReportChanges = {},
): Notes {
  const edited = { ...notes, ...others };
  return terms ? { ...edited, plan: withTerms(edited.plan, terms) } : edited;
}

/** A whole `plan` replaces the terms that were changed before it. */
export const editReport =
  (id: string, changes: ReportChanges): AppThunk<Promise<unknown>> =>
  (dispatch, getState, { flush }) => {
    const edits = selectEdits(getState());
    const { terms: earlier, ...unsent } = edits[id] ?? {};
    const terms = { ...(changes.plan === undefined && earlier), ...changes.terms };
    const edit = { ...unsent, ...changes, ...(Object.keys(terms).length > 0 && { terms }) };
    dispatch(editsStored(getState(), { ...edits, [id]: edit }));
    return flush();
  };

/** An edit that was changed again while it was being sent stays, and is sent again. */
export const forgetEdit =
  (id: string, sent: ReportChanges): AppThunk<void> =>
  (dispatch, getState) => {
    const { [id]: current, ...others } = selectEdits(getState());
    if (current === sent) dispatch(editsStored(getState(), others));
  };
