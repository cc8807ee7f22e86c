/** What each chart shows. The screens draw these with react-native-svg, and the printed report as SVG text. */
import { formatNumber, formatYuanCompact } from "../money.ts";
import { TIER_NAMES, tierSchema } from "../tiers.ts";
import type { Language } from "../wording.ts";
import { cashCurve, yearlyRent, type Appraisal, type AppraisedReport } from "../lease/index.ts";
import { INDICATORS, type IndicatorId } from "../report/index.ts";
import { formatsFor, monthAxis, type ChartProps, type ShareItem } from "../charts/index.ts";
import { figureStrings } from "./figures.strings.ts";
import { tierColor } from "./named-rows.ts";
import { keyLabel, seriesIn } from "./readings.ts";

/** Null with under two months, which are no trend. */
export function priceChart({ report }: AppraisedReport, language: Language): ChartProps | null {
  if (report.priceTrend.length < 2) return null;
  const strings = figureStrings[language];
  const { valuesOf, ...axis } = monthAxis(report.priceTrend, language);
  return {
    ...axis,
    ...formatsFor("yuan", language),
    title: strings.priceChart,
    series: [
      { name: strings.allTiers, values: valuesOf(report.priceTrend, (row) => row.adrCents) },
    ],
  };
}

export const TREND_FIELDS = {
  occupancy: "occupancy",
  adr: "achievedAdrCents",
  revpar: "revparCents",
} as const;
export type TrendMetric = keyof typeof TREND_FIELDS;
export const TREND_METRICS = Object.keys(TREND_FIELDS) as TrendMetric[];

export function performanceChart(
  { report, appraisal: { tier } }: AppraisedReport,
  metric: TrendMetric,
  language: Language,
): ChartProps | null {
  if (report.performanceTrend.length === 0) return null;
  const strings = figureStrings[language];
  const { valuesOf, ...axis } = monthAxis(report.performanceTrend, language);
  const series = [
    { name: TIER_NAMES[tier][language], rows: report.tierTrends[tier], color: tierColor(tier) },
    { name: strings.allTiers, rows: report.performanceTrend, dashed: true },
  ].map(({ rows, ...line }) => ({
    ...line,
    values: valuesOf(rows, (row) => row[TREND_FIELDS[metric]]),
  }));
  const { name, unit } = INDICATORS[metric];
  return { ...axis, ...formatsFor(unit, language), title: strings.byMonth(name[language]), series };
}

/** An index by month, about its 100. */
export function curveChart(
  { appraisal }: AppraisedReport,
  id: IndicatorId,
  language: Language,
): ChartProps | null {
  const rows = seriesIn(appraisal.readings[id].value).map(({ key, value }) => ({
    month: key,
    value,
  }));
  if (rows.length === 0) return null;
  const { name, unit } = INDICATORS[id];
  const title = id === "season_curve" ? figureStrings[language].seasonChart : name[language];
  const { valuesOf, ...axis } = monthAxis(rows, language);
  const series = [{ name: title, values: valuesOf(rows, (row) => row.value) }];
  return { ...axis, ...formatsFor(unit, language), title, series, baseline: 1 };
}

/** A histogram, which opens on its tallest band. */
export function bandsChart(site: AppraisedReport, language: Language): ChartProps | null {
  const bands = mixItems(site, "price_bands", language);
  if (bands.length === 0) return null;
  const [title, values] = [INDICATORS.price_bands.name[language], bands.map(({ value }) => value)];
  return {
    ...formatsFor("share", language),
    title,
    labels: bands.map(({ label }) => label),
    axisLabels: bands.map(({ label }) => label.split("–")[0]),
    series: [{ name: figureStrings[language].shareOfHotels, values }],
    initialSlot: values.indexOf(Math.max(...values)),
  };
}

export function mixItems(
  { report, appraisal }: AppraisedReport,
  id: IndicatorId,
  language: Language,
): ShareItem[] {
  const { value, cityValue } = appraisal.readings[id];
  const inCity = seriesIn(report.radiusKm === null ? null : cityValue);
  return seriesIn(value).map(({ key, value: share }) => ({
    label: keyLabel(report, id, key, language),
    value: share,
    // The city's "other" is another remainder, and no comparison.
    reference: key === "other" ? undefined : inCity.find((entry) => entry.key === key)?.value,
    color:
      id === "tier_mix"
        ? tierColor(tierSchema.parse(key))
        : key === "other"
          ? "muted-foreground"
          : undefined,
  }));
}

/** As the deal stands, and at its walk-away rent or highest price. Null until it has a verdict. */
export function cashChart(
  { terms, yearlyRentCents: rent, answer, plan }: Appraisal,
  language: Language,
): ChartProps | null {
  if (!terms || rent === null || answer.verdict === "needs_terms") return null;
  const strings = figureStrings[language];
  const { highestPriceCents: upfrontCents, walkAwayRentCents: cents } = answer;
  const series = [{ name: strings.asOffered, values: cashCurve(terms, rent), dashed: false }];
  if (upfrontCents !== null) {
    const values = cashCurve({ ...terms, upfrontCents }, rent);
    series.push({ name: strings.atHighestPrice, values, dashed: true });
  } else if (cents !== null && !plan.takeover) {
    const values = cashCurve(terms, yearlyRent({ cents, per: "sqmDay" }, terms.areaSqm));
    series.push({ name: strings.atWalkAway, values, dashed: true });
  }
  const months = Array.from({ length: terms.leaseMonths + 1 }, (_, month) => month);
  return {
    title: strings.cashChart,
    labels: months.map(strings.leaseMonth),
    axisLabels: months.map((month) => formatNumber(month)),
    series,
    format: (cents) => formatYuanCompact(cents, language),
    baseline: 0,
    initialSlot: answer.paybackMonths ?? answer.targetMonth,
  };
}
