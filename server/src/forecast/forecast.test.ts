/** The forecast through the API, on invented hotels across the Guangzhou–Foshan border. */
import { distanceKm, parseMonth, TIERS } from "@hotel-invest/common";
import { brandsIn, forecastSchema, outlookFor } from "@hotel-invest/common/forecast";
import { appraiseReport } from "@hotel-invest/common/lease";
import { accuracyText, readingText } from "@hotel-invest/common/report-text";
import { least, range, sum } from "d3-array";
import { randomLcg, randomLogNormal } from "d3-random";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { connect } from "../db/connect.ts";
import { Market } from "../market/market.ts";
import { loadMarket } from "../market/store/load-market.ts";
import { clearMarket } from "../market/store/state.ts";
import { addHotels, bareHotels, kmNorth } from "../test/market.ts";
import { runCommand } from "../test/process.ts";
import { startTestServer } from "../test/server.ts";
import { createStorage } from "../test/storage.ts";
import { METHOD_VERSION } from "./kept-results.ts";
import { priceModelOf } from "./load-forecast.ts";

const BORDER = { lat: 23.09, lng: 113.19 };
const EAST = { lat: 23.11, lng: 113.25 };
const [GUANGZHOU, FOSHAN] = ["440100", "440600"];
const JUNE = parseMonth("2026-06");
const BRANDS = {
  简: ["economy", 150],
  素: ["economy", 190],
  和: ["midscale", 260],
  雅: ["midscale", 420],
  尊: ["upscale", 700],
};

/** Prices rise by a third from west to east. */
const worth = ({ lng }) => Math.exp((lng - BORDER.lng) * 1.8);
const random = randomLcg(0.3);
const luck = randomLogNormal.source(random)(0, 0.1);
const HOTELS = range(600).map((at) => {
  const point = {
    lat: BORDER.lat + (random() - 0.5) * 0.16,
    lng: BORDER.lng + (random() - 0.5) * 0.16,
  };
  const [brand, [tier, yuan]] = Object.entries(BRANDS)[at % 5];
  const listPrice = Math.round(yuan * worth(point) * luck()) * 100;
  return {
    name: `${brand}${at}`,
    ...point,
    brand,
    tier,
    tierOrigin: "stated",
    rooms: 100,
    listPrice,
  };
});

const server = await startTestServer();
afterAll(server.stop);
const user = await server.signUp({ credits: 1000, operator: true });

/** June's prices are a quarter over the other months'. Hotels are 80% full in the east, and 60% elsewhere. */
const yearOf = (hotel, hotelId) =>
  range(12).map((ago) => {
    const listPrice = Math.round(hotel.listPrice * (ago === 0 ? 1 : 0.8));
    const sold = Math.round(3000 * (hotel.lng > 113.21 ? 0.8 : 0.6) * luck() ** 0.3);
    const roomRevenue = Math.round(sold * listPrice * 0.75 * luck() ** 0.3);
    return { hotelId, month: JUNE - ago, listPrice, sold, available: 3000, roomRevenue };
  });

async function load(hotels, monthsOf?) {
  await server.db.transaction(clearMarket);
  await loadMarket(server.db, { source: "test" }, async (loader) => {
    const ids = await loader.addHotels(hotels);
    if (monthsOf)
      await loader.add(
        "hotel_months",
        ids.flatMap((id, at) => monthsOf(hotels[at], id)),
      );
  });
}
const reportAt = async (pin, radiusKm = 2) =>
  (await user.post("/site-reports", { ...pin, radiusKm })).body;
const outlookAt = async (pin, choice = {}) =>
  outlookFor((await reportAt(pin)).forecast, { tier: "midscale", newRooms: 0, ...choice });
const gap = (a, b) => Math.abs(a / b - 1);

