import { brandNamed, type Survey } from "../forecast/index.ts";
import { numberIn, type LeasePlan, type ReportFigures } from "../report/index.ts";
import type { Tier } from "../tiers.ts";
import { cityClassOf } from "./city-class.ts";
import { estimate, marketFor, type Estimate, type Market } from "./market.ts";
import { yearlyRent } from "./rent.ts";
import { costTerms, type CostTerms, type LeaseTerms, type Setting } from "./terms.ts";

/** A report's figures, with its owner's survey if it has one. */
export type SurveyedFigures = ReportFigures & { survey?: Survey | null };

/** A plan with its blanks filled, as far as the report allows. */
export interface Assumptions extends Setting {
  /** The report is of a city, with no pin. */
  wholeCity: boolean;
  /** What the user entered. Any other term is assumed. */
  plan: LeasePlan;
  costs: CostTerms;
  /** New to the market. A hotel that is taken over is among today's rooms. */
  addedRooms: number;
  market: Market;
  /** In use: the user's, else the market's or a seller's lower one. */
  occupancy: Estimate;
  /** Null if the report has no price for the tier and the user gave none. */
  adr: Estimate | null;
  /** Null while `adr` is. */
  terms: LeaseTerms | null;
  /** The first year's. A rent is never assumed. */
  yearlyRentCents: number | null;
}

/** A brand that the report knows brings its own tier. */
export function assume(report: SurveyedFigures, chosenTier: Tier, plan: LeasePlan): Assumptions {
  const brand = brandNamed(report.forecast, plan.brand);
  const tier = brand?.tier ?? chosenTier;
  const otaShare = numberIn(report.indicators.ota_share);
  const setting = { tier, brand, cityClass: cityClassOf(report), otaShare };
  const costs = costTerms(setting, plan);
  const addedRooms = plan.takeover ? 0 : costs.rooms;
  const choice = { tier, brand: plan.brand, independent: plan.independent, newRooms: addedRooms };
  const market = marketFor(report, choice, report.survey ?? null);

  // A seller has no reason to understate, so a claim below the market is believed.
  const lowerClaim = (claimed: number | undefined, own: Estimate | null): Estimate | null =>
    plan.takeover && claimed !== undefined && claimed < (own?.value ?? Infinity)
      ? estimate(claimed, "claimed")
      : null;
  const occupancy =
    estimate(plan.occupancy, "entered") ??
    lowerClaim(plan.claimedOccupancy, market.occupancy) ??
    market.occupancy;
  const adr =
    estimate(plan.adrCents, "entered") ??
    lowerClaim(plan.claimedAdrCents, market.adr) ??
    market.adr;
  return {
    ...setting,
    wholeCity: report.radiusKm === null,
    plan,
    costs,
    addedRooms,
    market,
    occupancy,
    adr,
    terms: adr && { ...costs, occupancy: occupancy.value, adrCents: adr.value },
    yearlyRentCents: plan.rent ? yearlyRent(plan.rent, costs.areaSqm) : null,
  };
}
