/** Reports as their owner last left them: the server's notes, under any edit not yet sent. */
import { withSurveyEdit, type Survey } from "@hotel-invest/common/forecast";
import { appraiseReport, type AppraisedReport } from "@hotel-invest/common/lease";
import type { LeasePlan, ReportChanges, ReportSummary } from "@hotel-invest/common/report";
import { skipToken } from "@reduxjs/toolkit/query";
import { useCallback, useMemo } from "react";
import type { Query } from "@/components/ui";
import { useWording } from "@/i18n";
import { selectOwnJobs } from "@/features/outbox/outbox.saga";
import { surveyJobsOf } from "@/redux/autosave-jobs";
import { useAppDispatch, useAppSelector, useUser } from "@/redux/hooks";
import { useReportIndexSyncQuery, useSiteReportQuery } from "../reports.api";
import { editReport, selectEdits, withEdit } from "./edits";
import { selectLibrary } from "./library";

export interface SavedReport extends ReportSummary {
  /** Whether it opens with no network. */
  stored: boolean;
}

/** Newest first. Empty for a guest, and `loaded` once the phone's index has been read. */
export function useSavedReports(): { reports: SavedReport[]; loaded: boolean } {
  const library = useAppSelector(selectLibrary);
  const edits = useAppSelector(selectEdits);
  const jobs = useAppSelector(selectOwnJobs);
  return useMemo(() => {
    const stored = new Set(library?.storedIds);
    const reports = (library?.reports ?? []).map((report) => ({
      ...withEdit(report, edits[report.id]),
      survey: surveyJobsOf(jobs, report.id).reduce(
        (survey, { request }) => withSurveyEdit(survey, request.data),
        report.survey,
      ),
      originalName: report.originalName === undefined ? report.name : report.originalName,
      stored: stored.has(report.id),
    }));
    return { reports, loaded: library !== undefined };
  }, [library, edits, jobs]);
}

export function useEditReport(id: string): (changes: ReportChanges) => void {
  const dispatch = useAppDispatch();
  return useCallback((changes) => void dispatch(editReport(id, changes)), [dispatch, id]);
}

const DELETED = { en: "This report was deleted", zh: "这份报告已被删除" };
const NO_NOTES = { name: null, plan: null, survey: null, saved: true };

export function useAppraisedReport(id: string | undefined): Query<AppraisedReport> {
  const query = useSiteReportQuery(id ?? skipToken, { refetchOnMountOrArgChange: false });
  const { reports, loaded } = useSavedReports();
  // Another phone may have changed its plan, or deleted it.
  useReportIndexSyncQuery(useUser()?.id ?? skipToken, { refetchOnMountOrArgChange: true });
  const stored = reports.find((report) => report.id === id);
  const figures = stored && query.currentData;
  // A report is listed as it is read, so one that has left the list has been deleted since.
  const isDeleted = loaded && query.currentData !== undefined && !stored;
  const deletion = { status: 404, code: "not_found", message: useWording()(DELETED) };
  const { name, plan, survey, saved } = stored ?? NO_NOTES;
  // By value, so that the server's echo of an edit doesn't draw the whole report again.
  const planJson = JSON.stringify(plan ? Object.fromEntries(Object.entries(plan).sort()) : null);
  const surveyJson = JSON.stringify(survey ?? null);

  const site = useMemo(() => {
    if (!figures) return undefined;
    const notes = {
      name,
      saved,
      plan: JSON.parse(planJson) as LeasePlan | null,
      survey: JSON.parse(surveyJson) as Survey | null,
    };
    return appraiseReport({ ...figures, ...notes });
  }, [figures, name, saved, planJson, surveyJson]);
  return { ...query, error: isDeleted ? deletion : query.error, data: site, currentData: site };
}
