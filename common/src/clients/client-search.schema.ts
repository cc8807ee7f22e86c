import { z } from "zod";
import { areaCodeSchema, idSchema, instantSchema, textSchema } from "../api.schema.ts";
import { latSchema, lngSchema } from "../coordinates.ts";
import { fault } from "../faults.ts";

/** By head count, smallest first. Each starts at the number in its name. */
export const SIZE_BANDS = ["0-19", "20-99", "100-299", "300-999", "1000+"] as const;
export type SizeBand = (typeof SIZE_BANDS)[number];

export const sizeBandOf = (staff: number | null): SizeBand | null =>
  staff === null ? null : (SIZE_BANDS.filter((band) => parseInt(band) <= staff).pop() ?? null);

/** A search by city lists only companies with this many staff. */
export const LARGE_COMPANY_STAFF = 300;

/** A result keeps this many companies: the largest of those found. */
export const MAX_COMPANIES_KEPT = 500;

export const newClientSearchSchema = z.union(
  [
    z.strictObject({
      lat: latSchema,
      lng: lngSchema,
      radiusKm: z.int().min(1).max(5),
      /** What the user called the spot. */
      label: textSchema(0, 200).optional(),
    }),
    z.strictObject({ cityCode: areaCodeSchema }),
  ],
  fault({
    en: "Give either lat, lng and a radiusKm of 1 to 5, or a cityCode",
    zh: "请提供 lat、lng 和 1 至 5 的 radiusKm，或只提供 cityCode",
  }),
);
export type NewClientSearch = z.infer<typeof newClientSearchSchema>;

export const clientSearchSchema = z
  .object({
    id: idSchema,
    label: z.string(),
    cityCode: z.string(),
    /** These three are null for a search by city. */
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    radiusKm: z.int().nullable(),
    foundCount: z.int(),
    keptCount: z.int(),
    creditSpent: z.boolean(),
    sample: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: "ClientSearch" });
export type ClientSearch = z.infer<typeof clientSearchSchema>;

export const companySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    industry: z.string().nullable(),
    sizeBand: z.enum(SIZE_BANDS).nullable(),
    lat: z.number(),
    lng: z.number(),
    /** A city code. */
    city: z.string(),
    /** Its district, or its city if that has none. */
    area: z.object({ en: z.string(), zh: z.string() }).nullable(),
    distanceKm: z.number().nullable(),
    sample: z.boolean(),
  })
  .meta({ id: "Company" });
export type Company = z.infer<typeof companySchema>;
