import type { Month } from "@hotel-invest/common";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { hotelMonths, hotels } from "../market.table.ts";
import { MonthGrid, UNKNOWN } from "./month-grid.ts";
import { latestWith, readPacked } from "./packed-rows.ts";
import { southFirst } from "./point-index.ts";
import { sharedTexts } from "./shared-texts.ts";
import { HISTORY_MONTHS, statusOf, type Hotel, type PriceHistory } from "./snapshot.ts";

type HotelRow = typeof hotels.$inferSelect;

export interface LoadedHotels {
  byId: Map<number, Hotel>;
  knows: Record<"kind" | "status" | "closed" | "rooms", boolean>;
  priceMonth: Month | null;
  /** The latest month for which any hotel gave results, released or not. */
  reportedMonth: Month | null;
  reviewMonths: number;
}

const MONTH_COLUMNS = [
  hotelMonths.hotelId,
  hotelMonths.month,
  hotelMonths.listPrice,
  hotelMonths.weekendPrice,
  hotelMonths.holidayPrice,
  hotelMonths.newReviews,
  // Whether it reported, and never what.
  sql`${hotelMonths.sold} * 0`,
];
const [ID, MONTH, LIST, WEEKEND, HOLIDAY, REVIEWS, REPORTED] = MONTH_COLUMNS.keys();
const WIDTH = MONTH_COLUMNS.length;

function toHotels(rows: HotelRow[], prices: PriceHistory): Map<number, Hotel> {
  const shared = sharedTexts();
  const toHotel = (stored: HotelRow, row: number): Hotel => ({
    name: stored.name,
    lat: stored.lat,
    lng: stored.lng,
    districtCode: shared(stored.districtCode),
    homestay: stored.kind === "homestay",
    status: shared(statusOf(stored)),
    rooms: stored.rooms,
    price: stored.listPrice,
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
    prices,
    row,
  });
  return new Map(rows.map((stored, row) => [stored.id, toHotel(stored, row)]));
}

function fillPrices(byId: Map<number, Hotel>, batches: Float64Array[]): void {
  const pricedIn = new Int32Array(byId.size);
  for (const batch of batches) {
    for (let at = 0; at < batch.length; at += WIDTH) {
      const hotel = byId.get(batch[at + ID]) as Hotel;
      const month = batch[at + MONTH];
      // A price of 0 is a sold-out or broken listing, and can't be divided by.
      if (batch[at + LIST] <= 0) continue;
      hotel.prices.list.set(hotel.row, month, batch[at + LIST]);
      hotel.prices.weekend.set(hotel.row, month, batch[at + WEEKEND]);
      hotel.prices.holiday.set(hotel.row, month, batch[at + HOLIDAY]);
      if (month < pricedIn[hotel.row]) continue;
      pricedIn[hotel.row] = month;
      hotel.price = batch[at + LIST] | 0;
    }
  }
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
    hotelMonths.hotelId,
    rows.map(({ id }) => id),
    MONTH_COLUMNS,
  );
  const priceMonth = latestWith(batches, WIDTH, MONTH, LIST);
  const grid = (width: number): MonthGrid<Int32Array> =>
    new MonthGrid(Int32Array, rows.length, priceMonth, width);
  // In the order that a circle visits them, so that it reads memory forwards.
  const byId = toHotels(rows.sort(southFirst), {
    list: grid(HISTORY_MONTHS),
    weekend: grid(12),
    holiday: grid(12),
  });
  fillPrices(byId, batches);
  const given = (field: keyof HotelRow): boolean => rows.some((row) => row[field] !== null);
  return {
    byId,
    knows: {
      kind: given("kind"),
      status: given("status"),
      closed: given("closed"),
      rooms: given("rooms"),
    },
    priceMonth,
    reportedMonth: latestWith(batches, WIDTH, MONTH, REPORTED),
    reviewMonths: fillReviews(byId, batches),
  };
}
