/** A set of open hotels as bits, which gives tier counts and exact price quantiles 32 hotels at a time. */
import { TIERS } from "@hotel-invest/common";
import { PLANES, type PricePlanes } from "../market/snapshot/price-planes.ts";
import type { Hotel, PriceIndex } from "../market/snapshot/snapshot.ts";
import { sumBy, valueAt } from "../statistics.ts";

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

/** One city's part of a selection. `rows` ascend, and there is at least one. */
export function selectRows(index: PriceIndex, rows: Int32Array): Part {
  const from = rows[0] >> 5;
  const chosen = new Int32Array((rows[rows.length - 1] >> 5) - from + 1);
  for (let at = 0; at < rows.length; at++) chosen[(rows[at] >> 5) - from] |= 1 << rows[at];
  return { index, from, chosen, left: new Int32Array(chosen.length) };
}

function bitCount(word: number): number {
  const pairs = (word - ((word >> 1) & 0x55555555)) | 0;
  const nibbles = ((pairs & 0x33333333) + ((pairs >> 2) & 0x33333333)) | 0;
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** How many of the chosen have their bit in `bits` set. It leaves just those in. */
function startWith({ chosen, left, from }: Part, bits: Int32Array): number {
  let count = 0;
  for (let word = 0; word < chosen.length; word++) {
    count = (count + bitCount((left[word] = chosen[word] & bits[(from + word) | 0]))) | 0;
  }
  return count;
}

/** In the order of `TIERS`. */
export const tierSizes = (selection: Selection): number[] =>
  TIERS.map((_, rank) => sumBy(selection, (part) => startWith(part, part.index.tiers[rank])));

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
    const kept = left[word] & (bits[(byStart + word) | 0] ^ flip);
    left[word] = kept;
    count = (count + bitCount(kept & bits[(nextStart + word) | 0])) | 0;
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
  for (let at = 0; at < parts.length; at++) n += startWith(parts[at], planes[at].bits);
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
