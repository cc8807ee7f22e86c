/** The verdict on a deal, and the figures that come with it. docs/lease-plan.md states the rules. */
import type { Answer, Verdict } from "./appraisal.schema.ts";
import { asksFor } from "./asks.ts";
import type { Assumptions } from "./assumptions.ts";
import { paybackMonth, targetMonth } from "./cash.ts";
import { cautious, chanceOf, CHANCES } from "./chance.ts";
import { fundingOf } from "./funding.ts";
import { targetOf } from "./target.ts";
import type { LeaseTerms } from "./terms.ts";

/** About the best that a survey could find. A deal that fails even here is not worth one. */
export const HOPEFUL_OCCUPANCY = 0.85;

/** Typed or claimed figures within this of the forecast are unremarkable. */
export const TOLERANCE = 0.1;

const NO_FIGURES = {
  chance: null,
  walkAwayRentCents: null,
  openingRentCents: null,
  highestPriceCents: null,
  openingPriceCents: null,
  asks: { even: null, opening: null },
  paybackMonths: null,
  peakCashCents: null,
  ownCashCents: null,
  irr: null,
  equityReturn: null,
  debtCover: null,
  years: [],
} satisfies Partial<Answer>;

/** Either figure alone, or the two together. */
function isAboveForecast({ plan, market }: Assumptions): boolean {
  const adr = plan.adrCents !== undefined && market.adr ? plan.adrCents / market.adr.value : 1;
  const occupancy = plan.occupancy !== undefined ? plan.occupancy / market.occupancy.value : 1;
  return Math.max(adr, occupancy, adr * occupancy) > 1 + TOLERANCE + 1e-9;
}

function verdictOn(assumptions: Assumptions, chance: number, chanceIfBusy: () => number): Verdict {
  if (assumptions.market.occupancy.from === "ruleOfThumb")
    return Math.max(chance, chanceIfBusy()) < CHANCES.poor ? "walk_away" : "survey_first";
  if (chance < CHANCES.poor) return "walk_away";
  return chance > CHANCES.good && !isAboveForecast(assumptions) ? "go" : "negotiate";
}

/** The walk-away rent, or a takeover's highest price, if a survey found the best that it could. */
export function hopefulLimit({ plan, terms, yearlyRentCents }: Assumptions): number | null {
  if (!terms) return null;
  const [target, busy] = [targetOf(terms), { ...terms, occupancy: HOPEFUL_OCCUPANCY }];
  return plan.takeover ? target.highestPrice(busy, yearlyRentCents ?? 0) : target.highestRent(busy);
}

export function answerFor(assumptions: Assumptions): Answer {
  const { plan, costs, market, terms, yearlyRentCents: rent } = assumptions;
  const takeover = plan.takeover ?? false;
  const lacks = {
    rent: rent === null,
    upfrontCents: takeover && plan.upfrontCents === undefined,
    adrCents: terms === null,
  };
  const unanswered: Answer = {
    verdict: "needs_terms",
    missing: (Object.keys(lacks) as Answer["missing"]).filter((term) => lacks[term]),
    targetMonth: targetMonth(costs),
    onYourFigures: plan.adrCents !== undefined || plan.occupancy !== undefined,
    aboveForecast: isAboveForecast(assumptions),
    occupancyAssumed: market.occupancy.from === "ruleOfThumb",
    ...NO_FIGURES,
  };
  if (!terms) return unanswered;

  const [target, poorer] = [targetOf(costs), cautious(terms, market.spread)];
  const rentAt = (trading: LeaseTerms): number | null =>
    lacks.upfrontCents ? null : target.highestRent(trading);
  const priceAt = (trading: LeaseTerms): number | null =>
    takeover && rent !== null ? target.highestPrice(trading, rent) : null;
  const withLimits: Answer = {
    ...unanswered,
    walkAwayRentCents: rentAt(terms),
    openingRentCents: rentAt(poorer),
    highestPriceCents: priceAt(terms),
    openingPriceCents: priceAt(poorer),
  };
  if (rent === null || lacks.upfrontCents) return withLimits;

  const chance = chanceOf(terms, rent, market.spread);
  const chanceIfBusy = (): number =>
    chanceOf({ ...terms, occupancy: HOPEFUL_OCCUPANCY }, rent, market.spread);
  return {
    ...withLimits,
    ...fundingOf(terms, rent),
    verdict: verdictOn(assumptions, chance, chanceIfBusy),
    chance,
    asks: { even: asksFor(terms, rent, takeover), opening: asksFor(poorer, rent, takeover) },
    paybackMonths: paybackMonth(terms, rent),
  };
}
