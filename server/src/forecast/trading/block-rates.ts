/** Occupancy, and the share of list price achieved, from the released figures of nearby blocks. */
import { TIERS } from "@hotel-invest/common";
import {
  ASSUMED_ACHIEVED_SHARE,
  ASSUMED_OCCUPANCY,
  relevance,
  type MarketRate,
} from "@hotel-invest/common/forecast";
import { mean, sum } from "d3-array";
import { Located } from "../../market/snapshot/point-index.ts";
import type { Block } from "../../market/snapshot/snapshot.ts";
import {
  BLOCK_SCALES,
  layerOf,
  nestedDoubt,
  nestedMean,
  nestedShares,
  type Layer,
} from "../layers.ts";

/** All that a forecast may know of a block. */
export type ReleasedBlock = Pick<Block, "lat" | "lng" | "tier" | "recent">;

const RATES = {
  occupancy: { firstPair: 0, assumed: ASSUMED_OCCUPANCY },
  achievedShare: { firstPair: TIERS.length, assumed: ASSUMED_ACHIEVED_SHARE },
};
type Rate = keyof typeof RATES;

/** Fewer months are a season, and not a year. */
const YEAR_MONTHS = 11;
/** A tier's figure for the city leans on that of all tiers, as on this many blocks. */
const TIER_LEAN = 0.5;
/** How far a block's rate lies from its neighbourhood's: an assumption. */
const BLOCK_ERROR = 0.04;
const MOST_ASSUMED = 0.2;

/** For each tier; null if no block gives it. */
export type CityRates = Record<Rate, number[] | null>;

export interface BlockRates {
  city: CityRates;
  layers: Layer[];
}

export const hasYear = ({ recent }: ReleasedBlock): boolean => (recent?.months ?? 0) >= YEAR_MONTHS;

function tierMeans(blocks: ReleasedBlock[], rate: Rate): number[] | null {
  const overall = mean(blocks, ({ recent }) => recent?.[rate]);
  if (overall === undefined) return null;
  return TIERS.map((tier) => {
    const own = blocks.flatMap((block) =>
      block.tier === tier ? (block.recent?.[rate] ?? []) : [],
    );
    return (sum(own) + TIER_LEAN * overall) / (own.length + TIER_LEAN);
  });
}

/** A block speaks for another tier too, once the city's gap between the two is allowed for. */
function pairsOf({ tier: own, recent }: ReleasedBlock, rate: Rate, city: CityRates): number[] {
  const [value, means] = [recent?.[rate] ?? null, city[rate]];
  const pairs = Array<number>(2 * TIERS.length).fill(0);
  if (value === null || means === null) return pairs;
  TIERS.forEach((tier, rank) => {
    const weight = relevance(tier, own);
    pairs[2 * rank] = weight;
    pairs[2 * rank + 1] = weight * (value + means[rank] - means[TIERS.indexOf(own)]);
  });
  return pairs;
}

/** Of one city. Blocks weigh alike, so no weight depends on nights sold or on who reported. */
export function blockRates(blocks: ReleasedBlock[]): BlockRates {
  const points = new Located(blocks.filter(hasYear));
  const city = {
    occupancy: tierMeans(points.items, "occupancy"),
    achievedShare: tierMeans(points.items, "achievedShare"),
  };
  const layer = layerOf(BLOCK_SCALES[0], points, (block, into, at) => {
    into.set(pairsOf(block, "occupancy", city), at + 2 * RATES.occupancy.firstPair);
    into.set(pairsOf(block, "achievedShare", city), at + 2 * RATES.achievedShare.firstPair);
  });
  return { city, layers: BLOCK_SCALES.map(({ reachKm, first }) => ({ ...layer, reachKm, first })) };
}

export function rateAt(city: CityRates, sums: Float64Array, rate: Rate, rank: number): number {
  // A scan asks this for every cell and tier, and looking a key up would take most of the time.
  const isOccupancy = rate === "occupancy";
  const { firstPair, assumed } = isOccupancy ? RATES.occupancy : RATES.achievedShare;
  const means = isOccupancy ? city.occupancy : city.achievedShare;
  const value = nestedMean(
    sums,
    BLOCK_SCALES,
    firstPair + rank,
    means ? means[rank] : assumed.value,
  );
  return Math.max(0, isOccupancy ? Math.min(1, value) : value);
}

/** In a city with no blocks, those over its border are the source if they leave little to assume. */
export function marketRate(
  city: CityRates,
  sums: Float64Array,
  rate: Rate,
  rank: number,
): MarketRate {
  const { firstPair, assumed } = RATES[rate];
  const assumedShare = city[rate] ? 0 : nestedShares(sums, BLOCK_SCALES, firstPair + rank).prior;
  const measured = BLOCK_ERROR * Math.sqrt(nestedDoubt(sums, BLOCK_SCALES, firstPair + rank));
  return {
    value: rateAt(city, sums, rate, rank),
    source: assumedShare > MOST_ASSUMED ? "assumed" : "blocks",
    error: assumedShare * assumed.error + (1 - assumedShare) * measured,
  };
}
