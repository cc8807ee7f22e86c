import type { Feature } from "../http/services.ts";
import { healthFeature } from "./health/health.feature.ts";

export const features: Feature[] = [healthFeature];
