import { z } from "zod";
import {
  areaCodeSchema,
  centsSchema,
  idSchema,
  pageQuerySchema,
  pageSchema,
  queryNumber,
  textSchema,
} from "../api.schema.ts";
import { tierSchema } from "../tiers.ts";

const segmentSchema = textSchema(1, 40);

/** What an operator enters. Null is a figure that the brand hasn't given. */
export const brandFieldsSchema = z.object({
  name: textSchema(1, 60),
  tier: tierSchema,
  segment: segmentSchema,
  rank: z.int().min(1).max(100_000),
  storeCount: z.int().min(0).max(1_000_000).nullable().default(null),
  franchiseFeeCents: centsSchema.nullable().default(null),
  feePerRoomCents: centsSchema.max(1e9).nullable().default(null),
  franchiseShare: z.number().min(0).max(0.5).nullable().default(null),
  minRooms: z.int().min(1).max(2000).nullable().default(null),
  profile: textSchema(0, 4000).nullable().default(null),
  policyText: textSchema(0, 8000).nullable().default(null),
});
export type BrandFields = z.infer<typeof brandFieldsSchema>;

export const brandSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    tier: tierSchema,
    segment: z.string(),
    rank: z.int(),
    storeCount: z.int().nullable(),
    franchiseFeeCents: z.int().nullable(),
    feePerRoomCents: z.int().nullable(),
    franchiseShare: z.number().nullable().describe("Running fees ÷ revenue"),
    minRooms: z.int().nullable(),
    profile: z.string().nullable(),
    policyText: z.string().nullable(),
    listed: z
      .boolean()
      .describe(
        "False for a chain only found in the hotels: it has no segment or policy, and ranks by its stores",
      ),
    medianPriceCents: z.int().nullable().describe("Of its open hotels' list prices"),
    /** Open hotels in the market data, by city code. */
    citiesOpened: z.record(z.string(), z.int()),
    sample: z.boolean(),
  })
  .meta({ id: "Brand" });
export type Brand = z.infer<typeof brandSchema>;

export const brandFiltersSchema = z.object({
  q: textSchema(0, 60).optional(),
  tier: tierSchema.optional(),
  segment: segmentSchema.optional(),
});
export type BrandFilters = z.infer<typeof brandFiltersSchema>;
export const brandQuerySchema = pageQuerySchema.extend(brandFiltersSchema.shape);

export const brandMatchQuerySchema = z.object({
  cityCode: areaCodeSchema,
  budgetCents: queryNumber(centsSchema.positive()),
  areaSqm: queryNumber(z.number().min(40).max(1_000_000)),
  /** Taken from the area if left out. */
  rooms: queryNumber(z.int().min(1).max(2000)).optional(),
  segment: segmentSchema,
  tier: tierSchema.optional(),
});
export type BrandMatchQuery = z.infer<typeof brandMatchQuerySchema>;

const brandMatchSchema = z
  .object({
    brand: brandSchema,
    /** 0 to 100: the sum of `parts`. */
    score: z.int(),
    parts: z.object({ budget: z.int(), rooms: z.int(), segment: z.int(), presence: z.int() }),
    feesCents: z.number().nullable(),
  })
  .meta({ id: "BrandMatch" });
export type BrandMatch = z.infer<typeof brandMatchSchema>;

export const brandMatchesSchema = pageSchema(brandMatchSchema).extend({
  /** The room count that the scores are for. */
  rooms: z.int(),
  sample: z.boolean(),
});
export type BrandMatches = z.infer<typeof brandMatchesSchema>;
