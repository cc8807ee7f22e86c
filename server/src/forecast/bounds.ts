import { boundsAround, type Bounds, type Point } from "@hotel-invest/common";

export const holds = ({ south, west, north, east }: Bounds, { lat, lng }: Point): boolean =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const overlap = (a: Bounds, b: Bounds): boolean =>
  a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;

/** Degrees of longitude are shortest along the northern edge, so that one sets the margin. */
export function widened({ south, west, north, east }: Bounds, km: number): Bounds {
  const margin = boundsAround({ lat: north, lng: 0 }, km);
  return {
    south: south - (margin.north - north),
    west: west + margin.west,
    north: margin.north,
    east: east + margin.east,
  };
}
