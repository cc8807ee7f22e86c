import type { Bounds } from "@hotel-invest/common";
import type { Viewport } from "./map.types";

/** Where nearly all of the mainland's cities are. */
export const CHINA: Bounds = { south: 20, west: 101, north: 42, east: 124 };

export const MAX_ZOOM = 17;
/** Keeps what is in focus off the very edge, in points. */
export const FOCUS_MARGIN = 12;

const TILE_POINTS = 256;

export const zoomOf = (degreesWide: number, pointsWide: number): number =>
  Math.log2((360 * pointsWide) / (TILE_POINTS * degreesWide));

/** A viewport grown to a grid, so that a short pan needs no new request. */
export function sheetAround({ bounds, zoom }: Viewport): Bounds {
  const step = 360 / 2 ** Math.round(zoom);
  const below = (value: number, limit: number): number =>
    Math.max(-limit, Math.floor(value / step - 0.5) * step);
  const above = (value: number, limit: number): number =>
    Math.min(limit, Math.ceil(value / step + 0.5) * step);
  return {
    south: below(bounds.south, 90),
    west: below(bounds.west, 180),
    north: above(bounds.north, 90),
    east: above(bounds.east, 180),
  };
}
