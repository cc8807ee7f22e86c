import { z } from "zod";
import { tierSchema } from "../tiers.ts";

const VERDICTS = ["needs_terms", "walk_away", "survey_first", "negotiate", "go"] as const;
export type Verdict = (typeof VERDICTS)[number];

// Not z.int(): a steep rent rise over a long lease can pass the largest safe integer.
const cents = z.number();

const yearSchema = z
  .object({
    year: z.int().describe("From 1. What is paid at signing counts in year 1"),
    months: z.int().describe("12, except in a short last year"),
    revenueCents: cents,
    feesCents: cents.describe("Franchise fees, commission and the renewal reserve"),
    vatCents: cents,
    runningCostCents: cents.describe("Fixed costs, and those of the nights sold"),
    rentCents: cents,
    operatingCashCents: cents.describe("Revenue less the four lines above"),
    outlayCents: cents.describe("Works, fees or price, less the landlord's contribution"),
    depositCents: cents.describe("Deposit and advance rent paid; negative as they come back"),
    loanCents: cents,
    loanPaymentCents: cents,
    netCashCents: cents.describe("The owners' cash, after all of the above"),
    cumulativeCashCents: cents,
    debtCover: z.number().nullable().describe("Operating cash ÷ loan payments"),
  })
  .meta({ id: "LeaseYear" });
export type LeaseYear = z.infer<typeof yearSchema>;

const asksSchema = z
  .object({
    rentCents: cents.nullable().describe("For a m² for a day"),
    rentFreeMonths: z.int().nullable().describe("In all"),
    contributionCents: cents.nullable().describe("In all"),
    priceCents: cents.nullable().describe("A takeover's"),
  })
  .describe("Each would do alone. Null where that term alone can't")
  .meta({ id: "Asks" });
export type Asks = z.infer<typeof asksSchema>;

const answerSchema = z.object({
  verdict: z.enum(VERDICTS),
  missing: z
    .array(z.enum(["rent", "upfrontCents", "adrCents"]))
    .describe("The terms that `needs_terms` is waiting for"),
  chance: z.number().nullable().describe("Of paying back by `targetMonth`, from 0 to 1"),
  targetMonth: z.int(),
  onYourFigures: z.boolean().describe("The plan's ADR or occupancy was typed"),
  aboveForecast: z.boolean().describe("Typed figures are over 10% above it, which rules out `go`"),
  occupancyAssumed: z.boolean().describe("No hotel results or survey stand behind the occupancy"),
  walkAwayRentCents: cents.nullable().describe("For a m² for a day, at an even chance"),
  openingRentCents: cents.nullable().describe("The same at a 70% chance"),
  highestPriceCents: cents.nullable().describe("For a takeover, at an even chance"),
  openingPriceCents: cents.nullable().describe("The same at a 70% chance"),
  asks: z
    .object({ even: asksSchema.nullable(), opening: asksSchema.nullable() })
    .describe("What would give an even chance, and a 70% one. Null if the deal has it already"),
  paybackMonths: z.int().nullable().describe("From signing. Null if the lease ends first"),
  peakCashCents: cents.nullable().describe("With the deposit and advance rent, before any loan"),
  ownCashCents: cents.nullable().describe("The same after the loan and its payments"),
  irr: z.number().nullable(),
  equityReturn: z.number().nullable().describe("The IRR of the owners' cash, after the loan"),
  debtCover: z.number().nullable().describe("In a settled year"),
  years: z.array(yearSchema),
});
export type Answer = z.infer<typeof answerSchema>;

export const appraisalSchema = answerSchema
  .extend({
    tier: tierSchema,
    forecast: z
      .object({
        listPriceCents: z.int().nullable(),
        lowCents: z.int().nullable(),
        highCents: z.int().nullable(),
        adrCents: z.int().nullable(),
        occupancy: z.number(),
      })
      .describe("Low and high bound the list price, four times in five"),
    adrCents: z.int().nullable().describe("In use: the typed one, the seller's or the forecast's"),
    occupancy: z.number().describe("In use, likewise"),
  })
  .meta({ id: "Appraisal" });
export type PublicAppraisal = z.infer<typeof appraisalSchema>;
