/** What each brand charges at an average place. With few hotels, a brand leans on its tier. */
import { NO_TIER, type Family } from "./price-table.ts";

/** Weighted means, one for each of several things. */
export class Means {
  readonly weights: Float64Array;
  readonly sums: Float64Array;

  constructor(count: number) {
    this.weights = new Float64Array(count);
    this.sums = new Float64Array(count);
  }

  add(at: number, weight: number, value: number): void {
    this.weights[at] += weight;
    this.sums[at] += weight * value;
  }

  /** The mean, with `prior` counted in at the weight `lean`. */
  leaning(at: number, lean: number, prior: number): number {
    const weight = this.weights[at] + lean;
    return weight > 0 ? (this.sums[at] + lean * prior) / weight : prior;
  }
}

/** All in logs of the price. */
export interface Levels {
  /** By family. */
  level: Float64Array;
  /** 1 ÷ the variance of `level`. */
  precision: Float64Array;
  /** From 1, down to 0 for a family that is clearly not of its tier, such as ¥50 "midscale" hostels. */
  belonging: Float64Array;
  /** By rank: the level of a typical family, and the variance among families. */
  tierLevel: number[];
  tierVariance: number[];
}

const byRank = (make: (rank: number) => number): number[] =>
  Array.from({ length: NO_TIER + 1 }, (_, rank) => make(rank));

// Where a fit starts, and what it leans on while it has little data. A hotel of unknown tier may
// be a hostel or a palace.
export const USUAL_TIER_VARIANCE = byRank((rank) => (rank === NO_TIER ? 0.7 : 0.25) ** 2);
const USUAL_SCATTER = 0.18 ** 2;
const UNKNOWN_KIND_SCATTER = 1;
const LEAN_FAMILIES = 5;
const LEAN_HOTELS = 15;

const [SURELY_IN_TIER, SURELY_NOT] = [Math.log(2.5), Math.log(4)];

const belongingAt = (gap: number): number =>
  Math.min(1, Math.max(0, (SURELY_NOT - Math.abs(gap)) / (SURELY_NOT - SURELY_IN_TIER)));

/** `prices` holds each family's prices less their location effects, weighted by 1 ÷ variance. */
export function fitLevels(
  families: Family[],
  prices: Means,
  tierVariance: number[],
  firstGuess: number[],
): Levels {
  const own = families.map((_, at) => prices.leaning(at, 0, 0));
  function tierMeans(shareOf: (family: number) => number, otherwise: number[]): number[] {
    const tiers = new Means(NO_TIER + 1);
    families.forEach(({ rank }, at) => {
      tiers.add(rank, shareOf(at) / (1 / prices.weights[at] + tierVariance[rank]), own[at]);
    });
    return byRank((rank) => tiers.leaning(rank, 0, otherwise[rank] ?? 0));
  }
  const rough = tierMeans(() => 1, []);
  const belonging = Float64Array.from(families, ({ rank }, at) =>
    rank === NO_TIER || prices.weights[at] === 0 ? 1 : belongingAt(own[at] - rough[rank]),
  );
  const tierLevel = tierMeans((at) => belonging[at], rough);

  const level = new Float64Array(families.length);
  const precision = new Float64Array(families.length);
  const gaps = new Means(NO_TIER + 1);
  families.forEach(({ rank }, at) => {
    // Pulled towards a tier that it is clearly not of, a family would find its own prices wild.
    const apart =
      rank === NO_TIER || prices.weights[at] === 0 ? 0 : firstGuess[at] - tierLevel[rank];
    const expected = tierLevel[rank] + apart * (1 - belongingAt(apart));
    level[at] = prices.leaning(at, 1 / tierVariance[rank], expected);
    precision[at] = prices.weights[at] + 1 / tierVariance[rank];
    const gap = (level[at] - tierLevel[rank]) ** 2 + 1 / precision[at];
    if (prices.weights[at] > 0) gaps.add(rank, belonging[at], gap);
  });
  return {
    level,
    precision,
    belonging,
    tierLevel,
    tierVariance: byRank((rank) => gaps.leaning(rank, LEAN_FAMILIES, USUAL_TIER_VARIANCE[rank])),
  };
}

const FEWEST_IN_TIER = 3;

/**
 * By rank, the level of a typical chain hotel, in which large brands count most. With few chain
 * hotels it is that of all the tier's hotels, and with few of those NaN.
 */
export function typicalLevels(
  families: Family[],
  { level, belonging }: Levels,
  counted: Int32Array,
): number[] {
  const [chains, all] = [new Means(NO_TIER + 1), new Means(NO_TIER + 1)];
  families.forEach(({ brand, rank }, at) => {
    all.add(rank, counted[at] * belonging[at], level[at]);
    if (brand !== null) chains.add(rank, counted[at] * belonging[at], level[at]);
  });
  return byRank(
    (rank) =>
      [chains, all].find(({ weights }) => weights[rank] >= FEWEST_IN_TIER)?.leaning(rank, 0, 0) ??
      NaN,
  );
}

/** The variance of hotels' prices around what their family and location explain. */
export interface Scatter {
  byFamily: Float64Array;
  byRank: number[];
  /** Of all hotels with a brand or a tier. */
  typical: number;
}

/** Some brands price all their hotels alike, and so say more about a location than others do. */
export function fitScatter(families: Family[], squaredErrors: Means): Scatter {
  const [all, tiers] = [new Means(1), new Means(NO_TIER + 1)];
  families.forEach(({ rank }, at) => {
    // With wild prices set aside, hotels of no brand or tier look more alike than they are.
    if (at === NO_TIER) return;
    all.add(0, squaredErrors.weights[at], squaredErrors.leaning(at, 0, 0));
    tiers.add(rank, squaredErrors.weights[at], squaredErrors.leaning(at, 0, 0));
  });
  const typical = all.leaning(0, LEAN_HOTELS, USUAL_SCATTER);
  const ofRank = byRank((rank) => tiers.leaning(rank, LEAN_HOTELS, typical));
  const byFamily = Float64Array.from(families, ({ rank }, at) =>
    at === NO_TIER ? UNKNOWN_KIND_SCATTER : squaredErrors.leaning(at, LEAN_HOTELS, ofRank[rank]),
  );
  return { byFamily, byRank: ofRank, typical };
}
