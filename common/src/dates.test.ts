import { expect, test } from "vitest";
import { formatDate } from "./dates.ts";

test("dates are China's, whatever the phone's time zone", () => {
  expect(formatDate("2026-12-31T16:30:00Z", "zh", "dateTime")).toBe("2027年1月1日 00:30");
  expect(formatDate("2026-12-31T15:59:00Z", "en", "weekdayTime")).toBe("Thu 31 Dec, 23:59");
  expect(formatDate("2026-03", "en", "month")).toBe("Mar 2026");
});
