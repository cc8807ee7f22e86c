import { distanceKm, TIERS } from "@hotel-invest/common";
import { appraise, appraiseReport, publicAppraisal } from "@hotel-invest/common/lease";
import { siteReportSchema } from "@hotel-invest/common/report";
import { memoPage } from "@hotel-invest/common/report-files";
import { bandAt } from "@hotel-invest/common/scan";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { summarise } from "../../cli/report/summary.ts";
import { gather } from "../../forecast/layers.ts";
import { estimate } from "../../forecast/forecaster.ts";
import { reportedScan, scanInputs } from "../../scan/city-scan.ts";
import { centreOf } from "../../scan/grid.ts";
import { scanCells } from "../../scan/scan-cells.ts";
import { kmNorth } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";
import { makeFigures } from "./figures.service.ts";

const [FOSHAN, CHONGQING, SUZHOU] = ["440600", "500000", "320500"];

const server = await startTestServer({ sample: true });
afterAll(server.stop);
const view = await server.services.market.view();

async function scanned(cityCode) {
  const inputs = await scanInputs(server.db, view, view.geography.city(cityCode));
  return { ...inputs, ...(await scanCells(inputs)) };
}

// One runs into its neighbour, and the other is 470 km wide.
test.each([FOSHAN, CHONGQING])("a cell of %s equals a pin at its centre", async (cityCode) => {
  const { grid, cells, tiers, forecaster } = await scanned(cityCode);
  const otaShare = (await makeFigures(server.db, view, { cityCode })).indicators.ota_share.value;
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(cells.length - 1)), async (at) => {
      const centre = centreOf(grid, cells[at].row, cells[at].column);
      const report = await makeFigures(server.db, view, { ...centre, radiusKm: 2 });
      for (const [rank, tier] of TIERS.entries()) {
        const { listPriceCents, occupancy, rentCents } = tiers[rank];
        const exact = {};
        estimate(forecaster, gather(forecaster.layers, centre), rank, 100, exact);
        expect(Math.abs(listPriceCents[at] - exact.listPriceCents)).toBeLessThanOrEqual(1);
        expect(occupancy[at]).toBeCloseTo(exact.occupancy, 6);

        // A report rounds the weights that it stores.
        const { forecast, walkAwayRentCents } = publicAppraisal(
          appraise(report, tier, { otaShare }),
        );
        expect(listPriceCents[at] / forecast.listPriceCents).toBeCloseTo(1, 3);
        expect(occupancy[at]).toBeCloseTo(forecast.occupancy, 3);
        expect(
          Math.abs(Math.max(0, Math.floor(rentCents[at])) - (walkAwayRentCents ?? 0)),
        ).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a cell has a band just where it is in the city, with three hotels within 2 km", async () => {
  const { city, grid, cells, tiers, snapshots } = await scanned(FOSHAN);
  const { scan } = await reportedScan(server.db, view, city, []);
  const { bands, breaksCents } = scan.tiers.economy;
  const hotels = snapshots.flatMap((snapshot) => snapshot.hotels.items);
  const step = fc.integer({ min: -6, max: 6 });
  const seen = new Set();
  fc.assert(
    fc.property(
      fc.noBias(fc.tuple(fc.nat(cells.length - 1), step, step)),
      ([from, north, east]) => {
        const [row, column] = [cells[from].row + north, cells[from].column + east];
        const centre = centreOf(grid, row, column);
        const near = hotels.filter((hotel) => distanceKm(centre, hotel) <= 2);
        const isDue = near.length >= 3 && view.geography.locate(centre)?.city === city;
        const rent =
          tiers[0].rentCents[cells.findIndex((cell) => cell.row === row && cell.column === column)];
        const band = bandAt(scan.grid, bands, centre);
        expect(band).toBe(isDue ? 1 + breaksCents.filter((start) => rent >= start).length : null);
        seen.add(band);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
  expect(seen.size).toBe(6);
});

test("one credit buys ten named areas a tier, best first and 2 km apart", async () => {
  const buyer = await server.signUp({ credits: 1 });
  const report = siteReportSchema.parse(
    (await buyer.post("/site-reports", { cityCode: SUZHOU })).body,
  );
  for (const areas of Object.values(report.areas)) {
    const rents = areas.map(({ rentCents }) => rentCents);
    expect(rents).toEqual(rents.toSorted((a, b) => b - a));
    expect(new Set(areas.map(({ name }) => name)).size).toBe(10);
    const gaps = areas.flatMap((area, at) =>
      areas.slice(0, at).map((other) => distanceKm(area, other)),
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2);
  }
  const [{ lat, lng, hotels }] = report.areas.midscale;
  expect((await buyer.get(`/site-coverage?lat=${lat}&lng=${lng}&radiusKm=2`)).body.hotelCount).toBe(
    hotels,
  );
  expect((await buyer.get(`/site-reports/${report.id}`)).body.scan).toEqual(report.scan);
});

test("the command and the memo open a city report with its best areas", async () => {
  const buyer = await server.signUp({ credits: 1 });
  const { body: report } = await buyer.post("/site-reports", { cityCode: SUZHOU });
  const appraised = appraiseReport(report);
  for (const text of [summarise(appraised), memoPage(appraised, "en")]) {
    const [opening] = text.split("Walk-away rent");
    for (const { nameEn } of report.areas.midscale) expect(opening).toContain(nameEn);
  }
});

test("where listings ask rents, the margin ranks an area", async () => {
  const ranking = async (offers) =>
    (await reportedScan(server.db, view, view.geography.city("310000"), offers)).areas.midscale;
  const leasesAt = ({ lat, lng }, cents) =>
    Array(3).fill({
      type: "lease",
      lat,
      lng,
      rooms: 90,
      areaSqm: 3600,
      monthlyRentCents: 300 * 365 * cents,
    });
  const [best] = await ranking([]);
  const areas = await ranking([
    ...leasesAt(best, 2 * best.rentCents),
    ...leasesAt(kmNorth(best, -7), 10),
  ]);
  expect(areas[0]).toMatchObject({ askingRentCents: 10, leases: 3 });
  expect(areas.filter((area) => distanceKm(area, best) <= 3)).toEqual([]);
  expect(areas.at(-1).askingRentCents).toBeNull();
});
