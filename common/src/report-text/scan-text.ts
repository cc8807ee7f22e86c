/** How a city scan's legend, areas and districts read. */
import { areaName } from "../geo/index.ts";
import { formatYuan } from "../money.ts";
import { ASKING_EVIDENCE, CELL_EVIDENCE, type CityScan, type ScanArea } from "../scan/index.ts";
import type { Tier } from "../tiers.ts";
import { defineStrings, type Language } from "../wording.ts";

export const scanStrings = defineStrings({
  en: {
    bestAreas: "Best areas",
    byRent:
      "Ranked by the rent that a hotel can bear. Asking rents are unknown, and are often highest in the same places.",
    byMargin: `Ranked by the rent that a hotel can bear, less what listings within ${ASKING_EVIDENCE.km} km ask. Areas with no asking rent follow those with a margin.`,
    rentUnit: "/m²/day",
    bearsNoRent: "Bears none",
    price: (price: string, percent: number) =>
      percent === 0
        ? `Lists at about ${price}, typical of the city`
        : `Lists at about ${price}, ${Math.abs(percent)}% ${percent > 0 ? "above" : "below"} a typical place in the city`,
    occupancy: (percent: number, assumed: boolean) =>
      `${percent}% occupancy${assumed ? " (assumed)" : ""}`,
    asks: (rent: string, margin: string, leases: number) =>
      `${leases} listings ask about ${rent}: margin ${margin}`,
    evidence: (hotels: number, ofTier: number) =>
      `${hotels} hotels within ${CELL_EVIDENCE.km} km, ${ofTier} priced in this tier`,
    grades: { strong: "Strong evidence", fair: "Fair evidence", thin: "Thin evidence" },
  },
  zh: {
    bestAreas: "推荐区域",
    byRent: "按酒店可承受的租金排序。各处的租金报价未知，而好地段的报价往往也最高。",
    byMargin: `按可承受租金减去周边 ${ASKING_EVIDENCE.km} 公里的租金报价排序。没有报价的区域排在有余量的区域之后。`,
    rentUnit: "/m²/天",
    bearsNoRent: "无力付租",
    price: (price, percent) =>
      percent === 0
        ? `挂牌价约 ${price}，与全市一般地段持平`
        : `挂牌价约 ${price}，比全市一般地段${percent > 0 ? "高" : "低"} ${Math.abs(percent)}%`,
    occupancy: (percent, assumed) => `出租率 ${percent}%${assumed ? "（假设）" : ""}`,
    asks: (rent, margin, leases) => `${leases} 个在租物业报价约 ${rent}，余量 ${margin}`,
    evidence: (hotels, ofTier) =>
      `${CELL_EVIDENCE.km} 公里内 ${hotels} 家酒店，同档有价 ${ofTier} 家`,
    grades: { strong: "依据充分", fair: "依据一般", thin: "依据较少" },
  },
});

const rentText = (cents: number, language: Language): string =>
  cents > 0 ? formatYuan(cents, 2) : scanStrings[language].bearsNoRent;

export const rankingNote = (areas: ScanArea[], language: Language): string =>
  scanStrings[language][
    areas.some((area) => area.askingRentCents !== null) ? "byMargin" : "byRent"
  ];

export interface AreaText {
  name: string;
  district: string | null;
  rent: string;
  why: string[];
  grade: keyof typeof scanStrings.en.grades;
  evidence: string;
}

function gradeOf({ tierHotels, occupancyAssumed }: ScanArea): AreaText["grade"] {
  if (tierHotels < CELL_EVIDENCE.hotels) return "thin";
  return tierHotels >= 10 && !occupancyAssumed ? "strong" : "fair";
}

export function areaText(area: ScanArea, scan: CityScan, tier: Tier, language: Language): AreaText {
  const strings = scanStrings[language];
  const { listPriceCents, rentCents, askingRentCents: asked } = area;
  const district = scan.districts.find(({ code }) => code === area.districtCode);
  const overCity = listPriceCents / (scan.tiers[tier]?.typicalPriceCents || listPriceCents) - 1;
  const why = [
    strings.price(formatYuan(listPriceCents), Math.round(100 * overCity)),
    strings.occupancy(Math.round(100 * area.occupancy), area.occupancyAssumed),
  ];
  if (asked !== null) {
    why.push(strings.asks(formatYuan(asked, 2), formatYuan(rentCents - asked, 2), area.leases));
  }
  return {
    name: areaName(area, language),
    district: district ? areaName(district, language) : null,
    rent: rentText(rentCents, language),
    why,
    grade: gradeOf(area),
    evidence: strings.evidence(area.hotels, area.tierHotels),
  };
}
