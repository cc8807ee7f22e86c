import type { Feature } from "../../http/services.ts";
import { photosIn } from "../uploads/uploads.service.ts";
import { mallRoutes } from "./mall.routes.ts";
import { loadSampleMall } from "./mall.sample.ts";
import { mallItems } from "./mall.table.ts";

export const mallFeature = {
  routes: mallRoutes,
  photosInUse: photosIn(mallItems.photoIds, mallItems.supplierId),
  loadSample: loadSampleMall,
} satisfies Feature;
