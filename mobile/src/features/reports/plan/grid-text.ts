import { formatNumber, formatYuan } from "@hotel-invest/common";
import type { GridCell } from "@hotel-invest/common/lease";

export type GridMeasure = "walkAwayRent" | "paybackMonth";

/** A dash where the money never comes back. */
export function cellText(cell: GridCell, measure: GridMeasure): string {
  const value = cell[measure];
  if (value === null) return "—";
  return measure === "walkAwayRent" ? formatYuan(value, 2) : formatNumber(value);
}
