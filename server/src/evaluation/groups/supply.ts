import { TIERS } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import type { Area } from "../area.ts";
import {
  counted,
  derived,
  estimatedIf,
  measured,
  medianOf,
  sumOf,
  type Readings,
} from "../readings.ts";
import { roomMix, roomShare, roomsOf } from "../room-shares.ts";
import { countWhere } from "../../statistics.ts";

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

const INDEPENDENT = "";
const RINGS = ["0-1", "1-2", "2-3", "3-4", "4-5"];

export const tierIsEstimated = (hotel: Hotel): boolean =>
  hotel.tier !== null && hotel.tierOrigin !== "stated";

export const tierMix = (hotels: Hotel[], byRooms?: boolean): Reading =>
  estimatedIf(
    hotels.some(tierIsEstimated),
    roomMix(hotels, TIERS, (hotel) => hotel.tierRank, byRooms),
  );

function topGroup(hotels: Hotel[]): Reading {
  const owners = hotels.map((hotel) => hotel.group ?? hotel.brand ?? INDEPENDENT);
  const keys = [...new Set(owners)];
  const positions = new Map(keys.map((key, position) => [key, position]));
  const mix = roomMix(hotels, keys, (_, at) => positions.get(owners[at]) ?? -1);
  if (!Array.isArray(mix.value)) return mix;
  const groups = mix.value.filter(({ key }) => key !== INDEPENDENT);
  return { ...mix, value: groups.reduce((top, { value }) => Math.max(top, value), 0) };
}

function ringMix({ circle, open }: Area): Reading {
  if (!circle) return blank("not_applicable");
  const rings = RINGS.slice(0, circle.radiusKm);
  // Like the circle itself, each ring includes its outer edge.
  const ringAt = (km: number): number => Math.min(rings.length, Math.max(1, Math.ceil(km))) - 1;
  return roomMix(open.hotels, rings, (_, at) => ringAt(open.km[at]));
}

export function supply(area: Area, areaKm2: number): Readings<Id> {
  const { hotels } = area.open;
  const { knows } = area.city;
  const rooms = sumOf(hotels, roomsOf, knows.rooms);
  const brands = new Set(hotels.map((hotel) => hotel.brand));
  brands.delete(null);
  const brandsGuessed = hotels.some((hotel) => hotel.brandEstimated);
  const homestays = countWhere(
    area.others.hotels,
    (hotel) => hotel.homestay && hotel.status === "open",
  );
  return {
    hotel_count: counted(hotels.length),
    room_count: rooms,
    room_density: derived([rooms], (count) => count / areaKm2),
    median_size: medianOf(hotels, roomsOf),
    tier_mix: tierMix(hotels),
    chain_rate: estimatedIf(
      brandsGuessed,
      roomShare(hotels, (hotel) => hotel.brand !== null),
    ),
    brand_count: estimatedIf(brandsGuessed, measured(brands.size, hotels.length)),
    top_group: estimatedIf(brandsGuessed, topGroup(hotels)),
    rating_median: medianOf(hotels, (hotel) => hotel.rating),
    homestays: knows.kind ? counted(homestays) : blank("no_data"),
    ring_mix: ringMix(area),
  };
}
