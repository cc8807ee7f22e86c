import { z } from "zod";
import { idSchema, instantSchema, textSchema } from "../api.schema.ts";
import { messageSchema } from "../conversations/index.ts";
import { listingSchema } from "./listing.schema.ts";

export const ABUSE_TARGET_TYPES = ["listing", "conversation"] as const;
export const ABUSE_STATUSES = ["open", "upheld", "dismissed"] as const;

export const newAbuseReportSchema = z.object({
  targetType: z.enum(ABUSE_TARGET_TYPES).default("listing"),
  targetId: idSchema,
  reason: textSchema(1, 500),
});
export type NewAbuseReport = z.infer<typeof newAbuseReportSchema>;

export const abuseVerdictSchema = z.object({ status: z.enum(["upheld", "dismissed"]) });

export const abuseReportSchema = z
  .object({
    id: idSchema,
    reporterId: idSchema,
    targetType: z.enum(ABUSE_TARGET_TYPES),
    targetId: idSchema,
    reason: z.string(),
    status: z.enum(ABUSE_STATUSES),
    createdAt: instantSchema,
  })
  .meta({ id: "AbuseReport" });
export type AbuseReport = z.infer<typeof abuseReportSchema>;

/** A report as operators see it. `listing` is null once its owner has deleted it. */
export const abuseCaseSchema = abuseReportSchema
  .extend({
    listing: listingSchema.nullable(),
    /** For a reported chat: the other party and their latest messages, unless they have left. */
    conversation: z
      .object({ userId: idSchema, userName: z.string(), messages: z.array(messageSchema) })
      .nullable(),
  })
  .meta({ id: "AbuseCase" });
export type AbuseCase = z.infer<typeof abuseCaseSchema>;
