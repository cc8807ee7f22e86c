/** Holds each indicator, on the sample, to a value that SQL works out from the stored rows. */
import { readFileSync } from "node:fs";
import { appraise } from "@hotel-invest/common/lease";
import {
  AREA_INDICATOR_IDS,
  INDICATOR_IDS,
  INDICATORS,
  TIER_INDICATOR_IDS,
} from "@hotel-invest/common/report";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { queryRows } from "../../db/database.ts";
import { PEOPLES_SQUARE } from "../../test/market.ts";
import { startTestServer } from "../../test/server.ts";
import { checkCoverage } from "./coverage.service.ts";
import { makeFigures } from "./figures.service.ts";

const share = (where, from, known = "true") =>
  `select sum(rooms) filter (where ${where})::float8 / sum(rooms) from ${from} where ${known}`;
const premium = (where) =>
  `select med(p) filter (where ${where}) / med(p) filter (where not (${where})) - 1 from t`;
const quotient = (above, below, from) =>
  `select sum(${above})::float8 / sum(${below}) from ${from}`;
const mix = (key, weight, from) =>
  `select ${key} as key, sum(${weight})::float8 / sum(sum(${weight})) over () as value from ${from} group by 1`;
const bands = (columns) =>
  mix(
    "band",
    "people",
    `people, lateral (values ${Object.entries(columns).map(([key, column]) => `('${key}', ${column})`)}) b(band, people)`,
  );
const guests = (dimension, value) =>
  `select share from g where dimension = '${dimension}' and value = '${value}'`;
const nearest = (kind) => `select min(km) from open_places where kind = '${kind}'`;
const size = (kind) => `select sum(size) from near where kind = '${kind}'`;
const lift = (column) =>
  `select med(ratio) - 1 from (
    select med(${column}::float8 / list_price) as ratio from prices where month > last() - 12 group by hotel_id) h`;
const sameStore = (formula) => `select ${formula} from same_store where month >= fair_start(12)`;
const offers = (formula, type) =>
  `select ${formula} from listings where status = 'live' and type = '${type}' and km_to_pin(lat, lng) <= 5`;
const highEarners = (from) =>
  quotient("income_high", "income_low + income_middle + income_high", from);
const tierRevpar = quotient("room_revenue", "available", "ty");
const cityYear = "city_months where tier = 'midscale' and month > last() - 12";
const yearRevpar = quotient("room_revenue", "available", "y");

