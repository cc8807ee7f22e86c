import { defineStrings } from "@/i18n";

export const rerunStrings = defineStrings({
  en: {
    newer: "Newer data is in",
    forCity: "This city has data that the report lacks.",
    update: "Update",
    runAgain: "Run it again",
    upToDate: "This report has the newest data.",
    updateTitle: "Update the report",
    promises: [
      ["Nothing to type again", "Your plan and survey carry over"],
      [
        "See what changed",
        "Openings, closures and price moves by name, with their effect on the answer",
      ],
      ["This report stays", "It remains among your saved reports"],
    ],
    saving: "Waiting for your last changes to be saved.",
    ranAgain: (date: string) => `You ran this again on ${date}.`,
    open: "Open",
    changes: "What changed",
    since: (date: string) => `What changed since ${date}`,
    effect: "The effect on your answer",
    effectHint:
      "Today’s plan and survey, on each report’s data. Brands’ price levels and hotels outside the circle move it too.",
    was: (figure: string) => `Was ${figure}`,
    earlier: (date: string) => `Open the report of ${date}`,
    noEarlier: "There is no earlier report to set this one against.",
  },
  zh: {
    newer: "数据已有更新",
    forCity: "本市已有这份报告未包含的数据。",
    update: "更新",
    runAgain: "重新生成报告",
    upToDate: "这份报告已是最新数据。",
    updateTitle: "更新报告",
    promises: [
      ["无需重新填写", "沿用您的方案和实地调研"],
      ["看清变化", "逐家列出新开、关停和调价的酒店，及其对结论的影响"],
      ["原报告保留", "仍可在已保存的报告中查看"],
    ],
    saving: "正在等待您最近的修改保存完成。",
    ranAgain: (date) => `您已于 ${date}重新生成了这份报告。`,
    open: "打开",
    changes: "有何变化",
    since: (date) => `${date}以来的变化`,
    effect: "对结论的影响",
    effectHint:
      "同样的方案和调研，分别按两份报告的数据测算。品牌整体价位和范围外酒店的变化也已计入。",
    was: (figure) => `此前 ${figure}`,
    earlier: (date) => `打开 ${date}的报告`,
    noEarlier: "没有可供对比的旧报告。",
  },
});
