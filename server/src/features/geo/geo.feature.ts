import type { Feature } from "../../http/services.ts";
import { listCities, listDistricts } from "./cities.routes.ts";
import { baseMap, geocode } from "./places.routes.ts";

export const geoFeature = {
  routes: [listCities, listDistricts, geocode, baseMap],
} satisfies Feature;
