import { expect, test } from "vitest";
import { calculateRoi, roiInputsSchema } from "./index.ts";

const inputs = {
  rooms: 100,
  adrCents: 300_00,
  occupancy: 0.8,
  otherIncomeCents: 0,
  rentCents: 250_000_00,
  franchiseCents: 40_000_00,
  staffCents: 130_000_00,
  energyCents: 50_000_00,
  otherCostCents: 30_000_00,
  upfrontCents: 10_000_000_00,
};

test("acceptance check 5: revenue 720,000, profit 220,000, payback in 45.5 months", () => {
  expect(calculateRoi(inputs)).toEqual({
    monthlyRevenueCents: 720_000_00,
    monthlyProfitCents: 220_000_00,
    paybackMonths: expect.closeTo(45.45, 1),
    annualReturn: 0.264,
  });
});

test("acceptance check 6: a loss, or breaking even, has no payback", () => {
  expect(calculateRoi({ ...inputs, rentCents: 570_000_00 })).toMatchObject({
    monthlyProfitCents: -100_000_00,
    paybackMonths: null,
    annualReturn: -0.12,
  });
  expect(calculateRoi({ ...inputs, rentCents: 470_000_00 }).paybackMonths).toBeNull();
});

test("revenue is rounded once, not for each night", () => {
  const odd = { ...inputs, rooms: 7, adrCents: 199_99, occupancy: 0.333, otherIncomeCents: 1 };
  expect(calculateRoi(odd).monthlyRevenueCents).toBe(1_398_531);
});

test.each([{ occupancy: 80 }, { occupancy: -0.1 }, { upfrontCents: 0 }, { rentCents: 0.5 }])(
  "refuses %o",
  (change) => expect(roiInputsSchema.safeParse({ ...inputs, ...change }).success).toBe(false),
);
