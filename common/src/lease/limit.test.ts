import fc from "fast-check";
import { expect, test } from "vitest";
import { numberIn, type Rent } from "../report/index.ts";
import { reportWith, WORKED_MARKET, WORKED_PLAN } from "../test/index.ts";
import { exactYearlyLimit } from "./cash.ts";
import { appraise, dailyRentPerSqm, rentStanding, walkAwayMonthlyRent } from "./index.ts";

const market = reportWith(WORKED_MARKET);
const terms = appraise(market, "midscale", WORKED_PLAN).terms!;

test("the worked example's limit is 158.338 fen before it is rounded", () => {
  expect(dailyRentPerSqm(exactYearlyLimit(terms)!, 4000)).toBeCloseTo(158.338, 3);
});

test("signing at the limit that is shown meets the target, and a fen more does not", () => {
  const plans = fc.record({
    adrCents: fc.integer({ min: 30_000, max: 90_000 }),
    areaSqm: fc.integer({ min: 2000, max: 9000 }),
  });
  fc.assert(
    fc.property(plans, (varied) => {
      const signedAt = (rent?: Rent) =>
        appraise(market, "midscale", { ...WORKED_PLAN, ...varied, rent });
      const payback = (rent: Rent) => numberIn(signedAt(rent).readings.payback_full) ?? Infinity;
      const cents = Math.round(numberIn(signedAt().readings.walk_away_rent)!);
      const monthly = walkAwayMonthlyRent(signedAt().terms!)!;
      expect(payback({ cents, per: "sqmDay" })).toBeLessThanOrEqual(60);
      expect(payback({ cents: monthly, per: "month" })).toBeLessThanOrEqual(60);
      expect(payback({ cents: cents + 1, per: "sqmDay" })).toBeGreaterThan(60);
    }),
    { seed: 6 },
  );
});

test.each([
  [79, { bearable: true, gap: 0.5 }],
  [158, { bearable: true, gap: null }],
  [158.3, { bearable: true, gap: null }],
  [159, { bearable: false, gap: expect.closeTo(1 / 158, 9) }],
])("against a limit of 158 fen, a rent of %d stands at %j", (cents, standing) => {
  expect(rentStanding(terms, cents * 365 * 4000)).toEqual(standing);
});
