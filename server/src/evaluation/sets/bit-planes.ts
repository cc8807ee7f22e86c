/**
 * A bit-sliced index of one figure. Each value gets an 8-bit level on a scale that all cities share,
 * and each bit of it is stored for 32 hotels to a word. Narrowing a set of hotels down to the level
 * that holds its median then takes eight passes over words rather than a pass over hotels.
 */
import { wordsFor } from "./bits.ts";

const LEVEL_BITS = 8;
const LEVELS = 2 ** LEVEL_BITS;
/** Plane 0 marks the known values. The rest are a level's bits, highest first. */
export const PLANES = LEVEL_BITS + 1;

/** Where most values lie. Those beyond share the end levels, which is slower but still exact. */
export type Scale = readonly [low: number, high: number];

export class BitPlanes {
  readonly words: number;
  readonly bits: Int32Array;

  /** A value that is negative or absent is unknown. */
  constructor(
    rows: number,
    readonly values: Int32Array | Float64Array,
    [low, high]: Scale,
  ) {
    this.words = wordsFor(rows);
    this.bits = new Int32Array(this.words * PLANES);
    const levelsPerLog = LEVELS / Math.log(high / low);
    for (let row = 0; row < Math.min(rows, values.length); row++) {
      if (values[row] < 0) continue;
      const level = Math.floor(Math.log(values[row] / low) * levelsPerLog);
      const code = Math.min(LEVELS - 1, Math.max(0, level)) | LEVELS;
      for (let plane = 0; plane < PLANES; plane++) {
        this.bits[plane * this.words + (row >> 5)] |= ((code >> (LEVEL_BITS - plane)) & 1) << row;
      }
    }
  }
}
