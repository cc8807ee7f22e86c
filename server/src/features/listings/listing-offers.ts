/** What live listings ask, for the site report's rent and transfer indicators. */
import type { Bounds } from "@hotel-invest/common";
import type { ListingType } from "@hotel-invest/common/listings";
import { and, between, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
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

export async function liveOffers(
  db: Database,
  scope: Bounds | { cityCode: string },
): Promise<LiveOffer[]> {
  const { type, lat, lng, rooms, areaSqm, priceCents, monthlyRentCents } = listings;
  const within =
    "cityCode" in scope
      ? eq(listings.city, scope.cityCode)
      : and(between(lat, scope.south, scope.north), between(lng, scope.west, scope.east));
  const rows = await db
    .select({ type, lat, lng, rooms, areaSqm, priceCents, monthlyRentCents })
    .from(listings)
    .where(and(isLive, within));
  // Only a complete listing can be submitted, and so go live.
  return rows as LiveOffer[];
}
