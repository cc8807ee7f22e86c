import type { Feature } from "../../http/services.ts";
import { quoteRoutes } from "./quotes.routes.ts";

export const quotesFeature: Feature = { routes: quoteRoutes };
