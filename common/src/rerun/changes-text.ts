/** What changed between a report and the one that it ran again, in words. */
import { appraiseReport, type Appraisal, type AppraisedReport } from "../lease/index.ts";
import { formatYuan } from "../money.ts";
import { hotelRow, verdictText, wholePercent, type NamedRow } from "../report-text/index.ts";
import { INDICATORS, type ReportHotel, type SiteReport } from "../report/index.ts";
import type { Language } from "../wording.ts";
import { changesStrings } from "./changes.strings.ts";
import { hotelChanges } from "./hotel-changes.ts";
import type { HotelCounts } from "./newer-data.schema.ts";
import { priceEffect } from "./price-effects.ts";

export function countsText(counts: HotelCounts, language: Language): string {
  const strings = changesStrings[language];
  const kinds = (["opened", "closed", "repriced"] as const).filter((kind) => counts[kind] > 0);
  if (kinds.length === 0) return strings.noHotelChanged;
  return strings.ofHotels(kinds.map((kind) => strings.counts[kind](counts[kind])));
}

/** Today's plan and survey on the earlier data, so that only the data differs. */
export const appraiseEarlier = (
  earlier: SiteReport,
  { report, appraisal }: AppraisedReport,
): AppraisedReport =>
  appraiseReport({
    ...earlier,
    plan: { ...report.plan, tier: appraisal.tier },
    survey: report.survey,
  });

function answerFigures(appraisal: Appraisal, language: Language): Map<string, string | null> {
  const [{ answer, market }, strings] = [appraisal, changesStrings[language]];
  const { title, chance, limit, payback } = verdictText(appraisal, language);
  const figures = [
    answer.verdict === "needs_terms" ? null : { label: strings.verdict, value: title },
    chance,
    limit,
    payback,
    market.outlook && {
      label: strings.forecastPrice,
      value: formatYuan(market.outlook.listPriceCents),
    },
    appraisal.adr && {
      label: INDICATORS.adr.name[language],
      value: formatYuan(appraisal.adr.value),
    },
    { label: INDICATORS.occupancy.name[language], value: wholePercent(appraisal.occupancy.value) },
  ];
  return new Map(
    figures.filter((figure) => figure !== null).map(({ label, value }) => [label, value]),
  );
}

export function answerChanges(
  earlier: Appraisal,
  later: Appraisal,
  language: Language,
): Record<"label" | "before" | "after", string>[] {
  const before = answerFigures(earlier, language);
  return [...answerFigures(later, language)].map(([label, after]) => ({
    label,
    before: before.get(label) ?? "—",
    after: after ?? "—",
  }));
}

/** Those that move the forecast most come first, then the nearest. Empty lists are left out. */
export function hotelChangeLists(
  earlier: AppraisedReport,
  later: AppraisedReport,
  language: Language,
): { title: string; rows: NamedRow[] }[] {
  const strings = changesStrings[language];
  function row(
    hotel: ReportHotel,
    effectCents: number,
    remark?: string,
  ): NamedRow & { size: number } {
    const size = Math.round(Math.abs(effectCents) / 100);
    const effect =
      size > 0 && strings.effect((effectCents > 0 ? "+" : "") + formatYuan(effectCents));
    const { name, details, figure } = hotelRow(hotel, language);
    return { name, figure, size, details: [details, remark, effect].filter(Boolean).join("\n") };
  }
  const price = ({ adrCents }: ReportHotel): string => formatYuan(adrCents ?? 0);

  const { opened, closed, repriced, renamed } = hotelChanges(
    earlier.report.hotels,
    later.report.hotels,
  );
  const coming = hotelChanges(earlier.report.pipelineHotels, later.report.pipelineHotels).opened;
  const lists = {
    opened: opened.map((hotel) => row(hotel, -priceEffect(later, hotel, null))),
    closed: closed.map((hotel) => row(hotel, priceEffect(earlier, hotel, null))),
    repriced: repriced.map(({ before, after }) => ({
      ...row(after, priceEffect(earlier, before, after.adrCents)),
      figure: `${price(before)} → ${price(after)}`,
    })),
    coming: coming.map((hotel) => row(hotel, 0)),
    renamed: renamed.map(({ before, after }) => row(after, 0, strings.formerly(before.name))),
  };
  return (Object.keys(lists) as (keyof typeof lists)[])
    .filter((kind) => lists[kind].length > 0)
    .map((kind) => ({
      title: strings.lists[kind],
      rows: lists[kind].sort((a, b) => b.size - a.size),
    }));
}
