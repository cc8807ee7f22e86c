import { formatNumber } from "@hotel-invest/common";
import type { ClientSearch } from "@hotel-invest/common/clients";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useCityName } from "@/redux/cities.api";
import { clientStrings } from "./clients.strings";

export function useSearchText(search: ClientSearch): Record<"place" | "scope" | "count", string> {
  const strings = useStrings(clientStrings);
  const date = formatDate(search.createdAt, useLanguage());
  const city = useCityName()(search.cityCode);
  const { label, radiusKm, keptCount, foundCount } = search;
  const [kept, found] = [formatNumber(keptCount), formatNumber(foundCount)];
  return {
    place: (radiusKm === null && city) || label,
    scope: `${radiusKm === null ? strings.largeFirms : strings.within(radiusKm)} · ${date}`,
    count: keptCount < foundCount ? strings.largestOf(kept, found) : strings.count(kept),
  };
}
