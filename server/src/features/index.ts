import type { Feature } from "../http/services.ts";
import { brandsFeature } from "./brands/brands.feature.ts";
import { clientsFeature } from "./clients/clients.feature.ts";
import { geoFeature } from "./geo/geo.feature.ts";
import { healthFeature } from "./health/health.feature.ts";
import { roiFeature } from "./roi/roi.feature.ts";
import { uploadsFeature } from "./uploads/uploads.feature.ts";

export const features: Feature[] = [
  brandsFeature,
  clientsFeature,
  geoFeature,
  healthFeature,
  roiFeature,
  uploadsFeature,
];
