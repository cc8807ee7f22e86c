import type { Feature } from "../../http/services.ts";
import { academyRoutes } from "./academy.routes.ts";
import { loadSampleCourses } from "./academy.sample.ts";
import { courseEditingRoutes } from "./course-editing.routes.ts";
import { videoRoutes } from "./videos.routes.ts";

export const academyFeature = {
  routes: [...academyRoutes, ...courseEditingRoutes, ...videoRoutes],
  loadSample: loadSampleCourses,
} satisfies Feature;
