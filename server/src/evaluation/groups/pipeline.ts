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
import { countWhere } from "../statistics.ts";

const FRESH_UNDER_YEARS = 3;
const AGED_FROM_YEARS = 8;

export const isComing = (hotel: Hotel): boolean => hotel.status === "pipeline" && !hotel.homestay;

const ageOf = (hotel: Hotel, { city }: Area): number | null =>
  hotel.refreshed === null ? null : Math.max(0, city.latest.hotelMonth - hotel.refreshed) / 12;

export function isFresh(hotel: Hotel, area: Area): boolean | null {
  const age = ageOf(hotel, area);
  return age === null ? null : age < FRESH_UNDER_YEARS;
}

/** `figure` if most opening months are known. Without them, nothing could seem to have changed. */
function givenOpenings(area: Area, figure: () => Reading): Reading {
  const dated = countWhere(area.open.hotels, (hotel) => hotel.opened !== null);
  return mostlyKnown(dated, area.open.hotels.length) ? figure() : tooFew(dated);
}

const openYearBefore = (area: Area): Hotel[] =>
  area.lodgings.hotels.filter((hotel) => wasOpenIn(hotel, area.city.latest.hotelMonth - 12));

export const roomsYearBefore = (area: Area, tier?: Tier): Reading =>
  givenOpenings(area, () => {
    const hotels = openYearBefore(area).filter((hotel) => !tier || hotel.tier === tier);
    return sumOf(hotels, roomsOf, area.city.knows.rooms);
  });

function comingRooms({ lodgings, city }: Area, tier?: Tier): Reading {
  if (!city.knows.status) return blank("no_data");
  const coming = lodgings.hotels.filter(
    (hotel) => isComing(hotel) && (!tier || hotel.tier === tier),
  );
  return sumOf(coming, roomsOf, true);
}

function closureRate(area: Area): Reading {
  if (!area.city.knows.closed) return blank("no_data");
  const atStart = openYearBefore(area);
  return measured(
    countWhere(atStart, (hotel) => hotel.status === "closed") / atStart.length,
    atStart.length,
  );
}

export function pipeline(
  area: Area,
  rooms: Reading,
): Readings<"opened_rooms" | "closure_rate" | "supply_growth" | "pipeline_rooms" | "median_age"> {
  const { hotels } = area.open;
  const isNew = (hotel: Hotel): boolean => (hotel.opened ?? 0) > area.city.latest.hotelMonth - 12;
  return {
    opened_rooms: givenOpenings(area, () =>
      sumOf(hotels.filter(isNew), roomsOf, area.city.knows.rooms),
    ),
    closure_rate: closureRate(area),
    supply_growth: premium(rooms, roomsYearBefore(area)),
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