const ORACLE = {
  hotel_count: "select count(*) from h",
  room_count: "select sum(rooms) from h",
  room_density: "select sum(rooms) / (pi() * 25) from h",
  median_size: "select med(rooms) from h",
  tier_mix: mix("tier", "rooms", "h"),
  chain_rate: share("brand is not null", "h"),
  brand_count: "select count(distinct brand) from h",
  top_group:
    "select sum(rooms)::float8 / (select sum(rooms) from h) from h where brand_group is not null group by brand_group order by 1 desc limit 1",
  rating_median: "select med(rating) from h",
  homestays: "select count(*) from lodgings where kind = 'homestay' and status = 'open'",
  ring_mix: mix("ceil(km) - 1 || '-' || ceil(km)", "rooms", "h"),

  opened_rooms: "select sum(rooms) from h where opened > last() - 12",
  closure_rate: "select avg((status = 'closed')::int)::float8 from year_ago",
  supply_growth: "select sum(rooms)::float8 / (select sum(rooms) from year_ago) - 1 from h",
  pipeline_rooms: "select sum(rooms) from lodgings where status = 'pipeline' and kind = 'hotel'",
  tier_pipeline:
    "select sum(rooms)::float8 / (select sum(rooms) from t) from lodgings where status = 'pipeline' and kind = 'hotel' and tier = 'midscale'",
  median_age: "select med(age) from h",
  aged_share: share("age >= 8", "t", "age is not null"),
  fresh_share: share("age < 3", "t", "age is not null"),

  tier_rooms: "select sum(rooms) from t",
  rival_km: "select min(km) from t",
  rivals_1km: "select count(*) from t where km <= 1",
  rival_pressure: "select sum(rooms * exp(-km)) from t",
  tier_gap: `select (${share("tier = 'midscale'", "city_open")}) - (${share("tier = 'midscale'", "h")})`,
  comp_price: "select med(p) from rivals",
  comp_rating: "select med(rating) from rivals",
  weak_share: share("rating < 4.5", "t", "rating is not null"),
  review_pace: quotient(
    "reviews",
    "rooms",
    "t join (select hotel_id as id, sum(new_reviews) as reviews from prices where month > last() - 12 group by 1) r using (id) where reviews is not null and rooms is not null",
  ),

  price_median: "select med(p) from h",
  price_bands: mix(
    "case when p >= 200000 then '2000+' else floor(p / 10000) * 100 || '-' || floor(p / 10000) * 100 + 100 end",
    "1",
    "h where p is not null",
  ),
  tier_price: "select med(p) from t",
  price_floor: "select quantile_of(array_agg(p), 0.25) from t where tier_origin <> 'price'",
  price_ceiling: "select quantile_of(array_agg(p), 0.9) from t where tier_origin <> 'price'",
  price_vs_city: "select med(p) / (select med(p) from city_tier) - 1 from t",
  tier_step:
    "select med(p) filter (where tier = 'upscale') / med(p) filter (where tier = 'midscale') - 1 from h where tier_origin <> 'price'",
  chain_premium: premium("brand is not null"),
  fresh_premium: premium("age < 3"),
  rating_premium: premium("rating >= 4.7"),
  weekend_premium: lift("weekend_price"),
  holiday_premium: lift("holiday_price"),

  occupancy: quotient("sold", "available", "y"),
  adr: quotient("room_revenue", "sold", "y"),
  revpar: yearRevpar,
  tier_occ: quotient("sold", "available", "ty"),
  tier_adr: quotient("room_revenue", "sold", "ty"),
  tier_revpar: tierRevpar,
  revpar_vs_city: `select (${tierRevpar}) / (${quotient("room_revenue", "available", cityYear)})`,
  revpar_rank: `select avg((revpar < (${tierRevpar}))::int)::float8 from (${quotient("room_revenue", "available", `${cityYear} group by block_id`)}) b(revpar)`,
  market_nights: "select tier_occupancy(last() - 11, last()) * sum(rooms) * 365 from t",
  realisation: quotient(
    "room_revenue",
    "room_revenue * 1000 / achieved_share",
    "y where achieved_share > 0",
  ),
  hourly_ratio: quotient("hourly_sold", "sold", "y where hourly_sold is not null"),
  coverage: share("id in (select id from reported where month > last() - 12)", "h"),

  price_yoy: `select med(change) from (
    select sum(a.list_price)::float8 / sum(b.list_price) - 1 as change
    from prices a join prices b on b.hotel_id = a.hotel_id and b.month = a.month - 12
    where a.month between fair_start(1) and fair() and a.opened <= fair_start(1) - 18 group by a.hotel_id) c`,
  price_trend: `select month_key(month) as key, exp(sum(step) over (order by month)) as value from (
    select a.month, coalesce(avg(ln(a.list_price::float8 / b.list_price)), 0) as step
    from prices a left join prices b on b.hotel_id = a.hotel_id and b.month = a.month - 1 group by 1) s`,
  occ_yoy: sameStore("sum(s1)::float8 / sum(a1) - sum(s0)::float8 / sum(a0)"),
  adr_yoy: sameStore("(sum(v1)::float8 / sum(s1)) / (sum(v0)::float8 / sum(s0)) - 1"),
  revpar_yoy: "select revpar_change(12)",
  momentum: "select revpar_change(3) - revpar_change(12)",
  demand_growth: `select tier_occupancy(fair_start(12), fair()) * (select sum(rooms) from t)
    / tier_occupancy(fair_start(12) - 12, fair() - 12) / sum(rooms) - 1 from year_ago where tier = 'midscale'`,
  season_curve: `select month_key(month) as key, revpar / (${yearRevpar}) as value from monthly`,
  trough_occ: "select min(occ) from monthly",
  full_months: "select count(*) from monthly where occ >= 0.85",
  cny_effect: `select (${yearRevpar} where month % 12 < 2) / (${yearRevpar}) - 1`,

  top_origins:
    "select value as key, share as value from top_cities union all select 'other', 1 - sum(share) from top_cities",
  origin_top3:
    "select sum(share) from (select share from top_cities where value not in ('310000', 'overseas') order by 1 desc limit 3) top",
  local_share: guests("origin", "310000"),
  province_share:
    "select coalesce(sum(share), 0) from g where dimension = 'origin' and value like '31%' and value <> '310000'",
  overseas_share: guests("origin", "overseas"),
  business_share: guests("purpose", "business"),
  ota_share: guests("channel", "ota"),
  corporate_share: guests("channel", "corporate"),
  member_share: guests("channel", "member"),
  repeat_share: guests("repeat", "repeat"),
  guest_age: "select value as key, share as value from g where dimension = 'age'",

  residents: "select sum(residents) from people",
  workers: "select sum(workers) from people",
  visitors: "select sum(visitors) from people",
  job_ratio: quotient("workers", "residents", "people"),
  weekend_ratio: quotient("weekend_visitors", "visitors", "people"),
  pop_growth:
    "select sum(a.residents)::float8 / sum(b.residents) - 1 from people a join city_cells b on (b.lat, b.lng, b.year) = (a.lat, a.lng, a.year - 1)",
  age_mix: bands({
    "0-14": "age0_to14",
    "15-24": "age15_to24",
    "25-34": "age25_to34",
    "35-44": "age35_to44",
    "45-59": "age45_to59",
    "60+": "age60_plus",
  }),
  income_mix: bands({ low: "income_low", middle: "income_middle", high: "income_high" }),
  affluence: `select (${highEarners("people")}) / (${highEarners("city_people")})`,
  rooms_per_1k:
    "select 1000.0::float8 * (select sum(rooms) from h) / sum(residents + workers) from people",

  metro_km: nearest("metro"),
  metro_stations: "select count(*) from near where kind = 'metro'",
  rail_km: nearest("rail"),
  airport_km: nearest("airport"),
  expo_km: nearest("convention"),
  hospital_beds: size("hospital"),
  students: size("university"),
  mall_area: size("mall"),
  office_area: size("office"),
  scenic_visits: size("scenic"),
  dining_500m: "select count(*) from near where kind = 'dining' and km <= 0.5",
  companies: "select count(*) from firms",
  large_firms: "select count(*) from firms where staff >= 300",
  industry_mix: `${mix("industry", "1", "firms where industry is not null")} order by 2 desc, industry collate "C" limit 5`,
  planned_places: "select count(*) from all_places where planned and km <= 5",

  market_rent: offers("med(12 * monthly_rent_cents / area_sqm / 365)", "lease"),
  transfer_price: offers("med(price_cents::float8 / rooms)", "transfer"),
  transfer_rate: offers("count(*)::float8 / (select count(*) from h)", "transfer"),
};

