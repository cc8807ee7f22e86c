import type { Tier } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import { wasOpenIn, type Area } from "../area.ts";
import { freshIn, IN_TIER, ROOMS } from "../attributes.ts";
import {
  measured,
  medianIn,
  mostlyKnown,
  premium,
  ratio,
  sumIn,
  tooFew,
  type Readings,
} from "../readings.ts";
import { roomShare } from "../room-shares.ts";
import type { TierSegment } from "../segment.ts";
import { numberColumn, monthly, flagColumn } from "../sets/columns.ts";
import type { HotelSet } from "../sets/hotel-set.ts";

const AGED_FROM_MONTHS = 8 * 12;

export const isComing = (hotel: Hotel): boolean => hotel.status === "pipeline" && !hotel.homestay;

const COMING = flagColumn(isComing);
const CLOSED = flagColumn((hotel) => hotel.status === "closed");
const DATED = flagColumn((hotel) => hotel.opened !== null);
const openIn = monthly((month) => flagColumn((hotel) => wasOpenIn(hotel, month)));
const openedAfter = monthly((month) => flagColumn((hotel) => (hotel.opened ?? 0) > month));
const agedIn = monthly((month) =>
  flagColumn(({ refreshed }) =>
    refreshed === null ? null : month - refreshed >= AGED_FROM_MONTHS,
  ),
);
const yearsOldIn = monthly((month) =>
  numberColumn(({ refreshed }) =>
    refreshed === null ? null : Math.max(0, month - refreshed) / 12,
  ),
);

/** Supply a year ago. Without opening months, nothing would seem to have changed since. */
export interface PastSupply {
  hotels: HotelSet;
  /** Set if too few opening months are known. */
  unknown: Reading | null;
}

export function supplyYearBefore({ open, others, city }: Area): PastSupply {
  const dated = open.where(DATED).size;
  return {
    hotels: open.plus(others).where(openIn(city.latest.hotelMonth - 12)),
    unknown: mostlyKnown(dated, open.size) ? null : tooFew(dated),
  };
}

const ofTier = (hotels: HotelSet, tier?: Tier): HotelSet =>
  tier ? hotels.where(IN_TIER[tier]) : hotels;

export const pastRooms = ({ hotels, unknown }: PastSupply, tier?: Tier): Reading =>
  unknown ?? sumIn(ofTier(hotels, tier), ROOMS, false);

const comingRooms = ({ others, city }: Area, tier?: Tier): Reading =>
  city.knows.status ? sumIn(ofTier(others.where(COMING), tier), ROOMS, true) : blank("no_data");

const closureRate = ({ city }: Area, atStart: HotelSet): Reading =>
  city.knows.closed
    ? measured(atStart.where(CLOSED).size / atStart.size, atStart.size)
    : blank("no_data");

export function pipeline(
  area: Area,
  rooms: Reading,
  past: PastSupply,
): Readings<"opened_rooms" | "closure_rate" | "supply_growth" | "pipeline_rooms" | "median_age"> {
  const { open, city } = area;
  const { hotelMonth } = city.latest;
  return {
    opened_rooms:
      past.unknown ?? sumIn(open.where(openedAfter(hotelMonth - 12)), ROOMS, city.knows.rooms),
    closure_rate: closureRate(area, past.hotels),
    supply_growth: premium(rooms, pastRooms(past)),
    pipeline_rooms: comingRooms(area),
    median_age: medianIn(open, yearsOldIn(hotelMonth)),
  };
}

export function tierPipeline(
  { area, tier, hotels }: TierSegment,
  rooms: Reading,
): Readings<"tier_pipeline" | "aged_share" | "fresh_share"> {
  const { hotelMonth } = area.city.latest;
  return {
    tier_pipeline: ratio(comingRooms(area, tier), rooms),
    aged_share: roomShare(hotels, agedIn(hotelMonth)),
    fresh_share: roomShare(hotels, freshIn(hotelMonth)),
  };
}
