import { z } from "zod";
import { centsSchema, idSchema, instantSchema, textSchema } from "../api.schema.ts";
import { latSchema, lngSchema } from "../coordinates.ts";
import { fault } from "../faults.ts";
import { photoUrlsSchema } from "../uploads/index.ts";
import type { Wording } from "../wording.ts";
import { LISTING_STATUSES } from "./listing-status.ts";
import { LISTING_TYPES } from "./listing-type.ts";

export const TITLE_LENGTH = { min: 5, max: 60 };

/** What even a draft must keep to. A draft may leave any of it blank. */
export const listingFieldsSchema = z.object({
  type: z.enum(LISTING_TYPES),
  title: textSchema(0, TITLE_LENGTH.max),
  address: textSchema(0, 120),
  lat: latSchema.nullable(),
  lng: lngSchema.nullable(),
  rooms: z.int().min(1).max(2000).nullable(),
  areaSqm: z.number().positive().max(1_000_000).nullable(),
  priceCents: centsSchema.positive().nullable(),
  monthlyRentCents: centsSchema.positive().nullable(),
  leaseRemainingMonths: z.int().min(0).max(840).nullable(),
  description: textSchema(0, 2000),
  photoUrls: photoUrlsSchema,
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;

export const BLANK_LISTING: ListingFields = {
  type: "transfer",
  title: "",
  address: "",
  lat: null,
  lng: null,
  rooms: null,
  areaSqm: null,
  priceCents: null,
  monthlyRentCents: null,
  leaseRemainingMonths: null,
  description: "",
  photoUrls: [],
};

type Facts = Omit<ListingFields, "photoUrls">;

/** Adds to any schema of a listing's fields the rules that apply on submitting it for review. */
export function requireComplete(listing: Facts, context: z.RefinementCtx): void {
  const { min, max } = TITLE_LENGTH;
  const demand = (field: keyof Facts, met: boolean, wording: Wording): void => {
    if (!met) context.addIssue({ code: "custom", path: [field], message: fault(wording) });
  };
  demand("title", [...listing.title].length >= min, {
    en: `A title has ${min} to ${max} characters`,
    zh: `标题应为 ${min} 至 ${max} 个字`,
  });
  demand("priceCents", listing.type !== "transfer" || listing.priceCents !== null, {
    en: "A transfer needs a price",
    zh: "转让项目须填写转让价",
  });
  demand("monthlyRentCents", listing.type !== "lease" || listing.monthlyRentCents !== null, {
    en: "A lease needs a monthly rent",
    zh: "出租项目须填写月租金",
  });
  demand("rooms", listing.rooms !== null, { en: "Enter the number of rooms", zh: "请填写客房数" });
  demand("areaSqm", listing.areaSqm !== null, { en: "Enter the area", zh: "请填写面积" });
  demand("address", listing.address !== "", { en: "Enter the address", zh: "请填写地址" });
  demand("lat", listing.lat !== null && listing.lng !== null, {
    en: "Place the pin on the map",
    zh: "请在地图上标出位置",
  });
}

const checkAddress = z
  .boolean()
  .optional()
  .describe("Places a missing pin at `address`, and refuses a pin that is far from it");

export const newListingSchema = listingFieldsSchema.partial().extend({
  type: z.enum(LISTING_TYPES),
  status: z.enum(["draft", "pending"]).default("pending"),
  /** Sending the same one again gives the listing that it made the first time. */
  clientId: textSchema(1, 64).optional(),
  checkAddress,
});
export type NewListing = z.infer<typeof newListingSchema>;

/** A listing may be sent back as it was read, so `status` may also be the one that it has. */
export const listingChangeSchema = listingFieldsSchema
  .extend({ status: z.enum(LISTING_STATUSES), checkAddress })
  .partial();
export type ListingChange = z.infer<typeof listingChangeSchema>;

export const listingSchema = listingFieldsSchema
  .extend({
    id: idSchema,
    ownerId: idSchema,
    /** Area codes and their names, from the pin. */
    city: z.string().nullable(),
    district: z.string().nullable(),
    cityName: z.string().nullable(),
    cityNameEn: z.string().nullable(),
    districtName: z.string().nullable(),
    districtNameEn: z.string().nullable(),
    status: z.enum(LISTING_STATUSES),
    rejectReason: z.string().nullable(),
    version: z.int(),
    sample: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: "Listing" });
export type Listing = z.infer<typeof listingSchema>;