let server, view;
const reportAt = (pin, radiusKm) =>
  makeFigures(server.db, view, { lat: pin.lat, lng: pin.lng, radiusKm });

beforeAll(async () => {
  server = await startTestServer({ sample: true });
  view = await server.services.market.view();
});
afterAll(() => server.stop());

describe("midscale within 5 km of central Shanghai", () => {
  let report;
  beforeAll(async () => {
    report = await reportAt(PEOPLES_SQUARE, 5);
    const { lat, lng } = PEOPLES_SQUARE;
    await server.db.$client.exec(`
      create table pin as select ${lat}::float8 as lat, ${lng}::float8 as lng, '310000' as city_code;
      ${readFileSync(new URL("../../test/indicator-oracle.sql", import.meta.url))}`);
  });

  test.each([...AREA_INDICATOR_IDS, ...TIER_INDICATOR_IDS])("%s", async (id) => {
    const { value } = report.indicators[id] ?? report.tiers.midscale[id];
    const rows = await queryRows(server.db, sql.raw(ORACLE[id]));
    const digits = /^(yuan|rent)/.test(INDICATORS[id].unit) ? -0.01 : 5.9;
    if (INDICATORS[id].keys) {
      const parts = value.filter((part) => part.value > 0).map((part) => [part.key, part.value]);
      expect(Object.fromEntries(parts)).toEqual(
        Object.fromEntries(rows.map((row) => [row.key, expect.closeTo(row.value, digits)])),
      );
    } else {
      expect([value]).toEqual(
        Object.values(rows[0]).map((expected) => expect.closeTo(expected, digits)),
      );
    }
  });

  test("the monthly median list price", async () => {
    const rows = await queryRows(
      server.db,
      sql`
      select month_key(month) as month, med(list_price) as "adrCents" from prices group by 1 order by 1`,
    );
    expect(report.priceTrend).toEqual(
      rows.map((row) => ({ ...row, adrCents: Math.round(row.adrCents) })),
    );
  });

  test("a city value is the city report's own", async () => {
    const city = await makeFigures(server.db, view, { cityCode: "310000" });
    const valuesOf = (readings, field) =>
      Object.values(readings).map((reading) => reading[field] ?? null);
    expect(valuesOf(report.indicators, "cityValue")).toEqual(valuesOf(city.indicators, "value"));
    expect(valuesOf(report.tiers.luxury, "cityValue")).toEqual(
      valuesOf(city.tiers.luxury, "value"),
    );
  });
});

