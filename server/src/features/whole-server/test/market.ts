/** The least market data with which every paid query has something to sell. */
import { parseMonth } from "@hotel-invest/common";
import { insertMany } from "../../../db/bulk.ts";
import type { Database } from "../../../db/database.ts";
import { companies } from "../../../market/market.table.ts";
import { loadMarket } from "../../../market/store/load-market.ts";
import { bareHotels, PEOPLES_SQUARE } from "../../../test/market.ts";

export const SHANGHAI = "310000";
export const HUANGPU = "310101";
export const CIRCLE = { ...PEOPLES_SQUARE, radiusKm: 3 };
/** In Beijing, where there are no hotels and no companies. */
export const EMPTY_CIRCLE = { lat: 39.91, lng: 116.46, radiusKm: 3 };
export const PUBLISHED = { table: "costs", blockId: 1, period: "2026-06" };

export async function stockMarket(db: Database): Promise<void> {
  await loadMarket(db, { source: "test" }, async (loader) => {
    const ids = await loader.addHotels(bareHotels(PEOPLES_SQUARE));
    const costs = { month: parseMonth(PUBLISHED.period), revenue: 1000, rent: 200 };
    await loader.add(
      "costs",
      ids.map((hotelId) => ({ hotelId, ...costs })),
    );
  });
  const company = { ...PEOPLES_SQUARE, cityCode: SHANGHAI, staff: 500 };
  await insertMany(
    db,
    companies,
    ["甲", "乙", "丙"].map((name) => ({ ...company, name })),
  );
}
