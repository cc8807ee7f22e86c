import { defineStrings } from "@/i18n";

export const newsStrings = defineStrings({
  en: { title: "News", empty: "No news yet", emptyHint: "Pull down later to check again." },
  zh: { title: "行业资讯", empty: "暂无资讯", emptyHint: "稍后下拉刷新看看。" },
});
