/** How an operator collects hotels' confidential reports, and publishes them. */
import type { Wording } from "../wording.ts";
import type { MarketTable } from "./vocabulary.ts";

export const CONFIDENTIAL_TABLES = ["hotel_months", "guests", "costs"] as const;
export type ConfidentialTable = (typeof CONFIDENTIAL_TABLES)[number];

export const isConfidential = (table: MarketTable): table is ConfidentialTable =>
  CONFIDENTIAL_TABLES.some((name) => name === table);

const REPORT_STATUSES = [
  "counted",
  "held",
  "late",
  "withdrawn",
  "too_few",
  "stands_out",
  "no_block",
  "no_tier",
  "homestay",
] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const REPORT_STATUS_TEXTS: Record<ReportStatus, Wording> = {
  counted: { en: "Counted", zh: "已计入" },
  held: { en: "Collected, and not yet published", zh: "已收集，尚未发布" },
  late: {
    en: "Came after the block was published, so it counts from the next period",
    zh: "分组发布后才收到，从下一期起计入",
  },
  withdrawn: {
    en: "The block's figures were found wrong, and stay withdrawn unless restated",
    zh: "分组数据有误，已撤回，重述后才会恢复",
  },
  too_few: {
    en: "Waits until five hotels of its block have reported",
    zh: "等待同一分组有五家酒店上报",
  },
  stands_out: {
    en: "Waits for more reports: too few give the same figures, or one hotel would stand out",
    zh: "等待更多数据：提供同一项数据的酒店太少，或某一家占比过高",
  },
  no_block: {
    en: "Waits until five hotels of its city and tier can form a block",
    zh: "等待同城同档次凑满五家酒店组成分组",
  },
  no_tier: { en: "Waits for a tier: give it in a hotels file", zh: "缺少档次：请在酒店表中补充" },
  homestay: { en: "Homestays never count", zh: "民宿不计入" },
};
