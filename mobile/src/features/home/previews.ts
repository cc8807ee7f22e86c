import { Platform } from "react-native";
import { listingsApi } from "@/features/listings/listings.api";
import type { AppDispatch } from "@/redux/state";
import { ROUTES } from "@/services/routes";

export const PREVIEW_COUNT = 3;

/** A browser that opens at Home asks for its listings at once, and draws while they travel. */
export function prefetchHome(dispatch: AppDispatch): void {
  if (Platform.OS === "web" && location.pathname === ROUTES.home)
    dispatch(listingsApi.util.prefetch("latestListings", PREVIEW_COUNT));
}
