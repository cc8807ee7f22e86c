import type { Deal, GridCell } from "../lease/index.ts";
import { formatNumber } from "../money.ts";
import type { Language } from "../wording.ts";
import { limitRent, limitSum } from "./deal-figures.ts";

export type GridMeasure = "walkAwayRent" | "highestPrice" | "paybackMonth";

/** A dash where the money never comes back. */
export function cellText(
  cell: GridCell,
  measure: GridMeasure,
  deal: Deal,
  language: Language,
): string {
  const value = cell[measure];
  if (value === null) return "—";
  if (measure === "paybackMonth") return formatNumber(value);
  if (measure === "highestPrice") return limitSum(value, deal, language).slice(1);
  return limitRent(value, deal, language, "sqmDay").split("/")[0];
}
