import type { CityTable, IndustryArea, IndustryData } from "@hotel-invest/common/industry";
import { api } from "@/redux/api";

export const { useIndustryDataQuery, useCityTableQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    industryData: build.query<IndustryData, IndustryArea>({
      // A locked district shows its offer in place, so that browsing districts opens nothing.
      query: (params) => ({ url: "/indicators", params, paywall: false }),
    }),
    cityTable: build.query<CityTable, undefined>({ query: () => "/indicators/cities" }),
  }),
});
