/**
 * Finds the points in a circle. They are sorted by latitude and held as unit vectors, so a search
 * scans one band with no trigonometry, and is exact: a chord grows with its great-circle distance.
 */
import {
  boundsAround,
  EARTH_RADIUS_KM,
  RADIANS_PER_DEGREE,
  type Point,
} from "@hotel-invest/common";

// A micrometre, so that rounding can't drop a point that is on the edge.
const EDGE_KM = 1e-9;

function unitVector({ lat, lng }: Point): [number, number, number] {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

export const southFirst = (a: Point, b: Point): number => a.lat - b.lat;

export class PointIndex {
  private readonly vectors: Float64Array;

  /** `points` are sorted `southFirst`; searches give positions in it. */
  constructor(points: Point[]) {
    this.vectors = new Float64Array(points.length * 3);
    points.forEach((point, row) => this.vectors.set(unitVector(point), row * 3));
  }

  get size(): number {
    return this.vectors.length / 3;
  }

  private firstNorthOf(lat: number): number {
    const height = Math.sin(lat * RADIANS_PER_DEGREE);
    let [low, high] = [0, this.size];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.vectors[middle * 3 + 2] < height) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  rowsWithin(centre: Point, radiusKm: number): number[] {
    const { vectors } = this;
    const [x, y, z] = unitVector(centre);
    const reach = (2 * Math.sin((radiusKm + EDGE_KM) / (2 * EARTH_RADIUS_KM))) ** 2;
    const { south, north } = boundsAround(centre, radiusKm);
    const rows: number[] = [];
    for (let row = this.firstNorthOf(south), end = this.firstNorthOf(north); row < end; row++) {
      const dx = vectors[row * 3] - x;
      const dy = vectors[row * 3 + 1] - y;
      const dz = vectors[row * 3 + 2] - z;
      if (dx * dx + dy * dy + dz * dz <= reach) rows.push(row);
    }
    return rows;
  }

  distancesKm(centre: Point, rows: number[]): number[] {
    const { vectors } = this;
    const [x, y, z] = unitVector(centre);
    return rows.map((row) => {
      const dx = vectors[row * 3] - x;
      const dy = vectors[row * 3 + 1] - y;
      const dz = vectors[row * 3 + 2] - z;
      return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(dx * dx + dy * dy + dz * dz) / 2);
    });
  }
}

/** Things with a position, and their index. */
export class Located<Item extends Point> {
  readonly items: Item[];
  readonly index: PointIndex;

  constructor(items: Item[]) {
    this.items = items.toSorted(southFirst);
    this.index = new PointIndex(this.items);
  }

  within(centre: Point, radiusKm: number): Item[] {
    return this.index.rowsWithin(centre, radiusKm).map((row) => this.items[row]);
  }
}
