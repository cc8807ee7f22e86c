import { pathPart, type Page } from "@hotel-invest/common";
import type { NewRoiScenario, RoiScenario } from "@hotel-invest/common/roi";
import { api, cursorPaging } from "@/redux/api";

export const {
  useRoiScenariosInfiniteQuery,
  useSaveRoiScenarioMutation,
  useDeleteRoiScenarioMutation,
} = api.enhanceEndpoints({ addTagTypes: ["RoiScenarios"] }).injectEndpoints({
  endpoints: (build) => ({
    roiScenarios: build.infiniteQuery<Page<RoiScenario>, undefined, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: "/roi-scenarios", params: { cursor: pageParam } }),
      providesTags: ["RoiScenarios"],
    }),
    saveRoiScenario: build.mutation<
      RoiScenario,
      { id?: string; data: NewRoiScenario; key: string }
    >({
      query: ({ id, data, key }) =>
        id
          ? { url: `/roi-scenarios/${pathPart(id)}`, method: "PUT", data }
          : { url: "/roi-scenarios", method: "POST", data, headers: { "Idempotency-Key": key } },
      invalidatesTags: ["RoiScenarios"],
    }),
    deleteRoiScenario: build.mutation<unknown, string>({
      query: (id) => ({ url: `/roi-scenarios/${pathPart(id)}`, method: "DELETE" }),
      invalidatesTags: ["RoiScenarios"],
    }),
  }),
});
