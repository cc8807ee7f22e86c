import { formatYuan, type Wording } from "@hotel-invest/common";
import {
  LISTING_STATUS_NAMES,
  LISTING_TYPE_NAMES,
  type Listing,
} from "@hotel-invest/common/listings";
import type { Fact } from "../review/ItemSummary.tsx";

const yuan = (cents: number | null): string | null => (cents === null ? null : formatYuan(cents));

export function listingFacts(listing: Listing, say: (wording: Wording) => string): Fact[] {
  const { cityName, districtName, address, lat, lng } = listing;
  return [
    [{ en: "Type", zh: "类型" }, say(LISTING_TYPE_NAMES[listing.type])],
    [{ en: "Price", zh: "转让价" }, yuan(listing.priceCents)],
    [{ en: "Monthly rent", zh: "月租金" }, yuan(listing.monthlyRentCents)],
    [{ en: "Rooms", zh: "客房数" }, listing.rooms],
    [{ en: "Area (m²)", zh: "面积（m²）" }, listing.areaSqm],
    [{ en: "Lease left (months)", zh: "剩余租期（月）" }, listing.leaseRemainingMonths],
    [{ en: "Address", zh: "地址" }, address],
    [
      { en: "Pin", zh: "标注位置" },
      [cityName, districtName, lat?.toFixed(5), lng?.toFixed(5)].join(" "),
    ],
    [{ en: "Status", zh: "状态" }, say(LISTING_STATUS_NAMES[listing.status])],
  ];
}
