import { blank, RIVAL_COUNT, type Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import type { HotelList } from "../area.ts";
import { ROOMS } from "../attributes.ts";
import {
  allOf,
  counted,
  measured,
  medianOf,
  mostlyKnown,
  sumIn,
  summed,
  tooFew,
  type Readings,
} from "../readings.ts";
import { roomShare } from "../room-shares.ts";
import type { TierSegment } from "../segment.ts";
import { numberColumn, flagColumn } from "../sets/columns.ts";

const WEAK_UNDER_RATING = 4.5;
const WEAK = flagColumn(({ rating }) => (rating === null ? null : rating < WEAK_UNDER_RATING));
const YEAR_REVIEWS = numberColumn((hotel) => hotel.yearReviews);
const NEED_A_PIN = [
  "rival_km",
  "rivals_1km",
  "rival_pressure",
  "comp_price",
  "comp_rating",
] as const;

function rivals(
  { area, tier, hotels }: TierSegment,
  sorted: HotelList,
): Readings<(typeof NEED_A_PIN)[number]> {
  const nearest: Hotel[] = [];
  const pressure = { total: 0, known: 0 };
  let [firstKm, within1Km] = [0, 0];
  for (let at = 0; at < sorted.hotels.length; at++) {
    const hotel = sorted.hotels[at];
    if (hotel.tier !== tier) continue;
    const km = sorted.km[at];
    if (nearest.length === 0) firstKm = km;
    if (nearest.length < RIVAL_COUNT) nearest.push(hotel);
    if (km <= 1) within1Km++;
    if (hotel.rooms === null) continue;
    pressure.total += hotel.rooms * Math.exp(-km);
    pressure.known++;
  }
  return {
    rival_km: hotels.size > 0 ? measured(firstKm, hotels.size) : blank("not_applicable"),
    rivals_1km: counted(within1Km),
    rival_pressure: summed(pressure, hotels.size, area.city.knows.rooms),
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
