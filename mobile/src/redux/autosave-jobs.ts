/** The outbox's jobs for a report's name and plan, and for the position in a lesson. */
import { pathPart } from "@hotel-invest/common";
import type { ProgressInput } from "@hotel-invest/common/academy";
import type { ReportChanges } from "@hotel-invest/common/report";
import type { Job } from "./outbox.slice";

export const REPORT_EDIT = "report";
export const LESSON_PROGRESS = "progress";

export const reportEditJob = (reportId: string, data: ReportChanges): Job<ReportChanges> => ({
  id: reportId,
  kind: REPORT_EDIT,
  autosave: true,
  request: { method: "PATCH", url: `/site-reports/${pathPart(reportId)}`, data },
});

export const progressJob = (ownerId: string, data: ProgressInput): Job<ProgressInput> => ({
  id: `${ownerId}:${data.lessonId}`,
  kind: LESSON_PROGRESS,
  autosave: true,
  request: { method: "PUT", url: "/progress", data },
  invalidates: ["Progress"],
});
