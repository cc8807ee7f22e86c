/** The national fit, as one city's pins use it. */
import { TIERS, type Bounds } from "@hotel-invest/common";
import { deviation, mean, range, sum } from "d3-array";
import type { PriceFit } from "./price-fit.ts";
import { priceLayers, type PriceLayer } from "./price-layers.ts";

/** In the whole country. Fewer prices give a tier no level. */
const FEWEST_IN_TIER = 3;

export interface CityPrices {
  fit: PriceFit;
  layers: PriceLayer[];
  /** Of the location effects at the city's hotels. Null if none has a price. */
  typical: { location: number; spread: number } | null;
  /** By rank, at a typical place. Null for a tier with no level. */
  levelCents: (number | null)[];
}

export function hasLevel({ table, counted }: PriceFit, rank: number): boolean {
  const inTier = sum(table.families, (family, at) => (family.rank === rank ? counted[at] : 0));
  return inTier >= FEWEST_IN_TIER;
}

export async function cityPrices(
  fit: PriceFit,
  cityCode: string,
  bounds: Bounds,
): Promise<CityPrices> {
  const { table, levels, weight, error } = fit;
  const { from = 0, to = 0 } = table.cities.get(cityCode) ?? {};
  const locations = range(from, to)
    .filter((row) => weight[row] > 0)
    .map((row) => table.logPrice[row] - levels.level[table.family[row]] - error[row]);
  const location = mean(locations) ?? 0;
  return {
    fit,
    layers: await priceLayers(fit, bounds),
    typical: locations.length > 0 ? { location, spread: deviation(locations) ?? 0 } : null,
    levelCents: TIERS.map((_, rank) =>
      hasLevel(fit, rank) ? Math.round(Math.exp(levels.tierLevel[rank] + location)) : null,
    ),
  };
}
