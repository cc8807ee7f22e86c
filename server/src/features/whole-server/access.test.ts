import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/server.ts";
import { ACCESS_TABLE, CALLERS } from "./test/access-table.ts";
import { callFor, routeName, send } from "./test/examples.ts";
import { stockMarket } from "./test/market.ts";
import { createWorld, makeAll } from "./test/world.ts";

const server = await startTestServer();
afterAll(server.stop);
await stockMarket(server.db);

const specs = server.services.features.flatMap(({ routes }) => routes.map(({ spec }) => spec));

test("the access table has every route, and no other", () => {
  const listed = new Set(ACCESS_TABLE.map(([route]) => route));
  expect([...listed].sort()).toEqual(specs.map(routeName).sort());
});

test("the routes for operators are exactly those under /admin", () => {
  const forOperators = specs.filter(({ access }) => access === "operator");
  expect(forOperators).toEqual(specs.filter(({ path }) => path.startsWith("/admin/")));
});

test.each(ACCESS_TABLE)("%s answers %j", async (route, statuses, example) => {
  const world = await createWorld(server);
  const answers = [];
  for (const caller of CALLERS) {
    const call = await callFor(world, route, example);
    answers.push(await send(world[caller] ?? server.guest, call));
  }
  const refusals = JSON.stringify(answers.map(({ body }) => body.message));
  expect(
    answers.map(({ status }) => status),
    refusals,
  ).toEqual(statuses);
});

test("nothing that a guest or a stranger can read holds the owner's private words or address", async () => {
  const world = await createWorld(server);
  await makeAll(world);
  async function routesShowing(client, secret) {
    const routes = [];
    for (const [route, , example] of ACCESS_TABLE.filter(([name]) => name.startsWith("GET"))) {
      const { body } = await send(client, await callFor(world, route, example));
      if (secret.test(JSON.stringify(body))) routes.push(route);
    }
    return routes;
  }
  const secret = new RegExp(`${world.secret}|${world.owner.email}`);
  expect(await routesShowing(world.owner, secret)).toEqual(
    expect.arrayContaining(["GET /me", "GET /site-reports", "GET /conversations/:id/messages"]),
  );
  expect(await routesShowing(server.guest, secret)).toEqual([]);
  expect(await routesShowing(world.stranger, secret)).toEqual([]);
  expect(await routesShowing(world.peer, new RegExp(world.owner.email))).toEqual([]);
});
