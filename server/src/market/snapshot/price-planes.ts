/**
 * A bit-sliced index of prices. Each price gets an 8-bit level on a scale that all cities share, and
 * each bit of it is stored for 32 hotels to a word. Narrowing a set of hotels down to the level
 * that holds its median then takes eight passes over words rather than a pass over hotels.
 */
import { UNKNOWN } from "./month-grid.ts";

const LEVEL_BITS = 8;
/** Plane 0 marks the known prices. The rest are a level's bits, highest first. */
export const PLANES = LEVEL_BITS + 1;

const CHEAPEST_CENTS = 6000;
const LEVELS_PER_DOUBLING = 48;

/** About 1.5% apart, from ¥60 to ¥2,400. Prices beyond share the end levels, and are still exact. */
function levelOf(cents: number): number {
  const level = Math.floor(Math.log2(cents / CHEAPEST_CENTS) * LEVELS_PER_DOUBLING);
  return Math.min(2 ** LEVEL_BITS - 1, Math.max(0, level));
}

export class PricePlanes {
  readonly words: number;
  readonly bits: Int32Array;

  constructor(
    rows: number,
    readonly prices: Int32Array,
  ) {
    this.words = (rows + 31) >> 5;
    this.bits = new Int32Array(this.words * PLANES);
    for (let row = 0; row < rows; row++) {
      const cents = prices[row];
      if (cents === UNKNOWN) continue;
      const code = levelOf(cents) | (1 << LEVEL_BITS);
      for (let plane = 0; plane < PLANES; plane++) {
        this.bits[plane * this.words + (row >> 5)] |= ((code >> (LEVEL_BITS - plane)) & 1) << row;
      }
    }
  }
}
