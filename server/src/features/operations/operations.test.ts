import { monthAt, monthText, parseMonth } from "@hotel-invest/common";
import type { OpsAnalysis, OpsEntry } from "@hotel-invest/common/operations";
import { afterAll, expect, test } from "vitest";
import { loadMarket } from "../../market/store/load-market.ts";
import { startTestServer, type TestUser } from "../../test/server.ts";

const server = await startTestServer();
afterAll(server.stop);

const pin = { lat: 31.23, lng: 121.47 };
const [MAY, JUNE] = [parseMonth("2026-05"), parseMonth("2026-06")];

// Blocks of five 100-room midscale hotels: three within 3 km of the pin, and one 15 km south.
const BLOCKS = [
  { north: 0, rent: 20, revparYuan: 300 },
  { north: 0.015, rent: 30, revparYuan: 300 },
  { north: -0.015, rent: 70, revparYuan: 300 },
  { north: -0.135, rent: 10, revparYuan: 100, energy: 5 },
];
await loadMarket(server.db, { source: "test" }, async (loader) => {
  for (const { north, rent, energy = null, revparYuan } of BLOCKS) {
    const ids = await loader.addHotels(
      [0, 1, 2, 3, 4].map((member) => ({
        name: `${north} ${member}`,
        lat: pin.lat + north,
        lng: pin.lng + member / 10_000,
        rooms: 100,
        tier: "midscale" as const,
      })),
    );
    const results = { month: JUNE, sold: 2400, roomRevenue: revparYuan * 100 * 3000 };
    await loader.add(
      "hotel_months",
      ids.flatMap((hotelId) => [
        { hotelId, ...results },
        { hotelId, ...results, month: MAY, roomRevenue: 3 * results.roomRevenue },
      ]),
    );
    await loader.add(
      "costs",
      ids.flatMap((hotelId) => [
        { hotelId, month: JUNE, revenue: 100, rent, energy },
        { hotelId, month: MAY, revenue: 300, rent, energy },
      ]),
    );
  }
});

const books = {
  ...pin,
  hotelName: "外滩店",
  rooms: 100,
  tier: "midscale",
  month: "2026-06",
  revenueCents: 900_000_00,
  costLines: { rent: 315_000_00, energy: 63_000_00, staff: 200_000_00 },
};

async function analysis(user: TestUser, change: object = {}) {
  const { body } = await user.post<OpsEntry>("/ops-entries", { ...books, ...change });
  return (await user.get<OpsAnalysis>(`/ops-entries/${body.id}/analysis`)).body;
}

test("each cost meets the nearby median, else the city's, else none", async () => {
  expect(await analysis(await server.signUp())).toMatchObject({
    costs: [
      { category: "rent", ratio: 0.35, benchmark: { scope: "nearby", ratio: 0.3, blockCount: 3 } },
      { category: "staff", benchmark: null },
      { category: "energy", ratio: 0.07, benchmark: { scope: "city", ratio: 0.05 } },
    ],
    blankCategories: ["supplies", "marketing", "franchise", "other"],
    healthScore: 72,
    sample: false,
  });
});

test("a month without benchmarks meets the latest year's shares, weighted by RevPAR", async () => {
  const { costs, tierBenchmark } = await analysis(await server.signUp(), { month: "2026-07" });
  expect(costs[0].benchmark).toMatchObject({
    ratio: 0.151,
    fromMonth: "2026-05",
    toMonth: "2026-06",
  });
  expect(tierBenchmark).toMatchObject({ toMonth: "2026-06" });
});

test("only a member is compared with the nearby RevPAR", async () => {
  expect(await analysis(await server.signUp())).toMatchObject({
    tierBenchmark: { scope: "city", revparCents: 250_00 },
    competitivenessScore: 60,
    nearbyLocked: true,
  });
  expect(await analysis(await server.signUp({ passes: ["member"] }))).toMatchObject({
    tierBenchmark: { scope: "nearby", revparCents: 300_00 },
    competitivenessScore: 50,
    nearbyLocked: false,
  });
});

test("a city without data gives no scores, however many owners enter their books", async () => {
  const [user, beijing] = [await server.signUp(), { lat: 39.91, lng: 116.4 }];
  for (let count = 0; count < 5; count++)
    await user.post("/ops-entries", { ...books, ...beijing, hotelName: `${count}` });
  expect(await analysis(user, beijing)).toMatchObject({
    healthScore: null,
    competitivenessScore: null,
  });
  expect((await user.post("/ops-entries", { ...books, lat: 0 })).status).toBe(422);
});

test("a month is entered once it has ended, once, and in yuan", async () => {
  const user = await server.signUp();
  const faultsIn = async (change) =>
    (await user.post("/ops-entries", { ...books, ...change })).body.fields;
  expect(await faultsIn({ month: monthText(monthAt(new Date())) })).toEqual({
    month: "This month hasn't ended",
  });
  expect(await faultsIn({ revenueCents: 93_00 })).toEqual({
    revenueCents: expect.stringContaining("万"),
  });
  expect(await faultsIn({})).toBeUndefined();
  expect(await faultsIn({})).toEqual({ month: expect.stringContaining("Edit that one") });
});

test("only its owner reads, replaces or deletes an entry", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const path = `/ops-entries/${(await owner.post<OpsEntry>("/ops-entries", books)).body.id}`;
  const refused = [other.get(`${path}/analysis`), other.put(path, books), other.delete(path)];
  for (const { status } of await Promise.all(refused)) expect(status).toBe(404);
  expect((await other.get("/ops-entries")).body).toMatchObject({ items: [] });

  await owner.put(path, { ...books, costLines: { rent: 1 } });
  expect((await owner.get<OpsAnalysis>(`${path}/analysis`)).body.entry.costLines).toEqual({
    rent: 1,
  });
  await owner.delete(path);
  expect((await owner.get("/ops-entries")).body).toMatchObject({ items: [] });
});
