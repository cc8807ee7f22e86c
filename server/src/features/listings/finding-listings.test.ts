import { parseMonth } from "@hotel-invest/common";
import { afterAll, expect, test } from "vitest";
import { loadMarket } from "../../market/store/load-market.ts";
import { liveListing, TRANSFER } from "../../test/listings.ts";
import { startTestServer } from "../../test/server.ts";

const server = await startTestServer();
afterAll(server.stop);
await loadMarket(server.db, { source: "test", asOf: parseMonth("2026-06") }, (loader) =>
  loader.addHotels([{ name: "锦云宾馆", lat: 30.655, lng: 104.079 }]),
);
const [owner, operator] = [await server.signUp(), await server.signUp({ operator: true })];

const NO_PIN = { lat: null, lng: null };
const XIANNING = { lat: 29.84, lng: 114.32 };
const submit = (address, rest) =>
  owner.post("/listings", { ...TRANSFER, address, checkAddress: true, ...rest });

test("a listing with no pin is placed at its address, unless only the city is known", async () => {
  expect((await submit("成都市锦云宾馆", NO_PIN)).body).toMatchObject({
    city: "510100",
    status: "pending",
  });
  expect((await submit("成都市无名路", NO_PIN)).body.fields).toHaveProperty("lat");
});

test("a pin far from its address is questioned, and taken once its owner insists", async () => {
  expect((await submit("成都市春熙路", XIANNING)).body.code).toBe("pin_far_from_address");
  expect((await submit("成都市春熙路", { ...XIANNING, checkAddress: false })).status).toBe(201);
  expect((await submit("成都市春熙路", { lat: 30.656, lng: 104.08 })).status).toBe(201);
});

test("Chinese words are found with or without a space between them", async () => {
  const { id } = await liveListing(owner, operator);
  const found = async (q) => (await server.guest.get(`/listings?q=${q}`)).body.items;
  for (const q of ["上海酒店", "上海转让", "上海黄浦", "上海 酒店"])
    expect(await found(q)).toMatchObject([{ id }]);
  expect(await found("北京酒店")).toEqual([]);
});

test("a link or favourite to a listing that is being reviewed again says so, and no more", async () => {
  const { id } = await liveListing(owner, operator);
  await operator.post("/favourites", { targetType: "listing", targetId: id });
  await owner.patch(`/listings/${id}`, { rooms: 81 });
  expect((await operator.get("/favourites")).body.items).toMatchObject([
    { title: null, inReview: true },
  ]);
  expect(
    (await server.guest.get(`/listings/${id}`, undefined, { "accept-language": "en" })).body,
  ).toEqual({ code: "in_review", message: "Being reviewed" });
});
