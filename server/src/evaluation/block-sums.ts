/** Adds up released block-months: the only way that occupancy, ADR and RevPAR are reached. */
import { monthText, type Month } from "@hotel-invest/common";
import type { PerformanceTrend } from "@hotel-invest/common/report";
import { UNKNOWN } from "../market/snapshot/month-grid.ts";
import type { Block, BlockHistory } from "../market/snapshot/snapshot.ts";
import { groupBy } from "../statistics.ts";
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
  sums.available += history.available.at(row, month);
  sums.sold += history.sold.at(row, month);
  sums.revenue += history.revenue.at(row, month);
}

function addRows(sums: Sums, history: BlockHistory, rows: number[], month: Month): void {
  const available = history.available.in(month);
  const sold = history.sold.in(month);
  const revenue = history.revenue.in(month);
  if (!available || !sold || !revenue) return;
  let availableSum = 0;
  let soldSum = 0;
  let revenueSum = 0;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    if (available[row] === UNKNOWN) continue;
    availableSum += available[row];
    soldSum += sold[row];
    revenueSum += revenue[row];
  }
  sums.available += availableSum;
  sums.sold += soldSum;
  sums.revenue += revenueSum;
}

/** Oldest first. A month with nothing released is left out. */
export function sumByMonth(blocks: Block[], { first, last }: Window): MonthSums[] {
  const cities = [...groupBy(blocks, (block) => block.history)].map(([history, own]) => ({
    history,
    rows: own.map(({ row }) => row),
  }));
  const months: MonthSums[] = [];
  for (let month = first; month <= last; month++) {
    const sums = { month, available: 0, sold: 0, revenue: 0 };
    for (const { history, rows } of cities) addRows(sums, history, rows, month);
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
