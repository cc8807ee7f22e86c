import { formatFigure, planSchema } from "@hotel-invest/common/report";
import { appraise } from "@hotel-invest/common/lease";
import { reportWith, WORKED_MARKET, WORKED_PLAN } from "@hotel-invest/common/test";
import {
  blanksText,
  marginText,
  performanceChart,
  readTerm,
  staleNotice,
  TERMS,
  verdictOn,
  writeTerm,
} from "@hotel-invest/common/report-text";
import { comparisonRows } from "./compare/comparison";

function siteWith(given, plan = {}, rest = {}) {
  const report = reportWith(given, rest);
  return { report, appraisal: appraise(report, "midscale", plan) };
}

test("a rent is judged against the limit, with the room there is for error", () => {
  const { appraisal } = siteWith(WORKED_MARKET, WORKED_PLAN);
  expect(verdictOn(appraisal, "en")).toMatchObject({
    meaning: "Up to ¥192,200 a month for 4,000 m² gets your money back by month 60.",
    ownRent: {
      text: "Your rent, ¥1.50/m²/day, is 5.1% under the limit. The money is back in month 58.",
      bearable: true,
    },
  });
  expect(marginText(appraisal, "en")).toBe(
    "To pay back by month 60, ADR can fall to ¥296 (−1.3%), or occupancy can fall to 78.5% (−1.5 pt).",
  );
});

test("the limit is rounded down wherever it is shown, and a rent at it pays back in time", () => {
  // Exactly, the limit is 59.988 fen.
  const plan = { adrCents: 27000, occupancy: 0.7, rent: { cents: 59, per: "sqmDay" } };
  const site = siteWith(WORKED_MARKET, plan);
  expect(verdictOn(site.appraisal, "en")).toMatchObject({
    headline: "¥0.59/m²/day",
    ownRent: { text: "Your rent, ¥0.59/m²/day, is at the limit. The money is back in month 60." },
  });
  expect(comparisonRows([site], "en")[1].cells[0].value).toBe("¥0.59/m²/day");
});

test("a monthly limit of millions is not shortened, which could round it up", () => {
  const { appraisal } = siteWith(WORKED_MARKET, { rooms: 1000, adrCents: 30000, occupancy: 0.8 });
  expect(verdictOn(appraisal, "en").meaning).toContain("Up to ¥1,922,300 a month");
});

test("a margin too small to show is called none, and not a fall to a higher ADR", () => {
  const plan = { ...WORKED_PLAN, adrCents: 30010, rent: { cents: 19_280_000, per: "month" } };
  expect(marginText(siteWith(WORKED_MARKET, plan).appraisal, "en")).toBe(
    "No margin is left: to pay back by month 60, neither ADR nor occupancy can fall.",
  );
});

test("a comparison names the source of the occupancy and of the ADR", () => {
  const rows = comparisonRows([siteWith(WORKED_MARKET, { adrCents: 45000 })], "en");
  expect(rows.slice(2, 4).map(({ cells }) => cells[0])).toMatchObject([
    { value: "62.5%", note: expect.stringContaining("this tier nearby") },
    { value: "¥450", note: "your figure" },
  ]);
});

test("a lease with no month left never pays back, and the verdict states the term", () => {
  const plan = planSchema.parse({ ...WORKED_PLAN, takeover: true, leaseMonths: 0 });
  const { appraisal } = siteWith(WORKED_MARKET, plan);
  expect(verdictOn(appraisal, "en")).toMatchObject({
    rent: null,
    assumes: expect.stringContaining("0-month lease"),
    ownRent: { bearable: false },
  });
  expect(marginText(appraisal, "en")).toBeNull();
  for (const id of ["payback_simple", "payback_full", "irr"])
    expect(appraisal.readings[id].reason).toBe("no_payback");
  expect(verdictOn(siteWith(WORKED_MARKET).appraisal, "en").assumes).toContain("144-month lease");
});

test("a low density keeps its decimals", () => {
  const shown = [0, 0.28, 4.5, 812.4].map((value) => formatFigure(value, "perKm2", "en"));
  expect(shown).toEqual(["0/km²", "0.28/km²", "4.5/km²", "812/km²"]);
});

test("a site that can bear no rent says what it would take", () => {
  const { appraisal } = siteWith(WORKED_MARKET, { adrCents: 20000, occupancy: 0.7 });
  expect(verdictOn(appraisal, "en")).toMatchObject({ rent: null, headline: "No rent pays back" });
  expect(marginText(appraisal, "en")).toMatch(/with no rent, ADR must reach ¥2\d\d/);
});

test.each([
  ["upfrontCents", "300万", { value: 300_000_000 }],
  ["occupancy", "７２。５%", { value: 0.725 }],
  ["occupancy", " ", { value: undefined }],
  ["occupancy", "101", { fault: "Must be at most 100" }],
  ["rooms", "80.5", { fault: "Enter a whole number" }],
  ["adrCents", "1。2。3", { fault: "Enter a number" }],
])("%s typed as %j", (name, text, outcome) => {
  expect(readTerm(planSchema.shape[name], text, TERMS[name].notation, "en")).toEqual(outcome);
});

test("a term is written without needless zeros, and zero as 0", () => {
  expect([0, 0.7, 0.625, 1].map((share) => writeTerm(share, TERMS.occupancy.notation))).toEqual([
    "0",
    "70",
    "62.5",
    "100",
  ]);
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
