import type { Wording } from "../wording.ts";
import type { CityIndicator } from "./indicator.schema.ts";

export const INDUSTRY_CHARTS = {
  hotel_count: { en: "Hotels", zh: "酒店数" },
  adr: { en: "Average daily rate", zh: "平均房价" },
  occupancy: { en: "Occupancy", zh: "出租率" },
  revpar: { en: "RevPAR", zh: "单房收益" },
} satisfies Record<string, Wording>;

function monthsHeld(months: number): Wording {
  if (months === 0) return { en: "no data", zh: "暂无数据" };
  return { en: months === 1 ? "1 month only" : `${months} months`, zh: `${months} 个月` };
}

/** What an unlock would buy: each chart and its number of months, with none of its figures. */
export function describeCoverage(figures: Pick<CityIndicator, "indicator">[]): Wording {
  const charts = Object.entries(INDUSTRY_CHARTS).map(([id, name]) => ({
    name,
    held: monthsHeld(figures.filter(({ indicator }) => indicator === id).length),
  }));
  return {
    en: charts.map(({ name, held }) => `${name.en}: ${held.en}`).join("\n"),
    zh: charts.map(({ name, held }) => `${name.zh}：${held.zh}`).join("\n"),
  };
}
