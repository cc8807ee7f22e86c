/** What one block adds to the yearly figures. It is the same for every pin, so it is worked out once. */
import type { Month } from "@hotel-invest/common";
import { UNKNOWN } from "../market/snapshot/month-grid.ts";
import type { Block, Hotel } from "../market/snapshot/snapshot.ts";
import { addBlockMonth, noSums, type Sums } from "./block-sums.ts";
import { comparisonWindow, windowEnding, type Window } from "./windows.ts";

const SETTLED_AFTER_MONTHS = 6;

/** Block-months paired with those a year before. */
export interface SameStore {
  now: Sums;
  before: Sums;
  hotels: number;
  /** One bit for each month of the window that has a pair. */
  months: number;
}

export interface BlockYear {
  last: Month | null;
  /** Those in any released month. A hole is a hotel that has moved to another city. */
  reporters: (Hotel | undefined)[];
  /** Over the months in which every reporter has a list price. */
  priced: Sums;
  pricedRooms: number;
  roomsAtListPrice: number;
  /** Over the months in which hourly stays are released. */
  hourly: number;
  besideHourly: Sums;
  sameStore: Record<"year" | "quarter", SameStore>;
}

/** A hotel that was still ramping up would make the year after look like growth. */
export const wasSettled = (hotel: Hotel | undefined, month: Month): boolean =>
  (hotel?.opened ?? 0) <= month - SETTLED_AFTER_MONTHS;

/** One bit for each seat that reported; 0 if the month isn't released. */
const seatsIn = ({ history, row }: Block, month: Month): number =>
  Math.max(0, history.reporters.at(row, month));

const hotelsAt = (block: Block, seats: number): (Hotel | undefined)[] =>
  block.members.filter((_, seat) => seats & (1 << seat));

function pairWithYearBefore(block: Block, { first, last }: Window): SameStore {
  const pairs = { now: noSums(), before: noSums(), hotels: 0, months: 0 };
  let paired = 0;
  for (let month = first; month <= last; month++) {
    const seats = seatsIn(block, month);
    if (seats === 0 || seats !== seatsIn(block, month - 12)) continue;
    if (!hotelsAt(block, seats).every((hotel) => wasSettled(hotel, month - 12))) continue;
    addBlockMonth(pairs.now, block, month);
    addBlockMonth(pairs.before, block, month - 12);
    pairs.months |= 1 << (month - first);
    paired |= seats;
  }
  pairs.hotels = hotelsAt(block, paired).length;
  return pairs;
}

function addIfAllPriced(year: BlockYear, block: Block, month: Month): void {
  let rooms = 0;
  let value = 0;
  for (const hotel of hotelsAt(block, seatsIn(block, month))) {
    const price = hotel?.prices.at(hotel.row, month) ?? UNKNOWN;
    if (price === UNKNOWN || !hotel?.rooms) return;
    rooms += hotel.rooms;
    value += hotel.rooms * price;
  }
  addBlockMonth(year.priced, block, month);
  year.pricedRooms += rooms;
  year.roomsAtListPrice += value;
}

function summarise(block: Block, last: Month | null): BlockYear {
  const year: BlockYear = {
    last,
    reporters: [],
    priced: noSums(),
    pricedRooms: 0,
    roomsAtListPrice: 0,
    hourly: 0,
    besideHourly: noSums(),
    sameStore: {
      year: pairWithYearBefore(block, comparisonWindow(last, 12)),
      quarter: pairWithYearBefore(block, comparisonWindow(last, 3)),
    },
  };
  const { history, row } = block;
  const window = windowEnding(last, 12);
  let seats = 0;
  for (let month = window.first; month <= window.last; month++) {
    if (seatsIn(block, month) === 0) continue;
    seats |= seatsIn(block, month);
    addIfAllPriced(year, block, month);
    if (history.hourlySold.at(row, month) === UNKNOWN) continue;
    year.hourly += history.hourlySold.at(row, month);
    addBlockMonth(year.besideHourly, block, month);
  }
  year.reporters = hotelsAt(block, seats);
  return year;
}

const summaries = new WeakMap<Block, BlockYear>();

/** `last` is the pin's city's latest month, which across a border may not be the block's own. */
export function yearOfBlock(block: Block, last: Month | null): BlockYear {
  let year = summaries.get(block);
  if (year?.last !== last) summaries.set(block, (year = summarise(block, last)));
  return year;
}
