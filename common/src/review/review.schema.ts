/** An operator's decision names the version that they read, so a later edit can't ride on it. */
import { z } from "zod";
import { idSchema, textSchema } from "../api.schema.ts";

export const approvalSchema = z.object({ version: z.int32().min(1) });
export const rejectionSchema = approvalSchema.extend({ reason: textSchema(1, 200) });

export const reviewOutcomeSchema = z
  .object({ id: idSchema, status: z.string(), version: z.int() })
  .meta({ id: "ReviewOutcome" });
export type ReviewOutcome = z.infer<typeof reviewOutcomeSchema>;
