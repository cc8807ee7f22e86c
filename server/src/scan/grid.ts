/** A city's 500 m cells, and which of them a point reaches. */
import { KM_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from "@hotel-invest/common";
import { CELL_KM } from "@hotel-invest/common/scan";
import { memoised } from "../memo.ts";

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
  /** For each column from the first, and one past the last: how many of the cells lie west of it. */
  readonly cellsBefore: Int32Array;
  readonly columns: Int32Array;

  /** `columns` ascend, and there is at least one. */
  constructor(columns: number[]) {
    this.columns = new Int32Array(columns);
    this.cellsBefore = new Int32Array(columns[columns.length - 1] - columns[0] + 2);
    for (let at = 1, cell = 0; at < this.cellsBefore.length; at++) {
      if (this.columns[cell] - this.columns[0] < at) cell++;
      this.cellsBefore[at] = cell;
    }
  }
}

/** Points in the grid's own measure, from the south. */
export interface GridPoints {
  grid: Grid;
  rows: Float64Array;
  columns: Float64Array;
  narrowings: Float64Array;
  /** Columns that they all lie between. */
  west: number;
  east: number;
}

function measured(grid: Grid, points: Point[]): GridPoints {
  const [rows, columns, narrowings] = [0, 1, 2].map(() => new Float64Array(points.length));
  let west = Infinity;
  let east = -Infinity;
  for (let point = 0; point < points.length; point++) {
    const { lat, lng } = points[point];
    rows[point] = lat / grid.latStep;
    columns[point] = lng / grid.lngStep;
  }
  // Apart from the loop above, so that its reads of scattered objects can overlap.
  for (let point = 0; point < points.length; point++) {
    narrowings[point] = narrowingAt(rows[point] * grid.latStep);
    west = Math.min(west, columns[point]);
    east = Math.max(east, columns[point]);
  }
  return { grid, rows, columns, narrowings, west, east };
}

/** `points` are sorted from the south. Hotels both choose cells and make a layer, but are measured once. */
export const pointsOn = memoised((grid: Grid) =>
  memoised((points: Point[]) => measured(grid, points)),
);
