import { and, count, isNotNull } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { hotelIsOpen, hotels } from "../../market/market.table.ts";
import type { MarketView } from "../../market/market.ts";
import { rememberFor } from "../../memo.ts";

/** Each brand's open hotels by city code, counted in one pass over the country after an import. */
export const storeCounts = rememberFor(async (_: MarketView, db: Database) => {
  const rows = await db
    .select({ brand: hotels.brand, cityCode: hotels.cityCode, stores: count() })
    .from(hotels)
    .where(and(isNotNull(hotels.brand), hotelIsOpen))
    .groupBy(hotels.brand, hotels.cityCode);
  const byBrand = new Map<string | null, Record<string, number>>();
  for (const { brand, cityCode, stores } of rows) {
    const cities = byBrand.get(brand) ?? {};
    cities[cityCode] = stores;
    byBrand.set(brand, cities);
  }
  return byBrand;
});
