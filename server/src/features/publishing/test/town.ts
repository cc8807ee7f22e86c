/** A few streets of invented hotels, driven only over HTTP, as an operator and as users. */
import { afterAll, beforeEach, expect } from "vitest";
import { clearMarket, publish } from "../../../market/store/state.ts";
import { kmNorth, PEOPLES_SQUARE } from "../../../test/market.ts";
import { startTestServer, type TestUser } from "../../../test/server.ts";

export const range = (count: number, from = 0) =>
  Array.from({ length: count }, (_, at) => from + at);
export const monthsOf = (year: number) =>
  range(12, 1).map((month) => `${year}-${String(month).padStart(2, "0")}`);

/** Hotels 0 to 9 are 100 m apart at the square, and 10 to 19 likewise 11 km north of it. */
export const placeOf = (id: number) =>
  kmNorth(PEOPLES_SQUARE, 11 * Math.floor(id / 10) + (id % 10) / 10);
export const hotelCells = (id: number) =>
  `H${id},云杉${id}号店,${placeOf(id).lat},${placeOf(id).lng}`;

export const HEADERS = {
  hotel_months: "hotel_id,month,sold,room_revenue",
  guests: "hotel_id,year,dim,value,nights",
  costs: "hotel_id,month,revenue,rent,franchise",
};

export async function useTown() {
  const server = await startTestServer();
  afterAll(server.stop);
  const operator = await server.signUp({ operator: true });

  async function send(table: string, lines: string[], { name = "data.csv", ...options } = {}) {
    const path = `/admin/import-files?name=${encodeURIComponent(name)}`;
    const file = await operator.post<{ id: string }>(path, Buffer.from(lines.join("\n")));
    const asked = { table, fileId: file.body.id, datum: "gcj02", ...options };
    const { body } = await operator.post<{
      outcome: string;
      importId: number;
      notes: { en: string }[];
    }>("/admin/imports", asked);
    expect(body.outcome, JSON.stringify(body)).toMatch(/taken|repeated/);
    return { ...body, fileId: file.body.id, said: body.notes.map(({ en }) => en).join("\n") };
  }

  async function rebuild(roomsOf: (id: number) => number = () => 100) {
    await server.db.transaction(async (tx) => {
      await clearMarket(tx);
      await publish(tx, { sample: false, cityCodes: [] });
    });
    const hotels = range(20).map((id) => `${hotelCells(id)},${roomsOf(id)},midscale,${700 + id}`);
    // So that the city stays covered when some close.
    const spare = range(5, 20).map(
      (id) => `H${id},远郊${id}号店,31.0,${121 + id / 100},50,economy,150`,
    );
    await send("hotels", ["id,name,lat,lng,rooms,tier,list_price", ...hotels, ...spare]);
  }
  beforeEach(() => rebuild());

  async function report(near = 2, radiusKm = 3) {
    const buyer = await server.signUp({ credits: 1 });
    return (await buyer.post("/site-reports", { ...placeOf(near), radiusKm })).body;
  }

  async function analysis(user: TestUser, month: string, near = 2) {
    const books = { hotelName: `自家${near}号店`, rooms: 100, tier: "midscale", revenueCents: 1e7 };
    const costLines = { rent: 2e6, franchise: 1e6 };
    const entry = await user.post<{ id: string }>("/ops-entries", {
      ...books,
      ...placeOf(near),
      month,
      costLines,
    });
    const path = `/ops-entries/${entry.body.id}`;
    return (await user.get(`${path}/analysis`).finally(() => user.delete(path))).body;
  }

  return { server, operator, send, rebuild, report, analysis };
}
