import { expect, test } from "vitest";
import type { LeasePlan } from "../report/index.ts";
import { reportWith, WORKED_MARKET, WORKED_PLAN } from "../test/index.ts";
import { TIERS } from "../tiers.ts";
import { appraise } from "./index.ts";

const market = reportWith(WORKED_MARKET);

test.each<[LeasePlan, object]>([
  [{ rooms: 88, areaSqm: 500 }, { areaSqm: "low" }],
  [{ areaSqm: 40 }, { areaSqm: "low" }],
  [{ rooms: 1800 }, { rooms: "high" }],
  [{ rent: { cents: 3500, per: "month" } }, { rent: "low" }],
  [{ rent: { cents: 35_000, per: "sqmDay" } }, { rent: "high" }],
  [{ occupancy: 0.008 }, { occupancy: "low" }],
  [{ adrCents: 300_000 }, { adrCents: "high" }],
  [{ upfrontCents: 100_000_000 }, { upfrontCents: "low" }],
  [{ costPerNightCents: 400 }, { costPerNightCents: "low" }],
  [{ revenueShare: 0.0014 }, { revenueShare: "low" }],
  [{ otherIncomeShare: 0.0003 }, { otherIncomeShare: "low" }],
  [{ otherIncomeShare: 0.3 }, { otherIncomeShare: "high" }],
  [{ paybackYears: 24 }, { paybackYears: "high" }],
  [{ leaseMonths: 10 }, { leaseMonths: "low" }],
  [{ rentFreeMonths: 30 }, { rentFreeMonths: "high" }],
  [{ rentRise: 0.0005 }, { rentRise: "low" }],
  [{ rentRiseEveryMonths: 3 }, { rentRiseEveryMonths: "low" }],
  [{ rampStart: 0.0055 }, { rampStart: "low" }],
  [{ rampStep: 0.0009 }, { rampStep: "low" }],
  [{ claimedAdrCents: 3100 }, { claimedAdrCents: "low" }],
])("the slip in %j is marked", (plan, unusual) => {
  expect(appraise(market, "midscale", plan).unusual).toEqual(unusual);
});

test("an ADR is checked even where the market has none", () => {
  expect(appraise(market, "luxury", { adrCents: 1200 }).unusual).toEqual({ adrCents: "low" });
});

test.each<LeasePlan>([
  WORKED_PLAN,
  { rent: { cents: 0, per: "month" }, upfrontCents: 0, revenueShare: 0 },
  { takeover: true, upfrontCents: 100_000_000, leaseMonths: 10, paybackYears: 0.5 },
  { leaseMonths: 60, rentFreeMonths: 12, rentRise: 0.02, rentRiseEveryMonths: 12 },
  { rentRise: 0, rentRiseEveryMonths: 1 },
])("the sound plan %j is not marked", (plan) => {
  expect(appraise(market, "midscale", plan).unusual).toEqual({});
});

test.each(TIERS)("the %s defaults are not marked when they are typed in", (tier) => {
  expect(appraise(market, tier, appraise(market, tier).costs).unusual).toEqual({});
});
