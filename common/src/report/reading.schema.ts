import { z } from "zod";

export const REASONS = [
  "no_data",
  "small_sample",
  "confidential",
  "short_history",
  "needs_input",
  "not_applicable",
  "no_payback",
] as const;
export type Reason = (typeof REASONS)[number];

const seriesSchema = z.array(z.object({ key: z.string(), value: z.number() }));
/** A mix or a curve. */
export type Series = z.infer<typeof seriesSchema>;

const valueSchema = z.union([z.number(), seriesSchema]).nullable();

/** One indicator's result. What is unknown is null with a reason, never 0. */
export const readingSchema = z
  .object({
    value: valueSchema,
    reason: z.enum(REASONS).optional(),
    n: z.int().describe("How many hotels, places or cells it rests on"),
    of: z.int().optional().describe("Present if only n of this many gave the figure"),
    months: z.int().optional().describe("Present if a yearly figure has under 12 months"),
    basis: z.enum(["observed", "estimated", "assumed"]),
    note: z
      .enum(["by_hotels", "district"])
      .optional()
      .describe("A share that counts hotels, not rooms; or a figure of the pin's whole district"),
    cityValue: valueSchema.optional(),
    cityMonths: z.int().optional().describe("`months`, for the city's value"),
  })
  .meta({ id: "Reading" });
export type Reading = z.infer<typeof readingSchema>;

export const blank = (reason: Reason, n = 0): Reading => ({
  value: null,
  reason,
  n,
  basis: "observed",
});

/** The value of a reading that is one number; null for a blank, a mix or a curve. */
export const numberIn = (reading: Reading | undefined): number | null =>
  typeof reading?.value === "number" ? reading.value : null;
