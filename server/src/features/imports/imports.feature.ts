import type { Feature } from "../../http/services.ts";
import { importRoutes } from "./imports.routes.ts";

export const importsFeature = { routes: importRoutes } satisfies Feature;
