/** Adds up released block-months: the only way that occupancy, ADR and RevPAR are reached. */
import { monthText, type Month } from "@hotel-invest/common";
import type { PerformanceTrend } from "@hotel-invest/common/report";
import { resultsAt, STORED_MONTHS } from "../market/snapshot/block-history.ts";
import type { Block } from "../market/snapshot/snapshot.ts";
import { groupBy, valueAt } from "../statistics.ts";
import type { Window } from "./windows.ts";

export interface Sums {
  available: number;
  sold: number;
  /** In fen. */
  revenue: number;
}

export interface MonthSums extends Sums {
  month: Month;
}

export const noSums = (): Sums => ({ available: 0, sold: 0, revenue: 0 });

export const occupancyOf = ({ sold, available }: Sums): number => sold / available;
export const adrOf = ({ revenue, sold }: Sums): number => revenue / sold;
export const revparOf = ({ revenue, available }: Sums): number => revenue / available;

/** The month must be released. */
export function addBlockMonth(sums: Sums, { history, row }: Block, month: Month): void {
  const at = resultsAt(history, row, month);
  sums.available += history.results[at];
  sums.sold += history.results[at + 1];
  sums.revenue += history.results[at + 2];
}

/** `starts` are where the blocks' results start, and `offset` leads from there to a month. */
function addMonth(sums: Sums, results: Float64Array, starts: number[], offset: number): void {
  let available = 0;
  let sold = 0;
  let revenue = 0;
  for (let block = 0; block < starts.length; block++) {
    const at = (starts[block] + offset) | 0;
    available += results[at];
    sold += results[(at + 1) | 0];
    revenue += results[(at + 2) | 0];
  }
  sums.available += available;
  sums.sold += sold;
  sums.revenue += revenue;
}

/** The latest of `periods` that over half have reached, so that one early sender moves nothing. */
export const reachedByMost = (periods: number[]): number | null =>
  periods.length === 0 ? null : valueAt(periods, (periods.length - 1) >> 1);

/** Where these blocks' year ends. */
export const lastMonthOf = (blocks: Block[]): Month | null =>
  reachedByMost(
    blocks.map(({ recent }) => recent?.lastMonth).filter((month) => month !== undefined),
  );

/** Oldest first. A month with nothing released is left out. */
export function sumByMonth(blocks: Block[], { first, last }: Window): MonthSums[] {
  const cities = [...groupBy(blocks, (block) => block.history)].map(([history, own]) => ({
    history,
    starts: own.map(({ row }) => resultsAt(history, row, history.first)),
  }));
  const months: MonthSums[] = [];
  for (let month = first; month <= last && cities.length > 0; month++) {
    const sums = { month, available: 0, sold: 0, revenue: 0 };
    for (const { history, starts } of cities) {
      // Across a border, a block's city may have other months than the pin's.
      if (month < history.first || month >= history.first + STORED_MONTHS) continue;
      addMonth(sums, history.results, starts, resultsAt(history, 0, month));
    }
    if (sums.available > 0) months.push(sums);
  }
  return months;
}

export function total(parts: Sums[]): Sums {
  const sums = noSums();
  for (const { available, sold, revenue } of parts) {
    sums.available += available;
    sums.sold += sold;
    sums.revenue += revenue;
  }
  return sums;
}

export const performanceTrend = (months: MonthSums[]): PerformanceTrend =>
  months.map((sums) => ({
    month: monthText(sums.month),
    occupancy: Math.round(occupancyOf(sums) * 1e6) / 1e6,
    achievedAdrCents: sums.sold > 0 ? Math.round(adrOf(sums)) : null,
    revparCents: Math.round(revparOf(sums)),
  }));
