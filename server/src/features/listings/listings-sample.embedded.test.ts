import { boundsAround, distanceKm, type Page } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../../test/server.ts";
import { liveOffers } from "./listing-offers.ts";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ sample: true })));
afterAll(() => server.stop());

test.each(["310000", "510100"])("central %s has enough listings for a report", async (code) => {
  const { centre } = (await server.services.market.view()).geography.city(code)!;
  const offers = await liveOffers(server.db, boundsAround(centre, 3));
  const near = offers.filter((offer) => distanceKm(centre, offer) <= 3);
  for (const type of ["lease", "transfer"]) {
    expect(near.filter((offer) => offer.type === type).length).toBeGreaterThanOrEqual(3);
  }
});

test("sample listings say so, and their pictures are public", async () => {
  const { items } = (await server.guest.get<Page<Listing>>("/listings?limit=100")).body;
  expect(new Set(items.map(({ sample }) => sample))).toEqual(new Set([true]));
  expect((await fetch(server.url + items[0].photoUrls[0])).status).toBe(200);
});
