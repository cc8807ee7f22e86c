import type { Page } from "@hotel-invest/common";
import type { AbuseCase } from "@hotel-invest/common/listings";
import { afterAll, beforeAll, expect, test } from "vitest";
import { liveListing, submitListing } from "../../test/listings.ts";
import { startTestServer, type TestServer, type TestUser } from "../../test/server.ts";

let server: TestServer, owner: TestUser, operator: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  [owner, operator] = [await server.signUp(), await server.signUp({ operator: true })];
});
afterAll(() => server.stop());

const cases = async (status: string) =>
  (await operator.get<Page<AbuseCase>>(`/admin/reports?status=${status}`)).body.items;

test("a report reaches the operators once, with its listing, and outlives it", async () => {
  const reader = await server.signUp();
  const { id: targetId } = await liveListing(owner, operator);
  await reader.post("/reports", { targetId, reason: "价格不实" });
  await reader.post("/reports", { targetId, reason: "早已转让" });
  const open = await cases("open");
  expect(open).toMatchObject([
    { reporterId: reader.id, reason: "早已转让", listing: { id: targetId } },
  ]);
  expect((await reader.get("/admin/reports")).status).toBe(403);

  await operator.patch(`/admin/reports/${open[0].id}`, { status: "upheld" });
  await owner.delete(`/listings/${targetId}`);
  expect(await cases("open")).toEqual([]);
  expect(await cases("upheld")).toMatchObject([{ targetId, listing: null }]);
});

test("a report needs a reason and a live listing, and there are 20 a day", async () => {
  const reader = await server.signUp();
  const send = async (targetId: string, reason: string) =>
    (await reader.post("/reports", { targetId, reason })).status;
  const { id } = await liveListing(owner, operator);
  expect(await send(id, " ")).toBe(400);
  expect(await send((await submitListing(owner)).id, "虚假")).toBe(404);
  for (let n = 0; n < 20; n++) expect(await send(id, "虚假")).toBe(201);
  expect(await send(id, "虚假")).toBe(429);
});
