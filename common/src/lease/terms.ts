import type { LeasePlan } from "../report/index.ts";
import type { Tier } from "../tiers.ts";

/** All that the cash model needs besides the rent, with no blanks. */
export type LeaseTerms = Required<
  Pick<
    LeasePlan,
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
  >
>;

/** The terms that don't come from the market. */
export type CostTerms = Omit<LeaseTerms, "occupancy" | "adrCents">;

const DEFAULT_ROOMS = 100;
const MAX_ROOMS = 2000;

/** Rules of thumb for one room, not measurements. Money is yuan. */
const PER_ROOM: Record<Tier, { sqm: number; upfront: number; fixed: number; night: number }> = {
  economy: { sqm: 30, upfront: 70_000, fixed: 10_000, night: 25 },
  midscale: { sqm: 40, upfront: 120_000, fixed: 15_000, night: 40 },
  upscale: { sqm: 70, upfront: 300_000, fixed: 45_000, night: 80 },
  luxury: { sqm: 110, upfront: 700_000, fixed: 110_000, night: 160 },
};

/** An area entered alone sets the rooms, or a small building would be given a big one's income. */
function defaultRooms(tier: Tier, areaSqm: number | undefined): number {
  if (areaSqm === undefined) return DEFAULT_ROOMS;
  return Math.min(MAX_ROOMS, Math.max(1, Math.round(areaSqm / PER_ROOM[tier].sqm)));
}

/** What the user entered, and the default for all else. */
export function costTerms(tier: Tier, plan: LeasePlan): CostTerms {
  const room = PER_ROOM[tier];
  const rooms = plan.rooms ?? defaultRooms(tier, plan.areaSqm);
  return {
    rooms,
    areaSqm: plan.areaSqm ?? rooms * room.sqm,
    upfrontCents: plan.upfrontCents ?? rooms * room.upfront * 100,
    yearlyFixedCostCents: plan.yearlyFixedCostCents ?? rooms * room.fixed * 100,
    costPerNightCents: plan.costPerNightCents ?? room.night * 100,
    revenueShare: plan.revenueShare ?? 0.14,
    otherIncomeShare: plan.otherIncomeShare ?? 0.03,
    paybackYears: plan.paybackYears ?? 5,
    leaseMonths: plan.leaseMonths ?? 144,
    rentFreeMonths: plan.rentFreeMonths ?? (plan.takeover ? 0 : 4),
    rentRise: plan.rentRise ?? 0.05,
    rentRiseEveryMonths: plan.rentRiseEveryMonths ?? 36,
    rampStart: plan.rampStart ?? (plan.takeover ? 1 : 0.55),
    rampStep: plan.rampStep ?? 0.09,
  };
}
