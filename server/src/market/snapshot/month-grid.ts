import type { Month } from "@hotel-invest/common";

/** No stored figure is negative. */
export const UNKNOWN = -1;

/** One figure for each hotel or block (a row) and each month, with a row's months side by side. */
export class MonthGrid<Cells extends Int32Array | Float64Array = Int32Array | Float64Array> {
  readonly first: Month;
  readonly width: number;
  readonly cells: Cells;

  /** With no `last` month the grid is empty, and takes no memory. */
  constructor(
    Storage: new (length: number) => Cells,
    rows: number,
    last: Month | null,
    width: number,
  ) {
    this.width = last === null ? 0 : width;
    this.first = (last ?? 0) - this.width + 1;
    this.cells = new Storage(rows * this.width);
    this.cells.fill(UNKNOWN);
  }

  at(row: number, month: Month): number {
    const column = month - this.first;
    return column >= 0 && column < this.width ? this.cells[row * this.width + column] : UNKNOWN;
  }

  /** Months outside the grid are dropped. */
  set(row: number, month: Month, value: number): void {
    const column = month - this.first;
    if (column >= 0 && column < this.width) this.cells[row * this.width + column] = value;
  }
}
