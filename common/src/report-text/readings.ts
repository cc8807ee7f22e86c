/** An indicator's reading in words, the same on screen and on paper. */
import { formatNumber } from "../money.ts";
import type { Language } from "../wording.ts";
import {
  BASIS_NAMES,
  formatFigure,
  INDICATORS,
  NOTE_NAMES,
  REASON_NAMES,
  seriesLabel,
  SOURCE_NAMES,
  type Indicator,
  type IndicatorId,
  type Reading,
  type Reason,
  type ReportFigures,
  type Series,
} from "../report/index.ts";
import { formatDate } from "../dates.ts";
import type { AppraisedReport } from "../lease/index.ts";
import { limitRent } from "./deal-figures.ts";
import { figureStrings } from "./figures.strings.ts";
import { verdictStrings } from "./verdict.strings.ts";

export const seriesIn = (value: Reading["cityValue"]): Series =>
  Array.isArray(value) ? value : [];

export function keyLabel(
  report: ReportFigures,
  id: IndicatorId,
  key: string,
  language: Language,
): string {
  return INDICATORS[id].keys === "month"
    ? formatDate(key, language, "month")
    : seriesLabel(id, key, report.areaNames, language);
}

/** Where there is room for one figure, a mix gives its largest part and a curve its peak or end. */
function leadingEntry(id: IndicatorId, series: Series): Series[number] | undefined {
  if (id === "price_trend") return series.at(-1);
  const named = series.filter(({ key }) => key !== "other");
  return (named.length > 0 ? named : [...series]).sort((a, b) => b.value - a.value)[0];
}

export interface ReadingText {
  name: string;
  /** Null for a blank, which has a reason. */
  value: string | null;
  reason: string | null;
  /** For a mix or curve: the part or month that `value` and `city` are of. */
  part: string | null;
  city: string | null;
  /** What narrows the figure: a part of the sample, of the year, or a wider area. */
  caveats: string[];
  basis: string | null;
}

function caveatsOf({ value, n, of, months, note }: Reading, language: Language): string[] {
  const strings = figureStrings[language];
  return [
    of !== undefined && strings.knownFor(formatNumber(n), formatNumber(of)),
    months !== undefined && strings.months(months),
    note !== undefined && value !== null && NOTE_NAMES[note][language],
  ].filter((caveat) => caveat !== false);
}

function reasonText(id: IndicatorId, { reason = "no_data" }: Reading, language: Language): string {
  // The money may still come back, only later than the target.
  if (id === "walk_away_rent" && reason === "no_payback") return verdictStrings[language].noRent;
  return REASON_NAMES[reason][language];
}

/** Figures that hotels missing from the list could only raise. */
const HOTEL_COUNTS: IndicatorId[] = [
  "hotel_count",
  "room_count",
  "room_density",
  "brand_count",
  "homestays",
  "opened_rooms",
  "pipeline_rooms",
  "tier_rooms",
  "rivals_1km",
  "rival_pressure",
  "rooms_per_1k",
];

export function readingText(
  { report, appraisal }: AppraisedReport,
  id: IndicatorId,
  language: Language,
): ReadingText {
  const [reading, { name, unit }] = [appraisal.readings[id], INDICATORS[id]];
  const leading = leadingEntry(id, seriesIn(reading.value));
  const isLeast = !report.hotelsComplete && HOTEL_COUNTS.includes(id);
  const show = (value: Reading["cityValue"]): string | null => {
    const figure = Array.isArray(value)
      ? value.find(({ key }) => key === leading?.key)?.value
      : value;
    return figure == null ? null : `${isLeast ? "≥" : ""}${formatFigure(figure, unit, language)}`;
  };
  // The limit reads as it does in the verdict.
  const limit = id === "walk_away_rent" ? appraisal.answer.walkAwayRentCents : null;
  const value =
    limit === null ? show(reading.value) : limitRent(limit, appraisal, language, "sqmDay");
  return {
    name: name[language],
    value,
    reason: value === null ? reasonText(id, reading, language) : null,
    part: leading ? keyLabel(report, id, leading.key, language) : null,
    // A city report would only repeat itself.
    city: report.radiusKm === null ? null : show(reading.cityValue),
    caveats: [
      ...(isLeast && value !== null ? [figureStrings[language].atLeast] : []),
      ...caveatsOf(reading, language),
    ],
    basis: value === null ? null : BASIS_NAMES[reading.basis][language],
  };
}

const MONTHS_LISTED = 12;

/** Every part of a mix, or a curve's last year. Empty for a single figure. */
export function seriesText(
  { report, appraisal }: AppraisedReport,
  id: IndicatorId,
  language: Language,
): string {
  const [series, { keys, unit }] = [seriesIn(appraisal.readings[id].value), INDICATORS[id]];
  return (keys === "month" ? series.slice(-MONTHS_LISTED) : series)
    .map(
      ({ key, value }) =>
        `${keyLabel(report, id, key, language)} ${formatFigure(value, unit, language)}`,
    )
    .join(", ");
}

/** A mix's name, and what it counts if that isn't the usual. */
export function mixTitle(
  { appraisal }: AppraisedReport,
  id: IndicatorId,
  language: Language,
): string {
  const [{ note }, name] = [appraisal.readings[id], INDICATORS[id].name[language]];
  return note ? `${name} · ${NOTE_NAMES[note][language]}` : name;
}

export const isBlank = ({ appraisal }: AppraisedReport, id: IndicatorId): boolean =>
  appraisal.readings[id].value === null;

/** The blanks among some indicators, a line for each reason. */
export function blanksText(
  site: AppraisedReport,
  ids: readonly IndicatorId[],
  language: Language,
): string[] {
  const names = new Map<Reason, string[]>();
  for (const id of ids.filter((one) => isBlank(site, one))) {
    const reason = site.appraisal.readings[id].reason ?? "no_data";
    names.set(reason, [...(names.get(reason) ?? []), INDICATORS[id].name[language]]);
  }
  return [...names].map(([reason, list]) =>
    figureStrings[language].blankFor(REASON_NAMES[reason][language], list),
  );
}

/** Who supplied a kind of data, and as of when. */
function suppliersOf(report: ReportFigures, kind: Indicator["source"], language: Language): string {
  const strings = figureStrings[language];
  return report.sources
    .filter(({ table }) => table === kind)
    .map(({ source, asOf }) =>
      strings.asOf(report.sample ? strings.sample : source, formatDate(asOf, language, "month")),
    )
    .join("; ");
}

export function sourceText(report: ReportFigures, id: IndicatorId, language: Language): string {
  const kind = INDICATORS[id].source;
  return [SOURCE_NAMES[kind][language], suppliersOf(report, kind, language)]
    .filter(Boolean)
    .join(" · ");
}

export function sourceList(
  report: ReportFigures,
  language: Language,
): { kind: string; suppliers: string }[] {
  return (Object.keys(SOURCE_NAMES) as Indicator["source"][])
    .map((kind) => ({
      kind: SOURCE_NAMES[kind][language],
      suppliers: suppliersOf(report, kind, language),
    }))
    .filter(({ suppliers }) => suppliers !== "");
}
