/** The spreadsheet's sheets. Figures are numbers in the units that people read; all text stays text. */
import { monthSpan } from "../charts/index.ts";
import type { Language } from "../wording.ts";
import { findingsFor } from "../findings/index.ts";
import { sensitivityGrid, type AppraisedReport } from "../lease/index.ts";
import {
  INDICATOR_GROUPS,
  INDICATORS,
  UNITS,
  type IndicatorId,
  type ReportHotel,
  type Unit,
} from "../report/index.ts";
import {
  cashChart,
  claimText,
  figureStrings,
  keyLabel,
  marginText,
  planStrings,
  readingText,
  seriesIn,
  sourceList,
  sourceText,
  staleNotice,
  termRows,
  tierName,
  titleOf,
  TREND_FIELDS,
  TREND_METRICS,
  verdictText,
} from "../report-text/index.ts";
import { coverFacts } from "./cover.ts";
import { fileStrings } from "./files.strings.ts";

export type Row = (string | number | null)[];

interface Sheet {
  widths: number[];
  /** The first is the heading. */
  rows: Row[];
}

const amount = (value: unknown, unit: Unit): number | null =>
  typeof value === "number" ? Number((value * UNITS[unit].scale).toFixed(2)) : null;

const withUnit = (name: string, unit: Unit, language: Language): string =>
  `${name} (${UNITS[unit].symbol[language]})`;

function summary(site: AppraisedReport, language: Language): Sheet {
  const [{ report, appraisal }, strings, words] = [
    site,
    fileStrings[language],
    figureStrings[language],
  ];
  const verdict = verdictText(appraisal, language);
  const findings = findingsFor(appraisal);
  const remarks = (...texts: (string | false | null | undefined)[]): Row[] =>
    texts.flatMap((text) => (text ? [[null, text]] : []));
  const sides = (["strengths", "risks"] as const).flatMap((side) =>
    findings[side].map(({ headline, evidence }) => [
      words[side],
      `${headline[language]} · ${evidence[language]}`,
    ]),
  );
  const rows = [
    [strings.documentTitle, titleOf(report, language)],
    ...remarks(report.sample && strings.sampleWarning, staleNotice(report, language)),
    ...coverFacts(site, language),
    [],
    [verdict.limit?.label ?? null, verdict.limit?.value ?? null],
    ...remarks(verdict.title, verdict.reason, marginText(appraisal, language), verdict.assumes),
    ...remarks(claimText(appraisal, language)?.verdict),
    [],
    ...sides,
    [],
    ...sourceList(report, language).map(({ kind, suppliers }) => [
      words.source,
      `${kind} · ${suppliers}`,
    ]),
    ...remarks(strings.disclaimer),
  ];
  return { widths: [20, 100], rows };
}

/** One row for a figure, and one for each part of a mix or curve. */
function indicatorRows(site: AppraisedReport, id: IndicatorId, language: Language): Row[] {
  const [{ value, cityValue, n }, { unit, explanation, formula }] = [
    site.appraisal.readings[id],
    INDICATORS[id],
  ];
  const { name, reason, caveats, basis } = readingText(site, id, language);
  const parts = seriesIn(value).map((entry) => ({
    part: keyLabel(site.report, id, entry.key, language),
    here: entry.value,
    city: seriesIn(cityValue).find(({ key }) => key === entry.key)?.value,
  }));
  const notes = [reason, ...caveats].filter(Boolean).join("; ") || null;
  return (parts.length > 0 ? parts : [{ part: null, here: value, city: cityValue }]).map(
    ({ part, here, city }) => [
      ...[name, part, amount(here, unit), amount(city, unit), UNITS[unit].symbol[language] || null],
      ...[
        notes,
        n || null,
        basis,
        sourceText(site.report, id, language),
        explanation[language],
        formula[language],
      ],
    ],
  );
}

function indicators(site: AppraisedReport, language: Language): Sheet {
  const [{ columns }, words] = [fileStrings[language], figureStrings[language]];
  const heading = [
    ...[
      columns.group,
      columns.indicator,
      columns.part,
      columns.value,
      words.city,
      columns.unit,
      columns.notes,
    ],
    ...[words.sampleSize, words.basis, words.source, columns.explanation, words.formula],
  ];
  const rows = INDICATOR_GROUPS.flatMap(({ name, ids }) =>
    ids.flatMap((id) => indicatorRows(site, id, language)).map((row) => [name[language], ...row]),
  );
  return { widths: [20, 18, 16, 13, 13, 11, 26, 11, 10, 44, 60, 60], rows: [heading, ...rows] };
}

