/** The words for a reading's blanks, notes and series keys, shared by app, exports and command. */
import type { PlaceKind } from "../market/index.ts";
import { TIER_NAMES } from "../tiers.ts";
import type { Language, Wording } from "../wording.ts";
import { INDICATORS, type Indicator, type IndicatorId } from "./catalogue/index.ts";
import type { Reading, Reason } from "./reading.schema.ts";
import type { Section } from "./report.schema.ts";

export const REASON_NAMES: Record<Reason, Wording> = {
  no_data: { en: "No data", zh: "暂无数据" },
  small_sample: { en: "Sample too small", zh: "样本不足" },
  confidential: { en: "Too few hotels report", zh: "上报酒店过少，不予披露" },
  short_history: { en: "History too short", zh: "历史数据不足" },
  needs_input: { en: "Needs your plan", zh: "需填写方案" },
  not_applicable: { en: "Doesn't apply", zh: "不适用" },
  no_payback: { en: "No payback", zh: "无法回本" },
};

export const BASIS_NAMES: Record<Reading["basis"], Wording> = {
  observed: { en: "Observed", zh: "实测" },
  estimated: { en: "Estimated", zh: "估算" },
  assumed: { en: "Assumed", zh: "假设" },
};

export const NOTE_NAMES: Record<NonNullable<Reading["note"]>, Wording> = {
  by_hotels: { en: "Counts hotels, not rooms", zh: "按酒店数而非客房数计" },
  district: { en: "For the whole district", zh: "取自所在区县" },
};

export const SOURCE_NAMES: Record<Indicator["source"], Wording> = {
  hotels: { en: "Hotel register", zh: "酒店名录" },
  hotel_months: { en: "Monthly prices and results", zh: "月度价格与经营数据" },
  guests: { en: "Guest records", zh: "客源数据" },
  costs: { en: "Operating costs", zh: "经营成本" },
  population: { en: "Population", zh: "人口数据" },
  places: { en: "Places", zh: "周边设施" },
  companies: { en: "Company register", zh: "企业名录" },
  brands: { en: "Brands", zh: "品牌库" },
  boundaries: { en: "Boundaries", zh: "行政区划" },
  listings: { en: "Live listings in this app", zh: "本平台在线项目" },
  plan: { en: "Your lease plan", zh: "您的租赁方案" },
};

export const SECTION_NAMES: Record<Section, Wording> = {
  hotels: { en: "Hotel distribution", zh: "酒店分布" },
  priceTrend: { en: "Price trend", zh: "价格走势" },
  guestSources: { en: "Guest sources", zh: "客源分布" },
  crowd: { en: "Crowd profile", zh: "人群画像" },
  performance: { en: "Occupancy and ADR", zh: "出租率与房价" },
  demand: { en: "Demand generators", zh: "需求来源" },
};

export const PLACE_KIND_NAMES: Record<PlaceKind, Wording> = {
  metro: { en: "Metro", zh: "地铁站" },
  rail: { en: "Railway station", zh: "火车站" },
  airport: { en: "Airport", zh: "机场" },
  dining: { en: "Dining", zh: "餐饮" },
  landmark: { en: "Landmark", zh: "地标" },
  hospital: { en: "Hospital", zh: "医院" },
  university: { en: "University", zh: "高校" },
  mall: { en: "Mall", zh: "商场" },
  office: { en: "Offices", zh: "写字楼" },
  convention: { en: "Convention centre", zh: "会展中心" },
  scenic: { en: "Attraction", zh: "景区" },
};

const KEY_NAMES = new Map<string, Wording>([
  ...Object.entries(TIER_NAMES),
  ["low", { en: "Low income", zh: "低收入" }],
  ["middle", { en: "Middle income", zh: "中等收入" }],
  ["high", { en: "High income", zh: "高收入" }],
  ["overseas", { en: "Overseas", zh: "境外" }],
  ["other", { en: "Other", zh: "其他" }],
]);

/** The label for one key of a mix or curve. `areaNames` is the report's. */
export function seriesLabel(
  id: IndicatorId,
  key: string,
  areaNames: Record<string, Wording>,
  language: Language,
): string {
  const range = key.replace("-", "–");
  switch (INDICATORS[id].keys) {
    case "km":
      return `${range} km`;
    case "yuan":
      return `¥${range}`;
    case "age":
      return KEY_NAMES.get(key)?.[language] ?? { en: range, zh: `${range} 岁` }[language];
    case "name":
      return (areaNames[key] ?? KEY_NAMES.get(key))?.[language] ?? key;
    default:
      return key;
  }
}
