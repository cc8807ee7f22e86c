import { listingsApi } from "@/features/listings/listings.api";

export const PREVIEW_COUNT = 3;

export const prefetchHome = listingsApi.util.prefetch("latestListings", PREVIEW_COUNT);
