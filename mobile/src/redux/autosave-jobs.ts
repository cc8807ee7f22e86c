/** The outbox's jobs for a report's name, plan and survey, and for the position in a lesson. */
import { pathPart } from "@hotel-invest/common";
import type { ProgressInput } from "@hotel-invest/common/academy";
import type { SurveyEdit } from "@hotel-invest/common/forecast";
import type { ReportChanges } from "@hotel-invest/common/report";
import { newId } from "@/services/ids";
import type { Job, QueuedJob } from "./outbox.slice";

export const REPORT_EDIT = "report";
export const SURVEY_EDIT = "survey";
export const LESSON_PROGRESS = "progress";

export const reportEditJob = (reportId: string, data: ReportChanges): Job<ReportChanges> => ({
  id: reportId,
  kind: REPORT_EDIT,
  autosave: true,
  request: { method: "PATCH", url: `/site-reports/${pathPart(reportId)}`, data },
});

/** Each is a job of its own, since a later one doesn't repeat an earlier one. */
export const surveyEditJob = (reportId: string, data: SurveyEdit): Job<SurveyEdit> => ({
  id: `${reportId}:${newId()}`,
  kind: SURVEY_EDIT,
  autosave: true,
  request: { method: "PATCH", url: `/site-reports/${pathPart(reportId)}/survey`, data },
  images: data.addPhotos,
});

export const surveyJobsOf = (jobs: QueuedJob[], reportId: string): QueuedJob<SurveyEdit>[] =>
  jobs.filter(
    ({ kind, id }) => kind === SURVEY_EDIT && id.startsWith(reportId),
  ) as QueuedJob<SurveyEdit>[];

export const progressJob = (ownerId: string, data: ProgressInput): Job<ProgressInput> => ({
  id: `${ownerId}:${data.lessonId}`,
  kind: LESSON_PROGRESS,
  autosave: true,
  request: { method: "PUT", url: "/progress", data },
  invalidates: ["Progress"],
});
