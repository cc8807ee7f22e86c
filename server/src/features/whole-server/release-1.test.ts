import { afterAll, beforeAll, expect, test } from "vitest";
import { apiClient } from "../../test/client.ts";
import { RELEASE_1, release1Storage } from "../../test/release-1.ts";
import { startTestServer } from "../../test/server.ts";
import { CIRCLE } from "./test/market.ts";

let server, owner, operator;
beforeAll(async () => {
  server = await startTestServer({ storage: await release1Storage() });
  owner = apiClient(server.url, RELEASE_1.tokens.owner);
  operator = apiClient(server.url, RELEASE_1.tokens.operator);
});
afterAll(() => server.stop());

// Links are signed afresh, and an event ends.
const timeless = (reply) =>
  JSON.parse(
    JSON.stringify(reply)
      .replaceAll(/\?expires=[^"]*/g, "")
      .replaceAll('"ended"', '"upcoming"'),
  );
const soldReport = RELEASE_1.replies[`/site-reports/${RELEASE_1.reportIds.typed}`];

test.each(Object.keys(RELEASE_1.replies))("%s still holds all that it did", async (path) => {
  expect(timeless((await owner.get(path)).body)).toMatchObject(timeless(RELEASE_1.replies[path]));
});

test("every photo and video still downloads", async () => {
  const replies = await Promise.all(Object.keys(RELEASE_1.replies).map((path) => owner.get(path)));
  const links = new Set(JSON.stringify(replies).match(/\/api\/(uploads|videos)\/[^"]+/g));
  expect(links.size).toBeGreaterThanOrEqual(3);
  for (const link of links) {
    const response = await fetch(server.url + link);
    expect(response.headers.get("content-type")).toMatch(/^(image|video)\//);
    expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(200);
  }
});

test("its blocks give a new report the same results, to their rounding", async () => {
  const { indicators } = (await owner.post("/site-reports", CIRCLE)).body;
  for (const id of ["occupancy", "adr", "business_share"]) {
    expect(Math.abs(indicators[id].value / soldReport.indicators[id].value - 1)).toBeLessThan(0.02);
  }
});

test("its imports are listed, and can be undone back to the first", async () => {
  const { body: imports } = await operator.get("/admin/imports");
  expect(imports.items.map(({ id }) => id)).toEqual(RELEASE_1.imports.items.map(({ id }) => id));
  for (const { id } of imports.items) {
    expect((await operator.post(`/admin/imports/${id}/undo`, { restate: true })).status).toBe(204);
  }
  expect((await owner.post("/site-reports", CIRCLE)).body.code).toBe("area_not_covered");
});
