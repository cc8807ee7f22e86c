import type { ScanBrand } from "@hotel-invest/common/scan";
import { greatest } from "d3-array";
import { isComing } from "../evaluation/groups/pipeline.ts";
import type { CitySnapshot } from "../market/snapshot/snapshot.ts";
import { groupBy } from "../statistics.ts";

// Ten metres is near enough, and keeps a large city's report small.
const rough = (degrees: number): number => Math.round(degrees * 1e4) / 1e4;

/** Where each chain already is, so that the phone can hide those areas offline. */
export function brandsOf({ hotels, others }: CitySnapshot): ScanBrand[] {
  const byBrand = groupBy(
    [...hotels.items, ...others.items.filter(isComing)],
    ({ brand }) => brand,
  );
  return [...byBrand]
    .flatMap(([name, own]): ScanBrand[] => {
      if (name === null) return [];
      const byTier = groupBy(own, ({ tier }) => tier);
      byTier.delete(null);
      const tier = greatest(byTier, ([, { length }]) => length)?.[0] ?? null;
      return [{ name, tier, hotels: own.map(({ lat, lng }) => [rough(lat), rough(lng)]) }];
    })
    .sort((a, b) => b.hotels.length - a.hotels.length);
}
