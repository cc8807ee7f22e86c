/** What a hotel would achieve here: the forecast's figures, else the best that the indicators give. */
import {
  ASSUMED_ACHIEVED_SHARE,
  ASSUMED_OCCUPANCY,
  dilution,
  outlookFor,
  revparSpread,
  type HotelChoice,
  type Outlook,
  type Survey,
} from "../forecast/index.ts";
import { numberIn, type Reading, type ReportFigures } from "../report/index.ts";
import type { Tier } from "../tiers.ts";
import type { Wording } from "../wording.ts";

const ORIGIN_NAMES = {
  entered: { en: "your figure", zh: "您填写的数值" },
  claimed: { en: "the seller’s figure", zh: "卖方的说法" },
  forecast: { en: "forecast", zh: "预测值" },
  forecastListPrice: { en: "assumed 90% of the forecast list price", zh: "假设为预测挂牌价的九折" },
  surveyed: { en: "forecast with your survey", zh: "结合实地调研的预测" },
  tier: { en: "this tier nearby", zh: "周边同档水平" },
  city: { en: "this tier citywide", zh: "全市同档水平" },
  listPrice: {
    en: "assumed 90% of this tier’s list price nearby",
    zh: "假设为周边同档挂牌价的九折",
  },
  cityListPrice: {
    en: "assumed 90% of this tier’s list price citywide",
    zh: "假设为全市同档挂牌价的九折",
  },
  ruleOfThumb: { en: "assumed, for want of data", zh: "缺少数据，仅为假设" },
} satisfies Record<string, Wording>;
type Origin = keyof typeof ORIGIN_NAMES;

/** An ADR or an occupancy, and where it came from. */
export interface Estimate {
  value: number;
  from: Origin;
}

const CITYWIDE: Partial<Record<Origin, Origin>> = { tier: "city", listPrice: "cityListPrice" };

/** A city report's own figures are the city's, not those of a circle. */
export const originName = (from: Origin, { wholeCity }: { wholeCity: boolean }): Wording =>
  ORIGIN_NAMES[(wholeCity && CITYWIDE[from]) || from];

export const estimate = (value: number | null | undefined, from: Origin): Estimate | null =>
  value == null ? null : { value, from };

export interface Market {
  /** Null for a report made before forecasts were, or a tier that the forecast lacks. */
  outlook: Outlook | null;
  /** Null if the report has no price for the tier. */
  adr: Estimate | null;
  /** Once all new rooms are open. */
  occupancy: Estimate;
  /** The standard deviation of the log of revenue per room. */
  spread: number;
}

const OCCUPANCY_ORIGINS = {
  assumed: "ruleOfThumb",
  blocks: "forecast",
  surveyed: "surveyed",
} as const;

const fromOutlook = (outlook: Outlook): Market => ({
  outlook,
  adr: {
    value: outlook.adrCents,
    from: outlook.sources.adr === "assumed" ? "forecastListPrice" : "forecast",
  },
  occupancy: { value: outlook.occupancy, from: OCCUPANCY_ORIGINS[outlook.sources.occupancy] },
  spread: outlook.revparSpread,
});

/** A tier's median misses a held-out hotel's price by about 23%, which is this in logs. */
const TIER_MEDIAN_SPREAD = 0.33;

// Part of a year is one season, so it is never used.
const fullYear = (reading: Reading): number | null =>
  reading.months === undefined ? numberIn(reading) : null;

const cityFullYear = ({ cityValue, cityMonths }: Reading): number | null =>
  typeof cityValue === "number" && cityMonths === undefined ? cityValue : null;

function tierAdr({ tier_adr, tier_price }: ReportFigures["tiers"][Tier]): Estimate | null {
  const achieved = (listPrice: Reading["cityValue"]): number | null =>
    typeof listPrice === "number" ? Math.round(listPrice * ASSUMED_ACHIEVED_SHARE.value) : null;
  return (
    estimate(fullYear(tier_adr), "tier") ??
    estimate(cityFullYear(tier_adr), "city") ??
    estimate(achieved(tier_price.value), "listPrice") ??
    estimate(achieved(tier_price.cityValue), "cityListPrice")
  );
}

function fromIndicators(report: ReportFigures, { tier, newRooms }: HotelChoice): Market {
  const { tier_occ } = report.tiers[tier];
  const measured = estimate(fullYear(tier_occ), "tier") ?? estimate(cityFullYear(tier_occ), "city");
  const today = measured ? { value: measured.value, error: 0 } : ASSUMED_OCCUPANCY;
  const openRooms = numberIn(report.indicators.room_count);
  const comingRooms = numberIn(report.indicators.pipeline_rooms) ?? 0;
  const kept = openRooms === null ? 1 : dilution(openRooms, comingRooms + newRooms);
  return {
    outlook: null,
    adr: tierAdr(report.tiers[tier]),
    occupancy: { value: today.value * kept, from: measured?.from ?? "ruleOfThumb" },
    spread: revparSpread(TIER_MEDIAN_SPREAD, ASSUMED_ACHIEVED_SHARE, today),
  };
}

export function marketFor(
  report: ReportFigures,
  choice: HotelChoice,
  survey: Survey | null,
): Market {
  const outlook = report.forecast && outlookFor(report.forecast, choice, survey);
  return outlook ? fromOutlook(outlook) : fromIndicators(report, choice);
}
