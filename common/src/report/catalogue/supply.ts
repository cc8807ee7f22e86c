import { restingOn } from "./indicator.ts";

const fromHotels = restingOn("hotels");

export const supply = {
  hotel_count: fromHotels(
    "area",
    "count",
    ["Hotels", "酒店数"],
    ["Open hotels in the area, homestays aside.", "范围内在营酒店的数量，不含民宿。"],
    ["open hotels", "在营酒店计数"],
  ),
  room_count: fromHotels(
    "area",
    "count",
    ["Rooms", "客房数"],
    ["All the rooms of those hotels.", "这些酒店的客房总数。"],
    ["Σ rooms", "Σ 客房数"],
  ),
  room_density: fromHotels(
    "area",
    "perKm2",
    ["Room density", "客房密度"],
    ["How tightly rooms are packed on the ground.", "每平方公里有多少间客房。"],
    ["rooms ÷ km² of the area", "客房数 ÷ 范围面积（km²）"],
  ),
  median_size: fromHotels(
    "area",
    "rooms",
    ["Typical size", "规模中位数"],
    ["Half of the hotels have more rooms than this.", "一半酒店的客房数高于此值。"],
    ["median rooms", "客房数的中位数"],
  ),
  tier_mix: fromHotels(
    "area",
    "share",
    ["Rooms by tier", "客房档次结构"],
    ["How the rooms divide among the four tiers.", "客房在四个档次间的分布。"],
    ["rooms of each tier ÷ rooms with a tier", "各档次客房 ÷ 已知档次的客房"],
    "name",
  ),
  chain_rate: fromHotels(
    "area",
    "share",
    ["Chain rate", "连锁化率"],
    ["The part of supply that carries a brand.", "挂有品牌的客房占比。"],
    ["branded rooms ÷ rooms", "品牌酒店客房 ÷ 全部客房"],
  ),
  brand_count: fromHotels(
    "area",
    "count",
    ["Brands", "品牌数"],
    ["How many different brands are already here.", "已进驻的品牌数量。"],
    ["distinct brands", "不重复的品牌数"],
  ),
  top_group: fromHotels(
    "area",
    "share",
    ["Top group", "最大集团份额"],
    ["How much of supply the largest hotel group holds.", "最大的酒店集团所占的客房份额。"],
    ["largest group's rooms ÷ rooms", "最大集团的客房 ÷ 全部客房"],
  ),
  rating_median: fromHotels(
    "area",
    "rating",
    ["Typical rating", "评分中位数"],
    [
      "The review score, out of 5, that guests are used to here.",
      "范围内酒店常见的点评分数，满分 5 分。",
    ],
    ["median rating", "评分的中位数"],
  ),
  homestays: fromHotels(
    "area",
    "count",
    ["Homestays", "民宿数"],
    ["Open homestays, which compete for leisure guests.", "在营民宿的数量，它们分流休闲客。"],
    ["open homestays", "在营民宿计数"],
  ),
  ring_mix: fromHotels(
    "area",
    "share",
    ["Supply by distance", "圈层分布"],
    ["Whether supply sits close to the pin or at the edge.", "供给集中在选址点附近还是外围。"],
    ["rooms in each 1 km ring ÷ rooms", "每 1 公里圈层的客房 ÷ 全部客房"],
    "km",
  ),
};
