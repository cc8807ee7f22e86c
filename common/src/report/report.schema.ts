import { z } from "zod";
import { areaCodeSchema, idSchema, instantSchema, queryNumber, textSchema } from "../api.schema.ts";
import { latSchema, lngSchema } from "../coordinates.ts";
import { fault } from "../faults.ts";
import { forecastSchema, surveySchema } from "../forecast/index.ts";
import { PLACE_KINDS } from "../market/index.ts";
import { areasSchema, scanSchema } from "../scan/index.ts";
import { tierSchema } from "../tiers.ts";
import { AREA_INDICATOR_IDS, TIER_INDICATOR_IDS } from "./catalogue/index.ts";
import { planSchema, termChangesSchema } from "./plan.schema.ts";
import { readingSchema } from "./reading.schema.ts";

export const RADII_KM = [2, 3, 4, 5] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const radiusSchema = z.literal(
  RADII_KM,
  fault({ en: "The radius is 2, 3, 4 or 5 km", zh: "半径只能是 2、3、4 或 5 公里" }),
);

/** A circle with fewer hotels is refused free of charge. */
export const MIN_REPORT_HOTELS = 3;

const reportNameSchema = textSchema(1, 80);
const wordingSchema = z.object({ en: z.string(), zh: z.string() });

const scopeFields = { lat: latSchema, lng: lngSchema, radiusKm: radiusSchema };
export type Circle = z.infer<z.ZodObject<typeof scopeFields>>;
export type ReportScope = Circle | { cityCode: string };

export const scopeOf = ({
  lat,
  lng,
  radiusKm,
  cityCode,
}: z.infer<typeof headSchema>): ReportScope =>
  radiusKm === null ? { cityCode } : { lat, lng, radiusKm };

export const reportRequestSchema = z
  .object({
    ...scopeFields,
    cityCode: areaCodeSchema,
    name: reportNameSchema,
    payWith: z
      .enum(["membership", "credit"])
      .describe("Pays this way or not at all. By default a membership is used before a credit"),
    plan: planSchema,
    previousId: idSchema.describe(
      "One's own report on the same scope, whose name, plan and survey carry over",
    ),
  })
  .partial()
  .superRefine((request, context) => {
    const forCity = request.cityCode !== undefined;
    const message = forCity
      ? fault({ en: "Give a circle or a cityCode, not both", zh: "圆形范围和城市只能二选一" })
      : fault({ en: "Required, unless cityCode is given", zh: "未指定城市时此项必填" });
    for (const field of ["lat", "lng", "radiusKm"] as const) {
      if ((request[field] !== undefined) === forCity) {
        context.addIssue({ code: "custom", path: [field], message });
      }
    }
  });
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportCopySchema = z.object({ name: reportNameSchema.optional(), plan: planSchema });
export type ReportCopy = z.infer<typeof reportCopySchema>;

/** All of a report that can change. Its figures never do. */
const notesSchema = z.object({
  name: reportNameSchema.nullable(),
  saved: z.boolean(),
  plan: planSchema.nullable(),
  survey: surveySchema.nullable(),
});
export const reportChangesSchema = notesSchema.partial().extend({
  terms: termChangesSchema
    .optional()
    .describe(
      "Merged into the plan, so that what another device entered stays. Null clears a term",
    ),
});
export type ReportChanges = z.infer<typeof reportChangesSchema>;

const hotelSchema = z
  .object({
    name: z.string(),
    brand: z.string().nullable(),
    tier: tierSchema.nullable(),
    rooms: z.int().nullable(),
    rating: z.number().nullable(),
    adrCents: z.int().nullable().describe("The public list price, not the hotel's achieved rate"),
    lat: z.number(),
    lng: z.number(),
    km: z.number(),
  })
  .meta({ id: "ReportHotel" });
export type ReportHotel = z.infer<typeof hotelSchema>;

const placeSchema = z.object({
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  size: z.number().nullable(),
  planned: z.boolean(),
  lat: z.number(),
  lng: z.number(),
  km: z.number(),
});
export type ReportPlace = z.infer<typeof placeSchema>;

const performanceTrendSchema = z
  .array(
    z.object({
      month: z.string(),
      occupancy: z.number(),
      achievedAdrCents: z.int().nullable(),
      revparCents: z.int(),
    }),
  )
  .describe("Oldest first. A month with no released figures is left out")
  .meta({ id: "PerformanceTrend" });
