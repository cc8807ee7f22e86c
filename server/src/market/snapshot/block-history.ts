/**
 * A city's released months, laid out for adding up. Its nights and revenue are weights, made from
 * blocks' rounded ratios and their rooms. They are not the hotels' own totals.
 */
import type { Month } from "@hotel-invest/common";
import { SHARE_SCALE } from "@hotel-invest/common/market";
import type { MonthGrid } from "./month-grid.ts";

/** A block that is further behind its city's latest month has stopped reporting. */
export const MAX_LAG_MONTHS = 12;
/** Three years of charts, also for a block that is behind. */
export const STORED_MONTHS = 36 + MAX_LAG_MONTHS;
/** In `results`, a month is this many numbers: nights available, nights sold and revenue. */
export const RESULTS_A_MONTH = 3;

export interface BlockHistory {
  /** One bit for each member that the month counts. */
  reporters: MonthGrid;
  /** These two are in thousandths. */
  hourlyRatio: MonthGrid;
  achievedShare: MonthGrid;
  /** Block by block: `STORED_MONTHS` from `first`, and 0 where nothing is released. */
  results: Float64Array;
  first: Month;
}

/** Where a block's month starts in `results`. */
export const resultsAt = ({ first }: BlockHistory, row: number, month: Month): number =>
  (row * STORED_MONTHS + month - first) * RESULTS_A_MONTH;

/** A block's figures over the 12 months up to its own latest. */
export interface RecentResults {
  lastMonth: Month;
  /** How many of the 12 are released. */
  months: number;
  occupancy: number;
  /** In fen. */
  adr: number;
  /** ADR ÷ list price. Null where too few of its hotels have a price. */
  achievedShare: number | null;
}

export function recentResults(history: BlockHistory, row: number, lastMonth: Month): RecentResults {
  const year = { months: 0, available: 0, sold: 0, revenue: 0, priced: 0, atListPrice: 0 };
  for (let month = lastMonth - 11; month <= lastMonth; month++) {
    const [available, sold, revenue] = history.results.subarray(resultsAt(history, row, month));
    if (available === 0) continue;
    year.months++;
    year.available += available;
    year.sold += sold;
    year.revenue += revenue;
    const achieved = history.achievedShare.at(row, month) / SHARE_SCALE;
    if (achieved <= 0) continue;
    year.priced += revenue;
    year.atListPrice += revenue / achieved;
  }
  return {
    lastMonth,
    months: year.months,
    occupancy: year.sold / year.available,
    adr: year.sold > 0 ? year.revenue / year.sold : 0,
    achievedShare: year.atListPrice > 0 ? year.priced / year.atListPrice : null,
  };
}
