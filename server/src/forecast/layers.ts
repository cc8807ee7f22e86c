/**
 * Whatever a forecast knows of a place is a sum over nearby points, each counted by its distance.
 * A pin and a city scan gather the same sums, and the same functions read them.
 */
import type { Point } from "@hotel-invest/common";
import { nearness } from "@hotel-invest/common/forecast";
import type { Located } from "../market/snapshot/point-index.ts";

/** A layer adds to `width` sums, from the `first` on. */
export interface Slot {
  reachKm: number;
  first: number;
  width: number;
}

export interface Layer extends Slot {
  points: Located<Point>;
  /** `width` for each point. */
  values: Float64Array;
}

/** One of several nested means. The next wider one counts in it as `lean` points on the spot. */
export interface Scale extends Slot {
  lean: number;
}

let slotted = 0;
function slot(reachKm: number, width: number): Slot {
  slotted += width;
  return { reachKm, first: slotted - width, width };
}

// Spreading would give each scale its own hidden class, and slow every read of them.
const scale = ({ reachKm, first, width }: Slot, { lean }: Pick<Scale, "lean">): Scale => ({
  reachKm,
  first,
  width,
  lean,
});

/** For each tier a weight and a weighted sum; then a count of hotels. Widest first. */
export const PRICE_SCALES: Scale[] = [
  scale(slot(50, 9), { lean: 0.5 }),
  scale(slot(20, 9), { lean: 3 }),
  scale(slot(6, 9), { lean: 4 }),
  scale(slot(1.3, 9), { lean: 2.5 }),
];
export const HOTEL_COUNT = 8;

/** For each tier a weight and a weighted sum of occupancy; then the same of the achieved share. */
export const BLOCK_SCALES: Scale[] = [
  scale(slot(10, 16), { lean: 1 }),
  scale(slot(3, 16), { lean: 1 }),
];

/** Open rooms, then coming ones. */
export const ROOMS_SLOT = slot(8, 2);

export const SUM_COUNT = slotted;

/** `write` puts an item's values into the layer's, from `at` on. Those that it leaves are 0. */
export function layerOf<Item extends Point>(
  { reachKm, first, width }: Slot,
  points: Located<Item>,
  write: (item: Item, into: Float64Array, at: number) => void,
): Layer {
  const values = new Float64Array(points.items.length * width);
  points.items.forEach((item, row) => write(item, values, row * width));
  return { reachKm, first, width, points, values };
}

export function gather(layers: Layer[], point: Point): Float64Array {
  const sums = new Float64Array(SUM_COUNT);
  for (const { points, reachKm, first, width, values } of layers) {
    const { rows, km } = points.around(point, reachKm);
    for (let at = 0; at < rows.length; at++) {
      const near = nearness(km[at], reachKm);
      const start = rows[at] * width;
      for (let sum = 0; sum < width; sum++) sums[first + sum] += near * values[start + sum];
    }
  }
  return sums;
}

/** The weighted mean at each scale in turn. `pair` says which weight and sum of a slot to read. */
export function nestedMean(
  sums: Float64Array,
  scales: Scale[],
  pair: number,
  prior: number,
): number {
  let mean = prior;
  for (let at = 0; at < scales.length; at++) {
    const { first, lean } = scales[at];
    mean = (sums[first + pair * 2 + 1] + lean * mean) / (sums[first + pair * 2] + lean);
  }
  return mean;
}

/** The variance of that mean, where one point's own scatter is 1. It grows as evidence thins. */
export function nestedDoubt(sums: Float64Array, scales: Scale[], pair: number): number {
  return scales.reduce((doubt, scale) => narrowed(doubt, scale, sums[scale.first + pair * 2]), 0);
}

export const narrowed = (widerDoubt: number, { lean }: Scale, weight: number): number =>
  (widerDoubt * lean + 1) / (weight + lean);

/** What a unit of weight at each scale counts for in that mean, and what is left to its prior. */
export function nestedShares(
  sums: Float64Array,
  scales: Scale[],
  pair: number,
): { perWeight: number[]; prior: number } {
  const perWeight: number[] = [];
  let prior = 1;
  for (const { first, lean } of scales.toReversed()) {
    perWeight.unshift(prior / (sums[first + pair * 2] + lean));
    prior = perWeight[0] * lean;
  }
  return { perWeight, prior };
}
