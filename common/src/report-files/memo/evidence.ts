/** The memo's parts that say what the answer rests on. */
import { groups } from "d3-array";
import { findingsFor } from "../../findings/index.ts";
import { surveyOf, type WeighedHotel } from "../../forecast/index.ts";
import { originName, type Appraisal, type AppraisedReport } from "../../lease/index.ts";
import { formatNumber, formatYuan } from "../../money.ts";
import {
  accuracyText,
  areaText,
  figureStrings,
  forecastFigures,
  rankingNote,
  scanStrings,
  sourceList,
  tierName,
  wholePercent,
} from "../../report-text/index.ts";
import {
  formatFigure,
  INDICATORS,
  RIVAL_COUNT,
  rivalsIn,
  type ReportFigures,
  type ReportHotel,
} from "../../report/index.ts";
import type { Language } from "../../wording.ts";
import { coverStrings } from "../cover/index.ts";
import { tiles } from "./deal.ts";
import { block, html, note, table, type Content } from "./markup.ts";
import { memoStrings } from "./memo.strings.ts";
import { siteMap } from "./site-map.ts";

export function forecast({ report, appraisal }: AppraisedReport, language: Language): Content {
  const { outlook, adr, occupancy } = appraisal.market;
  const figures = outlook && forecastFigures(outlook, language);
  return block(
    memoStrings[language].forecast,
    tiles([
      figures && figures.listPrice,
      adr && {
        label: INDICATORS.adr.name[language],
        value: formatYuan(adr.value),
        note: originName(adr.from, appraisal)[language],
      },
      {
        label: INDICATORS.occupancy.name[language],
        value: wholePercent(occupancy.value),
        note: originName(occupancy.from, appraisal)[language],
      },
      figures && figures.revpar,
    ]),
    outlook && note(accuracyText(report, language)),
  );
}

type Comparable = Omit<ReportHotel, "rating"> & Partial<Pick<WeighedHotel, "weight" | "change">>;

/** Nearest first. A report with no forecast has only the nearest hotels of the tier. */
function comparablesIn({ report, appraisal: { market, tier } }: AppraisedReport): Comparable[] {
  if (!market.outlook) return rivalsIn(report, tier);
  return market.outlook.evidence
    .filter(({ weight }) => weight > 0)
    .slice(0, RIVAL_COUNT)
    .map((hotel) => ({
      ...hotel,
      adrCents: hotel.priceCents,
      rooms: surveyOf(report.survey, hotel)?.rooms ?? hotel.rooms,
    }))
    .sort((a, b) => a.km - b.km);
}

export function comparables(appraised: AppraisedReport, language: Language): Content {
  const [{ report, appraisal }, strings] = [appraised, memoStrings[language]];
  if (report.radiusKm === null) return null;
  const hotels = comparablesIn(appraised);
  const hasRooms = hotels.some((hotel) => hotel.rooms !== null);
  const isWeighed = appraisal.market.outlook !== null;
  const { name, km, rooms, price, weight } = strings.hotelColumns;
  const rows = hotels.map((hotel, at) => [
    html`<b>${at + 1}</b> ${hotel.name}`,
    formatNumber(hotel.km, 2),
    hasRooms && (hotel.rooms ?? "—"),
    [hotel.change && "† ", hotel.adrCents === null ? "—" : formatYuan(hotel.adrCents)],
    hotel.weight !== undefined && formatFigure(hotel.weight, "share", language),
  ]);
  const list = [
    table([name, km, hasRooms && rooms, price, isWeighed && weight], rows),
    note([
      isWeighed && strings.weighted,
      hotels.some(({ change }) => change) && ` ${strings.seen}`,
    ]),
  ];
  const none = note(figureStrings[language].noRivals(tierName(appraisal.tier, language)));
  return block(
    strings.comparables,
    html`<div class="pair with-map">
      ${siteMap(report, hotels, language)}
      <div>${rows.length > 0 ? list : none}</div>
    </div>`,
  );
}

/** What a city report has in place of comparables. */
export function bestAreas(
  { report: { scan, areas }, appraisal: { tier } }: AppraisedReport,
  language: Language,
): Content {
  if (!scan || !areas?.[tier].length) return null;
  const strings = scanStrings[language];
  const rows = areas[tier].map((area, at) => {
    const { name, district, rent, why, grade } = areaText(area, scan, tier, language);
    const details = [district, ...why, strings.grades[grade]].filter(Boolean).join(" · ");
    return [html`<b>${at + 1} ${name}</b> <small>${details}</small>`, rent];
  });
  return block(
    strings.bestAreas,
    table(["", strings.rentUnit], rows),
    note(rankingNote(areas[tier], language)),
  );
}

export function findings(
  appraisal: Appraisal,
  side: "risks" | "strengths",
  language: Language,
): Content {
  const [found, words] = [findingsFor(appraisal), figureStrings[language]];
  const lines = found[side].map(
    ({ headline, evidence }) =>
      html`<p><b>${headline[language]}</b><br />${evidence[language]}</p>`,
  );
  const caveats = [lines.length === 0 && `${words.noRisks} `, words.judged(found.judged, found.of)];
  return block(words[side], lines, side === "risks" && note(caveats));
}

export function sources(report: ReportFigures, language: Language): Content {
  const bySupplier = groups(sourceList(report, language), ({ suppliers }) => suppliers);
  const lines = bySupplier.map(([suppliers, kinds]) =>
    memoStrings[language].pair(kinds.map(({ kind }) => kind).join(" · "), suppliers),
  );
  return block(
    figureStrings[language].sources,
    note(lines.join(" ")),
    note(coverStrings[language].disclaimer),
  );
}
