import type { Feature } from "../../http/services.ts";
import { uploadRoutes } from "./uploads.routes.ts";
import { erasePhotos } from "./uploads.service.ts";

export const uploadsFeature: Feature = {
  routes: uploadRoutes,
  eraseUser: erasePhotos,
};
