import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Month } from "@hotel-invest/common";
import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { median } from "../../statistics.ts";
import { hotels, publicMonths } from "../market.table.ts";
import { HotelTable } from "./hotel-table.ts";
import { MonthGrid, UNKNOWN } from "./month-grid.ts";
import { latestWith, readPacked } from "./packed-rows.ts";
import { shared } from "./shared-texts.ts";
import { isOpenHotel, statusOf, type Hotel } from "./snapshot.ts";

type HotelRow = typeof hotels.$inferSelect;

export interface LoadedHotels {
  byId: Map<number, Hotel>;
  open: HotelTable;
  others: HotelTable;
  knows: Record<"kind" | "status" | "closed" | "rooms", boolean>;
  priceMonth: Month | null;
  reviewMonths: number;
}

const MONTH_COLUMNS = [
  publicMonths.hotelId,
  publicMonths.month,
  publicMonths.listPrice,
  publicMonths.weekendPrice,
  publicMonths.holidayPrice,
  publicMonths.newReviews,
];
const [ID, MONTH, LIST, WEEKEND, HOLIDAY, REVIEWS] = MONTH_COLUMNS.keys();
const WIDTH = MONTH_COLUMNS.length;

const NO_PRICES = new MonthGrid(0, null, 0);

/** Its row and monthly prices come when it joins a table. */
function toHotel(stored: HotelRow): Hotel {
  return {
    name: stored.name,
    lat: stored.lat,
    lng: stored.lng,
    districtCode: shared(stored.districtCode),
    homestay: stored.kind === "homestay",
    status: shared(statusOf(stored)),
    rooms: stored.rooms,
    price: stored.listPrice || null,
    rating: stored.rating,
    tier: shared(stored.tier),
    tierOrigin: shared(stored.tierOrigin),
    brand: shared(stored.brand),
    brandEstimated: stored.brandEstimated,
    group: shared(stored.brandGroup),
    opened: stored.opened,
    refreshed: Math.max(stored.opened ?? 0, stored.renovated ?? 0) || null,
    closed: stored.closed,
    yearReviews: null,
    weekendRatio: null,
    holidayRatio: null,
    prices: NO_PRICES,
    row: 0,
  };
}

function fillPrices(byId: Map<number, Hotel>, batches: Float64Array[]): void {
  const pricedIn = new Map<Hotel, Month>();
  for (const batch of batches) {
    for (let at = 0; at < batch.length; at += WIDTH) {
      const hotel = byId.get(batch[at + ID]) as Hotel;
      const month = batch[at + MONTH];
      // A price of 0 is a sold-out or broken listing, and can't be divided by.
      if (batch[at + LIST] <= 0) continue;
      hotel.prices.set(hotel.row, month, batch[at + LIST]);
      if (month < (pricedIn.get(hotel) ?? 0)) continue;
      pricedIn.set(hotel, month);
      hotel.price = batch[at + LIST] | 0;
    }
  }
}

/** For each hotel id, the median of `column` ÷ the same month's list price. */
function ratiosToList(batches: Float64Array[], column: number, last: Month): Map<number, number> {
  const ratios = new Map<number, number[]>();
  for (const batch of batches) {
    for (let at = 0; at < batch.length; at += WIDTH) {
      if (batch[at + MONTH] <= last - 12 || batch[at + column] <= 0 || batch[at + LIST] <= 0)
        continue;
      const own = ratios.get(batch[at + ID]) ?? [];
      own.push(batch[at + column] / batch[at + LIST]);
      ratios.set(batch[at + ID], own);
    }
  }
  return new Map([...ratios].map(([id, own]) => [id, median(own)]));
}

/** Gives the number of months that the counts cover. */
function fillReviews(byId: Map<number, Hotel>, batches: Float64Array[]): number {
  const last = latestWith(batches, WIDTH, MONTH, REVIEWS) ?? 0;
  const months = new Set<Month>();
  for (const batch of batches) {
    for (let at = 0; at < batch.length; at += WIDTH) {
      if (batch[at + REVIEWS] === UNKNOWN || batch[at + MONTH] <= last - 12) continue;
      const hotel = byId.get(batch[at + ID]) as Hotel;
      hotel.yearReviews = (hotel.yearReviews ?? 0) + batch[at + REVIEWS];
      months.add(batch[at + MONTH]);
    }
  }
  return months.size;
}

export async function loadHotels(db: Database, cityCode: string): Promise<LoadedHotels> {
  const rows = await db
    .select()
    .from(hotels)
    .where(eq(hotels.cityCode, cityCode))
    .orderBy(hotels.id);
  const batches = await readPacked(
    db,
    publicMonths.hotelId,
    rows.map(({ id }) => id),
    MONTH_COLUMNS,
  );
  const priceMonth = latestWith(batches, WIDTH, MONTH, LIST);
  const byId = new Map(rows.map((stored) => [stored.id, toHotel(stored)]));
  const all = [...byId.values()];
  const open = new HotelTable(all.filter(isOpenHotel), priceMonth);
  const others = new HotelTable(
    all.filter((hotel) => !isOpenHotel(hotel)),
    priceMonth,
  );
  fillPrices(byId, batches);
  await yieldToEventLoop();
  const [weekend, holiday] = [WEEKEND, HOLIDAY].map((column) =>
    ratiosToList(batches, column, priceMonth ?? 0),
  );
  for (const [id, hotel] of byId) {
    hotel.weekendRatio = weekend.get(id) ?? null;
    hotel.holidayRatio = holiday.get(id) ?? null;
  }
  const given = (field: keyof HotelRow): boolean => rows.some((row) => row[field] !== null);
  return {
    byId,
    open,
    others,
    knows: {
      kind: given("kind"),
      status: given("status"),
      closed: given("closed"),
      rooms: given("rooms"),
    },
    priceMonth,
    reviewMonths: fillReviews(byId, batches),
  };
}
