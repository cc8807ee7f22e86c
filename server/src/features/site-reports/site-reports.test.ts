import { siteReportSchema } from "@hotel-invest/common/report";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { usageCounters } from "../../http/limits.table.ts";
import { loadMarket } from "../../market/store/load-market.ts";
import { addHotels, bareHotels, kmNorth, PEOPLES_SQUARE } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";
import { addCredits } from "../credits/ledger.service.ts";

const circle = { ...PEOPLES_SQUARE, radiusKm: 3 };
const CHENGDU = { lat: 30.657, lng: 104.066 };
const creditsOf = async (user) => (await user.get("/entitlements")).body.creditsLeft;
const coverageOf = (at) => server.guest.get(`/site-coverage?${new URLSearchParams(at)}`);

let server;
beforeAll(async () => {
  server = await startTestServer();
  await addHotels(server.db, [...bareHotels(PEOPLES_SQUARE), ...bareHotels(CHENGDU, 19)]);
});
afterAll(() => server.stop());

describe("paying", () => {
  test("a report takes one credit, is free to read again, and the next is a 402", async () => {
    const user = await server.signUp({ credits: 1 });
    const bought = await user.post("/site-reports", circle);
    expect(bought.status).toBe(201);
    expect(siteReportSchema.parse(bought.body)).toEqual(bought.body);
    expect((await user.get(`/site-reports/${bought.body.id}`)).body).toEqual(bought.body);
    expect(await creditsOf(user)).toBe(0);
    expect(await user.post("/site-reports", circle)).toMatchObject({
      status: 402,
      body: { code: "payment_required" },
    });
  });

  test("field case Network: a re-sent request gives the same report for one debit", async () => {
    const user = await server.signUp({ credits: 2 });
    const send = (body) => user.post("/site-reports", body, { "idempotency-key": "k" });
    const first = await send(circle);
    expect(await send(circle)).toMatchObject({ status: 201, body: first.body });
    expect((await send({ ...circle, radiusKm: 2 })).status).toBe(422);
    expect(await creditsOf(user)).toBe(1);
  });

  test("a refusal is not replayed, so the same key works after buying", async () => {
    const user = await server.signUp();
    const send = () => user.post("/site-reports", circle, { "idempotency-key": "k" });
    expect((await send()).status).toBe(402);
    await addCredits(server.db, { userId: user.id, reason: "grant", causeId: user.id }, 1);
    expect((await send()).status).toBe(201);
  });

  test("a member pays nothing, and past the daily cap is refused rather than charged", async () => {
    const member = await server.signUp({ credits: 1, passes: ["member"] });
    expect((await member.post("/site-reports", circle)).status).toBe(201);
    await server.db.update(usageCounters).set({ used: 200 });
    const refused = await member.post("/site-reports", circle);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
    expect(await creditsOf(member)).toBe(1);
  });

  test.each([
    [{ ...circle, radiusKm: 6 }, 400, /radiusKm: The radius is 2, 3, 4 or 5 km/],
    [{ ...circle, radiusKm: 2.5 }, 400, /radiusKm/],
    [{ ...circle, lat: 121.47 }, 400, /lat: Must be at most 90/],
    [{ ...circle, lng: "121" }, 400, /lng: Enter a number/],
    [{ lat: 31.2 }, 400, /lng: Required/],
    [{ ...circle, cityCode: "310000" }, 400, /not both/],
    [{ lat: 35.68, lng: 139.77, radiusKm: 3 }, 422, /^Area not covered yet$/],
    [{ ...CHENGDU, radiusKm: 3 }, 422, /^Area not covered yet$/],
    [{ cityCode: "999999" }, 422, /^Area not covered yet$/],
    [
      { ...kmNorth(PEOPLES_SQUARE, -1.92), radiusKm: 2 },
      422,
      /needs 3 hotels and this circle has 2/,
    ],
  ])("%j is refused by name, free of charge", async (body, status, message) => {
    const user = await server.signUp({ credits: 1 });
    const reply = await user.post("/site-reports", body);
    expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(message)]);
    expect(await creditsOf(user)).toBe(1);
  });
});

