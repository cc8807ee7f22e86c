import type { Tier } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import { wasOpenIn, type Area } from "../area.ts";
import {
  measured,
  medianOf,
  mostlyKnown,
  premium,
  ratio,
  sumOf,
  tooFew,
  type Readings,
} from "../readings.ts";
import { roomShare, roomsOf } from "../room-shares.ts";
import type { TierSegment } from "../segment.ts";
import { countWhere } from "../../statistics.ts";

const FRESH_UNDER_YEARS = 3;
const AGED_FROM_YEARS = 8;

export const isComing = (hotel: Hotel): boolean => hotel.status === "pipeline" && !hotel.homestay;

const ageOf = (hotel: Hotel, { city }: Area): number | null =>
  hotel.refreshed === null ? null : Math.max(0, city.latest.hotelMonth - hotel.refreshed) / 12;

export function isFresh(hotel: Hotel, area: Area): boolean | null {
  const age = ageOf(hotel, area);
  return age === null ? null : age < FRESH_UNDER_YEARS;
}

/** Supply a year ago. Without opening months, nothing would seem to have changed since. */
export interface PastSupply {
  hotels: Hotel[];
  /** Set if too few opening months are known. */
  unknown: Reading | null;
}

export function supplyYearBefore({ open, others, city }: Area): PastSupply {
  const month = city.latest.hotelMonth - 12;
  const dated = countWhere(open.hotels, (hotel) => hotel.opened !== null);
  return {
    hotels: open.hotels.concat(others.hotels).filter((hotel) => wasOpenIn(hotel, month)),
    unknown: mostlyKnown(dated, open.hotels.length) ? null : tooFew(dated),
  };
}

export const pastRooms = ({ hotels, unknown }: PastSupply, tier?: Tier): Reading =>
  unknown ?? sumOf(tier ? hotels.filter((hotel) => hotel.tier === tier) : hotels, roomsOf, false);

function comingRooms({ others, city }: Area, tier?: Tier): Reading {
  if (!city.knows.status) return blank("no_data");
  const coming = others.hotels.filter((hotel) => isComing(hotel) && (!tier || hotel.tier === tier));
  return sumOf(coming, roomsOf, true);
}

function closureRate(area: Area, atStart: Hotel[]): Reading {
  if (!area.city.knows.closed) return blank("no_data");
  return measured(
    countWhere(atStart, (hotel) => hotel.status === "closed") / atStart.length,
    atStart.length,
  );
}

export function pipeline(
  area: Area,
  rooms: Reading,
  past: PastSupply,
): Readings<"opened_rooms" | "closure_rate" | "supply_growth" | "pipeline_rooms" | "median_age"> {
  const { hotels } = area.open;
  const isNew = (hotel: Hotel): boolean => (hotel.opened ?? 0) > area.city.latest.hotelMonth - 12;
  return {
    opened_rooms: past.unknown ?? sumOf(hotels.filter(isNew), roomsOf, area.city.knows.rooms),
    closure_rate: closureRate(area, past.hotels),
    supply_growth: premium(rooms, pastRooms(past)),
    pipeline_rooms: comingRooms(area),
    median_age: medianOf(hotels, (hotel) => ageOf(hotel, area)),
  };
}

export function tierPipeline(
  { area, tier, hotels }: TierSegment,
  rooms: Reading,
): Readings<"tier_pipeline" | "aged_share" | "fresh_share"> {
  return {
    tier_pipeline: ratio(comingRooms(area, tier), rooms),
    aged_share: roomShare(hotels, (hotel) => {
      const age = ageOf(hotel, area);
      return age === null ? null : age >= AGED_FROM_YEARS;
    }),
    fresh_share: roomShare(hotels, (hotel) => isFresh(hotel, area)),
  };
}
