/** What a report is called, what it covers, and how old its data is. */
import { monthAt, parseMonth } from "../months.ts";
import type { Language } from "../wording.ts";
import type { ReportFigures, ReportSummary } from "../report/index.ts";
import { formatDate } from "../dates.ts";
import { figureStrings } from "./figures.strings.ts";

type Heading = Omit<ReportSummary, "hotelCount">;

const STALE_AFTER_MONTHS = 3;

export function placeOf(
  { areaNames, cityCode, districtCode }: Heading,
  language: Language,
): string {
  const [city, district] = [cityCode, districtCode].map(
    (code) => areaNames[code ?? ""]?.[language],
  );
  if (!district || district === city) return city ?? cityCode;
  return language === "zh" ? `${city}${district}` : `${district}, ${city}`;
}

export const titleOf = (report: Heading, language: Language): string =>
  report.name ?? placeOf(report, language);

export function reachOf({ radiusKm }: Heading, language: Language): string {
  const strings = figureStrings[language];
  return radiusKm === null ? strings.wholeCity : strings.radius(radiusKm);
}

/** Its place, unless that is its title. */
export const subtitleOf = (report: Heading, language: Language): string | undefined =>
  report.name === null ? undefined : placeOf(report, language);

export const reachAndDate = (report: Heading, language: Language): string =>
  `${reachOf(report, language)} · ${formatDate(report.createdAt, language)}`;

/** Measured from today, since a saved report ages too. Null while all is fresh. */
export function staleNotice(
  report: ReportFigures,
  language: Language,
  now = new Date(),
): string | null {
  const strings = figureStrings[language];
  const registers = report.sources
    .filter(({ table }) => table === "hotels")
    .map(({ asOf }) => asOf);
  const ends = [
    [strings.staleParts.hotels, registers.sort().at(-1)],
    [strings.staleParts.prices, report.latest.priceMonth],
    [strings.staleParts.performance, report.latest.performanceMonth],
  ] as const;
  const stale = ends.flatMap(([part, month]) =>
    month && monthAt(now) - parseMonth(month) > STALE_AFTER_MONTHS
      ? [strings.endsIn(part, formatDate(month, language, "month"))]
      : [],
  );
  return stale.length > 0 ? strings.stale(stale) : null;
}
