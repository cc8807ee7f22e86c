import type { Feature } from "../../http/services.ts";
import { passkeyRoutes } from "./passkeys.routes.ts";
import { profileRoutes } from "./profile.routes.ts";
import { signInRoutes } from "./sign-in.routes.ts";

export const accountsFeature = {
  routes: [...signInRoutes, ...passkeyRoutes, ...profileRoutes],
} satisfies Feature;
