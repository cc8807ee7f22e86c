/**
 * The sums that `gather` gives at a pin, for a whole stretch of cells at once.
 *
 * A point counts by the cube of a parabola, which is a polynomial in the column, and a sum of
 * polynomials is one too. So a point is handled twice a row, where its reach begins and where it
 * ends, and each cell reads one running polynomial, however many points reach it.
 */
import { range } from "d3-array";
import { SUM_COUNT, type Layer, type Slot } from "../forecast/layers.ts";
import { groupBy } from "../statistics.ts";
import { chords } from "./chords.ts";
import { pointsOn, type Grid, type GridPoints, type Stretch } from "./grid.ts";

/** In columns. Sixth powers of much larger numbers would cost the sums their last digits. */
export const WIDEST_STRETCH = 256;
/** Where a point reaches no more cells of a row, visiting them is quicker, and more exact. */
const FEW_CELLS = 8;
/** So is it for any point that reaches no farther than this. */
const SHORT_REACH_KM = 4;

interface Source extends Slot {
  points: GridPoints;
  values: Float64Array;
}

const middleOf = ({ columns }: Stretch): number => (columns[0] + columns[columns.length - 1]) / 2;

type TakeChords = (stretch: Stretch, count: number, source: Source, mostCells: number) => void;

interface Adder {
  /** By cell. */
  sums: Float64Array[];
  clear(stretch: Stretch): void;
  /** Takes a batch's chords of up to `mostCells` cells. */
  addToEachCell: TakeChords;
  /** Takes its longer ones. */
  noteChanges: TakeChords;
  /** Adds the changes that were noted to the sums, and forgets them. */
  addUp(stretch: Stretch, slot: Slot): void;
}

