/** What a fit says of prices at one point, from the sums gathered there. All are logs. */
import { ASSUMED_INDEPENDENT_EFFECT, type Premium } from "@hotel-invest/common/forecast";
import { HOTEL_COUNT, nestedDoubt, nestedMean, PRICE_SCALES } from "../layers.ts";
import { DENSITY_SCALE, densityOf, type PriceFit } from "./price-fit.ts";
import type { Chain } from "./price-table.ts";

const [WIDEST] = PRICE_SCALES;

/** With no price in reach, the country's average would pass for a forecast of this place. */
export const hasPrices = (sums: Float64Array): boolean => sums[WIDEST.first + HOTEL_COUNT] >= 1;

export function densityEffect(fit: PriceFit, sums: Float64Array): number {
  const nearby = sums[PRICE_SCALES[DENSITY_SCALE].first + HOTEL_COUNT];
  return fit.densitySlope * (densityOf(nearby) - fit.meanDensity);
}

export const locationAt = (fit: PriceFit, sums: Float64Array, rank: number): number =>
  nestedMean(sums, PRICE_SCALES, rank, 0) + densityEffect(fit, sums);

export const locationSpread = (fit: PriceFit, sums: Float64Array, rank: number): number =>
  fit.rangeScale * Math.sqrt(fit.scatter.typical * nestedDoubt(sums, PRICE_SCALES, rank));

export const anyChainPremium = (fit: PriceFit, rank: number): Premium => ({
  effect: 0,
  spread: fit.rangeScale * Math.sqrt(fit.scatter.byRank[rank] + fit.levels.tierVariance[rank]),
});

export const otherChainPremium = (fit: PriceFit, rank: number): Premium => ({
  ...anyChainPremium(fit, rank),
  effect: fit.levels.tierLevel[rank] - fit.typicalLevel[rank],
});

const familyPremium = (
  { levels, typicalLevel, scatter, rangeScale }: PriceFit,
  family: number,
  rank: number,
): Premium => ({
  effect: levels.level[family] - typicalLevel[rank],
  spread: rangeScale * Math.sqrt(scatter.byFamily[family] + 1 / levels.precision[family]),
});

/** The assumed discount counts as far as the tier's independents leave their level open. */
export function independentPremium(fit: PriceFit, rank: number): Premium {
  const { effect, spread } = familyPremium(fit, rank, rank);
  const open = 1 / (fit.levels.tierVariance[rank] * fit.levels.precision[rank]);
  return { effect: effect + open * ASSUMED_INDEPENDENT_EFFECT, spread };
}

export const chainPremium = (fit: PriceFit, chain: Chain | undefined, rank: number): Premium =>
  chain && fit.counted[chain.family] > 0
    ? familyPremium(fit, chain.family, rank)
    : otherChainPremium(fit, rank);
