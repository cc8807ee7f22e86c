/** A report as text for a terminal. Its words are those of the app. */
import { findingsFor, type Finding } from "@hotel-invest/common/findings";
import type { Appraisal, AppraisedReport } from "@hotel-invest/common/lease";
import {
  formatFigure,
  INDICATOR_GROUPS,
  RIVAL_COUNT,
  rivalsIn,
  type IndicatorId,
} from "@hotel-invest/common/report";
import {
  accuracyText,
  areaText,
  asksTable,
  claimText,
  figureStrings,
  forecastFigures,
  forecastStrings,
  fundingFigures,
  hotelRow,
  marginText,
  placeOf,
  rankingNote,
  reachOf,
  readingText,
  scanStrings,
  seriesText,
  sourceList,
  verdictText,
  yearTable,
  type NamedRow,
  type TextTable,
} from "@hotel-invest/common/report-text";
import { terminalText } from "../terminal-text.ts";

const words = figureStrings.en;
const LABEL_WIDTH = 22;

const present = (parts: (string | false | null | undefined)[]): string[] =>
  parts.flatMap((part) => part || []);

const section = (title: string, lines: string[]): string[] =>
  lines.length > 0 ? ["", title, ...lines.map((line) => `  ${line}`)] : [];

const labelled = (label: string, value: string | null, remarks: string[]): string =>
  `${label.padEnd(LABEL_WIDTH)} ${value ?? "–"}${remarks.length > 0 ? `  (${remarks.join("; ")})` : ""}`;

function tableSection(table: TextTable | null): string[] {
  if (!table) return [];
  const heads = { label: "", cells: table.heads.map((head) => head.replace("\n", ": ")) };
  const rows = table.rows.length > 0 ? [heads, ...table.rows] : [];
  const width = 2 + Math.max(...rows.flatMap(({ cells }) => cells.map(({ length }) => length)));
  const lines = rows.map(({ label, cells }) =>
    labelled(label, cells.map((cell) => cell.padStart(width)).join(""), []),
  );
  return section(table.title, [table.hint, ...lines]);
}

function areasSection({ report: { scan, areas }, appraisal: { tier } }: AppraisedReport): string[] {
  if (!scan || !areas?.[tier].length) return [];
  const { bestAreas, rentUnit, grades } = scanStrings.en;
  const lines = areas[tier].map((area) => {
    const { name, district, rent, why, grade } = areaText(area, scan, tier, "en");
    const details = present([district, ...why, grades[grade], `--at ${area.lat},${area.lng}`]);
    return namedLine({ figure: rent, name, details: details.join(" · ") });
  });
  return section(`${bestAreas} · ¥${rentUnit}`, [rankingNote(areas[tier], "en"), ...lines]);
}

function answerSection(appraisal: Appraisal): string[] {
  const { title, basis, reason, chance, offer, limit, payback, assumes } = verdictText(
    appraisal,
    "en",
  );
  const figures = [chance, offer, limit, payback, ...fundingFigures(appraisal, "en")].map(
    (figure) => figure && labelled(figure.label, figure.value, [figure.note]),
  );
  const remarks = [marginText(appraisal, "en"), claimText(appraisal, "en")?.verdict, assumes];
  return section(present([title, basis]).join(" · "), present([reason, ...figures, ...remarks]));
}

function forecastSection(appraised: AppraisedReport): string[] {
  const { outlook } = appraised.appraisal.market;
  if (!outlook) return [];
  const figures = Object.values(forecastFigures(outlook, "en"));
  const evidence = outlook.evidence.slice(0, RIVAL_COUNT).map(({ name, priceCents, km, weight }) =>
    namedLine({
      figure: formatFigure(priceCents, "yuan", "en"),
      name,
      details: `${formatFigure(km, "km", "en")} · weight ${formatFigure(weight, "share", "en")}`,
    }),
  );
  return section(forecastStrings.en.title, [
    ...figures.map(({ label, value, note }) => labelled(label, value, [note])),
    accuracyText(appraised.report, "en"),
    ...evidence,
  ]);
}

function indicatorLine(appraised: AppraisedReport, id: IndicatorId): string {
  const { name, value, reason, part, city, caveats, basis } = readingText(appraised, id, "en");
  const isObserved = appraised.appraisal.readings[id].basis === "observed";
  const remarks = [
    reason,
    !part && city && `${words.city} ${city}`,
    !isObserved && basis,
    ...caveats,
  ];
  return labelled(name, seriesText(appraised, id, "en") || value, present(remarks));
}

const findingLine = ({ headline, evidence }: Finding): string => `${headline.en}: ${evidence.en}`;

const namedLine = ({
  figure,
  name,
  details,
}: Pick<NamedRow, "figure" | "name" | "details">): string =>
  `${(figure ?? "–").padStart(7)}  ${name} · ${details}`;

export function summarise(appraised: AppraisedReport): string {
  const { report, appraisal } = appraised;
  const { strengths, risks } = findingsFor(appraisal);
  const pin = report.radiusKm !== null && `${report.lat},${report.lng}`;
  const rivals = rivalsIn(report, appraisal.tier).map((hotel) => hotelRow(hotel, "en"));
  return terminalText([
    present([
      placeOf(report, "en"),
      reachOf(report, "en"),
      pin,
      report.sample && words.sample,
    ]).join(" · "),
    ...areasSection(appraised),
    ...answerSection(appraisal),
    ...tableSection(asksTable(appraisal, "en")),
    ...tableSection(yearTable(appraisal, "en")),
    ...forecastSection(appraised),
    ...section(words.strengths, strengths.map(findingLine)),
    ...section(words.risks, risks.map(findingLine)),
    ...section(`${words.rivals} · ${words.listPrice}`, rivals.map(namedLine)),
    ...INDICATOR_GROUPS.flatMap(({ name, ids }) =>
      section(
        name.en,
        ids.map((id) => indicatorLine(appraised, id)),
      ),
    ),
    ...section(
      words.sources,
      sourceList(report, "en").map(({ kind, suppliers }) => `${kind}: ${suppliers}`),
    ),
  ]);
}
