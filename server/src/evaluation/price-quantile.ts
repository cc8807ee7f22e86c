/** Exact price quantiles of a set of hotels, through each city's `PricePlanes`. */
import { PLANES, type PricePlanes } from "../market/snapshot/price-planes.ts";
import type { Hotel, PriceIndex } from "../market/snapshot/snapshot.ts";
import { valueAt } from "../statistics.ts";

// Picking among this few is quicker than another pass.
const FEW = 32;

/** The chosen hotels of one city, a bit each, from its word `from`. */
interface Part {
  index: PriceIndex;
  from: number;
  chosen: Int32Array;
  /** Working space for one quantile: those who are still in. */
  left: Int32Array;
}

export type Selection = Part[];

/** `hotels` are open ones in the order of a scan: city by city, and by row within each. */
export function selectionOf(hotels: Hotel[]): Selection {
  const parts: Part[] = [];
  for (let at = 0; at < hotels.length;) {
    const { prices, row: firstRow } = hotels[at];
    const words = new Int32Array(prices.index.latest.words);
    let row = firstRow;
    for (; at < hotels.length && hotels[at].prices === prices; at++) {
      row = hotels[at].row;
      words[row >> 5] |= 1 << row;
    }
    const chosen = words.subarray(firstRow >> 5, (row >> 5) + 1);
    parts.push({ index: prices.index, from: firstRow >> 5, chosen, left: chosen.slice() });
  }
  return parts;
}

export function isSelected(selection: Selection, { prices, row }: Hotel): boolean {
  for (const { index, from, chosen } of selection) {
    const word = (row >> 5) - from;
    if (index === prices.index && word >= 0 && word < chosen.length)
      return (chosen[word] & (1 << row)) !== 0;
  }
  return false;
}

/**
 * Leaves in those whose bit in plane `by` is set (with `flip` 0) or clear (with -1), and counts how
 * many of them have their bit in plane `next` set.
 */
function sift(
  { left, from }: Part,
  { bits, words }: PricePlanes,
  by: number,
  flip: number,
  next: number,
): number {
  const byStart = by * words + from;
  const nextStart = next * words + from;
  let count = 0;
  for (let word = 0; word < left.length; word++) {
    let set = left[word] & (bits[byStart + word] ^ flip);
    left[word] = set;
    set &= bits[nextStart + word];
    set = (set - ((set >> 1) & 0x55555555)) | 0;
    set = ((set & 0x33333333) + ((set >> 2) & 0x33333333)) | 0;
    count += Math.imul((set + (set >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
  }
  return count;
}

function addPrices(
  { left, from }: Part,
  { bits, words, prices }: PricePlanes,
  by: number,
  flip: number,
  found: number[],
): void {
  for (let word = 0; word < left.length; word++) {
    for (
      let set = left[word] & (bits[by * words + from + word] ^ flip);
      set !== 0;
      set &= set - 1
    ) {
      found.push(prices[((from + word) << 5) + 31 - Math.clz32(set & -set)]);
    }
  }
}

/** `n` is how many hotels have the price that `pick` chooses; with none, `cents` is NaN. */
export function priceQuantile(
  selection: Selection,
  pick: (index: PriceIndex) => PricePlanes | undefined,
  fraction: number,
): { cents: number; n: number } {
  const parts = selection.filter(({ index }) => pick(index));
  const planes = parts.map(({ index }) => pick(index) as PricePlanes);
  let n = 0;
  for (let at = 0; at < parts.length; at++) {
    parts[at].left.set(parts[at].chosen);
    n += sift(parts[at], planes[at], 0, 0, 0);
  }
  let position = (n - 1) * fraction;
  let plane = 0;
  let flip = 0;
  for (let count = n; plane + 1 < PLANES && count > FEW; plane++) {
    let cheaper = count;
    for (let at = 0; at < parts.length; at++)
      cheaper -= sift(parts[at], planes[at], plane, flip, plane + 1);
    const isDearer = position >= cheaper;
    // The two ranks to interpolate between are on either side of this split.
    if (!isDearer && position > cheaper - 1) break;
    if (isDearer) position -= cheaper;
    count = isDearer ? count - cheaper : cheaper;
    flip = isDearer ? 0 : -1;
  }
  const prices: number[] = [];
  for (let at = 0; at < parts.length; at++) addPrices(parts[at], planes[at], plane, flip, prices);
  return { cents: n === 0 ? NaN : valueAt(prices, position), n };
}

export const latestPrices = (index: PriceIndex): PricePlanes => index.latest;
