import { type Point, toGcj02 } from "@hotel-invest/common";
import { EMPTY_CELL, Fault } from "../cells/cell.ts";
import { coordinatePair, degrees } from "../cells/numbers.ts";
import { optional, type ValuesOf } from "../fields.ts";
import type { ImportContext } from "./table-spec.ts";

const spelt = (...names: string[]): string =>
  names
    .flatMap((name) => [name, ...["gcj02", "wgs84", "bd09", "高德", "百度"].map((of) => of + name)])
    .join(" ");

export const POSITION_FIELDS = {
  lng: optional(
    `lng 经度 lon long ${spelt("longitude", "经度", "lng", "lon")} x`,
    degrees,
    "121.4737",
  ),
  lat: optional(`lat 纬度 ${spelt("latitude", "纬度", "lat")} y`, degrees, "31.2304"),
  lngLat: optional(
    "location 经纬度 lng_lat lon_lat longitude_latitude 经度纬度 坐标 经纬度坐标 coordinates 位置",
    coordinatePair("lng"),
  ),
  latLng: optional("lat_lng 纬经度 lat_lon latitude_longitude 纬度经度", coordinatePair("lat")),
};

/** The ways to give a position, best first. */
export const POSITION_FORMS = [["lng", "lat"], ["lngLat"], ["latLng"]];

export interface Placed extends Point {
  cityCode: string;
  districtCode: string | null;
  city: string;
}

const SWAPPED = new Fault("has latitude and longitude swapped", "经度和纬度写反了", "position");
const OUTSIDE = new Fault(
  "is outside mainland China's districts",
  "不在中国内地的行政区范围内",
  "position",
);

/** Six decimals are 11 cm. Rounding makes one position the same in every spelling and format. */
const rounded = (degree: number): number => Math.round(degree * 1e6) / 1e6;

export function place(
  { lat, lng, lngLat, latLng }: ValuesOf<typeof POSITION_FIELDS>,
  { geography, datum }: ImportContext,
): Placed | Fault {
  const given = lat !== undefined && lng !== undefined ? { lat, lng } : (lngLat ?? latLng);
  if (!given) return EMPTY_CELL.blaming(lat === undefined ? "lat" : "lng");
  const onEarth = Math.abs(given.lat) <= 90 && Math.abs(given.lng) <= 180;
  const converted = onEarth ? toGcj02(given, datum) : given;
  const point = { lat: rounded(converted.lat), lng: rounded(converted.lng) };
  const location = onEarth && geography.locate(point);
  if (location) {
    const [city, districtCode] = [location.city.code, location.district?.code ?? null];
    return { lat: point.lat, lng: point.lng, city, cityCode: city, districtCode };
  }
  const swapped = Math.abs(given.lng) <= 90 && geography.locate({ lat: given.lng, lng: given.lat });
  return swapped ? SWAPPED : OUTSIDE;
}
