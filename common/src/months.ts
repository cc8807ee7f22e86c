/**
 * Days and months are China's wherever the code runs. In code and in the database a month is a
 * count of months since year 0, so that "a year earlier" is `month - 12`; on the wire it is YYYY-MM.
 */

export type Month = number;

// China keeps UTC+8 all year.
export const CHINA_OFFSET_MS = 8 * 3_600_000;
const DAY_MS = 86_400_000;
const MONTH_SUFFIXES = Array.from({ length: 12 }, (_, at) => `-${String(at + 1).padStart(2, "0")}`);

export const toMonth = (year: number, monthOfYear: number): Month => year * 12 + monthOfYear - 1;
export const yearOf = (month: Month): number => Math.floor(month / 12);
/** 1 for January. */
export const monthOfYear = (month: Month): number => (month % 12) + 1;

export const parseMonth = (text: string): Month =>
  toMonth(Number(text.slice(0, 4)), Number(text.slice(5, 7)));

export const monthText = (month: Month): string => yearOf(month) + MONTH_SUFFIXES[month % 12];

export function monthAt(instant: Date): Month {
  const clock = new Date(instant.getTime() + CHINA_OFFSET_MS);
  return toMonth(clock.getUTCFullYear(), clock.getUTCMonth() + 1);
}

export const daysIn = (month: Month): number =>
  new Date(Date.UTC(yearOf(month), monthOfYear(month), 0)).getUTCDate();

export function nextChinaMidnight(instant: Date): Date {
  const day = Math.floor((instant.getTime() + CHINA_OFFSET_MS) / DAY_MS);
  return new Date((day + 1) * DAY_MS - CHINA_OFFSET_MS);
}
