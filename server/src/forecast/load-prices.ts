/** Reads every open hotel in the country, with its public price. */
import { Readable } from "node:stream";
import type { Tier } from "@hotel-invest/common";
import { sql } from "drizzle-orm";
import { queryRows, type Database } from "../db/database.ts";
import { hotelIsOpen, hotels } from "../market/market.table.ts";
import type { MarketView } from "../market/market.ts";
import type { CityHotels, TableHotel } from "./prices/price-table.ts";

/** Where each of a hotel's numbers starts, and the bytes that they take together. */
const [LAT, LNG, PRICE, ROOMS, TIER_FROM_PRICE, WIDTH] = [0, 8, 16, 20, 24, 25];

interface Columns {
  /** Null if the city has no hotel. */
  names: string[] | null;
  brands: (string | null)[];
  tiers: (Tier | null)[];
  numbers: Buffer;
}

/** As columns, with the numbers in binary: writing and parsing rows of text took most of the time. */
async function listedHotels(db: Database, cityCode: string): Promise<TableHotel[]> {
  const [{ names, brands, tiers, numbers }] = await queryRows<Columns>(
    db,
    sql`select to_json(array_agg(name)) as names, to_json(array_agg(brand)) as brands,
        to_json(array_agg(tier)) as tiers,
        string_agg(
          float8send(lat) || float8send(lng) || int4send(coalesce(list_price, 0))
            || int4send(coalesce(rooms, 0)) || boolsend(tier_origin is not distinct from 'price'),
          ''::bytea
        ) as numbers
      from (
        select name, brand, tier, tier_origin, lat, lng, list_price, rooms from ${hotels}
        where city_code = ${cityCode} and ${hotelIsOpen} and kind is distinct from 'homestay'
        order by lat, lng, list_price
      ) listed`,
  );
  return (names ?? []).map((name, row) => ({
    name,
    lat: numbers.readDoubleBE(row * WIDTH + LAT),
    lng: numbers.readDoubleBE(row * WIDTH + LNG),
    brand: brands[row],
    tier: tiers[row],
    tierFromPrice: numbers[row * WIDTH + TIER_FROM_PRICE] === 1,
    rooms: numbers.readInt32BE(row * WIDTH + ROOMS) || null,
    price: numbers.readInt32BE(row * WIDTH + PRICE) || null,
    row: 0,
  }));
}

/** In the order of their codes. The database reads one city while this process lays out another. */
export const citiesHotels = (view: MarketView, db: Database): AsyncIterable<CityHotels> =>
  Readable.from(
    [...view.cities.keys()].filter((code) => view.cities.get(code)?.openHotels).sort(),
  ).map(async (code: string): Promise<CityHotels> => [code, await listedHotels(db, code)], {
    concurrency: 2,
  });
