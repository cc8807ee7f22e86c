/** Who stays: a year's nights by origin, purpose, channel, age and repeat. */
import { distanceKm } from "@hotel-invest/common";
import { provinceCodeOf } from "@hotel-invest/common/geo";
import {
  GUEST_DIMENSIONS,
  OTHER,
  OVERSEAS,
  type GuestDimension,
} from "@hotel-invest/common/market";
import { sumBy } from "../../statistics.ts";
import type { NewRow } from "../store/rows.ts";
import type { SampleCity } from "./sample-city.ts";
import type { StoredHotel } from "./trading.ts";

type Shares = Record<string, number>;

/** Guests come from big cities, near ones, and those of the same province. */
export function originsOf(host: SampleCity, towns: SampleCity[]): Shares {
  const { city, grade } = host;
  const senders = towns
    .filter((town) => town !== host)
    .map((town) => {
      const isNeighbour = provinceCodeOf(town.city.code) === provinceCodeOf(city.code);
      const km = distanceKm(town.city.centre, city.centre);
      return {
        code: town.city.code,
        pull: (town.grade.hotelsPerScale * (isNeighbour ? 3 : 1)) / (km + 200),
      };
    })
    .sort((a, b) => b.pull - a.pull)
    .slice(0, grade.reachKm > 2 ? 11 : 4);
  const totalPull = sumBy(senders, ({ pull }) => pull);
  return {
    ...Object.fromEntries(senders.map(({ code, pull }) => [code, (0.55 * pull) / totalPull])),
    [city.code]: 0.28 - grade.leisure * 0.2,
    [OVERSEAS]: 0.004 + grade.metroLines * 0.007,
    [OTHER]: 0.22,
  };
}

function mixOf(
  town: SampleCity,
  { row }: StoredHotel,
  origins: Shares,
): Record<GuestDimension, Shares> {
  const leisure = town.grade.leisure * (1 - 0.25 * town.quarter(row));
  const loyalty = row.brand ? 1 : 0;
  return {
    origin: origins,
    purpose: { business: 1.02 - leisure, leisure },
    channel: {
      ota: 0.4 + leisure * 0.3 - loyalty * 0.18,
      corporate: 0.24 * (1.02 - leisure),
      member: 0.05 + loyalty * 0.28,
      direct: 0.2,
    },
    age: {
      "15-24": 0.1 + leisure * 0.1,
      "25-34": 0.35,
      "35-44": 0.28,
      "45-59": 0.18,
      "60+": leisure * 0.12,
    },
    repeat: { repeat: 0.3 + loyalty * 0.12 - leisure * 0.2, new: 0.72 },
  };
}

export function* guestsOf(
  town: SampleCity,
  hotel: StoredHotel,
  origins: Shares,
  year: number,
): Generator<NewRow<"guests">> {
  const sold = hotel.row.rooms * 365 * hotel.occupancy;
  const mix = mixOf(town, hotel, origins);
  const dimensions = town.isOutlying(hotel.row) ? (["origin"] as const) : GUEST_DIMENSIONS;
  for (const dimension of dimensions) {
    const drawn = Object.entries(mix[dimension]).map(([value, share]) => ({
      value,
      weight: share * town.dice.between(0.8, 1.2),
    }));
    const total = sumBy(drawn, ({ weight }) => weight);
    for (const { value, weight } of drawn) {
      yield {
        hotelId: hotel.id,
        year,
        dimension,
        value,
        nights: Math.round((sold * weight) / total),
      };
    }
  }
}
