/** A report as text for a terminal. */
import { TIER_NAMES, type Tier } from "@hotel-invest/common";
import { findingsFor, type Finding } from "@hotel-invest/common/findings";
import { appraise } from "@hotel-invest/common/lease";
import {
  formatFigure,
  INDICATOR_GROUPS,
  INDICATORS,
  NOTE_NAMES,
  REASON_NAMES,
  rivalsIn,
  seriesLabel,
  type IndicatorId,
  type Reading,
  type ReportHotel,
  type SiteReport,
} from "@hotel-invest/common/report";
import { terminalText } from "../terminal-text.ts";

const CURVE_POINTS_SHOWN = 12;

function valueText(report: SiteReport, id: IndicatorId, { value, reason }: Reading): string {
  const { unit } = INDICATORS[id];
  if (value === null) return `– ${REASON_NAMES[reason ?? "no_data"].en.toLowerCase()}`;
  if (typeof value === "number") return formatFigure(value, unit, "en");
  const parts = INDICATORS[id].keys === "month" ? value.slice(-CURVE_POINTS_SHOWN) : value;
  return parts
    .map(
      (part) =>
        `${seriesLabel(id, part.key, report.areaNames, "en")} ${formatFigure(part.value, unit, "en")}`,
    )
    .join(", ");
}

function indicatorLine(report: SiteReport, id: IndicatorId, reading: Reading): string {
  const { name, unit } = INDICATORS[id];
  const { value, cityValue, basis, note, n, of, months } = reading;
  const remarks = [
    typeof cityValue === "number" && `city ${formatFigure(cityValue, unit, "en")}`,
    value !== null && basis !== "observed" && basis,
    note && NOTE_NAMES[note].en.toLowerCase(),
    of && `known for ${n} of ${of}`,
    months && `${months} of 12 months`,
  ].filter(Boolean);
  return `  ${name.en.padEnd(18)}${valueText(report, id, reading)}${remarks.length > 0 ? `  (${remarks.join("; ")})` : ""}`;
}

const findingLine = ({ headline, evidence }: Finding): string => `  ${headline.en}: ${evidence.en}`;

const rivalLine = ({ km, adrCents, name }: ReportHotel): string =>
  `  ${formatFigure(km, "km", "en")}  ${(adrCents === null ? "–" : formatFigure(adrCents, "yuan", "en")).padStart(7)}  ${name}`;

const section = (title: string, lines: string[]): string[] =>
  lines.length > 0 ? ["", title, ...lines] : [];

export function summarise(report: SiteReport, tier: Tier): string {
  const appraisal = appraise(report, tier);
  const { strengths, risks } = findingsFor(appraisal);
  const place = [report.districtCode, report.cityCode].flatMap((code) =>
    code ? report.areaNames[code].en : [],
  );
  const scope = report.radiusKm
    ? `${report.radiusKm} km around ${report.lat},${report.lng}`
    : "whole city";
  const lines = [
    `${place.join(", ")}: ${scope}${report.sample ? " (Sample data)" : ""}`,
    `Target tier: ${TIER_NAMES[tier].en}. Plan figures use the default plan, before tax and loans.`,
    ...section("Strongest points", strengths.map(findingLine)),
    ...section("Biggest risks", risks.map(findingLine)),
    ...section("Nearest rivals, with list prices", rivalsIn(report, tier).map(rivalLine)),
    ...INDICATOR_GROUPS.flatMap(({ name, ids }) =>
      section(
        name.en,
        ids.map((id) => indicatorLine(report, id, appraisal.readings[id])),
      ),
    ),
    ...section(
      "Sources",
      report.sources.map(({ table, source, asOf }) => `  ${table}: ${source}, ${asOf}`),
    ),
  ];
  return terminalText(lines);
}
