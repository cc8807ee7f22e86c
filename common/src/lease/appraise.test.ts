// Expected values come from a separate month-by-month model that finds its rent and IRR by search.
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { INDICATOR_IDS, type IndicatorId, type LeasePlan } from "../report/index.ts";
import { hotelWith, reportWith, WORKED_MARKET, WORKED_PLAN } from "../test/index.ts";
import { appraise, openingTier, originName } from "./index.ts";

const market = reportWith(WORKED_MARKET);
const readingsOf = (plan: LeasePlan, report = market) =>
  appraise(report, "midscale", plan).readings;

describe("the worked example", () => {
  test.each<[IndicatorId, number, number]>([
    ["area_per_room", 40, 6],
    ["revenue", 902_280_000, 0],
    ["profit", 290_160_800, 0],
    ["rent_ratio", 0.243, 3],
    ["rent_cover", 2.32, 2],
    ["breakeven_occ", 0.448, 3],
    ["walk_away_rent", 158, 6],
    ["payback_simple", 49.6, 1],
    ["payback_full", 58, 6],
    ["lease_margin", 86, 6],
    ["irr", 0.198779, 6],
    ["stress_cash", 139_869_100, -2],
  ])("%s is %d", (id, value, digits) => {
    expect(readingsOf(WORKED_PLAN)[id].value).toBeCloseTo(value, digits);
  });

  test.each<[IndicatorId, number]>([
    ["fair_share", 0.1667],
    ["diluted_occ", 0.625],
    ["mpi", 0.9333],
    ["ari", 0.9643],
    ["rgi", 0.9],
  ])("%s is %d against the market", (id, value) => {
    const plan = { rooms: 100, occupancy: 0.7, adrCents: 30000 };
    expect(readingsOf(plan)[id].value).toBeCloseTo(value, 4);
  });
});

describe("the rent", () => {
  test("is one sum however it is quoted, and only a rent by the square metre follows the area", () => {
    const yearly = (rent: LeasePlan["rent"], areaSqm: number) =>
      appraise(market, "midscale", { areaSqm, rent }).yearlyRentCents;
    const quotes = [
      { cents: 150, per: "sqmDay" },
      { cents: 18_250_000, per: "month" },
      { cents: 219_000_000, per: "year" },
    ] as const;
    expect(quotes.map((rent) => yearly(rent, 4000))).toEqual([219e6, 219e6, 219e6]);
    expect(quotes.map((rent) => yearly(rent, 8000))).toEqual([438e6, 219e6, 219e6]);
  });

  test("may have to pay back in part of a year: a takeover's 42 months of 5,091,608 less 12,000,000", () => {
    const plan = { ...WORKED_PLAN, takeover: true, paybackYears: 3.5, rentRise: 0 };
    const ceiling = (509_160_800 - 1_200_000_000 / 3.5) / 365 / 4000;
    expect(readingsOf(plan).walk_away_rent.value).toBe(Math.floor(ceiling));
  });
});

test("a hotel that is taken over is not new supply", () => {
  const readings = readingsOf({ rooms: 100, takeover: true });
  expect([readings.diluted_occ.value, readings.fair_share.value]).toEqual([0.75, 0.2]);
});

