import type { Feature } from "../../http/services.ts";
import { siteReportRoutes } from "./site-reports.routes.ts";

export const siteReportsFeature = { routes: siteReportRoutes } satisfies Feature;
