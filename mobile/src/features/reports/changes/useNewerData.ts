import { pathPart } from "@hotel-invest/common";
import { countsText, type NewerData } from "@hotel-invest/common/rerun";
import { useLanguage, useStrings } from "@/i18n";
import { api } from "@/redux/api";
import { rerunStrings } from "./rerun.strings";

const { useNewerDataQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    newerData: build.query<NewerData, string>({
      query: (id) => `/site-reports/${pathPart(id)}/newer-data` as const,
    }),
  }),
});

/** Null if the report has the newest data, and undefined until the server has said. */
export function useNewerData(
  reportId: string,
): { title: string; message: string } | null | undefined {
  const [language, strings] = [useLanguage(), useStrings(rerunStrings)];
  const { currentData: newer } = useNewerDataQuery(reportId);
  if (!newer?.exists) return newer && null;
  return {
    title: strings.newer,
    message: newer.hotels ? countsText(newer.hotels, language) : strings.forCity,
  };
}
