import { defineStrings } from "../wording.ts";

export const planStrings = defineStrings({
  en: {
    results: "What it returns",
    resultsHint: "After VAT, before income tax",
    grid: "If the market turns",
    gridHint:
      "ADR across, occupancy down. Teal pays back on time, and a dash never does. The plan is outlined.",
    ceilingsHint: "The most that pays back on time, by ADR and occupancy. The plan is outlined.",
    gridRent: "Walk-away rent, ¥/m²/day",
    gridPrice: "Highest price, ¥",
    gridPayback: "Months to pay back",
    claim: "Check the seller’s word",
    claimColumns: { claimed: "Seller", market: "Forecast" },
    unchecked: "Unchecked",
    marketIs: (adrFrom: string, occupancy: string, occupancyFrom: string) =>
      `Market ADR: ${adrFrom}. Market occupancy: ${occupancy}, ${occupancyFrom}.`,
    claimStandings: {
      above: (name: string, gap: string) => `${name} is claimed ${gap} above the market.`,
      inLine: (name: string) => `${name} is in line with the market.`,
      below: (name: string, gap: string) => `${name} is ${gap} below the market: find out why.`,
      unchecked: (name: string) => `${name} is unchecked: there is no data to set it against.`,
    },
    aboveTogether: "Together they are over 10% above it.",
    aboveCeiling: "Nine in ten hotels of the tier don’t even ask that ADR.",
    lowerOfEach: "The verdict takes the lower ADR and the lower occupancy, so it is below both.",
    askForRecords: "Ask for 12 months of PMS and bank records.",
  },
  zh: {
    results: "回报测算",
    resultsHint: "已扣增值税，未计所得税",
    grid: "如果市场变化",
    gridHint: "横向为房价，纵向为出租率。绿色表示可按期回本，“—”表示无法回本，加框的是当前方案。",
    ceilingsHint: "不同房价和出租率下，仍可按期回本的上限。加框的是当前方案。",
    gridRent: "租金上限（元/m²/天）",
    gridPrice: "最高接手价（元）",
    gridPayback: "回本月数",
    claim: "核对卖方的说法",
    claimColumns: { claimed: "卖方", market: "市场预测" },
    unchecked: "无法核实",
    marketIs: (adrFrom, occupancy, occupancyFrom) =>
      `市场房价：${adrFrom}。市场出租率：${occupancy}，${occupancyFrom}。`,
    claimStandings: {
      above: (name, gap) => `所称${name}比市场高 ${gap}。`,
      inLine: (name) => `所称${name}与市场相当。`,
      below: (name, gap) => `所称${name}比市场低 ${gap}，请弄清原因。`,
      unchecked: (name) => `所称${name}未经核实：没有可对照的数据。`,
    },
    aboveTogether: "两项合计比市场高出 10% 以上。",
    aboveCeiling: "九成同档酒店的挂牌价都达不到这个房价。",
    lowerOfEach: "结论对房价和出租率各取较低者，所以比两者都保守。",
    askForRecords: "请索要 12 个月的 PMS 报表和银行流水。",
  },
});
