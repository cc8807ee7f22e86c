/** Chooses what a circle, district or city holds. */
import { distanceKm, type Month, type Point } from "@hotel-invest/common";
import type { Circle } from "@hotel-invest/common/report";
import type { Found, Located } from "../market/snapshot/point-index.ts";
import type { Block, CitySnapshot, Hotel } from "../market/snapshot/snapshot.ts";
import { HotelSet } from "./sets/hotel-set.ts";

/** Hotels and, side by side, their distances from the pin. */
export interface HotelList {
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
  /** Open, and no homestays. */
  open: HotelSet;
  /** The open hotels again with their distances, for each of `snapshots`. Empty for a whole city. */
  found: Found<Hotel>[];
  /** Homestays, and hotels that are coming or closed. */
  others: HotelSet;
  blocks: Block[];
}

/** A hotel with no opening month counts as long open; one closed at an unknown time, as long gone. */
export function wasOpenIn(
  hotel: Pick<Hotel, "homestay" | "status" | "opened" | "closed">,
  month: Month,
): boolean {
  if (hotel.homestay || hotel.status === "pipeline" || (hotel.opened ?? 0) > month) return false;
  return hotel.status === "open" || (hotel.closed ?? 0) > month;
}

// Many times as fast as `flat`.
const joined = <Item>(lists: Item[][]): Item[] => ([] as Item[]).concat(...lists);

const MICROMETRES_PER_KM = 1e9;

/** Each key is a distance and then a position: bare numbers sort many times as fast as by a callback. */
function positionsByDistance(km: number[]): number[] {
  const { length } = km;
  const keys = new Float64Array(
    km.map((distance, at) => Math.round(distance * MICROMETRES_PER_KM) * length + at),
  ).sort();
  return km.map((_, at) => (keys[at] % length) | 0);
}

export function nearestFirst(found: Found<Hotel>[]): HotelList {
  const hotels = joined(found.map(({ among, rows }) => rows.map((row) => among[row])));
  const km = joined(found.map((part) => part.km));
  const order = positionsByDistance(km);
  return { hotels: order.map((at) => hotels[at]), km: order.map((at) => km[at]) };
}

/** Whole blocks only: those centred in the circle whose members all lie within twice its radius. */
export function blocksInCircle(snapshots: CitySnapshot[], circle: Circle): Block[] {
  const reach = 2 * circle.radiusKm;
  return joined(snapshots.map(({ blocks }) => blocks.within(circle, circle.radiusKm))).filter(
    (block) =>
      // Most blocks are so compact that their spread settles it.
      block.spreadKm <= circle.radiusKm ||
      block.members.every((member) => !member || distanceKm(circle, member) <= reach),
  );
}

export const blocksInDistrict = (city: CitySnapshot, districtCode: string): Block[] =>
  city.blocks.items.filter((block) => block.districtCode === districtCode);

/** The hotels of each city's `list` that are within `km` of the pin. */
export const hotelsWithin = (
  snapshots: CitySnapshot[],
  list: "hotels" | "others",
  pin: Point,
  km: number,
): Found<Hotel>[] => snapshots.map((snapshot) => snapshot[list].around(pin, km));

/** `snapshots` includes `city`. */
export function circleArea(city: CitySnapshot, snapshots: CitySnapshot[], circle: Circle): Area {
  const found = hotelsWithin(snapshots, "hotels", circle, circle.radiusKm);
  return {
    city,
    snapshots,
    circle,
    open: HotelSet.of(found),
    found,
    others: HotelSet.of(hotelsWithin(snapshots, "others", circle, circle.radiusKm)),
    blocks: blocksInCircle(snapshots, circle),
  };
}

const everyOne = ({ items }: Located<Hotel>): HotelSet =>
  HotelSet.of([{ among: items, rows: [...items.keys()] }]);

export const cityArea = (city: CitySnapshot): Area => ({
  city,
  snapshots: [city],
  circle: null,
  open: everyOne(city.hotels),
  found: [],
  others: everyOne(city.others),
  blocks: city.blocks.items,
});

/** What the area holds of the places or cells that `pick` takes from each city. */
export function itemsIn<Item extends Point>(
  { snapshots, circle }: Area,
  pick: (snapshot: CitySnapshot) => Located<Item> | undefined,
): Item[] {
  const parts = snapshots.map(pick).map((located) => {
    if (!located) return [];
    return circle ? located.within(circle, circle.radiusKm) : located.items;
  });
  return joined(parts);
}
