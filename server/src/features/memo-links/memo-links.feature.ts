import type { Feature } from "../../http/services.ts";
import { memoLinkRoutes } from "./memo-links.routes.ts";
import { sharedMemoRoutes } from "./shared-memo.routes.ts";

export const memoLinksFeature = {
  routes: [...memoLinkRoutes, ...sharedMemoRoutes],
} satisfies Feature;
