import { monthOfYear, type Month } from "@hotel-invest/common";

/** Both ends are included. It is empty if `last` is before `first`. */
export interface Window {
  first: Month;
  last: Month;
}

export const windowEnding = (last: Month | null, months: number): Window =>
  last === null ? { first: 1, last: 0 } : { first: last - months + 1, last };

/** A window to set against the year before. Chinese New Year moves, so January stays with February. */
export function comparisonWindow(latest: Month | null, months: number): Window {
  if (latest === null) return windowEnding(null, months);
  const { first, last } = windowEnding(monthOfYear(latest) === 1 ? latest - 1 : latest, months);
  return { first: monthOfYear(first) === 2 ? first - 1 : first, last };
}
