import type { ErrorBody, Page } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import { afterAll, beforeAll, expect, test } from "vitest";
import { liveListing, submitListing, TRANSFER } from "../../test/listings.ts";
import { startTestServer, type TestServer, type TestUser } from "../../test/server.ts";

let server: TestServer, owner: TestUser, operator: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  [owner, operator] = [await server.signUp(), await server.signUp({ operator: true })];
});
afterAll(() => server.stop());

const patch = (id: string, change: object) => owner.patch<Listing>(`/listings/${id}`, change);
const decide = (verb: string, { id, version }: Listing, reason?: string) =>
  operator.post(`/admin/listings/${id}/${verb}`, { version, reason });
async function isPublic(id: string) {
  const { body } = await server.guest.get<Page<Listing>>("/listings?limit=100");
  const listed = body.items.some((listing) => listing.id === id);
  expect((await server.guest.get(`/listings/${id}`)).status).toBe(listed ? 200 : 404);
  return listed;
}

test.each([
  [{ priceCents: null }, "priceCents"],
  [{ type: "lease" }, "monthlyRentCents"],
  [{ title: "🏨🏨🏨🏨" }, "title"],
  [{ title: "店".repeat(61) }, "title"],
  [{ rooms: 0 }, "rooms"],
  [{ rooms: 2001 }, "rooms"],
  [{ areaSqm: 0 }, "areaSqm"],
  [{ lng: null }, "lat"],
  [{ lat: 48.85, lng: 2.35 }, "lat"],
  [{ status: "live" }, "status"],
])("submitting %j is refused on %s", async (fields, field) => {
  const { status, body } = await owner.post<ErrorBody>("/listings", { ...TRANSFER, ...fields });
  expect([status, Object.keys(body.fields ?? {})]).toEqual([400, [field]]);
});

test("titles count characters, money is stored whole, and the pin gives the city", async () => {
  const title = "🏨".repeat(60);
  const fields = { title, priceCents: 2_500_000_000, city: "110000" };
  expect(await submitListing(owner, fields)).toMatchObject({
    ...fields,
    city: "310000",
    district: "310101",
    districtName: "黄浦区",
  });
  await submitListing(owner, { title: "\ufdfa".repeat(60), address: "㍿".repeat(120) });
});

test("a draft may be incomplete and is the owner's alone, until it is submitted", async () => {
  const { body: draft } = await owner.post<Listing>("/listings", {
    type: "lease",
    status: "draft",
  });
  expect(draft).toMatchObject({ status: "draft", title: "", rooms: null, city: null });
  expect((await operator.get(`/listings/${draft.id}`)).status).toBe(404);
  expect((await decide("approve", draft)).status).toBe(409);
  expect((await patch(draft.id, { status: "pending" })).status).toBe(400);
  expect((await patch(draft.id, TRANSFER)).body.status).toBe("draft");
  expect((await patch(draft.id, { status: "pending" })).body.status).toBe("pending");
});

test("a listing is public only between its approval and its next edit", async () => {
  const listing = await submitListing(owner);
  expect([listing.status, await isPublic(listing.id)]).toEqual(["pending", false]);
  expect((await owner.post(`/admin/listings/${listing.id}/approve`, listing)).status).toBe(403);
  await decide("approve", listing);
  expect(await isPublic(listing.id)).toBe(true);

  const { body: edited } = await patch(listing.id, { title: "改过标题的酒店转让" });
  expect(edited).toMatchObject({ status: "pending", version: 2, rooms: 80 });
  expect((await decide("approve", listing)).status).toBe(409);
  expect((await decide("reject", listing, "Old news")).status).toBe(409);
  expect(await isPublic(listing.id)).toBe(false);
});

test("a rejection shows its reason until the listing is resubmitted", async () => {
  const listing = await liveListing(owner, operator);
  expect((await decide("reject", listing, " ")).status).toBe(400);
  await decide("reject", listing, "照片与地址不符");
  const { body: mine } = await owner.get<Page<Listing>>("/listings/mine");
  expect(mine.items[0]).toMatchObject({ status: "rejected", rejectReason: "照片与地址不符" });
  expect(await isPublic(listing.id)).toBe(false);
  const { body } = await patch(listing.id, { address: "南京东路 1 号" });
  expect(body).toMatchObject({ status: "pending", rejectReason: null });
  const { body: queue } = await operator.get<Page<Listing>>("/admin/listings?limit=100");
  expect(queue.items.at(-1)?.id).toBe(listing.id);
});

test("withdrawn can be resubmitted, and closed is final", async () => {
  const { id } = await liveListing(owner, operator);
  await patch(id, { status: "withdrawn" });
  expect(await isPublic(id)).toBe(false);
  await decide("approve", (await patch(id, { status: "pending" })).body);
  expect(await isPublic(id)).toBe(true);
  await patch(id, { status: "closed" });
  expect(await isPublic(id)).toBe(false);
  for (const change of [{ status: "pending" }, { status: "draft" }, { rooms: 9 }]) {
    expect((await patch(id, change)).status).toBe(409);
  }
});

test("only the owner changes or deletes a listing", async () => {
  const { id } = await liveListing(owner, operator);
  expect((await operator.patch(`/listings/${id}`, { rooms: 1 })).status).toBe(404);
  expect((await operator.delete(`/listings/${id}`)).status).toBe(404);
  expect((await owner.delete(`/listings/${id}`)).status).toBe(204);
  expect(await isPublic(id)).toBe(false);
});

test("a replayed request neither duplicates a listing nor unlists it", async () => {
  const listing = await liveListing(owner, operator, { clientId: "outbox-1" });
  expect((await submitListing(owner, { clientId: "outbox-1" })).id).toBe(listing.id);
  expect((await submitListing(operator, { clientId: "outbox-1" })).id).not.toBe(listing.id);
  const { body } = await patch(listing.id, { ...TRANSFER, photoUrls: [], status: "pending" });
  expect(body).toEqual(listing);
});

test("the 51st new listing of a day is refused, though a replay is not", async () => {
  const agent = await server.signUp();
  for (let n = 0; n < 50; n++) await submitListing(agent, { clientId: `n${n}`, status: "draft" });
  const { status, headers } = await agent.post("/listings", TRANSFER);
  expect([status, headers.has("retry-after")]).toEqual([429, true]);
  await submitListing(agent, { clientId: "n0" });
});

test("a live listing may be sent back whole, and only an edit takes it to pending", async () => {
  const live = await liveListing(owner, operator);
  const sendBack = (edits) => owner.patch(`/listings/${live.id}`, { ...live, ...edits });
  expect((await sendBack({})).body).toEqual(live);
  expect((await sendBack({ rooms: 81 })).body).toMatchObject({ rooms: 81, status: "pending" });
  expect((await sendBack({})).body.fields).toHaveProperty("status");
});

test("a filter left blank is no filter", async () => {
  const { id } = await liveListing(owner, operator);
  const { body } = await server.guest.get("/listings?q=&type=&city=&minRooms=&limit=&cursor=");
  expect(body.items[0].id).toBe(id);
});
