import type { Feature } from "../../http/services.ts";
import { importRoutes } from "./imports.routes.ts";

export const importsFeature: Feature = { routes: importRoutes };
