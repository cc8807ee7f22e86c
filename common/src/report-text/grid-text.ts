import { formatNumber, formatYuan } from "../money.ts";
import type { GridCell } from "../lease/index.ts";

export type GridMeasure = "walkAwayRent" | "paybackMonth";

/** A dash where the money never comes back. */
export function cellText(cell: GridCell, measure: GridMeasure): string {
  const value = cell[measure];
  if (value === null) return "—";
  return measure === "walkAwayRent" ? formatYuan(value, 2) : formatNumber(value);
}
