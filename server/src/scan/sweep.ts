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
import { Circles, type Grid, type Stretch } from "./grid.ts";

/** In columns. Sixth powers of much larger numbers would cost the sums their last digits. */
export const WIDEST_STRETCH = 256;
const TERMS = 7;
/** A point that reaches no farther touches so few cells that visiting them is quicker, and more exact. */
const SHORT_REACH_KM = 4;

interface Source {
  circles: Circles;
  values: Float64Array;
}

const middleOf = ({ columns }: Stretch): number => (columns[0] + columns[columns.length - 1]) / 2;

function note(changes: Float64Array, enters: number, leaves: number, term: number): void {
  changes[enters | 0] += term;
  changes[leaves | 0] -= term;
}

export class Sweep {
  private readonly slots: (Slot & { sources: Source[] })[];
  /** For each cell and each sum of one slot: what its polynomial gains over the cell before. */
  private readonly changes: Float64Array;
  private readonly allSums = new Float64Array(WIDEST_STRETCH * SUM_COUNT);
  /** The same memory, cell by cell. */
  private readonly sums: Float64Array[];

  constructor(grid: Grid, layers: Layer[]) {
    this.slots = [...groupBy(layers, ({ first }) => first).values()].map((own) => ({
      ...own[0],
      sources: own.map(({ points, reachKm, values }) => ({
        circles: new Circles(grid, points.items, reachKm),
        values,
      })),
    }));
    const all = this.allSums;
    this.sums = range(0, all.length, SUM_COUNT).map((at) => all.subarray(at, at + SUM_COUNT));
    const widest = Math.max(0, ...layers.map(({ width }) => width));
    this.changes = new Float64Array((WIDEST_STRETCH + 1) * widest * TERMS);
  }

  /** Gives `read` each cell's sums, which last only until the next stretch. */
  along(stretch: Stretch, read: (cell: number, sums: Float64Array) => void): void {
    const cells = stretch.columns.length;
    this.allSums.fill(0, 0, cells * SUM_COUNT);
    for (const slot of this.slots) {
      if (slot.reachKm <= SHORT_REACH_KM) {
        for (const source of slot.sources) this.addToEachCell(stretch, source, slot);
        continue;
      }
      this.changes.fill(0, 0, (cells + 1) * slot.width * TERMS);
      for (const source of slot.sources) this.noteChanges(stretch, source, slot.width);
      this.addUp(stretch, slot);
    }
    for (let cell = 0; cell < cells; cell++) read(cell, this.sums[cell]);
  }

  private addToEachCell(stretch: Stretch, { circles, values }: Source, slot: Slot): void {
    const { allSums } = this;
    const { width } = slot;
    const [first, end] = circles.crossing(stretch.row);
    for (let point = first; point < end; point++) {
      const height = circles.height(point, stretch.row);
      const steepness = circles.steepness(point, stretch.narrowing);
      const half = Math.sqrt(height / steepness);
      const peak = circles.columns[point];
      const leaves = stretch.cellsWestOf(peak + half);
      for (let cell = stretch.cellsWestOf(peak - half); cell < leaves; cell++) {
        const aside = stretch.columns[cell] - peak;
        const parabola = height - steepness * aside * aside;
        const near = parabola * parabola * parabola;
        const start = cell * SUM_COUNT + slot.first;
        for (let sum = 0; sum < width; sum++)
          allSums[start + sum] += near * values[point * width + sum];
      }
    }
  }

  private noteChanges(stretch: Stretch, { circles, values }: Source, width: number): void {
    const { changes } = this;
    const middle = middleOf(stretch);
    const [first, end] = circles.crossing(stretch.row);
    for (let point = first; point < end; point++) {
      const height = circles.height(point, stretch.row);
      const steepness = circles.steepness(point, stretch.narrowing);
      const half = Math.sqrt(height / steepness);
      const enters = stretch.cellsWestOf(circles.columns[point] - half);
      const leaves = stretch.cellsWestOf(circles.columns[point] + half);
      if (enters === leaves) continue;

      // The parabola is a + b·x + c·x², with x counted from the middle. These are its cube's terms.
      const peak = circles.columns[point] - middle;
      const a = height - steepness * peak * peak;
      const b = 2 * steepness * peak;
      const c = -steepness;
      const x0 = a * a * a;
      const x1 = 3 * a * a * b;
      const x2 = 3 * a * (a * c + b * b);
      const x3 = b * (6 * a * c + b * b);
      const x4 = 3 * c * (a * c + b * b);
      const x5 = 3 * b * c * c;
      const x6 = c * c * c;
      for (let sum = 0; sum < width; sum++) {
        const value = values[point * width + sum];
        if (value === 0) continue;
        const gains = Math.imul(enters * width + sum, TERMS);
        const loses = Math.imul(leaves * width + sum, TERMS);
        note(changes, gains, loses, value * x0);
        note(changes, gains + 1, loses + 1, value * x1);
        note(changes, gains + 2, loses + 2, value * x2);
        note(changes, gains + 3, loses + 3, value * x3);
        note(changes, gains + 4, loses + 4, value * x4);
        note(changes, gains + 5, loses + 5, value * x5);
        note(changes, gains + 6, loses + 6, value * x6);
      }
    }
  }

  private addUp(stretch: Stretch, { first, width }: Slot): void {
    const { changes, allSums } = this;
    const { columns } = stretch;
    const middle = middleOf(stretch);
    for (let sum = 0; sum < width; sum++) {
      let x0 = 0, x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0, x6 = 0; // prettier-ignore
      for (let cell = 0, at = sum * TERMS; cell < columns.length; cell++, at += width * TERMS) {
        x0 += changes[at];
        x1 += changes[at + 1];
        x2 += changes[at + 2];
        x3 += changes[at + 3];
        x4 += changes[at + 4];
        x5 += changes[at + 5];
        x6 += changes[at + 6];
        const x = columns[cell] - middle;
        allSums[cell * SUM_COUNT + first + sum] =
          x0 + x * (x1 + x * (x2 + x * (x3 + x * (x4 + x * (x5 + x * x6)))));
      }
    }
  }
}
