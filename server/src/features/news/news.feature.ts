import type { Feature } from "../../http/services.ts";
import { newsRoutes } from "./news.routes.ts";
import { loadSampleNews } from "./news.sample.ts";

export const newsFeature = { routes: newsRoutes, loadSample: loadSampleNews } satisfies Feature;
