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
  private readonly narrowings: Float64Array;
  private readonly radiusInRows: number;

  /** `points` are sorted from the south. */
  constructor(
    private readonly grid: Grid,
    points: Point[],
    radiusKm: number,
  ) {
    this.columns = new Float64Array(points.map(({ lng }) => lng / grid.lngStep));
    this.rows = new Float64Array(points.map(({ lat }) => lat / grid.latStep));
    this.narrowings = new Float64Array(points.map(({ lat }) => narrowingAt(lat)));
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

  steepness(point: number, { narrowing }: Stretch): number {
    const share = this.grid.lngStep / this.grid.latStep / this.radiusInRows;
    return narrowing * this.narrowings[point] * share * share;
  }

  /** For each cell, how many circles hold its centre. */
  countAlong(stretch: Stretch): Int32Array {
    const counts = new Int32Array(stretch.columns.length + 1);
    const [first, end] = this.crossing(stretch.row);
    for (let point = first; point < end; point++) {
      const half = Math.sqrt(this.height(point, stretch.row) / this.steepness(point, stretch));
      counts[stretch.cellsWestOf(this.columns[point] - half)]++;
      counts[stretch.cellsWestOf(this.columns[point] + half)]--;
    }
    for (let cell = 1; cell < counts.length; cell++) counts[cell] += counts[cell - 1];
    return counts;
  }
}
