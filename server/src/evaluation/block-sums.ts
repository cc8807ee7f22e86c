/** Adds up released block-months: the only way that occupancy, ADR and RevPAR are reached. */
import { monthText, type Month } from "@hotel-invest/common";
import type { PerformanceTrend } from "@hotel-invest/common/report";
import { UNKNOWN } from "../market/snapshot/month-grid.ts";
import type { Block } from "../market/snapshot/snapshot.ts";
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

/** Oldest first. A month with nothing released is left out. */
export function sumByMonth(blocks: Block[], { first, last }: Window): MonthSums[] {
  const width = Math.max(0, last - first + 1);
  const totals = new Float64Array(width * 3);
  for (const { history, row } of blocks) {
    const { first: gridFirst, width: gridWidth, cells: available } = history.available;
    const [sold, revenue] = [history.sold.cells, history.revenue.cells];
    const end = Math.min(last, gridFirst + gridWidth - 1);
    for (let month = Math.max(first, gridFirst); month <= end; month++) {
      const cell = row * gridWidth + month - gridFirst;
      if (available[cell] === UNKNOWN) continue;
      const at = (month - first) * 3;
      totals[at] += available[cell];
      totals[at + 1] += sold[cell];
      totals[at + 2] += revenue[cell];
    }
  }
  const months: MonthSums[] = [];
  for (let at = 0; at < totals.length; at += 3) {
    if (totals[at] === 0) continue;
    months.push({
      month: first + at / 3,
      available: totals[at],
      sold: totals[at + 1],
      revenue: totals[at + 2],
    });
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
