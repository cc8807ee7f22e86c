import { areaName, cityCodeOf } from "@hotel-invest/common/geo";
import { skipToken } from "@reduxjs/toolkit/query";
import { useLanguage } from "@/i18n";
import { useCities, useDistrictsQuery } from "@/redux/cities.api";

export function useDistrict(code: string | null | undefined): { cityCode?: string; name?: string } {
  const language = useLanguage();
  const { data: cities = [] } = useCities();
  const cityCode = code && cityCodeOf(code);
  const city = cities.find((known) => known.code === cityCode);
  const { currentData: districts } = useDistrictsQuery(city?.code ?? skipToken);
  const district = districts?.find((known) => known.code === code);
  return {
    cityCode: city?.code,
    name: city && district && `${areaName(city, language)} · ${areaName(district, language)}`,
  };
}
