import type { Listing } from "@hotel-invest/common/listings";
import type { Services } from "../../http/services.ts";
import { photoUrlsOf } from "../review/review.service.ts";
import type { ListingRow } from "./listings.table.ts";

/** Rows as the API sends them, with place names and photo URLs. */
export async function presentListings(services: Services, rows: ListingRow[]): Promise<Listing[]> {
  const { geography } = await services.market.view();
  return rows.map((row) => {
    const city = row.city ? geography.city(row.city) : undefined;
    const district = row.district ? geography.district(row.district) : undefined;
    return {
      ...row,
      cityName: city?.name ?? null,
      cityNameEn: city?.nameEn ?? null,
      districtName: district?.name ?? null,
      districtNameEn: district?.nameEn ?? null,
      photoUrls: photoUrlsOf(services.secret, row),
    };
  });
}

export const presentListing = async (services: Services, row: ListingRow): Promise<Listing> =>
  (await presentListings(services, [row]))[0];
