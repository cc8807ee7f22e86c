import type { Feature } from "../../http/services.ts";
import { listingRoutes } from "./listings.routes.ts";
import { loadSampleListings } from "./listings.sample.ts";

export const listingsFeature = {
  routes: listingRoutes,
  loadSample: loadSampleListings,
} satisfies Feature;
