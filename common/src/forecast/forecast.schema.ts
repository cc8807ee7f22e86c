/**
 * What a report stores of its forecast: enough to show the evidence, and to weigh it again with a
 * survey, offline. An effect or a spread is a natural logarithm, so 0.1 is about 10%.
 */
import { z } from "zod";
import { tierSchema } from "../tiers.ts";

const evidenceHotelSchema = z
  .object({
    name: z.string(),
    brand: z.string().nullable(),
    tier: tierSchema.nullable().describe("Null if only its price suggests one"),
    rooms: z.int().nullable(),
    lat: z.number(),
    lng: z.number(),
    km: z.number(),
    priceCents: z.int().describe("Its public list price"),
    levelCents: z.int().describe("What a hotel like it lists at, at a typical place in this city"),
    weights: z.record(tierSchema, z.number()).describe("Its share of each tier's evidence"),
  })
  .meta({ id: "ForecastHotel" });
export type EvidenceHotel = z.infer<typeof evidenceHotelSchema>;

const premiumSchema = z.object({
  effect: z.number().describe("Its list price against a typical chain's of the tier"),
  spread: z.number().describe("How far one such hotel may lie from that"),
});
export type Premium = z.infer<typeof premiumSchema>;

const marketRateSchema = z.object({
  value: z.number(),
  source: z.enum(["assumed", "blocks"]),
  error: z.number().describe("The standard error of `value`"),
});
export type MarketRate = z.infer<typeof marketRateSchema>;

const tierForecastSchema = z
  .object({
    levelCents: z.int().describe("A typical chain's list price at a typical place in this city"),
    centrality: z.number().describe("The effect of lying among more hotels than its evidence does"),
    rest: z
      .object({ weight: z.number(), mean: z.number() })
      .describe("All evidence but `hotels`: its share, and its mean of log(price ÷ level)"),
    scales: z
      .array(z.object({ reachKm: z.number(), weight: z.number() }))
      .describe("What one more chain hotel of the tier, at the pin, would weigh at each scale"),
    priceSpread: z.number().describe("The standard error of the location's effect"),
    anyChain: premiumSchema.describe("While no brand is chosen"),
    otherChain: premiumSchema.describe(
      "A brand with no price on file: the average brand, small or large",
    ),
    independent: premiumSchema,
    achievedShare: marketRateSchema.describe("ADR ÷ list price"),
    occupancy: marketRateSchema.describe("Before new rooms dilute it"),
  })
  .meta({ id: "TierForecast" });
export type TierForecast = z.infer<typeof tierForecastSchema>;

export const forecastBrandSchema = premiumSchema.extend({
  name: z.string(),
  tier: tierSchema,
  pricedHotels: z.int().describe("In the whole country. With few, it leans on its tier"),
  franchiseFeeCents: z.int().nullable(),
  feePerRoomCents: z.int().nullable(),
  franchiseShare: z.number().nullable().describe("Running fees ÷ revenue"),
  minRooms: z.int().nullable(),
  nearestKm: z.number().nullable().describe("To its nearest open hotel on file, however far"),
  nearestName: z.string().nullable().describe("Of that hotel, for the region's largest brands"),
});
export type ForecastBrand = z.infer<typeof forecastBrandSchema>;

export type BrandColumns = { [Field in keyof ForecastBrand]: ForecastBrand[Field][] };

const brandColumnsSchema = z.object(
  Object.fromEntries(
    Object.entries(forecastBrandSchema.shape).map(([field, schema]) => [field, z.array(schema)]),
  ),
) as z.ZodType as z.ZodType<BrandColumns>;

/** Fewer errors than this measure nothing. */
export const FEWEST_TRIALS = 10;

export const accuracySchema = z
  .object({
    hotels: z.int().describe("Chain hotels that were held out and forecast"),
    medianError: z.number().describe("Of |forecast − list price| ÷ list price"),
    rangeCoverage: z.number().describe("The share whose list price lay in the 80% range"),
  })
  .meta({ id: "ForecastAccuracy" });
export type Accuracy = z.infer<typeof accuracySchema>;

export const forecastSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    tiers: z
      .record(tierSchema, tierForecastSchema.nullable())
      .describe("Null where no price says what the tier charges"),
    hotels: z.array(evidenceHotelSchema).describe("Those that weigh most, nearest first"),
    brands: brandColumnsSchema.describe(
      "A list for each field, all in one order: most priced hotels first",
    ),
    supply: z
      .object({ openRooms: z.number(), comingRooms: z.number() })
      .describe("Rooms of every tier, each counted by its distance"),
    yearPriceRatio: z.number().describe("The city's list prices over a year ÷ its latest; else 1"),
    seasons: z
      .array(z.number())
      .nullable()
      .describe("Each month's occupancy ÷ the year's, January first"),
    weekendLift: z.number().nullable().describe("Weekend price ÷ list price, − 1"),
    accuracy: accuracySchema.nullable().describe("In this city. Null with too few chain hotels"),
  })
  .meta({ id: "Forecast" });
export type Forecast = z.infer<typeof forecastSchema>;
