import { defineStrings } from "../../wording.ts";

export const coverStrings = defineStrings({
  en: {
    documentTitle: "Site report",
    sampleWarning: "Sample data: these figures are invented. Don’t base a decision on them.",
    made: "Report made",
    place: "Place",
    reach: "Scope",
    position: "Position (GCJ-02)",
    hotel: "Hotel",
    added: "Added",
    excluded: "Not a rival",
    disclaimer:
      "Cash is after VAT and before income tax. Assumed terms are rules of thumb, not measurements. List prices are public rates, not what hotels achieve.",
  },
  zh: {
    documentTitle: "选址报告",
    sampleWarning: "示例数据：以下数字均为虚构，请勿据此决策。",
    made: "报告生成于",
    place: "地点",
    reach: "范围",
    position: "坐标（GCJ-02）",
    hotel: "酒店",
    added: "新增",
    excluded: "不算竞品",
    disclaimer:
      "现金流已扣增值税，未计所得税。假设的条件是经验值，并非实测。挂牌价是公开报价，并非实际成交房价。",
  },
});
