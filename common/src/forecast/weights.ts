/** How much a hotel's price counts. The server's fit and a survey on the phone share these rules. */
import { TIERS, type Tier } from "../tiers.ts";

/** From 1 on the spot, smoothly, to 0 at the reach. It takes (distance ÷ reach)². */
export function nearness(squaredShare: number): number {
  const left = 1 - squaredShare;
  return left > 0 ? left * left * left : 0;
}

const WILD_DEVIATION = Math.log(3);

/** From 1 for a price just as expected to 0 for a wild one. It takes log(price ÷ expected). */
export function plausibility(deviation: number): number {
  const left = 1 - (deviation / WILD_DEVIATION) ** 2;
  return left > 0 ? left * left : 0;
}

const BY_TIERS_APART = [1, 0.7, 0.45, 0.3];
const INDEPENDENT = 0.4;
const UNKNOWN_TIER = 0.15;

/** What a hotel says about a tier's prices, where a chain hotel of that tier says 1. */
export function relevance(tier: Tier, hotelTier: Tier | null, isChain: boolean): number {
  if (hotelTier === null) return UNKNOWN_TIER;
  const apart = Math.abs(TIERS.indexOf(tier) - TIERS.indexOf(hotelTier));
  return BY_TIERS_APART[apart] * (isChain ? 1 : INDEPENDENT);
}
