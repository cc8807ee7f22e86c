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
import { zeros } from "./zeros.ts";

// A micrometre, so that rounding can't drop a point that is on the edge.
const EDGE_KM = 1e-9;

function unitVector({ lat, lng }: Point): [number, number, number] {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** 2R·asin(chord ÷ 2) by its series, which is several times as quick, and as exact within 100 km. */
const arcKm = (chordSquared: number): number =>
  EARTH_RADIUS_KM *
  Math.sqrt(chordSquared) *
  (1 + chordSquared * (1 / 24 + (chordSquared * 3) / 640));

export const southFirst = (a: Point, b: Point): number => a.lat - b.lat;

let scratch = { rows: new Int32Array(0), chordsSquared: new Float64Array(0) };

/** Allocating for each search would take longer than the search. */
function roomFor(size: number): typeof scratch {
  if (scratch.rows.length < size) {
    scratch = { rows: new Int32Array(size), chordsSquared: new Float64Array(size) };
  }
  return scratch;
}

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
    let low = 0;
    let high = this.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.vectors[middle * 3 + 2] < height) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Both arrays are overwritten by the next search of any index. */
  search(centre: Point, radiusKm: number): { rows: Int32Array; chordsSquared: Float64Array } {
    const { vectors } = this;
    const [x, y, z] = unitVector(centre);
    const reach = (2 * Math.sin((radiusKm + EDGE_KM) / (2 * EARTH_RADIUS_KM))) ** 2;
    const { south, north } = boundsAround(centre, radiusKm);
    const { rows, chordsSquared } = roomFor(this.size);
    let count = 0;
    for (let row = this.firstNorthOf(south), end = this.firstNorthOf(north); row < end; row++) {
      const dx = vectors[row * 3] - x;
      const dy = vectors[row * 3 + 1] - y;
      const dz = vectors[row * 3 + 2] - z;
      const chordSquared = dx * dx + dy * dy + dz * dz;
      // Written whether or not it counts, since a branch here would be mispredicted half the time.
      rows[count] = row;
      chordsSquared[count] = chordSquared;
      count += Number(chordSquared <= reach);
    }
    return { rows: rows.subarray(0, count), chordsSquared };
  }
}

/** What a circle holds: positions `among` all the items and, side by side, their distances. */
export interface Found<Item> {
  among: Item[];
  rows: Int32Array;
  km: number[];
}

/** Things with a position, and their index. */
export class Located<Item extends Point> {
  readonly items: Item[];
  readonly index: PointIndex;

  constructor(items: Item[]) {
    this.items = items.toSorted(southFirst);
    this.index = new PointIndex(this.items);
  }

  around(centre: Point, radiusKm: number): Found<Item> {
    const { rows, chordsSquared } = this.index.search(centre, radiusKm);
    const km = new Array<number>(rows.length);
    for (let at = 0; at < rows.length; at++) km[at] = arcKm(chordsSquared[at]);
    const kept = zeros(rows.length);
    kept.set(rows);
    return { among: this.items, rows: kept, km };
  }

  within(centre: Point, radiusKm: number): Item[] {
    const { rows } = this.index.search(centre, radiusKm);
    const items = new Array<Item>(rows.length);
    for (let at = 0; at < rows.length; at++) items[at] = this.items[rows[at]];
    return items;
  }
}
