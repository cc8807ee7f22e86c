import type { IndicatorId } from "@hotel-invest/common/report";
import type { AppraisedReport } from "@hotel-invest/common/lease";
import { createContext, use } from "react";

export const SiteContext = createContext<AppraisedReport | null>(null);
export const ExplainContext = createContext<(id: IndicatorId) => void>(() => undefined);

/** The report that the screen is about. Only for what is drawn inside a `SiteScreen`. */
export function useShownSite(): AppraisedReport {
  const site = use(SiteContext);
  if (!site) throw new Error("useShownSite needs a SiteScreen above it");
  return site;
}

/** Opens an indicator's explanation. */
export const useExplain = (): ((id: IndicatorId) => void) => use(ExplainContext);
