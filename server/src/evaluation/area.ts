/** Chooses what a circle, district or city holds. */
import { distanceKm, type Month, type Point } from "@hotel-invest/common";
import type { Circle } from "@hotel-invest/common/report";
import type { Found, Located } from "../market/snapshot/point-index.ts";
import type { Block, CitySnapshot, Hotel } from "../market/snapshot/snapshot.ts";
import { selectRows, type Selection } from "./selection.ts";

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
  /** Open, and no homestays. */
  open: HotelSet;
  /** The open hotels again, as the price index wants them. */
  selection: Selection;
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

export function subset({ hotels, km }: HotelSet, keep: (hotel: Hotel) => boolean): HotelSet {
  const kept: HotelSet = { hotels: [], km: [] };
  for (let at = 0; at < hotels.length; at++) {
    if (!keep(hotels[at])) continue;
    kept.hotels.push(hotels[at]);
    if (km.length > 0) kept.km.push(km[at]);
  }
  return kept;
}

export function nearestFirst({ hotels, km }: HotelSet): HotelSet {
  // Distance and position packed in one number, because only a sort with no comparator is quick.
  const keys = new Float64Array(km.length);
  for (let at = 0; at < km.length; at++) keys[at] = Math.round(km[at] * 1e8) * km.length + at;
  keys.sort();
  const sorted: HotelSet = { hotels: [], km: [] };
  for (let rank = 0; rank < keys.length; rank++) {
    const at = keys[rank] - Math.floor(keys[rank] / km.length) * km.length;
    sorted.hotels.push(hotels[at]);
    sorted.km.push(km[at]);
  }
  return sorted;
}

/** Whole blocks only: those centred in the circle whose members all lie within twice its radius. */
export function blocksInCircle(snapshots: CitySnapshot[], circle: Circle): Block[] {
  const reach = 2 * circle.radiusKm;
  return ([] as Block[])
    .concat(...snapshots.map(({ blocks }) => blocks.within(circle, circle.radiusKm)))
    .filter(
      (block) =>
        // Most blocks are so compact that their spread settles it.
        block.spreadKm <= circle.radiusKm ||
        block.members.every((member) => !member || distanceKm(circle, member) <= reach),
    );
}

export const blocksInDistrict = (city: CitySnapshot, districtCode: string): Block[] =>
  city.blocks.items.filter((block) => block.districtCode === districtCode);

function joined(parts: Found<Hotel>[]): HotelSet {
  if (parts.length === 1) return { hotels: parts[0].items, km: parts[0].km };
  return {
    hotels: ([] as Hotel[]).concat(...parts.map(({ items }) => items)),
    km: ([] as number[]).concat(...parts.map(({ km }) => km)),
  };
}

const foundIn = (cities: Located<Hotel>[], circle: Circle): Found<Hotel>[] =>
  cities.map((city) => city.around(circle, circle.radiusKm)).filter(({ rows }) => rows.length > 0);

/** `snapshots` includes `city`. */
export function circleArea(city: CitySnapshot, snapshots: CitySnapshot[], circle: Circle): Area {
  const open = foundIn(
    snapshots.map(({ hotels }) => hotels),
    circle,
  );
  return {
    city,
    snapshots,
    circle,
    open: joined(open),
    selection: open.map(({ items, rows }) => selectRows(items[0].prices.index, rows)),
    others: joined(
      foundIn(
        snapshots.map(({ others }) => others),
        circle,
      ),
    ),
    blocks: blocksInCircle(snapshots, circle),
  };
}

export const cityArea = (city: CitySnapshot): Area => ({
  city,
  snapshots: [city],
  circle: null,
  open: { hotels: city.hotels.items, km: [] },
  selection: city.hotels.items
    .slice(0, 1)
    .map(({ prices }) => selectRows(prices.index, Int32Array.from(city.hotels.items.keys()))),
  others: { hotels: city.others.items, km: [] },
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
  return ([] as Item[]).concat(...parts);
}