describe("defaults", () => {
  test("a city report calls its own figures the city's", () => {
    const origins = (radiusKm: 3 | null) => {
      const appraisal = appraise({ ...market, radiusKm }, "midscale");
      return [appraisal.occupancy, appraisal.adr!].map(
        ({ from }) => originName(from, appraisal).en,
      );
    };
    for (const name of origins(3)) expect(name).toContain("nearby");
    for (const name of origins(null)) expect(name).toContain("citywide");
  });

  test("with no forecast, an empty plan takes the tier's results, and assumes no rent", () => {
    const { occupancy, adr, readings } = appraise(market, "midscale");
    expect([occupancy.from, adr!.from]).toEqual(["tier", "tier"]);
    expect(readings.walk_away_rent).toMatchObject({ basis: "assumed" });
    expect([occupancy.value, adr!.value]).toEqual([0.75, 31112]);
    expect(readings.irr).toMatchObject({ value: null, reason: "needs_input" });
    expect(Object.keys(readings).sort()).toEqual([...INDICATOR_IDS].sort());
  });

  test("the pipeline dilutes too: 375 sold rooms over 500 + 150 + 100", () => {
    const report = reportWith({ ...WORKED_MARKET, tier_pipeline: 0.3 });
    expect(readingsOf({}, report).diluted_occ.value).toBeCloseTo(0.5);
  });

  test("confidential figures fall back to the city's", () => {
    const hidden = { value: null, reason: "confidential" } as const;
    const report = reportWith({
      tier_occ: { ...hidden, cityValue: 0.7 },
      tier_adr: { ...hidden, cityValue: 27000 },
    });
    const { occupancy, adr, readings } = appraise(report, "midscale", {
      revenueShare: 0.14,
      vatShare: 0,
    });
    expect([occupancy, adr]).toEqual([
      { value: 0.7, from: "city" },
      { value: 27000, from: "city" },
    ]);
    expect(readings.walk_away_rent.value).toBe(59);
    expect(readings.mpi.reason).toBe("confidential");
  });

  test("under 12 months seeds nothing, here or in the city", () => {
    const short = { months: 6, cityMonths: 6 };
    const report = reportWith({
      ...WORKED_MARKET,
      tier_occ: { value: 0.95, cityValue: 0.9, ...short },
      tier_adr: { value: 50000, cityValue: 45000, ...short },
    });
    expect(appraise(report, "midscale")).toMatchObject({
      occupancy: { value: 0.65, from: "ruleOfThumb" },
      adr: { value: 29700, from: "listPrice" },
    });
  });

  test("a tier with no price at all waits for the user's ADR", () => {
    expect(appraise(market, "luxury").readings.walk_away_rent.reason).toBe("needs_input");
    expect(appraise(market, "luxury", { adrCents: 200_000 }).terms).toMatchObject({
      areaSqm: 11_000,
      upfrontCents: 7_000_000_000,
      yearlyFixedCostCents: 1_100_000_000,
      costPerNightCents: 16_000,
    });
  });

  test("an area entered alone sets the rooms", () => {
    expect(appraise(market, "economy", { areaSqm: 1800 }).costs.rooms).toBe(60);
  });

  test("a report opens on the plan's tier, or on one that has a price", () => {
    const { economy, midscale } = market.tiers;
    const dear = { ...market, tiers: { ...market.tiers, midscale: economy, upscale: midscale } };
    expect([openingTier(market, { tier: "luxury" }), openingTier(dear)]).toEqual([
      "luxury",
      "upscale",
    ]);
  });
});

describe("plans that don't pay", () => {
  test("a rent that never pays back has a negative IRR", () => {
    const readings = readingsOf({ ...WORKED_PLAN, rent: { cents: 35_000_000, per: "month" } });
    expect(readings.irr.value).toBeCloseTo(-0.118045, 6);
    expect([readings.payback_full.reason, readings.lease_margin.reason]).toEqual([
      "no_payback",
      "no_payback",
    ]);
  });

  test.each<IndicatorId>(["walk_away_rent", "breakeven_occ", "payback_simple", "irr"])(
    "a night that costs more than it earns leaves %s with no payback",
    (id) => {
      expect(readingsOf({ ...WORKED_PLAN, adrCents: 4000 })[id].reason).toBe("no_payback");
    },
  );
});

test("brand_km is the brand's nearest open or coming hotel", () => {
  const report = reportWith(WORKED_MARKET, {
    hotels: [hotelWith({ brand: "Y", km: 0.2 }), hotelWith({ brand: "X", km: 1.3 })],
    pipelineHotels: [hotelWith({ brand: "X", km: 0.8 })],
  });
  expect(readingsOf({ brand: "x" }, report).brand_km).toMatchObject({ value: 0.8, n: 2 });
  expect(readingsOf({ brand: "Z" }, report).brand_km.reason).toBe("no_data");
  expect(readingsOf({}, report).brand_km.reason).toBe("needs_input");
  expect(readingsOf({}, { ...report, radiusKm: null }).brand_km.reason).toBe("not_applicable");
});

test("any plan that can be stored gives a finite figure or a reason", () => {
  const cents = fc.oneof(fc.constantFrom(0, 1, 1e13), fc.integer({ min: 0, max: 2e9 }));
  const fraction = fc.integer({ min: 0, max: 20 }).map((step) => step / 20);
  const whole = (min: number, max: number) => fc.integer({ min, max });
  const plans = fc.record(
    {
      rooms: whole(1, 2000),
      areaSqm: whole(1, 1e6),
      rent: fc.record({ cents, per: fc.constantFrom("month", "year", "sqmDay") }),
      upfrontCents: cents,
      yearlyFixedCostCents: cents,
      adrCents: cents,
      occupancy: fraction,
      revenueShare: fraction,
      rentRise: fraction,
      rampStart: fraction,
      paybackYears: whole(1, 30),
      leaseMonths: whole(1, 360),
      rentFreeMonths: whole(0, 36),
      rentRiseEveryMonths: whole(1, 360),
    },
    { requiredKeys: ["rent"] },
  );
  fc.assert(
    fc.property(plans, (plan) =>
      Object.values(readingsOf(plan)).every(({ value, reason }) =>
        value === null ? reason !== undefined : Number.isFinite(value),
      ),
    ),
    { seed: 4, numRuns: 500 },
  );
});
