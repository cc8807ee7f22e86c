/** Every stored or exchanged position is GCJ-02, the datum of maps in mainland China. */
import gcoord from "gcoord";
import { z } from "zod";

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });
export type Point = z.infer<typeof pointSchema>;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const within = ({ south, west, north, east }: Bounds, { lat, lng }: Point): boolean =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const DATUMS = ["gcj02", "wgs84", "bd09"] as const;
export type Datum = (typeof DATUMS)[number];

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function toGcj02(point: Point, datum: Datum): Point {
  if (datum === "gcj02") return { lat: point.lat, lng: point.lng };
  const from = datum === "wgs84" ? gcoord.WGS84 : gcoord.BD09;
  const [lng, lat] = gcoord.transform([point.lng, point.lat], from, gcoord.GCJ02);
  return { lat, lng };
}

/** Baidu's web map writes its view in metres. */
export function fromBaiduMetres(east: number, north: number): Point {
  const [lng, lat] = gcoord.transform([east, north], gcoord.BD09MC, gcoord.GCJ02);
  return { lat, lng };
}

export function toWgs84(point: Point): Point {
  const [lng, lat] = gcoord.transform([point.lng, point.lat], gcoord.GCJ02, gcoord.WGS84);
  return { lat, lng };
}

/** Great-circle distance. */
export function distanceKm(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(north * north + narrowing * east * east));
}

/** A box that holds the whole circle, with a hair to spare for rounding. */
export function boundsAround({ lat, lng }: Point, radiusKm: number): Bounds {
  const latReach = (radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE) * 1.001;
  const lngReach = latReach / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    south: lat - latReach,
    west: lng - lngReach,
    north: lat + latReach,
    east: lng + lngReach,
  };
}
