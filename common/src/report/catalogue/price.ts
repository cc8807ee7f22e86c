import { restingOn } from "./indicator.ts";

const fromHotels = restingOn("hotels");
const fromMonths = restingOn("hotel_months");

export const price = {
  price_median: fromHotels(
    "area",
    "yuan",
    ["List price", "挂牌中位价"],
    ["The typical public rate for a night.", "公开挂牌价的中位数。"],
    ["median list price", "挂牌价的中位数"],
  ),
  price_bands: fromHotels(
    "area",
    "share",
    ["Price bands", "价格带"],
    ["How hotels spread over ¥100 steps of list price.", "酒店在每 100 元价格区间的分布。"],
    ["hotels in each ¥100 band ÷ hotels with a price", "每 100 元区间的酒店 ÷ 有价格的酒店"],
    "yuan",
  ),
  tier_price: fromHotels(
    "tier",
    "yuan",
    ["Tier list price", "同档挂牌价"],
    ["The typical public rate in your tier.", "同档酒店挂牌价的中位数。"],
    ["median list price in the tier", "同档挂牌价的中位数"],
  ),
  price_floor: fromHotels(
    "tier",
    "yuan",
    ["Tier low end", "同档低位价"],
    ["A quarter of your tier asks less than this.", "四分之一的同档酒店低于此价。"],
    ["25th percentile of the tier's list prices", "同档挂牌价的第 25 百分位"],
  ),
  price_ceiling: fromHotels(
    "tier",
    "yuan",
    ["Tier top end", "同档天花板"],
    ["Only a tenth of your tier asks more than this.", "只有一成同档酒店高于此价。"],
    ["90th percentile of the tier's list prices", "同档挂牌价的第 90 百分位"],
  ),
  price_vs_city: fromHotels(
    "tier",
    "change",
    ["Area premium", "区位溢价"],
    ["How much more your tier asks here than across the city.", "同档挂牌价比全市高出多少。"],
    ["tier_price ÷ the city's − 1", "同档挂牌价 ÷ 全市同档挂牌价 − 1"],
  ),
  tier_step: fromHotels(
    "tier",
    "change",
    ["Tier step", "升档价差"],
    ["How much more the next tier up asks.", "高一档酒店的挂牌价高出多少。"],
    ["next tier's median list price ÷ this tier's − 1", "高一档挂牌中位价 ÷ 本档挂牌中位价 − 1"],
  ),
  chain_premium: fromHotels(
    "tier",
    "change",
    ["Brand premium", "品牌溢价"],
    ["What a brand adds to the list price in your tier.", "同档中品牌店比单体店贵多少。"],
    ["median of branded ÷ median of the rest − 1", "品牌店中位价 ÷ 其余酒店中位价 − 1"],
  ),
  fresh_premium: fromHotels(
    "tier",
    "change",
    ["New premium", "新店溢价"],
    ["What being under 3 years old adds to the list price.", "同档中 3 年内的新店比老店贵多少。"],
    [
      "median of those under 3 years ÷ median of older ones − 1",
      "店龄不足 3 年的中位价 ÷ 其余酒店中位价 − 1",
    ],
  ),
  rating_premium: fromHotels(
    "tier",
    "change",
    ["Rating premium", "口碑溢价"],
    ["What a rating of 4.7 or more adds to the list price.", "同档中评分 4.7 及以上的酒店贵多少。"],
    [
      "median of those rated 4.7 or more ÷ median of lower ones − 1",
      "评分 4.7 及以上的中位价 ÷ 其余酒店中位价 − 1",
    ],
  ),
  weekend_premium: fromMonths(
    "area",
    "change",
    ["Weekend lift", "周末溢价"],
    ["How far prices move at weekends.", "周末价比平日挂牌价高出多少。"],
    [
      "median over hotels of weekend price ÷ that month's list price, − 1",
      "各店（周末价 ÷ 当月挂牌价）的中位数 − 1",
    ],
  ),
  holiday_premium: fromMonths(
    "area",
    "change",
    ["Holiday lift", "假日溢价"],
    ["How far prices move on public holidays.", "节假日价比平日挂牌价高出多少。"],
    [
      "median over hotels of holiday price ÷ that month's list price, − 1",
      "各店（假日价 ÷ 当月挂牌价）的中位数 − 1",
    ],
  ),
};
