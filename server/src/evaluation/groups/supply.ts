import { TIERS } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import { rowsWithin } from "../../market/snapshot/point-index.ts";
import type { Area } from "../area.ts";
import { BRANDED, IN_TIER, ROOMS, TIER_ESTIMATED } from "../attributes.ts";
import {
  counted,
  derived,
  estimatedIf,
  measured,
  medianIn,
  sumIn,
  type Readings,
} from "../readings.ts";
import { roomMix, roomShare, topShare } from "../room-shares.ts";
import { numberColumn, categoryColumn, flagColumn } from "../sets/columns.ts";
import { HotelSet } from "../sets/hotel-set.ts";

type Id =
  | "hotel_count"
  | "room_count"
  | "room_density"
  | "median_size"
  | "tier_mix"
  | "chain_rate"
  | "brand_count"
  | "top_group"
  | "rating_median"
  | "homestays"
  | "ring_mix";

const RATING = numberColumn((hotel) => hotel.rating);
const BRAND = categoryColumn((hotel) => hotel.brand);
const OWNER = categoryColumn((hotel) => hotel.group ?? hotel.brand);
const BRAND_ESTIMATED = flagColumn((hotel) => hotel.brandEstimated);
const OPEN_HOMESTAY = flagColumn((hotel) => hotel.homestay && hotel.status === "open");

export const tierMix = (hotels: HotelSet, byRooms?: boolean): Reading =>
  estimatedIf(
    hotels.where(TIER_ESTIMATED).size > 0,
    roomMix(
      hotels,
      TIERS.map((tier) => [tier, hotels.where(IN_TIER[tier])]),
      byRooms,
    ),
  );

function ringMix({ found, circle, open }: Area): Reading {
  if (!circle) return blank("not_applicable");
  const discs = Array.from({ length: circle.radiusKm }, (_, km) =>
    km + 1 === circle.radiusKm
      ? open
      : HotelSet.of(found.map((part) => ({ among: part.among, rows: rowsWithin(part, km + 1) }))),
  );
  return roomMix(
    open,
    discs.map((disc, km) => [`${km}-${km + 1}`, km === 0 ? disc : disc.minus(discs[km - 1])]),
  );
}

export function supply(area: Area, areaKm2: number): Readings<Id> {
  const { open, others } = area;
  const { knows } = area.city;
  const rooms = sumIn(open, ROOMS, knows.rooms);
  const brandsGuessed = open.where(BRAND_ESTIMATED).size > 0;
  return {
    hotel_count: counted(open.size),
    room_count: rooms,
    room_density: derived([rooms], (count) => count / areaKm2),
    median_size: medianIn(open, ROOMS),
    tier_mix: tierMix(open),
    chain_rate: estimatedIf(brandsGuessed, roomShare(open, BRANDED)),
    brand_count: estimatedIf(brandsGuessed, measured(open.totalsBy(BRAND).size, open.size)),
    top_group: estimatedIf(brandsGuessed, topShare(open, OWNER)),
    rating_median: medianIn(open, RATING),
    homestays: knows.kind ? counted(others.where(OPEN_HOMESTAY).size) : blank("no_data"),
    ring_mix: ringMix(area),
  };
}