function plan({ appraisal }: AppraisedReport, language: Language): Sheet {
  const [{ columns }, words] = [fileStrings[language], figureStrings[language]];
  const rows: Row[] = [
    [columns.term, columns.value, columns.unit, words.basis],
    ...termRows(appraisal, language).map((row) => [row.label, row.amount, row.unit, row.origin]),
  ];
  if (appraisal.plan.brand) rows.push([planStrings[language].brand, appraisal.plan.brand]);
  if (appraisal.terms) {
    const grid = sensitivityGrid(appraisal.terms, appraisal.yearlyRentCents);
    const { occupancy, adr } = INDICATORS;
    const axes = `${withUnit(occupancy.name[language], "share", language)} × ${withUnit(adr.name[language], "yuan", language)}`;
    rows.push(
      [],
      [planStrings[language].gridRent],
      [axes, ...grid.adrsCents.map((cents) => amount(cents, "yuan"))],
      ...grid.rows.map((row) => [
        amount(row.occupancy, "share"),
        ...row.cells.map((cell) => amount(cell.walkAwayRent, "rent") ?? "—"),
      ]),
    );
  }
  return { widths: [30, 14, 14, 14, 14, 14], rows };
}

function cash({ appraisal }: AppraisedReport, language: Language): Sheet {
  const chart = cashChart(appraisal, language);
  const series = chart?.series ?? [];
  const heading = series.map(({ name }) => withUnit(`${chart?.title} · ${name}`, "yuan", language));
  const rows = (chart?.labels ?? []).map((_, month) => [
    month,
    ...series.map(({ values }) => amount(Math.round((values[month] ?? 0) / 100) * 100, "yuan")),
  ]);
  return {
    widths: [10, 42, 42],
    rows: [[fileStrings[language].columns.month, ...heading], ...rows],
  };
}

function hotels({ report }: AppraisedReport, language: Language): Sheet {
  const { columns, open, coming } = fileStrings[language];
  const price = withUnit(figureStrings[language].listPrice, "yuan", language);
  const rowFor =
    (status: string) =>
    (hotel: ReportHotel): Row => [
      ...[
        hotel.name,
        status,
        tierName(hotel.tier, language),
        hotel.brand,
        hotel.rooms,
        hotel.rating,
      ],
      ...[
        amount(hotel.adrCents, "yuan"),
        report.radiusKm === null ? null : hotel.km,
        hotel.lat,
        hotel.lng,
      ],
    ];
  const heading = [
    ...[columns.name, columns.status, columns.tier, columns.brand, columns.rooms, columns.rating],
    ...[price, columns.km, columns.lat, columns.lng],
  ];
  const rows = [...report.hotels.map(rowFor(open)), ...report.pipelineHotels.map(rowFor(coming))];
  return { widths: [44, 10, 12, 20, 9, 9, 14, 14, 12, 12], rows: [heading, ...rows] };
}

function months({ report, appraisal: { tier } }: AppraisedReport, language: Language): Sheet {
  const words = figureStrings[language];
  const trends = [
    { scope: words.allTiers, trend: report.performanceTrend },
    { scope: tierName(tier, language), trend: report.tierTrends[tier] },
  ].flatMap((one) =>
    TREND_METRICS.map((metric) => ({ ...one, ...INDICATORS[metric], field: TREND_FIELDS[metric] })),
  );
  const heading = [
    fileStrings[language].columns.month,
    withUnit(words.listPrice, "yuan", language),
    ...trends.map(({ scope, name, unit }) =>
      withUnit(`${scope} · ${name[language]}`, unit, language),
    ),
  ];
  const span = monthSpan(
    [...report.priceTrend, ...report.performanceTrend].map(({ month }) => month),
  );
  const rows = span.map((month) => [
    month,
    amount(report.priceTrend.find((row) => row.month === month)?.adrCents, "yuan"),
    ...trends.map(({ trend, field, unit }) =>
      amount(trend.find((row) => row.month === month)?.[field], unit),
    ),
  ]);
  return { widths: [10, 16, ...trends.map(() => 25)], rows: [heading, ...rows] };
}

export const SHEETS = { summary, indicators, plan, cash, hotels, months };
