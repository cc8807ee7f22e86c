/** The list of the user's reports, as the server last gave it. It is stored as a document, since it can be long. */
import type { ReportSummary } from "@hotel-invest/common/report";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { REPORT_EDIT, SURVEY_EDIT } from "./autosave-jobs";
import { jobFinished } from "./outbox.slice";
import { signedOut } from "./session.slice";

export interface Library {
  /** Null until the stored list has been read. */
  ownerId: string | null;
  /** Newest first. */
  reports: ReportSummary[];
  /** Those that open with no network. */
  storedIds: string[];
}

const initialState: Library = { ownerId: null, reports: [], storedIds: [] };

function replace(library: Library, id: string, report?: ReportSummary): void {
  library.reports = library.reports
    .filter((other) => other.id !== id)
    .concat(report ?? [])
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export const librarySlice = createSlice({
  name: "library",
  initialState,
  reducers: {
    libraryChanged: (state, { payload }: PayloadAction<Partial<Library>>) => ({
      ...state,
      ...payload,
    }),
    reportListed: (state, { payload }: PayloadAction<ReportSummary>) =>
      replace(state, payload.id, payload),
    reportDeleted: (state, { payload }: PayloadAction<string>) => replace(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(jobFinished, (state, { payload: { job, reply } }) => {
        const report = reply as ReportSummary | undefined;
        if (job.ownerId !== state.ownerId) return;
        if (job.kind === REPORT_EDIT) replace(state, job.id, report);
        if (job.kind === SURVEY_EDIT && report) replace(state, report.id, report);
      }),
});

export const { libraryChanged, reportDeleted, reportListed } = librarySlice.actions;
