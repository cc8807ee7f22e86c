import fc from "fast-check";
import { expect, test } from "vitest";
import type { LeasePlan } from "../report/index.ts";
import { forecastWith, MEASURED, reportWith, WORKED_MARKET } from "../test/index.ts";
import { appraise, type Answer, type Appraisal, type LeaseTerms } from "./index.ts";

const reports = fc.constantFrom(
  reportWith({}, { forecast: forecastWith(MEASURED) }),
  reportWith({}, { forecast: forecastWith() }),
  reportWith(WORKED_MARKET),
);
const whole = (min: number, max: number) => fc.integer({ min, max });
const percent = (min: number, max: number) => whole(min, max).map((value) => value / 100);

const plans = fc.record(
  {
    rent: whole(0, 400).map((cents) => ({ cents, per: "sqmDay" as const })),
    upfrontCents: whole(0, 1500).map((wan) => wan * 1e6),
    takeover: fc.boolean(),
    rooms: whole(30, 200),
    adrCents: whole(3000, 60_000),
    occupancy: percent(0, 100),
    claimedOccupancy: percent(40, 100),
    refitCents: whole(0, 2e8),
    leaseMonths: whole(0, 240),
    paybackYears: whole(1, 10),
    rentFreeMonths: whole(0, 30),
    worksMonths: whole(0, 14),
    rentRise: percent(0, 30),
    rentRiseEveryMonths: whole(6, 60),
    rentAheadMonths: whole(0, 12),
    adrGrowth: percent(-10, 10),
    costGrowth: percent(-10, 10),
    loanCents: whole(0, 5e8),
  },
  { requiredKeys: ["rent", "upfrontCents"] },
);

/** For each, more is better. */
const merits = (answer: Answer) => ({
  verdict: ["walk_away", "survey_first", "negotiate", "go"].indexOf(answer.verdict),
  chance: answer.chance!,
  walkAwayRent: answer.walkAwayRentCents ?? -1,
  openingRent: answer.openingRentCents ?? -1,
  highestPrice: answer.highestPriceCents ?? -1,
  openingPrice: answer.openingPriceCents ?? -1,
  payback: -(answer.paybackMonths ?? Infinity),
  peakCash: -answer.peakCashCents!,
  total: answer.years.at(-1)?.cumulativeCashCents ?? 0,
});

type Favour = (deal: Appraisal, share: number) => LeasePlan;
const lower = (term: keyof LeaseTerms): [string, Favour] => [
  `a lower ${term}`,
  ({ costs }, share) => ({ [term]: costs[term] * (1 - share) }),
];

test.each<[string, Favour]>([
  [
    "more rent-free time",
    ({ costs }, share) => ({ rentFreeMonths: costs.rentFreeMonths + Math.ceil(6 * share) }),
  ],
  [
    "a lower rent",
    ({ plan }, share) => ({
      rent: { ...plan.rent!, cents: Math.floor(plan.rent!.cents * (1 - share)) },
    }),
  ],
  ["a contribution", (_, share) => ({ contributionCents: 1e8 * share })],
  ...(
    [
      "upfrontCents",
      "refitCents",
      "yearlyStaffCents",
      "yearlyFixedCostCents",
      "costPerNightCents",
      "franchiseShare",
      "otaCommission",
      "vatShare",
      "rentRise",
      "depositMonths",
    ] as const
  ).map(lower),
])("%s never worsens an answer", (_, favour) => {
  fc.assert(
    fc.property(reports, plans, percent(1, 100), (report, plan, share) => {
      const deal = appraise(report, "midscale", plan);
      const better = appraise(report, "midscale", { ...plan, ...favour(deal, share) });
      const [before, after] = [merits(deal.answer), merits(better.answer)];
      expect(Object.keys(before).filter((merit) => !(after[merit] >= before[merit]))).toEqual([]);
    }),
    { seed: 14, numRuns: 80 },
  );
});

test("signing at the walk-away rent meets the target, and a fen more does not", () => {
  fc.assert(
    fc.property(reports, plans, (report, plan) => {
      const signedAt = (cents: number) =>
        appraise(report, "midscale", { ...plan, rent: { cents, per: "sqmDay" } }).answer;
      const { walkAwayRentCents: limit, targetMonth } = signedAt(0);
      fc.pre(limit !== null);
      expect(signedAt(limit).paybackMonths).toBeLessThanOrEqual(targetMonth);
      expect(signedAt(limit).chance).toBeGreaterThanOrEqual(0.5);
      expect(signedAt(limit + 1).chance).toBeLessThanOrEqual(0.5);
      expect(signedAt(limit + 1).asks.even).toMatchObject({ rentCents: limit });
    }),
    { seed: 6 },
  );
});
