import { formatNumber, formatYuanCompact } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import { useLanguage, useStrings } from "@/i18n";
import { listingStrings } from "./listings.strings";

/** Each is null where a draft leaves it blank. */
interface ListingText {
  place: string | null;
  rooms: string | null;
  area: string | null;
  /** A transfer's price, or a lease's rent by the month. */
  asking: string | null;
}

export const joinFacts = (...facts: (string | null)[]): string => facts.filter(Boolean).join(" · ");

export function useListingText(listing: Listing): ListingText {
  const strings = useStrings(listingStrings);
  const language = useLanguage();
  const { type, rooms, areaSqm } = listing;
  const cents = type === "transfer" ? listing.priceCents : listing.monthlyRentCents;
  const amount = cents === null ? null : formatYuanCompact(cents, language);
  const places = {
    en: [listing.cityNameEn, listing.districtNameEn],
    zh: [listing.cityName, listing.districtName],
  };
  return {
    place: joinFacts(...places[language]) || null,
    rooms: rooms === null ? null : strings.roomCount(formatNumber(rooms)),
    area: areaSqm === null ? null : `${formatNumber(areaSqm, areaSqm % 1 ? 1 : 0)} ${strings.sqm}`,
    asking: amount && type === "lease" ? strings.perMonth(amount) : amount,
  };
}
