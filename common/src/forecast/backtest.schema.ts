/** How far off the forecast is on the operator's own data, beside the plain way that it replaces. */
import { z } from "zod";
import { accuracySchema } from "./forecast.schema.ts";

const scoresSchema = z.object({
  price: accuracySchema
    .extend({ baselineError: z.number().nullable().describe("Of the tier's median within 3 km") })
    .nullable()
    .describe("Null with too few priced chain hotels"),
  occupancy: z
    .object({
      blocks: z.int(),
      medianError: z.number().describe("0.02 is two points"),
      baselineError: z.number().describe("Of the tier's mean for the city"),
    })
    .nullable()
    .describe("Null with too few blocks"),
});
export type BacktestScores = z.infer<typeof scoresSchema>;

export const backtestSchema = z
  .object({
    sample: z.boolean(),
    overall: scoresSchema,
    cities: z
      .array(scoresSchema.extend({ cityCode: z.string(), name: z.string(), nameEn: z.string() }))
      .describe("Those with most chain hotels first"),
  })
  .meta({ id: "Backtest" });
export type Backtest = z.infer<typeof backtestSchema>;
