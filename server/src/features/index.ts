import type { Feature } from "../http/services.ts";
import { geoFeature } from "./geo/geo.feature.ts";
import { healthFeature } from "./health/health.feature.ts";
import { uploadsFeature } from "./uploads/uploads.feature.ts";

export const features: Feature[] = [geoFeature, healthFeature, uploadsFeature];
