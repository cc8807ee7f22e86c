/** Fictional market data on the real geography, the same for the same options and month. */
import { monthAt, yearOf } from "@hotel-invest/common";
import type { Database } from "../../db/database.ts";
import { loadGeography } from "../load-geography.ts";
import { sum, sumBy } from "../../statistics.ts";
import { setHotelsComplete } from "../store/complete-cities.ts";
import { loadMarket } from "../store/load-market.ts";
import type { MarketLoader } from "../store/rows.ts";
import { brandRows, inventBrands } from "./brands.ts";
import { companiesOf } from "./companies.ts";
import { guestsOf, originsOf } from "./guests.ts";
import { anchoredCount, inventHotels, type Setting } from "./hotels.ts";
import { placesOf } from "./places.ts";
import { populationOf } from "./population.ts";
import { SampleCity } from "./sample-city.ts";
import { costsOf, monthsOf, seasonsOf } from "./trading.ts";

export interface SampleOptions {
  /** 1 gives 50,000 hotels, and 7 the country's 350,000 with a million companies. */
  scale?: number;
  months?: number;
  /** The share of hotels that are written. Blocks are formed after it reaches 1. */
  onProgress?(share: number): void;
}

const HOTELS_AT_SCALE_1 = 50_000;
const COMPANIES_PER_HOTEL = 3.13;
/** 三沙 is reefs, with no hotel market to imagine. */
const LEFT_OUT = "460300";

/** How many hotels each city gets besides its anchored ones, so that the total fits the scale. */
function shareOut(towns: SampleCity[], scale: number): number[] {
  const anchored = sumBy(towns, anchoredCount);
  const weights = towns.map(
    ({ grade }) => grade.hotels + grade.hotelsPerScale * Math.max(0, scale - 1),
  );
  const perWeight = Math.max(0, HOTELS_AT_SCALE_1 * scale - anchored) / sum(weights);
  return weights.map((weight) => Math.round(weight * perWeight));
}

interface CityPlan {
  town: SampleCity;
  origins: Record<string, number>;
  scattered: number;
}

async function loadCity(loader: MarketLoader, setting: Setting, plan: CityPlan): Promise<void> {
  const { town, origins, scattered } = plan;
  const lastFullYear = yearOf(setting.lastMonth + 1) - 1;
  const seasons = seasonsOf(town, setting);
  const invented = inventHotels(town, setting, scattered);
  const histories = invented.map((hotel) => monthsOf(town, hotel, seasons));
  const ids = await loader.addHotels(
    invented.map(({ row }, at) => ({ ...row, listPrice: histories[at].at(-1)?.listPrice ?? null })),
  );
  const traded = invented.map((hotel, at) => ({
    hotel: { ...hotel, id: ids[at] },
    months: histories[at].map((month) => Object.assign(month, { hotelId: ids[at] })),
  }));
  const reporting = traded.filter(({ hotel }) => hotel.reports);
  await loader.add(
    "hotel_months",
    traded.flatMap(({ months }) => months),
  );
  await loader.add(
    "costs",
    reporting.flatMap(({ hotel, months }) => costsOf(town, hotel, months)),
  );
  await loader.add(
    "guests",
    reporting.flatMap(({ hotel }) => [...guestsOf(town, hotel, origins, lastFullYear)]),
  );
  await loader.add("population", populationOf(town, lastFullYear));
  await loader.add("places", placesOf(town, scattered));
  await loader.add("companies", companiesOf(town, scattered * COMPANIES_PER_HOTEL));
}

/** All or nothing, into a database with no market data. */
export async function loadMarketSample(db: Database, options: SampleOptions = {}): Promise<void> {
  const { scale = 1, months = 26, onProgress } = options;
  const geography = await loadGeography(db);
  const lastMonth = monthAt(new Date()) - 1;
  const setting = { brands: inventBrands(), firstMonth: lastMonth - months + 1, lastMonth };
  const towns = geography.cities
    .filter(({ code }) => code !== LEFT_OUT)
    .map((city) => new SampleCity(city, geography));
  const shares = shareOut(towns, scale);
  const sizes = towns.map((town, at) => anchoredCount(town) + shares[at]);
  const total = sum(sizes);

  await loadMarket(db, { sample: true, source: "Sample data", asOf: lastMonth }, async (loader) => {
    let written = 0;
    for (const [at, town] of towns.entries()) {
      await loadCity(loader, setting, {
        town,
        origins: originsOf(town, towns),
        scattered: shares[at],
      });
      onProgress?.((written += sizes[at]) / total);
    }
    await loader.add("brands", brandRows(Object.values(setting.brands).flat()));
  });
  await setHotelsComplete(
    db,
    towns.map(({ city }) => city.code),
    true,
  );
}
