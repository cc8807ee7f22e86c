/**
 * A report's hotel list as JSON. It is most of a report, and all but the distance is the same for
 * every pin, so each hotel is encoded once for as long as its snapshot lives.
 */
import { RADII_KM } from "@hotel-invest/common/report";
import type { HotelList } from "../../evaluation/area.ts";
import { presentHotel } from "../../evaluation/present.ts";
import type { Hotel } from "../../market/snapshot/snapshot.ts";

// UTF-8 held one byte to a character, so that joining and sending it only copies.
const encodedByCity = new WeakMap<Hotel["prices"], string[]>();

function encodeUpToKm(hotel: Hotel): string {
  const json = JSON.stringify(presentHotel(hotel, 0));
  return Buffer.from(json.slice(0, -"0}".length)).toString("latin1");
}

function encodedHotel(hotel: Hotel): string {
  let encoded = encodedByCity.get(hotel.prices);
  if (!encoded) {
    encoded = new Array<string>(hotel.prices.rows);
    encodedByCity.set(hotel.prices, encoded);
  }
  return (encoded[hotel.row] ??= encodeUpToKm(hotel));
}

const KM_TEXTS = Array.from(
  { length: Math.max(...RADII_KM) * 1000 + 1 },
  (_, metres) => `${metres / 1000}`,
);

/** The start of a report's JSON, up to the end of its hotel list. */
export function hotelsJson({ hotels, km }: HotelList): Buffer {
  const pieces = ['{"hotels":['];
  for (let at = 0; at < hotels.length; at++) {
    const ending = at + 1 < hotels.length ? "}," : "}";
    pieces.push(encodedHotel(hotels[at]), KM_TEXTS[Math.round(km[at] * 1000)], ending);
  }
  pieces.push("]");
  return Buffer.from(pieces.join(""), "latin1");
}
