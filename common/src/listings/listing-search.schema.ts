import { z } from "zod";
import { areaCodeSchema, centsSchema, queryNumber, textSchema } from "../api.schema.ts";
import { latSchema, lngSchema } from "../coordinates.ts";
import { LISTING_TYPES } from "./listing-type.ts";

export const MAX_SEARCH_LENGTH = 60;

const roomsSchema = z.int().min(0).max(1_000_000);
const areaSchema = z.number().min(0).max(1e9);

/** Ranges include their ends. Price is a transfer's price, or a lease's monthly rent. */
export const listingRangesSchema = z
  .object({
    minPriceCents: queryNumber(centsSchema),
    maxPriceCents: queryNumber(centsSchema),
    minRooms: queryNumber(roomsSchema),
    maxRooms: queryNumber(roomsSchema),
    minAreaSqm: queryNumber(areaSchema),
    maxAreaSqm: queryNumber(areaSchema),
  })
  .partial();
export type ListingRanges = z.infer<typeof listingRangesSchema>;

export const listingFilterSchema = listingRangesSchema
  .extend({
    q: textSchema(0, MAX_SEARCH_LENGTH),
    type: z.enum(LISTING_TYPES),
    city: areaCodeSchema,
    south: queryNumber(latSchema),
    north: queryNumber(latSchema),
    west: queryNumber(lngSchema),
    east: queryNumber(lngSchema),
  })
  .partial();
export type ListingFilter = z.infer<typeof listingFilterSchema>;

export const listingClusterSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    count: z.int(),
    /** Holds these listings and no others: as a filter, it lists them. */
    bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  })
  .meta({ id: "ListingCluster" });
export type ListingCluster = z.infer<typeof listingClusterSchema>;
