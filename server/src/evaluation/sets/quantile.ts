/** An exact quantile of chosen rows from several lists, found by halving them plane by plane. */
import { valueAt } from "../../statistics.ts";
import { PLANES, type BitPlanes } from "./bit-planes.ts";
import { bitCount, lowestBit, type Bits } from "./bits.ts";

// Picking among the last few values costs about this many words of a pass for each of them.
const WORDS_PER_PICK = 5;

export interface Quantile {
  /** NaN if no value is known. */
  value: number;
  /** How many values are known. */
  n: number;
}

/** One list's rows in a search. Those still in are `left`, which is as long as `words`. */
export interface Search extends Bits {
  left: Int32Array;
}

export const searchIn = ({ from, words }: Bits): Search => ({
  from,
  words,
  left: new Int32Array(words.length),
});

/** Starts with those whose value is known, and counts them. */
function start({ from, words, left }: Search, { bits }: BitPlanes): number {
  let count = 0;
  for (let at = 0; at < left.length; at++) {
    count = (count + bitCount((left[at] = words[at] & bits[(from + at) | 0]))) | 0;
  }
  return count;
}

/**
 * Leaves in those whose bit in plane `by` is set (with `flip` 0) or clear (with -1), and counts how
 * many of them have their bit in the next plane set.
 */
function sift(
  { from, left }: Search,
  { bits, words }: BitPlanes,
  by: number,
  flip: number,
): number {
  const first = by * words + from;
  let count = 0;
  for (let at = 0; at < left.length; at++) {
    const kept = left[at] & (bits[(first + at) | 0] ^ flip);
    left[at] = kept;
    count = (count + bitCount(kept & bits[(first + at + words) | 0])) | 0;
  }
  return count;
}

/** Sifts once more, and adds the values of those who are left to `found`. */
function collect(
  { from, left }: Search,
  { bits, words, values }: BitPlanes,
  by: number,
  flip: number,
  found: number[],
): void {
  const first = by * words + from;
  for (let at = 0; at < left.length; at++) {
    for (let set = left[at] & (bits[(first + at) | 0] ^ flip); set !== 0; set &= (set - 1) | 0) {
      found.push(values[((from + at) << 5) | lowestBit(set)]);
    }
  }
}

/** `searches` and `planes` are side by side, one for each list. */
export function quantileOf(searches: Search[], planes: BitPlanes[], fraction: number): Quantile {
  let n = 0;
  let words = 0;
  for (let list = 0; list < searches.length; list++) {
    n += start(searches[list], planes[list]);
    words += searches[list].left.length;
  }
  let position = (n - 1) * fraction;
  let plane = 0;
  let flip = 0;
  for (let count = n; plane + 1 < PLANES && count * WORDS_PER_PICK > words; plane++) {
    let lower = count;
    for (let list = 0; list < searches.length; list++)
      lower -= sift(searches[list], planes[list], plane, flip);
    const isHigher = position >= lower;
    // The two ranks to interpolate between are on either side of this split.
    if (!isHigher && position > lower - 1) break;
    if (isHigher) position -= lower;
    count = isHigher ? count - lower : lower;
    flip = isHigher ? 0 : -1;
  }
  const found: number[] = [];
  for (let list = 0; list < searches.length; list++)
    collect(searches[list], planes[list], plane, flip, found);
  return { value: n === 0 ? NaN : valueAt(found, position), n };
}
