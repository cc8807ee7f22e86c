import { appraise } from "@hotel-invest/common/lease";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { queryRows } from "../../db/database.ts";
import { makeFigures } from "../../features/site-reports/figures.service.ts";
import type { MarketView } from "../market.ts";
import { startTestServer, type TestServer } from "../../test/server.ts";
import { inventBrands } from "./brands.ts";
import { inventHotels } from "./hotels.ts";
import { landmarksOf } from "./landmarks.ts";
import { SampleCity } from "./sample-city.ts";

let server: TestServer;
let view: MarketView;
const rows = <Row = Record<string, number>>(query: string) =>
  queryRows<Row>(server.db, sql.raw(query));

beforeAll(async () => {
  server = await startTestServer({ sample: true });
  view = await server.services.market.view();
});
afterAll(() => server.stop());

test("it covers every city but 三沙, with about 50,000 hotels and over 500 brands", async () => {
  const bare = view.geography.cities.filter(
    ({ code }) => (view.cities.get(code)?.openHotels ?? 0) < 20,
  );
  const [counts] = await rows(`select (select count(*) from hotels) as hotels,
    (select count(*) from brands where fee_per_room_cents > 0 and policy_text <> '') as brands,
    (select count(distinct month) from hotel_months) as months`);
  expect(bare.map(({ name }) => name)).toEqual(["三沙市"]);
  expect(counts).toEqual({ hotels: expect.closeTo(50_000, -3), brands: 520, months: 26 });
});

test.each([
  ["economy", 184, 0.6],
  ["midscale", 279, 0.7],
])("%s stays within 5% of the published rate and occupancy", async (tier, adr, occupancy) => {
  const [sample] =
    await rows(`select sum(adr::float8 * occupancy * rooms) / sum(occupancy * rooms) / 100 as adr,
    sum(occupancy * rooms)::float8 / sum(rooms) / 1000 as occupancy
    from block_months join blocks on id = block_id where tier = '${tier}'`);
  expect(sample.adr / adr).toBeCloseTo(1, 1);
  expect(sample.occupancy / occupancy).toBeCloseTo(1, 1);
});

test("chains hold about the published 27% of hotels and 40% of rooms", async () => {
  expect(
    await rows(`select avg((brand is not null)::int)::float8 as hotels,
      sum(rooms) filter (where brand is not null)::float8 / sum(rooms) as rooms
      from hotels where kind = 'hotel' and status = 'open'`),
  ).toEqual([{ hotels: expect.closeTo(0.27, 1), rooms: expect.closeTo(0.4, 1) }]);
});

test("the emptiest month of a year is the New Year's", async () => {
  const [{ month }] =
    await rows(`select month from block_months join blocks on id = block_id group by 1
    order by sum(occupancy * rooms)::float8 / sum(rooms) / 1000 limit 1`);
  expect(month % 12).toBeLessThan(2);
});

test("the same lease pays back in some places and not in others", async () => {
  const centres = ["310000", "510100", "430100", "230400", "620800"].map(
    (code) => view.geography.city(code)!.centre,
  );
  const paysBack = [];
  for (const centre of centres) {
    const figures = await makeFigures(server.db, view, { ...centre, radiusKm: 3 });
    const { readings } = appraise(figures, "midscale", {
      rent: { cents: 20_000_000, per: "month" },
    });
    paysBack.push(readings.payback_full.value !== null);
  }
  expect(paysBack).toEqual([true, true, true, false, false]);
});

test("every invented name says so, and each real landmark is in its city", async () => {
  const unmarked = await rows(`select name from (select name from hotels union all
    select name from brands union all select name from companies union all
    select name from places where not approximate) named where name not like '%示例%'`);
  const { geography } = view;
  const strays = geography.cities.flatMap((city) =>
    landmarksOf(city.code).filter((landmark) => geography.locate(landmark)?.city !== city),
  );
  expect([unmarked, strays]).toEqual([[], []]);
});

test("a city comes out the same every time", () => {
  const invent = () => {
    const town = new SampleCity(view.geography.city("510100")!, view.geography);
    return inventHotels(
      town,
      { brands: inventBrands(), firstMonth: 24_000, lastMonth: 24_025 },
      50,
    );
  };
  expect(invent()).toEqual(invent());
});
