import { monthText, parseMonth } from "../months.ts";

/** Every month from the first to the last of those given, so that a missing one keeps its place. */
export function monthSpan(months: readonly string[]): string[] {
  if (months.length === 0) return [];
  const known = months.map(parseMonth);
  const first = Math.min(...known);
  return Array.from({ length: Math.max(...known) - first + 1 }, (_, step) =>
    monthText(first + step),
  );
}
