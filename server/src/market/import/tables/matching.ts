/** Finds the stored or earlier row that a new one repeats. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { boundsAround, distanceKm, type Point } from "@hotel-invest/common";
import { sql, type SQL } from "drizzle-orm";
import { type Database, queryRows } from "../../../db/database.ts";

export interface Known extends Point {
  id: number;
}

export const SAME_SPOT_KM = 0.2;
const CELLS_PER_DEGREE = 10;
const PAGE_ROWS = 20_000;

const step = (degree: number): number => Math.floor(degree * CELLS_PER_DEGREE);
const cellAt = (row: number, column: number): number => row * 10_000 + column;

export const nameKey = (name: string): string => name.normalize("NFKC").trim();

/** Rows by a key such as their name, within cells of a grid, so that a common name costs no more. */
export class NearbyIndex {
  private readonly cells = new Map<number, Map<string, Known[]>>();

  add(key: string, known: Known): void {
    const at = cellAt(step(known.lat), step(known.lng));
    const cell = this.cells.get(at) ?? new Map<string, Known[]>();
    const others = cell.get(key);
    if (!others) this.cells.set(at, cell.set(key, [known]));
    else if (!others.includes(known)) others.push(known);
  }

  /** Nearest first. */
  within(key: string, point: Point, km: number): Known[] {
    const { south, north, west, east } = boundsAround(point, km);
    const found: Known[] = [];
    for (let row = step(south); row <= step(north); row++) {
      for (let column = step(west); column <= step(east); column++) {
        for (const known of this.cells.get(cellAt(row, column))?.get(key) ?? []) {
          const inBand = known.lat >= south && known.lat <= north;
          if (inBand && distanceKm(point, known) <= km) found.push(known);
        }
      }
    }
    return found.sort((a, b) => distanceKm(point, a) - distanceKm(point, b) || a.id - b.id);
  }
}

/** Visits the rows of `query` by `id`, a page at a time, so that they are never all in memory. */
export async function eachStored<Row extends { id: number }>(
  db: Database,
  query: SQL,
  visit: (row: Row) => void,
): Promise<void> {
  for (let after = 0; ;) {
    const page = await queryRows<Row>(
      db,
      sql`select * from (${query}) stored where id > ${after} order by id limit ${PAGE_ROWS}`,
    );
    page.forEach(visit);
    if (page.length < PAGE_ROWS) return;
    after = page[PAGE_ROWS - 1].id;
    await yieldToEventLoop();
  }
}
