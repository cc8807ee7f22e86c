/** The report's chapters and the indicators that each leads with. The full list has the rest. */
import type { Wording } from "../wording.ts";
import { SECTION_NAMES, type IndicatorId } from "../report/index.ts";

export interface Topic {
  title: Wording;
  figures: IndicatorId[];
  /** Drawn as bars. */
  mixes: IndicatorId[];
}

export const HEADLINE: IndicatorId[] = ["tier_occ", "tier_adr", "tier_revpar"];
/** What can be said of a tier from names, positions and prices alone. */
export const PUBLIC_HEADLINE: IndicatorId[] = ["tier_price", "comp_price", "rivals_1km"];

export const PLAN_RESULTS: IndicatorId[] = [
  "revenue",
  "profit",
  "breakeven_occ",
  "payback_full",
  "payback_simple",
  "irr",
  "lease_margin",
  "rent_ratio",
  "rent_cover",
  "stress_cash",
];

export const TOPICS = {
  hotels: {
    title: SECTION_NAMES.hotels,
    figures: [
      "hotel_count",
      "room_count",
      "tier_rooms",
      "chain_rate",
      "brand_count",
      "rating_median",
    ],
    mixes: ["tier_mix"],
  },
  pipeline: {
    title: { en: "Coming supply", zh: "新增供给" },
    figures: [
      "pipeline_rooms",
      "tier_pipeline",
      "opened_rooms",
      "supply_growth",
      "closure_rate",
      "aged_share",
    ],
    mixes: [],
  },
  prices: {
    title: SECTION_NAMES.priceTrend,
    figures: [
      "price_median",
      "tier_price",
      "price_yoy",
      "price_floor",
      "price_ceiling",
      "weekend_premium",
    ],
    mixes: [],
  },
  performance: {
    title: SECTION_NAMES.performance,
    figures: ["occ_yoy", "adr_yoy", "revpar_yoy", "revpar_rank", "trough_occ", "coverage"],
    mixes: [],
  },
  guests: {
    title: SECTION_NAMES.guestSources,
    figures: [
      "business_share",
      "local_share",
      "overseas_share",
      "ota_share",
      "corporate_share",
      "repeat_share",
    ],
    mixes: ["top_origins"],
  },
  crowd: {
    title: SECTION_NAMES.crowd,
    figures: ["residents", "workers", "visitors", "job_ratio", "affluence", "pop_growth"],
    mixes: ["age_mix", "income_mix"],
  },
  demand: {
    title: SECTION_NAMES.demand,
    figures: ["metro_km", "rail_km", "airport_km", "office_area", "companies", "large_firms"],
    mixes: [],
  },
  deals: {
    title: { en: "On the market", zh: "在售与招租" },
    figures: ["market_rent", "transfer_price", "transfer_rate"],
    mixes: [],
  },
} satisfies Record<string, Topic>;
