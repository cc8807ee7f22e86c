import { expect, test } from "vitest";
import { withTerms, type LeasePlan } from "../report/index.ts";
import { brandWith, forecastWith, MEASURED, reportWith } from "../test/index.ts";
import { TIERS } from "../tiers.ts";
import { appraise, brandAlternatives, defaultDeal, tierAlternatives } from "./index.ts";

const brands = [
  brandWith({ name: "Plain" }),
  brandWith({
    name: "Dear",
    effect: 0.2,
    franchiseShare: 0.1,
    franchiseFeeCents: 10_000_000,
    feePerRoomCents: 600_000,
  }),
  brandWith({ name: "Large", minRooms: 150 }),
  brandWith({ name: "Cheap", tier: "economy" }),
];
const report = reportWith({}, { forecast: forecastWith(MEASURED, { brands }) });
const BUILDING: LeasePlan = { areaSqm: 4200, rent: { cents: 100, per: "sqmDay" } };
const dealOf = (plan: LeasePlan) => appraise(report, "midscale", { ...BUILDING, ...plan });

test("a brand sets the tier, the ADR and the fees, and an independent pays none", () => {
  expect(dealOf({ brand: "Dear" }).terms).toMatchObject({
    adrCents: 36_642,
    joiningFeeCents: 10_000_000 + 105 * 600_000,
    revenueShare: expect.closeTo(0.1 + 0.35 * 0.13 + 0.03),
  });
  expect(dealOf({ brand: "Cheap" })).toMatchObject({ tier: "economy", costs: { rooms: 140 } });
  expect(dealOf({ independent: true }).costs).toMatchObject({
    joiningFeeCents: 0,
    franchiseShare: 0,
  });
});

test("each tier fills the same building with rooms of its own size", () => {
  const roomsOf = (plan: LeasePlan) =>
    tierAlternatives(report, dealOf(plan)).map(({ costs }) => costs.rooms);
  expect(roomsOf({})).toEqual([140, 105, 60, 38]);
  expect(roomsOf({ rooms: 90 })).toEqual([120, 90, 51, 33]);
});

test("brands that accept the building are ranked by the rent that they bear", () => {
  const names = brandAlternatives(report, dealOf({})).map(
    ({ plan }) => plan.brand ?? plan.independent,
  );
  expect(names).toEqual(["Dear", true, undefined, "Plain"]);
  const large = brandAlternatives(report, dealOf({ brand: "Large" })).find(({ chosen }) => chosen);
  expect(large).toMatchObject({ tooSmall: true });
});

test("choosing an alternative gives the answer that it showed, and only one is the plan", () => {
  const deal = dealOf({ brand: "Plain", rooms: 90, adrCents: 31_000, fitOutCents: 800_000_000 });
  for (const hotels of [tierAlternatives(report, deal), brandAlternatives(report, deal)]) {
    expect(hotels.filter(({ chosen }) => chosen)).toMatchObject([
      { answer: deal.answer, cleared: [] },
    ]);
    for (const { changes, answer, tier } of hotels)
      expect(appraise(report, tier, withTerms(deal.plan, changes)).answer).toEqual(answer);
  }
  expect(tierAlternatives(report, deal)[0].cleared).toEqual(["adrCents", "fitOutCents"]);
});

test.each([
  ["Chongming, Shanghai", "310000", "310151", 9500],
  ["Wuchang, Wuhan", "420100", "420106", 8100],
  ["Kaizhou, Chongqing", "500000", "500154", 8100],
  ["Kunshan", "320500", "320583", 6700],
  ["Huangzhou, Huanggang", "421100", "421102", 6700],
  ["Hong'an County", "421100", "421122", 5700],
  ["Xiantao", "429004", null, 5700],
])("staff in %s cost their own class's wages", (_, cityCode, districtCode, yuan) => {
  const { costs } = appraise({ ...report, cityCode, districtCode }, "midscale");
  expect(costs.yearlyStaffCents / costs.rooms / 100).toBe(yuan);
});

test.each(TIERS)("the prepared %s deal agrees with the appraisal of an empty plan", (tier) => {
  const wuhan = reportWith({ ota_share: 0.5 }, { cityCode: "420100", districtCode: "420106" });
  const { answer } = appraise(wuhan, tier, { adrCents: 200_000, occupancy: 0.7 });
  expect(answer.walkAwayRentCents).toBeGreaterThan(0);
  expect(Math.floor(defaultDeal(tier, { ...wuhan, otaShare: 0.5 }).rentLimit(200_000, 0.7))).toBe(
    answer.walkAwayRentCents,
  );
});
