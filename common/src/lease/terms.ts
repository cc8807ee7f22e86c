import type { ForecastBrand } from "../forecast/index.ts";
import type { LeasePlan } from "../report/index.ts";
import type { Tier } from "../tiers.ts";
import type { CityClass } from "./city-class.ts";
import {
  DEFAULT_ROOMS,
  NEW_HOTEL_DEFAULTS,
  PER_ROOM,
  REFIT,
  TAKEOVER_DEFAULTS,
} from "./defaults.ts";

/** The terms that are one number each. */
export type NumericTerm = {
  [Term in keyof LeasePlan]-?: LeasePlan[Term] extends number | undefined ? Term : never;
}[keyof LeasePlan];

/** All that the cash model needs besides the rent, with no blanks. Totals rule over their lines. */
export type LeaseTerms = Record<
  Exclude<NumericTerm, "claimedAdrCents" | "claimedOccupancy" | "yearsSinceRefit">,
  number
>;

/** What the hotel achieves once it has settled. */
export type Trading = Pick<LeaseTerms, "occupancy" | "adrCents">;
export type CostTerms = Omit<LeaseTerms, keyof Trading>;

/** A typed total replaces its lines. */
export const LINES_OF = {
  upfrontCents: ["fitOutCents", "joiningFeeCents", "openingCostCents"],
  yearlyFixedCostCents: ["yearlyStaffCents", "yearlyEnergyCents", "yearlyUpkeepCents"],
  revenueShare: ["franchiseShare", "otaShare", "otaCommission", "reserveShare"],
} as const satisfies Partial<Record<keyof CostTerms, (keyof CostTerms)[]>>;

const TOTAL_OF = new Map<NumericTerm, NumericTerm>(
  Object.entries(LINES_OF).flatMap(([total, lines]) =>
    lines.map((line) => [line, total as NumericTerm] as const),
  ),
);

/** False for a term that has no effect on this plan, such as a line under a typed total. */
export function termApplies(plan: LeasePlan, term: NumericTerm): boolean {
  const total = TOTAL_OF.get(term);
  if (total) return plan[total] === undefined && !(plan.takeover && total === "upfrontCents");
  if (term === "refitCents") return plan.takeover === true;
  if (term === "yearsSinceRefit") return plan.takeover === true && plan.refitCents === undefined;
  if (term === "loanRate" || term === "loanMonths") return Boolean(plan.loanCents);
  return true;
}

/** What defaults depend on, besides the plan. */
export interface Setting {
  tier: Tier;
  cityClass: CityClass;
  brand: ForecastBrand | null;
  /** The report's share of nights sold through booking sites. */
  otaShare: number | null;
}

const MAX_ROOMS = 2000;

export const wholeRooms = (rooms: number): number =>
  Math.min(MAX_ROOMS, Math.max(1, Math.round(rooms)));

function joiningFee({ tier, brand }: Setting, rooms: number): number {
  const [once, perRoom] = [brand?.franchiseFeeCents, brand?.feePerRoomCents];
  if (once == null && perRoom == null) return rooms * PER_ROOM[tier].joining * 100;
  return (once ?? 0) + rooms * (perRoom ?? 0);
}

function refitShare(yearsSinceRefit = 0): number {
  const due = (yearsSinceRefit - REFIT.fromYear) / (REFIT.byYear - REFIT.fromYear);
  return REFIT.share * Math.min(1, Math.max(0, due));
}

/** What the user entered, and the default for all else. */
export function costTerms(setting: Setting, plan: LeasePlan): CostTerms {
  const { cityClass, brand, otaShare } = setting;
  const room = PER_ROOM[setting.tier];
  const usual = plan.takeover ? TAKEOVER_DEFAULTS : NEW_HOTEL_DEFAULTS;
  const independent = plan.independent && !plan.brand;
  // An area entered alone sets the rooms, or a small building would be given a big one's income.
  const rooms = plan.rooms ?? (plan.areaSqm ? wholeRooms(plan.areaSqm / room.sqm) : DEFAULT_ROOMS);
  const forAllRooms = (yuan: number): number => rooms * Math.round(yuan / 100) * 10_000;

  function orTyped<Term extends keyof CostTerms>(
    defaults: Record<Term, number>,
  ): Record<Term, number> {
    for (const term in defaults) defaults[term] = plan[term] ?? defaults[term];
    return defaults;
  }

  const lines = orTyped({
    ...usual,
    rooms,
    areaSqm: rooms * room.sqm,
    fitOutCents: forAllRooms(room.fitOut * cityClass.works),
    joiningFeeCents: independent ? 0 : joiningFee(setting, rooms),
    openingCostCents: forAllRooms(room.opening * cityClass.wages),
    yearlyStaffCents: forAllRooms(room.staff * cityClass.wages),
    yearlyEnergyCents: forAllRooms(room.energy),
    yearlyUpkeepCents: forAllRooms(room.upkeep * cityClass.works),
    costPerNightCents: Math.round(room.night * cityClass.supplies) * 100,
    franchiseShare: independent ? 0 : (brand?.franchiseShare ?? usual.franchiseShare),
    otaShare: otaShare === null ? usual.otaShare : Math.round(otaShare * 100) / 100,
  });
  const totals = orTyped({
    // A takeover's price is never assumed.
    upfrontCents: plan.takeover
      ? 0
      : lines.fitOutCents + lines.joiningFeeCents + lines.openingCostCents,
    refitCents: forAllRooms(room.fitOut * cityClass.works * refitShare(plan.yearsSinceRefit)),
    yearlyFixedCostCents:
      lines.yearlyStaffCents + lines.yearlyEnergyCents + lines.yearlyUpkeepCents,
    revenueShare: lines.franchiseShare + lines.otaShare * lines.otaCommission + lines.reserveShare,
    // Half of a takeover's lease should be left to earn a profit in.
    paybackYears: Math.min(usual.paybackYears, plan.takeover ? lines.leaseMonths / 24 : Infinity),
  });
  return { ...lines, ...totals, refitCents: plan.takeover ? totals.refitCents : 0 };
}
