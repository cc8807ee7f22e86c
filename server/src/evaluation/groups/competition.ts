import { blank, RIVAL_COUNT, type Reading } from "@hotel-invest/common/report";
import {
  allOf,
  counted,
  measured,
  medianOf,
  mostlyKnown,
  sumOf,
  tooFew,
  type Readings,
} from "../readings.ts";
import { roomShare, roomsOf } from "../room-shares.ts";
import type { TierSegment } from "../segment.ts";
import { countWhere, sumBy } from "../../statistics.ts";

const WEAK_UNDER_RATING = 4.5;
const NEED_A_PIN = [
  "rival_km",
  "rivals_1km",
  "rival_pressure",
  "comp_price",
  "comp_rating",
] as const;

/** The segment is sorted nearest first. */
function rivals({ area, hotels, km }: TierSegment): Readings<(typeof NEED_A_PIN)[number]> {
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
  const reviewed = hotels.filter((hotel) => hotel.yearReviews !== null && hotel.rooms !== null);
  if (reviewed.length === 0) return blank("no_data");
  if (area.city.reviewMonths < 12) return blank("short_history", reviewed.length);
  const reviews = sumBy(reviewed, (hotel) => hotel.yearReviews ?? 0);
  return measured(
    reviews / sumBy(reviewed, (hotel) => hotel.rooms ?? 0),
    reviewed.length,
    hotels.length,
  );
}

/** `tiered` is how many of the area's hotels have any tier. */
export function competition(
  segment: TierSegment,
  tiered: number,
): Readings<(typeof NEED_A_PIN)[number] | "tier_rooms" | "weak_share" | "review_pace"> {
  const { area, hotels } = segment;
  // Where many hotels have no tier, finding few rivals proves nothing.
  const unsure = !mostlyKnown(tiered, area.open.hotels.length) && tooFew(tiered);
  const withheld = area.circle ? unsure : blank("not_applicable");
  return {
    tier_rooms: unsure || sumOf(hotels, roomsOf, area.city.knows.rooms),
    ...(withheld ? allOf(NEED_A_PIN, withheld) : rivals(segment)),
    weak_share: roomShare(hotels, ({ rating }) =>
      rating === null ? null : rating < WEAK_UNDER_RATING,
    ),
    review_pace: reviewPace(segment),
  };
}