test.each(["310000", "510100"])(
  "in the centre of %s, a plan fills all 120 indicators",
  async (code) => {
    const report = await reportAt(view.geography.city(code).centre, 5);
    const plan = {
      rent: { cents: 8_000_000, per: "month" },
      brand: report.hotels.find(({ brand, tier }) => brand && tier === "midscale").brand,
    };
    const { readings } = appraise(report, "midscale", plan);
    expect(INDICATOR_IDS.filter((id) => readings[id].value === null)).toEqual([]);
  },
);

test("every city's and district's centre has all four sections at 3 km, as coverage promises", async () => {
  const centres = view.geography.cities
    .filter(({ name }) => name !== "三沙市")
    .flatMap((city) => [city, ...city.districts]);
  expect(centres.length).toBeGreaterThan(3000);
  const lacking = [];
  for (const { name, centre } of centres) {
    const { hotels, priceTrend, guestSources, crowd } = await reportAt(centre, 3);
    const { sections } = await checkCoverage(view, { ...centre, radiusKm: 3 });
    const filled = [hotels, priceTrend, guestSources, Object.keys(crowd.ageBands)].every(
      ({ length }) => length > 0,
    );
    if (
      !filled ||
      !(sections.hotels && sections.priceTrend && sections.guestSources && sections.crowd)
    )
      lacking.push(name);
  }
  expect(lacking).toEqual([]);
}, 240_000);

test.each([
  ["Tokyo", 35.68, 139.77],
  ["the sea", 29, 125],
  ["Hong Kong", 22.28, 114.16],
  ["Macau", 22.19, 113.54],
])("%s is not covered yet", async (_, lat, lng) => {
  await expect(reportAt({ lat, lng }, 3)).rejects.toThrow("Area not covered yet");
  expect((await checkCoverage(view, { lat, lng, radiusKm: 3 })).covered).toBe(false);
});
