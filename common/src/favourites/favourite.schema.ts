import { z } from "zod";
import { idSchema, instantSchema } from "../api.schema.ts";

export const FAVOURITE_TYPES = ["listing", "brand", "course", "company"] as const;
export type FavouriteType = (typeof FAVOURITE_TYPES)[number];

export const favouriteTargetSchema = z.object({
  targetType: z.enum(FAVOURITE_TYPES),
  /** A UUID, or a company's number as text. */
  targetId: z.union([idSchema.toLowerCase(), z.string().regex(/^[1-9]\d{0,8}$/)]),
});
export type FavouriteTarget = z.infer<typeof favouriteTargetSchema>;

export const favouriteSchema = favouriteTargetSchema
  .extend({
    userId: idSchema,
    createdAt: instantSchema,
    /** Null once the target is gone or hidden. */
    title: z.string().nullable(),
    subtitle: z.string().nullable(),
    /** A listing that is hidden only until its changes are approved. */
    inReview: z.boolean(),
    /** What to open: the target itself, or for a company the search that found it. */
    openId: z.string().nullable(),
  })
  .meta({ id: "Favourite" });
export type Favourite = z.infer<typeof favouriteSchema>;
