import type { Feature } from "../../http/services.ts";
import { favouriteRoutes } from "./favourites.routes.ts";

export const favouritesFeature = { routes: favouriteRoutes } satisfies Feature;
