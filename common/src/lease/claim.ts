/** What a seller says that the hotel achieves, set against the forecast. */
import { numberIn } from "../report/index.ts";
import { TOLERANCE } from "./answer.ts";
import type { Appraisal } from "./appraise.ts";
import { paybackMonth, yearlyRevenue } from "./cash.ts";
import type { Estimate } from "./market.ts";
import { targetOf } from "./target.ts";

export interface ClaimedFigure {
  claimed: number;
  /** Null if nothing but an assumption could be set against the claim, which is then unchecked. */
  market: Estimate | null;
  /** claimed ÷ market − 1. */
  excess: number | null;
  standing: "above" | "inLine" | "below" | "unchecked";
}

export interface ClaimOutcome {
  revenueCents: number;
  highestPriceCents: number | null;
  paybackMonths: number | null;
}

export interface ClaimCheck {
  adr: ClaimedFigure | null;
  occupancy: ClaimedFigure | null;
  /** The two together are far above the market, though neither is alone. */
  aboveTogether: boolean;
  /** The claimed ADR is more than nine in ten of the tier even ask. */
  aboveCeiling: boolean;
  /** Too good to take on trust. */
  doubtful: boolean;
  unchecked: boolean;
  /** The deal on the seller's word and on the market's figures. Null unless both are whole. */
  outcomes: Record<"claimed" | "market", ClaimOutcome> | null;
}

function compare(claimed: number | undefined, market: Estimate | null): ClaimedFigure | null {
  if (claimed === undefined) return null;
  if (!market?.value || market.from === "ruleOfThumb")
    return { claimed, market: null, excess: null, standing: "unchecked" };
  const excess = claimed / market.value - 1;
  const side = excess > 0 ? "above" : "below";
  return { claimed, market, excess, standing: Math.abs(excess) > TOLERANCE ? side : "inLine" };
}

/** Null until the plan holds a claim. */
export function checkClaim(appraisal: Appraisal): ClaimCheck | null {
  const { plan, costs, market, readings, yearlyRentCents } = appraisal;
  const adr = compare(plan.claimedAdrCents, market.adr);
  const occupancy = compare(plan.claimedOccupancy, market.occupancy);
  if (!adr && !occupancy) return null;

  function outcome(adrCents: number, share: number): ClaimOutcome {
    const [terms, rent] = [{ ...costs, adrCents, occupancy: share }, yearlyRentCents ?? 0];
    return {
      revenueCents: yearlyRevenue(terms),
      highestPriceCents: targetOf(costs).highestPrice(terms, rent),
      paybackMonths: paybackMonth(terms, rent),
    };
  }

  const standings = [adr?.standing, occupancy?.standing];
  const above = standings.includes("above");
  const together = (1 + (adr?.excess ?? 0)) * (1 + (occupancy?.excess ?? 0)) - 1;
  const aboveCeiling = (adr?.claimed ?? 0) > (numberIn(readings.price_ceiling) ?? Infinity);
  return {
    adr,
    occupancy,
    aboveTogether: !above && together > TOLERANCE,
    aboveCeiling,
    doubtful: above || together > TOLERANCE || aboveCeiling,
    unchecked: standings.includes("unchecked"),
    outcomes:
      adr && occupancy && market.adr
        ? {
            claimed: outcome(adr.claimed, occupancy.claimed),
            market: outcome(market.adr.value, market.occupancy.value),
          }
        : null,
  };
}
