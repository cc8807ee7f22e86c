import type { Feature } from "../../http/services.ts";
import { listCities, listDistricts } from "./cities.routes.ts";

export const geoFeature: Feature = { routes: [listCities, listDistricts] };
