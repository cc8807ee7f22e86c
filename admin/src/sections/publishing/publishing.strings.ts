import type { Wording } from "@hotel-invest/common";

export const words = {
  name: { en: "Publishing", zh: "数据发布" },
  intro: {
    en: "Hotels' results, guests and costs are collected here as you import them. Reports use a period once you publish it.",
    zh: "导入的经营、客源和成本数据先在这里收集，发布后报告才会使用。",
  },
  back: { en: "All cities", zh: "全部城市" },
  findHotel: { en: "Find a hotel", zh: "查找酒店" },
  noMatch: { en: "No reporting hotel has that name.", zh: "没有该名称的上报酒店。" },
  hotel: { en: "Hotel", zh: "酒店" },
  collecting: { en: "Collecting", zh: "收集中" },
  published: { en: "Published", zh: "已发布" },
  noBlock: { en: "In no block yet", zh: "尚未分组" },
  willCount: { en: "Counts once published", zh: "发布后计入" },
  missing: { en: "Not reported", zh: "未上报" },
  nothingHeld: {
    en: "Nothing waits to be published. Import the hotels' next files to collect a period.",
    zh: "没有待发布的数据。导入酒店的新文件即可开始收集下一期。",
  },
  choosePeriods: { en: "Tick the periods to publish.", zh: "请勾选要发布的期间。" },
  publish: { en: "Publish", zh: "发布" },
  publishText: {
    en: "Reports will use these figures at once, and they are then frozen. A hotel that reports afterwards counts from the next period, so wait for any file that is on its way.",
    zh: "报告将立即使用这些数据，此后不再更改。之后才上报的酒店从下一期起计入；如果还有文件未到，请先等待。",
  },
  withdraw: { en: "Withdraw", zh: "撤回" },
  withdrawn: { en: "Withdrawn", zh: "已撤回" },
  withdrawText: {
    en: "New reports will leave out this period of these hotels until you restate it. Reports that were sold stay as they are.",
    zh: "重述之前，新报告不再包含这些酒店的这一期数据。已售出的报告不变。",
  },
  restate: { en: "Restate", zh: "重述" },
  restated: { en: "Restated", zh: "已重述" },
  restateText: {
    en: "Anyone who has the first version can compare the two, and estimate the figures of a hotel that was corrected or came late. Go ahead only if that hotel agrees.",
    zh: "持有第一版数据的人可以通过前后对比，估算出被更正或迟报酒店的数据。请在该酒店同意后再继续。",
  },
  cancel: { en: "Cancel", zh: "取消" },
} satisfies Record<string, Wording>;

export const blockTitle = (tier: Wording, hotels: number): Wording => ({
  en: `${tier.en} block of ${hotels}`,
  zh: `${tier.zh}分组 · ${hotels} 家`,
});

export const outlookText = (counting: number, waiting: number, missing: number): Wording => ({
  en: `Hotels that will count: ${counting}. With a report that will wait: ${waiting}. With a period not reported: ${missing}.`,
  zh: `${counting} 家酒店将计入，${waiting} 家有数据需等待，${missing} 家有期间未上报。`,
});

export function periodsText(periods: string[]): Wording {
  const sorted = periods.toSorted();
  if (sorted.length <= 2) return { en: sorted.join(", "), zh: sorted.join("、") };
  const [first, last] = [sorted[0], sorted.at(-1)];
  return {
    en: `${sorted.length} periods, ${first} to ${last}`,
    zh: `${first} 至 ${last}，共 ${sorted.length} 期`,
  };
}
