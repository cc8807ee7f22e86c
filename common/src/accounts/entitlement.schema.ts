import { z } from "zod";
import { idSchema, instantSchema } from "../api.schema.ts";

/** Entitlements that are held for a time. Credits are counted in a ledger instead. */
export const PASS_KINDS = ["member", "districtUnlock", "clientFinderYear"] as const;
export type PassKind = (typeof PASS_KINDS)[number];

export const entitlementsSchema = z
  .object({
    creditsLeft: z.int(),
    items: z.array(
      z.object({
        userId: idSchema,
        kind: z.enum([...PASS_KINDS, "queryCredit"]),
        expiresAt: instantSchema.nullable(),
        creditsLeft: z.int().nullable(),
        scope: z.string().nullable(),
      }),
    ),
  })
  .meta({ id: "Entitlements" });
export type Entitlements = z.infer<typeof entitlementsSchema>;
