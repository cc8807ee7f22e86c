/** What a seller says that the hotel achieves, set against its market. */
import { numberIn } from "../report/index.ts";
import type { Appraisal } from "./appraise.ts";
import { yearlyRevenue } from "./cash.ts";
import { walkAwayRent } from "./limit.ts";
import { marketAdr, marketOccupancy, type Seed } from "./seeds.ts";

/** A claim within this of the market is unremarkable. */
const TOLERANCE = 0.1;

export interface ClaimedFigure {
  claimed: number;
  market: Seed | null;
  /** claimed ÷ market − 1. */
  excess: number | null;
}

export interface ClaimCheck {
  adr: ClaimedFigure | null;
  occupancy: ClaimedFigure | null;
  /** The excess of whatever can be compared; that of RevPAR when both can. */
  excess: number | null;
  verdict: "above" | "inLine" | "below" | "unknown";
  /** One figure is far above the market, though the two together are not. */
  lopsided: boolean;
  /** The claimed ADR is more than nine in ten of the tier even ask. */
  aboveCeiling: boolean;
  /** Too good to take on trust, for any of the three reasons above. */
  doubtful: boolean;
  /** The plan on the seller's word and on the market's figures. Null unless both are whole. */
  outcomes: Record<"claimed" | "market", ClaimOutcome> | null;
}

interface ClaimOutcome {
  revenueCents: number;
  walkAwayRent: number | null;
}

function compare(claimed: number | undefined, market: Seed | null): ClaimedFigure | null {
  if (claimed === undefined) return null;
  return { claimed, market, excess: market?.value ? claimed / market.value - 1 : null };
}

function verdictOn(excess: number | null): ClaimCheck["verdict"] {
  if (excess === null) return "unknown";
  if (Math.abs(excess) <= TOLERANCE) return "inLine";
  return excess > 0 ? "above" : "below";
}

/** Null until the plan holds a claim. */
export function checkClaim({ plan, costs, readings }: Appraisal): ClaimCheck | null {
  const adr = compare(plan.claimedAdrCents, marketAdr(readings));
  const occupancy = compare(plan.claimedOccupancy, marketOccupancy(readings));
  if (!adr && !occupancy) return null;

  const known = [adr?.excess, occupancy?.excess].filter((part) => part != null);
  const excess = known.length ? known.reduce((ratio, part) => ratio * (1 + part), 1) - 1 : null;
  const outcome = (adrCents: number, share: number): ClaimOutcome => {
    const terms = { ...costs, adrCents, occupancy: share };
    return { revenueCents: yearlyRevenue(terms), walkAwayRent: walkAwayRent(terms) };
  };

  const verdict = verdictOn(excess);
  const lopsided = verdict !== "above" && known.some((part) => part > TOLERANCE);
  const aboveCeiling = (adr?.claimed ?? 0) > (numberIn(readings.price_ceiling) ?? Infinity);
  return {
    adr,
    occupancy,
    excess,
    verdict,
    lopsided,
    aboveCeiling,
    doubtful: verdict === "above" || lopsided || aboveCeiling,
    outcomes:
      adr?.market && occupancy?.market
        ? {
            claimed: outcome(adr.claimed, occupancy.claimed),
            market: outcome(adr.market.value, occupancy.market.value),
          }
        : null,
  };
}
