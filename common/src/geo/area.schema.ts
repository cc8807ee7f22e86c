import { z } from "zod";
import { areaCodeSchema } from "../api.schema.ts";
import { pointSchema } from "../coordinates.ts";
import type { Language } from "../wording.ts";

const areaSchema = pointSchema.extend({
  code: areaCodeSchema,
  name: z.string(),
  nameEn: z.string(),
});

/** Its point is the urban centre. */
export const citySchema = areaSchema.extend({ covered: z.boolean() }).meta({ id: "City" });
export type City = z.infer<typeof citySchema>;

export const districtSchema = areaSchema.meta({ id: "District" });
export type District = z.infer<typeof districtSchema>;

/** What a city or district is called in the reader's language. */
export const areaName = (area: { name: string; nameEn: string }, language: Language): string =>
  language === "en" ? area.nameEn : area.name;
