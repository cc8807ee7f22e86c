/** The order in which a survey visits hotels, and the nights that it can record. */
import { CHINA_OFFSET_MS, distanceKm, type Tier } from "@hotel-invest/common";
import {
  mainRivals,
  rivalFrom,
  surveyOf,
  type Forecast,
  type Survey,
  type SurveyedRival,
} from "@hotel-invest/common/forecast";

export interface Stop {
  rival: SurveyedRival;
  km: number;
  listedCents?: number;
}

const MAIN_RIVALS = 12;
const HOUR_MS = 3_600_000;

/** The rivals that weigh most and all others in the survey, nearest first. */
export function walkOf(forecast: Forecast, tier: Tier, survey: Survey | null): Stop[] {
  const main = mainRivals(forecast, tier, MAIN_RIVALS).map((hotel) => ({
    rival: surveyOf(survey, hotel) ?? rivalFrom(hotel),
    listedCents: hotel.priceCents,
  }));
  const surveyed = survey?.rivals.map((rival) => ({ rival })) ?? [];
  return [...new Map([...surveyed, ...main].map((stop) => [stop.rival.id, stop])).values()]
    .map((stop) => ({ ...stop, km: distanceKm(forecast, stop.rival) }))
    .sort((a, b) => a.km - b.km);
}

/** Until 6 in the morning, it is still the night before. */
export const nightsAgo = (nights: number): string =>
  new Date(Date.now() + CHINA_OFFSET_MS - (6 + 24 * nights) * HOUR_MS).toISOString().slice(0, 10);

export const isDue = ({ rival }: Stop, night: string): boolean =>
  !rival.excluded && !rival.visits.some(({ date }) => date === night);
