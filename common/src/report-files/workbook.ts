/** Lays the sheets out as an xlsx file. */
import type { Language } from "../wording.ts";
import { writeXlsx, type WriteSheet } from "hucre/xlsx";
import { figureStrings } from "../report-text/index.ts";
import type { AppraisedReport } from "../lease/index.ts";
import { fileStrings } from "./files.strings.ts";
import { SHEETS, type Row } from "./sheets.ts";

export const WORKBOOK_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** The heading is bold. A name such as "#N/A" goes in as rich text, or it would become an error value. */
function specialCells(rows: Row[]): WriteSheet["cells"] {
  const cells: WriteSheet["cells"] = new Map();
  rows.forEach((row, line) =>
    row.forEach((value, column) => {
      const looksLikeError = typeof value === "string" && value.startsWith("#");
      if (line > 0 && !looksLikeError) return;
      cells.set(`${line},${column}`, {
        value,
        ...(line === 0 && { style: { font: { bold: true } } }),
        ...(looksLikeError && { richText: [{ text: value }] }),
      });
    }),
  );
  return cells;
}

function workbookSheets(site: AppraisedReport, language: Language): WriteSheet[] {
  const strings = fileStrings[language];
  return (Object.keys(SHEETS) as (keyof typeof SHEETS)[]).flatMap((key) => {
    const { widths, rows } = SHEETS[key](site, language);
    if (rows.length < 2) return [];
    const wraps =
      key === "summary"
        ? { style: { alignment: { wrapText: true, vertical: "top" as const } } }
        : {};
    return {
      name: site.report.sample
        ? `${strings.sheets[key]} (${figureStrings[language].sample})`
        : strings.sheets[key],
      rows,
      columns: widths.map((width) => ({ width, ...wraps })),
      cells: specialCells(rows),
      freezePane: { rows: 1 },
    };
  });
}

export function workbookBytes(site: AppraisedReport, language: Language): Promise<Uint8Array> {
  return writeXlsx({ sheets: workbookSheets(site, language) });
}
