import fc from "fast-check";
import { expect, test } from "vitest";
import { reportWith, WORKED_MARKET, WORKED_PLAN } from "../test/index.ts";
import { exactYearlyLimit } from "./cash.ts";
import {
  appraise,
  cashCurve,
  checkClaim,
  lowestOnTarget,
  marginIn,
  paybackMonth,
  sensitivityGrid,
  toRoiInputs,
} from "./index.ts";

const market = reportWith({ ...WORKED_MARKET, price_ceiling: 40000 });
const terms = appraise(market, "midscale", WORKED_PLAN).terms!;
const RENT = 219_000_000;

test("the cash curve is flat through the works, dips on opening, and feels the rent rise", () => {
  const yuan = cashCurve(terms, RENT).map((cents) => Math.round(cents / 100));
  expect([0, 4, 5, 36, 37, 60, 144].map((month) => yuan[month])).toEqual([
    -12_000_000, -12_000_000, -12_005_385, -5_003_935, -4_771_259, 580_281, 19_073_016,
  ]);
});

test("the exact limit pays back in the target month, and a yuan more does not", () => {
  const plans = fc.record({
    adrCents: fc.integer({ min: 30_000, max: 60_000 }),
    paybackYears: fc.integer({ min: 4, max: 15 }),
    rentFreeMonths: fc.integer({ min: 0, max: 6 }),
  });
  fc.assert(
    fc.property(plans, (plan) => {
      const varied = { ...terms, ...plan };
      const [rent, target] = [exactYearlyLimit(varied)!, Math.min(144, 12 * plan.paybackYears)];
      expect(cashCurve(varied, rent)[target]).toBeCloseTo(0, 2);
      expect(paybackMonth(varied, rent)).toBeLessThanOrEqual(target);
      expect(cashCurve(varied, rent + 100)[target]).toBeLessThan(0);
    }),
    { seed: 5 },
  );
});

test("the grid varies ADR across and occupancy down", () => {
  const { adrsCents, rows } = sensitivityGrid(terms, RENT);
  expect(adrsCents).toEqual([24000, 27000, 30000, 33000, 36000]);
  expect(rows[2].cells[2]).toMatchObject({ isPlan: true, paybackMonth: 58, onTarget: true });
  expect(rows[4].occupancy).toBeCloseTo(0.7);
  expect(rows[4].cells[1]).toMatchObject({ paybackMonth: 125, onTarget: false });
  expect(rows[4].cells[1].walkAwayRent).toBe(59);
  expect(sensitivityGrid({ ...terms, occupancy: 0.97 }, null).rows).toHaveLength(4);
});

test("the thresholds use up the ¥580,281 that is spare at month 60", () => {
  // 56 months less a ramp of 1.35 sell 54.65 × 2,433.3 = 132,981.7 nights, which earn ¥225.74 each.
  const adrCents = lowestOnTarget(terms, RENT, "adrCents");
  const occupancy = lowestOnTarget(terms, RENT, "occupancy");
  expect(adrCents! / 100).toBeCloseTo(300 - 580_281 / 132_981.7 / (1.03 * 0.86), 2);
  expect(occupancy).toBeCloseTo(0.8 * (1 - 580_281 / (132_981.7 * 225.74)), 5);
  expect(marginIn(terms, 3 * RENT, "occupancy")).toBeNull();
});

test("a seller's claim is set against the tier's undiluted results", () => {
  const claim = { claimedAdrCents: 30000, claimedOccupancy: 0.8 };
  const check = checkClaim(appraise(market, "midscale", claim))!;
  expect(check).toMatchObject({ verdict: "inLine", aboveCeiling: false });
  expect(check.excess).toBeCloseTo(240 / 233.34 - 1, 6);
  expect(check.outcomes!.claimed.walkAwayRent).toBe(158);
  expect(check.outcomes!.market.revenueCents / 100).toBeCloseTo(36_500 * 233.34 * 1.03, 0);
});

test("a high occupancy isn't hidden by a low ADR", () => {
  const claim = { claimedAdrCents: 27000, claimedOccupancy: 0.9 };
  expect(checkClaim(appraise(market, "midscale", claim))).toMatchObject({
    verdict: "inLine",
    lopsided: true,
  });
});

test("half a claim is still checked, and one with no market is not judged", () => {
  expect(checkClaim(appraise(market, "midscale", { claimedAdrCents: 42000 }))).toMatchObject({
    verdict: "above",
    aboveCeiling: true,
    outcomes: null,
  });
  expect(checkClaim(appraise(market, "luxury", { claimedOccupancy: 0.9 }))!.verdict).toBe(
    "unknown",
  );
  expect(checkClaim(appraise(market, "midscale"))).toBeNull();
});

test("the ROI calculator is handed a 30-day month of 2,400 nights", () => {
  expect(toRoiInputs(terms, 12 * 18_250_000)).toMatchObject({
    otherIncomeCents: 2_160_000,
    rentCents: 18_250_000,
    franchiseCents: 10_382_400,
    otherCostCents: 12_500_000 + 9_600_000,
  });
  expect(toRoiInputs(terms, null)).not.toHaveProperty("rentCents");
});
