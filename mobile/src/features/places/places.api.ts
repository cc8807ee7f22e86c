import type { GeocodeRequest, PlaceMatch, PlaceMatches } from "@hotel-invest/common/geo";
import { api } from "@/redux/api";

const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    placeMatches: build.query<PlaceMatches, GeocodeRequest>({
      query: (data) => ({ url: "/geo/geocode", method: "POST", data }),
    }),
  }),
});

export const { usePlaceMatchesQuery } = placesApi;

/** Gives the matches for an address, best first, and throws if the request fails. */
export function useGeocode(): (address: string, cityCode?: string) => Promise<PlaceMatch[]> {
  const [search] = placesApi.useLazyPlaceMatchesQuery();
  return async (address, cityCode) => (await search({ address, cityCode }).unwrap()).items;
}
