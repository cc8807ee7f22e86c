import { z } from "zod";
import {
  centsSchema,
  idSchema,
  instantSchema,
  monthTextSchema,
  textSchema,
} from "../api.schema.ts";
import { latSchema, lngSchema } from "../coordinates.ts";
import { fault } from "../faults.ts";
import { COST_CATEGORIES } from "../market/index.ts";
import { daysIn, monthAt, parseMonth } from "../months.ts";
import { tierSchema } from "../tiers.ts";

/** Competitors are the hotels within this distance. */
export const COMPETITOR_RADIUS_KM = 3;

const LEAST_CENTS_A_ROOM = 3000;

const entryFields = {
  hotelName: textSchema(1, 60),
  lat: latSchema,
  lng: lngSchema,
  rooms: z.int().min(1).max(2000),
  tier: tierSchema,
  month: monthTextSchema,
  revenueCents: centsSchema,
  nightsSold: z.int().min(1).nullable().default(null),
  /** A category that is left out is left out of the score too. Zero is a cost of nothing. */
  costLines: z.partialRecord(z.enum(COST_CATEGORIES), centsSchema.optional()),
};

export const opsEntryFieldsSchema = z
  .object(entryFields)
  .refine(({ month }) => !(parseMonth(month) >= monthAt(new Date())), {
    path: ["month"],
    error: fault({ en: "This month hasn't ended", zh: "该月份尚未结束" }),
  })
  .refine(({ revenueCents, rooms }) => !(revenueCents < rooms * LEAST_CENTS_A_ROOM), {
    path: ["revenueCents"],
    error: fault({
      en: "That is under ¥1 a room a night. Is it in 万? Enter yuan, or add 万",
      zh: "折合每间每晚不到 1 元，是否漏了“万”？",
    }),
  })
  .refine(
    ({ nightsSold, rooms, month }) => !((nightsSold ?? 0) > rooms * daysIn(parseMonth(month))),
    {
      path: ["nightsSold"],
      error: fault({
        en: "More nights than the rooms have in that month",
        zh: "售出间夜超过了当月可售间夜",
      }),
    },
  )
  .refine(({ costLines }) => Object.values(costLines).some((cost) => cost !== undefined), {
    path: ["costLines"],
    error: fault({ en: "Enter at least one cost", zh: "请至少填写一项成本" }),
  });
export type OpsEntryFields = z.infer<typeof opsEntryFieldsSchema>;

export const opsEntrySchema = z
  .object({ id: idSchema, userId: idSchema, ...entryFields, createdAt: instantSchema })
  .meta({ id: "OpsEntry" });
export type OpsEntry = z.infer<typeof opsEntrySchema>;

/** Whom and when a benchmark is of. */
const benchmarkFields = {
  scope: z.enum(["nearby", "city"]),
  fromMonth: z.string(),
  toMonth: z.string(),
};

const costBenchmarkSchema = z.object({
  ...benchmarkFields,
  /** The median of the blocks' cost ÷ revenue. */
  ratio: z.number(),
  blockCount: z.int(),
});
export type CostBenchmark = z.infer<typeof costBenchmarkSchema>;

const tierBenchmarkSchema = z.object({
  ...benchmarkFields,
  revparCents: z.number(),
  occupancy: z.number(),
  adrCents: z.number(),
});
export type TierBenchmark = z.infer<typeof tierBenchmarkSchema>;

export const opsAnalysisSchema = z
  .object({
    entry: opsEntrySchema,
    costs: z.array(
      z.object({
        category: z.enum(COST_CATEGORIES),
        ratio: z.number(),
        benchmark: costBenchmarkSchema.nullable(),
        /** The points of health that it costs; null without a benchmark, or if it is too low to believe. */
        penalty: z.number().nullable(),
      }),
    ),
    blankCategories: z.array(z.enum(COST_CATEGORIES)),
    healthScore: z.int().nullable(),
    own: z.object({
      revparCents: z.number(),
      occupancy: z.number().nullable(),
      adrCents: z.number().nullable(),
    }),
    tierBenchmark: tierBenchmarkSchema.nullable(),
    competitivenessScore: z.int().nullable(),
    /** True for a non-member, who is compared with the city's tier and not the nearby one. */
    nearbyLocked: z.boolean(),
    sample: z.boolean(),
  })
  .meta({ id: "OpsAnalysis" });
export type OpsAnalysis = z.infer<typeof opsAnalysisSchema>;
