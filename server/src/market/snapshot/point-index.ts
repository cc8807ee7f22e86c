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

const arcKm = (chordSquared: number): number =>
  2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chordSquared) / 2);

export const southFirst = (a: Point, b: Point): number => a.lat - b.lat;

export class PointIndex {
  private readonly vectors: Float64Array;

  /** `points` are sorted `southFirst`; searches give positions in it. */
  constructor(points: Point[]) {
    this.vectors = new Float64Array(points.length * 3);
    points.forEach((point, row) => {
      const vector = unitVector(point);
      for (let axis = 0; axis < 3; axis++) this.vectors[row * 3 + axis] = vector[axis];
    });
  }

  get size(): number {
    return this.vectors.length / 3;
  }

  private firstNorthOf(lat: number): number {
    const height = Math.sin(lat * RADIANS_PER_DEGREE);
    let low = 0;
    let high = this.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.vectors[middle * 3 + 2] < height) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The positions that latitude alone doesn't rule out of a circle, and its chord, squared. */
  private band(centre: Point, radiusKm: number): { from: number; to: number; reach: number } {
    const { south, north } = boundsAround(centre, radiusKm);
    const reach = (2 * Math.sin((radiusKm + EDGE_KM) / (2 * EARTH_RADIUS_KM))) ** 2;
    return { from: this.firstNorthOf(south), to: this.firstNorthOf(north), reach };
  }

  private chordSquared(row: number, x: number, y: number, z: number): number {
    const dx = this.vectors[row * 3] - x;
    const dy = this.vectors[row * 3 + 1] - y;
    const dz = this.vectors[row * 3 + 2] - z;
    return dx * dx + dy * dy + dz * dz;
  }

  /** The positions in the circle, ascending. Their distances are added to `km`, if it is given. */
  search(centre: Point, radiusKm: number, km?: number[]): number[] {
    const [x, y, z] = unitVector(centre);
    const { from, to, reach } = this.band(centre, radiusKm);
    const rows: number[] = [];
    for (let row = from; row < to; row++) {
      const chordSquared = this.chordSquared(row, x, y, z);
      if (chordSquared > reach) continue;
      rows.push(row);
      km?.push(arcKm(chordSquared));
    }
    return rows;
  }

  /** A search that lists nothing, for a wide circle whose points are only added up. */
  visit(centre: Point, radiusKm: number, each: (row: number, km: number) => void): void {
    const [x, y, z] = unitVector(centre);
    const { from, to, reach } = this.band(centre, radiusKm);
    for (let row = from; row < to; row++) {
      const chordSquared = this.chordSquared(row, x, y, z);
      if (chordSquared <= reach) each(row, arcKm(chordSquared));
    }
  }

  /** Works outwards from the centre's latitude, until latitude alone rules the rest out. */
  nearest(centre: Point): { row: number; km: number } {
    const { vectors, size } = this;
    const [x, y, z] = unitVector(centre);
    const start = this.firstNorthOf(centre.lat);
    let [best, least] = [-1, Infinity];
    for (const step of [1, -1]) {
      for (let row = step > 0 ? start : start - 1; row >= 0 && row < size; row += step) {
        const dz = vectors[row * 3 + 2] - z;
        if (dz * dz > least) break;
        const chordSquared = this.chordSquared(row, x, y, z);
        if (chordSquared >= least) continue;
        least = chordSquared;
        best = row;
      }
    }
    return { row: best, km: arcKm(least) };
  }
}

/** What a circle holds: positions `among` all the items and, side by side, their distances. */
export interface Found<Item> {
  among: Item[];
  rows: number[];
  km: number[];
}

/** What a smaller circle with the same centre holds. */
export const rowsWithin = ({ rows, km }: Found<unknown>, radiusKm: number): number[] =>
  rows.filter((_, at) => km[at] <= radiusKm + EDGE_KM);

/** Things with a position, and their index. */
export class Located<Item extends Point> {
  readonly items: Item[];
  readonly index: PointIndex;

  constructor(items: Item[]) {
    this.items = items.toSorted(southFirst);
    this.index = new PointIndex(this.items);
  }

  around(centre: Point, radiusKm: number): Found<Item> {
    const km: number[] = [];
    return { among: this.items, rows: this.index.search(centre, radiusKm, km), km };
  }

  nearest(centre: Point): { item: Item; km: number } | undefined {
    const { row, km } = this.index.nearest(centre);
    return row < 0 ? undefined : { item: this.items[row], km };
  }

  within(centre: Point, radiusKm: number): Item[] {
    return this.index.search(centre, radiusKm).map((row) => this.items[row]);
  }
}
