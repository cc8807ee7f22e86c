/** Chooses the cells to scan: those on the city's land with enough hotels around them. */
import { CELL_EVIDENCE, CELL_KM } from "@hotel-invest/common/scan";
import { range } from "d3-array";
import type { City, District, Geography } from "../geo/geography.ts";
import type { CitySnapshot } from "../market/snapshot/snapshot.ts";
import { chords } from "./chords.ts";
import { pointsOn, Stretch, type Grid } from "./grid.ts";
import { WIDEST_STRETCH } from "./sweep.ts";

export interface Cell {
  row: number;
  column: number;
  district: District | null;
  /** A hotel stands within a cell's width, so it is no lake or hillside. */
  builtUp: boolean;
}

function anyHasEnough(counts: Int32Array): boolean {
  for (let at = 0; at < counts.length; at++) if (counts[at] >= CELL_EVIDENCE.hotels) return true;
  return false;
}

/** From the south, a row or part of one at a time. `snapshots` include the city's neighbours. */
export function* cellsOf(
  city: City,
  grid: Grid,
  snapshots: CitySnapshot[],
  geography: Geography,
): Generator<Cell[]> {
  const { south, west, north, east } = city.bounds;
  const firstColumn = Math.floor(west / grid.lngStep);
  const width = Math.ceil(east / grid.lngStep) - firstColumn;

  const wholeRow = new Stretch(range(firstColumn, firstColumn + width));
  const cities = Array.from(snapshots, ({ hotels }) => pointsOn(grid)(hotels.items));

  function counter(km: number): (row: number) => Int32Array {
    const counts = new Int32Array(width + 1);
    function noteSteps(count: number): void {
      const { spans } = chords;
      for (let at = 0; at < 3 * count; at += 3) {
        counts[spans[at + 1]]++;
        counts[spans[at + 2]]--;
      }
    }
    return (row) => {
      counts.fill(0);
      for (const hotels of cities) chords.cut(hotels, km, row, wholeRow, noteSteps);
      for (let at = 1; at < width; at++) counts[at] += counts[at - 1];
      return counts;
    };
  }
  const [countNear, countBeside] = [CELL_EVIDENCE.km, CELL_KM].map(counter);

  function stretchesIn(row: number): Cell[][] {
    const near = countNear(row);
    const stretches: Cell[][] = [];
    if (!anyHasEnough(near)) return stretches;
    const beside = countBeside(row);
    let start = -Infinity;
    for (const { west, east, district } of geography.landAlong(city, row * grid.latStep)) {
      for (
        let column = Math.ceil(west / grid.lngStep) | 0;
        column * grid.lngStep < east;
        column++
      ) {
        if (near[column - firstColumn] < CELL_EVIDENCE.hotels) continue;
        if (column - start >= WIDEST_STRETCH) {
          stretches.push([]);
          start = column;
        }
        const builtUp = beside[column - firstColumn] > 0;
        stretches[stretches.length - 1].push({ row, column, district, builtUp });
      }
    }
    return stretches;
  }

  for (let row = Math.ceil(south / grid.latStep) | 0; row < north / grid.latStep; row++) {
    yield* stretchesIn(row);
  }
}
