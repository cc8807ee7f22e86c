/** What live listings ask, for the site report's rent and transfer indicators. */
import type { Bounds } from "@hotel-invest/common";
import type { ListingType } from "@hotel-invest/common/listings";
import { and, between, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { preparedOnce } from "../../db/prepared.ts";
import { marketState } from "../../market/market.table.ts";
import { isLive, listings } from "./listings.table.ts";

export interface LiveOffer {
  type: ListingType;
  lat: number;
  lng: number;
  rooms: number;
  areaSqm: number;
  /** Never null for a transfer. */
  priceCents: number | null;
  /** Never null for a lease. */
  monthlyRentCents: number | null;
}

const { type, lat, lng, rooms, areaSqm, priceCents, monthlyRentCents } = listings;
const OFFER_COLUMNS = { type, lat, lng, rooms, areaSqm, priceCents, monthlyRentCents };

/** The demo's listings outlive its market data, and must not enter a report on real data. */
const counts = and(isLive, sql`(not ${listings.sample} or (select sample from ${marketState}))`);

const boundsQuery = preparedOnce((db) => {
  const [south, north, west, east] = ["south", "north", "west", "east"].map(sql.placeholder);
  const within = and(between(lat, south, north), between(lng, west, east));
  return db.select(OFFER_COLUMNS).from(listings).where(and(counts, within));
});

export async function liveOffers(
  db: Database,
  scope: Bounds | { cityCode: string },
): Promise<LiveOffer[]> {
  const rows =
    "cityCode" in scope
      ? await db
          .select(OFFER_COLUMNS)
          .from(listings)
          .where(and(counts, eq(listings.city, scope.cityCode)))
      : await boundsQuery(db).execute({ ...scope });
  // Only a complete listing can be submitted, and so go live.
  return rows as LiveOffer[];
}
