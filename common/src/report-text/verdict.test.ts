import { expect, test } from "vitest";
import { appraise } from "../lease/index.ts";
import { planSchema, type LeasePlan } from "../report/index.ts";
import { forecastWith, MEASURED, reportWith, WORKED_PLAN, WORKED_TAKEOVER } from "../test/index.ts";
import { asksTable, chanceText, claimText, readTerm, termNotation, verdictText } from "./index.ts";

const measured = reportWith({}, { forecast: forecastWith(MEASURED) });
const unmeasured = reportWith({}, { forecast: forecastWith({ levelCents: 40_000 }) });
const leaseAt = (cents: number, report = measured, more: LeasePlan = {}) =>
  appraise(report, "midscale", {
    ...WORKED_PLAN,
    adrCents: undefined,
    occupancy: undefined,
    rent: { cents, per: "sqmDay" },
    ...more,
  });

test("a deal that never pays back is red, and says what would do", () => {
  expect(verdictText(leaseAt(900), "en")).toMatchObject({
    title: "Walk away",
    tone: "destructive",
    chance: { value: "<5%" },
    reason:
      "At a rent of ¥9.00/m²/day, the money is not back within the lease. Talk again only at ¥1.58/m²/day or less.",
  });
});

test("an assumed occupancy costs the limit a digit, and the reason names the one that is needed", () => {
  const deal = leaseAt(220, unmeasured);
  const { limit, reason, chance } = verdictText(deal, "zh");
  expect([deal.answer.walkAwayRentCents, limit!.value]).toEqual([159, "¥1.5/m²/天"]);
  expect(reason).toContain("按期回本需要 74% 的出租率");
  expect(chance!.note).toBe("假设出租率 65%");
});

test("limits follow the unit of the rent, and are rounded down; what to ask for is rounded up", () => {
  const deal = leaseAt(0, measured, { rent: { cents: 22_000_000, per: "month" } });
  expect(verdictText(deal, "zh").limit!.value).toBe("¥19.2万/月");
  expect(deal.answer.asks.even!.contributionCents! / 100).toBeCloseTo(1_564_719, -1);
  expect(asksTable(deal, "zh")!.rows.map(({ cells }) => cells[1])).toEqual([
    "¥19.2万/月",
    "12 个月",
    "¥157万",
  ]);
});

test("a deal to sign is not told to open above what is asked", () => {
  expect(verdictText(leaseAt(50), "en")).toMatchObject({
    title: "Go",
    offer: { label: "70% chance up to" },
  });
  expect(verdictText(leaseAt(150), "en").offer!.label).toBe("Opening offer");
});

test("a takeover's limit is a price", () => {
  const plan = { ...WORKED_TAKEOVER, adrCents: 26_000, occupancy: 0.75, upfrontCents: 650_000_000 };
  expect(verdictText(appraise(measured, "midscale", plan), "zh")).toMatchObject({
    limit: { label: "最高接手价", value: "¥470万" },
    basis: "按您填写的数值",
  });
});

test("a chance that is shown agrees with its verdict", () => {
  const shown = [0.001, 0.29, 0.31, 0.69, 0.71, 0.999].map((chance) =>
    chanceText(chance, leaseAt(1)),
  );
  expect(shown).toEqual(["<5%", "<30%", "30%", "70%", ">70%", ">95%"]);
});

test("a claim of 99% with no occupancy data is called unchecked", () => {
  const plan = { ...WORKED_TAKEOVER, claimedAdrCents: 36_000, claimedOccupancy: 0.99 };
  const claim = claimText(appraise(unmeasured, "midscale", plan), "en")!;
  expect(claim).toMatchObject({
    doubtful: true,
    verdict: expect.stringContaining("Occupancy is unchecked"),
  });
  expect(claim.rows[1]).toEqual(["Occupancy", "99.0%", "Unchecked"]);
});

test.each([
  ["upfrontCents", "zh", "650", 650_000_000],
  ["upfrontCents", "zh", "６５０万", 650_000_000],
  ["upfrontCents", "zh", "8000元", 800_000],
  ["upfrontCents", "en", "6,500,000", 650_000_000],
  ["leaseMonths", "zh", "8.5", 102],
] as const)("%s typed in %s as %s is stored as %d", (term, language, text, value) => {
  expect(readTerm(planSchema.shape[term], text, termNotation(term, language), language)).toEqual({
    value,
  });
});
