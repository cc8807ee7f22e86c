/** What both exports say about themselves. */
import type { Language } from "@hotel-invest/common";
import { formatDate } from "@/i18n";
import { figureStrings } from "../figures/figures.strings";
import { placeOf, reachOf, titleOf } from "../figures/headings";
import { tierName } from "../figures/named-rows";
import type { Site } from "../library/useReports";
import { shareStrings } from "./share.strings";

export function coverFacts({ report, appraisal }: Site, language: Language): [string, string][] {
  const strings = shareStrings[language];
  const position: [string, string] = [
    strings.position,
    `${report.lat.toFixed(5)}, ${report.lng.toFixed(5)}`,
  ];
  return [
    [strings.place, placeOf(report, language)],
    [strings.reach, reachOf(report, language)],
    ...(report.radiusKm === null ? [] : [position]),
    [strings.tier, tierName(appraisal.tier, language)],
    [strings.made, formatDate(report.createdAt, language)],
    [strings.exported, formatDate(Date.now(), language)],
  ];
}

// At three bytes a character, this stays within every file system's 255.
const NAME_LENGTH = 50;

/** With no extension. Only letters and digits of the report's name are kept, so it can't name a path. */
export function fileNameOf({ report }: Site, language: Language): string {
  const strings = shareStrings[language];
  const title = [
    ...titleOf(report, language)
      .replace(/[^\p{L}\p{N}]+/gu, " ")
      .trim(),
  ].slice(0, NAME_LENGTH);
  return [strings.documentTitle, title.join(""), report.sample && figureStrings[language].sample]
    .filter(Boolean)
    .join(" - ");
}
