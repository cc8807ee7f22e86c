import type { Feature } from "../../http/services.ts";
import { directoryRoutes } from "./directory.routes.ts";

export const directoryFeature = { routes: directoryRoutes } satisfies Feature;
