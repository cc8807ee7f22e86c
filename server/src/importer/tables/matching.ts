/** Finds the stored or earlier row that a new one repeats. */
import { boundsAround, distanceKm, type Point } from "@hotel-invest/common";

export interface Known extends Point {
  id: number;
}

export const SAME_SPOT_KM = 0.2;
const CELLS_PER_DEGREE = 10;

const step = (degree: number): number => Math.floor(degree * CELLS_PER_DEGREE);

export const nameKey = (name: string): string => name.normalize("NFKC").trim();

/** 53 bits, so that two names at one spot agree by chance once in nine quadrillion. */
function digestOf(key: string): number {
  let [low, high] = [0x811c9dc5, 0x2545f491];
  for (let at = 0; at < key.length; at++) {
    const code = key.charCodeAt(at);
    low = Math.imul(low ^ (low >>> 15) ^ code, 0x9e3779b1);
    high = Math.imul(high ^ (high >>> 13) ^ code, 0x85ebca6b);
  }
  return (high >>> 11) * 2 ** 32 + (low >>> 0);
}

const bucketOf = (digest: number, row: number, column: number): number =>
  (digest ^ Math.imul(row * 4096 + column, 0x27d4eb2f)) >> 2;

/**
 * Rows by a key, such as their name, and a cell of a grid, so that a common name costs no more. It
 * holds only numbers: with the names and an object for each, a country's hotels took 200 MB more.
 */
export class NearbyIndex {
  /** The latest entry of each bucket. Each entry links to the one before it. */
  private readonly latest = new Map<number, number>();
  private readonly earlier: number[] = [];
  private readonly digests: number[] = [];
  private readonly ids: number[] = [];
  private readonly lats: number[] = [];
  private readonly lngs: number[] = [];

  add(key: string, known: Known): void {
    if (this.has(key, known)) return;
    const digest = digestOf(key);
    const bucket = bucketOf(digest, step(known.lat), step(known.lng));
    this.earlier.push(this.latest.get(bucket) ?? -1);
    this.latest.set(bucket, this.ids.length);
    this.digests.push(digest);
    this.ids.push(known.id);
    this.lats.push(known.lat);
    this.lngs.push(known.lng);
  }

  has(key: string, known: Known): boolean {
    return this.within(key, known, 0).some(({ id }) => id === known.id);
  }

  /** Nearest first. */
  within(key: string, point: Point, km: number): Known[] {
    const digest = digestOf(key);
    const { south, north, west, east } = boundsAround(point, km);
    const found: Known[] = [];
    for (let row = step(south); row <= step(north); row++) {
      for (let column = step(west); column <= step(east); column++) {
        let at = this.latest.get(bucketOf(digest, row, column)) ?? -1;
        for (; at >= 0; at = this.earlier[at]) {
          if (this.digests[at] !== digest || this.lats[at] < south || this.lats[at] > north)
            continue;
          const known = { id: this.ids[at], lat: this.lats[at], lng: this.lngs[at] };
          if (distanceKm(point, known) <= km) found.push(known);
        }
      }
    }
    return found.sort((a, b) => distanceKm(point, a) - distanceKm(point, b) || a.id - b.id);
  }
}
