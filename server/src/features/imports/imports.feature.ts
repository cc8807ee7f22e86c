import type { Feature } from "../../http/services.ts";
import { importRoutes } from "./imports.routes.ts";
import { removeStaleUploads } from "./uploads.service.ts";

export const importsFeature = {
  routes: importRoutes,
  sweep: ({ config }) => removeStaleUploads(config.dataDir),
} satisfies Feature;
