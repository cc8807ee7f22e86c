/** Properties of circles, on hotels scattered across the Guangzhou–Foshan border. */
import { distanceKm, parseMonth } from "@hotel-invest/common";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { queryRows } from "../../db/database.ts";
import { loadMarket } from "../../market/store/load-market.ts";
import { kmNorth } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";
import { makeFigures } from "./figures.service.ts";

const BORDER = { lat: 23.09, lng: 113.19 };
const MONTH = parseMonth("2026-06");

const near = (reach) =>
  fc
    .tuple(
      fc.noBias(fc.integer({ min: -reach, max: reach })),
      fc.noBias(fc.integer({ min: -reach, max: reach })),
    )
    .map(([north, east]) => ({ lat: BORDER.lat + north / 1e6, lng: BORDER.lng + east / 1e6 }));
const circles = fc
  .tuple(near(40_000), fc.constantFrom(2, 3, 4, 5))
  .map(([pin, radiusKm]) => ({ ...pin, radiusKm }));

const hotels = fc.sample(near(80_000), { seed: 1, numRuns: 700 }).map((point, at) => ({
  ...{ name: `${at}`, ...point, rooms: 60 + (at % 40) },
  ...{ tier: at % 2 ? "economy" : "midscale", tierOrigin: "stated" },
}));

let server, figuresOf, blocks;
beforeAll(async () => {
  server = await startTestServer();
  await loadMarket(server.db, { source: "test" }, async (loader) => {
    const ids = await loader.addHotels(hotels);
    await loader.add(
      "hotel_months",
      ids.map((hotelId, at) => ({
        hotelId,
        month: MONTH,
        sold: 900 + ((at * 37) % 700),
        roomRevenue: 20_000_000 + ((at * 7919) % 1000) * 20_011,
      })),
    );
    await loader.add(
      "guests",
      ids.flatMap((hotelId, at) => [
        {
          hotelId,
          year: 2025,
          dimension: "purpose",
          value: "business",
          nights: 500 + ((at * 53) % 900),
        },
        {
          hotelId,
          year: 2025,
          dimension: "purpose",
          value: "leisure",
          nights: 400 + ((at * 97) % 800),
        },
      ]),
    );
  });
  const view = await server.services.market.view();
  figuresOf = (circle) => makeFigures(server.db, view, circle);
  // Worked out here from the hotels' own rows, not read from the released figures.
  blocks = await queryRows(
    server.db,
    sql`
    select min(h.tier) as tier, count(*)::int as size, avg(h.lat) as lat, avg(h.lng) as lng,
      json_agg(json_build_object('lat', h.lat, 'lng', h.lng)) as members,
      sum(h.rooms * 30)::float8 as available, sum(m.sold)::float8 as sold, sum(m.room_revenue)::float8 as revenue,
      sum((select nights from guests where hotel_id = h.id and value = 'business'))::float8 as business,
      sum((select sum(nights) from guests where hotel_id = h.id))::float8 as nights
    from block_members b join hotels h on h.id = b.hotel_id join hotel_months m on m.hotel_id = h.id
    group by b.block_id`,
  );
  for (const block of blocks) {
    const halfPoints = (part, whole) => Math.round((200 * part) / whole) / 200;
    const adr = Math.round(block.revenue / block.sold / 100) * 100;
    block.business = block.available * halfPoints(block.business, block.nights);
    block.sold = block.available * halfPoints(block.sold, block.available);
    block.revenue = block.sold * adr;
  }
});
afterAll(() => server.stop());

test("a circle holds exactly the hotels that a scan of them all finds, in either city", async () => {
  const { geography } = await server.services.market.view();
  let crossings = 0;
  await fc.assert(
    fc.asyncProperty(circles, async (circle) => {
      const expected = hotels
        .map((hotel) => ({ ...hotel, km: distanceKm(circle, hotel) }))
        .filter(({ km }) => km <= circle.radiusKm)
        .sort((a, b) => a.km - b.km);
      const found = (await figuresOf(circle)).hotels;
      expect(found.map(({ name, km }) => [name, km])).toEqual(
        expected.map(({ name, km }) => [name, Number(km.toFixed(3))]),
      );
      if (new Set(expected.map((hotel) => geography.locate(hotel).city.code)).size > 1) crossings++;
    }),
    { seed: 2, numRuns: 100 },
  );
  expect(crossings).toBeGreaterThan(30);
});

test("the edge is inside, and a centimetre past it is not", async () => {
  const holds = async (km) =>
    (await figuresOf({ ...kmNorth(hotels[0], -km), radiusKm: 3 })).hotels.some(
      ({ name }) => name === "0",
    );
  expect([await holds(3), await holds(3.00001)]).toEqual([true, false]);
});

test("any two reports' confidential figures differ by whole blocks of five or more only", async () => {
  expect(Math.min(...blocks.map(({ size }) => size))).toBeGreaterThanOrEqual(5);
  const blocksIn = (circle) =>
    blocks.filter(
      (block) =>
        distanceKm(circle, block) <= circle.radiusKm &&
        block.members.every((member) => distanceKm(circle, member) <= 2 * circle.radiusKm),
    );
  const quotient = (taken, above, below, scale) => {
    const total = (field) => taken.reduce((sum, block) => sum + block[field], 0);
    return taken.length === 0 ? null : Math.round((total(above) / total(below)) * scale) / scale;
  };
  // A nudge of up to 100 m is how one would try to isolate a hotel.
  const pairs = fc.oneof(
    fc.tuple(circles, circles),
    fc
      .tuple(circles, fc.integer({ min: 1, max: 100 }))
      .map(([circle, metres]) => [circle, { ...circle, ...kmNorth(circle, metres / 1000) }]),
  );
  await fc.assert(
    fc.asyncProperty(pairs, async (pair) => {
      for (const circle of pair) {
        const { indicators, tiers } = await figuresOf(circle);
        const taken = blocksIn(circle);
        const economy = taken.filter(({ tier }) => tier === "economy");
        expect(
          [
            indicators.occupancy,
            indicators.adr,
            indicators.business_share,
            tiers.economy.tier_revpar,
          ].map(({ value }) => value),
        ).toEqual([
          quotient(taken, "sold", "available", 1e6),
          quotient(taken, "revenue", "sold", 1),
          quotient(taken, "business", "available", 1e6),
          quotient(economy, "revenue", "available", 1),
        ]);
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});
