/** A listing written offline has had no address search, so the server makes it on arrival. */
import { distanceKm, formatNumber } from "@hotel-invest/common";
import { certainMatch, isFarFromAddress, type ListingChange } from "@hotel-invest/common/listings";
import { refusalAt } from "../../http/errors.ts";
import type { Services } from "../../http/services.ts";
import { searchPlaces } from "../../search/search-places.ts";

export async function withAddressChecked<Sent extends ListingChange>(
  { db, market }: Services,
  { checkAddress, ...listing }: Sent,
): Promise<Omit<Sent, "checkAddress">> {
  const { address, lat, lng } = listing;
  if (!checkAddress || !address) return listing;
  const { matches } = await searchPlaces(db, await market.view(), { address });
  if (lat == null || lng == null) {
    const match = certainMatch(matches);
    return match ? { ...listing, lat: match.lat, lng: match.lng } : listing;
  }
  if (!isFarFromAddress({ lat, lng }, matches)) return listing;
  const km = formatNumber(Math.round(distanceKm({ lat, lng }, matches[0])));
  throw refusalAt("lat", 422, "pin_far_from_address", {
    en: `The pin is ${km} km from ${matches[0].label}`,
    zh: `标注的位置距${matches[0].label} ${km} 公里`,
  });
}
