/** Code that the web build leaves out of its first download. A phone has it in its one bundle. */
import type * as Xlsx from "hucre/xlsx";

const AFTER_START_MS = 2000;

export const loadXlsx = (): Promise<typeof Xlsx> => import("hucre/xlsx");

/** Once the app has started, so that it is there when the connection is not. Gives a way to cancel. */
export function fetchLateCodeSoon(): () => void {
  // After a failure, its first use fetches it again.
  const timer = setTimeout(() => loadXlsx().catch(() => undefined), AFTER_START_MS);
  return () => clearTimeout(timer);
}
