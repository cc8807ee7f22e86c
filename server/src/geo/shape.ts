/** The plane geometry of one administrative area. */
import {
  EARTH_RADIUS_KM,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
  within,
  type Bounds,
  type Point,
} from "@hotel-invest/common";
import { sumBy } from "../statistics.ts";

/** GeoJSON MultiPolygon coordinates. */
export type Polygons = number[][][][];

export const overlap = (a: Bounds, b: Bounds): boolean =>
  a.west <= b.east && a.east >= b.west && a.south <= b.north && a.north >= b.south;

export function boundsOfAll(boxes: Bounds[]): Bounds {
  return {
    south: Math.min(...boxes.map((box) => box.south)),
    west: Math.min(...boxes.map((box) => box.west)),
    north: Math.max(...boxes.map((box) => box.north)),
    east: Math.max(...boxes.map((box) => box.east)),
  };
}

/** A closed ring as x, y, x, y… in one flat array: a tenth of the memory of nested pairs. */
function flatRing(ring: number[][]): Float64Array {
  const points = new Float64Array((ring.length + 1) * 2);
  for (let index = 0; index <= ring.length; index++) {
    const point = ring[index % ring.length];
    points[index * 2] = point[0];
    points[index * 2 + 1] = point[1];
  }
  return points;
}

function ringAreaKm2(points: Float64Array): number {
  let sum = 0;
  for (let at = 0; at < points.length - 2; at += 2) {
    const middleLat = ((points[at + 1] + points[at + 3]) / 2) * RADIANS_PER_DEGREE;
    sum += (points[at + 2] - points[at]) * RADIANS_PER_DEGREE * Math.sin(middleLat);
  }
  return Math.abs(sum) * EARTH_RADIUS_KM ** 2;
}

export function isEnclosed(lng: number, crossings: number[]): boolean {
  let inside = false;
  for (let at = 0; at < crossings.length; at++) if (crossings[at] > lng) inside = !inside;
  return inside;
}

export class Shape {
  readonly bounds: Bounds = { south: 90, west: 180, north: -90, east: -180 };
  private readonly rings: { points: Float64Array; isHole: boolean }[];

  constructor(polygons: Polygons) {
    this.rings = polygons.flatMap((rings) =>
      rings.map((ring, index) => ({ points: flatRing(ring), isHole: index > 0 })),
    );
    const { bounds } = this;
    for (const { points } of this.rings) {
      for (let at = 0; at < points.length - 2; at += 2) {
        bounds.west = Math.min(bounds.west, points[at]);
        bounds.east = Math.max(bounds.east, points[at]);
        bounds.south = Math.min(bounds.south, points[at + 1]);
        bounds.north = Math.max(bounds.north, points[at + 1]);
      }
    }
  }

  get areaKm2(): number {
    return sumBy(this.rings, ({ points, isHole }) => (isHole ? -1 : 1) * ringAreaKm2(points));
  }

  /** The longitudes at which the outline crosses a parallel. */
  crossings(lat: number): number[] {
    const lngs = [];
    for (const { points } of this.rings) {
      for (let at = 0; at < points.length - 2; at += 2) {
        if (points[at + 1] > lat === points[at + 3] > lat) continue;
        const along = (lat - points[at + 1]) / (points[at + 3] - points[at + 1]);
        lngs.push(points[at] + along * (points[at + 2] - points[at]));
      }
    }
    return lngs;
  }

  holds(point: Point): boolean {
    return within(this.bounds, point) && isEnclosed(point.lng, this.crossings(point.lat));
  }

  /** Flat-earth distance to the outline, which is exact enough over a few kilometres. */
  edgeDistanceKm({ lat, lng }: Point): number {
    const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
    let nearest = Infinity;
    for (const { points } of this.rings) {
      for (let at = 0; at < points.length - 2; at += 2) {
        const x = (points[at] - lng) * narrowing;
        const y = points[at + 1] - lat;
        const dx = (points[at + 2] - points[at]) * narrowing;
        const dy = points[at + 3] - points[at + 1];
        const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
        nearest = Math.min(nearest, (x + along * dx) ** 2 + (y + along * dy) ** 2);
      }
    }
    return Math.sqrt(nearest) * KM_PER_DEGREE;
  }

  /** The middle of the widest span across the largest ring. Unlike a centroid, never outside. */
  innerPoint(): Point {
    const { points } = this.rings.reduce((largest, ring) =>
      ringAreaKm2(ring.points) > ringAreaKm2(largest.points) ? ring : largest,
    );
    const lats = points.filter((_, at) => at % 2 === 1).sort();
    const lat = (lats[0] + lats[lats.length - 1]) / 2;
    const lngs = this.crossings(lat).sort((a, b) => a - b);
    let widest = 0;
    for (let at = 2; at < lngs.length; at += 2) {
      if (lngs[at + 1] - lngs[at] > lngs[widest + 1] - lngs[widest]) widest = at;
    }
    return { lat, lng: (lngs[widest] + lngs[widest + 1]) / 2 || points[0] };
  }

  /** The rings, with longitude as x. Fill them by the even-odd rule. */
  outline(): { x: number; y: number }[][] {
    return this.rings.map(({ points }) =>
      Array.from({ length: points.length / 2 - 1 }, (_, index) => ({
        x: points[index * 2],
        y: points[index * 2 + 1],
      })),
    );
  }
}
