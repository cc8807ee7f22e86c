/** Entries so far from the usual that they are more likely a slip, such as a forgotten 万, than a deal. */
import type { LeasePlan } from "../report/index.ts";
import type { Assumptions } from "./assumptions.ts";
import { dailyRentPerSqm } from "./cash.ts";
import { marketAdr, type TierReadings } from "./seeds.ts";
import { costTerms } from "./terms.ts";

export type UnusualTerms = Partial<Record<keyof LeasePlan, "low" | "high">>;

type Range = [low: number, high: number];

const DAILY_RENT_CENTS: Range = [10, 3000];
const OCCUPANCY: Range = [0.2, 1];

export function unusualTerms(
  { tier, plan, costs, yearlyRentCents }: Assumptions,
  market: TierReadings,
): UnusualTerms {
  const usual = costTerms(tier, { rooms: costs.rooms });
  const around = (value: number, factor: number): Range => [value / factor, value * factor];
  const adr = marketAdr(market);
  // A hotel with little lease left can change hands for very little.
  const upfrontFactor = plan.takeover ? 40 : 4;
  const checks: [keyof LeasePlan, number | undefined | null, Range | null][] = [
    ["areaSqm", plan.areaSqm, [usual.areaSqm / 2, usual.areaSqm * 4]],
    ["rent", yearlyRentCents && dailyRentPerSqm(yearlyRentCents, costs.areaSqm), DAILY_RENT_CENTS],
    ["upfrontCents", plan.upfrontCents, around(usual.upfrontCents, upfrontFactor)],
    ["yearlyFixedCostCents", plan.yearlyFixedCostCents, around(usual.yearlyFixedCostCents, 4)],
    ["occupancy", plan.occupancy, OCCUPANCY],
    ["claimedOccupancy", plan.claimedOccupancy, OCCUPANCY],
    ["adrCents", plan.adrCents, adr && around(adr.value, 3)],
  ];
  const unusual: UnusualTerms = {};
  for (const [term, value, range] of checks) {
    // Nobody types 0 by forgetting a unit.
    if (!value || !range) continue;
    if (value < range[0]) unusual[term] = "low";
    if (value > range[1]) unusual[term] = "high";
  }
  return unusual;
}
