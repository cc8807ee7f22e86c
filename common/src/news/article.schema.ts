import { z } from "zod";
import { idSchema, instantSchema, textSchema } from "../api.schema.ts";
import { plannedInstantSchema } from "../events/planned-instant.schema.ts";

export const articleInputSchema = z.object({
  title: textSchema(1, 100),
  /** Plain text. Each line is a paragraph. */
  body: textSchema(1, 30_000),
  /** Readers see it from then on. Left out, it is now, or stays as it was. */
  publishedAt: plannedInstantSchema.nullish().transform((time) => time ?? undefined),
});
export type ArticleInput = z.infer<typeof articleInputSchema>;

const headlineSchema = z.object({
  id: idSchema,
  title: z.string(),
  publishedAt: instantSchema,
  sample: z.boolean(),
});

export const articleSummarySchema = headlineSchema.extend({ excerpt: z.string() });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = headlineSchema.extend({ body: z.string() }).meta({ id: "Article" });
export type Article = z.infer<typeof articleSchema>;
