/** How one night differs from the year, as far as a report knows. */
import type { Forecast } from "./forecast.schema.ts";

type Calendar = Pick<Forecast, "seasons" | "weekendLift">;

const [MONDAY, FRIDAY] = [1, 5];
const dayOf = (date: string): number => new Date(date).getUTCDay();
const isWeekendNight = (date: string): boolean => dayOf(date) >= FRIDAY;

/** Monday to Thursday, when business guests stay. */
export const isWorkingNight = (date: string): boolean =>
  dayOf(date) >= MONDAY && !isWeekendNight(date);

/** That night's price ÷ the list price. */
export const priceFactor = ({ weekendLift }: Calendar, date: string): number =>
  isWeekendNight(date) ? 1 + (weekendLift ?? 0) : 1;

/** That night's occupancy ÷ the year's. Weekends are taken to be as much fuller as they are dearer. */
export function occupancyFactor(calendar: Calendar, date: string): number {
  const weekMean = 1 + ((calendar.weekendLift ?? 0) * 2) / 7;
  const season = calendar.seasons?.[new Date(date).getUTCMonth()] || 1;
  return (season * priceFactor(calendar, date)) / weekMean;
}
