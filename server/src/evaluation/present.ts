/** Turns exact readings and hotels into what a report stores. */
import {
  INDICATORS,
  roundFigure,
  type IndicatorId,
  type Reading,
  type ReportHotel,
} from "@hotel-invest/common/report";
import type { Hotel } from "../market/snapshot/snapshot.ts";
import type { HotelList } from "./area.ts";

function rounded(id: IndicatorId, value: Reading["value"]): Reading["value"] {
  const { unit } = INDICATORS[id];
  if (Array.isArray(value))
    return value.map((part) => ({ key: part.key, value: roundFigure(part.value, unit) }));
  return value === null ? null : roundFigure(value, unit);
}

/** In the catalogue's order, rounded, each beside its city's value where the city has one. */
export function presentReadings<Id extends IndicatorId>(
  ids: Id[],
  own: Record<Id, Reading>,
  city: Partial<Record<Id, Reading>>,
): Record<Id, Reading> {
  const entries = ids.map((id) => {
    const reading = { ...own[id], value: rounded(id, own[id].value) };
    const citywide = city[id];
    // A share of hotels beside a share of rooms would mislead.
    const comparable = (citywide?.note === "by_hotels") === (reading.note === "by_hotels");
    if (citywide && citywide.value !== null && comparable) {
      reading.cityValue = rounded(id, citywide.value);
      if (citywide.months) reading.cityMonths = citywide.months;
    }
    return [id, reading];
  });
  return Object.fromEntries(entries) as Record<Id, Reading>;
}

export const presentHotel = (hotel: Hotel, km: number): ReportHotel => ({
  name: hotel.name,
  brand: hotel.brand,
  tier: hotel.tier,
  rooms: hotel.rooms,
  rating: hotel.rating,
  adrCents: hotel.price,
  lat: Math.round(hotel.lat * 1e6) / 1e6,
  lng: Math.round(hotel.lng * 1e6) / 1e6,
  km: Math.round(km * 1000) / 1000,
});

export const presentHotels = ({ hotels, km }: HotelList): ReportHotel[] =>
  hotels.map((hotel, at) => presentHotel(hotel, km[at]));
