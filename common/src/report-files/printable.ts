/** The printable report: one self-contained HTML document, with no script and nothing to fetch. */
import type { Language } from "../wording.ts";
import { FINDINGS_RULE, findingsFor } from "../findings/index.ts";
import { formatFigure, INDICATOR_GROUPS, INDICATORS, rivalsIn } from "../report/index.ts";
import {
  bandsChart,
  curveChart,
  figureStrings,
  HEADLINE,
  hotelRow,
  mixItems,
  mixTitle,
  performanceChart,
  pipelineRows,
  placeRows,
  priceChart,
  PUBLIC_HEADLINE,
  readingText,
  sourceList,
  staleNotice,
  titleOf,
  TOPICS,
  TREND_METRICS,
  verdictText,
  type Topic,
} from "../report-text/index.ts";
import type { AppraisedReport } from "../lease/index.ts";
import { coverFacts, fileNameOf } from "./cover.ts";
import { block, html, note, sideBySide, table, type Content } from "./markup.ts";
import { barsFigure, columnFigure, lineFigure, siteFigure } from "./print-charts.ts";
import { figures, namedTable } from "./print-parts.ts";
import { planAssumptions, planResults } from "./print-plan.ts";
import { PRINT_STYLE } from "./print-style.ts";
import { fileStrings } from "./files.strings.ts";

const LISTED = 8;

function opening(site: AppraisedReport, language: Language): Content {
  const [{ report, appraisal }, strings] = [site, fileStrings[language]];
  const { title, limit, reason, assumes } = verdictText(appraisal, language);
  const warnings = [report.sample && strings.sampleWarning, staleNotice(report, language)];
  const facts = coverFacts(site, language).map(
    ([name, text]) => html`<span class="fact"><span class="note">${name}</span> ${text}</span>`,
  );
  return html`${note(strings.documentTitle)}
    <h1>${titleOf(report, language)}</h1>
    <p>${facts}</p>
    ${warnings.map((text) => text && html`<p class="warning">${text}</p>`)}
    <section class="answer">
      <strong>${title}</strong>
      <p>${reason} <b>${limit?.label} ${limit?.value ?? limit?.note}</b></p>
      ${note(assumes)}
    </section>
    <section>${figures(site, language, [...HEADLINE, ...PUBLIC_HEADLINE])}</section>`;
}

function findings({ appraisal }: AppraisedReport, language: Language): Content {
  const [found, words] = [findingsFor(appraisal), figureStrings[language]];
  const side = (name: "strengths" | "risks", none: string): Content =>
    block(
      words[name],
      found[name].map(
        ({ headline, evidence }) =>
          html`<p><b>${headline[language]}</b><br />${evidence[language]}</p>`,
      ),
      found[name].length === 0 && note(none),
    );
  return html`<section>
    ${sideBySide(side("strengths", words.noStrengths), side("risks", words.noRisks))}
    ${note(`${words.judged(found.judged, found.of)} ${FINDINGS_RULE[language]}`)}
  </section>`;
}

function evidence(site: AppraisedReport, language: Language): Content {
  const { report, appraisal } = site;
  const chapter = (topic: Topic, ...extras: Content[]): Content =>
    block(
      topic.title[language],
      figures(site, language, topic.figures, topic.mixes),
      sideBySide(
        ...extras,
        ...topic.mixes.map((id) =>
          barsFigure(mixTitle(site, id, language), mixItems(site, id, language), language),
        ),
      ),
    );
  const halves = (rows: ReturnType<typeof placeRows>): Content[] =>
    [rows.slice(0, LISTED / 2), rows.slice(LISTED / 2, LISTED)].map(namedTable);
  const rivals = rivalsIn(report, appraisal.tier).map((hotel) => hotelRow(hotel, language));
  const words = figureStrings[language];
  return [
    chapter(
      TOPICS.hotels,
      siteFigure(site, language),
      block(`${words.rivals} · ${words.listPrice}`, namedTable(rivals)),
    ),
    chapter(TOPICS.pipeline, ...halves(pipelineRows(report, appraisal.tier, language))),
    chapter(
      TOPICS.prices,
      lineFigure(priceChart(site, language)),
      columnFigure(bandsChart(site, language)),
    ),
    chapter(
      TOPICS.performance,
      ...TREND_METRICS.map((metric) => lineFigure(performanceChart(site, metric, language))),
      columnFigure(curveChart(site, "season_curve", language)),
    ),
    chapter(TOPICS.guests),
    chapter(TOPICS.crowd),
    chapter(TOPICS.demand, ...halves(placeRows(report, language))),
    chapter(TOPICS.deals),
  ];
}

function catalogue(site: AppraisedReport, language: Language): Content {
  const [{ columns, indicators }, words] = [fileStrings[language], figureStrings[language]];
  const heading = [
    columns.indicator,
    columns.value,
    words.city,
    "n",
    columns.notes,
    columns.explanation,
  ];
  const groups = INDICATOR_GROUPS.map(({ name: group, ids }) => {
    const rows = ids.map((id) => {
      const { name, value, reason, part, city, caveats, basis } = readingText(site, id, language);
      const { n, basis: kind } = site.appraisal.readings[id];
      const notes = [part, reason, kind !== "observed" && basis, ...caveats]
        .filter(Boolean)
        .join(" · ");
      return [
        name,
        value ?? "—",
        city,
        n > 0 && formatFigure(n, "count", language),
        notes,
        INDICATORS[id].explanation[language],
      ];
    });
    return block(group[language], table(heading, rows, [1, 3]));
  });
  return html`<div class="catalogue">
    <h1>${indicators}</h1>
    ${groups}
  </div>`;
}

export function printableReport(site: AppraisedReport, language: Language): string {
  const [strings, { report }] = [fileStrings[language], site];
  const sources = sourceList(report, language).map(({ kind, suppliers }) =>
    note(`${kind} · ${suppliers}`),
  );
  const document = html`<!doctype html>
    <html lang="${language === "zh" ? "zh-CN" : "en"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${fileNameOf(site, language)}</title>
        <style>
          ${PRINT_STYLE}
        </style>
      </head>
      <body>
        ${opening(site, language)} ${findings(site, language)} ${planResults(site, language)}
        ${planAssumptions(site, language)} ${evidence(site, language)}
        ${block(figureStrings[language].sources, sources, note(strings.disclaimer), report.sample && html`<p class="warning">${strings.sampleWarning}</p>`)}
        ${catalogue(site, language)}
      </body>
    </html>`;
  return document.source;
}
