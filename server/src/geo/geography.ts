/** Mainland China's cities and districts, and which of them a point is in. */
import type { Bounds, Point } from "@hotel-invest/common";

export interface District {
  code: string;
  cityCode: string;
  name: string;
  centre: Point;
}

export interface City {
  code: string;
  name: string;
  nameEn: string;
  /** The urban centre. */
  centre: Point;
  areaKm2: number;
  /** Empty for a city that has none, such as 东莞. */
  districts: District[];
}

export interface Location {
  city: City;
  district: District | null;
}

export interface Geography {
  cities: City[];
  city(code: string): City | undefined;
  district(code: string): District | undefined;
  /** Snaps to a district within 1 km. Null outside the mainland. */
  locate(point: Point): Location | null;
  /** Every city that may have a point in `bounds`. */
  citiesTouching(bounds: Bounds): City[];
}
