import { brandNamed } from "../forecast/index.ts";
import {
  numberIn,
  type IndicatorId,
  type LeasePlan,
  type Reading,
  type ReportFigures,
  type SiteReport,
} from "../report/index.ts";
import { TIERS, type Tier } from "../tiers.ts";
import { answerFor } from "./answer.ts";
import type { Answer, PublicAppraisal } from "./appraisal.schema.ts";
import { assume, type Assumptions, type SurveyedFigures } from "./assumptions.ts";
import { planReadings } from "./plan-readings.ts";
import { unusualTerms, type UnusualTerms } from "./unusual.ts";

/** A report as one investor sees it: for their tier, with their plan. */
export interface Appraisal extends Assumptions {
  answer: Answer;
  readings: Record<IndicatorId, Reading>;
  unusual: UnusualTerms;
  /** Whether every hotel around is known to be on file. */
  hotelsComplete: boolean;
}

/** The verdict, and every indicator of the catalogue. It needs no network, and costs nothing. */
export function appraise(report: SurveyedFigures, tier: Tier, plan?: LeasePlan | null): Appraisal {
  const assumptions = assume(report, tier, plan ?? {});
  const answer = answerFor(assumptions);
  return {
    ...assumptions,
    answer,
    readings: {
      ...report.indicators,
      ...report.tiers[assumptions.tier],
      ...planReadings(report, assumptions, answer),
    },
    unusual: unusualTerms(assumptions),
    hotelsComplete: report.hotelsComplete ?? false,
  };
}

/** What the API and the command give. */
export function publicAppraisal(appraisal: Appraisal): PublicAppraisal {
  const { answer, tier, market, adr, occupancy, readings } = appraisal;
  return {
    ...answer,
    tier,
    forecast: {
      listPriceCents: market.outlook?.listPriceCents ?? numberIn(readings.tier_price),
      lowCents: market.outlook?.lowCents ?? null,
      highCents: market.outlook?.highCents ?? null,
      adrCents: market.adr?.value ?? null,
      occupancy: market.occupancy.value,
    },
    adrCents: adr?.value ?? null,
    occupancy: occupancy.value,
  };
}

/** The plan's tier; else midscale, the commonest to lease, or a tier that has a price here. */
export function openingTier(report: ReportFigures, plan?: LeasePlan | null): Tier {
  const priced = (tier: Tier): boolean =>
    Boolean(report.forecast?.tiers[tier]) || numberIn(report.tiers[tier].tier_price) !== null;
  const planned = brandNamed(report.forecast, plan?.brand)?.tier ?? plan?.tier;
  return planned ?? (["midscale", ...TIERS] as const).find(priced) ?? "midscale";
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
