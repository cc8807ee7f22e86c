/** What happened to a circle's hotels between two reports on it. */
import { group } from "d3-array";
import { isSameHotel } from "../forecast/index.ts";
import type { ReportHotel } from "../report/index.ts";
import type { HotelCounts } from "./newer-data.schema.ts";

/** List prices wobble from day to day, so a smaller move is no news. */
const LEAST_PRICE_MOVE = 0.05;

export interface HotelPair {
  before: ReportHotel;
  after: ReportHotel;
}

export interface HotelChanges {
  opened: ReportHotel[];
  closed: ReportHotel[];
  repriced: HotelPair[];
  renamed: HotelPair[];
}

/** Takes each pair that it finds out of both sets. */
function pairOff(
  earlier: Set<ReportHotel>,
  later: Set<ReportHotel>,
  keyOf: (hotel: ReportHotel) => string,
  fits: (before: ReportHotel, after: ReportHotel) => boolean,
): HotelPair[] {
  const byKey = group(earlier, keyOf);
  return [...later].flatMap((after) => {
    const before = byKey.get(keyOf(after))?.find((one) => earlier.has(one) && fits(one, after));
    if (!before) return [];
    earlier.delete(before);
    later.delete(after);
    return { before, after };
  });
}

function isRepriced({ before: { adrCents: was }, after: { adrCents: now } }: HotelPair): boolean {
  return was !== null && now !== null && Math.abs(now - was) >= LEAST_PRICE_MOVE * was;
}

const spotOf = ({ lat, lng }: ReportHotel): string => `${lat},${lng}`;

/** Reports hold no hotel ids, so a hotel is known by its name and its position, and may change one. */
export function hotelChanges(before: ReportHotel[], after: ReportHotel[]): HotelChanges {
  const [earlier, later] = [new Set(before), new Set(after)];
  const kept = pairOff(earlier, later, spotOf, isSameHotel);
  const moved = pairOff(earlier, later, ({ name }) => name, isSameHotel);
  const renamed = pairOff(earlier, later, spotOf, (one, other) => one.rooms === other.rooms);
  return {
    opened: [...later],
    closed: [...earlier],
    repriced: [...kept, ...moved, ...renamed]
      .filter(isRepriced)
      .sort((a, b) => a.after.km - b.after.km),
    renamed,
  };
}

export function countChanges(before: ReportHotel[], after: ReportHotel[]): HotelCounts {
  const { opened, closed, repriced } = hotelChanges(before, after);
  return { opened: opened.length, closed: closed.length, repriced: repriced.length };
}
