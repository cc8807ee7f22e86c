import { areaName } from "@hotel-invest/common/geo";
import { skipToken } from "@reduxjs/toolkit/query";
import { useLanguage } from "@/i18n";
import { useCities, useDistrictsQuery } from "@/redux/cities.api";

/** A district's city shares its first four digits, or its first two in a municipality. */
export function useDistrict(code: string | null | undefined): { cityCode?: string; name?: string } {
  const language = useLanguage();
  const { data: cities = [] } = useCities();
  const candidates = code ? [code, `${code.slice(0, 4)}00`, `${code.slice(0, 2)}0000`] : [];
  const city = candidates
    .map((candidate) => cities.find((known) => known.code === candidate))
    .find(Boolean);
  const { currentData: districts } = useDistrictsQuery(city?.code ?? skipToken);
  const district = districts?.find((known) => known.code === code);
  return {
    cityCode: city?.code,
    name: city && district && `${areaName(city, language)} · ${areaName(district, language)}`,
  };
}