describe("with prices alone", () => {
  beforeAll(() => load(HOTELS));

  test("each brand gets its own price, at each place", async () => {
    for (const pin of [EAST, BORDER, { lat: 23.07, lng: 113.14 }]) {
      for (const [brand, [, yuan]] of Object.entries(BRANDS)) {
        const { listPriceCents } = await outlookAt(pin, { brand });
        expect(gap(listPriceCents, yuan * 100 * worth(pin))).toBeLessThan(0.07);
      }
    }
  });

  test("one pin has one forecast at every radius, and none for a tier without prices", async () => {
    const { forecast } = await reportAt(BORDER);
    expect(forecastSchema.parse(forecast).tiers.luxury).toBeNull();
    for (const radiusKm of [3, 4, 5])
      expect((await reportAt(BORDER, radiusKm)).forecast).toEqual(forecast);
  });

  test("100 m moves the list price by under 5%, also across the border", async () => {
    const walk = [];
    for (const step of range(30))
      walk.push(await reportAt({ ...BORDER, lng: 113.195 + step * 0.001 }));
    expect(new Set(walk.map(({ cityCode }) => cityCode))).toEqual(new Set([GUANGZHOU, FOSHAN]));
    for (const choice of [{ tier: "economy" }, { tier: "midscale", brand: "雅" }]) {
      const prices = walk.map(
        ({ forecast }) => outlookFor(forecast, { ...choice, newRooms: 0 }).listPriceCents,
      );
      expect(Math.max(...prices.slice(1).map((price, at) => gap(price, prices[at])))).toBeLessThan(
        0.02,
      );
    }
  });

  test("the evidence accounts for the forecast, and each brand has its nearest hotel", () => {
    const offset = fc.noBias(fc.integer({ min: -50, max: 50 }));
    const holds = fc.asyncProperty(offset, offset, async (north, east) => {
      const pin = { lat: BORDER.lat + north / 1000, lng: BORDER.lng + east / 1000 };
      const { forecast } = await reportAt(pin);
      const { hotels, tiers } = forecast;
      expect(hotels.length).toBeGreaterThanOrEqual(20);
      for (const tier of TIERS.slice(0, 3)) {
        expect(sum(hotels, ({ weights }) => weights[tier]) + tiers[tier].rest.weight).toBeCloseTo(
          1,
          3,
        );
        expect(Math.abs(tiers[tier].centrality)).toBeLessThan(0.01);
      }
      for (const { name, nearestName } of brandsIn(forecast)) {
        const own = HOTELS.filter(({ brand }) => brand === name);
        expect(nearestName).toBe(least(own, (hotel) => distanceKm(pin, hotel)).name);
      }
    });
    return fc.assert(holds, { seed: 1, numRuns: 10 });
  });

  test("the back-test finds the noise that was put in, and a report quotes its city's", async () => {
    const { overall, cities } = (await user.get("/admin/backtest")).body;
    // No forecast can beat the median of the noise, 6.7%, unless it has seen the hotel.
    expect(overall.price.medianError).toBeGreaterThan(0.062);
    expect(overall.price.medianError).toBeLessThan(overall.price.baselineError / 1.5);
    expect(overall.price.rangeCoverage).toBeCloseTo(0.8, 1);
    expect(overall).toMatchObject({ price: { hotels: 600 }, occupancy: null });

    const report = await reportAt(EAST);
    expect(cities.find(({ cityCode }) => cityCode === GUANGZHOU).price).toMatchObject(
      report.forecast.accuracy,
    );
    expect(accuracyText(report, "en")).toMatch(
      /^In Guangzhou, .* off by a median \d%, .* range\.$/,
    );
    expect(accuracyText({ ...report, sample: true }, "en")).toContain("invented data");
  });

  test("counts read as at least, until every city in the circle is marked complete", async () => {
    const mark = (code, hotelsComplete) => user.put(`/admin/coverage/${code}`, { hotelsComplete });
    const countAt = async (pin) =>
      readingText(appraiseReport(await reportAt(pin)), "hotel_count", "en").value;
    expect(await countAt(EAST)).toMatch(/^≥\d+$/);
    await mark(GUANGZHOU, true);
    expect(await countAt(EAST)).toMatch(/^\d+$/);
    expect(await countAt(BORDER)).toMatch(/^≥/);
    await mark(GUANGZHOU, false);
    expect(await countAt(EAST)).toMatch(/^≥/);
    expect((await mark("110000", true)).status).toBe(404);
  });

  test("a chain in the hotels is a brand with no policy, until the operator gives one", async () => {
    const listed = async () => (await user.get("/brands?tier=upscale")).body.items;
    const [chain] = await listed();
    expect(chain).toMatchObject({
      name: "尊",
      listed: false,
      franchiseFeeCents: null,
      policyText: null,
    });
    expect(sum(Object.values(chain.citiesOpened))).toBe(120);
    expect(gap(chain.medianPriceCents, 70_000)).toBeLessThan(0.05);
    await user.post("/favourites", { targetType: "brand", targetId: chain.id });

    const fields = { name: "尊", tier: "upscale", segment: "商务", rank: 1, franchiseShare: 0.06 };
    await user.put(`/admin/brands/${chain.id}`, fields);
    expect(await listed()).toMatchObject([{ ...fields, id: chain.id, listed: true }]);
    expect((await user.get("/favourites")).body.items).toMatchObject([{ title: "尊" }]);
    expect((await outlookAt(EAST, { brand: "尊" })).brand.franchiseShare).toBe(0.06);
  });
});

