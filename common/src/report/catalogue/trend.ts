import { restingOn } from "./indicator.ts";

const fromMonths = restingOn("hotel_months");

export const trend = {
  price_yoy: fromMonths(
    "area",
    "change",
    ["Price YoY", "挂牌价同比"],
    ["How the same hotels' list prices moved in a year.", "同一批酒店挂牌价的同比变化。"],
    ["median of each same-store hotel's change in list price", "同店挂牌价同比变化的中位数"],
  ),
  price_trend: fromMonths(
    "area",
    "index",
    ["Price trend", "价格走势"],
    [
      "List prices month by month, unmoved by openings and closures.",
      "剔除开关店影响的逐月挂牌价指数。",
    ],
    [
      "running product of the geometric mean of each hotel's monthly change",
      "各店挂牌价环比的几何平均，逐月连乘",
    ],
    "month",
  ),
  occ_yoy: fromMonths(
    "area",
    "points",
    ["Occ. YoY", "出租率同比"],
    ["How the same hotels' occupancy moved in a year.", "同一批酒店出租率的同比变化。"],
    ["same-store occupancy − a year earlier", "同店出租率 − 一年前同店出租率"],
  ),
  adr_yoy: fromMonths(
    "area",
    "change",
    ["ADR YoY", "房价同比"],
    ["How the same hotels' ADR moved in a year.", "同一批酒店平均房价的同比变化。"],
    ["same-store ADR ÷ a year earlier − 1", "同店平均房价 ÷ 一年前 − 1"],
  ),
  revpar_yoy: fromMonths(
    "area",
    "change",
    ["RevPAR YoY", "单房收益同比"],
    ["How the same hotels' RevPAR moved in a year.", "同一批酒店单房收益的同比变化。"],
    ["same-store RevPAR ÷ a year earlier − 1", "同店单房收益 ÷ 一年前 − 1"],
  ),
  momentum: fromMonths(
    "area",
    "points",
    ["Momentum", "近期动能"],
    [
      "Above zero, the last quarter did better than the year's trend.",
      "大于零表示近三个月好于全年走势。",
    ],
    ["revpar_yoy of the last 3 months − of the last 12", "近 3 个月收益同比 − 近 12 个月收益同比"],
  ),
  demand_growth: fromMonths(
    "tier",
    "change",
    ["Demand growth", "需求增速"],
    ["How the nights sold in your tier moved in a year.", "同档估算间夜的同比变化。"],
    ["market_nights ÷ a year earlier − 1", "估算间夜 ÷ 一年前 − 1"],
  ),
  season_curve: fromMonths(
    "area",
    "index",
    ["Seasonality", "季节指数"],
    [
      "Each month's RevPAR against the year's; 100 is average.",
      "各月单房收益与全年之比，100 为平均水平。",
    ],
    ["month's RevPAR ÷ the 12 months'", "当月单房收益 ÷ 12 个月单房收益"],
    "month",
  ),
  trough_occ: fromMonths(
    "area",
    "share",
    ["Worst month", "淡季出租率"],
    ["Occupancy in the year's worst month.", "一年中最淡月份的出租率。"],
    ["least monthly occupancy", "各月出租率的最小值"],
  ),
  full_months: fromMonths(
    "area",
    "count",
    ["Full months", "高出租月数"],
    ["Months in which the area ran at 85% or more.", "出租率达到 85% 的月份数。"],
    ["months with occupancy of 85% or more", "出租率达到 85% 的月份计数"],
  ),
  cny_effect: fromMonths(
    "area",
    "change",
    ["New Year effect", "春节效应"],
    ["How January and February compare with the whole year.", "一、二月单房收益相对全年的高低。"],
    [
      "January and February's RevPAR ÷ the 12 months' − 1",
      "一、二月单房收益 ÷ 12 个月单房收益 − 1",
    ],
  ),
};
