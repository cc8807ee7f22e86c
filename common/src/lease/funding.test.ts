import { expect, test } from "vitest";
import type { LeasePlan } from "../report/index.ts";
import { reportWith, WORKED_MARKET, WORKED_PLAN } from "../test/index.ts";
import { appraise, type LeaseYear } from "./index.ts";

const answerTo = (terms: LeasePlan) =>
  appraise(reportWith(WORKED_MARKET), "midscale", { ...WORKED_PLAN, ...terms }).answer;
const yuanOver = (years: LeaseYear[], line: keyof LeaseYear) =>
  Math.round(years.reduce((total, year) => total + year[line]!, 0) / 100);

test("peak cash is the outlay, the first month's loss, the deposit and the rent paid ahead", () => {
  expect(answerTo({}).peakCashCents! / 100).toBeCloseTo(12_005_385, 0);
  expect(answerTo({ depositMonths: 3 }).peakCashCents! / 100).toBeCloseTo(12_005_385 + 547_500, 0);
  // With a quarter paid at signing, the first months open have no rent to find.
  expect(answerTo({ depositMonths: 3, rentAheadMonths: 3 }).peakCashCents).toBe(1_309_500_000);
});

test("the deposit and advance come back: they lower the IRR, but not the total", () => {
  const [without, held] = [answerTo({}), answerTo({ depositMonths: 3, rentAheadMonths: 6 })];
  expect(held.irr).toBeLessThan(without.irr!);
  expect(yuanOver(held.years, "netCashCents")).toBe(19_073_016);
  expect(held.paybackMonths).toBe(without.paybackMonths);
});

test("a settled year's lines add up, and a short last year has a row", () => {
  const { years } = answerTo({ vatShare: 0.025, leaseMonths: 100 });
  expect(years.map(({ months }) => months)).toEqual([12, 12, 12, 12, 12, 12, 12, 12, 4]);
  expect(years[1]).toMatchObject({
    revenueCents: 902_280_000,
    feesCents: 126_319_200,
    vatCents: 22_557_000,
    runningCostCents: 266_800_000,
    rentCents: 219_000_000,
    operatingCashCents: 267_603_800,
  });
});

test("growth steps once a year, and moves the walk-away rent", () => {
  const grown = answerTo({ adrGrowth: 0.02, costGrowth: 0.1 });
  expect(grown.years[2].revenueCents / 902_280_000).toBeCloseTo(1.02 ** 2, 6);
  expect(grown.years[2].runningCostCents / 266_800_000).toBeCloseTo(1.1 ** 2, 6);
  expect(grown.walkAwayRentCents).toBeLessThan(158);
});

test("¥6 million at 6% over five years costs ¥115,996.81 a month", () => {
  const answer = answerTo({ loanCents: 600_000_000, loanRate: 0.06, loanMonths: 60 });
  expect(yuanOver(answer.years, "loanPaymentCents")).toBe(Math.round(60 * 115_996.81));
  expect(answer.debtCover).toBeCloseTo(2_901_608 / (12 * 115_996.81), 5);
  expect([answer.years[1].debtCover, answer.years[5].debtCover]).toEqual([
    expect.closeTo(answer.debtCover!, 5),
    null,
  ]);
  expect(answer.peakCashCents).toBe(answerTo({}).peakCashCents);
  expect(answer.ownCashCents).toBeGreaterThan(600_000_000 + 5 * 11_599_681);
  expect(answer.equityReturn).toBeGreaterThan(answer.irr!);
});

test("a loan at the deal's own rate of return leaves the return on equity at that rate", () => {
  const { irr } = answerTo({});
  const loanRate = 12 * ((1 + irr!) ** (1 / 12) - 1);
  expect(answerTo({ loanCents: 600_000_000, loanRate }).equityReturn).toBeCloseTo(irr!, 6);
});
