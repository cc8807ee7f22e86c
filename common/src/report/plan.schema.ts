import { z } from "zod";
import { textSchema } from "../api.schema.ts";
import { centsSchema } from "../money.ts";
import { tierSchema } from "../tiers.ts";

const fraction = z.number().min(0).max(1);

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
    /** A hotel that is already trading, rather than a new one. */
    takeover: z.boolean(),
    rooms: z.int().min(1).max(2000),
    areaSqm: z.number().min(1).max(1_000_000),
    rent: rentSchema,
    upfrontCents: centsSchema,
    yearlyFixedCostCents: centsSchema,
    costPerNightCents: centsSchema,
    revenueShare: fraction,
    otherIncomeShare: fraction,
    occupancy: fraction,
    adrCents: centsSchema,
    paybackYears: z.number().min(0.5).max(30),
    /** As wide as a listing's remaining lease, or a default would stand in for what it states. */
    leaseMonths: z.int().min(0).max(840),
    rentFreeMonths: z.int().min(0).max(36),
    rentRise: fraction,
    rentRiseEveryMonths: z.int().min(1).max(360),
    rampStart: fraction,
    rampStep: fraction,
    brand: textSchema(1, 60),
    claimedAdrCents: centsSchema,
    claimedOccupancy: fraction,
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
