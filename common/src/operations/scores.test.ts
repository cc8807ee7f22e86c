import { expect, test } from "vitest";
import {
  isDoubtfulCost,
  opsEntryFieldsSchema,
  scoreCompetitiveness,
  scoreHealth,
} from "./index.ts";

const period = { scope: "nearby", fromMonth: "2026-06", toMonth: "2026-06" } as const;
const median = (ratio: number) => ({ ...period, ratio, blockCount: 3 });
const benchmarks = { rent: median(0.3), staff: median(0.2), energy: median(0.06) };
const healthOf = (costLines: object, medians: object = benchmarks) =>
  scoreHealth({ revenueCents: 1000, costLines }, medians);

test("health falls 4 for each point above a median, and a thrifty category makes up for none", () => {
  const health = healthOf({ rent: 350, staff: 100, energy: 80 });
  expect(health.healthScore).toBe(72);
  expect(health.costs.map(({ penalty }) => Math.round(penalty!))).toEqual([20, 0, 8]);
  expect(healthOf({ rent: 900 }).healthScore).toBe(0);
});

test("a blank category is left out, while zero is a cost", () => {
  const health = healthOf({ rent: 0 });
  expect(health).toMatchObject({ healthScore: 100, costs: [{ category: "rent", ratio: 0 }] });
  expect(health.blankCategories).toHaveLength(6);
});

test("a cost with its 万 forgotten is doubted, and earns no score", () => {
  const { costs, healthScore } = scoreHealth(
    { revenueCents: 900_000_00, costLines: { energy: 6_00 } },
    benchmarks,
  );
  expect([isDoubtfulCost(costs[0]), costs[0].penalty, healthScore]).toEqual([true, null, null]);
});

test.each([
  ["staff", 0, true],
  ["franchise", 0.000005, true],
  ["franchise", 0, false],
  ["marketing", 0.0004, false],
  ["energy", 0.01, false],
] as const)("%s at %d of revenue is doubted: %s", (category, ratio, doubted) => {
  expect(isDoubtfulCost({ category, ratio })).toBe(doubted);
});

test("with no benchmark for any entered cost there is no score", () => {
  expect(healthOf({ other: 500 })).toMatchObject({ healthScore: null, costs: [{ penalty: null }] });
});

test("competitiveness is 50 at the tier's RevPAR, and at most 100", () => {
  const entry = { rooms: 100, month: "2026-06", revenueCents: 600_000_00, nightsSold: 2400 };
  const against = (revparCents: number) =>
    scoreCompetitiveness(entry, { ...period, revparCents, occupancy: 0.7, adrCents: 1 });
  expect(against(200_00)).toMatchObject({
    competitivenessScore: 50,
    own: { revparCents: 200_00, occupancy: 0.8, adrCents: 250_00 },
  });
  expect(against(250_00).competitivenessScore).toBe(40);
  expect(against(50_00).competitivenessScore).toBe(100);
  expect(scoreCompetitiveness(entry, null).competitivenessScore).toBeNull();
});

test.each([
  [{ month: "2099-01" }, "month"],
  [{ nightsSold: 3001 }, "nightsSold"],
  [{ costLines: {} }, "costLines"],
  [{ revenueCents: 0 }, "revenueCents"],
])("%o is a fault of %s", (change, field) => {
  const hotel = { hotelName: "Mine", lat: 31, lng: 121, rooms: 100, tier: "midscale" };
  const entry = {
    ...hotel,
    month: "2026-06",
    revenueCents: 1e7,
    costLines: { rent: 0 },
    ...change,
  };
  const { error } = opsEntryFieldsSchema.safeParse(entry);
  expect(error?.issues.map(({ path }) => path.join())).toEqual([field]);
});
