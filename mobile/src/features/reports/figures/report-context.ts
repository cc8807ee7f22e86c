import type { IndicatorId } from "@hotel-invest/common/report";
import type { AppraisedReport } from "@hotel-invest/common/lease";
import { createContext, use } from "react";

export const ReportContext = createContext<AppraisedReport | null>(null);
export const ExplainContext = createContext<(id: IndicatorId) => void>(() => undefined);

/** The report that the screen is about. Only for what is drawn inside a `WithReport`. */
export function useShownReport(): AppraisedReport {
  const site = use(ReportContext);
  if (!site) throw new Error("useShownReport needs a WithReport above it");
  return site;
}

/** Opens an indicator's explanation. */
export const useExplain = (): ((id: IndicatorId) => void) => use(ExplainContext);
