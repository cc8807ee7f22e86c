import { distanceKm, type Month } from "@hotel-invest/common";
import { and, eq, inArray, max } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { blockGuests, blockMembers, blockMonths, blocks } from "../blocks.table.ts";
import { categorise } from "./categories.ts";
import type { LoadedHotels } from "./load-hotels.ts";
import { MonthGrid } from "./month-grid.ts";
import { latestWith, readPacked } from "./packed-rows.ts";
import { southFirst } from "./point-index.ts";
import { shared } from "./shared-texts.ts";
import { HISTORY_MONTHS, type Block, type BlockHistory, type GuestNights } from "./snapshot.ts";

export interface LoadedBlocks {
  blocks: Block[];
  performanceMonth: Month | null;
  guestYear: number | null;
}

const FIGURES = {
  reporters: blockMonths.reporters,
  available: blockMonths.available,
  sold: blockMonths.sold,
  hourlySold: blockMonths.hourlySold,
  revenue: blockMonths.roomRevenue,
};
const COLUMNS = [blockMonths.blockId, blockMonths.month, ...Object.values(FIGURES)];
const [ID, MONTH, FIRST_FIGURE] = COLUMNS.keys();

/** The latest released month, unless hotels have since reported a whole year that isn't released. */
function lastPerformanceMonth(released: Month | null, reported: Month | null): Month | null {
  return released !== null && reported !== null && reported - released >= 12 ? reported : released;
}

function readHistory(
  batches: Float64Array[],
  rowOf: Map<number, number>,
  last: Month | null,
): BlockHistory {
  const grids = Object.keys(FIGURES).map((figure, position) => {
    const grid = new MonthGrid<Int32Array | Float64Array>(
      figure === "revenue" ? Float64Array : Int32Array,
      rowOf.size,
      last,
      HISTORY_MONTHS,
    );
    for (const batch of batches) {
      for (let at = 0; at < batch.length; at += COLUMNS.length) {
        const row = rowOf.get(batch[at + ID]) as number;
        grid.set(row, batch[at + MONTH], batch[at + FIRST_FIGURE + position]);
      }
    }
    return [figure, grid];
  });
  return Object.fromEntries(grids) as BlockHistory;
}

export async function loadBlocks(
  db: Database,
  cityCode: string,
  hotels: LoadedHotels,
): Promise<LoadedBlocks> {
  const inCity = eq(blocks.cityCode, cityCode);
  const cityBlockIds = db.select({ id: blocks.id }).from(blocks).where(inCity);
  const rows = (await db.select().from(blocks).where(inCity).orderBy(blocks.id)).sort(southFirst);
  const rowOf = new Map(rows.map(({ id }, row) => [id, row]));

  const batches = await readPacked(db, blockMonths.blockId, [...rowOf.keys()], COLUMNS);
  const released = latestWith(batches, COLUMNS.length, MONTH, FIRST_FIGURE);
  const performanceMonth = lastPerformanceMonth(released, hotels.reportedMonth);
  const history = readHistory(batches, rowOf, performanceMonth);

  const ofCityBlocks = inArray(blockGuests.blockId, cityBlockIds);
  const [{ year }] = await db
    .select({ year: max(blockGuests.year) })
    .from(blockGuests)
    .where(ofCityBlocks);
  const guestRows = await db
    .select()
    .from(blockGuests)
    .where(and(ofCityBlocks, eq(blockGuests.year, year ?? 0)))
    .orderBy(blockGuests.blockId);
  const guests: GuestNights = {
    year,
    values: categorise(guestRows.map(({ dim, value }) => `${dim} ${value}`)),
    nights: new Float64Array(guestRows.map(({ nights }) => nights)),
  };
  const loaded = rows.map(({ id, lat, lng, tier, districtCode }, row): Block => ({
    id,
    lat,
    lng,
    tier: shared(tier),
    districtCode,
    members: [],
    spreadKm: 0,
    history,
    row,
    guests,
    guestsFrom: 0,
    guestsTo: 0,
  }));
  const blockWith = (id: number): Block => loaded[rowOf.get(id) as number];

  const members = await db
    .select()
    .from(blockMembers)
    .where(inArray(blockMembers.blockId, cityBlockIds));
  for (const { blockId, seat, hotelId } of members) {
    const [block, hotel] = [blockWith(blockId), hotels.byId.get(hotelId)];
    block.members[seat] = hotel;
    if (hotel) block.spreadKm = Math.max(block.spreadKm, distanceKm(block, hotel));
  }

  guestRows.forEach(({ blockId }, at) => {
    const block = blockWith(blockId);
    if (block.guestsTo === 0) block.guestsFrom = at;
    block.guestsTo = at + 1;
  });
  return { blocks: loaded, performanceMonth, guestYear: year };
}
