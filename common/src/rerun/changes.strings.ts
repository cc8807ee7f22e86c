import { defineStrings } from "../wording.ts";

export const changesStrings = defineStrings({
  en: {
    counts: {
      opened: (count: number) => `${count} new`,
      closed: (count: number) => `${count} gone`,
      repriced: (count: number) => `${count} changed price`,
    },
    ofHotels: (counts: string[]) => `Hotels: ${counts.join(", ")}`,
    noHotelChanged: "No hotel in this circle has opened, closed or changed its price.",
    lists: {
      opened: "Opened, or new to the data",
      closed: "Closed, or gone from the data",
      repriced: "Price moves of 5% or more",
      coming: "Newly in the pipeline",
      renamed: "Renamed",
    },
    formerly: (name: string) => `Was ${name}`,
    effect: (amount: string) => `${amount} on your forecast price`,
    verdict: "Verdict",
    forecastPrice: "Forecast price",
  },
  zh: {
    counts: {
      opened: (count) => `新增 ${count} 家`,
      closed: (count) => `减少 ${count} 家`,
      repriced: (count) => `调价 ${count} 家`,
    },
    ofHotels: (counts) => counts.join("，"),
    noHotelChanged: "范围内没有酒店新开、关停或调价。",
    lists: {
      opened: "新开业或新收录",
      closed: "已关停或不再收录",
      repriced: "调价 5% 及以上",
      coming: "新增筹建",
      renamed: "更名",
    },
    formerly: (name) => `原名 ${name}`,
    effect: (amount) => `本址预测价 ${amount}`,
    verdict: "结论",
    forecastPrice: "预测挂牌价",
  },
});
