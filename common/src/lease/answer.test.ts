import { describe, expect, test } from "vitest";
import type { LeasePlan } from "../report/index.ts";
import { forecastWith, MEASURED, reportWith, WORKED_PLAN, WORKED_TAKEOVER } from "../test/index.ts";
import { appraisalSchema, appraise, checkClaim, publicAppraisal } from "./index.ts";

const measured = reportWith({}, { forecast: forecastWith(MEASURED) });
/** ¥270 at an assumed 65%. */
const unmeasured = reportWith({}, { forecast: forecastWith() });

const LEASE: LeasePlan = { ...WORKED_PLAN, adrCents: undefined, occupancy: undefined };
const at = (cents: number): LeasePlan => ({ ...LEASE, rent: { cents, per: "sqmDay" } });
const answerTo = (plan: LeasePlan, report = measured) => appraise(report, "midscale", plan).answer;

describe("the walk-away rent", () => {
  test.each<[LeasePlan, number]>([
    [{}, 158],
    [{ vatShare: 0.025 }, 143],
    [{ worksMonths: 6, rentFreeMonths: 3 }, 143],
    [{ worksMonths: 6, rentFreeMonths: 6 }, 151],
    [{ worksMonths: 6, rentFreeMonths: 12 }, 169],
    [{ depositMonths: 6, rentAheadMonths: 12, loanCents: 500_000_000 }, 158],
  ])("of the manual's example with %j is %d fen", (terms, cents) => {
    expect(answerTo({ ...LEASE, ...terms }).walkAwayRentCents).toBe(cents);
  });

  test("is never more than the hotel earns, even if no rent falls due before the target", () => {
    const plan = { ...at(400), upfrontCents: 300_000_000, paybackYears: 3, rentFreeMonths: 36 };
    expect(answerTo(plan).walkAwayRentCents).toBe(Math.floor(509_160_800 / 365 / 4000));
    expect(answerTo(plan).chance).toBeLessThan(0.5);
  });
});

describe("the verdict", () => {
  test.each([
    [80, "go"],
    [100, "negotiate"],
    [220, "negotiate"],
    [250, "walk_away"],
  ])("on a rent of %d fen is %s", (cents, verdict) => {
    expect(answerTo(at(cents)).verdict).toBe(verdict);
  });

  test("waits for a rent, but gives the walk-away rent", () => {
    expect(answerTo({ ...LEASE, rent: undefined })).toMatchObject({
      verdict: "needs_terms",
      missing: ["rent"],
      chance: null,
      walkAwayRentCents: 158,
    });
  });

  test("the walk-away rent has an even chance, and the opening offer 70%", () => {
    const { walkAwayRentCents, openingRentCents } = answerTo(LEASE);
    const chances = (cents: number) => [cents, cents + 1].map((rent) => answerTo(at(rent)).chance!);
    const [even, opening] = [chances(walkAwayRentCents!), chances(openingRentCents!)];
    expect([even[0] >= 0.5, even[1] < 0.5, opening[0] >= 0.7, opening[1] < 0.7]).not.toContain(
      false,
    );
  });

  test("a rent that needs revenue one deviation higher has a chance of 15.9%", () => {
    const lift = Math.exp(appraise(measured, "midscale").market.spread / 2);
    const lucky = { ...LEASE, adrCents: Math.round(30_000 * lift), occupancy: 0.8 * lift };
    expect(answerTo(at(answerTo(lucky).walkAwayRentCents!)).chance).toBeCloseTo(0.1587, 2);
  });

  test.each<[LeasePlan, string]>([
    [{ adrCents: 33_000 }, "go"],
    [{ adrCents: 33_100 }, "negotiate"],
    [{ occupancy: 0.9, adrCents: 28_000 }, "negotiate"],
    [{ occupancy: 0.86, adrCents: 32_000 }, "negotiate"],
  ])("on a cheap lease with %j typed is %s", (typed, verdict) => {
    expect(answerTo({ ...at(20), ...typed })).toMatchObject({ verdict, onYourFigures: true });
  });

  test("an assumed occupancy calls for a survey, typed or not, unless 85% would fail too", () => {
    const verdicts = [at(1), { ...at(1), occupancy: 0.7 }, at(150), at(300)].map(
      (plan) => answerTo(plan, unmeasured).verdict,
    );
    expect(verdicts).toEqual(["survey_first", "survey_first", "survey_first", "walk_away"]);
    expect(answerTo(at(150), unmeasured).chance).toBeLessThan(0.3);
  });

  test("enough counted nights end the call for a survey", () => {
    const visits = [1, 2, 3, 4].map((day) => ({
      date: `2026-06-0${day}`,
      priceCents: null,
      roomsTaken: 85,
    }));
    const rivals = ["a", "b", "c"].map((id) => ({ id, name: id, rooms: 100, visits }));
    expect(answerTo(at(100), { ...unmeasured, survey: { rivals } }).verdict).toBe("negotiate");
  });
});

