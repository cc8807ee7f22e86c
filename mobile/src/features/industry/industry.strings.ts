import { defineStrings } from "@/i18n";

export const industryStrings = defineStrings({
  en: {
    title: "Industry data",
    country: "Whole country",
    district: "District",
    wholeCity: "Whole city",
    noPerformance: "Too few hotels here report results to show rates and occupancy.",
    basis:
      "Rates and occupancy are pooled over the hotels that report results, in groups of five or more.",
    cities: (latest: number, most: number) =>
      `The latest month has results from ${latest} cities, against ${most} in the fullest month.`,
    empty: "No data for this area yet",
    emptyHint: "Try another city or district.",
    locked: (district: string) => `${district} is locked`,
    unlock: "Unlock this district",
    compare: "Compare cities",
    lastYear: "Latest 12 months",
    city: "City",
    columns: { hotels: "Hotels", adrCents: "ADR", occupancy: "Occ.", revparCents: "RevPAR" },
    partYear: (months: number) => `${months} mo only`,
    noCities: "No city has data yet",
  },
  zh: {
    title: "行业数据",
    country: "全国",
    district: "区县",
    wholeCity: "全市",
    noPerformance: "该区域上报经营数据的酒店太少，暂不显示房价和出租率。",
    basis: "房价与出租率按上报的酒店汇总，每组至少五家。",
    cities: (latest, most) => `最新月份含 ${latest} 个城市的经营数据，最全的月份为 ${most} 个。`,
    empty: "该区域暂无数据",
    emptyHint: "换个城市或区县看看。",
    locked: (district) => `${district}数据尚未解锁`,
    unlock: "解锁该区县",
    compare: "城市对比",
    lastYear: "各城市最近 12 个月",
    city: "城市",
    columns: { hotels: "酒店数", adrCents: "房价", occupancy: "出租率", revparCents: "RevPAR" },
    partYear: (months) => `仅 ${months} 个月`,
    noCities: "暂无城市数据",
  },
});
