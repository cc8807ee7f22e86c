import type { Feature } from "../../http/services.ts";
import { clientsRoutes } from "./clients.routes.ts";

export const clientsFeature = { routes: clientsRoutes } satisfies Feature;
