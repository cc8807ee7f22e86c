import { formatFigure } from "@hotel-invest/common/report";
import { appraise } from "@hotel-invest/common/lease";
import { reportWith, WORKED_MARKET, WORKED_PLAN, WORKED_TAKEOVER } from "@hotel-invest/common/test";
import { blanksText, performanceChart, staleNotice } from "@hotel-invest/common/report-text";
import { comparisonRows } from "./compare/comparison";

function siteWith(given, plan = {}, rest = {}) {
  const report = reportWith(given, rest);
  return { report, appraisal: appraise(report, "midscale", plan) };
}

test("a comparison leads with the verdicts, and gives a takeover its highest price", () => {
  const takeover = { ...WORKED_TAKEOVER, adrCents: 26000, occupancy: 0.75, upfrontCents: 12e8 };
  const sites = [WORKED_PLAN, takeover, {}].map((plan) => siteWith(WORKED_MARKET, plan));
  const values = (key) =>
    comparisonRows(sites, "en")
      .find((row) => row.key === key)
      .cells.map(({ value }) => value);
  expect(values("verdict")).toEqual(["Negotiate", "Walk away", null]);
  expect(values("price")).toEqual([null, "¥4.7M", null]);
});

test("a comparison names the source of the occupancy and of the ADR", () => {
  const rows = comparisonRows([siteWith(WORKED_MARKET, { adrCents: 45000 })], "en");
  expect(rows.slice(2, 4).map(({ cells }) => cells[0])).toMatchObject([
    { value: "75.0%", note: expect.stringContaining("this tier nearby") },
    { value: "¥450", note: "your figure" },
  ]);
});

test("a low density keeps its decimals", () => {
  const shown = [0, 0.28, 4.5, 812.4].map((value) => formatFigure(value, "perKm2", "en"));
  expect(shown).toEqual(["0/km²", "0.28/km²", "4.5/km²", "812/km²"]);
});

test("data is called old from its fourth month", () => {
  const { report } = siteWith(
    {},
    {},
    { latest: { priceMonth: "2026-10", performanceMonth: "2026-09" } },
  );
  expect(staleNotice(report, "en", new Date("2026-12-15"))).toBeNull();
  expect(staleNotice(report, "en", new Date("2027-01-15"))).toBe(
    "Some data is over 3 months old: results to Sep 2026.",
  );
});

test("blanks are named by reason, and a month with no release is a gap", () => {
  const performanceTrend = ["2026-01", "2026-03"].map((month) => ({ month, occupancy: 0.7 }));
  const site = siteWith(
    { adr: { value: null, reason: "confidential" }, occupancy: 0.7 },
    {},
    { performanceTrend },
  );
  expect(blanksText(site, ["occupancy", "adr", "residents", "workers"], "en")).toEqual([
    "Too few hotels report: ADR",
    "No data: Residents, Workers",
  ]);
  expect(performanceChart(site, "occupancy", "en").series[1].values).toEqual([0.7, null, 0.7]);
});

test("a comparison marks the leader, and none among ties, blanks or part-years", () => {
  const sites = [
    siteWith({ tier_occ: 0.7, metro_km: 0.3, tier_adr: 30010, tier_price: 100, tier_revpar: 200 }),
    siteWith({
      tier_occ: 0.8,
      metro_km: 0.9,
      tier_adr: 30020,
      tier_revpar: { value: 900, months: 2 },
    }),
  ];
  const rows = comparisonRows(sites, "en");
  const leaders = (title) =>
    rows.find((row) => row.title === title).cells.map((cell) => cell.leads);
  expect(
    ["Tier occupancy", "Metro", "Tier ADR", "Tier list price", "Tier RevPAR"].map(leaders),
  ).toEqual([
    [false, true],
    [true, false],
    [false, false],
    [false, false],
    [false, false],
  ]);
  expect(rows.map((row) => row.title)).not.toContain("Residents");
});
