import type { AppraisedReport } from "../../lease/index.ts";
import { figureStrings } from "../../report-text/index.ts";
import type { Language } from "../../wording.ts";
import { monthlyCashSheet, yearlyCashSheet } from "./cash-sheets.ts";
import { hotelsSheet, indicatorsSheet, monthsSheet, surveySheet } from "./market-sheets.ts";
import { planSheet } from "./plan-sheet.ts";
import { summarySheet } from "./summary-sheet.ts";
import { workbookStrings } from "./workbook.strings.ts";
import { writeSheets } from "./write-sheets.ts";

export const WORKBOOK_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const SHEETS = {
  summary: summarySheet,
  plan: planSheet,
  years: yearlyCashSheet,
  cash: monthlyCashSheet,
  survey: surveySheet,
  indicators: indicatorsSheet,
  hotels: hotelsSheet,
  months: monthsSheet,
};

/** It holds the whole of the report's survey, so pass that through `surveyToShare` first. */
export function workbookBytes(appraised: AppraisedReport, language: Language): Promise<Uint8Array> {
  const mark = appraised.report.sample ? ` (${figureStrings[language].sample})` : "";
  const sheets = (Object.keys(SHEETS) as (keyof typeof SHEETS)[]).map((key) => ({
    ...SHEETS[key](appraised, language),
    title: workbookStrings[language].sheets[key] + mark,
  }));
  return writeSheets(sheets.filter(({ rows }) => rows.length > 1));
}
