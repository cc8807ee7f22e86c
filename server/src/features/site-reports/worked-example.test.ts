/** Six invented hotels whose figures were worked out on paper. */
import { parseMonth } from "@hotel-invest/common";
import { appraise } from "@hotel-invest/common/lease";
import { expect, onTestFinished, test } from "vitest";
import { loadMarket } from "../../market/store/load-market.ts";
import { bareHotels, kmNorth, PEOPLES_SQUARE } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";

// Each month is [list price, nights sold, room revenue], in yuan.
const HOTELS = [
  {
    name: "A",
    km: 0.4,
    rooms: 100,
    brand: "X",
    "2025-06": [320, 2400, 720000],
    "2026-06": [310, 2340, 678600],
  },
  {
    name: "B",
    km: 0.9,
    rooms: 120,
    brand: "Y",
    "2025-06": [360, 3060, 1009800],
    "2026-06": [350, 2880, 921600],
  },
  {
    name: "C",
    km: 1.3,
    rooms: 80,
    brand: "X",
    "2025-06": [280, 1680, 436800],
    "2026-06": [280, 1560, 390000],
  },
  { name: "D", km: 1.7, rooms: 60, "2025-06": [240, 1080, 237600], "2026-06": [220, 900, 189000] },
  {
    name: "E",
    km: 1.95,
    rooms: 140,
    brand: "Z",
    "2025-06": [400, 3570, 1356600],
    "2026-06": [400, 3570, 1320900],
  },
  { name: "F", km: 1.1, opened: "2026-03", "2026-06": [450] },
];

async function marketOf(hotels, addMore?) {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await loadMarket(server.db, { source: "test", asOf: parseMonth("2026-06") }, async (loader) => {
    await loader.addHotels(bareHotels(kmNorth(PEOPLES_SQUARE, -15)));
    const ids = await loader.addHotels(
      hotels.map(({ name, km, rooms, brand, opened = "2015-01" }) => ({
        ...{ name, rooms, brand, brandGroup: brand, opened: parseMonth(opened) },
        ...{ tier: "midscale", tierOrigin: "stated", status: "open" },
        ...kmNorth(PEOPLES_SQUARE, km),
      })),
    );
    const months = hotels.flatMap((hotel, at) =>
      ["2025-06", "2026-06"]
        .filter((month) => hotel[month])
        .map((month) => {
          const [price, sold, revenue] = hotel[month];
          return {
            hotelId: ids[at],
            month: parseMonth(month),
            listPrice: price * 100,
            sold,
            roomRevenue: revenue && revenue * 100,
          };
        }),
    );
    await loader.add("hotel_months", months);
    await addMore?.(loader, ids);
  });
  const user = await server.signUp({ credits: 5 });
  return async (pin = PEOPLES_SQUARE) =>
    (await user.post("/site-reports", { ...pin, radiusKm: 2 })).body;
}

const percent = (reading, digits) => Number((reading.value * 100).toFixed(digits));

test("the worked example's figures", async () => {
  const report = await (await marketOf(HOTELS))();
  const { indicators } = report;
  expect(report.performanceTrend).toEqual([
    { month: "2025-06", occupancy: 0.785, achievedAdrCents: 31900, revparCents: 25042 },
    { month: "2026-06", occupancy: 0.75, achievedAdrCents: 31100, revparCents: 23325 },
  ]);
  expect(report.priceTrend).toEqual([
    { month: "2025-06", adrCents: 32000 },
    { month: "2026-06", adrCents: 33000 },
  ]);
  expect(indicators).toMatchObject({
    hotel_count: { value: 6 },
    room_count: { value: 500, n: 5, of: 6 },
    chain_rate: { value: 0.88 },
    price_median: { value: 33000 },
    occupancy: { value: 0.75, n: 5, months: 1 },
    adr: { value: 31100 },
    revpar: { value: 23325 },
    season_curve: { value: null, reason: "short_history" },
    residents: { value: null, reason: "no_data" },
    pipeline_rooms: { value: 0 },
  });
  expect(percent(indicators.realisation, 1)).toBe(94.5);
  expect(percent(indicators.occ_yoy, 1)).toBe(-3.5);
  expect(percent(indicators.adr_yoy, 2)).toBe(-2.51);
  expect(percent(indicators.revpar_yoy, 2)).toBe(-6.85);
  expect(percent(indicators.price_yoy, 2)).toBe(-2.78);

  const { readings } = appraise(report, "midscale", {
    rooms: 100,
    occupancy: 0.7,
    adrCents: 30000,
  });
  const ids = ["fair_share", "diluted_occ", "mpi", "ari", "rgi"];
  expect(ids.map((id) => percent(readings[id], 2))).toEqual([16.67, 62.5, 93.33, 96.46, 90.03]);
});

test("moving the pin so that one hotel leaves changes no confidential figure", async () => {
  const { indicators } = await (await marketOf(HOTELS))(kmNorth(PEOPLES_SQUARE, -0.1));
  expect(indicators).toMatchObject({
    hotel_count: { value: 5 },
    occupancy: { value: 0.75 },
    adr: { value: 31100 },
    revpar: { value: 23325 },
  });
});

test("with only four hotels reporting, results are withheld", async () => {
  const withoutE = HOTELS.map((hotel) =>
    hotel.name === "E" ? { ...hotel, "2026-06": undefined } : hotel,
  );
  const { indicators } = await (await marketOf(withoutE))();
  for (const id of ["occupancy", "adr", "revpar"]) {
    expect(indicators[id]).toMatchObject({ value: null, reason: "confidential" });
  }
});

test("a later price with no year before it, or a dimension that no file gave, hides nothing", async () => {
  const reportOn = await marketOf(HOTELS, async (loader, ids) => {
    const month = parseMonth("2026-08");
    await loader.add(
      "hotel_months",
      ids.map((hotelId) => ({ hotelId, month, listPrice: 30000 })),
    );
    const guests = { year: 2025, dimension: "purpose", value: "business", nights: 1000 };
    await loader.add(
      "guests",
      ids.map((hotelId) => ({ hotelId, ...guests })),
    );
  });
  const { indicators } = await reportOn();
  expect(percent(indicators.price_yoy, 2)).toBe(-2.78);
  expect(indicators.business_share.value).toBe(1);
  expect(indicators.repeat_share).toMatchObject({ value: null, reason: "no_data" });
});
