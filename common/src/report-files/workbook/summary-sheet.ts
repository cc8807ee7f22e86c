import { findingsFor } from "../../findings/index.ts";
import type { AppraisedReport } from "../../lease/index.ts";
import {
  claimText,
  figureStrings,
  marginText,
  sourceList,
  titleOf,
  verdictText,
} from "../../report-text/index.ts";
import type { Language } from "../../wording.ts";
import { coverFacts, coverStrings, warningsOn } from "../cover/index.ts";
import { bold, type Row, type Sheet } from "./sheet.ts";
import { workbookStrings } from "./workbook.strings.ts";

const remarks = (...texts: (string | null | undefined)[]): Row[] =>
  texts.flatMap((text) => (text ? [[null, text]] : []));

export function summarySheet(appraised: AppraisedReport, language: Language): Sheet {
  const { report, appraisal } = appraised;
  const [strings, words] = [coverStrings[language], figureStrings[language]];
  const verdict = verdictText(appraisal, language);
  const figures = [verdict.chance, verdict.offer, verdict.limit, verdict.payback]
    .filter((figure) => figure !== null)
    .map(({ label, value, note }) => [label, value ? `${value} · ${note}` : note]);
  const findings = findingsFor(appraisal);
  const sides = (["risks", "strengths"] as const).flatMap((side) =>
    findings[side].map(({ headline, evidence }) => [
      words[side],
      `${headline[language]} · ${evidence[language]}`,
    ]),
  );
  const rows = [
    [strings.documentTitle, titleOf(report, language)],
    ...remarks(...warningsOn(report, language)),
    ...coverFacts(appraised, language),
    [],
    [bold(verdict.title), verdict.reason],
    ...figures,
    ...remarks(verdict.basis, marginText(appraisal, language), verdict.assumes),
    ...remarks(claimText(appraisal, language)?.verdict),
    [null, bold(workbookStrings[language].asExported)],
    [],
    ...sides,
    [],
    ...sourceList(report, language).map(({ kind, suppliers }) => [
      words.source,
      `${kind} · ${suppliers}`,
    ]),
    ...remarks(strings.disclaimer),
  ];
  return { widths: [20, 100], rows, wraps: true };
}
