/** The sample's 520 invented chains. */
import { TIER_NAMES, TIERS, type Tier } from "@hotel-invest/common";
import type { NewRow } from "../store/rows.ts";
import { Dice } from "./dice.ts";
import { markedAsSample, wordAt } from "./made-up-names.ts";

export interface SampleBrand {
  /** The name without its sample mark, for naming its hotels. */
  sign: string;
  name: string;
  group: string;
  tier: Tier;
  segment: keyof typeof SEGMENTS;
  /** Its prices against a typical chain's of its tier. */
  premium: number;
  /** Counted as hotels are made. */
  stores: number;
}

const SEGMENTS = {
  商务: { share: 0.44, sign: "酒店", guests: "差旅客人", sites: "商务区、产业园和交通枢纽" },
  精品: {
    share: 0.16,
    sign: "精品酒店",
    guests: "看重设计的年轻客人",
    sites: "核心商圈和历史街区",
  },
  度假: { share: 0.13, sign: "度假酒店", guests: "休闲度假客人", sites: "景区、湖滨和海滨" },
  公寓: { share: 0.11, sign: "公寓", guests: "中长住客人", sites: "地铁沿线和写字楼周边" },
  亲子: { share: 0.09, sign: "亲子酒店", guests: "带孩子的家庭", sites: "乐园和大型商场周边" },
  电竞: { share: 0.07, sign: "电竞酒店", guests: "学生和年轻玩家", sites: "高校和夜间商圈" },
};

/** Fees are yuan. */
const TERMS = {
  economy: { brands: 170, fee: 100_000, perRoom: 2500, minRooms: 45, years: 8 },
  midscale: { brands: 200, fee: 220_000, perRoom: 4500, minRooms: 70, years: 10 },
  upscale: { brands: 105, fee: 500_000, perRoom: 8000, minRooms: 110, years: 12 },
  luxury: { brands: 45, fee: 1_200_000, perRoom: 15_000, minRooms: 160, years: 15 },
};

const SUPPORT = [
  "总部派驻店长，并提供开业前培训",
  "可自聘店长，总部每季度巡店",
  "提供选址评估、设计方案和集中采购",
  "接入中央预订和会员体系，开业首年减半收取渠道费",
];

const GROUP_NAMES = Array.from({ length: 24 }, (_, at) =>
  markedAsSample(`${wordAt(540 + at)}集团`),
);

export function inventBrands(): Record<Tier, SampleBrand[]> {
  const [dice, market] = [new Dice(1), new Dice(3)];
  const shares = Object.fromEntries(
    Object.entries(SEGMENTS).map(([segment, { share }]) => [segment, share]),
  ) as Record<SampleBrand["segment"], number>;
  let made = 0;
  const brandsOf = (tier: Tier): SampleBrand[] =>
    Array.from({ length: TERMS[tier].brands }, (_, index) => {
      // A tier's first brands get the most hotels, and the biggest chains are business ones.
      const drawn = index < 3 ? "商务" : dice.weighted(shares);
      const segment = drawn === "电竞" && TIERS.indexOf(tier) > 1 ? "度假" : drawn;
      const sign = wordAt(made++) + SEGMENTS[segment].sign;
      const group = dice.favourite(GROUP_NAMES);
      return {
        sign,
        name: markedAsSample(sign),
        group,
        tier,
        segment,
        premium: market.wobble(0.12),
        stores: 0,
      };
    });
  return {
    economy: brandsOf("economy"),
    midscale: brandsOf("midscale"),
    upscale: brandsOf("upscale"),
    luxury: brandsOf("luxury"),
  };
}

/** Ranked by their open hotels. */
export function brandRows(brands: SampleBrand[]): NewRow<"brands">[] {
  const dice = new Dice(2);
  const roughly = (value: number, step: number): number =>
    Math.round((value * dice.wobble(0.25)) / step) * step;
  const ranked = [...brands].sort((a, b) => b.stores - a.stores);
  return ranked.map(({ name, group, tier, segment, premium, stores }, index) => {
    const terms = TERMS[tier];
    const { guests, sites } = SEGMENTS[segment];
    const minRooms = roughly(terms.minRooms, 5);
    // A brand that lifts prices charges for it.
    const feePercent = Math.round(15 * premium) / 2;
    return {
      name,
      tier,
      segment,
      rank: index + 1,
      storeCount: stores,
      franchiseFeeCents: roughly(terms.fee, 10_000) * 100,
      feePerRoomCents: roughly(terms.perRoom, 100) * 100,
      franchiseShare: feePercent / 100,
      minRooms,
      profile: `${group}旗下的${TIER_NAMES[tier].zh}品牌，创立于 ${dice.whole(2002, 2019)} 年，主要面向${guests}，门店多在${sites}。本品牌为虚构示例。`,
      policyText: [
        `合作期限 ${terms.years} 年，物业不少于 ${minRooms} 间客房。`,
        `管理费和系统使用费合计为营业额的 ${feePercent}%，保证金 ${roughly(terms.fee / 20_000, 1)} 万元，期满退还。`,
        `${dice.pick(SUPPORT)}。`,
        `门店周边 ${dice.whole(1, 3)} 公里内不再开设同品牌门店。`,
      ].join("\n"),
    };
  });
}
