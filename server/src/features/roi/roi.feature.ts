import type { Feature } from "../../http/services.ts";
import { roiRoutes } from "./roi.routes.ts";

export const roiFeature = { routes: roiRoutes } satisfies Feature;
