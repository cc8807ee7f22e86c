import { RADIANS_PER_DEGREE, type Bounds, type Point } from "@hotel-invest/common";
import type { Viewport } from "./map.types";

/** Where nearly all of the mainland's cities are. */
export const CHINA: Bounds = { south: 20, west: 101, north: 42, east: 124 };

export const MAX_ZOOM = 17;
/** Keeps what is in focus off the very edge, in points. */
export const FOCUS_MARGIN = 12;

/** Streets and borders stay legible through a shade. */
export const SHADE_OPACITY = 0.78;

const TILE_POINTS = 256;
const LETTER_POINTS = { narrow: 7, wide: 13 };

/** Enough room for small text, in points. */
export const textWidth = (text: string): number =>
  [...text].reduce((sum, letter) => sum + LETTER_POINTS[letter > "\u00ff" ? "wide" : "narrow"], 0);

export function degreesPerPoint(zoom: number, lat: number): Point {
  const lng = 360 / (TILE_POINTS * 2 ** zoom);
  return { lat: lng * Math.cos(lat * RADIANS_PER_DEGREE), lng };
}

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