export type PerformanceTrend = z.infer<typeof performanceTrendSchema>;

const headSchema = z.object({
  lat: z.number().describe("For a city report, its urban centre"),
  lng: z.number(),
  radiusKm: radiusSchema.nullable().describe("Null for a city report"),
  cityCode: z.string(),
  districtCode: z.string().nullable(),
  areaNames: z.record(z.string(), wordingSchema).describe("For each area code in the report"),
  sample: z.boolean(),
});

/** What evaluation makes: the frozen part of a report. */
export const reportFiguresSchema = headSchema.extend({
  format: z.int().describe("The version of this layout"),
  sources: z.array(z.object({ table: z.string(), source: z.string(), asOf: z.string() })),
  latest: z
    .object({
      priceMonth: z.string().nullable(),
      performanceMonth: z.string().nullable(),
      guestYear: z.int().nullable(),
      populationYear: z.int().nullable(),
    })
    .describe("Where each window ends"),
  hotels: z.array(hotelSchema).describe("Open hotels, nearest first. Empty in a city report"),
  hotelsComplete: z
    .boolean()
    .nullable()
    .describe(
      "Unless true, hotels may be missing, and counts of them are the least that there are",
    ),
  pipelineHotels: z.array(hotelSchema),
  places: z
    .array(placeSchema)
    .describe("The nearest transport and convention centre, and the largest and planned places"),
  priceTrend: z
    .array(z.object({ month: z.string(), adrCents: z.int() }))
    .describe("Median list price, oldest first. A month with under 3 prices is left out"),
  performanceTrend: performanceTrendSchema,
  tierTrends: z.record(tierSchema, performanceTrendSchema),
  guestSources: z
    .array(z.object({ city: z.string(), share: z.number() }))
    .describe("`city` is a city code, `overseas` or `other`"),
  crowd: z.object({
    ageBands: z.record(z.string(), z.number()),
    incomeBands: z.record(z.string(), z.number()),
  }),
  forecast: forecastSchema
    .nullable()
    .describe("Null in format 1, and where no price is known. A city's is for a typical place"),
  areas: areasSchema.nullable().describe("A city report's best areas for each tier, best first"),
  scan: scanSchema.nullable().describe("A city report's heat map, districts and brands"),
  indicators: z.record(z.enum(AREA_INDICATOR_IDS), readingSchema),
  tiers: z.record(tierSchema, z.record(z.enum(TIER_INDICATOR_IDS), readingSchema)),
});
export type ReportFigures = z.infer<typeof reportFiguresSchema>;

const ownership = {
  id: idSchema,
  userId: idSchema.nullable(),
  createdAt: instantSchema,
  previousId: idSchema
    .nullable()
    .describe("The report that this one ran again, unless that was deleted"),
};

/** The version of a report's layout. A field added after format 1 must be nullable. */
export const REPORT_FORMAT = 2;

export const siteReportSchema = reportFiguresSchema
  .extend({ ...ownership, ...notesSchema.shape })
  .meta({ id: "SiteReport" });
export type SiteReport = z.infer<typeof siteReportSchema>;

/** A row of the list of one's reports. */
export const reportSummarySchema = headSchema
  .extend({
    ...ownership,
    ...notesSchema.shape,
    hotelCount: z.int(),
    originalName: z
      .string()
      .nullish()
      .describe("What a renamed report was first called, usually its place"),
  })
  .meta({ id: "SiteReportSummary" });
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const coverageQuerySchema = z.object({
  lat: queryNumber(latSchema),
  lng: queryNumber(lngSchema),
  radiusKm: queryNumber(radiusSchema),
});

/** The spec's four sections, then the two that a plan and the demand list rest on. */
export const SECTIONS = [
  "hotels",
  "priceTrend",
  "guestSources",
  "crowd",
  "performance",
  "demand",
] as const;
export type Section = (typeof SECTIONS)[number];

export const coverageSchema = z
  .object({
    covered: z.boolean(),
    cityCode: z.string().nullable(),
    districtCode: z.string().nullable(),
    areaNames: headSchema.shape.areaNames,
    hotelCount: z.int(),
    hotelsComplete: z.boolean(),
    asOf: z.string().nullable(),
    sample: z.boolean(),
    sections: z.record(z.enum(SECTIONS), z.boolean()),
  })
  .meta({ id: "SiteCoverage" });
export type SiteCoverage = z.infer<typeof coverageSchema>;
