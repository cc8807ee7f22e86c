import { parseMonth } from "@hotel-invest/common";
import { rivalFrom } from "@hotel-invest/common/forecast";
import { afterAll, expect, test } from "vitest";
import { loadMarket } from "../../market/store/load-market.ts";
import { addHotels, bareHotels, kmNorth, PEOPLES_SQUARE } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";

const server = await startTestServer();
afterAll(server.stop);
await addHotels(server.db, bareHotels(PEOPLES_SQUARE));

const circle = { ...PEOPLES_SQUARE, radiusKm: 2 };
const CHENGDU = { lat: 30.657, lng: 104.066 };
const NOTHING_NEW = { exists: false, hotels: null };
const creditsOf = async (user) => (await user.get("/entitlements")).body.creditsLeft;

test("a report learns free of charge of newer data for its own city, and a new one has none", async () => {
  const user = await server.signUp({ credits: 3 });
  const buy = async (request) => (await user.post("/site-reports", request)).body;
  const newer = async ({ id }) => (await user.get(`/site-reports/${id}/newer-data`)).body;
  const [site, city] = [await buy(circle), await buy({ cityCode: "310000" })];
  await addHotels(server.db, bareHotels(CHENGDU));
  expect(await newer(site)).toEqual(NOTHING_NEW);

  await addHotels(
    server.db,
    [1.5, 4].map((km) => ({ name: `At ${km} km`, ...kmNorth(circle, km) })),
  );
  expect(await newer(site)).toEqual({
    exists: true,
    hotels: { opened: 1, closed: 0, repriced: 0 },
  });
  expect(await newer(city)).toEqual({ exists: true, hotels: null });
  expect(await creditsOf(user)).toBe(1);
  expect(await newer(await buy({ ...circle, previousId: site.id }))).toEqual(NOTHING_NEW);
});

test("hotels' results are news once they are released, and one hotel's report is none", async () => {
  const hangzhou = { lat: 30.27, lng: 120.16 };
  const ids = await addHotels(
    server.db,
    bareHotels(hangzhou).map((hotel) => ({ ...hotel, rooms: 100 })),
  );
  const user = await server.signUp({ credits: 1 });
  const { id } = (await user.post("/site-reports", { ...hangzhou, radiusKm: 2 })).body;
  async function isNewsAfter(hotelIds) {
    const rows = hotelIds.map((hotelId) => ({
      hotelId,
      month: parseMonth("2026-06"),
      sold: 2000,
      roomRevenue: 30_000_000,
    }));
    await loadMarket(server.db, { source: "test" }, (loader) => loader.add("hotel_months", rows));
    return (await user.get(`/site-reports/${id}/newer-data`)).body.exists;
  }
  expect(await isNewsAfter(ids.slice(0, 1))).toBe(false);
  expect(await isNewsAfter(ids.slice(1, 6))).toBe(true);
});

test("running a report again keeps its name, plan and survey, and leaves the old one as it was", async () => {
  const user = await server.signUp({ credits: 2 });
  const own = { name: "Old cinema", plan: { rooms: 88 } };
  const { id, hotels } = (await user.post("/site-reports", { ...circle, ...own })).body;
  const survey = { rivals: [{ ...rivalFrom(hotels[0]), excluded: true }] };
  await user.patch(`/site-reports/${id}`, { survey });
  const { body: before } = await user.get(`/site-reports/${id}`);

  const { body: again } = await user.post("/site-reports", { ...circle, previousId: id });
  expect(again).toMatchObject({ ...own, survey, previousId: id });
  expect((await user.get(`/site-reports/${id}`)).body).toEqual(before);

  await user.delete(`/site-reports/${id}`);
  expect((await user.get(`/site-reports/${again.id}`)).body).toEqual({
    ...again,
    previousId: null,
  });
});

test("only one's own report on the same circle can be run again, and a refusal is free", async () => {
  const [user, other] = [await server.signUp({ credits: 2 }), await server.signUp({ credits: 1 })];
  const again = { ...circle, previousId: (await user.post("/site-reports", circle)).body.id };
  expect((await other.post("/site-reports", again)).status).toBe(404);
  expect((await user.post("/site-reports", { ...again, radiusKm: 3 })).body.fields).toHaveProperty(
    "previousId",
  );
  expect([await creditsOf(user), await creditsOf(other)]).toEqual([1, 1]);
});
