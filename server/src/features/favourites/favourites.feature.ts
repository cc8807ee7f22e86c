import type { Feature } from "../../http/services.ts";
import { favouriteRoutes } from "./favourites.routes.ts";

export const favouritesFeature: Feature = { routes: favouriteRoutes };
