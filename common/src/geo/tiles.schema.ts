import { z } from "zod";

/** In a tile address, `{0-7}` or `{a-d}` stands for any of those subdomains. `{s}` is `{a-c}`. */
export const SUBDOMAIN_RANGE = /\{([\da-z])-([\da-z])\}/;

/** The operator's street map. Addresses are templates with `{z}`, `{x}` and `{y}`. */
export const tileSettingsSchema = z.object({
  tileUrl: z.string().nullable(),
  labelTileUrl: z.string().nullable().describe("A second layer, with the names"),
  tileDatum: z.enum(["gcj02", "wgs84"]),
  tileAttribution: z.string().nullable(),
});
export type TileSettings = z.infer<typeof tileSettingsSchema>;
export type TileDatum = TileSettings["tileDatum"];
