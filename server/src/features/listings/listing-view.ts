import type { Page, PageQuery } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import type { SQL } from "drizzle-orm";
import { paginate, type Direction } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { photoUrlsOf } from "../review/review.service.ts";
import { BY_LAST_CHANGE } from "./listing-search.ts";
import { listings, type ListingRow } from "./listings.table.ts";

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

export async function pageOfListings(
  services: Services,
  query: PageQuery,
  filter: SQL,
  direction: Direction = "desc",
): Promise<Page<Listing>> {
  const rows = services.db.select().from(listings);
  const page = await paginate(query, BY_LAST_CHANGE, direction, rows, filter);
  return { ...page, items: await presentListings(services, page.items) };
}
