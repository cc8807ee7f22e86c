/** Code that the web build leaves out of its first download. A phone has it in its one bundle. */
import type * as ReportFiles from "@hotel-invest/common/report-files";

export const loadReportFiles = (): Promise<typeof ReportFiles> =>
  import("@hotel-invest/common/report-files");

/** The window's event once the first screen is up. */
export const STARTED = "started";
