/** Entries so far from the usual that they are more likely a slip, such as a forgotten 万, than a deal. */
import type { LeasePlan } from "../report/index.ts";
import type { Assumptions } from "./assumptions.ts";
import { dailyRentPerSqm } from "./rent.ts";
import { costTerms, termApplies, type NumericTerm } from "./terms.ts";

export type UnusualTerms = Partial<Record<keyof LeasePlan, "low" | "high">>;

type Range = [low: number, high: number];
type CheckedTerm = NumericTerm | "rent";

const OCCUPANCY: Range = [0.2, 1];
const ADR_WITHOUT_MARKET: Range = [5000, 1_000_000];
/** Any less is the area of one room, which alone would make a hotel of one room. */
const SMALLEST_SQM = 150;
/** ¥5,000. Any less has lost its 万. */
const SMALLEST_SUM = 500_000;

const around = (value: number, factor: number): Range => [value / factor, value * factor];

/** Null where no entry can be told from a slip, or where the term has no effect. */
export function usualRanges(assumptions: Assumptions): Record<CheckedTerm, Range | null> {
  const { tier, plan, costs, market } = assumptions;
  const usual = costTerms(assumptions, { rooms: costs.rooms });
  const adr = market.adr ? around(market.adr.value, 3) : ADR_WITHOUT_MARKET;
  const spent = costs.upfrontCents + costs.refitCents;
  const fullService = tier === "upscale" || tier === "luxury";
  return {
    rooms: [5, 1000],
    areaSqm: [Math.max(SMALLEST_SQM, usual.areaSqm / 2), usual.areaSqm * 4],
    // Fen for a square metre for a day.
    rent: [10, 3000],
    // A hotel with little lease left can change hands for very little.
    upfrontCents: around(usual.upfrontCents, plan.takeover ? 40 : 4),
    yearlyFixedCostCents: around(usual.yearlyFixedCostCents, 4),
    costPerNightCents: around(usual.costPerNightCents, 4),
    revenueShare: [0.02, 0.5],
    otherIncomeShare: [0.005, fullService ? 1 : 0.25],
    occupancy: OCCUPANCY,
    adrCents: adr,
    paybackYears: [plan.takeover ? 0 : 1, fullService ? 20 : 15],
    leaseMonths: plan.takeover ? null : [36, Infinity],
    rentFreeMonths: [0, fullService ? 24 : 18],
    rentRise: [0.005, 0.2],
    rentRiseEveryMonths: costs.rentRise > 0 ? [12, Infinity] : null,
    rampStart: [0.1, 1],
    rampStep: costs.rampStart < 1 ? [0.01, 1] : null,
    worksMonths: [0, fullService ? 30 : 18],
    depositMonths: [0, 12],
    rentAheadMonths: [0, 12],
    contributionCents: [SMALLEST_SUM, spent],
    fitOutCents: around(usual.fitOutCents, 4),
    joiningFeeCents: [SMALLEST_SUM, usual.fitOutCents / 4],
    openingCostCents: around(usual.openingCostCents, 10),
    refitCents: [SMALLEST_SUM, 2 * usual.fitOutCents],
    yearsSinceRefit: null,
    yearlyStaffCents: around(usual.yearlyStaffCents, 4),
    yearlyEnergyCents: around(usual.yearlyEnergyCents, 4),
    yearlyUpkeepCents: around(usual.yearlyUpkeepCents, 8),
    franchiseShare: [0.005, 0.2],
    otaShare: [0.01, 1],
    otaCommission: [0.01, 0.3],
    reserveShare: [0.005, 0.1],
    vatShare: [0.002, 0.07],
    adrGrowth: [-0.05, 0.05],
    costGrowth: [-0.05, 0.1],
    loanCents: [SMALLEST_SUM, spent],
    loanRate: [0.01, 0.24],
    loanMonths: [6, Infinity],
    claimedAdrCents: adr,
    claimedOccupancy: OCCUPANCY,
  };
}

export function unusualTerms(assumptions: Assumptions): UnusualTerms {
  const { plan, costs, yearlyRentCents } = assumptions;
  const entered = { ...plan, rent: dailyRentPerSqm(yearlyRentCents ?? 0, costs.areaSqm) };
  const ranges = usualRanges(assumptions);
  const unusual: UnusualTerms = {};
  for (const term of Object.keys(ranges) as CheckedTerm[]) {
    const [value, range] = [entered[term], ranges[term]];
    // Nobody types 0 by forgetting a unit.
    if (!value || !range || (term !== "rent" && !termApplies(plan, term))) continue;
    if (value < range[0]) unusual[term] = "low";
    if (value > range[1]) unusual[term] = "high";
  }
  return unusual;
}
