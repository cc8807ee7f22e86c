/** What a city report stores of its scan. A rent is fen for a m² for a day. */
import { z } from "zod";
import { tierSchema } from "../tiers.ts";

export const CELL_KM = 0.5;
/** A cell with fewer hotels this near is left blank. */
export const CELL_EVIDENCE = { hotels: 3, km: 2 };
export const BEST_AREAS = { count: 10, apartKm: 2 };
/** An asking rent is the median of at least this many lease listings, this near. */
export const ASKING_EVIDENCE = { leases: 3, km: 3 };
export const BANDS = [1, 2, 3, 4, 5] as const;
export type Band = (typeof BANDS)[number];

const rentLimitSchema = z
  .int()
  .describe("What the default deal can bear, rounded down. Negative if it is short even rent-free");

const areaSchema = z
  .object({
    name: z.string(),
    nameEn: z.string(),
    lat: z.number(),
    lng: z.number(),
    districtCode: z.string().nullable(),
    rentCents: rentLimitSchema,
    askingRentCents: z.int().nullable().describe("Null where too few leases are listed"),
    leases: z.int().describe("The listings behind the asking rent"),
    listPriceCents: z.int().describe("A typical chain's, to the nearest ¥10"),
    occupancy: z.number().describe("Once all new rooms are open, to the nearest point"),
    occupancyAssumed: z.boolean(),
    hotels: z.int().describe("Within 2 km"),
    tierHotels: z.int().describe("Those of them that are of the tier and have a price"),
  })
  .meta({ id: "ScanArea" });
export type ScanArea = z.infer<typeof areaSchema>;

export const areasSchema = z.record(tierSchema, z.array(areaSchema));
export type AreasByTier = z.infer<typeof areasSchema>;

const gridSchema = z.object({
  latStep: z.number().describe("A cell's centre is at row × latStep, column × lngStep"),
  lngStep: z.number(),
  runs: z
    .array(z.tuple([z.int(), z.int(), z.int()]))
    .describe("The scanned cells, south to north and west to east: row, first column, how many"),
});
export type ScanGrid = z.infer<typeof gridSchema>;

const tierScanSchema = z.object({
  bands: z.string().describe("A digit for each cell of the grid, from 1 (bears least) to 5"),
  breaksCents: z.array(z.int()).describe("The rents at which bands 2 to 5 start"),
  typicalPriceCents: z.int().describe("The median cell's list price, to the nearest ¥10"),
  outlayPerRoomCents: z.int().describe("Fit-out, fees and opening costs in the default deal"),
  sqmPerRoom: z.number(),
});
export type TierScan = z.infer<typeof tierScanSchema>;

const districtSchema = z.object({
  code: z.string(),
  name: z.string(),
  nameEn: z.string(),
  hotels: z.int(),
  tiers: z.record(
    tierSchema,
    z.object({ medianRentCents: rentLimitSchema, bestRentCents: rentLimitSchema }).nullable(),
  ),
});
export type ScanDistrict = z.infer<typeof districtSchema>;

const brandSchema = z.object({
  name: z.string(),
  tier: tierSchema.nullable(),
  hotels: z.array(z.tuple([z.number(), z.number()])).describe("Open or coming, as [lat, lng]"),
});
export type ScanBrand = z.infer<typeof brandSchema>;

export const scanSchema = z
  .object({
    grid: gridSchema,
    tiers: z
      .record(tierSchema, tierScanSchema.nullable())
      .describe("Null where no price says what the tier charges"),
    nextAreas: areasSchema.describe("Those that follow `areas`, for when a brand hides some"),
    districts: z.array(districtSchema),
    brands: z.array(brandSchema).describe("Those with most hotels first"),
  })
  .meta({ id: "CityScan" });
export type CityScan = z.infer<typeof scanSchema>;
