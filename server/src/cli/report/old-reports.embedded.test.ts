import { readXlsx } from "hucre/xlsx";
import { expect, test, vi } from "vitest";
import { RELEASE_1 } from "../../test/release-1.ts";

// A later release, which has added one indicator and retired another. Only this file loads it.
const SUPPLY = "../../../../common/src/report/catalogue/supply.ts";
vi.resetModules();
vi.doMock(SUPPLY, async (original) => {
  const { homestays, ...kept } = (await original()).supply;
  return {
    supply: { ...kept, capsules: { ...homestays, name: { en: "Capsules", zh: "胶囊旅馆" } } },
  };
});
const { INDICATORS, openReport, siteReportSchema } = await import("@hotel-invest/common/report");
const { appraiseReport } = await import("@hotel-invest/common/lease");
const { memoPage, workbookBytes } = await import("@hotel-invest/common/report-files");
const { summarise } = await import("./summary.ts");
vi.doUnmock(SUPPLY);
vi.resetModules();

const stored = (name) => RELEASE_1.replies[`/site-reports/${RELEASE_1.reportIds[name]}`];

async function renderings(name) {
  const appraised = appraiseReport(siteReportSchema.parse(openReport(stored(name))));
  const { sheets } = await readXlsx(await workbookBytes(appraised, "en"));
  return {
    command: summarise(appraised),
    memo: memoPage(appraised, "en"),
    workbook: JSON.stringify(sheets.map(({ rows }) => rows)),
  };
}

test.each(Object.keys(RELEASE_1.reportIds))(
  "release 1's %s report outlives a change of indicators",
  async (name) => {
    expect(stored(name).indicators).toHaveProperty("homestays");
    const shown = await renderings(name);
    expect(shown.command).toMatch(/Capsules +– +\(No data\)/);
    for (const text of Object.values(shown)) {
      expect(text).toContain(INDICATORS.room_density.name.en);
      expect(text).not.toMatch(/Homestays|undefined|NaN/);
    }
  },
);

test("a fully typed plan keeps its walk-away rent in each of them", async () => {
  const rent = String(RELEASE_1.answers.typed.walk_away_rent / 100);
  for (const text of Object.values(await renderings("typed"))) expect(text).toContain(rent);
});
