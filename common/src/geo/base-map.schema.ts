/** What the app draws a map from where it has no street tiles. */
import { z } from "zod";
import { queryNumber } from "../api.schema.ts";
import { latSchema, lngSchema, pointSchema } from "../coordinates.ts";
import { PLACE_KINDS } from "../market/vocabulary.ts";

export const baseMapQuerySchema = z.object({
  south: queryNumber(latSchema),
  west: queryNumber(lngSchema),
  north: queryNumber(latSchema),
  east: queryNumber(lngSchema),
});

const mapLabelSchema = pointSchema.extend({
  name: z.string(),
  /** Null where only the Chinese name is known. */
  nameEn: z.string().nullable(),
  kind: z.enum(["city", "district", "town", ...PLACE_KINDS]),
});
export type MapLabel = z.infer<typeof mapLabelSchema>;

export const baseMapSchema = z
  .object({
    /** Areas, each as rings to be filled by the even-odd rule. A ring is an encoded polyline. */
    land: z.array(z.array(z.string())),
    /** The most important first, so that a crowded map can leave out the later ones. */
    labels: z.array(mapLabelSchema),
  })
  .meta({ id: "BaseMap" });
export type BaseMap = z.infer<typeof baseMapSchema>;
