import type { Bounds, Point } from "@hotel-invest/common";
import type { ColorName } from "@/theme";

/** One of very many small things, such as a hotel. */
export interface MapDot extends Point {
  id: string;
  color: ColorName;
}

/** A cluster's count in a disc, a place in a ranking in a ring, or a short text in a pill. */
export interface MapMarker extends Point {
  id: string;
  text: string;
  shape: "count" | "rank" | "label";
}

/** Words that name the dot with the same id. */
export interface MapCaption extends Point {
  id: string;
  text: string;
}

export interface PlacedCaption extends MapCaption {
  centre: Point;
  /** In points. */
  width: number;
}

/** All the ground of one colour. Outlines have no holes, and overlap no other. */
export interface MapShade {
  color: ColorName;
  outlines: [lat: number, lng: number][][];
}

export interface Viewport {
  bounds: Bounds;
  /** As in web maps: the world is 256 × 2^zoom pixels wide. */
  zoom: number;
}

export interface MapProps {
  /** Read out, not shown. */
  label: string;
  /** The map moves to show this whenever a value changes. Change `visit` to show it again. */
  focus: Bounds & { visit?: number };
  pin?: Point | null;
  /** Draws a circle around the pin. */
  radiusKm?: number | null;
  shades?: MapShade[];
  /** The most important first, here and in `captions`: a map may not have room for all. */
  dots?: MapDot[];
  captions?: MapCaption[];
  markers?: MapMarker[];
  /** The dot or marker that stands out. */
  selectedId?: string | null;
  /** No panning or zooming, so that a page can scroll over it. Taps still work. */
  still?: boolean;
  /** How much of the map is covered by what floats over it, in points. */
  inset?: { top?: number; bottom?: number };
  onPressMap?(point: Point): void;
  onPressItem?(id: string): void;
  onViewport?(viewport: Viewport): void;
}
