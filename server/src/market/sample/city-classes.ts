/** How big and dear each city's hotel market is in the sample. The classes are model-labelled. */
import type { Tier } from "@hotel-invest/common";
import type { City } from "../../geo/geography.ts";
import { shortName } from "../../geo/names.ts";

export interface CityClass {
  /** Hotels at scale 1 besides those at each district's centre, and more for each further 1. */
  hotels: number;
  hotelsPerScale: number;
  /** The distance over which the city thins out. */
  reachKm: number;
  /** Rates at the very centre, and far from it, against the national figure. */
  centreRate: number;
  outerRate: number;
  /** People to a square kilometre at the centre. */
  density: number;
  metroLines: number;
  /** How much of its trade is holidays, from 0 to 1. */
  leisure: number;
  tiers: Record<Tier, number>;
}

const RICH_MIX = { economy: 0.42, midscale: 0.39, upscale: 0.13, luxury: 0.06 };
const PLAIN_MIX = { economy: 0.6, midscale: 0.31, upscale: 0.075, luxury: 0.015 };

// prettier-ignore
const CLASSES = {
  metropolis: { hotels: 900, hotelsPerScale: 1000, reachKm: 9, centreRate: 1.75, outerRate: 1.1, density: 30_000, metroLines: 7, leisure: 0.35, tiers: RICH_MIX },
  major: { hotels: 270, hotelsPerScale: 480, reachKm: 6, centreRate: 1.35, outerRate: 0.98, density: 23_000, metroLines: 4, leisure: 0.4, tiers: RICH_MIX },
  regional: { hotels: 90, hotelsPerScale: 220, reachKm: 4, centreRate: 1.15, outerRate: 0.94, density: 17_000, metroLines: 2, leisure: 0.35, tiers: PLAIN_MIX },
  resort: { hotels: 90, hotelsPerScale: 170, reachKm: 3, centreRate: 1.4, outerRate: 1, density: 9000, metroLines: 0, leisure: 0.8, tiers: RICH_MIX },
  ordinary: { hotels: 14, hotelsPerScale: 88, reachKm: 2, centreRate: 1.02, outerRate: 0.89, density: 11_000, metroLines: 0, leisure: 0.45, tiers: PLAIN_MIX },
} satisfies Record<string, CityClass>;

const MEMBERS: [CityClass, string][] = [
  [CLASSES.metropolis, "北京 上海 广州 深圳 成都"],
  [
    CLASSES.major,
    "重庆 杭州 武汉 西安 南京 苏州 天津 长沙 郑州 青岛 厦门 昆明 宁波 合肥 沈阳 济南 东莞 佛山",
  ],
  [
    CLASSES.regional,
    "哈尔滨 长春 大连 石家庄 太原 呼和浩特 无锡 常州 南通 徐州 温州 绍兴 金华 福州 南昌 洛阳 南宁 贵阳 兰州 乌鲁木齐",
  ],
  [CLASSES.resort, "三亚 海口 丽江 大理 桂林 黄山 张家界 西双版纳 珠海 北海 舟山 秦皇岛 威海 拉萨"],
];

export function classOf(city: City): CityClass {
  const name = shortName(city.name);
  return MEMBERS.find(([, names]) => names.split(" ").includes(name))?.[0] ?? CLASSES.ordinary;
}
