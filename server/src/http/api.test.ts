import { once } from "node:events";
import { Agent, request } from "node:http";
import { pageQuerySchema } from "@hotel-invest/common";
import { afterAll, beforeAll, expect, test } from "vitest";
import { users } from "../features/accounts/accounts.table.ts";
import { startTestServer } from "../test/server.ts";
import { countUse } from "./limits.ts";
import { paginate } from "./paging.ts";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test("health names the mode, and OpenAPI describes every route", async () => {
  expect((await server.guest.get("/health")).body).toEqual({ status: "ok", mode: "demo" });
  const { paths } = (await server.guest.get("/openapi.json")).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    server.services.features.flatMap((feature) => feature.routes).length,
  );
});

test("an error is in the caller's language", async () => {
  const reply = await server.guest.get("/nowhere", undefined, { "accept-language": "zh-CN" });
  expect(reply).toMatchObject({ status: 404, body: { code: "not_found", message: "内容不存在" } });
});

test("a body that is refused unread leaves its connection fit for the next request", async () => {
  const { token } = await server.signUp();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  async function patch(path, bytes, more) {
    const headers = { authorization: `Bearer ${token}`, ...more };
    const sent = request(`${server.url}/api${path}`, { method: "PATCH", agent, headers });
    const [reply] = await once(sent.end("{}".padEnd(bytes)), "response");
    await once(reply.resume(), "end");
    return [reply.statusCode, sent.reusedSocket];
  }
  expect(await patch("/listings/none", 200_000)).toEqual([404, false]);
  expect(await patch("/me", 400_000)).toEqual([413, true]);
  expect(await patch("/me", 2)).toEqual([200, true]);
  expect((await patch("/me", 400_000, { "transfer-encoding": "chunked" }))[0]).toBe(413);
  agent.destroy();
});

test("pages hold each row once, and a foreign cursor is refused", async () => {
  for (let count = 0; count < 5; count++) await server.signUp();
  const page = (cursor) =>
    paginate(
      pageQuerySchema.parse({ limit: "2", cursor }),
      { createdAt: users.createdAt, id: users.id },
      "desc",
      server.db.select().from(users),
    );
  const seen = [];
  let cursor;
  do {
    const { items, nextCursor } = await page(cursor);
    seen.push(...items.map((user) => user.id));
    cursor = nextCursor;
  } while (cursor);
  const all = await server.db.select().from(users);
  expect(seen.toSorted()).toEqual(all.map((user) => user.id).toSorted());
  await expect(page("WzEsMl0")).rejects.toMatchObject({ status: 400 });
});

test("a limit refuses the use past it and says when to retry", async () => {
  const limit = { name: "test", max: 2, per: 60, wording: { en: "Wait", zh: "请稍候" } };
  await countUse(server.db, limit, "a");
  await countUse(server.db, limit, "a");
  await countUse(server.db, limit, "b");
  const refusal = await countUse(server.db, limit, "a").catch((error) => error);
  expect(refusal.status).toBe(429);
  expect(refusal.details.retryAfterSeconds).toBeGreaterThan(0);
});
