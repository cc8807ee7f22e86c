import type { LeasePlan, ReportFigures } from "../report/index.ts";
import type { Tier } from "../tiers.ts";
import { yearlyRent } from "./cash.ts";
import { defaultOccupancy, marketAdr, seed, type Seed } from "./seeds.ts";
import { costTerms, type CostTerms, type LeaseTerms } from "./terms.ts";

/** A plan with its blanks filled, as far as the report allows. */
export interface Assumptions {
  tier: Tier;
  /** The report is of a city, with no pin. */
  wholeCity: boolean;
  /** What the user entered. Any other term is assumed. */
  plan: LeasePlan;
  costs: CostTerms;
  /** New to the market. A hotel that is taken over is among today's rooms. */
  addedRooms: number;
  occupancy: Seed;
  /** Null if the report has no price for the tier and the user gave none. */
  adr: Seed | null;
  /** Null while `adr` is. */
  terms: LeaseTerms | null;
  /** The first year's. A rent is never assumed. */
  yearlyRentCents: number | null;
}

export function assume(report: ReportFigures, tier: Tier, plan: LeasePlan): Assumptions {
  const market = report.tiers[tier];
  const costs = costTerms(tier, plan);
  const addedRooms = plan.takeover ? 0 : costs.rooms;
  const occupancy = seed(plan.occupancy, "entered") ?? defaultOccupancy(market, addedRooms);
  const adr = seed(plan.adrCents, "entered") ?? marketAdr(market);
  return {
    tier,
    wholeCity: report.radiusKm === null,
    plan,
    costs,
    addedRooms,
    occupancy,
    adr,
    terms: adr && { ...costs, occupancy: occupancy.value, adrCents: adr.value },
    yearlyRentCents: plan.rent ? yearlyRent(plan.rent, costs.areaSqm) : null,
  };
}
