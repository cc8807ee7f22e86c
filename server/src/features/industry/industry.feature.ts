import type { Feature } from "../../http/services.ts";
import { industryRoutes } from "./industry.routes.ts";

export const industryFeature = { routes: industryRoutes } satisfies Feature;
