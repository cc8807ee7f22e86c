import { z } from "zod";
import { centsSchema, idSchema, instantSchema, textSchema } from "../api.schema.ts";
import { fault } from "../faults.ts";

const OCCUPANCY_RANGE = fault({
  en: "Occupancy must be between 0 and 1, such as 0.8",
  zh: "出租率应在 0 到 1 之间，如 0.8",
});

/** Income and costs are for one month. */
export const roiInputsSchema = z.object({
  rooms: z.int().min(1).max(2000),
  adrCents: z
    .int()
    .min(0)
    .max(1e7, fault({ en: "Must be at most ¥100,000", zh: "不能超过 ¥100,000" })),
  occupancy: z.number().min(0, OCCUPANCY_RANGE).max(1, OCCUPANCY_RANGE),
  otherIncomeCents: centsSchema,
  rentCents: centsSchema,
  franchiseCents: centsSchema,
  staffCents: centsSchema,
  energyCents: centsSchema,
  otherCostCents: centsSchema,
  upfrontCents: centsSchema.positive(),
});
export type RoiInputs = z.infer<typeof roiInputsSchema>;

const roiResultSchema = z.object({
  monthlyRevenueCents: z.int(),
  monthlyProfitCents: z.int(),
  /** Null when the hotel makes no profit. */
  paybackMonths: z.number().nullable(),
  annualReturn: z.number(),
});
export type RoiResult = z.infer<typeof roiResultSchema>;

export const brandFeesSchema = z
  .object({ franchiseFeeCents: centsSchema, feePerRoomCents: centsSchema })
  .describe("Set while the upfront investment is only a brand's fees");
export type BrandFees = z.infer<typeof brandFeesSchema>;

export const newRoiScenarioSchema = z.object({
  name: textSchema(0, 60).default(""),
  inputs: roiInputsSchema,
  brandFees: brandFeesSchema.nullable().default(null),
});
export type NewRoiScenario = z.infer<typeof newRoiScenarioSchema>;

export const roiScenarioSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    name: z.string(),
    inputs: roiInputsSchema,
    brandFees: brandFeesSchema.nullable(),
    result: roiResultSchema,
    createdAt: instantSchema,
  })
  .meta({ id: "RoiScenario" });
export type RoiScenario = z.infer<typeof roiScenarioSchema>;
