import type { Feature } from "../../http/services.ts";
import { siteReportRoutes } from "./site-reports.routes.ts";
import { surveyRoutes } from "./survey.routes.ts";
import { surveyPhotosOf } from "./survey.service.ts";

export const siteReportsFeature = {
  routes: [...siteReportRoutes, ...surveyRoutes],
  photosInUse: surveyPhotosOf,
} satisfies Feature;
