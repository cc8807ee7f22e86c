/** Shares of supply. They weigh hotels by their rooms where most rooms are known, else count hotels. */
import type { Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../market/snapshot/snapshot.ts";
import { measured, mostlyKnown, partOf, tooFew } from "./readings.ts";
import { sum } from "../statistics.ts";

export const roomsOf = (hotel: Hotel): number | null => hotel.rooms;

function roomsMostlyKnown(hotels: Hotel[]): boolean {
  let known = 0;
  for (let at = 0; at < hotels.length; at++) if (hotels[at].rooms !== null) known++;
  return mostlyKnown(known, hotels.length);
}

/** Each key's share among the hotels that `classify` gives a position in `keys`, and not -1. */
export function roomMix(
  hotels: Hotel[],
  keys: readonly string[],
  classify: (hotel: Hotel, at: number) => number,
  byRooms = roomsMostlyKnown(hotels),
): Reading {
  const totals = keys.map(() => 0);
  let known = 0;
  for (let at = 0; at < hotels.length; at++) {
    const position = classify(hotels[at], at);
    const weight = byRooms ? hotels[at].rooms : 1;
    if (position < 0 || weight === null) continue;
    totals[position] += weight;
    known++;
  }
  const whole = sum(totals);
  if (whole === 0) return tooFew(0);
  const shares = keys.map((key, position) => ({ key, value: totals[position] / whole }));
  const mix = measured(shares, known, hotels.length);
  return byRooms ? mix : { ...mix, note: "by_hotels" };
}

export function roomShare(hotels: Hotel[], test: (hotel: Hotel) => boolean | null): Reading {
  const mix = roomMix(hotels, ["no", "yes"], (hotel) => {
    const passes = test(hotel);
    return passes === null ? -1 : passes ? 1 : 0;
  });
  return partOf(mix, "yes");
}
