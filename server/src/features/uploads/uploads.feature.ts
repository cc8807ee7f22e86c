import type { Feature } from "../../http/services.ts";
import { uploadRoutes } from "./uploads.routes.ts";
import { erasePhotos } from "./uploads.service.ts";

export const uploadsFeature = {
  routes: uploadRoutes,
  eraseUser: erasePhotos,
} satisfies Feature;
