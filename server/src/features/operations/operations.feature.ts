import type { Feature } from "../../http/services.ts";
import { operationsRoutes } from "./operations.routes.ts";

export const operationsFeature: Feature = { routes: operationsRoutes };
