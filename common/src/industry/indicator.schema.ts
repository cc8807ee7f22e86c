import { z } from "zod";
import { areaCodeSchema, pageSchema } from "../api.schema.ts";

/** Stands in for a city code in figures of the whole country. */
export const COUNTRY_CODE = "100000";

export const INDUSTRY_UNITS = {
  hotel_count: "count",
  occupancy: "ratio",
  adr: "fen",
  revpar: "fen",
  /** For the country only: how many cities are in that month's occupancy, ADR and RevPAR. */
  reporting_cities: "count",
} as const;
export type IndustryIndicator = keyof typeof INDUSTRY_UNITS;

/** With neither code it is the whole country. */
export const industryAreaSchema = z.object({
  cityCode: areaCodeSchema.optional(),
  districtCode: areaCodeSchema.optional(),
});
export type IndustryArea = z.infer<typeof industryAreaSchema>;

const cityIndicatorSchema = z
  .object({
    cityCode: z.string(),
    districtCode: z.string().nullable(),
    month: z.string(),
    indicator: z.enum(Object.keys(INDUSTRY_UNITS) as IndustryIndicator[]),
    value: z.number(),
    unit: z.enum(["count", "ratio", "fen"]),
  })
  .meta({ id: "CityIndicator" });
export type CityIndicator = z.infer<typeof cityIndicatorSchema>;

/** Oldest first. A month with no released figure has no item. */
export const industryDataSchema = pageSchema(cityIndicatorSchema).extend({ sample: z.boolean() });
export type IndustryData = z.infer<typeof industryDataSchema>;

const citySummarySchema = z
  .object({
    cityCode: z.string(),
    name: z.string(),
    nameEn: z.string(),
    hotels: z.int(),
    months: z.int().describe("How many of the city's latest 12 months the next three cover"),
    occupancy: z.number().nullable(),
    adrCents: z.int().nullable(),
    revparCents: z.int().nullable(),
  })
  .meta({ id: "CitySummary" });
export type CitySummary = z.infer<typeof citySummarySchema>;

/** Every covered city, those with most hotels first. */
export const cityTableSchema = pageSchema(citySummarySchema).extend({ sample: z.boolean() });
export type CityTable = z.infer<typeof cityTableSchema>;
