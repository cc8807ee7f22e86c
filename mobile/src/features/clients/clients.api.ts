import { pathPart, type Page, type PathPart } from "@hotel-invest/common";
import type { ClientSearch, Company, NewClientSearch } from "@hotel-invest/common/clients";
import { api, cursorPaging } from "@/redux/api";

const pathOf = (id: string): `/client-searches/${PathPart}` => `/client-searches/${pathPart(id)}`;

export const {
  useClientSearchesInfiniteQuery,
  useClientSearchQuery,
  useFoundCompaniesInfiniteQuery,
  useRunClientSearchMutation,
} = api.enhanceEndpoints({ addTagTypes: ["ClientSearches"] }).injectEndpoints({
  endpoints: (build) => ({
    clientSearches: build.infiniteQuery<Page<ClientSearch>, undefined, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: "/client-searches", params: { cursor: pageParam } }),
      providesTags: ["ClientSearches"],
    }),
    clientSearch: build.query<ClientSearch, string>({ query: pathOf }),
    foundCompanies: build.infiniteQuery<Page<Company>, string, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: `${pathOf(queryArg)}/companies`,
        params: { limit: 100, cursor: pageParam },
      }),
    }),
    runClientSearch: build.mutation<ClientSearch, { data: NewClientSearch; key: string }>({
      query: ({ data, key }) => ({
        url: "/client-searches",
        method: "POST",
        data,
        headers: { "Idempotency-Key": key },
      }),
      invalidatesTags: ["ClientSearches", "Entitlements"],
    }),
  }),
});
