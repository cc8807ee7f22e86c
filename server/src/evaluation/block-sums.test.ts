import { expect, test } from "vitest";
import { STORED_MONTHS, RESULTS_A_MONTH, resultsAt } from "../market/snapshot/block-history.ts";
import { sumByMonth } from "./block-sums.ts";
import { windowEnding } from "./windows.ts";

/** Two blocks, the second with ten times the figures of the first, in every month up to `last`. */
function cityUpTo(last: number, figures: number[]) {
  const results = new Float64Array(2 * STORED_MONTHS * RESULTS_A_MONTH);
  const history = { results, first: last - STORED_MONTHS + 1 };
  return [1, 10].map((times, row) => {
    for (let month = history.first; month <= last; month++) {
      results.set(
        figures.map((figure) => figure * times),
        resultsAt(history, row, month),
      );
    }
    return { history, row };
  });
}

test("across a border, each block counts only in the months that its own city has", () => {
  const [early, late] = [cityUpTo(99, [3, 2, 1]), cityUpTo(101, [300, 200, 100])];
  const months = sumByMonth([early[0], late[1]], windowEnding(100, STORED_MONTHS));
  expect(months).toHaveLength(STORED_MONTHS);
  expect(months[0]).toEqual({ month: 53, available: 3, sold: 2, revenue: 1 });
  expect(months[1]).toEqual({ month: 54, available: 3003, sold: 2002, revenue: 1001 });
  expect(months.at(-1)).toEqual({ month: 100, available: 3000, sold: 2000, revenue: 1000 });
});
