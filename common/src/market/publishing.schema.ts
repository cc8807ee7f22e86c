/** How an operator collects hotels' confidential reports, and publishes them. */
import { z } from "zod";
import { areaCodeSchema } from "../api.schema.ts";
import { fault } from "../faults.ts";
import { monthText, parseMonth } from "../months.ts";
import { TIERS } from "../tiers.ts";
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

const tableSchema = z.enum(CONFIDENTIAL_TABLES);

/** A month, or for guests a year. */
const periodSchema = z.string().regex(
  /^(19|20)\d\d(-(0[1-9]|1[0-2]))?$/,
  fault({
    en: "Enter a month such as 2026-03, or a year for guests",
    zh: "请输入月份（如 2026-03），客源数据请输入年份",
  }),
);
export const periodText = (table: ConfidentialTable, period: number): string =>
  table === "guests" ? String(period) : monthText(period);
export const parsePeriod = (text: string): number =>
  text.includes("-") ? parseMonth(text) : Number(text);

/** One city's reports of one table. */
export const collectionSchema = z.object({
  id: z.string(),
  cityCode: areaCodeSchema,
  cityName: z.object({ en: z.string(), zh: z.string() }),
  table: tableSchema,
  held: z.array(periodSchema),
  latestPublished: periodSchema.nullable(),
  hotels: z.int().describe("How many reported the latest period"),
});
export type Collection = z.infer<typeof collectionSchema>;

export const collectionDetailSchema = z.object({
  periods: z.array(z.object({ period: periodSchema, held: z.boolean(), hotels: z.int() })),
  /** Each block, and the hotels that are in none. */
  groups: z.array(
    z.object({
      blockId: z.int().nullable(),
      tier: z.enum(TIERS).nullable(),
      /** By period, those that users have been shown. */
      figures: z.record(z.string(), z.enum(["published", "withdrawn"])),
      hotels: z.array(
        z.object({
          id: z.int(),
          name: z.string(),
          reports: z.record(z.string(), z.enum(REPORT_STATUSES)),
        }),
      ),
    }),
  ),
});
export type CollectionDetail = z.infer<typeof collectionDetailSchema>;

/** By default every city, and every held period. */
export const publicationSchema = z.object({
  table: tableSchema,
  cityCode: areaCodeSchema.optional(),
  periods: z.array(periodSchema).min(1).max(600).optional(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const blockPeriodSchema = z.object({
  table: tableSchema,
  blockId: z.int32().positive(),
  period: periodSchema,
});
export type BlockPeriod = z.infer<typeof blockPeriodSchema>;
