import type { Page } from "@hotel-invest/common";
import type { GeocodeRequest, PlaceMatch } from "@hotel-invest/common/geo";
import { api } from "@/redux/api";

const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    placeMatches: build.query<PlaceMatch[], GeocodeRequest>({
      query: (data) => ({ url: "/geo/geocode", method: "POST", data }),
      transformResponse: ({ items }: Page<PlaceMatch>) => items,
    }),
  }),
});

export const { usePlaceMatchesQuery } = placesApi;

/** Gives the matches for an address, best first, and throws if the request fails. */
export function useGeocode(): (address: string, cityCode?: string) => Promise<PlaceMatch[]> {
  const [search] = placesApi.useLazyPlaceMatchesQuery();
  return (address, cityCode) => search({ address, cityCode }).unwrap();
}
