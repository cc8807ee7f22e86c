/** The least market data with which every paid query has something to sell. */
import { insertMany } from "../../../db/bulk.ts";
import type { Database } from "../../../db/database.ts";
import { companies } from "../../../market/market.table.ts";
import { addHotels, bareHotels, PEOPLES_SQUARE } from "../../../test/market.ts";

export const SHANGHAI = "310000";
export const HUANGPU = "310101";
export const CIRCLE = { ...PEOPLES_SQUARE, radiusKm: 3 };
/** In Beijing, where there are no hotels and no companies. */
export const EMPTY_CIRCLE = { lat: 39.91, lng: 116.46, radiusKm: 3 };

export async function stockMarket(db: Database): Promise<void> {
  await addHotels(db, bareHotels(PEOPLES_SQUARE));
  const company = { ...PEOPLES_SQUARE, cityCode: SHANGHAI, staff: 500 };
  await insertMany(
    db,
    companies,
    ["甲", "乙", "丙"].map((name) => ({ ...company, name })),
  );
}
