import type { Page } from "@hotel-invest/common";
import type { Listing, ListingCluster } from "@hotel-invest/common/listings";
import { afterAll, beforeAll, expect, test } from "vitest";
import { insertMany } from "../../db/bulk.ts";
import { liveListing, submitListing, TRANSFER } from "../../test/listings.ts";
import { startTestServer, type TestServer, type TestUser } from "../../test/server.ts";
import { liveOffers } from "./listing-offers.ts";
import { listings } from "./listings.table.ts";

const SMALL = "Ｈｏｓｔｅｌ 青旅转让";
const LARGE = "外滩 100% 江景酒店";
const LEASE = "春熙路整栋物业出租";

let server: TestServer, owner: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  const operator = await server.signUp({ operator: true });
  const small = { rooms: 20, areaSqm: 500, priceCents: 100, monthlyRentCents: 900 };
  await liveListing(owner, operator, { title: SMALL, ...small });
  await liveListing(owner, operator, { title: LARGE, rooms: 200, areaSqm: 9000, priceCents: 5000 });
  const chengdu = { lat: 30.657, lng: 104.08, address: "红星路三段" };
  await liveListing(owner, operator, {
    title: LEASE,
    type: "lease",
    monthlyRentCents: 900,
    ...chengdu,
  });
  await submitListing(owner, { title: "还没有审核的酒店" });
});
afterAll(() => server.stop());

const get = async <Item>(path: string, query: object) =>
  (await server.guest.get<Page<Item>>(`${path}?${new URLSearchParams({ ...query })}`)).body;
const total = (clusters: ListingCluster[]) => clusters.reduce((sum, { count }) => sum + count, 0);

test.each([
  [{}, [LEASE, LARGE, SMALL]],
  [{ q: "景" }, [LARGE]],
  [{ q: "hosTEL" }, [SMALL]],
  [{ q: "成都　红星路" }, [LEASE]],
  [{ q: "黄浦 青旅" }, [SMALL]],
  [{ q: "%" }, [LARGE]],
  [{ q: "审核" }, []],
  [{ type: "lease" }, [LEASE]],
  [{ city: "310000" }, [LARGE, SMALL]],
  [{ minPriceCents: 900, maxPriceCents: 1000 }, [LEASE]],
  [{ minPriceCents: 1000 }, [LARGE]],
  [{ minRooms: 80, maxRooms: 80 }, [LEASE]],
  [{ maxAreaSqm: 500 }, [SMALL]],
  [{ minAreaSqm: 501, type: "transfer" }, [LARGE]],
  [{ south: 30, north: 31, west: 104, east: 105 }, [LEASE]],
  [{ south: 40, north: 30 }, []],
])("the list and the map agree on %j", async (filter, titles) => {
  expect((await get<Listing>("/listings", filter)).items.map(({ title }) => title)).toEqual(titles);
  expect(total((await get<ListingCluster>("/listings/map", filter)).items)).toBe(titles.length);
});

test("a report is offered the live listings of a city or a box", async () => {
  expect(await liveOffers(server.db, { cityCode: "310000" })).toHaveLength(2);
  expect(await liveOffers(server.db, { south: 30, north: 31, west: 104, east: 105 })).toMatchObject(
    [{ type: "lease", monthlyRentCents: 900, areaSqm: 3200 }],
  );
});

test("field case Map: 10,000 listings in view are at most 200 markers that add up", async () => {
  const rows = Array.from({ length: 10_000 }, (_, n) => ({
    ...TRANSFER,
    ownerId: owner.id,
    status: "live" as const,
    lat: 39.5 + (n % 100) / 99,
    lng: 116 + Math.floor(n / 100) / 99,
  }));
  await insertMany(server.db, listings, rows);
  const view = { south: 39.5, north: 40.5, west: 116, east: 117 };
  const { items: clusters } = await get<ListingCluster>("/listings/map", view);
  expect(clusters.length).toBeGreaterThan(20);
  expect(clusters.length).toBeLessThanOrEqual(200);
  expect(total(clusters)).toBe(10_000);

  // These rows share one timestamp, so paging through a cluster also tests the tie-break.
  const { bounds, count } = clusters.reduce((a, b) => (a.count > b.count ? a : b));
  const ids = [];
  for (let cursor: string | null = ""; cursor !== null;) {
    const page: Page<Listing> = await get("/listings", { ...bounds, limit: 50, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect([ids.length, new Set(ids).size]).toEqual([count, count]);
});