test("a wild price next door gives what leaving that hotel out gives", async () => {
  const few = HOTELS.slice(0, 200);
  await load(few);
  const without = await outlookAt(BORDER, { brand: "和" });
  for (const wild of [
    { listPrice: 5200 },
    { listPrice: 2_600_000 },
    { listPrice: 5200, brand: "新" },
  ]) {
    await load([...few, { ...HOTELS[2], name: "Wild", ...kmNorth(BORDER, 0.05), ...wild }]);
    const { listPriceCents, evidence } = await outlookAt(BORDER, { brand: "和" });
    expect(gap(listPriceCents, without.listPriceCents)).toBeLessThan(0.02);
    expect(evidence.map(({ name }) => name)).not.toContain("Wild");
  }
});

test("a wild price does not mislead its own tiny brand", async () => {
  const few = HOTELS.slice(0, 200);
  const tiny = (listPrice, at) => ({ ...HOTELS[202 + at * 5], brand: "新", listPrice });
  for (const others of [[], [33_000], [30_000, 36_000], [30_000, 33_000, 36_000]]) {
    await load([...few, ...others.map(tiny)]);
    const without = await outlookAt(BORDER, { brand: "新" });
    for (const wild of [9000, 330_000]) {
      await load([...few, ...[...others, wild].map(tiny)]);
      const { listPriceCents } = await outlookAt(BORDER, { brand: "新" });
      expect(gap(listPriceCents, without.listPriceCents)).toBeLessThan(0.02);
    }
  }
});

test("another process takes the stored fit and back-test, until a price changes", async () => {
  const start = async () => {
    const model = await priceModelOf(await new Market(server.db).view(), server.db);
    return { ...model.fit, table: null, trials: await model.trialsIn(GUANGZHOU) };
  };
  const writes = async () =>
    (await server.db.execute("select name, xmin::text from price_results order by name")).rows;
  await load(HOTELS);
  const first = await start();
  const written = await writes();
  // If these figures change, raise the version with them.
  expect(
    [
      METHOD_VERSION,
      first.rangeScale.toFixed(4),
      sum(first.trials, ({ error }) => error).toFixed(3),
    ].join(" "),
  ).toMatchInlineSnapshot(`"2 1.0643 19.051"`);

  await load(HOTELS);
  expect(await start()).toEqual(first);
  expect(await writes()).toEqual(written);

  await load(HOTELS.with(0, { ...HOTELS[0], listPrice: 20_000 }));
  expect((await start()).residual).not.toEqual(first.residual);
});

test("tiers that were guessed from prices give no forecast", async () => {
  await load(bareHotels(EAST));
  expect((await reportAt(EAST)).forecast).toBeNull();
});

test("released results give ADR and occupancy, and without them the range is wider", async () => {
  await load(HOTELS, yearOf);
  const [east, west] = [await outlookAt(EAST), await outlookAt({ lat: 23.07, lng: 113.14 })];
  expect(east.sources).toEqual({ adr: "blocks", occupancy: "blocks" });
  expect(gap(east.occupancy, 0.8)).toBeLessThan(0.03);
  expect(gap(west.occupancy, 0.6)).toBeLessThan(0.03);
  expect(gap(east.adrCents, east.listPriceCents * (9.8 / 12) * 0.75)).toBeLessThan(0.03);
  const { occupancy } = (await user.get("/admin/backtest")).body.cities.find(
    ({ cityCode }) => cityCode === GUANGZHOU,
  );
  expect(occupancy.medianError).toBeLessThan(occupancy.baselineError);

  await load(HOTELS);
  const bare = await outlookAt(EAST);
  expect(bare.sources).toEqual({ adr: "assumed", occupancy: "assumed" });
  expect(bare.listPriceCents).toBe(east.listPriceCents);
  expect(bare.revparSpread).toBeGreaterThan(east.revparSpread * 1.1);
});

test("the commands print the back-test and mark a list, or say why they can't", async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  expect((await runCommand(storage, ["backtest"])).stderr).toContain("Nothing to test");

  const { db, close } = await connect(storage);
  await addHotels(db, HOTELS).finally(close);
  const { stdout } = await runCommand(storage, ["backtest"]);
  expect(stdout).toMatch(/Guangzhou 440100[^]*\n +600 +\d\.\d% +\d+\.\d% +\d+\.\d% {2}All cities/);
  const marked = await runCommand(storage, ["hotel-list", "complete", GUANGZHOU, "110000"]);
  expect(marked).toMatchObject({ code: 1, stderr: expect.stringContaining("this code: 110000.") });
});
