/** The printed report's lease plan: what it returns, how wrong it can be, and all that it assumes. */
import { formatYuan } from "../money.ts";
import type { Language } from "../wording.ts";
import { sensitivityGrid, type Appraisal, type AppraisedReport } from "../lease/index.ts";
import { formatFigure } from "../report/index.ts";
import {
  cashChart,
  cellText,
  claimText,
  marginText,
  PLAN_RESULTS,
  planStrings,
  termRows,
} from "../report-text/index.ts";
import { block, html, note, sideBySide, table, type Content } from "./markup.ts";
import { lineFigure } from "./print-charts.ts";
import { figures } from "./print-parts.ts";
import { fileStrings } from "./files.strings.ts";

function gridFigure(appraisal: Appraisal, language: Language): Content {
  const { terms, yearlyRentCents } = appraisal;
  if (!terms) return null;
  const strings = planStrings[language];
  const { adrsCents, rows } = sensitivityGrid(terms, yearlyRentCents);
  const body = rows.map(({ occupancy, cells }) => [
    formatFigure(occupancy, "share", language),
    ...cells.map((cell) => {
      const marks = `${cell.onTarget ? "on-target" : ""} ${cell.isPlan ? "is-plan" : ""}`;
      return html`<span class="${marks}"
        >${cellText(cell, "walkAwayRent", appraisal, language)}</span
      >`;
    }),
  ]);
  const heading = ["", ...adrsCents.map((cents) => formatYuan(cents))];
  return html`<figure>
    <figcaption>${strings.gridRent}</figcaption>
    ${table(heading, body, [1, adrsCents.length])}
    ${note(yearlyRentCents === null ? strings.ceilingsHint : strings.gridHint)}
  </figure>`;
}

export function planResults(site: AppraisedReport, language: Language): Content {
  const { appraisal } = site;
  return block(
    planStrings[language].results,
    figures(site, language, PLAN_RESULTS),
    html`<p>${marginText(appraisal, language)}</p>`,
    sideBySide(lineFigure(cashChart(appraisal, language)), gridFigure(appraisal, language)),
  );
}

export function planAssumptions({ appraisal }: AppraisedReport, language: Language): Content {
  const strings = planStrings[language];
  const rows = termRows(appraisal, language).map(({ label, text, unit, origin }) => [
    html`<span class="term">${label}</span>`,
    unit === "%" ? `${text}%` : `${text} ${unit}`,
    html`<span class="note">${origin}</span>`,
  ]);
  const half = Math.ceil(rows.length / 2);
  const claim = claimText(appraisal, language);
  return [
    block(
      fileStrings[language].assumptions,
      sideBySide(table(null, rows.slice(0, half)), table(null, rows.slice(half))),
    ),
    claim &&
      block(
        strings.claim,
        sideBySide(
          table(
            ["", strings.claimColumns.claimed, strings.claimColumns.market],
            claim.rows,
            [1, 2],
          ),
          [html`<p>${claim.verdict}</p>`, note(claim.footnote)],
        ),
      ),
  ];
}
