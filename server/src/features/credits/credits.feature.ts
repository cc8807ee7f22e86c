import type { Feature } from "../../http/services.ts";
import { creditRoutes } from "./credits.routes.ts";
import { eraseReferences } from "./purchases.service.ts";
import { salesRoutes } from "./sales.routes.ts";

export const creditsFeature = {
  routes: [...creditRoutes, ...salesRoutes],
  eraseUser: eraseReferences,
} satisfies Feature;
