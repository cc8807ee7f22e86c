import { defineStrings } from "@/i18n";

export const brandChoiceStrings = defineStrings({
  en: {
    choose: "Choose brand",
    hint: "With each one’s forecast list price here. Largest chains first.",
    change: "Change",
    search: "Search brands of every tier",
    noMatch: "No such brand in this report",
    noMatchHint: "Choose a typical chain of its tier instead.",
    anyBrand: "A brand narrows the range",
    noFees: "No franchise fees",
    nearest: (km: string) => `Nearest on file ${km}`,
    noneOnFile: "No hotel on file",
    territory: (km: string) =>
      `It has a hotel only ${km} away. Chains protect their hotels’ territory, so ask before you count on this brand.`,
  },
  zh: {
    choose: "选择品牌",
    hint: "右侧为在此处的预测挂牌价，门店多的品牌在前。",
    change: "更换",
    search: "搜索各档次品牌",
    noMatch: "报告中没有这个品牌",
    noMatchHint: "可改选同档次的一般连锁品牌。",
    anyBrand: "选定品牌后，预测更准",
    noFees: "无加盟费用",
    nearest: (km) => `已收录最近门店 ${km}`,
    noneOnFile: "未收录门店",
    territory: (km) => `该品牌已有门店距此仅 ${km}。连锁品牌通常有区域保护，请先向品牌方确认。`,
  },
});
