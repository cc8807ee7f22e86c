import {
  formatDate,
  formatNumber,
  formatYuan,
  TIER_NAMES,
  type Language,
} from "@hotel-invest/common";
import type { SurveyMove, Visit } from "@hotel-invest/common/forecast";
import { surveyStrings } from "./survey.strings";
import { nightsAgo, type Stop } from "./walk";

const joined = (parts: unknown[]): string => parts.filter(Boolean).join(" · ");

export function nightText(date: string, language: Language): string {
  const { tonight, lastNight } = surveyStrings[language];
  return (
    { [nightsAgo(0)]: tonight, [nightsAgo(1)]: lastNight }[date] ??
    formatDate(date, language, "weekday")
  );
}

export const visitText = ({ priceCents, roomsTaken }: Visit, rooms: number | null): string =>
  joined([priceCents && formatYuan(priceCents), roomsTaken !== null && `${roomsTaken}/${rooms}`]);

export const stopText = ({ rival, km, listedCents }: Stop, language: Language): string =>
  joined([
    `${formatNumber(km, 1)} km`,
    rival.tier && TIER_NAMES[rival.tier][language],
    rival.added && surveyStrings[language].added,
    listedCents && surveyStrings[language].listedAt(formatYuan(listedCents)),
  ]);

const signOf = (change: number): string => (change < 0 ? "−" : "+");

export function moveText(
  { cause, listPriceCents, occupancy }: SurveyMove,
  language: Language,
): string {
  const strings = surveyStrings[language];
  return cause === "counted"
    ? `${strings.occupancy} ${signOf(occupancy)}${formatNumber(Math.abs(occupancy) * 100, 1)} ${strings.points}`
    : `${strings.listPrice} ${signOf(listPriceCents)}${formatYuan(Math.abs(listPriceCents))}`;
}
