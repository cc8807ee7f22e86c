import { z } from "zod";
import { idSchema, instantSchema } from "../api.schema.ts";
import { LANGUAGES } from "../wording.ts";

export const LINK_DAYS = { usual: 30, most: 90 };

const languageSchema = z.enum(LANGUAGES);

export const memoLinkRequestSchema = z.object({
  language: languageSchema.optional().describe("The request's own language, unless given"),
  days: z.int().min(1).max(LINK_DAYS.most).default(LINK_DAYS.usual),
  notes: z.boolean().default(false).describe("Show the survey's notes"),
  photos: z.boolean().default(false).describe("Show the survey's photos"),
});
export type MemoLinkRequest = z.infer<typeof memoLinkRequestSchema>;

export const memoLinkSchema = z
  .object({
    id: idSchema,
    url: z.string().describe("The memo's path on this server. Whoever has it can read the memo"),
    workbookUrl: z.string(),
    language: languageSchema,
    notes: z.boolean(),
    photos: z.boolean(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: "MemoLink" });
export type MemoLink = z.infer<typeof memoLinkSchema>;
