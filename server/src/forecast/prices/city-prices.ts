/** The national fit, as one city's pins use it. */
import { TIERS, type Bounds } from "@hotel-invest/common";
import { deviation, mean, range } from "d3-array";
import type { PriceFit } from "./price-fit.ts";
import { priceLayers, type PriceLayer } from "./price-layers.ts";

export interface CityPrices {
  fit: PriceFit;
  layers: PriceLayer[];
  /** Of the location effects at the city's hotels. Null if none has a price. */
  typical: { location: number; spread: number } | null;
  /** By rank, at a typical place. Null for a tier with no level. */
  levelCents: (number | null)[];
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
    levelCents: TIERS.map(
      (_, rank) => Math.round(Math.exp(fit.typicalLevel[rank] + location)) || null,
    ),
  };
}
