import { expect, test } from "vitest";
import { reportWith, WORKED_MARKET, WORKED_PLAN } from "../test/index.ts";
import { appraise, cashCurve, marginIn, sensitivityGrid, toRoiInputs } from "./index.ts";

const market = reportWith(WORKED_MARKET);
const terms = appraise(market, "midscale", WORKED_PLAN).terms!;
const RENT = 219_000_000;

test("the cash curve is flat through the works, dips on opening, and feels the rent rise", () => {
  const yuan = cashCurve(terms, RENT).map((cents) => Math.round(cents / 100));
  expect([0, 4, 5, 36, 37, 60, 144].map((month) => yuan[month])).toEqual([
    -12_000_000, -12_000_000, -12_005_385, -5_003_935, -4_771_259, 580_281, 19_073_016,
  ]);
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
  const adr = 300 - 580_281 / 132_981.7 / (1.03 * 0.86);
  const occupancy = 0.8 * (1 - 580_281 / (132_981.7 * 225.74));
  expect(marginIn(terms, RENT, "adrCents")).toEqual({
    lowest: 100 * Math.ceil(adr),
    room: "spare",
  });
  expect(marginIn(terms, RENT, "occupancy")!.lowest).toBeCloseTo(
    Math.ceil(occupancy * 1000) / 1000,
    6,
  );
  expect(marginIn(terms, 3 * RENT, "occupancy")).toBeNull();
});

test("the ROI calculator is handed a 30-day month of 2,400 nights", () => {
  expect(toRoiInputs(appraise(market, "midscale", WORKED_PLAN))).toMatchObject({
    otherIncomeCents: 2_160_000,
    rentCents: 18_250_000,
    franchiseCents: 10_382_400,
    otherCostCents: 12_500_000 + 9_600_000,
  });
  const defaults = toRoiInputs(appraise(market, "midscale"));
  expect(defaults).toMatchObject({ staffCents: 7_916_700, energyCents: 2_916_700 });
  expect(defaults).not.toHaveProperty("rentCents");
});
