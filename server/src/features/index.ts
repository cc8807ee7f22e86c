import type { Feature } from "../http/services.ts";
import { abuseReportsFeature } from "./abuse-reports/abuse-reports.feature.ts";
import { accountsFeature } from "./accounts/accounts.feature.ts";
import { brandsFeature } from "./brands/brands.feature.ts";
import { clientsFeature } from "./clients/clients.feature.ts";
import { creditsFeature } from "./credits/credits.feature.ts";
import { favouritesFeature } from "./favourites/favourites.feature.ts";
import { geoFeature } from "./geo/geo.feature.ts";
import { healthFeature } from "./health/health.feature.ts";
import { listingsFeature } from "./listings/listings.feature.ts";
import { roiFeature } from "./roi/roi.feature.ts";
import { uploadsFeature } from "./uploads/uploads.feature.ts";

export const features: Feature[] = [
  abuseReportsFeature,
  accountsFeature,
  brandsFeature,
  clientsFeature,
  creditsFeature,
  favouritesFeature,
  geoFeature,
  healthFeature,
  listingsFeature,
  roiFeature,
  uploadsFeature,
];
