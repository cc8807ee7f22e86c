/** Which stored cell or district a row of `population` is about. */
import type { Point } from "@hotel-invest/common";
import { sql } from "drizzle-orm";
import { CellGrid } from "../../market/cell-grid.ts";
import { population } from "../../market/market.table.ts";
import { firstFreeId } from "../../db/ids.ts";
import { Fault } from "../cells/cell.ts";
import { type LookUp, lookUpIn } from "./stored-rows.ts";
import type { ImportContext } from "./table-spec.ts";

export interface Area {
  lat: number | null;
  lng: number | null;
  cityCode: string;
  districtCode: string | null;
}

const HEAD_COUNTS = ["residents", "workers", "visitors"] as const;

type Counted = Area & { year: number } & {
  [Count in (typeof HEAD_COUNTS)[number]]?: number | null;
};
type StoredCell = Counted & Point & { id: number };

interface AreaMatcher {
  /** Must have been given a row's city before `idOf` is given the row. */
  lookUpCities: LookUp;
  idOf(row: Counted): number | Fault;
}

const OVERLAPS = new Fault(
  "lies in a stored cell of the same year that has another centre, so its people would count twice. Give the stored centres, or undo that import first",
  "落在同一年份已有的网格内，但中心点不同，会重复计数。请使用已有网格的中心点，或先撤销那次导入",
  "position",
);

/** Another supplier's grid may add workers to residents, but not residents again. */
function countsTwice(row: Counted, centre: Point, grid: CellGrid<StoredCell>): boolean {
  const { east, north } = grid.size;
  if (!east || !north) return false;
  return grid
    .over(centre, { east, north })
    .some((cell) => HEAD_COUNTS.some((count) => row[count] != null && cell[count] != null));
}

function gridIn<Cell extends Point>(
  grids: Map<string, CellGrid<Cell>>,
  { year, cityCode }: Counted,
): CellGrid<Cell> {
  const key = `${year} ${cityCode}`;
  const grid = grids.get(key) ?? new CellGrid<Cell>();
  grids.set(key, grid);
  return grid;
}

export async function areaMatcher({ db, stored }: ImportContext): Promise<AreaMatcher> {
  const districtIds = new Map<string, number>();
  const districtKey = ({ year, districtCode }: Counted): string => `${year} ${districtCode}`;
  const storedGrids = new Map<string, CellGrid<StoredCell>>();
  const addedGrids = new Map<string, CellGrid<Point & { id: number }>>();
  const lookUpCities = lookUpIn<Counted & { id: number }>(
    db,
    sql`select city_code as key, city_code as "cityCode", district_code as "districtCode",
      id, year, lat, lng, residents, workers, visitors from ${stored(population)} area`,
    (row) => {
      const { lat, lng } = row;
      if (lat === null || lng === null) districtIds.set(districtKey(row), row.id);
      else gridIn(storedGrids, row).add(Object.assign(row, { lat, lng }));
    },
  );
  let nextId = await firstFreeId(db, population);

  function idOf(row: Counted): number | Fault {
    const { lat, lng } = row;
    if (lat === null || lng === null) {
      const id = districtIds.get(districtKey(row)) ?? nextId++;
      districtIds.set(districtKey(row), id);
      return id;
    }
    const centre = { lat, lng };
    const [before, added] = [gridIn(storedGrids, row), gridIn(addedGrids, row)];
    const same = before.at(centre) ?? added.at(centre);
    if (same) return same.id;
    if (countsTwice(row, centre, before)) return OVERLAPS;
    added.add({ id: nextId, lat, lng });
    return nextId++;
  }

  return { lookUpCities, idOf };
}
