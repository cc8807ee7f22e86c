/** A city's 500 m cells, and which of them a point reaches. */
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from "@hotel-invest/common";
import { CELL_KM } from "@hotel-invest/common/scan";
import { bisectLeft, bisectRight } from "d3-array";

/** A cell's centre is at row × latStep, column × lngStep. */
export interface Grid {
  latStep: number;
  lngStep: number;
}

export const narrowingAt = (lat: number): number => Math.cos(lat * RADIANS_PER_DEGREE);

// To six decimals, as a pin is, so that a pin can stand exactly on a centre.
const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

export const gridAround = ({ lat }: Point): Grid => ({
  latStep: rounded(CELL_KM / KM_PER_DEGREE),
  lngStep: rounded(CELL_KM / KM_PER_DEGREE / narrowingAt(lat)),
});

export const centreOf = (grid: Grid, row: number, column: number): Point => ({
  lat: rounded(row * grid.latStep),
  lng: rounded(column * grid.lngStep),
});

/** Some cells of one row, which need not be side by side. */
export class Stretch {
  readonly narrowing: number;
  /** For each column from the first, and one past the last: how many of the cells lie west of it. */
  private readonly cellsBefore: number[] = [];

  /** `columns` ascend, and there is at least one. */
  constructor(
    grid: Grid,
    readonly row: number,
    readonly columns: number[],
  ) {
    this.narrowing = narrowingAt(row * grid.latStep);
    columns.forEach((column, cell) => {
      while (this.cellsBefore.length <= column - columns[0]) this.cellsBefore.push(cell);
    });
    this.cellsBefore.push(columns.length);
  }

  /** `column` may be fractional, or outside the stretch. */
  cellsWestOf(column: number): number {
    const { cellsBefore, columns } = this;
    const at = (Math.ceil(column) - columns[0]) | 0;
    return at <= 0 ? 0 : at < cellsBefore.length ? cellsBefore[at] : columns.length;
  }
}

/**
 * Circles of one radius around points, in the grid's own measure. Along a row, 1 − (distance ÷
 * radius)² is a parabola: `height − steepness × (column − the point's column)²`. Within 50 km that
 * distance is the great-circle one to a few millionths.
 */
export class Circles {
  readonly columns: Float64Array;
  private readonly rows: Float64Array;
  private readonly steepnesses: Float64Array;
  private readonly radiusInRows: number;

  /** `points` are sorted from the south. */
  constructor(
    private readonly grid: Grid,
    points: Point[],
    radiusKm: number,
  ) {
    [this.columns, this.rows, this.steepnesses] = [0, 1, 2].map(
      () => new Float64Array(points.length),
    );
    const columnShare = (grid.lngStep * KM_PER_DEGREE) / radiusKm;
    for (let point = 0; point < points.length; point++) {
      const { lat, lng } = points[point];
      this.columns[point] = lng / grid.lngStep;
      this.rows[point] = lat / grid.latStep;
      this.steepnesses[point] = narrowingAt(lat) * columnShare * columnShare;
    }
    this.radiusInRows = radiusKm / KM_PER_DEGREE / grid.latStep;
  }

  /** The points whose circles cross a row: from the first, up to but not including the second. */
  crossing(row: number): [number, number] {
    const { rows, radiusInRows } = this;
    return [bisectRight(rows, row - radiusInRows), bisectLeft(rows, row + radiusInRows)];
  }

  height(point: number, row: number): number {
    const share = (this.rows[point] - row) / this.radiusInRows;
    return 1 - share * share;
  }

  steepness(point: number, narrowing: number): number {
    return narrowing * this.steepnesses[point];
  }

  /** Along a row, `steps` gains 1 at the cell where a circle begins, and loses 1 where it ends. */
  noteSteps(row: number, firstColumn: number, steps: Int32Array): void {
    const narrowing = narrowingAt(row * this.grid.latStep);
    const [first, end] = this.crossing(row);
    for (let point = first; point < end; point++) {
      const half = Math.sqrt(this.height(point, row) / this.steepness(point, narrowing));
      const begins = Math.max(0, Math.ceil(this.columns[point] - half) - firstColumn);
      const ends = Math.min(steps.length - 1, Math.ceil(this.columns[point] + half) - firstColumn);
      if (begins >= ends) continue;
      steps[begins]++;
      steps[ends]--;
    }
  }
}
