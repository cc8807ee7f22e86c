import { defineStrings } from "@/i18n";

export const answerStrings = defineStrings({
  en: {
    entryHint: "Figures marked ≈ are assumed. You can change them later.",
    seeVerdict: "See the verdict",
    allTerms: "All terms",
    editPlan: "Open the plan",
    share: "Share the memo",
    survey: "Start the survey",
    defaultsChanged: "The default costs have changed",
    defaultsChangedHint:
      "What you typed is kept. Blank terms now count VAT, fuller fees and this city’s costs, so the answer may differ from the one that you last saw.",
    dismiss: "OK",
    alternatives: "What else this building could be",
    alternativesHint: "Same floor area and lease. Tap a column to make it your plan.",
    tiers: "Tiers",
    brands: (tier: string) => `${tier} brands`,
    current: "Your plan",
    tooSmall: "Too few rooms",
  },
  zh: {
    entryHint: "带 ≈ 的是假设值，可以稍后再改。",
    seeVerdict: "查看结论",
    allTerms: "全部条件",
    editPlan: "调整方案",
    share: "分享备忘录",
    survey: "开始调研",
    defaultsChanged: "默认假设已更新",
    defaultsChangedHint:
      "您填写的数值不变。未填写的项目现已计入增值税、完整的费用和当地成本，结果可能与上次不同。",
    dismiss: "知道了",
    alternatives: "这处物业做什么更合适",
    alternativesHint: "面积和租约不变。点按一列，即可设为当前方案。",
    tiers: "比档次",
    brands: (tier) => `比${tier}品牌`,
    current: "当前方案",
    tooSmall: "客房数不足",
  },
});
