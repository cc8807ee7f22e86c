/** Chooses the cells to scan: those on the city's land with enough hotels around them. */
import { CELL_EVIDENCE, CELL_KM } from "@hotel-invest/common/scan";
import { range } from "d3-array";
import type { City, District, Geography } from "../geo/geography.ts";
import { southFirst } from "../market/snapshot/point-index.ts";
import type { CitySnapshot } from "../market/snapshot/snapshot.ts";
import { Circles, Stretch, type Grid } from "./grid.ts";
import { WIDEST_STRETCH } from "./sweep.ts";

export interface Cell {
  row: number;
  column: number;
  district: District | null;
  /** A hotel stands within a cell's width, so it is no lake or hillside. */
  builtUp: boolean;
}

/** From the south, a row or part of one at a time. `snapshots` include the city's neighbours. */
export function* cellsOf(
  city: City,
  grid: Grid,
  snapshots: CitySnapshot[],
  geography: Geography,
): Generator<Cell[]> {
  const { south, west, north, east } = city.bounds;
  const hotels = snapshots.flatMap((snapshot) => snapshot.hotels.items).sort(southFirst);
  const [near, beside] = [CELL_EVIDENCE.km, CELL_KM].map((km) => new Circles(grid, hotels, km));
  const columns = range(Math.floor(west / grid.lngStep), east / grid.lngStep);
  for (const row of range(Math.ceil(south / grid.latStep), north / grid.latStep)) {
    const [first, end] = near.crossing(row);
    if (end - first < CELL_EVIDENCE.hotels) continue;
    const whole = new Stretch(grid, row, columns);
    const [hotelsNear, hotelsBeside] = [near.countAlong(whole), beside.countAlong(whole)];
    const locate = geography.locateAlong(row * grid.latStep);
    let cells: Cell[] = [];
    for (let at = 0; at < columns.length; at++) {
      const column = columns[at];
      const location =
        hotelsNear[at] >= CELL_EVIDENCE.hotels ? locate(column * grid.lngStep) : null;
      if (location?.city !== city) continue;
      if (cells.length > 0 && column - cells[0].column >= WIDEST_STRETCH) {
        yield cells;
        cells = [];
      }
      cells.push({ row, column, district: location.district, builtUp: hotelsBeside[at] > 0 });
    }
    if (cells.length > 0) yield cells;
  }
}
