/** Rules that are written twice, because one side must be SQL or run on the phone, agree. */
import { TIERS } from "@hotel-invest/common";
import { HOTEL_KINDS, HOTEL_STATUSES } from "@hotel-invest/common/market";
import { RADII_KM, rivalsIn } from "@hotel-invest/common/report";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { loadMarket } from "../../market/store/load-market.ts";
import { median } from "../../statistics.ts";
import { kmNorth, PEOPLES_SQUARE } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";
import { companiesAround } from "../clients/find-companies.ts";
import { makeFigures } from "./figures.service.ts";

const around = (degrees) =>
  fc.noBias(fc.integer({ min: -50_000, max: 50_000 })).map((step) => degrees + step / 1e6);
const scatter = (fields) =>
  fc
    .sample(
      fc.record({ lat: around(PEOPLES_SQUARE.lat), lng: around(PEOPLES_SQUARE.lng), ...fields }),
      { seed: 1, numRuns: 900 },
    )
    .map((row, at) => ({ name: `${at}`, ...row }));

const hotels = scatter({
  kind: fc.constantFrom(null, ...HOTEL_KINDS),
  status: fc.constantFrom(null, ...HOTEL_STATUSES),
  closed: fc.constantFrom(null, 24_300),
  tier: fc.constantFrom(...TIERS),
  tierOrigin: fc.constant("stated"),
  listPrice: fc.integer({ min: 100, max: 900 }).map((yuan) => yuan * 100),
});
const atTheEdge = RADII_KM.flatMap((km) => [km - 0.001, km + 0.001]).map((km) => ({
  name: `${km} km`,
  ...kmNorth(PEOPLES_SQUARE, km),
}));

const server = await startTestServer();
afterAll(server.stop);
await loadMarket(server.db, { source: "test" }, async (loader) => {
  await loader.addHotels(hotels);
  await loader.add("companies", [...scatter({}), ...atTheEdge]);
});
const view = await server.services.market.view();

test("the database and a snapshot count the same hotels as open", async () => {
  const open = (await view.snapshot("310000")).hotels.items.length;
  expect(open).toBeLessThan(hotels.length / 2);
  expect(view.cities.get("310000").openHotels).toBe(open);
});

test.each(RADII_KM)("the database and a snapshot find the same %i km circle", async (radiusKm) => {
  const { index } = (await view.snapshot("310000")).companies;
  const { foundCount } = await companiesAround(server.db, PEOPLES_SQUARE, radiusKm);
  expect(foundCount).toBeGreaterThan(50);
  expect(index.search(PEOPLES_SQUARE, radiusKm)).toHaveLength(foundCount);
});

test.each(TIERS)(
  "the %s rivals that the app lists are those that the server priced",
  async (tier) => {
    const report = await makeFigures(server.db, view, { ...PEOPLES_SQUARE, radiusKm: 5 });
    const prices = rivalsIn(report, tier).map(({ adrCents }) => adrCents);
    expect(report.tiers[tier].comp_price.value).toBe(median(prices));
  },
);
