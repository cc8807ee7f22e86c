import type { Feature } from "../../http/services.ts";
import { brandsRoutes } from "./brands.routes.ts";

export const brandsFeature = { routes: brandsRoutes } satisfies Feature;
