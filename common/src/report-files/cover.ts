/** What both exports say about themselves. */
import type { Language } from "../wording.ts";
import { formatDate } from "../dates.ts";
import { figureStrings, placeOf, reachOf, tierName, titleOf } from "../report-text/index.ts";
import type { AppraisedReport } from "../lease/index.ts";
import { fileStrings } from "./files.strings.ts";

export function coverFacts(
  { report, appraisal }: AppraisedReport,
  language: Language,
): [string, string][] {
  const strings = fileStrings[language];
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
export function fileNameOf({ report }: AppraisedReport, language: Language): string {
  const strings = fileStrings[language];
  const title = [
    ...titleOf(report, language)
      .replace(/[^\p{L}\p{N}]+/gu, " ")
      .trim(),
  ].slice(0, NAME_LENGTH);
  return [strings.documentTitle, title.join(""), report.sample && figureStrings[language].sample]
    .filter(Boolean)
    .join(" - ");
}
