/** Entries so far from the usual that they are more likely a slip, such as a forgotten 万, than a deal. */
import type { LeasePlan } from "../report/index.ts";
import type { Assumptions } from "./assumptions.ts";
import { dailyRentPerSqm } from "./cash.ts";
import { marketAdr, type TierReadings } from "./seeds.ts";
import { costTerms } from "./terms.ts";

export type UnusualTerms = Partial<Record<keyof LeasePlan, "low" | "high">>;

type Range = [low: number, high: number];
type NumericTerm =
  | "rooms"
  | "areaSqm"
  | "upfrontCents"
  | "yearlyFixedCostCents"
  | "costPerNightCents"
  | "revenueShare"
  | "otherIncomeShare"
  | "occupancy"
  | "adrCents"
  | "paybackYears"
  | "leaseMonths"
  | "rentFreeMonths"
  | "rentRise"
  | "rentRiseEveryMonths"
  | "rampStart"
  | "rampStep"
  | "rent"
  | "claimedAdrCents"
  | "claimedOccupancy";

const OCCUPANCY: Range = [0.2, 1];
const ADR_WITHOUT_MARKET: Range = [5000, 1_000_000];
/** Any less is the area of one room, which alone would make a hotel of one room. */
const SMALLEST_SQM = 150;

const around = (value: number, factor: number): Range => [value / factor, value * factor];

/** Null where no entry can be told from a slip, or where the term has no effect. */
function usualRanges(
  { tier, plan, costs }: Assumptions,
  market: TierReadings,
): Record<NumericTerm, Range | null> {
  const usual = costTerms(tier, { rooms: costs.rooms });
  const marketRate = marketAdr(market);
  const adr = marketRate ? around(marketRate.value, 3) : ADR_WITHOUT_MARKET;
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
    claimedAdrCents: adr,
    claimedOccupancy: OCCUPANCY,
  };
}

export function unusualTerms(assumptions: Assumptions, market: TierReadings): UnusualTerms {
  const { plan, costs, yearlyRentCents } = assumptions;
  const entered = { ...plan, rent: dailyRentPerSqm(yearlyRentCents ?? 0, costs.areaSqm) };
  const ranges = usualRanges(assumptions, market);
  const unusual: UnusualTerms = {};
  for (const term of Object.keys(ranges) as NumericTerm[]) {
    const [value, range] = [entered[term], ranges[term]];
    // Nobody types 0 by forgetting a unit.
    if (!value || !range) continue;
    if (value < range[0]) unusual[term] = "low";
    if (value > range[1]) unusual[term] = "high";
  }
  return unusual;
}
