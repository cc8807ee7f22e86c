/** What the console sends and reads about accounts and sales. */
import { z } from "zod";
import { areaCodeSchema, centsSchema, idSchema, instantSchema, textSchema } from "../api.schema.ts";
import { entitlementsSchema } from "./entitlement.schema.ts";
import { productIdSchema } from "./product.schema.ts";
import { userSchema } from "./user.schema.ts";

export const accountSchema = userSchema.extend({
  creditsLeft: z.int(),
  isOperator: z.boolean(),
  isSuspended: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountDetailSchema = accountSchema.extend({ entitlements: entitlementsSchema });
export type AccountDetail = z.infer<typeof accountDetailSchema>;

export const suspensionSchema = z.object({ suspended: z.boolean() });

export const grantSchema = z.object({
  productId: productIdSchema,
  quantity: z.int().min(1).max(100).default(1),
  scope: areaCodeSchema.nullish(),
  /** The bank's or till's number for the payment. Each grants once. */
  reference: textSchema(1, 100),
});
export type Grant = z.infer<typeof grantSchema>;

export const purchaseSchema = z
  .object({
    id: idSchema,
    productId: productIdSchema,
    quantity: z.int(),
    scope: z.string().nullable(),
    /** Null for a store purchase. */
    reference: z.string().nullable(),
    /** When it was refunded, and what it gave taken back. */
    revokedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "Purchase" });
export type Purchase = z.infer<typeof purchaseSchema>;

export const productOfferSchema = z.object({ priceCents: centsSchema.min(1), onSale: z.boolean() });
export type ProductOffer = z.infer<typeof productOfferSchema>;

export const auditEntrySchema = z
  .object({
    id: z.int(),
    operatorId: idSchema,
    /** Their phone or e-mail; null once that account is deleted. */
    operator: z.string().nullable(),
    action: z.string(),
    /** The title or name of what it was done to. */
    subject: z.string().nullable(),
    detail: z.unknown(),
    /** False while the action runs, and for good if a fault left its outcome unknown. */
    finished: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: "AuditEntry" });
export type AuditEntry = z.infer<typeof auditEntrySchema>;
