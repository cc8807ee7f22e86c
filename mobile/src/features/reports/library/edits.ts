/** A change to a report's name or plan waits in the outbox, as one job for each report. */
import { withTerms, type ReportChanges, type ReportSummary } from "@hotel-invest/common/report";
import { createSelector } from "@reduxjs/toolkit";
import { selectOwnJobs } from "@/features/outbox/outbox.saga";
import { sendJob } from "@/features/outbox/useOutbox";
import { REPORT_EDIT, reportEditJob } from "@/redux/autosave-jobs";
import type { AppThunk } from "@/redux/state";

/** By report id. */
export const selectEdits = createSelector(
  [selectOwnJobs],
  (jobs): Partial<Record<string, ReportChanges>> => {
    const edits = jobs.filter(({ kind }) => kind === REPORT_EDIT);
    return Object.fromEntries(edits.map(({ id, request }) => [id, request.data as ReportChanges]));
  },
);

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
  (dispatch, getState) => {
    const { terms: earlier, ...unsent } = selectEdits(getState())[id] ?? {};
    const terms = { ...(changes.plan === undefined && earlier), ...changes.terms };
    const edit = { ...unsent, ...changes, ...(Object.keys(terms).length > 0 && { terms }) };
    return dispatch(sendJob(reportEditJob(id, edit)));
  };
