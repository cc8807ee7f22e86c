import type { Page } from "@hotel-invest/common";
import { areaName, type City } from "@hotel-invest/common/geo";
import { useQuery } from "@tanstack/react-query";
import { api } from "../api.ts";
import { useLanguage } from "../language.ts";

/** Every city as a choice for an input or a `SelectField`, named in the operator's language. */
export function useCityChoices(): { id: string; name: string }[] {
  const language = useLanguage();
  const { data } = useQuery({
    queryKey: ["cities"],
    queryFn: () => api<Page<City>>("/cities"),
    staleTime: Infinity,
  });
  return (data?.items ?? []).map((city) => ({ id: city.code, name: areaName(city, language) }));
}
