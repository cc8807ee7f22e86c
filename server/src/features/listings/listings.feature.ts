import type { Feature } from "../../http/services.ts";
import { photosIn } from "../uploads/uploads.service.ts";
import { listingRoutes } from "./listings.routes.ts";
import { loadSampleListings } from "./listings.sample.ts";
import { listings } from "./listings.table.ts";

export const listingsFeature = {
  routes: listingRoutes,
  photosInUse: photosIn(listings.photoIds, listings.ownerId),
  loadSample: loadSampleListings,
} satisfies Feature;
