import { expect, test } from "vitest";
import { daysIn, monthAt, monthText, nextChinaMidnight, parseMonth } from "./months.ts";

test("a month and a day turn at midnight in China", () => {
  expect(monthText(monthAt(new Date("2026-12-31T15:59:59Z")))).toBe("2026-12");
  expect(monthText(monthAt(new Date("2026-12-31T16:00:00Z")))).toBe("2027-01");
  expect(nextChinaMidnight(new Date("2026-12-31T16:00:00Z"))).toEqual(
    new Date("2027-01-01T16:00:00Z"),
  );
});

test("February knows leap years", () => {
  expect([daysIn(parseMonth("2028-02")), daysIn(parseMonth("2027-02"))]).toEqual([29, 28]);
});
