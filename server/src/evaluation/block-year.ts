/** What one block adds to the yearly figures. It is the same for every pin, so it is worked out once. */
import type { Month } from "@hotel-invest/common";
import { SHARE_SCALE } from "@hotel-invest/common/market";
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
  /** Over the months with an achieved share: revenue, and what list prices would have brought. */
  pricedRevenue: number;
  revenueAtListPrice: number;
  /** Over the months in which hourly stays are released: those, and nights sold. */
  hourly: number;
  soldBesideHourly: number;
  sameStore: Record<"year" | "quarter", SameStore>;
}

/** A hotel that was still ramping up would make the year after look like growth. */
export const wasSettled = (hotel: Hotel | undefined, month: Month): boolean =>
  (hotel?.opened ?? 0) <= month - SETTLED_AFTER_MONTHS;

/** One bit for each member that reported; 0 if the month isn't released. */
const reportersIn = ({ history, row }: Block, month: Month): number =>
  Math.max(0, history.reporters.at(row, month));

const hotelsAt = (block: Block, reporters: number): (Hotel | undefined)[] =>
  block.members.filter((_, index) => reporters & (1 << index));

function pairWithYearBefore(block: Block, { first, last }: Window): SameStore {
  const pairs = { now: noSums(), before: noSums(), hotels: 0, months: 0 };
  let paired = 0;
  for (let month = first; month <= last; month++) {
    const reporters = reportersIn(block, month);
    if (reporters === 0 || reporters !== reportersIn(block, month - 12)) continue;
    if (!hotelsAt(block, reporters).every((hotel) => wasSettled(hotel, month - 12))) continue;
    addBlockMonth(pairs.now, block, month);
    addBlockMonth(pairs.before, block, month - 12);
    pairs.months |= 1 << (month - first);
    paired |= reporters;
  }
  pairs.hotels = hotelsAt(block, paired).length;
  return pairs;
}

function summarise(block: Block, last: Month | null): BlockYear {
  const year: BlockYear = {
    last,
    reporters: [],
    pricedRevenue: 0,
    revenueAtListPrice: 0,
    hourly: 0,
    soldBesideHourly: 0,
    sameStore: {
      year: pairWithYearBefore(block, comparisonWindow(last, 12)),
      quarter: pairWithYearBefore(block, comparisonWindow(last, 3)),
    },
  };
  const { history, row } = block;
  const window = windowEnding(last, 12);
  let reporters = 0;
  for (let month = window.first; month <= window.last; month++) {
    if (reportersIn(block, month) === 0) continue;
    reporters |= reportersIn(block, month);
    const sums = noSums();
    addBlockMonth(sums, block, month);
    const [achieved, hourly] = [
      history.achievedShare.at(row, month),
      history.hourlyRatio.at(row, month),
    ];
    if (achieved > 0) {
      year.pricedRevenue += sums.revenue;
      year.revenueAtListPrice += (sums.revenue * SHARE_SCALE) / achieved;
    }
    if (hourly !== UNKNOWN) {
      year.hourly += (sums.sold * hourly) / SHARE_SCALE;
      year.soldBesideHourly += sums.sold;
    }
  }
  year.reporters = hotelsAt(block, reporters);
  return year;
}

const summaries = new WeakMap<Block, BlockYear>();

/** `last` is where the year ends for all the blocks of a figure, which may not be this one's latest. */
export function yearOfBlock(block: Block, last: Month | null): BlockYear {
  let year = summaries.get(block);
  if (year?.last !== last) summaries.set(block, (year = summarise(block, last)));
  return year;
}
