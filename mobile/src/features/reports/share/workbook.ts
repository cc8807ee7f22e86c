/** Lays the sheets out as an xlsx file. */
import type { Language } from "@hotel-invest/common";
import type { WriteSheet } from "hucre/xlsx";
import { loadXlsx } from "@/services/late-code";
import { figureStrings } from "../figures/figures.strings";
import type { Site } from "../library/useReports";
import { shareStrings } from "./share.strings";
import { SHEETS, type Row } from "./sheets";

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

function workbookSheets(site: Site, language: Language): WriteSheet[] {
  const strings = shareStrings[language];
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

export async function workbookBytes(site: Site, language: Language): Promise<Uint8Array> {
  const { writeXlsx } = await loadXlsx();
  return writeXlsx({ sheets: workbookSheets(site, language) });
}
