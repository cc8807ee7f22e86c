import type { NewAbuseReport } from "@hotel-invest/common/listings";
import { api } from "@/redux/api";

export const { useReportAbuseMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    reportAbuse: build.mutation<unknown, NewAbuseReport>({
      query: (data) => ({ url: "/reports", method: "POST", data }),
    }),
  }),
});
