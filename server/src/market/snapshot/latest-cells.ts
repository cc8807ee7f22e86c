/** Lays each year's population cells over the earlier years', so that everyone is counted once. */
import type { Point } from "@hotel-invest/common";
import { groupBy, sumBy } from "../../statistics.ts";
import { CellGrid, type CellSize } from "../cell-grid.ts";
import { AGE_COUNTS, INCOME_COUNTS, type People, type PeopleCount } from "./snapshot.ts";

type Cell = People & Point;
type Grid = CellGrid<Cell>;

/** Each may come from its own supplier, on its own grid. */
const FIGURES: (readonly PeopleCount[])[] = [
  ["residents"],
  ["workers"],
  ["visitors", "weekendVisitors"],
  AGE_COUNTS,
  INCOME_COUNTS,
];

const UNKNOWN_SIDE_KM = 1;
/** A grid of another size that shares centres with this one has at least four times the area, or a quarter. */
const MOST_CHANGE = 3;

/** Each newer cell with the older one that has its centre, if the two years use one grid. */
function twinsIn(newer: Grid, older: Grid): [Cell, Cell][] {
  const twins = newer.cells.flatMap((cell): [Cell, Cell][] => {
    const twin = older.at(cell);
    return twin ? [[cell, twin]] : [];
  });
  const counted = twins.filter((pair) => pair.every(({ residents }) => residents !== null));
  const totals = [0, 1].map((side) => sumBy(counted, (pair) => pair[side].residents ?? 0));
  const sharesCentres = twins.length > Math.min(newer.cells.length, older.cells.length) / 2;
  return sharesCentres && Math.max(...totals) <= MOST_CHANGE * Math.min(...totals) ? twins : [];
}

const largerOf = (one: CellSize, other: CellSize): Required<CellSize> => ({
  east: Math.max(one.east ?? 0, other.east ?? 0) || UNKNOWN_SIDE_KM,
  north: Math.max(one.north ?? 0, other.north ?? 0) || UNKNOWN_SIDE_KM,
});

/** An older cell is kept only where no newer cell lies. */
function uppermost(cells: Cell[]): Cell[] {
  const years = [...groupBy(cells, ({ year }) => year).values()].map((own) => new CellGrid(own));
  return years.flatMap((older, at) => {
    let kept = older.cells;
    for (const newer of years.slice(0, at)) {
      const twins = twinsIn(newer, older);
      for (const [cell, twin] of twins) {
        if (twin.year === cell.year - 1) cell.residentsYearBefore = twin.residents;
      }
      kept = kept.filter((cell) => !newer.at(cell));
      // On one grid the centres settle it, however the newer cells are scattered.
      if (twins.length === newer.cells.length || kept.length === 0) continue;
      const size = largerOf(newer.size, older.size);
      kept = kept.filter((cell) => newer.over(cell, size).length === 0);
    }
    return kept;
  });
}

/** `cells` are newest first. Each figure is left only in the newest cells that have it. */
export function latestCells(cells: Cell[]): Cell[] {
  const layers = FIGURES.map((counts) => {
    const having = cells.filter((cell) => counts.some((count) => cell[count] !== null));
    return { counts, holders: new Set(uppermost(having)) };
  });
  const kept = cells.filter((cell) => layers.some(({ holders }) => holders.has(cell)));
  for (const { counts, holders } of layers) {
    const others = kept.filter((cell) => !holders.has(cell));
    if (holders.size === 0 || others.length === 0) continue;
    const grid = new CellGrid([...holders]);
    const size = largerOf(grid.size, new CellGrid(others).size);
    for (const cell of others) {
      for (const count of counts) cell[count] = null;
      if (grid.over(cell, size).length > 0) (cell.countedElsewhere ??= []).push(...counts);
    }
  }
  return kept;
}
