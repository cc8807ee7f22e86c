/** Small markets for tests of the report. */
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Point } from "@hotel-invest/common";
import type { Database } from "../db/database.ts";
import { loadMarket } from "../market/store/load-market.ts";
import type { NewRow } from "../market/store/rows.ts";

export const PEOPLES_SQUARE: Point = { lat: 31.2304, lng: 121.4737 };

/** Along a meridian, so the distance is exact. */
export const kmNorth = ({ lat, lng }: Point, km: number): Point => ({
  lat: lat + km / EARTH_RADIUS_KM / RADIANS_PER_DEGREE,
  lng,
});

/** Name, position and price only, 50 m apart going north. Twenty of them cover a city. */
export const bareHotels = (start: Point, count = 20): NewRow<"hotels">[] =>
  Array.from({ length: count }, (_, at) => ({
    name: `Hotel ${at}`,
    ...kmNorth(start, at * 0.05),
    listPrice: 20_000 + at * 1000,
    tier: "midscale",
    tierOrigin: "price",
  }));

export const addHotels = (db: Database, hotels: NewRow<"hotels">[]): Promise<number[]> =>
  loadMarket(db, { source: "test" }, (loader) => loader.addHotels(hotels));
