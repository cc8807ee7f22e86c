import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { queryRows } from "../../db/database.ts";
import { liveMallItem } from "../../test/content.ts";
import { TRANSFER } from "../../test/listings.ts";
import { startTestServer } from "../../test/server.ts";
import { ACCESS_TABLE, CALLERS } from "./test/access-table.ts";
import { callFor, routeName, send } from "./test/examples.ts";
import { stockMarket } from "./test/market.ts";
import { createWorld } from "./test/world.ts";

const server = await startTestServer();
afterAll(server.stop);
await stockMarket(server.db);

const KEY = { "idempotency-key": "the-same" };
const creates = server.services.features
  .flatMap(({ routes }) => routes)
  .filter(({ spec }) => spec.status === 201)
  .map(({ spec }) => routeName(spec));

const rowCounts = () =>
  queryRows(
    server.db,
    sql`select tablename, query_to_xml(format('select count(*) from %I', tablename), false, true, '')::text
        from pg_tables where schemaname = 'public' order by 1`,
  );

async function exampleOf(route) {
  const [, statuses, example] = ACCESS_TABLE.find(([name]) => name === route);
  const world = await createWorld(server);
  return {
    client: world[CALLERS[statuses.lastIndexOf(201)]],
    call: await callFor(world, route, example),
  };
}

test.each(creates)("%s makes one thing, however often it is sent with one key", async (route) => {
  const { client, call } = await exampleOf(route);
  const [first, twin] = await Promise.all([send(client, call, KEY), send(client, call, KEY)]);
  const before = await rowCounts();
  const again = await send(client, call, KEY);
  expect([first.status, twin.status, again.status]).toEqual([201, 201, 201]);
  expect([twin.body, again.body]).toEqual([first.body, first.body]);
  expect(await rowCounts()).toEqual(before);
});

test.each([
  ["POST /listings", "/listings/mine", { rooms: 99 }],
  ["POST /mall-items", "/me/mall-items", { title: "Thicker towels" }],
  ["POST /roi-scenarios", "/roi-scenarios", { name: "Renamed" }],
  ["POST /ops-entries", "/ops-entries", { hotelName: "Renamed" }],
])("%s, changed and sent again, leaves what was last asked for", async (route, list, change) => {
  const { client, call } = await exampleOf(route);
  await send(client, call, KEY);
  await send(client, { ...call, body: { ...call.body, ...change } }, KEY);
  expect((await client.get(list)).body.items).toMatchObject([change]);
});

test("a quote changed from 50 to 500 reaches the supplier once, as 500", async () => {
  const { owner, peer, operator } = await createWorld(server);
  const item = await liveMallItem(peer, operator);
  const ask = (quantity) =>
    owner.post("/quotes", { itemId: item.id, note: "White", quantity, clientId: "a" }, KEY);
  await ask(50);
  const { conversationId } = (await ask(500)).body;
  expect((await peer.get("/quotes?side=received")).body.items).toMatchObject([{ quantity: 500 }]);
  expect((await peer.get(`/conversations/${conversationId}/messages`)).body.items).toMatchObject([
    { text: expect.stringContaining("500") },
  ]);
  expect((await peer.get("/me/unread")).body.total).toBe(1);
});

test("a refusal doesn't use up its key, and one user's key is nothing to another", async () => {
  const { owner, stranger } = await createWorld(server);
  expect((await owner.post("/listings", { ...TRANSFER, rooms: null }, KEY)).status).toBe(400);
  expect((await owner.post("/listings", TRANSFER, KEY)).body.ownerId).toBe(owner.id);
  expect((await stranger.post("/listings", TRANSFER, KEY)).body.ownerId).toBe(stranger.id);
});

test("elsewhere, a changed request under a used key is refused", async () => {
  const { client, call } = await exampleOf("POST /admin/articles");
  await send(client, call, KEY);
  const changed = await send(
    client,
    { ...call, body: { ...call.body, title: "Another title" } },
    KEY,
  );
  expect(changed.body.code).toBe("idempotency_key_reused");
});
