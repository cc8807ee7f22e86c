/** Code that the web build leaves out of its first download. A phone has it in its one bundle. */
import type * as ReportFiles from "@hotel-invest/common/report-files";

const AFTER_START_MS = 2000;

export const loadReportFiles = (): Promise<typeof ReportFiles> =>
  import("@hotel-invest/common/report-files");

/** Once the app has started, so that it is there when the connection is not. Gives a way to cancel. */
export function fetchLateCodeSoon(): () => void {
  // After a failure, its first use fetches it again.
  const timer = setTimeout(() => loadReportFiles().catch(() => undefined), AFTER_START_MS);
  return () => clearTimeout(timer);
}
