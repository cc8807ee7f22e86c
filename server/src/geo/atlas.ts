/** Boundaries as a source gives them, before they are indexed. */
import type { Bounds, Point } from "@hotel-invest/common";
import type { Shape } from "./shape.ts";

export interface Region {
  code: string;
  name: string;
  /** The seat of its government, which may lie outside `shape`. */
  seat: Point;
  shape: Shape;
}

export interface AtlasCity extends Omit<Region, "shape"> {
  /** Holds every region, and is known without reading them. */
  reach: Bounds;
  /** Its districts, or one region with the city's own code if it has none. */
  regions(): Region[];
  /** Enough for a map of a whole province. */
  roughShapes(): Shape[];
}

export interface Atlas {
  cities: AtlasCity[];
  /** Enough for a map of the whole country. */
  roughShapes(): Shape[];
  /** Taiwan, Hong Kong and Macau. */
  uncovered: Shape[];
}
