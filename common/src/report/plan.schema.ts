import { z } from "zod";
import { centsSchema, textSchema } from "../api.schema.ts";
import { tierSchema } from "../tiers.ts";

const fraction = z.number().min(0).max(1);
const yearlyGrowth = z.number().min(-0.2).max(0.2);
const months = (most: number): z.ZodInt => z.int().min(0).max(most);

export const MAX_RENT_FREE_MONTHS = 36;

/** Kept as it was quoted, so that a rent by the square metre follows the area. */
export const rentSchema = z.object({
  cents: centsSchema,
  per: z.enum(["month", "year", "sqmDay"]),
});
export type Rent = z.infer<typeof rentSchema>;

/** What the user has entered of a lease plan. Whatever is absent takes its default. */
export const planSchema = z
  .object({
    tier: tierSchema,
    brand: textSchema(1, 60),
    independent: z.boolean().describe("No brand, and so no franchise fees. `brand` overrides it"),
    takeover: z.boolean().describe("A hotel that is already trading, rather than a new one"),
    rooms: z.int().min(1).max(2000),
    areaSqm: z.number().min(1).max(1_000_000),
    paybackYears: z.number().min(0.5).max(30),

    rent: rentSchema,
    /** As wide as a listing's remaining lease, or a default would stand in for what it states. */
    leaseMonths: z.int().min(0).max(840),
    rentFreeMonths: months(MAX_RENT_FREE_MONTHS).describe("No rent, from signing"),
    worksMonths: months(36).describe("Closed for fit-out, from signing"),
    rentRise: fraction,
    rentRiseEveryMonths: z.int().min(1).max(360),
    depositMonths: z.number().min(0).max(24),
    rentAheadMonths: months(24).describe("Months of rent in each advance payment"),
    contributionCents: centsSchema.describe("What the landlord pays towards the works"),

    upfrontCents: centsSchema.describe(
      "A takeover's price. For a new hotel, the total that replaces the next three",
    ),
    fitOutCents: centsSchema,
    joiningFeeCents: centsSchema,
    openingCostCents: centsSchema,
    refitCents: centsSchema.describe("What a takeover needs spent, beside its price"),
    yearsSinceRefit: z.number().min(0).max(50),

    occupancy: fraction,
    adrCents: centsSchema,
    claimedAdrCents: centsSchema,
    claimedOccupancy: fraction,
    otherIncomeShare: fraction,
    rampStart: fraction,
    rampStep: fraction,
    adrGrowth: yearlyGrowth,

    yearlyFixedCostCents: centsSchema.describe("The total that replaces the next three"),
    yearlyStaffCents: centsSchema,
    yearlyEnergyCents: centsSchema,
    yearlyUpkeepCents: centsSchema,
    costPerNightCents: centsSchema,
    costGrowth: yearlyGrowth,

    revenueShare: fraction.describe(
      "The total that replaces franchiseShare + otaShare × otaCommission + reserveShare",
    ),
    franchiseShare: fraction,
    otaShare: fraction,
    otaCommission: fraction,
    reserveShare: fraction,
    vatShare: fraction.describe("VAT paid, net of input credits, ÷ revenue"),

    loanCents: centsSchema,
    loanRate: fraction,
    loanMonths: z.int().min(1).max(360),

    defaultsChanged: z.boolean().describe("Made under older defaults; cleared once the user knows"),
  })
  .partial()
  .meta({ id: "LeasePlan" });
export type LeasePlan = z.infer<typeof planSchema>;

/** Some of a plan's terms, each with its new value, or null to take it out. */
export type TermChanges = { [Term in keyof LeasePlan]?: LeasePlan[Term] | null };

export const termChangesSchema = z.object(
  Object.fromEntries(
    Object.entries(planSchema.shape).map(([term, schema]) => [term, schema.unwrap().nullish()]),
  ),
) as z.ZodType<TermChanges, TermChanges>;

export const withTerms = (plan: LeasePlan | null, changes: TermChanges): LeasePlan =>
  Object.fromEntries(Object.entries({ ...plan, ...changes }).filter(([, value]) => value !== null));
