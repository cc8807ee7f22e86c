/** Rows as bits, 32 to a word. `| 0` keeps V8 from checking each sum for overflow. */

/** Some of a list's rows. `words` covers the list, and only those from `from` up to `to` have any. */
export interface Bits {
  words: Int32Array;
  from: number;
  to: number;
  count: number;
}

export const wordsFor = (rows: number): number => (rows + 31) >> 5;

export function bitCount(word: number): number {
  const pairs = (word - ((word >> 1) & 0x55555555)) | 0;
  const nibbles = ((pairs & 0x33333333) + ((pairs >> 2) & 0x33333333)) | 0;
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

export const lowestBit = (word: number): number => 31 - Math.clz32(word & (0 - word));

/** How many are also in a mask over the list, which starts at `masks[start]`. */
export function countIn({ words, from, to }: Bits, masks: Int32Array, start: number): number {
  let count = 0;
  for (let at = from; at < to; at++)
    count = (count + bitCount(words[at] & masks[(start + at) | 0])) | 0;
  return count;
}

/** `rows` ascend, and there is at least one. */
export function bitsAt(rows: number[], listLength: number): Bits {
  const words = new Int32Array(wordsFor(listLength));
  for (let at = 0; at < rows.length; at++) words[rows[at] >> 5] |= 1 << rows[at];
  return { words, from: rows[0] >> 5, to: (rows[rows.length - 1] >> 5) + 1, count: rows.length };
}

/** Those that are in `mask`, or with `flip` -1 those that aren't. */
export function masked({ words, from, to }: Bits, mask: Int32Array, flip = 0): Bits {
  const kept = new Int32Array(words.length);
  let count = 0;
  for (let at = from; at < to; at++) {
    kept[at] = words[at] & (mask[at] ^ flip);
    count = (count + bitCount(kept[at])) | 0;
  }
  return { words: kept, from, to, count };
}

/** Ascending. */
export function rowsOf({ words, from, to, count }: Bits): number[] {
  const rows = new Array<number>(count);
  let next = 0;
  for (let at = from; at < to; at++) {
    for (let set = words[at]; set !== 0; set &= (set - 1) | 0) {
      rows[next++] = (at << 5) | lowestBit(set);
    }
  }
  return rows;
}
