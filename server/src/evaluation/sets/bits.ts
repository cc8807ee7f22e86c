/** Rows as bits, 32 to a word. `| 0` keeps V8 from checking each sum for overflow. */

/** Some of a list's rows: those whose bit is set in `words`, which start at the list's word `from`. */
export interface Bits {
  from: number;
  // Not a typed array, which takes longer to allocate than to fill.
  words: number[];
}

export const wordsFor = (rows: number): number => (rows + 31) >> 5;

export function bitCount(word: number): number {
  const pairs = (word - ((word >> 1) & 0x55555555)) | 0;
  const nibbles = ((pairs & 0x33333333) + ((pairs >> 2) & 0x33333333)) | 0;
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

export const lowestBit = (word: number): number => 31 - Math.clz32(word & (0 - word));

export function countOf({ words }: Bits): number {
  let count = 0;
  for (let at = 0; at < words.length; at++) count = (count + bitCount(words[at])) | 0;
  return count;
}

/** `rows` ascend, and there is at least one. */
export function bitsAt(rows: Int32Array): Bits {
  const from = rows[0] >> 5;
  const words = new Array<number>((rows[rows.length - 1] >> 5) - from + 1).fill(0);
  for (let at = 0; at < rows.length; at++) words[(rows[at] >> 5) - from] |= 1 << rows[at];
  return { from, words };
}

/** The word that holds the list's rows from 32 × `position`. */
export const wordAt = ({ from, words }: Bits, position: number): number =>
  position >= from && position < from + words.length ? words[position - from] : 0;

/** `mask` has a bit for each row of the whole list. */
export function masked({ from, words }: Bits, mask: Int32Array): Bits {
  const kept = new Array<number>(words.length);
  for (let at = 0; at < words.length; at++) kept[at] = words[at] & mask[(from + at) | 0];
  return { from, words: kept };
}

let scratch = new Int32Array(0);

/** Ascending, and overwritten by the next call. */
export function rowsOf({ from, words }: Bits): Int32Array {
  if (scratch.length < words.length * 32) scratch = new Int32Array(words.length * 32);
  const rows = scratch;
  let count = 0;
  for (let at = 0; at < words.length; at++) {
    for (let set = words[at]; set !== 0; set &= (set - 1) | 0) {
      rows[count++] = ((from + at) << 5) | lowestBit(set);
    }
  }
  return rows.subarray(0, count);
}
