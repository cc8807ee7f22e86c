/** How much a hotel's price counts. The server's fit and a survey on the phone share these rules. */
import { sum } from "d3-array";
import { TIERS, type Tier } from "../tiers.ts";
import type { TierForecast } from "./forecast.schema.ts";

/** From 1 on the spot, smoothly, to 0 at the reach: (1 − (distance ÷ reach)²)³. */
export function nearness(km: number, reachKm: number): number {
  const left = 1 - (km * km) / (reachKm * reachKm);
  return left > 0 ? left * left * left : 0;
}

const BY_TIERS_APART = [1, 0.7, 0.4, 0.2];
const UNKNOWN_TIER = 0.5;

/** What a hotel says about a tier, where one of that tier says 1. */
export const relevance = (tier: Tier, hotelTier: Tier | null): number =>
  hotelTier === null
    ? UNKNOWN_TIER
    : BY_TIERS_APART[Math.abs(TIERS.indexOf(tier) - TIERS.indexOf(hotelTier))];

/** The weighted mean, over some hotels and the rest, of the log of what they charge ÷ their level. */
export function meanResidual(
  rest: TierForecast["rest"],
  hotels: { weight: number; priceCents: number; levelCents: number }[],
): number {
  const named = sum(
    hotels,
    (hotel) => hotel.weight * Math.log(hotel.priceCents / hotel.levelCents),
  );
  return (named + rest.weight * rest.mean) / (rest.weight + sum(hotels, ({ weight }) => weight));
}
