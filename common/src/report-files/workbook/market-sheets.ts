/** The sheets of evidence. Figures are numbers in the units that people read; all text stays text. */
import { monthSpan } from "../../charts/index.ts";
import type { AppraisedReport } from "../../lease/index.ts";
import {
  figureStrings,
  isBlank,
  keyLabel,
  readingText,
  seriesIn,
  sourceText,
  tierName,
  TREND_FIELDS,
  TREND_METRICS,
} from "../../report-text/index.ts";
import {
  INDICATOR_GROUPS,
  INDICATORS,
  UNITS,
  type IndicatorId,
  type ReportHotel,
  type Unit,
} from "../../report/index.ts";
import type { Language } from "../../wording.ts";
import { rivalStatus } from "../cover/index.ts";
import type { Row, Sheet } from "./sheet.ts";
import { workbookStrings } from "./workbook.strings.ts";

const amount = (value: unknown, unit: Unit): number | null =>
  typeof value === "number" ? Number((value * UNITS[unit].scale).toFixed(2)) : null;

const withUnit = (name: string, unit: Unit, language: Language): string =>
  `${name} (${UNITS[unit].symbol[language]})`;

/** One row for a figure, and one for each part of a mix or curve. */
function indicatorRows(appraised: AppraisedReport, id: IndicatorId, language: Language): Row[] {
  const [{ value, cityValue, n }, { unit, explanation, formula }] = [
    appraised.appraisal.readings[id],
    INDICATORS[id],
  ];
  const { name, reason, caveats, basis } = readingText(appraised, id, language);
  const parts = seriesIn(value).map((entry) => ({
    part: keyLabel(appraised.report, id, entry.key, language),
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
        sourceText(appraised.report, id, language),
        explanation[language],
        formula[language],
      ],
    ],
  );
}

export function indicatorsSheet(appraised: AppraisedReport, language: Language): Sheet {
  const [{ columns }, words] = [workbookStrings[language], figureStrings[language]];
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
    ids
      .filter((id) => !isBlank(appraised, id))
      .flatMap((id) => indicatorRows(appraised, id, language))
      .map((row) => [name[language], ...row]),
  );
  return { widths: [20, 18, 16, 13, 13, 11, 26, 11, 10, 44, 60, 60], rows: [heading, ...rows] };
}

export function hotelsSheet({ report }: AppraisedReport, language: Language): Sheet {
  const { columns, open, coming } = workbookStrings[language];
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

export function monthsSheet(
  { report, appraisal: { tier } }: AppraisedReport,
  language: Language,
): Sheet {
  const words = figureStrings[language];
  const trends = [
    { scope: words.allTiers, trend: report.performanceTrend },
    { scope: tierName(tier, language), trend: report.tierTrends[tier] },
  ].flatMap((one) =>
    TREND_METRICS.map((metric) => ({ ...one, ...INDICATORS[metric], field: TREND_FIELDS[metric] })),
  );
  const heading = [
    workbookStrings[language].lines.month,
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

/** A row for each night, or one for a hotel that has none. */
export function surveySheet({ report }: AppraisedReport, language: Language): Sheet {
  const { name, status, rooms, date, price, taken, notes } = workbookStrings[language].columns;
  const rows = (report.survey?.rivals ?? []).flatMap((rival) =>
    (rival.visits.length > 0 ? rival.visits : [null]).map((visit, at): Row => [
      ...[rival.name, rivalStatus(rival, language), rival.rooms],
      ...[visit?.date ?? null, amount(visit?.priceCents, "yuan"), visit?.roomsTaken ?? null],
      (at === 0 && rival.note) || null,
    ]),
  );
  return {
    widths: [44, 12, 9, 12, 12, 12, 60],
    rows: [[name, status, rooms, date, price, taken, notes], ...rows],
  };
}
