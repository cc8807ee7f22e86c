/** One year's population cells. Files give only centres, so the cells' size is read from their spacing. */
import { KM_PER_DEGREE, type Point, RADIANS_PER_DEGREE } from "@hotel-invest/common";
import { median } from "../statistics.ts";

/** In km. A side is missing where too few cells have a neighbour that way. */
export interface CellSize {
  east?: number;
  north?: number;
}

const AXES = ["east", "north"] as const;
/** More than rounding or a datum's conversion moves a centre, and less than the finest grid's step. */
const SAME_CELL_KM = 0.015;
/** Cells are up to "1 km", which on a grid of degrees or geohashes is a little more. */
const LONGEST_SIDE_KM = 1.3;
/** A little over half a side, so that a grid shifted by just half a cell still overlaps. */
const OVERLAP = 0.55;
const MEASURED_CELLS = 100;
const BUCKETS_PER_DEGREE = 400;

const step = (degree: number): number => Math.floor(degree * BUCKETS_PER_DEGREE);
const bucketOf = (row: number, column: number): number => row * 2 ** 15 + column;
const kmPerDegreeEast = ({ lat }: Point): number =>
  KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);

const gapBetween = (from: Point, to: Point): Required<CellSize> => ({
  east: Math.abs(to.lng - from.lng) * kmPerDegreeEast(from),
  north: Math.abs(to.lat - from.lat) * KM_PER_DEGREE,
});

export class CellGrid<Cell extends Point> {
  readonly cells: Cell[] = [];
  private readonly buckets = new Map<number, Cell[]>();
  private measured?: CellSize;

  constructor(cells: Cell[] = []) {
    for (const cell of cells) this.add(cell);
  }

  add(cell: Cell): void {
    const bucket = bucketOf(step(cell.lat), step(cell.lng));
    if (!this.buckets.get(bucket)?.push(cell)) this.buckets.set(bucket, [cell]);
    this.cells.push(cell);
    this.measured = undefined;
  }

  private inBox(centre: Point, eastKm: number, northKm: number): Cell[] {
    const [lats, lngs] = [northKm / KM_PER_DEGREE, eastKm / kmPerDegreeEast(centre)];
    const found: Cell[] = [];
    for (let row = step(centre.lat - lats); row <= step(centre.lat + lats); row++) {
      for (let column = step(centre.lng - lngs); column <= step(centre.lng + lngs); column++) {
        for (const cell of this.buckets.get(bucketOf(row, column)) ?? []) {
          if (Math.abs(cell.lat - centre.lat) <= lats && Math.abs(cell.lng - centre.lng) <= lngs)
            found.push(cell);
        }
      }
    }
    return found;
  }

  /** The cell that has this centre. */
  at(centre: Point): Cell | undefined {
    return this.inBox(centre, SAME_CELL_KM, SAME_CELL_KM)[0];
  }

  /** The cells that `point` lies in, were they of this size. */
  over(point: Point, { east, north }: Required<CellSize>): Cell[] {
    return this.inBox(point, east * OVERLAP, north * OVERLAP);
  }

  get size(): CellSize {
    return (this.measured ??= this.measure());
  }

  /** Each side is the usual distance to the next cell that way. */
  private measure(): CellSize {
    const stride = Math.ceil(this.cells.length / MEASURED_CELLS);
    const gaps = this.cells
      .filter((_, at) => at % stride === 0)
      .map((cell) =>
        this.inBox(cell, LONGEST_SIDE_KM, LONGEST_SIDE_KM).map((other) => gapBetween(cell, other)),
      );
    const size: CellSize = {};
    for (const axis of AXES) {
      const across = axis === "east" ? "north" : "east";
      const sides = gaps
        .map((own) => Math.min(...own.flatMap((gap) => (gap[axis] > gap[across] ? gap[axis] : []))))
        .filter(Number.isFinite);
      if (sides.length > gaps.length / 2) size[axis] = median(sides);
    }
    return size;
  }
}
