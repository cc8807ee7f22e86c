import { pathPart } from "@hotel-invest/common";
import type { Circle, ReportCopy, SiteCoverage } from "@hotel-invest/common/report";
import { api } from "@/redux/api";

export const { useCopyReportMutation, useSiteCoverageQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    siteCoverage: build.query<SiteCoverage, Circle>({
      query: (params) => ({ url: "/site-coverage", params, offline: false }),
    }),
    copyReport: build.mutation<{ id: string }, ReportCopy & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/site-reports/${pathPart(id)}/copies`,
        method: "POST",
        data,
      }),
    }),
  }),
});
