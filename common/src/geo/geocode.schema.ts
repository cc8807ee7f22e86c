import { z } from "zod";
import { areaCodeSchema, pageSchema, textSchema } from "../api.schema.ts";
import { pointSchema } from "../coordinates.ts";
import { PLACE_KINDS } from "../market/vocabulary.ts";

/** Enough for an agent's whole message, with a link. */
export const MAX_ADDRESS_LENGTH = 2000;

export const geocodeRequestSchema = z.object({
  address: textSchema(1, MAX_ADDRESS_LENGTH),
  /** Looks only in this city, unless the address names another. */
  cityCode: areaCodeSchema.optional(),
  /** Of equally good matches, those in this point's city come first. */
  near: pointSchema.optional(),
});
export type GeocodeRequest = z.infer<typeof geocodeRequestSchema>;

/** From finest to roughest. */
const PRECISIONS = ["place", "town", "district", "city"] as const;

export const placeMatchSchema = pointSchema
  .extend({
    /** The whole name, from the city inward. */
    label: z.string(),
    /** The last part of the label, and what comes before it. */
    name: z.string(),
    area: z.string(),
    precision: z.enum(PRECISIONS),
    /** What a `place` is. */
    kind: z.enum([...PLACE_KINDS, "hotel"]).nullable(),
    cityCode: areaCodeSchema,
    /** True for the sample's landmarks, development zones, and what only lies near the address. */
    approximate: z.boolean(),
  })
  .meta({ id: "PlaceMatch" });
export type PlaceMatch = z.infer<typeof placeMatchSchema>;

export const placeMatchesSchema = pageSchema(placeMatchSchema).extend({
  /** Why nothing exact was found, where more can be said than that. */
  notice: z
    .object({ code: z.enum(["area_not_covered", "short_link"]), message: z.string() })
    .optional(),
});
export type PlaceMatches = z.infer<typeof placeMatchesSchema>;

/** The middle of a large area, or a place near the one asked for: its pin needs the user's eye. */
export const isRoughMatch = ({ precision, kind }: PlaceMatch): boolean =>
  precision === "town" ? kind !== null : precision !== "place";
