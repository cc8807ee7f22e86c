import { defineStrings } from "@/i18n";

export const compareStrings = defineStrings({
  en: {
    title: "Compare sites",
    plans: "Lease plan",
    defaultPlan: "The default plan for all",
    planOf: (column: number, name: string) => `Plan ${column} (${name}) for all`,
    ownForecasts: "Each site keeps its own forecast of ADR and occupancy.",
    ownPlans: "Each site’s own plan",
    legend: "A tick marks the site that leads.",
    unevenRadii: "The radii differ, so counts and totals can’t be compared.",
    leads: "leads",
    tooFew: "Choose two or three reports",
    choose: "Saved reports",
  },
  zh: {
    title: "选址对比",
    plans: "租赁方案",
    defaultPlan: "统一按默认方案",
    planOf: (column, name) => `统一按方案 ${column}（${name}）`,
    ownForecasts: "房价和出租率仍按各选址自己的预测。",
    ownPlans: "按各自的方案",
    legend: "打勾的为该项领先的选址。",
    unevenRadii: "范围不同，数量和总量不可直接比较。",
    leads: "领先",
    tooFew: "请选择两到三份报告",
    choose: "我的报告",
  },
});
