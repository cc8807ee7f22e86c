/**
 * A report's hotel list as JSON. It is most of a report, and all but the distance is the same for
 * every pin, so each hotel is encoded once for as long as its snapshot lives.
 */
import type { HotelSet } from "../../evaluation/area.ts";
import { presentHotel, roundKm } from "../../evaluation/present.ts";
import type { Hotel } from "../../market/snapshot/snapshot.ts";

// UTF-8 held one byte to a character, so that joining and sending it only copies.
const encodedByCity = new WeakMap<Hotel["prices"], string[]>();

function encodeUpToKm(hotel: Hotel): string {
  const json = JSON.stringify(presentHotel(hotel, 0));
  return Buffer.from(json.slice(0, -"0}".length)).toString("latin1");
}

export function hotelsJson({ hotels, km }: HotelSet): Buffer {
  const entries = hotels.map((hotel, at) => {
    let encoded = encodedByCity.get(hotel.prices);
    if (!encoded) {
      encoded = new Array<string>(hotel.prices.index.latest.prices.length);
      encodedByCity.set(hotel.prices, encoded);
    }
    return `${(encoded[hotel.row] ??= encodeUpToKm(hotel))}${roundKm(km[at])}}`;
  });
  return Buffer.from(`[${entries.join(",")}]`, "latin1");
}
