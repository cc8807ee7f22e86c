import { defineStrings } from "@/i18n";

export const shareStrings = defineStrings({
  en: {
    share: "Share",
    intro: (tier: string) =>
      `For the ${tier.toLowerCase()} tier and your lease plan, with sources, date and assumptions.`,
    printable: "Printable report",
    printableHint: "PDF, for a partner or a lender. It shows your rent limit",
    workbook: "Spreadsheet",
    workbookHint: "xlsx, with every indicator, hotel and month",
    failed: "The file couldn’t be made. Check that there is free space, and try again.",
  },
  zh: {
    share: "分享",
    intro: (tier) => `按“${tier}”和您的租赁方案导出，附数据来源、日期和假设。`,
    printable: "打印版报告",
    printableHint: "PDF，可发给合伙人或资方，内含您的租金上限",
    workbook: "电子表格",
    workbookHint: "xlsx，含全部指标、酒店和逐月数据",
    failed: "文件生成失败，请确认存储空间充足后重试。",
  },
});
