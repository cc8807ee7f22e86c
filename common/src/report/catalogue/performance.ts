import { restingOn } from "./indicator.ts";

const fromMonths = restingOn("hotel_months");

export const performance = {
  occupancy: fromMonths(
    "area",
    "share",
    ["Occupancy", "出租率"],
    [
      "The part of available nights that was sold in 12 months.",
      "近 12 个月售出间夜占可售间夜的比例。",
    ],
    ["sold ÷ available", "售出间夜 ÷ 可售间夜"],
  ),
  adr: fromMonths(
    "area",
    "yuan",
    ["ADR", "平均房价"],
    ["What a sold night really earned.", "每个售出间夜的实际收入。"],
    ["room revenue ÷ sold", "客房收入 ÷ 售出间夜"],
  ),
  revpar: fromMonths(
    "area",
    "yuan",
    ["RevPAR", "单房收益"],
    ["What a room earned a night, sold or not.", "每间可售房每晚的收入，含空房。"],
    ["room revenue ÷ available", "客房收入 ÷ 可售间夜"],
  ),
  tier_occ: fromMonths(
    "tier",
    "share",
    ["Tier occupancy", "同档出租率"],
    ["How full hotels of your tier ran over 12 months.", "同档酒店近 12 个月的出租率。"],
    ["sold ÷ available in the tier", "同档售出间夜 ÷ 同档可售间夜"],
  ),
  tier_adr: fromMonths(
    "tier",
    "yuan",
    ["Tier ADR", "同档房价"],
    ["What a sold night really earned in your tier.", "同档酒店每个售出间夜的实际收入。"],
    ["room revenue ÷ sold in the tier", "同档客房收入 ÷ 同档售出间夜"],
  ),
  tier_revpar: fromMonths(
    "tier",
    "yuan",
    ["Tier RevPAR", "同档单房收益"],
    ["What a room of your tier earned a night, sold or not.", "同档酒店每间可售房每晚的收入。"],
    ["room revenue ÷ available in the tier", "同档客房收入 ÷ 同档可售间夜"],
  ),
  revpar_vs_city: fromMonths(
    "tier",
    "index",
    ["RevPAR vs city", "区位收益比"],
    [
      "Your tier's RevPAR here against the city's; 100 is level.",
      "同档单房收益与全市之比，100 为持平。",
    ],
    ["tier_revpar ÷ the city's", "同档收益 ÷ 全市同档收益"],
  ),
  revpar_rank: fromMonths(
    "tier",
    "share",
    ["Areas beaten", "跑赢全市片区"],
    [
      "How many of the city's hotel clusters this area out-earns.",
      "范围内同档收益超过了全市多少比例的酒店片区。",
    ],
    [
      "city's blocks of the tier with a lower RevPAR ÷ all of them",
      "全市单房收益更低的同档片区 ÷ 全部同档片区",
    ],
  ),
  market_nights: fromMonths(
    "tier",
    "perYear",
    ["Est. demand", "估算间夜"],
    ["Nights that your whole tier sells here in a year.", "范围内同档酒店一年售出的间夜数。"],
    ["tier_occ × tier_rooms × 365", "同档出租率 × 同档客房 × 365"],
  ),
  realisation: fromMonths(
    "area",
    "share",
    ["Rate achieved", "价格实现率"],
    ["How much of the list price hotels really collect.", "实际房价相当于挂牌价的比例。"],
    [
      "ADR ÷ room-weighted list price of the same hotels and months",
      "平均房价 ÷ 同一批酒店同期按客房加权的挂牌价",
    ],
  ),
  hourly_ratio: fromMonths(
    "area",
    "share",
    ["Hourly use", "钟点房比"],
    ["Hourly stays sold beside every 100 nights.", "钟点房销量相对于过夜间夜的比例。"],
    ["hourly stays ÷ sold", "钟点房销量 ÷ 售出间夜"],
  ),
  coverage: fromMonths(
    "area",
    "share",
    ["Data coverage", "样本覆盖率"],
    [
      "The part of supply whose results stand behind these figures.",
      "经营数据覆盖了范围内多少比例的客房。",
    ],
    ["reporting rooms in the area ÷ rooms", "范围内上报数据的客房 ÷ 全部客房"],
  ),
};
