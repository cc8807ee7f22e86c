/** Shares of supply. They weigh hotels by their rooms where most rooms are known, else count hotels. */
import type { Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../market/snapshot/snapshot.ts";
import { measured, mostlyKnown, partOf, sharesOf, tooFew } from "./readings.ts";
import { addTo, countWhere, sum } from "./statistics.ts";

export const roomsOf = (hotel: Hotel): number | null => hotel.rooms;

export const roomsMostlyKnown = (hotels: Hotel[]): boolean =>
  mostlyKnown(
    countWhere(hotels, (hotel) => hotel.rooms !== null),
    hotels.length,
  );

/** Each key's share among the hotels that `classify` can place. `keys` come first, also if empty. */
export function roomMix(
  hotels: Hotel[],
  keys: readonly string[],
  classify: (hotel: Hotel, at: number) => string | null,
  byRooms = roomsMostlyKnown(hotels),
): Reading {
  const totals = new Map(keys.map((key) => [key, 0]));
  let known = 0;
  for (let at = 0; at < hotels.length; at++) {
    const key = classify(hotels[at], at);
    const weight = byRooms ? hotels[at].rooms : 1;
    if (key === null || weight === null) continue;
    addTo(totals, key, weight);
    known++;
  }
  const whole = sum([...totals.values()]);
  if (whole === 0) return tooFew(0);
  const mix = measured(sharesOf([...totals], whole), known, hotels.length);
  return byRooms ? mix : { ...mix, note: "by_hotels" };
}

export function roomShare(hotels: Hotel[], test: (hotel: Hotel) => boolean | null): Reading {
  const mix = roomMix(hotels, [], (hotel) => {
    const passes = test(hotel);
    return passes === null ? null : passes ? "yes" : "no";
  });
  return partOf(mix, "yes");
}
