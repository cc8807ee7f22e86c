/** The forecast in words, the same on screen, in the memo and in the command. */
import { RANGE_DEVIATIONS, type Outlook } from "../forecast/index.ts";
import type { AppraisedReport } from "../lease/index.ts";
import { formatNumber, formatYuan } from "../money.ts";
import { formatFigure, type ReportFigures } from "../report/index.ts";
import { TIER_NAMES } from "../tiers.ts";
import type { Language } from "../wording.ts";
import { wholePercent } from "./deal-figures.ts";
import { forecastStrings } from "./forecast.strings.ts";
import type { LabelledFigure } from "./verdict.ts";

const cityOf = ({ areaNames, cityCode }: ReportFigures, language: Language): string =>
  areaNames[cityCode]?.[language] ?? cityCode;

/** How far off forecasts have been in the report's city. */
export function accuracyText(report: ReportFigures, language: Language): string {
  const [strings, accuracy] = [forecastStrings[language], report.forecast?.accuracy];
  if (!accuracy) return strings.untested(cityOf(report, language));
  const sentence = strings.accuracy(
    cityOf(report, language),
    wholePercent(accuracy.medianError),
    formatNumber(accuracy.hotels),
    wholePercent(accuracy.rangeCoverage),
  );
  return report.sample ? strings.invented(sentence) : sentence;
}

export function forecastFigures(
  outlook: Outlook,
  language: Language,
): Record<"listPrice" | "adr" | "occupancy" | "revpar", LabelledFigure> {
  const [{ sources, steps }, strings] = [outlook, forecastStrings[language]];
  const revpar = outlook.adrCents * outlook.occupancy;
  const reach = Math.exp(RANGE_DEVIATIONS * outlook.revparSpread);
  return {
    listPrice: {
      label: strings.listPrice,
      value: formatYuan(outlook.listPriceCents),
      note: strings.range(formatYuan(outlook.lowCents), formatYuan(outlook.highCents)),
    },
    adr: {
      label: strings.adr,
      value: formatYuan(outlook.adrCents),
      note:
        sources.adr === "assumed"
          ? strings.assumedShare(wholePercent(steps.achievedShare))
          : strings.sources.blocks,
    },
    occupancy: {
      label: strings.occupancy,
      value: wholePercent(outlook.occupancy),
      note: strings.sources[sources.occupancy],
    },
    revpar: {
      label: strings.revpar,
      value: formatYuan(revpar),
      note: strings.range(formatYuan(revpar / reach), formatYuan(revpar * reach)),
    },
  };
}

/** A figure, and the steps that lead to it. */
export interface Derivation {
  steps: LabelledFigure[];
  result: LabelledFigure;
}

/** Between the amounts as they are shown, so that a column of steps adds up. */
function yuanStep(fromCents: number, toCents: number): string {
  const yuan = Math.round(toCents / 100) - Math.round(fromCents / 100);
  return `${yuan > 0 ? "+" : ""}${formatYuan(yuan * 100)}`;
}

function priceSteps(
  { report, appraisal }: AppraisedReport,
  outlook: Outlook,
  language: Language,
): (LabelledFigure | false)[] {
  const [{ brand, steps }, strings] = [outlook, forecastStrings[language]];
  const { plan } = appraisal;
  const brandedCents = steps.levelCents + steps.brandCents;
  return [
    {
      label: strings.level(TIER_NAMES[outlook.tier][language]),
      value: formatYuan(steps.levelCents),
      note: strings.levelNote(cityOf(report, language)),
    },
    Boolean(plan.brand ?? plan.independent) && {
      label: plan.brand ? strings.brand : strings.noBrand,
      value: yuanStep(steps.levelCents, brandedCents),
      note: plan.brand
        ? strings.brandNote(plan.brand, brand?.pricedHotels ?? 0)
        : strings.noBrandNote,
    },
    !appraisal.wholeCity && {
      label: strings.location,
      value: yuanStep(brandedCents, outlook.listPriceCents),
      note: strings.locationNote,
    },
  ];
}

function adrSteps(outlook: Outlook, language: Language): (LabelledFigure | false)[] {
  const [{ listPriceCents, adrCents, steps, sources }, strings] = [
    outlook,
    forecastStrings[language],
  ];
  const yearCents = listPriceCents * steps.yearPriceRatio;
  const achieved = sources.adr === "assumed" ? strings.achievedAssumed : strings.achieved;
  return [
    steps.yearPriceRatio !== 1 && {
      label: strings.season,
      value: yuanStep(listPriceCents, yearCents),
      note: strings.seasonNote,
    },
    {
      label: strings.discounts,
      value: yuanStep(yearCents, adrCents),
      note: achieved(wholePercent(steps.achievedShare)),
    },
  ];
}

function occupancySteps(
  { report, appraisal }: AppraisedReport,
  outlook: Outlook,
  language: Language,
): LabelledFigure[] {
  const strings = forecastStrings[language];
  const coming = Math.round(report.forecast?.supply.comingRooms ?? 0);
  const supply = [
    appraisal.addedRooms > 0 && strings.ownRooms(formatNumber(appraisal.addedRooms)),
    coming > 0 && strings.comingRooms(formatNumber(coming)),
    !report.hotelsComplete && strings.moreMayCome,
  ].filter(Boolean);
  return [
    {
      label: strings.market,
      value: formatFigure(outlook.steps.marketOccupancy, "share", language),
      note: strings.sources[outlook.sources.occupancy],
    },
    {
      label: strings.supply,
      value: formatFigure(outlook.steps.newSupply, "points", language),
      note: supply.join(" · ") || strings.noSupply,
    },
  ];
}

/** From the tier's level to the list price, from that to ADR, and from today's occupancy to this hotel's. */
export function forecastSteps(
  appraised: AppraisedReport,
  outlook: Outlook,
  language: Language,
): Derivation[] {
  const { listPrice, adr, occupancy } = forecastFigures(outlook, language);
  return [
    { steps: priceSteps(appraised, outlook, language), result: listPrice },
    { steps: adrSteps(outlook, language), result: adr },
    { steps: occupancySteps(appraised, outlook, language), result: occupancy },
  ].map(({ steps, result }) => ({ steps: steps.filter((step) => step !== false), result }));
}
