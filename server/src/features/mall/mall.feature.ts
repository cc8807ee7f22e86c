import type { Feature } from "../../http/services.ts";
import { mallRoutes } from "./mall.routes.ts";
import { loadSampleMall } from "./mall.sample.ts";

export const mallFeature = { routes: mallRoutes, loadSample: loadSampleMall } satisfies Feature;
