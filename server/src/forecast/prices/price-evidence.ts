/** Takes a pin's location effect apart into the hotels that weigh most, and all the rest. */
import { boundsAround, byTier, distanceKm, TIERS, type Point } from "@hotel-invest/common";
import {
  meanResidual,
  nearness,
  type EvidenceHotel,
  type TierForecast,
} from "@hotel-invest/common/forecast";
import { sum } from "d3-array";
import { valueAt } from "../../statistics.ts";
import { HOTEL_COUNT, nestedMean, nestedShares, PRICE_SCALES } from "../layers.ts";
import type { CityPrices } from "./city-prices.ts";
import { densityEffect, locationAt } from "./price-at.ts";
import { citiesIn, poolKey, RELEVANCE } from "./price-layers.ts";
import { nameOf } from "./price-table.ts";

/** For each tier. Their lists overlap, so a report holds some thirty. */
const HOTELS_A_TIER = 20;

export type TierEvidence = Pick<TierForecast, "rest" | "scales" | "centrality">;

export interface PriceEvidence {
  hotels: EvidenceHotel[];
  /** `tierCents` is the tier's level in the city. */
  ofTier(rank: number, tierCents: number): TierEvidence;
}

/** For each tier, what a unit of weight counts for at each scale. */
type Shares = number[][];

const toDigits = (value: number): number => Number(value.toPrecision(4));

/** Looks no farther than the finest scale that holds plenty of hotels. */
function heaviestRows(
  { fit }: CityPrices,
  pin: Point,
  sums: Float64Array,
  shares: Shares,
): number[] {
  const { table, weight } = fit;
  const { reachKm } =
    PRICE_SCALES.findLast(({ first }) => sums[first + HOTEL_COUNT] >= 2 * HOTELS_A_TIER) ??
    PRICE_SCALES[0];
  const candidates: number[] = [];
  const weights = TIERS.map((): number[] => []);
  const near = PRICE_SCALES.map(() => 0);
  for (const { hotels, from } of citiesIn(table, boundsAround(pin, reachKm))) {
    hotels.index.visit(pin, reachKm, (at, km) => {
      const row = from + at;
      if (weight[row] === 0) return;
      candidates.push(row);
      for (let scale = 0; scale < near.length; scale++) {
        near[scale] = nearness(km, PRICE_SCALES[scale].reachKm);
      }
      for (let rank = 0; rank < TIERS.length; rank++) {
        weights[rank].push(weightOf(fit, row, near, shares, rank));
      }
    });
  }
  if (candidates.length <= HOTELS_A_TIER) return candidates;
  const heaviest = weights.flatMap((own) => {
    const runnerUp = valueAt([...own], own.length - HOTELS_A_TIER - 1);
    return candidates.filter((_, at) => own[at] > runnerUp);
  });
  return [...new Set(heaviest)];
}

function weightOf(
  { table, weight }: CityPrices["fit"],
  row: number,
  near: number[],
  shares: Shares,
  rank: number,
): number {
  let share = 0;
  for (let scale = 0; scale < near.length; scale++) share += near[scale] * shares[rank][scale];
  return share * weight[row] * RELEVANCE[table.families[table.family[row]].rank][rank];
}

export function priceEvidence(prices: CityPrices, pin: Point, sums: Float64Array): PriceEvidence {
  const { fit, layers } = prices;
  const { table, levels } = fit;
  const typical = prices.typical?.location ?? 0;
  const shares = TIERS.map((_, rank) => nestedShares(sums, PRICE_SCALES, rank).perWeight);

  const named = heaviestRows(prices, pin, sums, shares).map((row) => {
    const { brand, rooms, lat, lng, price } = table.hotels[row];
    const near = layers.map(({ pools, reachKm }) => {
      const pool = pools.get(poolKey(table, row, reachKm));
      return pool ? nearness(distanceKm(pin, pool), reachKm) : 0;
    });
    const exact = TIERS.map((_, rank) => weightOf(fit, row, near, shares, rank));
    const hotel: EvidenceHotel = {
      name: nameOf(table, row),
      brand,
      tier: TIERS[table.families[table.family[row]].rank] ?? null,
      rooms,
      lat,
      lng,
      km: Number(distanceKm(pin, { lat, lng }).toFixed(3)),
      priceCents: price ?? 0,
      levelCents: Math.round(Math.exp(levels.level[table.family[row]] + typical)),
      weights: byTier((_, rank) => toDigits(exact[rank])),
    };
    return { hotel, exact, residual: fit.residual[row] };
  });
  const hotels = named.map(({ hotel }) => hotel).sort((a, b) => a.km - b.km);

  function ofTier(rank: number, tierCents: number): TierEvidence {
    const weight = Math.max(1e-9, 1 - sum(named, ({ exact }) => exact[rank]));
    const unnamed =
      nestedMean(sums, PRICE_SCALES, rank, 0) -
      sum(named, ({ exact, residual }) => exact[rank] * residual);
    const rest = {
      weight: toDigits(weight),
      mean: toDigits(unnamed / weight + densityEffect(fit, sums) - typical),
    };
    const shown = hotels.map(({ priceCents, levelCents, weights }) => ({
      priceCents,
      levelCents,
      weight: weights[TIERS[rank]],
    }));
    const location = fit.typicalLevel[rank] + locationAt(fit, sums, rank) - Math.log(tierCents);
    return {
      rest,
      scales: PRICE_SCALES.map(({ reachKm }, at) => ({
        reachKm,
        weight: toDigits(shares[rank][at]),
      })),
      centrality: location - meanResidual(rest, shown),
    };
  }
  return { hotels, ofTier };
}
