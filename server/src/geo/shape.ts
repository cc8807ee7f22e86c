/** The plane geometry of one administrative area. */
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Bounds, type Point } from "@hotel-invest/common";

/** GeoJSON MultiPolygon coordinates. */
export type Polygons = number[][][][];

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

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

/** Each edge as x1, y1, x2, y2, in one flat array: a tenth of the memory of nested pairs. */
function edgesOf(ring: number[][]): Float64Array {
  const edges = new Float64Array(ring.length * 4);
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length];
    edges[index * 4] = from[0];
    edges[index * 4 + 1] = from[1];
    edges[index * 4 + 2] = to[0];
    edges[index * 4 + 3] = to[1];
  });
  return edges;
}

function ringAreaKm2(edges: Float64Array): number {
  let sum = 0;
  for (let at = 0; at < edges.length; at += 4) {
    const middleLat = ((edges[at + 1] + edges[at + 3]) / 2) * RADIANS_PER_DEGREE;
    sum += (edges[at + 2] - edges[at]) * RADIANS_PER_DEGREE * Math.sin(middleLat);
  }
  return Math.abs(sum) * EARTH_RADIUS_KM ** 2;
}

export class Shape {
  readonly bounds: Bounds = { south: 90, west: 180, north: -90, east: -180 };
  private readonly rings: { edges: Float64Array; isHole: boolean }[];

  constructor(polygons: Polygons) {
    this.rings = polygons.flatMap((rings) =>
      rings.map((ring, index) => ({ edges: edgesOf(ring), isHole: index > 0 })),
    );
    const { bounds } = this;
    for (const { edges } of this.rings) {
      for (let at = 0; at < edges.length; at += 4) {
        bounds.west = Math.min(bounds.west, edges[at]);
        bounds.east = Math.max(bounds.east, edges[at]);
        bounds.south = Math.min(bounds.south, edges[at + 1]);
        bounds.north = Math.max(bounds.north, edges[at + 1]);
      }
    }
  }

  get areaKm2(): number {
    return this.rings.reduce(
      (sum, { edges, isHole }) => sum + (isHole ? -1 : 1) * ringAreaKm2(edges),
      0,
    );
  }

  /** The longitudes at which the outline crosses a parallel. */
  private crossings(lat: number): number[] {
    const lngs = [];
    for (const { edges } of this.rings) {
      for (let at = 0; at < edges.length; at += 4) {
        if (edges[at + 1] > lat === edges[at + 3] > lat) continue;
        const along = (lat - edges[at + 1]) / (edges[at + 3] - edges[at + 1]);
        lngs.push(edges[at] + along * (edges[at + 2] - edges[at]));
      }
    }
    return lngs;
  }

  holds({ lat, lng }: Point): boolean {
    const { south, west, north, east } = this.bounds;
    if (lat < south || lat > north || lng < west || lng > east) return false;
    return this.crossings(lat).filter((crossing) => crossing > lng).length % 2 === 1;
  }

  /** Flat-earth distance to the outline, which is exact enough over a few kilometres. */
  edgeDistanceKm({ lat, lng }: Point): number {
    const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
    let nearest = Infinity;
    for (const { edges } of this.rings) {
      for (let at = 0; at < edges.length; at += 4) {
        const x = (edges[at] - lng) * narrowing;
        const y = edges[at + 1] - lat;
        const dx = (edges[at + 2] - edges[at]) * narrowing;
        const dy = edges[at + 3] - edges[at + 1];
        const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
        nearest = Math.min(nearest, (x + along * dx) ** 2 + (y + along * dy) ** 2);
      }
    }
    return Math.sqrt(nearest) * KM_PER_DEGREE;
  }

  /** The middle of the widest span across the largest ring. Unlike a centroid, never outside. */
  innerPoint(): Point {
    const { edges } = this.rings.reduce((largest, ring) =>
      ringAreaKm2(ring.edges) > ringAreaKm2(largest.edges) ? ring : largest,
    );
    const lats = edges.filter((_, at) => at % 4 === 1).sort();
    const lat = (lats[0] + lats[lats.length - 1]) / 2;
    const lngs = this.crossings(lat).sort((a, b) => a - b);
    let widest = 0;
    for (let at = 2; at < lngs.length; at += 2) {
      if (lngs[at + 1] - lngs[at] > lngs[widest + 1] - lngs[widest]) widest = at;
    }
    return { lat, lng: (lngs[widest] + lngs[widest + 1]) / 2 || edges[0] };
  }

  /** The rings, with longitude as x. Fill them by the even-odd rule. */
  outline(): { x: number; y: number }[][] {
    return this.rings.map(({ edges }) =>
      Array.from({ length: edges.length / 4 }, (_, index) => ({
        x: edges[index * 4],
        y: edges[index * 4 + 1],
      })),
    );
  }
}
