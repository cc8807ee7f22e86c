import fc from "fast-check";
import { expect, test } from "vitest";
import { UNKNOWN } from "../market/snapshot/month-grid.ts";
import { PricePlanes } from "../market/snapshot/price-planes.ts";
import { latestPrices, priceQuantile, selectRows } from "./selection.ts";

// Ordinary prices, many equal ones, and ones beyond either end of the index's scale.
const price = fc.oneof(
  fc.integer({ min: 10_000, max: 90_000 }),
  fc.constantFrom(UNKNOWN, 29_900),
  fc.integer({ min: 1, max: 2 ** 31 - 1 }),
);
const city = fc.array(fc.tuple(price, fc.boolean()), { maxLength: 400, size: "max" });

test("a quantile through the price index equals one by sorting, across cities", () => {
  fc.assert(
    fc.property(
      fc.array(city, { maxLength: 3 }),
      fc.constantFrom(0, 0.25, 0.5, 0.9, 1),
      (cities, fraction) => {
        const selection = cities.flatMap((rows) => {
          const latest = new PricePlanes(
            rows.length,
            Int32Array.from(rows, ([cents]) => cents),
          );
          const chosen = rows.flatMap(([, isChosen], row) => (isChosen ? row : []));
          return chosen.length > 0 ? selectRows({ latest }, Int32Array.from(chosen)) : [];
        });
        const sorted = cities
          .flat()
          .flatMap(([cents, isChosen]) => (isChosen && cents !== UNKNOWN ? cents : []))
          .sort((a, b) => a - b);
        const position = (sorted.length - 1) * fraction;
        const [below, above] = [sorted[Math.floor(position)], sorted[Math.ceil(position)]];
        const found = priceQuantile(selection, latestPrices, fraction);
        expect(found.n).toBe(sorted.length);
        if (found.n > 0)
          expect(found.cents).toBeCloseTo(below + (above - below) * (position % 1), 3);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
