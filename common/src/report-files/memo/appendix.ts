/** What stands behind the two pages. Whatever has no value is left out. */
import type { AppraisedReport } from "../../lease/index.ts";
import {
  curveChart,
  isBlank,
  performanceChart,
  pipelineRows,
  placeRows,
  priceChart,
  readingText,
  seriesText,
  TOPICS,
  type NamedRow,
} from "../../report-text/index.ts";
import {
  formatFigure,
  INDICATOR_GROUPS,
  INDICATOR_IDS,
  INDICATORS,
  type IndicatorId,
} from "../../report/index.ts";
import type { Language } from "../../wording.ts";
import { columnFigure, lineFigure } from "./charts.ts";
import { block, html, note, sideBySide, table, type Content } from "./markup.ts";
import { memoStrings } from "./memo.strings.ts";

const LISTED = 8;

export const trends = (appraised: AppraisedReport, language: Language): Content =>
  block(
    memoStrings[language].trends,
    sideBySide(
      lineFigure(priceChart(appraised, language)),
      lineFigure(performanceChart(appraised, "occupancy", language)),
      lineFigure(performanceChart(appraised, "revpar", language)),
      columnFigure(curveChart(appraised, "season_curve", language)),
    ),
  );

const namedTable = (rows: NamedRow[]): Content =>
  rows.length > 0 &&
  table(
    null,
    rows
      .slice(0, LISTED)
      .map(({ name, details, figure }) => [html`${name} <small>${details}</small>`, figure]),
  );

export const surroundings = ({ report, appraisal }: AppraisedReport, language: Language): Content =>
  sideBySide(
    block(
      TOPICS.pipeline.title[language],
      namedTable(pipelineRows(report, appraisal.tier, language)),
    ),
    block(TOPICS.demand.title[language], namedTable(placeRows(report, language))),
  );

function indicatorRow(appraised: AppraisedReport, id: IndicatorId, language: Language): Content[] {
  const { name, value, part, city, caveats, basis } = readingText(appraised, id, language);
  const { n, basis: kind } = appraised.appraisal.readings[id];
  const notes = [kind !== "observed" && basis, ...caveats, seriesText(appraised, id, language)];
  return [
    html`${name} <small>${part}</small>`,
    html`<b>${value}</b>`,
    city,
    n > 0 && formatFigure(n, "count", language),
    html`${INDICATORS[id].explanation[language]}
      <small>${notes.filter(Boolean).join(" · ")}</small>`,
  ];
}

export function indicators(appraised: AppraisedReport, language: Language): Content {
  const strings = memoStrings[language];
  const groups = INDICATOR_GROUPS.map(({ name, ids }) => {
    const rows = ids
      .filter((id) => !isBlank(appraised, id))
      .map((id) => indicatorRow(appraised, id, language));
    return rows.length > 0 && block(name[language], table(strings.indicatorColumns, rows, 3));
  });
  const blanks = INDICATOR_IDS.filter((id) => isBlank(appraised, id)).length;
  return html`<div class="indicators">
    ${groups}${blanks > 0 && note(strings.leftOut(blanks))}
  </div>`;
}
