/** The same building and lease, run as another tier or brand. */
import { brandsIn, type ForecastBrand } from "../forecast/index.ts";
import { withTerms, type LeasePlan, type TermChanges } from "../report/index.ts";
import { TIERS, type Tier } from "../tiers.ts";
import { answerFor } from "./answer.ts";
import type { Answer } from "./appraisal.schema.ts";
import { assume, type Assumptions, type SurveyedFigures } from "./assumptions.ts";
import { PER_ROOM } from "./defaults.ts";
import { LINES_OF, wholeRooms, type NumericTerm } from "./terms.ts";

export interface Alternative extends Assumptions {
  answer: Answer;
  /** It is the plan as it stands. */
  chosen: boolean;
  /** What would make it the plan. */
  changes: TermChanges;
  /** Typed terms that were about the present hotel, and that choosing this one would clear. */
  cleared: NumericTerm[];
  /** The building has fewer rooms than the brand accepts. */
  tooSmall: boolean;
}

const BRAND_TERMS = ["adrCents", "joiningFeeCents", "franchiseShare", "revenueShare"] as const;
const TIER_TERMS = [
  ...BRAND_TERMS,
  ...LINES_OF.yearlyFixedCostCents,
  "yearlyFixedCostCents",
  "upfrontCents",
  "fitOutCents",
  "openingCostCents",
  "costPerNightCents",
] as const;

type Hotel = Pick<LeasePlan, "brand" | "independent"> & { tier: Tier };

/** The building keeps its area, so typed rooms change with the size of the tier's rooms. */
function resized({ plan, costs, tier }: Assumptions, to: Tier): TermChanges {
  if (plan.rooms === undefined || to === tier) return {};
  const rooms = wholeRooms((plan.rooms * PER_ROOM[tier].sqm) / PER_ROOM[to].sqm);
  return { rooms, areaSqm: costs.areaSqm };
}

export function alternative(report: SurveyedFigures, now: Assumptions, hotel: Hotel): Alternative {
  const { tier, brand, independent } = hotel;
  const chosen =
    tier === now.tier &&
    brand === now.plan.brand &&
    (brand !== undefined || !independent === !now.plan.independent);
  const typed = (tier === now.tier ? BRAND_TERMS : TIER_TERMS).filter(
    (term) => !chosen && now.plan[term] !== undefined,
  );
  const changes: TermChanges = {
    ...Object.fromEntries(typed.map((term) => [term, null])),
    ...resized(now, tier),
    tier,
    brand: brand ?? null,
    independent: independent ?? null,
  };
  const own = assume(report, tier, withTerms(now.plan, changes));
  const tooSmall = own.costs.rooms < (own.brand?.minRooms ?? 0);
  return { ...own, answer: answerFor(own), chosen, changes, cleared: typed, tooSmall };
}

/** The plan in its own tier, and a typical chain in each other tier that has a price here. */
export const tierAlternatives = (report: SurveyedFigures, now: Assumptions): Alternative[] =>
  TIERS.map((tier) =>
    alternative(report, now, { ...(tier === now.tier && now.plan), tier }),
  ).filter(({ terms }) => terms !== null);

const BRANDS_COMPARED = 6;

const bearable = ({ answer }: Alternative): number => answer.walkAwayRentCents ?? -1;

/**
 * The plan, an independent, and the tier's best-known brands that would accept the building.
 * Those that bear most rent come first. Empty if the report has no forecast to tell them apart.
 */
export function brandAlternatives(report: SurveyedFigures, now: Assumptions): Alternative[] {
  if (!report.forecast || !now.market.outlook) return [];
  const { tier, plan, costs } = now;
  const fits = (brand: ForecastBrand): boolean =>
    brand.tier === tier && (brand.minRooms ?? 0) <= costs.rooms;
  const known = brandsIn(report.forecast).filter(fits).slice(0, BRANDS_COMPARED);
  const names = new Set([plan.brand, ...known.map(({ name }) => name), undefined]);
  return [...[...names].map((brand) => ({ tier, brand })), { tier, independent: true }]
    .map((hotel) => alternative(report, now, hotel))
    .sort((a, b) => bearable(b) - bearable(a));
}