/** The arithmetic and its memory. Like `chords`, it is made once and reads its own constants. */
function makeAdder(): Adder {
  const { spans, parabolas } = chords;
  const terms = 7;
  const sumCount = SUM_COUNT;
  /** For each cell and each sum of one slot: what its polynomial gains over the cell before. */
  const changes = new Float64Array(WIDEST_STRETCH * sumCount * terms);
  /** With a spare cell, since the last three sums below may run over. */
  const allSums = new Float64Array((WIDEST_STRETCH + 1) * sumCount);
  const nearness = new Float64Array(WIDEST_STRETCH);
  // The mask changes no place. It shows the compiler that none can overflow.
  const small = (place: number): number => place & 0xffffff;
  const startOf = (polynomial: number): number => small(polynomial) * terms;

  return {
    sums: range(0, allSums.length, sumCount).map((at) => allSums.subarray(at, at + sumCount)),

    clear({ columns }: Stretch): void {
      allSums.fill(0, 0, columns.length * sumCount);
    },

    addToEachCell(
      { columns }: Stretch,
      count: number,
      { values, first, width }: Source,
      mostCells: number,
    ): void {
      for (let at = 0; at < 3 * count; at += 3) {
        const enters = spans[at + 1];
        const leaves = spans[at + 2];
        if (leaves - enters > mostCells) continue;
        const height = parabolas[at];
        const steepness = parabolas[at + 1];
        const peak = parabolas[at + 2];
        for (let cell = enters; cell < leaves; cell++) {
          const aside = columns[cell] - peak;
          const parabola = height - steepness * aside * aside;
          nearness[cell] = parabola * parabola * parabola;
        }
        // Three sums at a time, since a loop over so few cells costs more than its additions.
        for (let sum = 0; sum < width; sum += 3) {
          const own = spans[at] * width + sum;
          const one = values[own];
          const two = sum + 1 < width ? values[own + 1] : 0;
          const three = sum + 2 < width ? values[own + 2] : 0;
          for (let cell = enters; cell < leaves; cell++) {
            const start = small(Math.imul(cell, sumCount) + first + sum);
            const near = nearness[cell];
            allSums[start] += near * one;
            allSums[start + 1] += near * two;
            allSums[start + 2] += near * three;
          }
        }
      }
    },

    noteChanges(
      stretch: Stretch,
      count: number,
      { values, width }: Source,
      mostCells: number,
    ): void {
      const cells = stretch.columns.length;
      const middle = middleOf(stretch);
      for (let at = 0; at < 3 * count; at += 3) {
        const enters = spans[at + 1];
        const leaves = spans[at + 2];
        if (leaves - enters <= mostCells) continue;

        // The parabola is a + b·x + c·x², with x counted from the middle. These are its cube's terms.
        const peak = parabolas[at + 2] - middle;
        const c = -parabolas[at + 1];
        const b = -2 * c * peak;
        const a = parabolas[at] + c * peak * peak;
        const x0 = a * a * a;
        const x1 = 3 * a * a * b;
        const x2 = 3 * a * (a * c + b * b);
        const x3 = b * (6 * a * c + b * b);
        const x4 = 3 * c * (a * c + b * b);
        const x5 = 3 * b * c * c;
        const x6 = c * c * c;
        const own = Math.imul(spans[at], width);
        const entry = Math.imul(enters, width);
        const exit = Math.imul(leaves, width);
        for (let sum = 0; sum < width; sum++) {
          const value = values[(own + sum) | 0];
          if (value === 0) continue;
          const gains = startOf(entry + sum);
          changes[gains] += value * x0;
          changes[gains + 1] += value * x1;
          changes[gains + 2] += value * x2;
          changes[gains + 3] += value * x3;
          changes[gains + 4] += value * x4;
          changes[gains + 5] += value * x5;
          changes[gains + 6] += value * x6;
          if (leaves === cells) continue;
          const loses = startOf(exit + sum);
          changes[loses] -= value * x0;
          changes[loses + 1] -= value * x1;
          changes[loses + 2] -= value * x2;
          changes[loses + 3] -= value * x3;
          changes[loses + 4] -= value * x4;
          changes[loses + 5] -= value * x5;
          changes[loses + 6] -= value * x6;
        }
      }
    },

    addUp(stretch: Stretch, { first, width }: Slot): void {
      const { columns } = stretch;
      const middle = middleOf(stretch);
      for (let sum = 0; sum < width; sum++) {
        let x0 = 0, x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0, x6 = 0; // prettier-ignore
        for (let cell = 0; cell < columns.length; cell++) {
          const at = startOf(cell * width + sum);
          x0 += changes[at];
          x1 += changes[at + 1];
          x2 += changes[at + 2];
          x3 += changes[at + 3];
          x4 += changes[at + 4];
          x5 += changes[at + 5];
          x6 += changes[at + 6];
          const x = columns[cell] - middle;
          allSums[cell * sumCount + first + sum] +=
            x0 + x * (x1 + x * (x2 + x * (x3 + x * (x4 + x * (x5 + x * x6)))));
        }
      }
      changes.fill(0, 0, columns.length * width * terms);
    },
  };
}

const adder = makeAdder();

export class Sweep {
  /** The layers of each slot. */
  private readonly slots: Source[][];

  constructor(grid: Grid, layers: Layer[]) {
    const sources = layers.map(({ reachKm, first, width, points, values }) => ({
      reachKm,
      first,
      width,
      values,
      points: pointsOn(grid)(points.items),
    }));
    this.slots = [...groupBy(sources, ({ first }) => first).values()];
  }

  /** Gives `read` each cell's sums, which last only for that call. */
  along(row: number, stretch: Stretch, read: (cell: number, sums: Float64Array) => void): void {
    const cells = stretch.columns.length;
    adder.clear(stretch);
    for (const sources of this.slots) {
      const mostCells = sources[0].reachKm <= SHORT_REACH_KM ? cells : FEW_CELLS;
      for (const source of sources) {
        chords.cut(source.points, source.reachKm, row, stretch, (count) => {
          adder.addToEachCell(stretch, count, source, mostCells);
          if (cells > mostCells) adder.noteChanges(stretch, count, source, mostCells);
        });
      }
      if (cells > mostCells) adder.addUp(stretch, sources[0]);
    }
    for (let cell = 0; cell < cells; cell++) read(cell, adder.sums[cell]);
  }
}
