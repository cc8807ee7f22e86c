/** Reads a city's released figures. Those that are withdrawn never get this far. */
import { daysIn, distanceKm, type Month } from "@hotel-invest/common";
import { SHARE_SCALE } from "@hotel-invest/common/market";
import { and, eq, inArray, isNull, not, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { groupBy } from "../../statistics.ts";
import {
  blockGuests,
  blockMembers,
  blockMonths,
  blocks,
  reportedPeriods,
} from "../blocks.table.ts";
import {
  type BlockHistory,
  MAX_LAG_MONTHS,
  recentResults,
  RESULTS_A_MONTH,
  resultsAt,
  STORED_MONTHS,
} from "./block-history.ts";
import { categorise } from "./categories.ts";
import type { LoadedHotels } from "./load-hotels.ts";
import { MonthGrid, UNKNOWN } from "./month-grid.ts";
import { latestWith, readPacked } from "./packed-rows.ts";
import { southFirst } from "./point-index.ts";
import { shared } from "./shared-texts.ts";
import type { Block, BlockGuests } from "./snapshot.ts";

export interface LoadedBlocks {
  blocks: Block[];
  performanceMonth: Month | null;
  /** Whether hotels have reported any, released or not. */
  knows: Record<"results" | "guests", boolean>;
}

const COLUMNS = [
  blockMonths.blockId,
  blockMonths.month,
  sql`case when ${isNull(blockMonths.withdrawnBy)} then ${blockMonths.reporters} end`,
  blockMonths.occupancy,
  blockMonths.adr,
  blockMonths.hourlyRatio,
  blockMonths.achievedShare,
];
const [ID, MONTH, REPORTERS, OCCUPANCY, ADR, HOURLY, ACHIEVED] = COLUMNS.keys();

function readHistory(
  batches: Float64Array[],
  rows: { id: number; rooms: number }[],
  last: Month | null,
): BlockHistory {
  const grid = (): MonthGrid => new MonthGrid(rows.length, last, STORED_MONTHS);
  const history = {
    reporters: grid(),
    hourlyRatio: grid(),
    achievedShare: grid(),
    results: new Float64Array(rows.length * STORED_MONTHS * RESULTS_A_MONTH),
    first: (last ?? 0) - STORED_MONTHS + 1,
  };
  const rowOf = new Map(rows.map(({ id }, row) => [id, row]));
  const days = history.reporters.months.map(daysIn);
  for (const batch of batches) {
    for (let at = 0; at < batch.length; at += COLUMNS.length) {
      const [row, month] = [rowOf.get(batch[at + ID]) as number, batch[at + MONTH]];
      if (month < history.first || batch[at + REPORTERS] === UNKNOWN) continue;
      history.reporters.set(row, month, batch[at + REPORTERS]);
      history.hourlyRatio.set(row, month, batch[at + HOURLY]);
      history.achievedShare.set(row, month, batch[at + ACHIEVED]);
      const available = rows[row].rooms * days[month - history.first];
      const sold = (available * batch[at + OCCUPANCY]) / SHARE_SCALE;
      history.results.set(
        [available, sold, sold * batch[at + ADR]],
        resultsAt(history, row, month),
      );
    }
  }
  return history;
}

type GuestRow = typeof blockGuests.$inferSelect;
const latestYear = (rows: GuestRow[]): number =>
  rows.reduce((latest, { year }) => Math.max(latest, year), 0);

/** By block id. Each dimension comes from the block's own latest year of it. */
function readGuests(rows: GuestRow[], roomsOf: Map<number, number>): Map<number, BlockGuests> {
  const latestOf = (own: GuestRow[]): GuestRow[] =>
    [...groupBy(own, ({ dimension }) => dimension).values()].flatMap((years) => {
      const latest = latestYear(years);
      return years.filter(({ year }) => year === latest);
    });
  const oldestCurrent = latestYear(rows) - 1;
  const current = rows.filter(({ year }) => year >= oldestCurrent);
  const byBlock = [...groupBy(current, ({ blockId }) => blockId).values()].map(latestOf);
  const all = byBlock.flat();
  const shares = {
    values: categorise(all.map(({ dimension, value }) => `${dimension} ${value}`)),
    weights: Float64Array.from(all, ({ blockId, share }) => share * (roomsOf.get(blockId) ?? 0)),
  };
  let to = 0;
  return new Map(
    byBlock.map((own) => {
      to += own.length;
      const dimensions = [...new Set(own.map(({ dimension }) => shared(dimension)))];
      return [
        own[0].blockId,
        { shares, from: to - own.length, to, year: latestYear(own), dimensions },
      ];
    }),
  );
}

/** The latest period with over half as many hotels as the fullest, or 0. */
function reportedByMost(periods: { period: number; hotels: number }[]): number {
  const most = Math.max(...periods.map(({ hotels }) => hotels));
  return Math.max(0, ...periods.map(({ period, hotels }) => (2 * hotels > most ? period : 0)));
}

interface CityResults {
  rows: (typeof blocks.$inferSelect & Pick<Block, "recent">)[];
  history: BlockHistory;
  performanceMonth: Month | null;
  reportedYear: number;
  hasResults: boolean;
}

/** Blocks and their months, without their hotels or guests. */
export async function loadResults(db: Database, cityCode: string): Promise<CityResults> {
  const inCity = eq(blocks.cityCode, cityCode);
  const rows = (await db.select().from(blocks).where(inCity).orderBy(blocks.id)).sort(southFirst);
  const reported = await db
    .select()
    .from(reportedPeriods)
    .where(and(eq(reportedPeriods.cityCode, cityCode), not(reportedPeriods.held)));
  const [reportedMonth, reportedYear] = ["hotel_months", "guests"].map((table) =>
    reportedByMost(reported.filter(({ tableName }) => tableName === table)),
  );

  const batches = await readPacked(
    db,
    blockMonths.blockId,
    rows.map(({ id }) => id),
    COLUMNS,
  );
  const released = latestWith(batches, COLUMNS.length, MONTH, REPORTERS);
  // Once most hotels have reported a whole year since a block's last month, that is out of date.
  const oldestCurrent = Math.max((released ?? 0) - MAX_LAG_MONTHS, reportedMonth - 11);
  const performanceMonth = released !== null && released < oldestCurrent ? reportedMonth : released;
  const history = readHistory(batches, rows, performanceMonth);
  const currentMonths = history.reporters.months
    .filter((month) => month >= oldestCurrent)
    .reverse();
  return {
    rows: rows.map((block, row) => {
      const lastMonth = currentMonths.find((month) => history.reporters.at(row, month) > 0);
      return {
        ...block,
        recent: lastMonth === undefined ? null : recentResults(history, row, lastMonth),
      };
    }),
    history,
    performanceMonth,
    reportedYear,
    hasResults: released !== null || reportedMonth > 0,
  };
}

export async function loadBlocks(
  db: Database,
  cityCode: string,
  hotels: LoadedHotels,
): Promise<LoadedBlocks> {
  const { rows, history, performanceMonth, reportedYear, hasResults } = await loadResults(
    db,
    cityCode,
  );
  const cityBlockIds = db
    .select({ id: blocks.id })
    .from(blocks)
    .where(eq(blocks.cityCode, cityCode));
  const roomsOf = new Map(rows.map(({ id, rooms }) => [id, rooms]));
  const guestRows = await db
    .select()
    .from(blockGuests)
    .where(
      and(
        inArray(blockGuests.blockId, cityBlockIds),
        isNull(blockGuests.withdrawnBy),
        sql`${blockGuests.year} >= ${reportedYear - 1}`,
      ),
    );
  const guests = readGuests(guestRows, roomsOf);
  const memberRows = groupBy(
    await db.select().from(blockMembers).where(inArray(blockMembers.blockId, cityBlockIds)),
    ({ blockId }) => blockId,
  );

  const loaded = rows.map(({ id, lat, lng, tier, districtCode, rooms, recent }, row): Block => {
    const members: Block["members"] = [];
    let spreadKm = 0;
    for (const { memberIndex, hotelId } of memberRows.get(id) ?? []) {
      const hotel = (members[memberIndex] = hotels.byId.get(hotelId));
      if (hotel) spreadKm = Math.max(spreadKm, distanceKm({ lat, lng }, hotel));
    }
    return {
      id,
      lat,
      lng,
      tier: shared(tier),
      districtCode,
      rooms,
      members,
      spreadKm,
      history,
      row,
      recent,
      guests: guests.get(id) ?? null,
    };
  });
  const knows = {
    results: hasResults,
    guests: guests.size > 0 || reportedYear > 0,
  };
  return { blocks: loaded, performanceMonth, knows };
}
