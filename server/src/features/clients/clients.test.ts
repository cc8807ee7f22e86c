import { distanceKm, type Page } from "@hotel-invest/common";
import type { ClientSearch, Company } from "@hotel-invest/common/clients";
import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { insertMany } from "../../db/bulk.ts";
import { companies } from "../../market/market.table.ts";
import { startTestServer, type TestUser } from "../../test/server.ts";
import { users } from "../accounts/accounts.table.ts";
import { creditBalances } from "../credits/credits.table.ts";
import { addCredits } from "../credits/ledger.service.ts";
import { clientResults } from "./clients.table.ts";

const server = await startTestServer();
afterAll(server.stop);

const bund = { lat: 31.24, lng: 121.48, radiusKm: 2 };
const shanghai = { lat: bund.lat, lng: bund.lng, cityCode: "310000", industry: "金融" };
await insertMany(server.db, companies, [
  { ...shanghai, name: "edge", lat: 31.2579, staff: 5000 },
  { ...shanghai, name: "near", lat: 31.241, staff: 19 },
  { ...shanghai, name: "unsized", lng: 121.49, staff: null },
  { ...shanghai, name: "corner", lat: 31.255, lng: 121.497, staff: 300 },
]);

const guomao = { lat: 39.91, lng: 116.46, radiusKm: 3 };
const crowd = Array.from({ length: 900 }, (_, index) => ({
  name: `firm ${index}`,
  lat: guomao.lat + ((index % 30) - 14.5) * 0.002,
  lng: guomao.lng + (Math.floor(index / 30) - 14.5) * 0.0025,
  cityCode: "110000",
  staff: (index * 7) % 900,
}));
await insertMany(server.db, companies, crowd);

const search = (user: TestUser, body: object = bund, key?: string) =>
  user.post<ClientSearch>("/client-searches", body, key ? { "idempotency-key": key } : {});

async function allCompanies(user: TestUser, { id }: ClientSearch, cursor = ""): Promise<Company[]> {
  const path = `/client-searches/${id}/companies?limit=100&cursor=${cursor}`;
  const { items, nextCursor } = (await user.get<Page<Company>>(path)).body;
  return nextCursor
    ? [...items, ...(await allCompanies(user, { id } as ClientSearch, nextCursor))]
    : items;
}

async function credits({ id }: TestUser) {
  const [row] = await server.db.select().from(creditBalances).where(eq(creditBalances.userId, id));
  return row.credits;
}

test("one credit buys a circle's companies, nearest first, and reading them is free", async () => {
  const user = await server.signUp({ credits: 1 });
  const { status, body } = await search(user);
  expect(status).toBe(201);
  expect(body).toMatchObject({ foundCount: 3, creditSpent: true, cityCode: "310000" });
  expect(await credits(user)).toBe(0);
  expect(await allCompanies(user, body)).toMatchObject([
    { name: "near", sizeBand: "0-19", industry: "金融", distanceKm: expect.closeTo(0.11, 2) },
    { name: "unsized", sizeBand: null },
    { name: "edge", sizeBand: "1000+", distanceKm: expect.closeTo(1.99, 2) },
  ]);
  expect((await search(user)).status).toBe(402);
  expect((await user.get("/client-searches")).body).toMatchObject({ items: [body] });
});

test("a city lists its large companies, largest first", async () => {
  const user = await server.signUp({ credits: 1 });
  expect(await allCompanies(user, (await search(user, { cityCode: "310000" })).body)).toMatchObject(
    [
      { name: "edge", distanceKm: null },
      { name: "corner", sizeBand: "300-999" },
    ],
  );
});

test("a crowded circle keeps its 500 largest, and says how many it found", async () => {
  const user = await server.signUp({ credits: 1 });
  const inside = crowd.filter((firm) => distanceKm(guomao, firm) <= 3);
  const largest = inside.sort((one, other) => other.staff - one.staff).slice(0, 500);
  const { body } = await search(user, guomao);
  expect(body).toMatchObject({ foundCount: inside.length, keptCount: 500 });
  const names = (firms: { name: string }[]) => firms.map(({ name }) => name).sort();
  expect(names(await allCompanies(user, body))).toEqual(names(largest));
});

test("the year pass makes it free, and membership does not", async () => {
  const holder = await server.signUp({ credits: 1, passes: ["clientFinderYear"] });
  expect((await search(holder)).body.creditSpent).toBe(false);
  expect(await credits(holder)).toBe(1);
  expect((await search(await server.signUp({ passes: ["member"] }))).status).toBe(402);
});

test("an empty result and a refusal cost nothing", async () => {
  const user = await server.signUp({ credits: 1 });
  expect((await search(user, { cityCode: "440100" })).body).toMatchObject({
    foundCount: 0,
    creditSpent: false,
  });
  expect((await search(user, { ...bund, lat: 0 })).body).toMatchObject({
    code: "area_not_covered",
  });
  expect((await search(user, { ...bund, radiusKm: 6 })).status).toBe(400);
  expect((await search(user, { ...bund, cityCode: "310000" })).status).toBe(400);
  expect(await credits(user)).toBe(1);
  expect((await user.get("/client-searches")).body).toMatchObject({ items: [] });
});

test("a key buys once however it races, and works after a 402", async () => {
  const user = await server.signUp();
  expect((await search(user, bund, "key")).status).toBe(402);
  await addCredits(server.db, { userId: user.id, reason: "grant", causeId: user.id }, 2);
  const twins = await Promise.all(Array.from({ length: 8 }, () => search(user, bund, "key")));
  expect(new Set(twins.map(({ body }) => body.id)).size).toBe(1);
  expect((await search(user, guomao, "key")).status).toBe(422);
  expect(await credits(user)).toBe(1);
});

test("a result is its buyer's alone, outlives its companies, and goes with the account", async () => {
  const [user, other] = [await server.signUp({ credits: 1 }), await server.signUp()];
  const { body } = await search(user);
  expect((await other.get(`/client-searches/${body.id}`)).status).toBe(404);
  expect((await other.get(`/client-searches/${body.id}/companies`)).status).toBe(404);

  await server.db.delete(companies);
  expect(await allCompanies(user, body)).toHaveLength(3);
  await server.db.delete(users).where(eq(users.id, user.id));
  expect(await server.db.$count(clientResults, eq(clientResults.searchId, body.id))).toBe(0);
});
