/** The indicators that depend on the user's plan, and so are computed on the phone. */
import {
  blank,
  numberIn,
  type PlanIndicatorId,
  type Reading,
  type Reason,
  type ReportFigures,
} from "../report/index.ts";
import type { Tier } from "../tiers.ts";
import type { Answer } from "./appraisal.schema.ts";
import type { Assumptions } from "./assumptions.ts";
import { nightMargin, outlay, yearlyEarnings, yearlyRevenue } from "./cash.ts";
import { DAYS_A_YEAR } from "./rent.ts";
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

type RentFormula = (terms: LeaseTerms, rent: number, answer: Answer) => Outcome;

const RENT_FORMULAS = {
  profit: (terms, rent) => yearlyEarnings(terms) - rent,
  rent_ratio: (terms, rent) => over(rent, yearlyRevenue(terms)),
  rent_cover: (terms, rent) => (rent > 0 ? yearlyEarnings(terms) / rent : "not_applicable"),
  breakeven_occ: (terms, rent) =>
    over(terms.yearlyFixedCostCents + rent, DAYS_A_YEAR * terms.rooms * nightMargin(terms)),
  payback_simple: (terms, rent) =>
    terms.leaseMonths > 0
      ? over(12 * Math.max(0, outlay(terms)), yearlyEarnings(terms) - rent)
      : "no_payback",
  payback_full: (_terms, _rent, { paybackMonths }) => paybackMonths ?? "no_payback",
  lease_margin: (terms, _rent, { paybackMonths }) =>
    paybackMonths === null ? "no_payback" : terms.leaseMonths - paybackMonths,
  irr: (terms, _rent, { irr }) => irr ?? (outlay(terms) > 0 ? "no_payback" : "not_applicable"),
  stress_cash: (terms, rent) => yearlyEarnings(stressed(terms)) - rent,
} satisfies Partial<Record<PlanIndicatorId, RentFormula>>;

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

/** Today's demand for the tier, spread over its rooms, those being built, and the plan's. */
function dilutedOccupancy(market: ReportFigures["tiers"][Tier], rooms: number): Reading {
  const { market_nights: nights, tier_rooms: supply, tier_pipeline: pipeline } = market;
  const [nightsSold, openRooms] = [numberIn(nights), numberIn(supply)];
  if (nightsSold === null) return blank(nights.reason ?? "no_data", nights.n);
  if (openRooms === null) return blank(supply.reason ?? "no_data", supply.n);

  // Where no pipeline is known, only the plan's own rooms dilute.
  const allRooms = openRooms * (1 + (numberIn(pipeline) ?? 0)) + rooms;
  const months = nights.months ?? market.tier_occ.months;
  return { value: nightsSold / DAYS_A_YEAR / allRooms, n: nights.n, months, basis: "estimated" };
}

export function planReadings(
  report: ReportFigures,
  { tier, plan, costs, addedRooms, occupancy, terms, yearlyRentCents }: Assumptions,
  answer: Answer,
): Record<PlanIndicatorId, Reading> {
  const market = report.tiers[tier];
  const priced = terms !== null && !answer.missing.includes("upfrontCents");
  const withRent = (id: keyof typeof RENT_FORMULAS): Reading =>
    assumed(
      priced && yearlyRentCents !== null
        ? RENT_FORMULAS[id](terms, yearlyRentCents, answer)
        : "needs_input",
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
    walk_away_rent: assumed(priced ? (answer.walkAwayRentCents ?? "no_payback") : "needs_input"),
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
