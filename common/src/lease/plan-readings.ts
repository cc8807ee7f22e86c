/** The indicators that depend on the user's plan, and so are computed on the phone. */
import {
  blank,
  numberIn,
  type PlanIndicatorId,
  type Reading,
  type Reason,
  type ReportFigures,
} from "../report/index.ts";
import type { Assumptions } from "./assumptions.ts";
import {
  cashFlows,
  DAYS_A_YEAR,
  nightMargin,
  paybackMonth,
  yearlyEarnings,
  yearlyRevenue,
} from "./cash.ts";
import { yearlyIrr } from "./irr.ts";
import { walkAwayRent } from "./limit.ts";
import { dilutedOccupancy } from "./seeds.ts";
import type { LeaseTerms } from "./terms.ts";

/** A figure, or why there is none. */
type Outcome = number | Reason;

const STRESS = { adrShare: 0.9, occupancyDrop: 0.1 };

const over = (amount: number, divisor: number): Outcome =>
  divisor > 0 ? amount / divisor : "no_payback";

const stressed = (terms: LeaseTerms): LeaseTerms => ({
  ...terms,
  adrCents: terms.adrCents * STRESS.adrShare,
  occupancy: Math.max(0, terms.occupancy - STRESS.occupancyDrop),
});

const RENT_FORMULAS = {
  profit: (terms, rent) => yearlyEarnings(terms) - rent,
  rent_ratio: (terms, rent) => over(rent, yearlyRevenue(terms)),
  rent_cover: (terms, rent) => (rent > 0 ? yearlyEarnings(terms) / rent : "not_applicable"),
  breakeven_occ: (terms, rent) =>
    over(terms.yearlyFixedCostCents + rent, DAYS_A_YEAR * terms.rooms * nightMargin(terms)),
  payback_simple: (terms, rent) =>
    terms.leaseMonths > 0
      ? over(12 * terms.upfrontCents, yearlyEarnings(terms) - rent)
      : "no_payback",
  payback_full: (terms, rent) => paybackMonth(terms, rent) ?? "no_payback",
  lease_margin: (terms, rent) => {
    const month = paybackMonth(terms, rent);
    return month === null ? "no_payback" : terms.leaseMonths - month;
  },
  irr: (terms, rent) =>
    terms.upfrontCents > 0 ? (yearlyIrr(cashFlows(terms, rent)) ?? "no_payback") : "not_applicable",
  stress_cash: (terms, rent) => yearlyEarnings(stressed(terms)) - rent,
} satisfies Partial<Record<PlanIndicatorId, (terms: LeaseTerms, rent: number) => Outcome>>;

const assumed = (outcome: Outcome): Reading =>
  typeof outcome === "number" ? { value: outcome, n: 0, basis: "assumed" } : blank(outcome);

/** A figure that sets the plan against a reading of the market, and takes its sample or its blank. */
function against(market: Reading, compute: (figure: number) => Outcome): Reading {
  const figure = numberIn(market);
  if (figure === null) return blank(market.reason ?? "no_data", market.n);
  return { ...assumed(compute(figure)), n: market.n, of: market.of, months: market.months };
}

function sameBrand(report: ReportFigures, brand: string | undefined): Reading {
  if (report.radiusKm === null) return blank("not_applicable");
  if (brand === undefined) return blank("needs_input");
  const distances = [...report.hotels, ...report.pipelineHotels]
    .filter((hotel) => hotel.brand?.toLowerCase() === brand.toLowerCase())
    .map((hotel) => hotel.km);
  if (distances.length === 0) return blank("no_data");
  return { value: Math.min(...distances), n: distances.length, basis: "observed" };
}

export function planReadings(
  report: ReportFigures,
  { tier, plan, costs, addedRooms, occupancy, terms, yearlyRentCents }: Assumptions,
): Record<PlanIndicatorId, Reading> {
  const market = report.tiers[tier];
  const withRent = (id: keyof typeof RENT_FORMULAS): Reading =>
    assumed(
      terms && yearlyRentCents !== null ? RENT_FORMULAS[id](terms, yearlyRentCents) : "needs_input",
    );
  const index = (own: number | null, tierFigure: Reading): Reading =>
    against(tierFigure, (figure) => {
      if (own === null) return "needs_input";
      return figure > 0 ? own / figure : "not_applicable";
    });

  return {
    brand_km: sameBrand(report, plan.brand),
    fair_share: against(
      market.tier_rooms,
      (rooms) => costs.rooms / Math.max(costs.rooms, rooms + addedRooms),
    ),
    mpi: index(occupancy.value, market.tier_occ),
    ari: index(terms && terms.adrCents, market.tier_adr),
    rgi: index(terms && terms.adrCents * terms.occupancy, market.tier_revpar),
    area_per_room: assumed(costs.areaSqm / costs.rooms),
    diluted_occ: dilutedOccupancy(market, addedRooms),
    revenue: assumed(terms ? yearlyRevenue(terms) : "needs_input"),
    walk_away_rent: assumed(terms ? (walkAwayRent(terms) ?? "no_payback") : "needs_input"),
    profit: withRent("profit"),
    rent_ratio: withRent("rent_ratio"),
    rent_cover: withRent("rent_cover"),
    breakeven_occ: withRent("breakeven_occ"),
    payback_simple: withRent("payback_simple"),
    payback_full: withRent("payback_full"),
    lease_margin: withRent("lease_margin"),
    irr: withRent("irr"),
    stress_cash: withRent("stress_cash"),
  };
}