describe("a bare file of names, positions and prices", () => {
  test("gives a report whose gaps are blanks with reasons, never zeros", async () => {
    const { body } = await (await server.signUp({ credits: 1 })).post("/site-reports", circle);
    const noData = { value: null, reason: "no_data" };
    expect(body.hotels.map(({ name }) => name)).toEqual(bareHotels(circle).map(({ name }) => name));
    expect(body).toMatchObject({ guestSources: [], performanceTrend: [], crowd: { ageBands: {} } });
    expect(body.indicators).toMatchObject({
      price_median: { value: 29500, n: 20 },
      tier_mix: { note: "by_hotels", basis: "estimated" },
      ...{ room_count: noData, homestays: noData, pipeline_rooms: noData, opened_rooms: noData },
      ...{ closure_rate: noData, occupancy: noData, metro_stations: noData, companies: noData },
    });
    expect(body.tiers.midscale).toMatchObject({
      tier_price: { value: 29500, basis: "estimated" },
      price_floor: noData,
    });
    expect(body.tiers.luxury.tier_rooms).toMatchObject(noData);
  });

  test("coverage says what is missing, and gives no figure", async () => {
    expect((await coverageOf(circle)).body).toEqual({
      covered: true,
      cityCode: "310000",
      districtCode: "310101",
      areaNames: expect.any(Object),
      hotelCount: 20,
      hotelsComplete: false,
      asOf: expect.stringMatching(/^\d{4}-\d\d$/),
      sample: false,
      sections: {
        hotels: true,
        priceTrend: false,
        guestSources: false,
        crowd: false,
        performance: false,
        demand: false,
      },
    });
    expect((await coverageOf({ ...circle, lat: "" })).status).toBe(400);
  });

  test("a city report has no hotels and nothing that needs a pin", async () => {
    const { body } = await (
      await server.signUp({ credits: 1 })
    ).post("/site-reports", { cityCode: "310000" });
    expect(body).toMatchObject({
      radiusKm: null,
      hotels: [],
      indicators: { hotel_count: { value: 20 } },
    });
    expect(body.indicators.ring_mix.reason).toBe("not_applicable");
    expect(body.tiers.midscale.rival_km.reason).toBe("not_applicable");
  });
});

describe("kept reports", () => {
  test("their notes change, their figures don't, and only their owner sees them", async () => {
    const [owner, stranger] = [await server.signUp({ credits: 2 }), await server.signUp()];
    const { body: report } = await owner.post("/site-reports", circle);
    await owner.post("/site-reports", { ...circle, name: "Other" });
    const path = `/site-reports/${report.id}`;
    expect((await owner.patch(path, { terms: { rooms: 70 } })).body.plan).toEqual({ rooms: 70 });
    const notes = { name: "100% 外滩", saved: false, plan: { rooms: 80 } };
    await owner.patch(path, { ...notes, radiusKm: 5 });
    expect((await owner.get(path)).body).toEqual({ ...report, ...notes });

    const search = async (q) =>
      (await owner.get(`/site-reports?q=${encodeURIComponent(q)}`)).body.items;
    expect(await search("%")).toMatchObject([{ id: report.id, hotelCount: 20, ...notes }]);
    expect(await search("黄浦")).toHaveLength(2);

    await owner.patch(path, { terms: { brand: "全季", adrCents: 30_000 } });
    const merged = await owner.patch(path, { terms: { adrCents: null, tier: "economy" } });
    expect(merged.body.plan).toEqual({ rooms: 80, brand: "全季", tier: "economy" });

    const attempts = [stranger.get(path), stranger.patch(path, notes), stranger.delete(path)];
    expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual([404, 404, 404]);
    expect((await owner.delete(path)).status).toBe(204);
    expect((await owner.get(path)).status).toBe(404);
  });

  test("an import shows in the next report at once, and not in an earlier one", async () => {
    const user = await server.signUp({ credits: 2 });
    const { body: earlier } = await user.post("/site-reports", circle);
    const census = {
      year: 2020,
      residents: 600,
      age0To14: 100,
      age15To24: 100,
      age25To34: 100,
      age35To44: 100,
      age45To59: 100,
      age60Plus: 500,
    };
    await loadMarket(server.db, { source: "census" }, (loader) =>
      loader.add("population", [{ ...census, districtCode: "310101" }]),
    );
    const { body: later } = await user.post("/site-reports", circle);
    expect(later.crowd.ageBands["60+"]).toBe(0.5);
    expect(later.indicators).toMatchObject({
      age_mix: { note: "district" },
      residents: { value: null },
    });
    expect((await user.get(`/site-reports/${earlier.id}`)).body).toEqual(earlier);
  });
});

test("a copy has the same figures under its own plan, is free, and is made once", async () => {
  const [user, stranger] = [await server.signUp({ credits: 2 }), await server.signUp()];
  const { body: first } = await user.post("/site-reports", { ...circle, plan: { rooms: 80 } });
  const wanted = { name: "Next door", plan: { takeover: true, rooms: 60 } };
  const copyAs = (client) => client.post(`/site-reports/${first.id}/copies`, wanted);
  const { id } = (await copyAs(user)).body;

  expect((await copyAs(user)).body).toEqual({ id });
  expect((await copyAs(stranger)).status).toBe(404);
  expect((await user.get(`/site-reports/${first.id}`)).body).toEqual(first);
  expect(await creditsOf(user)).toBe(1);
  await user.delete(`/site-reports/${first.id}`);
  expect((await user.get(`/site-reports/${id}`)).body).toEqual({ ...first, ...wanted, id });
});
