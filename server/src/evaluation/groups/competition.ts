import { blank, RIVAL_COUNT, type Reading } from "@hotel-invest/common/report";
import { countWhere } from "../../statistics.ts";
import { subset, type HotelList } from "../area.ts";
import { ROOMS } from "../attributes.ts";
import {
  allOf,
  counted,
  measured,
  medianOf,
  mostlyKnown,
  sumIn,
  sumOf,
  tooFew,
  type Readings,
} from "../readings.ts";
import { roomShare } from "../room-shares.ts";
import type { TierSegment } from "../segment.ts";
import { gauge, trait } from "../sets/columns.ts";

const WEAK_UNDER_RATING = 4.5;
const WEAK = trait(({ rating }) => (rating === null ? null : rating < WEAK_UNDER_RATING));
const YEAR_REVIEWS = gauge([1, 10_000], (hotel) => hotel.yearReviews);
const NEED_A_PIN = [
  "rival_km",
  "rivals_1km",
  "rival_pressure",
  "comp_price",
  "comp_rating",
] as const;

function rivals(
  { area, tier }: TierSegment,
  sorted: HotelList,
): Readings<(typeof NEED_A_PIN)[number]> {
  const { hotels, km } = subset(sorted, (hotel) => hotel.tier === tier);
  const nearest = hotels.slice(0, RIVAL_COUNT);
  return {
    rival_km: hotels.length > 0 ? measured(km[0], hotels.length) : blank("not_applicable"),
    rivals_1km: counted(countWhere(km, (distance) => distance <= 1)),
    rival_pressure: sumOf(
      hotels,
      ({ rooms }, at) => (rooms === null ? null : rooms * Math.exp(-km[at])),
      area.city.knows.rooms,
    ),
    comp_price: medianOf(nearest, (hotel) => hotel.price),
    comp_rating: medianOf(nearest, (hotel) => hotel.rating),
  };
}

function reviewPace({ area, hotels }: TierSegment): Reading {
  const reviewed = hotels.whereKnown(YEAR_REVIEWS).whereKnown(ROOMS);
  if (reviewed.size === 0) return blank("no_data");
  if (area.city.reviewMonths < 12) return blank("short_history", reviewed.size);
  const pace = reviewed.sum(YEAR_REVIEWS).total / reviewed.sum(ROOMS).total;
  return measured(pace, reviewed.size, hotels.size);
}

/** `sorted` is the area's hotels, nearest first, and `tiered` is how many of them have any tier. */
export function competition(
  segment: TierSegment,
  sorted: HotelList,
  tiered: number,
): Readings<(typeof NEED_A_PIN)[number] | "tier_rooms" | "weak_share" | "review_pace"> {
  const { area, hotels } = segment;
  // Where many hotels have no tier, finding few rivals proves nothing.
  const unsure = !mostlyKnown(tiered, area.open.size) && tooFew(tiered);
  const withheld = area.circle ? unsure : blank("not_applicable");
  return {
    tier_rooms: unsure || sumIn(hotels, ROOMS, area.city.knows.rooms),
    ...(withheld ? allOf(NEED_A_PIN, withheld) : rivals(segment, sorted)),
    weak_share: roomShare(hotels, WEAK),
    review_pace: reviewPace(segment),
  };
}
