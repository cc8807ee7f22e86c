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
import {
  HISTORY_MONTHS,
  RESULTS_A_MONTH,
  resultsAt,
  type Block,
  type BlockHistory,
  type GuestNights,
} from "./snapshot.ts";

export interface LoadedBlocks {
  blocks: Block[];
  performanceMonth: Month | null;
  guestYear: number | null;
}

const COLUMNS = [
  blockMonths.blockId,
  blockMonths.month,
  blockMonths.reporters,
  blockMonths.hourlySold,
  blockMonths.available,
  blockMonths.sold,
  blockMonths.roomRevenue,
];
const [ID, MONTH, REPORTERS, HOURLY, RESULTS] = COLUMNS.keys();

/** The latest released month, unless hotels have since reported a whole year that isn't released. */
function lastPerformanceMonth(released: Month | null, reported: Month | null): Month | null {
  return released !== null && reported !== null && reported - released >= 12 ? reported : released;
}

function readHistory(
  batches: Float64Array[],
  rowOf: Map<number, number>,
  last: Month | null,
): BlockHistory {
  const history = {
    reporters: new MonthGrid(rowOf.size, last, HISTORY_MONTHS),
    hourlySold: new MonthGrid(rowOf.size, last, HISTORY_MONTHS),
    results: new Float64Array(rowOf.size * HISTORY_MONTHS * RESULTS_A_MONTH),
    first: (last ?? 0) - HISTORY_MONTHS + 1,
  };
  for (const batch of batches) {
    for (let at = 0; at < batch.length; at += COLUMNS.length) {
      const [row, month] = [rowOf.get(batch[at + ID]) as number, batch[at + MONTH]];
      if (month < history.first) continue;
      history.reporters.set(row, month, batch[at + REPORTERS]);
      history.hourlySold.set(row, month, batch[at + HOURLY]);
      const results = batch.subarray(at + RESULTS, at + RESULTS + RESULTS_A_MONTH);
      history.results.set(results, resultsAt(history, row, month));
    }
  }
  return history;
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
  const released = latestWith(batches, COLUMNS.length, MONTH, REPORTERS);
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
