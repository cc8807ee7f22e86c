import { restingOn } from "./indicator.ts";

const fromHotels = restingOn("hotels");

export const pipeline = {
  opened_rooms: fromHotels(
    "area",
    "count",
    ["Rooms opened", "新开客房"],
    ["Rooms that came onto the market in the last 12 months.", "近 12 个月新开业的客房数。"],
    ["Σ rooms opened in 12 months", "Σ 近 12 个月开业的客房"],
  ),
  closure_rate: fromHotels(
    "area",
    "share",
    ["Closure rate", "关店率"],
    ["Of the hotels open a year ago, how many have closed.", "一年前在营的酒店中已关店的比例。"],
    ["closed in 12 months ÷ open at their start", "近 12 个月关店数 ÷ 期初在营酒店数"],
  ),
  supply_growth: fromHotels(
    "area",
    "change",
    ["Supply growth", "供给增速"],
    ["How the room count has moved in a year.", "客房总数较一年前的变化。"],
    ["rooms ÷ rooms a year earlier − 1", "客房数 ÷ 一年前客房数 − 1"],
  ),
  pipeline_rooms: fromHotels(
    "area",
    "count",
    ["Rooms coming", "筹建客房"],
    ["Rooms that are signed or being built.", "已签约或在建的客房数。"],
    ["Σ rooms in the pipeline", "Σ 筹建客房"],
  ),
  tier_pipeline: fromHotels(
    "tier",
    "share",
    ["Tier pipeline", "同档筹建比"],
    [
      "Coming rooms in your tier, against those already open.",
      "同档筹建客房相对于在营客房的比例。",
    ],
    ["tier's pipeline rooms ÷ tier_rooms", "同档筹建客房 ÷ 同档客房"],
  ),
  median_age: fromHotels(
    "area",
    "years",
    ["Product age", "店龄"],
    [
      "Years since the typical hotel opened or was renovated.",
      "酒店距开业或上次翻新的年数中位数。",
    ],
    ["median age", "店龄的中位数"],
  ),
  aged_share: fromHotels(
    "tier",
    "share",
    ["Aged rooms", "老化占比"],
    [
      "Rooms in your tier that are 8 or more years old, and easier to beat.",
      "同档中店龄 8 年及以上的客房占比，这类对手较易超越。",
    ],
    [
      "tier's rooms aged 8 years or more ÷ its rooms with an age",
      "同档店龄 8 年及以上的客房 ÷ 已知店龄的同档客房",
    ],
  ),
  fresh_share: fromHotels(
    "tier",
    "share",
    ["Fresh rooms", "新店占比"],
    ["Rooms in your tier that are under 3 years old.", "同档中店龄不足 3 年的客房占比。"],
    [
      "tier's rooms aged under 3 years ÷ its rooms with an age",
      "同档店龄不足 3 年的客房 ÷ 已知店龄的同档客房",
    ],
  ),
};
