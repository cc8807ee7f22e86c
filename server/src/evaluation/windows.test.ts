import { monthText, parseMonth } from "@hotel-invest/common";
import { expect, test } from "vitest";
import { comparisonWindow } from "./windows.ts";

test.each([
  ["2026-06", 12, "2025-07", "2026-06"],
  ["2027-01", 12, "2026-01", "2026-12"],
  ["2027-01", 3, "2026-10", "2026-12"],
  ["2027-04", 3, "2027-01", "2027-04"],
  ["2027-02", 1, "2027-01", "2027-02"],
])("up to %s, %d months never split January from February", (latest, months, ...ends) => {
  const { first, last } = comparisonWindow(parseMonth(latest), months);
  expect([first, last].map(monthText)).toEqual(ends);
});
