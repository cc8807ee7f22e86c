import { expect, test } from "vitest";
import { appraise } from "../lease/index.ts";
import type { LeasePlan } from "../report/index.ts";
import { reportWith, WORKED_MARKET, WORKED_PLAN } from "../test/index.ts";
import { findingsFor, type Finding } from "./index.ts";

const findingsOn = (given: Parameters<typeof reportWith>[0], plan: LeasePlan = {}) =>
  findingsFor(appraise(reportWith({ tier_occ: 0.7, ...given }), "midscale", plan));
const ids = (findings: Finding[]) => findings.map((finding) => finding.id);

test("findings are ranked by capped steps times weight, three a side", () => {
  const { strengths, risks } = findingsOn({
    tier_revpar: { value: 22400, cityValue: 20000 }, // 2 steps × 3
    tier_occ: { value: 0.73, cityValue: 0.7 }, // 1 × 3
    metro_km: 0.1, // 2 × 2
    rail_km: 1, // 2 × 1
    tier_pipeline: 0.15, // 2.5 × 3
    rivals_1km: 60, // capped at 3 × 2
    ota_share: 0.45, // under a step
  });
  expect(ids(strengths)).toEqual(["tier_revpar", "metro_km", "tier_occ"]);
  expect(ids(risks)).toEqual(["tier_pipeline", "rivals_1km", "ota_share"]);
  expect(risks[2].headline.en).toBe("Hotels depend on OTAs (slight)");
  expect(strengths[0].evidence).toEqual({
    en: "Midscale RevPAR is ¥224, against ¥200 across the city.",
    zh: "中档酒店单房收益 ¥224，全市为 ¥200。",
  });
});

test("a slight gap never outranks a full step, and a tiny one is no finding", () => {
  const { risks } = findingsOn({ revpar_yoy: -0.027, ota_share: 0.48, metro_km: 0.95 });
  expect(ids(risks)).toEqual(["ota_share", "revpar_yoy"]);
});

test("an occupancy that is only a rule of thumb is the first risk", () => {
  expect(
    ids(findingsOn({ rivals_1km: 20, tier_occ: undefined }, { occupancy: 0.6 }).risks),
  ).toEqual(["tier_occ", "rivals_1km"]);
});

test("a theme speaks once, so findings never repeat or contradict each other", () => {
  const { strengths, risks } = findingsOn({ revpar_yoy: -0.06, price_yoy: 0.04 });
  expect([ids(strengths), ids(risks)]).toEqual([[], ["revpar_yoy"]]);
});

test("blanks, short histories, district figures and another city's metro are not judged", () => {
  const findings = findingsOn({
    tier_occ: { value: 0.95, cityValue: 0.6, months: 3 },
    pop_growth: { value: 0.05, note: "district" },
    metro_km: 38,
  });
  expect(findings).toMatchObject({ strengths: [], risks: [], judged: 0 });
});

test("the user's rent takes the place of asking rents", () => {
  const market = { ...WORKED_MARKET, market_rent: 300 };
  expect(findingsOn(market, { ...WORKED_PLAN, rent: undefined }).risks[0].evidence.en).toBe(
    "Landlords ask ¥3.00/m²/day, and your hotel can bear ¥1.58/m²/day.",
  );
  const { strengths, risks } = findingsOn(market, {
    ...WORKED_PLAN,
    rent: { cents: 50, per: "sqmDay" },
  });
  expect([ids(strengths), ids(risks)]).toEqual([["walk_away_rent"], []]);
});

test("any rent is too high for a plan that can't pay back rent-free", () => {
  const { risks } = findingsOn(WORKED_MARKET, { ...WORKED_PLAN, adrCents: 15000 });
  expect(risks[0].headline.en).toBe("Your rent is too high");
});

test("a deal to walk away from has no strengths, and a thin margin is not one", () => {
  const site = { ...WORKED_MARKET, metro_km: 0.1 };
  const strengthsAt = (cents: number) =>
    ids(findingsOn(site, { ...WORKED_PLAN, rent: { cents, per: "sqmDay" } }).strengths);
  expect([strengthsAt(140), strengthsAt(900)]).toEqual([["metro_km"], []]);
});

test("a deal that never pays back has no strengths, even while it awaits a survey", () => {
  const deal = appraise(reportWith({ tier_price: 33000, metro_km: 0.1 }), "midscale", {
    rent: { cents: 200, per: "sqmDay" },
  });
  expect(deal.answer).toMatchObject({ verdict: "survey_first", paybackMonths: null });
  const { strengths, risks } = findingsFor(deal);
  expect([ids(strengths), ids(risks)]).toEqual([[], ["tier_occ", "walk_away_rent"]]);
});

test("a slip in the plan, a site that never pays and a short lease each lead the risks", () => {
  const firstRisk = (plan: LeasePlan) => findingsOn(WORKED_MARKET, plan).risks[0].headline.en;
  expect(firstRisk({ ...WORKED_PLAN, upfrontCents: 120_000 })).toBe(
    "Your plan has an unusual figure",
  );
  expect(firstRisk({ adrCents: 15000 })).toBe("It doesn’t pay back in time");
  const takeover = { ...WORKED_PLAN, takeover: true, upfrontCents: 380_000_000, leaseMonths: 30 };
  expect(firstRisk(takeover)).toBe("The lease is short");
});

test("a seller's claim is a risk if it is doubted, and only then", () => {
  const risksOf = (claim: LeasePlan) =>
    findingsOn(WORKED_MARKET, { ...WORKED_PLAN, ...claim }).risks;
  expect(risksOf({ claimedAdrCents: 42000, claimedOccupancy: 0.95 })[0].evidence).toEqual({
    en: "Claimed: ADR ¥420 (market ¥311), Occupancy 95.0% (market 75.0%). Ask for the records before you sign.",
    zh: "卖方声称平均房价 ¥420（市场为 ¥311）、出租率 95.0%（市场为 75.0%），签约前请索要经营报表。",
  });
  expect(ids(risksOf({ claimedAdrCents: 27000, claimedOccupancy: 0.9 }))).toEqual(["tier_adr"]);
  expect(risksOf({ claimedAdrCents: 32000 })).toEqual([]);
});

test("in Chinese, a small pipeline doesn't read as the opposite of past growth", () => {
  const { strengths, risks } = findingsOn({ tier_pipeline: 0, supply_growth: 0.1 });
  expect([strengths[0].headline.zh, risks[0].headline.zh]).toEqual([
    "同档筹建酒店很少",
    "供给增长较快",
  ]);
});

test.each([
  [true, ["tier_pipeline", "rivals_1km", "tier_gap"]],
  [false, []],
  [null, []],
])("absent hotels are a strength only of a complete list: %s", (hotelsComplete, strengths) => {
  const found = (given: Parameters<typeof reportWith>[0]) =>
    findingsFor(appraise(reportWith({ tier_occ: 0.7, ...given }, { hotelsComplete }), "midscale"));
  expect(ids(found({ rivals_1km: 0, tier_gap: 0.1, tier_pipeline: 0 }).strengths)).toEqual(
    strengths,
  );
  expect(ids(found({ rivals_1km: 20 }).risks)).toContain("rivals_1km");
});
