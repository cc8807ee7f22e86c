/** A change to a report's name or plan is kept on the phone until the server has taken it. */
import {
  termChanges,
  withTerms,
  type ReportChanges,
  type ReportSummary,
} from "@hotel-invest/common/report";
import type { Action } from "@reduxjs/toolkit";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppState, AppThunk } from "@/redux/state";
import { selectValue, valueStored } from "@/redux/values.slice";
import { reportsApi } from "../reports.api";
import { selectLibrary } from "./library.api";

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
  return { ...notes, ...others, ...(terms && { plan: withTerms(notes.plan, terms) }) };
}

function selectShownPlan(state: AppState, id: string): ReportSummary["plan"] {
  const notes =
    selectLibrary(state)?.reports.find((report) => report.id === id) ??
    reportsApi.endpoints.siteReport.select(id)(state as never).data;
  return withEdit({ plan: notes?.plan ?? null }, selectEdits(state)[id]).plan;
}

/** Of a plan, only the terms that changed are kept: the rest may be newer on another device. */
export const editReport =
  (id: string, { plan, ...notes }: ReportChanges): AppThunk<Promise<unknown>> =>
  (dispatch, getState, { flush }) => {
    const state = getState();
    const edits = selectEdits(state);
    const changed = plan && termChanges(selectShownPlan(state, id) ?? {}, plan);
    const terms = changed && { terms: { ...edits[id]?.terms, ...changed } };
    dispatch(editsStored(state, { ...edits, [id]: { ...edits[id], ...notes, ...terms } }));
    return flush();
  };

/** An edit that was changed again while it was being sent stays, and is sent again. */
export const forgetEdit =
  (id: string, sent: ReportChanges): AppThunk<void> =>
  (dispatch, getState) => {
    const { [id]: current, ...others } = selectEdits(getState());
    if (current === sent) dispatch(editsStored(getState(), others));
  };
