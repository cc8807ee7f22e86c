/** Reads every open hotel in the country, with its public price. */
import { Readable } from "node:stream";
import { TIERS } from "@hotel-invest/common";
import { sql } from "drizzle-orm";
import { queryRows, type Database } from "../db/database.ts";
import { hotelIsOpen, hotels } from "../market/market.table.ts";
import type { MarketView } from "../market/market.ts";
import { lazy } from "../memo.ts";
import type { CityHotels } from "./prices/price-table.ts";

/** Where each of a hotel's numbers starts, and the bytes that they take together. */
const [LAT, LNG, PRICE, ROOMS, RANK, TIER_FROM_PRICE, WIDTH] = [0, 8, 16, 20, 24, 25, 26];
const TIER_LIST = sql.raw(`'{${TIERS.join()}}'::text[]`);

interface Columns {
  /** JSON. */
  names: string;
  /** Null if the city has no hotel. */
  brands: (string | null)[] | null;
  numbers: Buffer;
}

const parsedLater = (json: string): (() => string[]) => lazy(() => JSON.parse(json) as string[]);

/** As columns, with the numbers in binary: writing and parsing rows of text took most of the time. */
async function listedHotels(db: Database, cityCode: string): Promise<CityHotels> {
  const [{ names, brands, numbers }] = await queryRows<Columns>(
    db,
    sql`select to_json(array_agg(name))::text as names, to_json(array_agg(brand)) as brands,
        string_agg(
          float8send(lat) || float8send(lng) || int4send(coalesce(list_price, 0))
            || int4send(coalesce(rooms, 0))
            || set_byte('0', 0, coalesce(array_position(${TIER_LIST}, tier) - 1, 255))
            || boolsend(tier_origin is not distinct from 'price'),
          ''::bytea
        ) as numbers
      from (
        select name, brand, tier, tier_origin, lat, lng, list_price, rooms from ${hotels}
        where city_code = ${cityCode} and ${hotelIsOpen} and kind is distinct from 'homestay'
        order by lat, lng, list_price
      ) listed`,
  );
  const listed = (brands ?? []).map((brand, row) => ({
    lat: numbers.readDoubleBE(row * WIDTH + LAT),
    lng: numbers.readDoubleBE(row * WIDTH + LNG),
    brand,
    tier: TIERS.at(numbers[row * WIDTH + RANK]) ?? null,
    tierFromPrice: numbers[row * WIDTH + TIER_FROM_PRICE] === 1,
    rooms: numbers.readInt32BE(row * WIDTH + ROOMS) || null,
    price: numbers.readInt32BE(row * WIDTH + PRICE) || null,
    row: 0,
  }));
  return { hotels: listed, names: parsedLater(names) };
}

/** In the order of their codes. The database reads one city while this process lays out another. */
export const citiesHotels = (view: MarketView, db: Database): AsyncIterable<[string, CityHotels]> =>
  Readable.from(
    [...view.cities.keys()].filter((code) => view.cities.get(code)?.openHotels).sort(),
  ).map(async (code: string) => [code, await listedHotels(db, code)], {
    concurrency: 2,
  });
