/** The brands that a report offers: every chain in the data, and those that the operator lists. */
import { TIERS, type Point } from "@hotel-invest/common";
import {
  brandColumns,
  type BrandColumns,
  type ForecastBrand,
  type Premium,
} from "@hotel-invest/common/forecast";
import { memoised } from "../memo.ts";
import { chainPremium } from "./prices/price-at.ts";
import type { PriceFit } from "./prices/price-fit.ts";
import { nameOf, type Chain } from "./prices/price-table.ts";
import { regionAround } from "./prices/regional-chains.ts";

export type BrandPolicy = Pick<
  ForecastBrand,
  "name" | "tier" | "franchiseFeeCents" | "feePerRoomCents" | "franchiseShare" | "minRooms"
>;

/** A file may call every second hotel a brand, and each report carries the list. */
const MOST_CHAINS = 600;
/** Names take room, so only the largest brands of the region have their nearest hotel's. */
const MOST_NAMED = 80;

const toPlaces = (value: number, scale: number): number => Math.round(value * scale) / scale + 0;

export const storedPremium = ({ effect, spread }: Premium): Premium => ({
  effect: toPlaces(effect, 1e3),
  spread: toPlaces(spread, 1e3),
});

function nationalBrands(fit: PriceFit, policies: BrandPolicy[]): ForecastBrand[] {
  const policyOf = new Map(policies.map((policy) => [policy.name, policy]));
  const names = new Set([...policyOf.keys(), ...[...fit.table.chains.keys()].sort()]);
  return [...names]
    .flatMap((name) => {
      const [chain, policy] = [fit.table.chains.get(name), policyOf.get(name)];
      const tier = policy?.tier ?? chain?.tier;
      if (!tier || Number.isNaN(fit.typicalLevel[TIERS.indexOf(tier)])) return [];
      return {
        ...{ franchiseFeeCents: null, feePerRoomCents: null, franchiseShare: null, minRooms: null },
        ...policy,
        ...storedPremium(chainPremium(fit, chain, TIERS.indexOf(tier))),
        name,
        tier,
        pricedHotels: chain ? fit.counted[chain.family] : 0,
        nearestKm: null,
        nearestName: null,
      };
    })
    .sort((a, b) => b.pricedHotels - a.pricedHotels)
    .filter(({ name }, at) => at < MOST_CHAINS || policyOf.has(name));
}

const nationalChoices = memoised((fit: PriceFit) =>
  memoised((policies: BrandPolicy[]) => {
    const columns = brandColumns(nationalBrands(fit, policies));
    return { columns, chains: columns.name.map((name) => fit.table.chains.get(name)) };
  }),
);

export function brandChoices(fit: PriceFit, pin: Point, policies: BrandPolicy[]): BrandColumns {
  const { columns, chains } = nationalChoices(fit)(policies);
  const region = regionAround(fit, pin);
  const inRegion = (chain: Chain): boolean => region.nearestKm[chain.family] < Infinity;
  function nearestKm(chain: Chain): number | null {
    const km = inRegion(chain) ? region.nearestKm[chain.family] : chain.hotels.nearest(pin)?.km;
    return km === undefined ? null : toPlaces(km, km < 10 ? 10 : 1);
  }
  let named = 0;
  return {
    ...columns,
    effect: chains.map((chain, at) =>
      toPlaces(columns.effect[at] + (chain ? region.effect[chain.family] : 0), 1e3),
    ),
    nearestKm: chains.map((chain) => (chain ? nearestKm(chain) : null)),
    nearestName: chains.map((chain) =>
      chain && inRegion(chain) && named++ < MOST_NAMED
        ? nameOf(fit.table, region.nearestRow[chain.family])
        : null,
    ),
  };
}
