/** Shares of supply. They weigh hotels by their rooms where most rooms are known, else count hotels. */
import type { Reading, Series } from "@hotel-invest/common/report";
import { sumBy } from "../statistics.ts";
import { ROOMS } from "./attributes.ts";
import { measured, mostlyKnown, partOf, tooFew } from "./readings.ts";
import type { CategoryColumn, FlagColumn } from "./sets/columns.ts";
import type { HotelSet, Sum } from "./sets/hotel-set.ts";

const roomsMostlyKnown = (hotels: HotelSet): boolean =>
  mostlyKnown(hotels.whereKnown(ROOMS).size, hotels.size);

const weigh = (hotels: HotelSet, byRooms: boolean): Sum =>
  byRooms ? hotels.sum(ROOMS) : { total: hotels.size, known: hotels.size };

function shareReading(
  value: number | Series,
  whole: Sum,
  all: HotelSet,
  byRooms: boolean,
): Reading {
  if (whole.total === 0) return tooFew(0);
  const reading = measured(value, whole.known, all.size);
  return byRooms ? reading : { ...reading, note: "by_hotels" };
}

/** Each part's share of all the parts together, which need not cover `all`. */
export function roomMix(
  all: HotelSet,
  parts: [key: string, hotels: HotelSet][],
  byRooms = roomsMostlyKnown(all),
): Reading {
  const sums = parts.map(([, hotels]) => weigh(hotels, byRooms));
  const whole = { total: sumBy(sums, (sum) => sum.total), known: sumBy(sums, (sum) => sum.known) };
  const shares = parts.map(([key], at) => ({ key, value: sums[at].total / whole.total }));
  return shareReading(shares, whole, all, byRooms);
}

export function roomShare(hotels: HotelSet, column: FlagColumn): Reading {
  const sides = roomMix(hotels, [
    ["yes", hotels.where(column)],
    ["no", hotels.whereNot(column)],
  ]);
  return partOf(sides, "yes");
}

/** The largest group's share of all the hotels, grouped or not. */
export function topShare(hotels: HotelSet, column: CategoryColumn): Reading {
  const byRooms = roomsMostlyKnown(hotels);
  const whole = weigh(hotels, byRooms);
  let top = 0;
  for (const total of hotels.totalsBy(column, byRooms ? ROOMS : undefined).values())
    top = Math.max(top, total);
  return shareReading(top / whole.total, whole, hotels, byRooms);
}
