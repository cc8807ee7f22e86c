import type { Page } from "@hotel-invest/common";
import type { Brand, BrandMatches } from "@hotel-invest/common/brands";
import { afterAll, expect, test } from "vitest";
import { brands, hotels } from "../../market/market.table.ts";
import { publish } from "../../market/store/state.ts";
import { startTestServer } from "../../test/server.ts";

const server = await startTestServer();
afterAll(server.stop);

const terms = { franchiseFeeCents: 200_000_00, feePerRoomCents: 3000_00, minRooms: 60 };
await server.db.insert(brands).values([
  { ...terms, name: "云栖", tier: "midscale", segment: "商务", rank: 2 },
  { ...terms, name: "云岚", tier: "luxury", segment: "度假", rank: 1, minRooms: 150 },
  { ...terms, name: "100% Inn", tier: "economy", segment: "商务", rank: 2 },
]);
const store = { name: "云栖酒店", brand: "云栖", lat: 31.2, lng: 121.4, cityCode: "310000" };
await server.db
  .insert(hotels)
  .values([
    store,
    { ...store, status: "open" },
    { ...store, cityCode: "110000" },
    { ...store, status: "pipeline" },
    { ...store, closed: 24_300 },
  ]);
const publishHotels = () => publish(server.db, { sample: true, cityCodes: ["310000", "110000"] });
await publishHotels();

const list = async (query: string) =>
  (await server.guest.get<Page<Brand>>(`/brands?${query}`)).body;
const names = async (query: string) => (await list(query)).items.map(({ name }) => name);

test("brands page by rank, also through a tie", async () => {
  const first = await list("limit=2");
  const paged = [
    ...first.items.map(({ name }) => name),
    ...(await names(`cursor=${first.nextCursor}`)),
  ];
  expect(paged[0]).toBe("云岚");
  expect(paged.sort()).toEqual(["100% Inn", "云岚", "云栖"]);
});

test("filters and search narrow the list, and a wildcard is text", async () => {
  expect(await names("q=云")).toEqual(["云岚", "云栖"]);
  expect(await names("q=云&segment=商务")).toEqual(["云栖"]);
  expect(await names("tier=luxury")).toEqual(["云岚"]);
  expect(await names("q=%25")).toEqual(["100% Inn"]);
  expect((await server.guest.get("/brand-segments")).body).toMatchObject({
    items: ["商务", "度假"],
  });
});

test("stores by city are the open hotels, and follow an import", async () => {
  const path = `/brands/${(await list("q=云栖")).items[0].id}`;
  const { body } = await server.guest.get<Brand>(path);
  expect(body.citiesOpened).toEqual({ "310000": 2, "110000": 1 });
  expect(body.sample).toBe(true);

  await server.db.insert(hotels).values(store);
  await publishHotels();
  expect((await server.guest.get<Brand>(path)).body.citiesOpened["310000"]).toBe(3);
});

test("a match takes its rooms from the area unless they are given", async () => {
  const path = "/brand-matches?cityCode=310000&budgetCents=50000000&areaSqm=4000&segment=商务";
  expect((await server.guest.get(path)).body).toMatchObject({
    rooms: 100,
    sample: true,
    items: [
      { brand: { name: "云栖" }, score: 100, feesCents: 500_000_00 },
      { brand: { name: "100% Inn" }, score: 85, parts: { presence: 0 } },
    ],
  });
  expect((await server.guest.get<BrandMatches>(`${path}&rooms=150`)).body.items).toHaveLength(3);
  expect((await server.guest.get(path.replace("310000", "999999"))).status).toBe(400);
});

test("only an operator creates and edits, and a name is used once", async () => {
  const operator = await server.signUp({ operator: true });
  const fields = { name: "新宿", tier: "upscale", segment: "精品", rank: 9 };
  expect((await (await server.signUp()).post("/admin/brands", fields)).status).toBe(403);

  const path = `/admin/brands/${(await operator.post<Brand>("/admin/brands", fields)).body.id}`;
  await operator.put(path, { ...fields, policyText: "十年合同" });
  expect((await list("q=新宿")).items).toMatchObject([{ policyText: "十年合同", minRooms: null }]);
  expect(await operator.put(path, { ...fields, name: "云栖" })).toMatchObject({
    status: 409,
    body: { fields: { name: "Another brand has this name" } },
  });
});
