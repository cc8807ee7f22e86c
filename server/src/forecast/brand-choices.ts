/** The brands that a report offers: every chain in the data, and those that the operator lists. */
import { TIERS, type Point, type Tier } from "@hotel-invest/common";
import type { ForecastBrand, Premium } from "@hotel-invest/common/forecast";
import { memoised } from "../memo.ts";
import type { CityPrices } from "./prices/city-prices.ts";
import { anyChainPremium, chainPremium } from "./prices/price-at.ts";
import type { PriceFit } from "./prices/price-fit.ts";

export type BrandPolicy = Pick<
  ForecastBrand,
  "name" | "tier" | "franchiseFeeCents" | "feePerRoomCents" | "franchiseShare" | "minRooms"
>;

/** A file may call every second hotel a brand, and each report carries the list. */
const MOST_CHAINS = 400;

const toPlaces = (value: number, scale: number): number => Math.round(value * scale) / scale;

export const storedPremium = ({ effect, spread }: Premium): Premium => ({
  effect: toPlaces(effect, 1e4),
  spread: toPlaces(spread, 1e3),
});

const largestChains = memoised(({ table, counted }: PriceFit): string[] =>
  [...table.chains]
    .sort(
      ([nameA, a], [nameB, b]) => counted[b.family] - counted[a.family] || (nameA < nameB ? -1 : 1),
    )
    .slice(0, MOST_CHAINS)
    .map(([name]) => name),
);

export function brandChoices(
  { fit, levelCents }: CityPrices,
  pin: Point,
  policies: BrandPolicy[],
): ForecastBrand[] {
  const policyOf = new Map(policies.map((policy) => [policy.name, policy]));
  return [...new Set([...largestChains(fit), ...policyOf.keys()])].flatMap((name) => {
    const [chain, policy] = [fit.table.chains.get(name), policyOf.get(name)];
    const tier: Tier | null = policy?.tier ?? chain?.tier ?? null;
    if (tier === null || levelCents[TIERS.indexOf(tier)] === null) return [];
    const rank = TIERS.indexOf(tier);
    const pricedHotels = chain ? fit.counted[chain.family] : 0;
    const { effect, spread } = storedPremium(
      chain && pricedHotels > 0 ? chainPremium(fit, chain, rank, pin) : anyChainPremium(fit, rank),
    );
    const nearest = chain?.hotels.nearest(pin);
    return {
      name,
      tier,
      effect,
      spread,
      pricedHotels,
      franchiseFeeCents: policy?.franchiseFeeCents ?? null,
      feePerRoomCents: policy?.feePerRoomCents ?? null,
      franchiseShare: policy?.franchiseShare ?? null,
      minRooms: policy?.minRooms ?? null,
      nearest: nearest ? { name: nearest.item.name, km: toPlaces(nearest.km, 100) } : null,
    };
  });
}
