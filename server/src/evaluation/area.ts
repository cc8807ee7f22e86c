/** Chooses what a circle, district or city holds. */
import { distanceKm, type Month, type Point } from "@hotel-invest/common";
import type { Circle } from "@hotel-invest/common/report";
import type { Located } from "../market/snapshot/point-index.ts";
import type { Block, CitySnapshot, Hotel } from "../market/snapshot/snapshot.ts";

/** Hotels and, side by side, their distances from the pin. A city has no distances. */
export interface HotelSet {
  hotels: Hotel[];
  km: number[];
}

export interface Area {
  /** The pin's city, which sets the time windows. */
  city: CitySnapshot;
  /** Every city that the area touches. */
  snapshots: CitySnapshot[];
  /** Null for a whole city. */
  circle: Circle | null;
  /** Of any kind and status. */
  lodgings: HotelSet;
  /** Open, and no homestays. */
  open: HotelSet;
  blocks: Block[];
}

const isOpenHotel = (hotel: Hotel): boolean => hotel.status === "open" && !hotel.homestay;

/** A hotel with no opening month counts as long open; one closed at an unknown time, as long gone. */
export function wasOpenIn(
  hotel: Pick<Hotel, "homestay" | "status" | "opened" | "closed">,
  month: Month,
): boolean {
  if (hotel.homestay || hotel.status === "pipeline" || (hotel.opened ?? 0) > month) return false;
  return hotel.status === "open" || (hotel.closed ?? 0) > month;
}

export function subset({ hotels, km }: HotelSet, keep: (hotel: Hotel) => boolean): HotelSet {
  const kept: HotelSet = { hotels: [], km: [] };
  for (let at = 0; at < hotels.length; at++) {
    if (!keep(hotels[at])) continue;
    kept.hotels.push(hotels[at]);
    if (km.length > 0) kept.km.push(km[at]);
  }
  return kept;
}

export function nearestFirst(set: HotelSet): HotelSet {
  if (set.km.length === 0) return set;
  const order = set.km.map((_, at) => at).sort((a, b) => set.km[a] - set.km[b]);
  return { hotels: order.map((at) => set.hotels[at]), km: order.map((at) => set.km[at]) };
}

/** Whole blocks only: those centred in the circle whose members all lie within twice its radius. */
export function blocksInCircle(snapshots: CitySnapshot[], circle: Circle): Block[] {
  const reach = 2 * circle.radiusKm;
  return snapshots
    .flatMap(({ blocks }) => blocks.within(circle, circle.radiusKm))
    .filter(
      (block) =>
        // Most blocks are so compact that their spread settles it.
        block.spreadKm <= circle.radiusKm ||
        block.members.every((member) => !member || distanceKm(circle, member) <= reach),
    );
}

export const blocksInDistrict = (city: CitySnapshot, districtCode: string): Block[] =>
  city.blocks.items.filter((block) => block.districtCode === districtCode);

function lodgingsInCircle(snapshots: CitySnapshot[], circle: Circle): HotelSet {
  let found: HotelSet = { hotels: [], km: [] };
  for (const { hotels } of snapshots) {
    const rows = hotels.index.rowsWithin(circle, circle.radiusKm);
    found = {
      hotels: found.hotels.concat(rows.map((row) => hotels.items[row])),
      km: found.km.concat(hotels.index.distancesKm(circle, rows)),
    };
  }
  return found;
}

export function circleArea(city: CitySnapshot, snapshots: CitySnapshot[], circle: Circle): Area {
  const lodgings = lodgingsInCircle(snapshots, circle);
  const open = subset(lodgings, isOpenHotel);
  return { city, snapshots, circle, lodgings, open, blocks: blocksInCircle(snapshots, circle) };
}

export function cityArea(city: CitySnapshot): Area {
  const lodgings = { hotels: city.hotels.items, km: [] };
  const open = subset(lodgings, isOpenHotel);
  return { city, snapshots: [city], circle: null, lodgings, open, blocks: city.blocks.items };
}

/** What the area holds of the places or cells that `pick` takes from each city. */
export function itemsIn<Item extends Point>(
  { snapshots, circle }: Area,
  pick: (snapshot: CitySnapshot) => Located<Item> | undefined,
): Item[] {
  const parts = snapshots.map(pick).map((located) => {
    if (!located) return [];
    return circle ? located.within(circle, circle.radiusKm) : located.items;
  });
  return ([] as Item[]).concat(...parts);
}
