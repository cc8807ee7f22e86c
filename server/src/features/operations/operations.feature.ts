import type { Feature } from "../../http/services.ts";
import { operationsRoutes } from "./operations.routes.ts";

export const operationsFeature = { routes: operationsRoutes } satisfies Feature;
