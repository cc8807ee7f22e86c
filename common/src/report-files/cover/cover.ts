/** What both exports say about themselves. */
import type { Language } from "../../wording.ts";
import { formatDate } from "../../dates.ts";
import {
  figureStrings,
  hotelName,
  placeOf,
  reachOf,
  staleNotice,
  titleOf,
} from "../../report-text/index.ts";
import type { SurveyedRival } from "../../forecast/index.ts";
import type { AppraisedReport } from "../../lease/index.ts";
import type { ReportFigures } from "../../report/index.ts";
import { coverStrings } from "./cover.strings.ts";

export function coverFacts(
  { report, appraisal }: AppraisedReport,
  language: Language,
): [string, string][] {
  const strings = coverStrings[language];
  const position: [string, string] = [
    strings.position,
    `${report.lat.toFixed(5)}, ${report.lng.toFixed(5)}`,
  ];
  return [
    [strings.place, placeOf(report, language)],
    [strings.reach, reachOf(report, language)],
    ...(report.radiusKm === null ? [] : [position]),
    [strings.hotel, hotelName(appraisal, language)],
    [strings.made, formatDate(report.createdAt, language)],
  ];
}

export const warningsOn = (report: ReportFigures, language: Language): string[] =>
  [
    report.sample ? coverStrings[language].sampleWarning : null,
    staleNotice(report, language),
  ].filter((text) => text !== null);

export function rivalStatus({ added, excluded }: SurveyedRival, language: Language): string | null {
  if (excluded) return coverStrings[language].excluded;
  return added ? coverStrings[language].added : null;
}

// At three bytes a character, this stays within every file system's 255.
const NAME_LENGTH = 50;

/** With no extension. Only letters and digits of the report's name are kept, so it can't name a path. */
export function fileNameOf({ report }: AppraisedReport, language: Language): string {
  const strings = coverStrings[language];
  const title = [
    ...titleOf(report, language)
      .replace(/[^\p{L}\p{N}]+/gu, " ")
      .trim(),
  ].slice(0, NAME_LENGTH);
  return [strings.documentTitle, title.join(""), report.sample && figureStrings[language].sample]
    .filter(Boolean)
    .join(" - ");
}
