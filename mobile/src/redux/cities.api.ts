import { pathPart } from "@hotel-invest/common";
import { areaName, type City, type District } from "@hotel-invest/common/geo";
import { useCallback } from "react";
import { api } from "./api";
import { useAppSelector } from "./hooks";
import { selectLanguage } from "./settings.slice";

const citiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    cities: build.query<City[], undefined>({
      query: () => "/cities",
      transformResponse: ({ items }: { items: City[] }) => items,
    }),
    districts: build.query<District[], string>({
      query: (cityCode) => `/cities/${pathPart(cityCode)}/districts`,
      transformResponse: ({ items }: { items: District[] }) => items,
    }),
  }),
});

interface CitiesQuery {
  data?: City[];
  currentData?: City[];
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export const { useDistrictsQuery } = citiesApi;

export function useCities(): CitiesQuery {
  return citiesApi.useCitiesQuery(undefined, { refetchOnMountOrArgChange: 3600 });
}

/** Names a city by its code, in the reader's language. Empty until the cities have loaded. */
export function useCityName(): (code: string | null | undefined) => string {
  const { data: cities } = useCities();
  const language = useAppSelector(selectLanguage);
  return useCallback(
    (code) => {
      const city = cities?.find((candidate) => candidate.code === code);
      return city ? areaName(city, language) : "";
    },
    [cities, language],
  );
}
