/** What hotels here earn and where that is heading. Norms and steps are model-labelled. */
import { againstCity, againstNorm, type Signal } from "./signal.ts";

export const MARKET_SIGNALS: Signal[] = [
  {
    ...againstCity("tier_revpar"),
    theme: "earnings",
    weight: 3,
    step: 0.06,
    relative: true,
    strength: { en: "Rooms earn more here", zh: "单房收益高于全市" },
    risk: { en: "Rooms earn less here", zh: "单房收益低于全市" },
    evidence: {
      en: "{tier} RevPAR is {value}, against {benchmark} across the city.",
      zh: "{tier}酒店单房收益 {value}，全市为 {benchmark}。",
    },
  },
  {
    ...againstCity("tier_price"),
    theme: "earnings",
    weight: 2,
    step: 0.08,
    relative: true,
    strength: { en: "The area commands a premium", zh: "区位有溢价" },
    risk: { en: "Rooms sell at a discount here", zh: "区位有折价" },
    evidence: {
      en: "{tier} hotels list at {value}, against {benchmark} across the city.",
      zh: "{tier}酒店挂牌价 {value}，全市为 {benchmark}。",
    },
  },
  {
    ...againstCity("tier_occ"),
    theme: "occupancy",
    weight: 3,
    step: 0.03,
    strength: { en: "Hotels run fuller here", zh: "出租率高于全市" },
    risk: { en: "Hotels run emptier here", zh: "出租率低于全市" },
    evidence: {
      en: "{tier} occupancy is {value}, against {benchmark} across the city.",
      zh: "{tier}酒店出租率 {value}，全市为 {benchmark}。",
    },
  },
  {
    ...againstNorm("revpar_yoy", 0),
    theme: "trend",
    weight: 3,
    step: 0.03,
    strength: { en: "Earnings are rising", zh: "收益在上升" },
    risk: { en: "Earnings are falling", zh: "收益在下滑" },
    evidence: {
      en: "The same hotels’ RevPAR moved {value} in a year.",
      zh: "同店单房收益同比 {value}。",
    },
  },
  {
    ...againstNorm("price_yoy", 0),
    theme: "trend",
    weight: 2,
    step: 0.03,
    strength: { en: "Prices are rising", zh: "房价在上涨" },
    risk: { en: "Prices are falling", zh: "房价在下跌" },
    evidence: {
      en: "The same hotels’ list prices moved {value} in a year.",
      zh: "同店挂牌价同比 {value}。",
    },
  },
  {
    ...againstNorm("tier_pipeline", 0.05),
    theme: "pipeline",
    weight: 3,
    step: -0.04,
    needsEveryHotel: true,
    strength: { en: "Little new supply is coming", zh: "同档筹建酒店很少" },
    risk: { en: "New supply is coming", zh: "同档筹建酒店较多" },
    evidence: {
      en: "Hotels being built would add {value} to the tier’s rooms.",
      zh: "{tier}筹建客房相当于在营客房的 {value}。",
    },
  },
  {
    ...againstNorm("supply_growth", 0.03),
    theme: "growth",
    weight: 2,
    step: -0.04,
    risk: { en: "Supply has grown fast", zh: "供给增长较快" },
    evidence: { en: "The room count moved {value} in a year.", zh: "客房总数同比 {value}。" },
  },
  {
    ...againstNorm("closure_rate", 0.04),
    theme: "closures",
    weight: 2,
    step: -0.04,
    risk: { en: "Hotels are closing", zh: "关店偏多" },
    evidence: {
      en: "{value} of the hotels open a year ago have closed.",
      zh: "一年前在营的酒店已有 {value} 关店。",
    },
  },
  {
    ...againstNorm("trough_occ", 0.55),
    theme: "season",
    weight: 2,
    step: 0.07,
    strength: { en: "The low season is mild", zh: "淡季不淡" },
    risk: { en: "The low season is deep", zh: "淡季很淡" },
    evidence: {
      en: "Occupancy in the worst month was {value}.",
      zh: "最淡月份的出租率为 {value}。",
    },
  },
  {
    ...againstNorm("cny_effect", -0.1),
    theme: "season",
    weight: 1,
    step: -0.1,
    risk: { en: "New Year empties the area", zh: "春节前后明显走弱" },
    evidence: {
      en: "January and February’s RevPAR is {value} against the year’s.",
      zh: "一、二月单房收益较全年 {value}。",
    },
  },
  {
    ...againstNorm("ota_share", 0.4),
    theme: "channel",
    weight: 1,
    step: -0.08,
    strength: { en: "Hotels depend little on OTAs", zh: "对 OTA 依赖低" },
    risk: { en: "Hotels depend on OTAs", zh: "对 OTA 依赖高" },
    evidence: {
      en: "{value} of nights come through booking sites, which take commission.",
      zh: "{value} 的间夜来自需付佣金的订房平台。",
    },
  },
];
