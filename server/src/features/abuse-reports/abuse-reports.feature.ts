import type { Feature } from "../../http/services.ts";
import { abuseReportRoutes } from "./abuse-reports.routes.ts";

export const abuseReportsFeature = { routes: abuseReportRoutes } satisfies Feature;
