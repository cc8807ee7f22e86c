/** Rooms counted on the street, weighed against what the report held before. */
import { mean, sum } from "d3-array";
import { HOTEL_OCCUPANCY_ERROR, NIGHT_COUNT_ERROR } from "./assumptions.ts";
import { isWorkingNight, occupancyFactor } from "./calendar.ts";
import type { Forecast, MarketRate } from "./forecast.schema.ts";
import type { SurveyedRival } from "./survey.schema.ts";

/** With this much, and a working night, occupancy counts as surveyed. */
export const ENOUGH_COUNTS = { hotelNights: 10, hotels: 3 };

export interface CountedNights {
  hotelNights: number;
  hotels: number;
  /** Whether a night from Monday to Thursday is among them. */
  hasWeekday: boolean;
  enough: boolean;
  /** What the counts alone say of the year, or null with none. */
  occupancy: number | null;
  /** The counts' share of the forecast's occupancy. The report's own figure has the rest. */
  weight: number;
}

function nightsAt({ rooms, visits, excluded }: SurveyedRival): { date: string; taken: number }[] {
  if (excluded || rooms === null) return [];
  return visits.flatMap(({ date, roomsTaken }) =>
    roomsTaken === null ? [] : { date, taken: roomsTaken / rooms },
  );
}

/** Each source weighs 1 ÷ its variance, so more nights at one hotel add less than more hotels. */
export function countNights(
  forecast: Forecast,
  before: MarketRate,
  rivals: SurveyedRival[],
): CountedNights {
  const counted = rivals.map(nightsAt).filter((nights) => nights.length > 0);
  const hotels = counted.map((nights) => ({
    year: mean(nights, ({ date, taken }) => taken / occupancyFactor(forecast, date)) ?? 0,
    weight: 1 / (HOTEL_OCCUPANCY_ERROR ** 2 + NIGHT_COUNT_ERROR ** 2 / nights.length),
  }));
  const total = sum(hotels, ({ weight }) => weight);
  const hotelNights = counted.flat().length;
  const hasWeekday = counted.flat().some(({ date }) => isWorkingNight(date));
  return {
    hotelNights,
    hotels: hotels.length,
    hasWeekday,
    enough:
      hasWeekday &&
      hotelNights >= ENOUGH_COUNTS.hotelNights &&
      hotels.length >= ENOUGH_COUNTS.hotels,
    occupancy:
      total > 0 ? Math.min(1, sum(hotels, ({ year, weight }) => year * weight) / total) : null,
    weight: total / (total + 1 / before.error ** 2),
  };
}
