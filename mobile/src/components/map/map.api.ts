import type { Bounds } from "@hotel-invest/common";
import type { BaseMap } from "@hotel-invest/common/geo";
import { api } from "@/redux/api";

/** A base map, with the bounds inside which whatever isn't land is water. */
export type MapSheet = BaseMap & { bounds: Bounds };

export const { useMapSheetQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    mapSheet: build.query<MapSheet, { bounds: Bounds; keepOffline: boolean }>({
      query: ({ bounds, keepOffline }) => ({
        url: "/geo/map",
        params: bounds,
        offline: keepOffline,
      }),
      transformResponse: (map: BaseMap, _meta, { bounds }) => ({ ...map, bounds }),
    }),
  }),
});
