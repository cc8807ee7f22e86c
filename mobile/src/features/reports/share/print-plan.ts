/** The printed report's lease plan: what it returns, how wrong it can be, and all that it assumes. */
import { formatYuan, type Language } from "@hotel-invest/common";
import { sensitivityGrid, type Appraisal } from "@hotel-invest/common/lease";
import { formatFigure } from "@hotel-invest/common/report";
import { cashChart } from "../figures/chart-data";
import { PLAN_RESULTS } from "../figures/topics";
import { marginText } from "../figures/verdict";
import type { Site } from "../library/useReports";
import { claimText } from "../plan/claim-text";
import { cellText } from "../plan/grid-text";
import { termRows } from "../plan/plan-terms";
import { planStrings } from "../plan/plan.strings";
import { block, html, note, sideBySide, table, type Content } from "./markup";
import { lineFigure } from "./print-charts";
import { figures } from "./print-parts";
import { shareStrings } from "./share.strings";

function gridFigure({ terms, yearlyRentCents }: Appraisal, language: Language): Content {
  if (!terms) return null;
  const strings = planStrings[language];
  const { adrsCents, rows } = sensitivityGrid(terms, yearlyRentCents);
  const body = rows.map(({ occupancy, cells }) => [
    formatFigure(occupancy, "share", language),
    ...cells.map((cell) => {
      const marks = `${cell.onTarget ? "on-target" : ""} ${cell.isPlan ? "is-plan" : ""}`;
      return html`<span class="${marks}">${cellText(cell, "walkAwayRent")}</span>`;
    }),
  ]);
  const heading = ["", ...adrsCents.map((cents) => formatYuan(cents))];
  return html`<figure>
    <figcaption>${strings.gridRent}</figcaption>
    ${table(heading, body, [1, adrsCents.length])}
    ${note(yearlyRentCents === null ? strings.ceilingsHint : strings.gridHint)}
  </figure>`;
}

export function planResults(site: Site, language: Language): Content {
  const { appraisal } = site;
  return block(
    planStrings[language].results,
    figures(site, language, PLAN_RESULTS),
    html`<p>${marginText(appraisal, language)}</p>`,
    sideBySide(lineFigure(cashChart(appraisal, language)), gridFigure(appraisal, language)),
  );
}

export function planAssumptions({ appraisal }: Site, language: Language): Content {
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
      shareStrings[language].assumptions,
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
