/** Mainland China's cities and districts, and which of them a point is in. */
import type { Bounds, Point } from "@hotel-invest/common";
import type { Shape } from "./shape.ts";

export interface District {
  code: string;
  cityCode: string;
  name: string;
  nameEn: string;
  /** Always inside the district. */
  centre: Point;
  /** Where it is governed from. The same as `centre`, but for a few whose seat is next door. */
  seat: Point;
}

export interface City {
  code: string;
  name: string;
  nameEn: string;
  /** The urban centre. */
  centre: Point;
  areaKm2: number;
  bounds: Bounds;
  /** Empty for a city that has none, such as 东莞. */
  districts: District[];
}

export interface Location {
  city: City;
  district: District | null;
}

export interface LandSpan {
  west: number;
  east: number;
  district: District | null;
}

export type OutlineLevel = "province" | "city" | "district";

export interface Geography {
  provinces: Pick<City, "code" | "name" | "nameEn">[];
  cities: City[];
  city(code: string): City | undefined;
  district(code: string): District | undefined;
  /** The city of a city or district code, also of a development zone or a recoded county. */
  cityOf(code: string): City | undefined;
  /** Snaps to a district within 1 km. Null outside the mainland. */
  locate(point: Point): Location | null;
  /** The city's land along one latitude, from the west: far quicker than locating each point. */
  landAlong(city: City, lat: number): LandSpan[];
  /** Every city that may have a point in `bounds`. */
  citiesTouching(bounds: Bounds): City[];
  /** As if there were no other city. */
  only(city: City): Geography;
  /** The land that a map of `bounds` shows, in pieces of `level` or smaller. */
  outlines(bounds: Bounds, level: OutlineLevel): Shape[];
}
