import type { Feature } from "../../http/services.ts";
import { quoteRoutes } from "./quotes.routes.ts";
import { loadSampleEnquiries } from "./quotes.sample.ts";

export const quotesFeature = {
  routes: quoteRoutes,
  loadSample: loadSampleEnquiries,
} satisfies Feature;
