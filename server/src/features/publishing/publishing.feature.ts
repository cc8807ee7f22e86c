import type { Feature } from "../../http/services.ts";
import { publishingRoutes } from "./publishing.routes.ts";

export const publishingFeature = { routes: publishingRoutes } satisfies Feature;
