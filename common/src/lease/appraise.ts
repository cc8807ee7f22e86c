import {
  numberIn,
  type IndicatorId,
  type LeasePlan,
  type Reading,
  type ReportFigures,
  type SiteReport,
} from "../report/index.ts";
import { TIERS, type Tier } from "../tiers.ts";
import { assume, type Assumptions } from "./assumptions.ts";
import { planReadings } from "./plan-readings.ts";
import { unusualTerms, type UnusualTerms } from "./unusual.ts";

/** A report as one investor sees it: for their tier, with their plan. */
export interface Appraisal extends Assumptions {
  readings: Record<IndicatorId, Reading>;
  unusual: UnusualTerms;
}

/** Every indicator of the catalogue. It needs no network, and costs nothing. */
export function appraise(report: ReportFigures, tier: Tier, plan?: LeasePlan | null): Appraisal {
  const assumptions = assume(report, tier, plan ?? {});
  return {
    ...assumptions,
    readings: { ...report.indicators, ...report.tiers[tier], ...planReadings(report, assumptions) },
    unusual: unusualTerms(assumptions, report.tiers[tier]),
  };
}

/** The plan's tier; else midscale, the commonest to lease, or a tier that has a price here. */
export function openingTier(report: ReportFigures, plan?: LeasePlan | null): Tier {
  const priced = (tier: Tier): boolean => numberIn(report.tiers[tier].tier_price) !== null;
  return plan?.tier ?? (["midscale", ...TIERS] as const).find(priced) ?? "midscale";
}

/** A report, and what it means for its plan. */
export interface AppraisedReport {
  report: SiteReport;
  appraisal: Appraisal;
}

/** The app, the exports, the server and the command all get their answer here. */
export function appraiseReport(report: SiteReport): AppraisedReport {
  return { report, appraisal: appraise(report, openingTier(report, report.plan), report.plan) };
}
