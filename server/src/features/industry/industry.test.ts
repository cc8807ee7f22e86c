import { parseMonth } from "@hotel-invest/common";
import type { IndustryData } from "@hotel-invest/common/industry";
import { afterAll, expect, test } from "vitest";
import { loadMarket } from "../../market/store/load-market.ts";
import type { NewRow } from "../../market/store/rows.ts";
import { startTestServer } from "../../test/server.ts";
import { passes } from "../credits/credits.table.ts";

const server = await startTestServer();
afterAll(server.stop);

const [MAY, JUNE] = [parseMonth("2026-05"), parseMonth("2026-06")];
const huangpu = { lat: 31.225, lng: 121.48 };
const minhang = { lat: 31.11, lng: 121.38 };
const beijing = { lat: 39.91, lng: 116.4 };

/** Five reporting 100-room hotels at one spot, and any others. */
function loadBlock(spot: object, sold: number, months: number[], others: object[] = []) {
  const hotel = (fields: object, index: number) =>
    ({
      name: `Hotel ${index}`,
      rooms: 100,
      tier: "economy",
      opened: JUNE - 60,
      ...spot,
      ...fields,
    }) as NewRow<"hotels">;
  return loadMarket(server.db, { source: "test", asOf: JUNE }, async (loader) => {
    const ids = await loader.addHotels([{}, {}, {}, {}, {}, ...others].map(hotel));
    const results = { available: 3000, sold, roomRevenue: 600_000_00 };
    for (const month of months) {
      await loader.add(
        "hotel_months",
        ids.slice(0, 5).map((hotelId) => ({ hotelId, month, ...results })),
      );
    }
  });
}

await loadBlock(
  huangpu,
  2400,
  [MAY, JUNE],
  [
    { opened: JUNE },
    { opened: JUNE },
    { closed: JUNE },
    { status: "pipeline" },
    { kind: "homestay" },
  ],
);
await loadBlock(minhang, 1200, [MAY, JUNE]);

async function figures(query: string, month: string, client = server.guest) {
  const { items } = (await client.get<IndustryData>(`/indicators?${query}`)).body;
  const ofMonth = items.filter((item) => item.month === month);
  return Object.fromEntries(ofMonth.map(({ indicator, value }) => [indicator, value]));
}

test("a city's months count the hotels then open, and divide sums", async () => {
  const results = { occupancy: 0.6, adr: 333_33, revpar: 200_00 };
  expect(await figures("cityCode=310000", "2026-06")).toEqual({ hotel_count: 12, ...results });
  expect(await figures("cityCode=310000", "2026-05")).toEqual({ hotel_count: 11, ...results });
  expect(await figures("cityCode=310000", "2026-04")).toEqual({ hotel_count: 11 });
});

test("a district opens for its own unlock or a member, and for nobody else", async () => {
  const [buyer, lapsed] = [await server.signUp({ credits: 5 }), await server.signUp()];
  const unlock = { kind: "districtUnlock", scope: "310101" } as const;
  await server.db.insert(passes).values([
    { ...unlock, userId: buyer.id },
    { userId: lapsed.id, kind: "member", expiresAt: "2020-01-01T00:00:00Z" },
  ]);
  const member = await server.signUp({ passes: ["member"] });

  expect(await figures("districtCode=310101", "2026-06", buyer)).toMatchObject({
    hotel_count: 7,
    occupancy: 0.8,
  });
  expect(await figures("cityCode=310000&districtCode=310112", "2026-06", member)).toMatchObject({
    occupancy: 0.4,
  });
  for (const client of [server.guest, buyer, lapsed]) {
    expect(await client.get("/indicators?districtCode=310112")).toMatchObject({
      status: 402,
      body: { code: "payment_required" },
    });
  }
});

test("a district with no data says so, and asks for no payment", async () => {
  expect(await server.guest.get("/indicators?districtCode=310151")).toMatchObject({
    status: 200,
    body: { items: [] },
  });
});

test.each(["cityCode=310101", "cityCode=110000&districtCode=310101", "districtCode=310000"])(
  "%s is refused",
  async (query) => expect((await server.guest.get(`/indicators?${query}`)).status).toBe(400),
);

test("the country adds up its cities, and follows an import", async () => {
  expect((await server.guest.get("/indicators?cityCode=110000")).body).toMatchObject({ items: [] });
  expect(await figures("", "2026-05")).toEqual({
    ...(await figures("cityCode=310000", "2026-05")),
    reporting_cities: 1,
  });

  await loadBlock({ ...beijing, opened: null }, 2700, [MAY]);
  expect(await figures("", "2026-05")).toMatchObject({
    hotel_count: 16,
    occupancy: 0.7,
    reporting_cities: 2,
  });
  expect(await figures("", "2026-06")).toMatchObject({
    hotel_count: 17,
    occupancy: 0.6,
    reporting_cities: 1,
  });
});

test("without opening months, only the latest hotel count is given", async () => {
  expect(await figures("cityCode=110000", "2026-06")).toEqual({ hotel_count: 5 });
  expect(await figures("cityCode=110000", "2026-05")).not.toHaveProperty("hotel_count");
});

test("a locked district tells anyone its charts and months, and none of its figures", async () => {
  await loadMarket(server.db, { source: "test", asOf: JUNE }, async (loader) => {
    await loader.addHotels([{ name: "Thin", lat: 23.13, lng: 113.267 } as NewRow<"hotels">]);
  });
  const coverage = async (code: string) => {
    const { body } = await server.guest.get<{ message: string }>(
      `/indicators?districtCode=${code}`,
    );
    return body.message.split("\n").slice(1).join("; ");
  };
  expect(await coverage("310101")).toBe(
    "Hotels: 36 months; Average daily rate: 2 months; Occupancy: 2 months; RevPAR: 2 months",
  );
  expect(await coverage("440104")).toBe(
    "Hotels: 1 month only; Average daily rate: no data; Occupancy: no data; RevPAR: no data",
  );
});
