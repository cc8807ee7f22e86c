import { pathPart, type Page, type PathPart } from "@hotel-invest/common";
import type { OpsAnalysis, OpsEntry, OpsEntryFields } from "@hotel-invest/common/operations";
import { api, cursorPaging } from "@/redux/api";

const pathOf = (id: string): `/ops-entries/${PathPart}` => `/ops-entries/${pathPart(id)}`;

export const {
  useOpsEntriesInfiniteQuery,
  useOpsAnalysisQuery,
  useSaveOpsEntryMutation,
  useDeleteOpsEntryMutation,
} = api.enhanceEndpoints({ addTagTypes: ["OpsEntries", "OpsAnalysis"] }).injectEndpoints({
  endpoints: (build) => ({
    opsEntries: build.infiniteQuery<Page<OpsEntry>, undefined, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: "/ops-entries", params: { cursor: pageParam } }),
      providesTags: ["OpsEntries"],
    }),
    opsAnalysis: build.query<OpsAnalysis, string>({
      query: (id) => `${pathOf(id)}/analysis`,
      // Membership changes whom a hotel is compared with.
      providesTags: ["OpsAnalysis", "Entitlements"],
    }),
    saveOpsEntry: build.mutation<OpsEntry, { id?: string; data: OpsEntryFields; key: string }>({
      query: ({ id, data, key }) =>
        id
          ? { url: pathOf(id), method: "PUT", data }
          : { url: "/ops-entries", method: "POST", data, headers: { "Idempotency-Key": key } },
      invalidatesTags: ["OpsEntries", "OpsAnalysis"],
    }),
    deleteOpsEntry: build.mutation<unknown, string>({
      query: (id) => ({ url: pathOf(id), method: "DELETE" }),
      invalidatesTags: ["OpsEntries"],
    }),
  }),
});
