import type { Wording } from "../wording.ts";
import type { MarketTable } from "./vocabulary.ts";

export const MARKET_TABLE_NAMES: Record<MarketTable, Wording> = {
  hotels: { en: "Hotels", zh: "酒店" },
  hotel_months: { en: "Monthly figures", zh: "月度数据" },
  guests: { en: "Guests", zh: "客源" },
  costs: { en: "Costs", zh: "成本" },
  population: { en: "Population", zh: "人口" },
  places: { en: "Places", zh: "周边设施" },
  companies: { en: "Companies", zh: "企业" },
  brands: { en: "Brands", zh: "品牌" },
  boundaries: { en: "Boundaries", zh: "行政边界" },
};
