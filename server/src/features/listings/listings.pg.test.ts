import { setTimeout as sleep } from "node:timers/promises";
import type { Listing } from "@hotel-invest/common/listings";
import { afterAll, beforeAll, expect, test } from "vitest";
import { submitListing, uploadPhoto } from "../../test/listings.ts";
import { startTestServer, type TestServer } from "../../test/server.ts";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test("an edit racing an approval never puts unreviewed text or photos live", async () => {
  const operator = await server.signUp({ operator: true });
  const approvals = new Set();
  const race = async () => {
    const owner = await server.signUp();
    const photo = await uploadPhoto(owner);
    for (let round = 0; round < 25; round++) {
      const { id, version } = await submitListing(owner);
      const edit = { title: "没有人审核过的标题", photoUrls: [photo.url] };
      // The approval's delay sweeps across the edit, and in the last round outlasts it.
      const editing = owner.patch(`/listings/${id}`, edit);
      await (round < 24 ? sleep(round) : editing);
      const approval = await operator.post(`/admin/listings/${id}/approve`, { version });
      await editing;
      approvals.add(approval.status);
      const { body } = await owner.get<Listing>(`/listings/${id}`);
      expect(body).toMatchObject({ status: "pending", title: edit.title });
      expect((await server.guest.get(`/uploads/${photo.id}`)).status).toBe(404);
    }
  };
  await Promise.all([race(), race(), race(), race()]);
  expect(approvals).toEqual(new Set([200, 409]));
});

test("twenty copies of one request at once make one listing", async () => {
  const owner = await server.signUp();
  const copies = await Promise.all(
    Array.from({ length: 20 }, () => submitListing(owner, { clientId: "once" })),
  );
  expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
});