describe("a takeover", () => {
  const claims = { claimedAdrCents: 26_000, claimedOccupancy: 0.75 };

  test("has a highest price before it has a verdict", () => {
    const answer = answerTo({ ...WORKED_TAKEOVER, ...claims });
    expect(answer).toMatchObject({
      verdict: "needs_terms",
      missing: ["upfrontCents"],
      targetMonth: 36,
    });
    expect(Math.floor(answer.highestPriceCents! / 100)).toBe(4_701_295);
  });

  test("at that price pays back in the target month, at an even chance", () => {
    const plan = { ...WORKED_TAKEOVER, ...claims };
    const answer = answerTo({ ...plan, upfrontCents: answerTo(plan).highestPriceCents! });
    expect(answer).toMatchObject({ paybackMonths: 36, chance: 0.5, verdict: "negotiate" });
  });

  test("must pay back in half the lease that is left, if that is under three years", () => {
    expect(answerTo({ ...WORKED_TAKEOVER, leaseMonths: 48 }).targetMonth).toBe(24);
  });

  test("takes the lower of claim and forecast, and a typed figure over both", () => {
    const plan = { ...WORKED_TAKEOVER, claimedAdrCents: 26_000, claimedOccupancy: 0.85 };
    expect(appraise(measured, "midscale", plan).terms).toMatchObject({
      adrCents: 26_000,
      occupancy: 0.8,
    });
    expect(appraise(measured, "midscale", { ...plan, adrCents: 31_000 }).adr!.value).toBe(31_000);
  });

  test("needs more of a refit the longer it has gone without one", () => {
    const refits = [undefined, 2, 6.5, 10, 20].map(
      (yearsSinceRefit) =>
        appraise(measured, "midscale", { takeover: true, yearsSinceRefit }).costs.refitCents,
    );
    expect(refits).toEqual([0, 0, 275_000_000, 550_000_000, 550_000_000]);
  });

  test("a claim is doubted figure by figure, and together", () => {
    const check = (claimedAdrCents: number, claimedOccupancy: number) =>
      checkClaim(
        appraise(measured, "midscale", { takeover: true, claimedAdrCents, claimedOccupancy }),
      );
    expect(check(31_000, 0.8)).toMatchObject({ doubtful: false, unchecked: false });
    expect(check(24_000, 0.95)).toMatchObject({ doubtful: true, adr: { standing: "below" } });
    expect(check(32_500, 0.87)).toMatchObject({ doubtful: true, aboveTogether: true });
  });

  test("an occupancy with no data behind it is unchecked, and isn't used", () => {
    const plan = { ...WORKED_TAKEOVER, claimedAdrCents: 27_000, claimedOccupancy: 0.99 };
    const appraisal = appraise(unmeasured, "midscale", plan);
    expect(checkClaim(appraisal)!.occupancy).toMatchObject({ standing: "unchecked", excess: null });
    expect(appraisal.occupancy.value).toBe(0.65);
  });
});

describe("asks", () => {
  test("each just meets the target alone", () => {
    const { rentCents, rentFreeMonths, contributionCents } = answerTo(at(190)).asks.even!;
    const late = (terms: LeasePlan) => answerTo({ ...at(190), ...terms }).paybackMonths! > 60;
    expect([at(rentCents!), { rentFreeMonths }, { contributionCents }].map(late)).not.toContain(
      true,
    );
    const less = [
      at(rentCents! + 1),
      { rentFreeMonths: rentFreeMonths! - 1 },
      { contributionCents: contributionCents! - 100 },
    ];
    expect(less.map(late)).not.toContain(false);
  });

  test("there are none for a deal that has its chance, and none that can't be had", () => {
    expect(answerTo(at(50)).asks).toEqual({ even: null, opening: null });
    expect(answerTo(at(900)).asks.even).toMatchObject({
      rentFreeMonths: null,
      contributionCents: null,
    });
  });
});

test.each<LeasePlan>([{}, LEASE, { ...WORKED_TAKEOVER, upfrontCents: 1, leaseMonths: 0 }])(
  "the public appraisal of %j fits its schema",
  (plan) => {
    const reply = publicAppraisal(appraise(measured, "midscale", plan));
    expect(appraisalSchema.parse(reply)).toEqual(reply);
    expect(reply.forecast).toMatchObject({ listPriceCents: 30_000, adrCents: 30_000 });
  },
);
