/** Reports as their owner last left them: the server's notes, under any edit not yet sent. */
import { appraiseReport, type AppraisedReport } from "@hotel-invest/common/lease";
import type { LeasePlan, ReportChanges, ReportSummary } from "@hotel-invest/common/report";
import { skipToken } from "@reduxjs/toolkit/query";
import { useCallback, useMemo } from "react";
import type { Query } from "@/components/ui";
import { useAppDispatch, useAppSelector, useUser } from "@/redux/hooks";
import { useSiteReportQuery } from "../reports.api";
import { editReport, selectEdits, withEdit } from "./edits";
import { useReportLibraryQuery } from "./library.api";

export interface SavedReport extends ReportSummary {
  /** Whether it opens with no network. */
  stored: boolean;
}

/** Newest first. Empty for a guest, and `loaded` once the phone's index has been read. */
export function useSavedReports(): { reports: SavedReport[]; loaded: boolean } {
  const { currentData: library } = useReportLibraryQuery(useUser()?.id ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const edits = useAppSelector(selectEdits);
  return useMemo(() => {
    const stored = new Set(library?.storedIds);
    const reports = (library?.reports ?? []).map((report) => ({
      ...withEdit(report, edits[report.id]),
      stored: stored.has(report.id),
    }));
    return { reports, loaded: library !== undefined };
  }, [library, edits]);
}

export function useEditReport(id: string): (changes: ReportChanges) => void {
  const dispatch = useAppDispatch();
  return useCallback((changes) => void dispatch(editReport(id, changes)), [dispatch, id]);
}

const NO_NOTES = { name: null, plan: null, saved: true };

export function useSite(id: string | undefined): Query<AppraisedReport> {
  const query = useSiteReportQuery(id ?? skipToken, { refetchOnMountOrArgChange: false });
  const { reports, loaded } = useSavedReports();
  const edit = useAppSelector((state) => selectEdits(state)[id ?? ""]);
  const figures = loaded ? query.currentData : undefined;
  const stored = reports.find((report) => report.id === id) ?? figures;
  const { name, plan, saved } = withEdit(stored ?? NO_NOTES, edit);
  // By value, so that the server's echo of an edit doesn't draw the whole report again.
  const planJson = JSON.stringify(plan ? Object.fromEntries(Object.entries(plan).sort()) : null);

  const site = useMemo(() => {
    if (!figures) return undefined;
    const notes = {
      name,
      saved,
      plan: JSON.parse(planJson) as LeasePlan | null,
    };
    return appraiseReport({ ...figures, ...notes });
  }, [figures, name, saved, planJson]);
  return { ...query, data: site, currentData: site };
}
