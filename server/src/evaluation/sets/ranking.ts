/**
 * A column's rows sorted by value, so that a median of some of them needs no sorting. At evenly
 * spaced marks it keeps a bit set of the rows so far: counting in those finds the right stretch.
 */
import { wordsFor } from "./bits.ts";

// More marks shorten a search's walk, and each takes a bit of memory for every row.
const LONGEST_STRETCH = 256;
const MOST_MARKS = 16;

export class Ranking {
  /** The rows whose value is known, lowest first. */
  readonly order: Uint16Array | Int32Array;
  /** How many stretches there are: a power of two, so that a search can halve them. */
  readonly marks: number = 1;
  readonly words: number;
  /** For each mark but 0, `words` words with a bit for each row that comes before it. */
  readonly before: Int32Array;

  /** A value that is negative or absent is unknown. */
  constructor(
    rows: number,
    readonly values: Int32Array | Float64Array,
  ) {
    const known: number[] = [];
    for (let row = 0; row < rows; row++) if (values[row] >= 0) known.push(row);
    known.sort((a, b) => values[a] - values[b]);
    this.order = rows <= 2 ** 16 ? new Uint16Array(known) : new Int32Array(known);
    while (this.marks < MOST_MARKS && this.marks * LONGEST_STRETCH < known.length) this.marks *= 2;
    this.words = wordsFor(rows);
    this.before = new Int32Array(this.marks * this.words);
    const passed = new Int32Array(this.words);
    for (let mark = 1, at = 0; mark <= this.marks; mark++) {
      for (; at < this.positionOf(mark); at++) passed[known[at] >> 5] |= 1 << known[at];
      this.before.set(passed, (mark - 1) * this.words);
    }
  }

  positionOf(mark: number): number {
    return Math.floor((mark * this.order.length) / this.marks);
  }

  /** No value before the mark is higher, and none after it is lower. */
  cutAt(mark: number): number {
    if (mark === 0) return -Infinity;
    return mark === this.marks ? Infinity : this.values[this.order[this.positionOf(mark)]];
  }

  /** A bit for each row whose value is known. */
  get known(): Int32Array {
    return this.before.subarray((this.marks - 1) * this.words);
  }
}
