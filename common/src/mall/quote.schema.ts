import { z } from "zod";
import { idSchema, instantSchema, pageQuerySchema, textSchema } from "../api.schema.ts";
import { clientIdSchema } from "../conversations/conversation.schema.ts";

export const QUOTE_STATUSES = ["sent", "answered", "closed"] as const;

export const quoteFormSchema = z.object({
  note: textSchema(1, 1000),
  quantity: z.int().min(1).max(10_000_000).nullable().default(null),
});

export const quoteInputSchema = quoteFormSchema.extend({
  itemId: idSchema,
  /** Sending the same one again gives the same request. */
  clientId: clientIdSchema.optional(),
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

export const quoteSchema = z
  .object({
    id: idSchema,
    itemId: idSchema,
    itemTitle: z.string(),
    userId: idSchema,
    userName: z.string(),
    conversationId: idSchema,
    note: z.string(),
    quantity: z.int().nullable(),
    status: z.enum(QUOTE_STATUSES),
    createdAt: instantSchema,
  })
  .meta({ id: "QuoteRequest" });
export type Quote = z.infer<typeof quoteSchema>;

export const quoteQuerySchema = pageQuerySchema.extend({
  /** Requests that the caller sent, or received as a supplier. */
  side: z.enum(["sent", "received"]).default("sent"),
});
export type QuoteQuery = z.infer<typeof quoteQuerySchema>;
