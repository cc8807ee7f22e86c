import { boundsAround, type Bounds } from "@hotel-invest/common";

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
