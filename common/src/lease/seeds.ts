/** The occupancy and ADR that a plan starts from, each from the best evidence that a report has. */
import { blank, numberIn, type Reading, type ReportFigures } from "../report/index.ts";
import type { Tier } from "../tiers.ts";
import type { Wording } from "../wording.ts";
import { DAYS_A_YEAR } from "./cash.ts";

export type TierReadings = ReportFigures["tiers"][Tier];

const SEED_NAMES = {
  entered: { en: "your figure", zh: "您填写的数值" },
  diluted: {
    en: "this tier nearby, once all new rooms open",
    zh: "周边同档水平，计入新增客房后",
  },
  cityDiluted: {
    en: "this tier citywide, once all new rooms open",
    zh: "全市同档水平，计入新增客房后",
  },
  tier: { en: "this tier nearby", zh: "周边同档水平" },
  city: { en: "this tier citywide", zh: "全市同档水平" },
  listPrice: { en: "90% of this tier’s list price nearby", zh: "周边同档挂牌价的九折" },
  cityListPrice: { en: "90% of this tier’s list price citywide", zh: "全市同档挂牌价的九折" },
  ruleOfThumb: { en: "a rule of thumb, for want of data", zh: "缺少数据，取经验值" },
} satisfies Record<string, Wording>;

export interface Seed {
  value: number;
  from: keyof typeof SEED_NAMES;
}

const CITYWIDE: Partial<Record<Seed["from"], Seed["from"]>> = {
  diluted: "cityDiluted",
  tier: "city",
  listPrice: "cityListPrice",
};

/** Where a figure came from. A city report's own figures are the city's, not those of a circle. */
export const seedName = (from: Seed["from"], { wholeCity }: { wholeCity: boolean }): Wording =>
  SEED_NAMES[(wholeCity && CITYWIDE[from]) || from];

const RULE_OF_THUMB_OCCUPANCY: Seed = { value: 0.65, from: "ruleOfThumb" };
const LIST_PRICE_ACHIEVED = 0.9;

export const seed = (value: number | null | undefined, from: Seed["from"]): Seed | null =>
  value == null ? null : { value, from };

// Part of a year is one season, so it seeds nothing.
const fullYear = (reading: Reading): number | null =>
  reading.months === undefined ? numberIn(reading) : null;

const cityFullYear = ({ cityValue, cityMonths }: Reading): number | null =>
  typeof cityValue === "number" && cityMonths === undefined ? cityValue : null;

/** Today's demand spread over today's rooms, those being built, and the plan's. */
export function dilutedOccupancy(market: TierReadings, rooms: number): Reading {
  const { market_nights: nights, tier_rooms: supply, tier_pipeline: pipeline } = market;
  const [nightsSold, openRooms] = [numberIn(nights), numberIn(supply)];
  if (nightsSold === null) return blank(nights.reason ?? "no_data", nights.n);
  if (openRooms === null) return blank(supply.reason ?? "no_data", supply.n);

  // Where no pipeline is known, only the plan's own rooms dilute.
  const allRooms = openRooms * (1 + (numberIn(pipeline) ?? 0)) + rooms;
  const months = nights.months ?? market.tier_occ.months;
  return { value: nightsSold / DAYS_A_YEAR / allRooms, n: nights.n, months, basis: "estimated" };
}

/** What hotels of the tier really ran at, undiluted. */
export const marketOccupancy = ({ tier_occ }: TierReadings): Seed | null =>
  seed(fullYear(tier_occ), "tier") ?? seed(cityFullYear(tier_occ), "city");

export const defaultOccupancy = (market: TierReadings, rooms: number): Seed =>
  seed(fullYear(dilutedOccupancy(market, rooms)), "diluted") ??
  seed(cityFullYear(market.tier_occ), "city") ??
  RULE_OF_THUMB_OCCUPANCY;

export function marketAdr({ tier_adr, tier_price }: TierReadings): Seed | null {
  const achieved = (listPrice: Reading["cityValue"]): number | null =>
    typeof listPrice === "number" ? Math.round(listPrice * LIST_PRICE_ACHIEVED) : null;
  return (
    seed(fullYear(tier_adr), "tier") ??
    seed(cityFullYear(tier_adr), "city") ??
    seed(achieved(tier_price.value), "listPrice") ??
    seed(achieved(tier_price.cityValue), "cityListPrice")
  );
}
