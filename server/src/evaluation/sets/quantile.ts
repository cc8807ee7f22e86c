/** An exact quantile of chosen rows from several lists, found by halving them plane by plane. */
import { valueAt } from "../../statistics.ts";
import { PLANES, type BitPlanes } from "./bit-planes.ts";
import { bitCount, countOf, masked, rowsOf, type Bits } from "./bits.ts";

// Picking among this few is quicker than another pass.
const FEW = 32;

export interface Quantile {
  /** NaN if no value is known. */
  value: number;
  /** How many values are known. */
  n: number;
}

/**
 * Leaves in those whose bit in plane `by` is set (with `flip` 0) or clear (with -1), and counts how
 * many of them have their bit in plane `next` set.
 */
function sift(left: Bits, planes: BitPlanes, by: number, flip: number, next: number): number {
  const { from, words } = left;
  const { bits } = planes;
  const byStart = by * planes.words + from;
  const nextStart = next * planes.words + from;
  let count = 0;
  for (let at = 0; at < words.length; at++) {
    const kept = words[at] & (bits[(byStart + at) | 0] ^ flip);
    words[at] = kept;
    count = (count + bitCount(kept & bits[(nextStart + at) | 0])) | 0;
  }
  return count;
}

/** `chosen` and `planes` are side by side, one for each list. */
export function quantileOf(chosen: Bits[], planes: BitPlanes[], fraction: number): Quantile {
  const left = chosen.map((bits, list) => masked(bits, planes[list].bits));
  let n = 0;
  for (const bits of left) n += countOf(bits);
  let position = (n - 1) * fraction;
  let plane = 0;
  let flip = 0;
  for (let count = n; plane + 1 < PLANES && count > FEW; plane++) {
    let lower = count;
    for (let list = 0; list < left.length; list++)
      lower -= sift(left[list], planes[list], plane, flip, plane + 1);
    const isHigher = position >= lower;
    // The two ranks to interpolate between are on either side of this split.
    if (!isHigher && position > lower - 1) break;
    if (isHigher) position -= lower;
    count = isHigher ? count - lower : lower;
    flip = isHigher ? 0 : -1;
  }
  const candidates: number[] = [];
  left.forEach((bits, list) => {
    sift(bits, planes[list], plane, flip, plane);
    const [rows, { values }] = [rowsOf(bits), planes[list]];
    for (let at = 0; at < rows.length; at++) candidates.push(values[rows[at]]);
  });
  return { value: n === 0 ? NaN : valueAt(candidates, position), n };
}
