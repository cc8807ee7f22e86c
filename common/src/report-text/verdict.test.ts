import { expect, test } from "vitest";
import { appraise } from "../lease/index.ts";
import type { LeasePlan } from "../report/index.ts";
import { forecastWith, MEASURED, reportWith, WORKED_PLAN, WORKED_TAKEOVER } from "../test/index.ts";
import { asksTable, chanceText, claimText, marginText, verdictText, yearTable } from "./index.ts";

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
  expect(reason).toContain("按期回本需要 75% 的出租率。若能做到 85% 的出租率，上限为 ¥2.9/m²/天。");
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

test("the margin says how far ADR or occupancy can fall, or must rise", () => {
  expect(marginText(leaseAt(150), "en")).toBe(
    "To pay back by month 60, ADR can fall to ¥296 (−1.3%), or occupancy can fall to 78.5% (−1.5 pt).",
  );
  const slim = leaseAt(0, measured, { adrCents: 30010, rent: { cents: 19_280_000, per: "month" } });
  expect(marginText(slim, "en")).toMatch(/^No margin is left/);
  const hopeless = leaseAt(0, measured, { adrCents: 20000, occupancy: 0.7, rent: undefined });
  expect(verdictText(hopeless, "en").limit).toMatchObject({
    value: null,
    note: "No rent pays back",
  });
  expect(marginText(hopeless, "en")).toMatch(/with no rent, ADR must reach ¥2\d\d/);
});

test("a lease with no month left never pays back, and the verdict states the term", () => {
  const deal = leaseAt(150, measured, { takeover: true, leaseMonths: 0 });
  expect(verdictText(deal, "en")).toMatchObject({
    title: "Walk away",
    assumes: expect.stringContaining("0 yr lease left"),
  });
  expect(marginText(deal, "en")).toBeNull();
  for (const id of ["payback_simple", "payback_full", "irr"])
    expect(deal.readings[id].reason).toBe("no_payback");
});

test("an ADR that is a guessed share of the list price says so", () => {
  const deal = leaseAt(150, unmeasured);
  expect(verdictText(deal, "en").assumes).toContain("ADR ¥360 (assumed 90% of");
  expect(verdictText(deal, "zh").assumes).toContain("平均房价 ¥360（假设为");
});

test("a verdict below both the seller's case and the forecast's says why", () => {
  const on = (claimedAdrCents: number, claimedOccupancy: number) => {
    const plan = {
      ...WORKED_TAKEOVER,
      adrCents: undefined,
      occupancy: undefined,
      claimedAdrCents,
      claimedOccupancy,
    };
    return claimText(appraise(unmeasured, "midscale", plan), "en")!.verdict;
  };
  expect(on(26_000, 0.85)).toContain("below both");
  expect(on(26_000, 0.5)).not.toContain("below both");
  expect(on(50_000, 0.85)).not.toContain("below both");
});

test("a yearly table that counts a deposit says that payback does not", () => {
  const hint = (depositMonths: number) =>
    yearTable(leaseAt(150, measured, { depositMonths }), "en")!.hint;
  expect(hint(3)).toContain("Payback omits the deposit");
  expect(hint(0)).not.toContain("deposit");
});
