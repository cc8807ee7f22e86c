import type { Circle, SiteCoverage } from "@hotel-invest/common/report";
import { api } from "@/redux/api";

export const { useSiteCoverageQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    siteCoverage: build.query<SiteCoverage, Circle>({
      query: (params) => ({ url: "/site-coverage", params, offline: false }),
    }),
  }),
});
