/** What a process keeps of the forecast. Each market version is fitted once. */
import type { Bounds } from "@hotel-invest/common";
import { LRUCache } from "lru-cache";
import type { Database } from "../db/database.ts";
import { snapshotsTouching, type MarketView } from "../market/market.ts";
import type { CitySnapshot } from "../market/snapshot/snapshot.ts";
import { rememberFor } from "../memo.ts";
import {
  baselineErrors,
  foldsOf,
  priceTrials,
  testRegions,
  type Folds,
  type PriceTrial,
} from "./backtest.ts";
import { widened } from "./bounds.ts";
import { forecasterFrom, type Forecaster } from "./forecaster.ts";
import { keptResults } from "./kept-results.ts";
import { BLOCK_SCALES, ROOMS_SLOT } from "./layers.ts";
import { citiesHotels } from "./load-prices.ts";
import { cityPrices, type CityPrices } from "./prices/city-prices.ts";
import { fitterOf, type PriceFit } from "./prices/price-fit.ts";
import { tabulate } from "./prices/price-table.ts";

/** A pin or a hotel this far outside a city's outline is snapped into it. */
const SNAP_KM = 1;
const TRADING_REACH_KM = Math.max(BLOCK_SCALES[0].reachKm, ROOMS_SLOT.reachKm);
const CITIES_KEPT = 60;
const REGIONS_KEPT = 4;

export interface PriceModel {
  fit: PriceFit;
  pricesIn(cityCode: string): Promise<CityPrices>;
  trialsIn(cityCode: string): Promise<PriceTrial[]>;
  baselineIn(cityCode: string): Promise<number[]>;
}

function byCity<Value extends object>(
  max: number,
  make: (cityCode: string) => Promise<Value>,
): (cityCode: string) => Promise<Value> {
  const cache = new LRUCache<string, Value>({ max, ignoreFetchAbort: true, fetchMethod: make });
  return (cityCode) => cache.forceFetch(cityCode);
}

export const priceTableOf = rememberFor((view: MarketView, db: Database) =>
  tabulate(citiesHotels(view, db)),
);

export const priceModelOf = rememberFor(
  async (view: MarketView, db: Database): Promise<PriceModel> => {
    const table = await priceTableOf(view, db);
    const kept = keptResults(db, table);
    const fitted = await kept("fit", async () => {
      const fitter = await fitterOf(table);
      return { ...(await fitter()), table: null };
    });
    const fit = { ...fitted, table };
    const regions = testRegions(table);
    const regionOf = (cityCode: string): string[] =>
      regions.find((region) => region.includes(cityCode)) ?? [cityCode];
    const regionFolds = byCity(REGIONS_KEPT, (first) => foldsOf(table, regionOf(first)));
    const foldsAround = (cityCode: string): Promise<Folds> => regionFolds(regionOf(cityCode)[0]);
    const trialsIn = byCity(view.geography.cities.length, (cityCode) =>
      kept(`trials ${cityCode}`, async () => priceTrials(await foldsAround(cityCode), cityCode)),
    );
    return {
      fit,
      pricesIn: byCity(CITIES_KEPT, (cityCode) => {
        const city = view.geography.city(cityCode);
        if (!city) throw new Error(`No city has the code ${cityCode}`);
        return cityPrices(fit, cityCode, widened(city.bounds, SNAP_KM));
      }),
      trialsIn,
      baselineIn: (cityCode) =>
        kept(`baseline ${cityCode}`, async () =>
          baselineErrors(await foldsAround(cityCode), await trialsIn(cityCode)),
        ),
    };
  },
);

export const snapshotsInReach = (view: MarketView, bounds: Bounds): Promise<CitySnapshot[]> =>
  snapshotsTouching(view, widened(bounds, TRADING_REACH_KM + SNAP_KM));

/** For points of one city that lie within `bounds`. */
export async function forecasterOf(
  db: Database,
  view: MarketView,
  cityCode: string,
  bounds: Bounds,
): Promise<Forecaster> {
  const [model, city, snapshots] = await Promise.all([
    priceModelOf(view, db),
    view.snapshot(cityCode),
    snapshotsInReach(view, bounds),
  ]);
  return forecasterFrom(await model.pricesIn(cityCode), city, snapshots);
}
