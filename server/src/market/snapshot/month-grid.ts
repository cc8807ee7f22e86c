import type { Month } from "@hotel-invest/common";

/** No stored figure is negative. */
export const UNKNOWN = -1;

/** One figure for each month and each hotel or block (a row). */
export class MonthGrid {
  private readonly first: Month;
  private readonly columns: Int32Array[];

  /** With no `last` month the grid is empty, and takes no memory. */
  constructor(
    readonly rows: number,
    last: Month | null,
    width: number,
  ) {
    const months = last === null ? 0 : width;
    const cells = new Int32Array(rows * months).fill(UNKNOWN);
    this.first = (last ?? 0) - months + 1;
    this.columns = Array.from({ length: months }, (_, at) =>
      cells.subarray(at * rows, (at + 1) * rows),
    );
  }

  get months(): Month[] {
    return this.columns.map((_, at) => this.first + at);
  }

  /** Every row's figure, if the grid reaches that month. */
  in(month: Month): Int32Array | undefined {
    const at = month - this.first;
    return at >= 0 && at < this.columns.length ? this.columns[at] : undefined;
  }

  at(row: number, month: Month): number {
    return this.in(month)?.[row] ?? UNKNOWN;
  }

  /** Months outside the grid are dropped. */
  set(row: number, month: Month, value: number): void {
    const column = this.in(month);
    if (column) column[row] = value;
  }
}
