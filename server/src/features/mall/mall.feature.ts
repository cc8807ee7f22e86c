import type { Feature } from "../../http/services.ts";
import { mallRoutes } from "./mall.routes.ts";
import { loadSampleMall } from "./mall.sample.ts";

export const mallFeature: Feature = { routes: mallRoutes, loadSample: loadSampleMall };
