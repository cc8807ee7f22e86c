/** Forecasts hotels and blocks that the fit was not shown, a tenth of them at a time. */
import { TIERS } from "@hotel-invest/common";
import { RANGE_DEVIATIONS, type Accuracy } from "@hotel-invest/common/forecast";
import { provinceCodeOf } from "@hotel-invest/common/geo";
import { mean, range } from "d3-array";
import { randomLcg } from "d3-random";
import { rememberFor } from "../memo.ts";
import { pacer } from "../pacer.ts";
import { groupBy, median } from "../statistics.ts";
import { gather } from "./layers.ts";
import { chainPremium, hasPrices, locationAt, locationSpread } from "./prices/price-at.ts";
import { fitterOf, type PriceFit } from "./prices/price-fit.ts";
import { priceLayers } from "./prices/price-layers.ts";
import { tabulate, type PriceTable, type TableHotel } from "./prices/price-table.ts";
import { regionalEffect } from "./prices/regional-chains.ts";
import { blockRates, hasYear, rateAt, type ReleasedBlock } from "./trading/block-rates.ts";

const FOLDS = 10;
const REGION_HOTELS = 15_000;
const BASELINE_KM = 3;
const BASELINE_HOTELS = 3;

export interface Folds {
  table: PriceTable;
  /** By hotel. */
  foldOf: Uint8Array;
}

/** The same data is always dealt the same way, so every process quotes the same errors. */
function dealFolds(count: number): Uint8Array {
  const random = randomLcg(0.5);
  return new Uint8Array(count).map(() => random() * FOLDS);
}

/**
 * Ten more fits of a whole country would keep a report waiting for seconds. So much data is tested
 * a few provinces at a time. Such a fit knows less than the real one, so it does not flatter it.
 */
export function testRegions({ cities, hotels }: PriceTable): string[][] {
  const regions: string[][] = [[]];
  let [start, province] = [0, ""];
  for (const [cityCode, { from }] of cities) {
    const bothLarge = Math.min(from - start, hotels.length - from) >= REGION_HOTELS;
    if (bothLarge && provinceCodeOf(cityCode) !== province) {
      regions.push([]);
      start = from;
    }
    province = provinceCodeOf(cityCode);
    regions[regions.length - 1].push(cityCode);
  }
  return regions;
}

export async function foldsOf(country: PriceTable, region: string[]): Promise<Folds> {
  const table = await tabulate(
    [...country.cities]
      .filter(([code]) => region.includes(code))
      .map(([code, { hotels, names }]) => [
        code,
        { names, hotels: hotels.items.map((hotel) => ({ ...hotel })) },
      ]),
  );
  return { table, foldOf: dealFolds(table.hotels.length) };
}

/** Each is of the whole table, less one fold. */
const fitsOf = rememberFor(async ({ table, foldOf }: Folds) => {
  const fitter = await fitterOf(table);
  const fits: PriceFit[] = [];
  for (const fold of range(FOLDS)) fits.push(await fitter((row) => foldOf[row] === fold));
  return fits;
});

export interface PriceTrial {
  /** In the folds' table. */
  row: number;
  /** |forecast − price| ÷ price. */
  error: number;
  inRange: boolean;
}

const errorOf = (forecast: number, { price }: TableHotel): number =>
  Math.abs(forecast / (price ?? NaN) - 1);

/** Null where a report would have had no forecast. */
function trialOf(fit: PriceFit, hotel: TableHotel, sums: Float64Array): PriceTrial | null {
  const chain = fit.table.chains.get(hotel.brand ?? "");
  if (!chain?.tier || !hasPrices(sums)) return null;
  // Its own price would be all that told the forecast its tier.
  if (hotel.tierFromPrice && fit.counted[chain.family] === 0) return null;
  const rank = TIERS.indexOf(chain.tier);
  const premium = chainPremium(fit, chain, rank);
  const forecast =
    fit.typicalLevel[rank] +
    premium.effect +
    regionalEffect(fit, chain, hotel) +
    locationAt(fit, sums, rank);
  if (Number.isNaN(forecast)) return null;
  const reach = RANGE_DEVIATIONS * Math.hypot(premium.spread, locationSpread(fit, sums, rank));
  const inRange = Math.abs(forecast - fit.table.logPrice[hotel.row]) <= reach;
  return { row: hotel.row, error: errorOf(Math.exp(forecast), hotel), inRange };
}

/** Of a city's priced chain hotels. */
export async function priceTrials(folds: Folds, cityCode: string): Promise<PriceTrial[]> {
  const { table, foldOf } = folds;
  const city = table.cities.get(cityCode);
  if (!city) return [];
  const fits = await fitsOf(folds);
  const pace = pacer();
  const trials: (PriceTrial | null)[] = [];
  const scored = city.hotels.items.filter(({ brand, price }) => brand !== null && price);
  for (const [fold, heldOut] of groupBy(scored, ({ row }) => foldOf[row])) {
    const layers = await priceLayers(fits[fold], city.bounds);
    for (const hotel of heldOut) {
      trials.push(trialOf(fits[fold], hotel, gather(layers, hotel)));
      await pace();
    }
  }
  return trials.filter((trial) => trial !== null);
}

export const accuracyOf = (trials: PriceTrial[]): Accuracy => ({
  hotels: trials.length,
  medianError: trials.length > 0 ? median(trials.map(({ error }) => error)) : 0,
  rangeCoverage: mean(trials, ({ inRange }) => Number(inRange)) ?? 0,
});

/** The errors of the plain way: the tier's median within 3 km, or the city's where that has too few. */
export async function baselineErrors(
  { table, foldOf }: Folds,
  trials: PriceTrial[],
): Promise<number[]> {
  const pace = pacer();
  const errors: number[] = [];
  for (const trial of trials) {
    const hotel = table.hotels[trial.row];
    const { hotels } = table.cityRows[table.city[hotel.row]];
    const isPeer = ({ tier, tierFromPrice, price, row }: TableHotel): boolean =>
      tier === hotel.tier && !tierFromPrice && price !== null && foldOf[row] !== foldOf[hotel.row];
    const near = hotels.within(hotel, BASELINE_KM).filter(isPeer);
    const peers = near.length >= BASELINE_HOTELS ? near : hotels.items.filter(isPeer);
    if (peers.length > 0) errors.push(errorOf(median(peers.map(({ price }) => price ?? 0)), hotel));
    await pace();
  }
  return errors;
}

/** In shares of occupancy: the forecast's error, and that of the tier's mean for the city. */
export interface BlockTrial {
  error: number;
  baselineError: number;
}

/** Whole blocks are held out, since no hotel's own occupancy is known here. */
export async function blockTrials(blocks: ReleasedBlock[]): Promise<BlockTrial[]> {
  const pace = pacer();
  const scored = blocks.filter(hasYear);
  const foldOf = dealFolds(scored.length);
  const trials: BlockTrial[] = [];
  for (const fold of new Set(foldOf)) {
    const { city, layers } = blockRates(scored.filter((_, at) => foldOf[at] !== fold));
    for (const block of scored.filter((_, at) => foldOf[at] === fold)) {
      if (!city.occupancy || !block.recent) continue;
      const rank = TIERS.indexOf(block.tier);
      const forecast = rateAt(city, gather(layers, block), "occupancy", rank);
      trials.push({
        error: Math.abs(forecast - block.recent.occupancy),
        baselineError: Math.abs(city.occupancy[rank] - block.recent.occupancy),
      });
    }
    await pace();
  }
  return trials;
}
