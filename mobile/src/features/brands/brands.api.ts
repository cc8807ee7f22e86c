import { pathPart, type Page } from "@hotel-invest/common";
import type {
  Brand,
  BrandFilters,
  BrandMatches,
  BrandMatchQuery,
} from "@hotel-invest/common/brands";
import { api, cursorPaging } from "@/redux/api";

export const {
  useBrandsInfiniteQuery,
  useBrandQuery,
  useBrandSegmentsQuery,
  useBrandMatchesQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    brands: build.infiniteQuery<Page<Brand>, BrandFilters, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: "/brands",
        params: { ...queryArg, cursor: pageParam },
      }),
    }),
    brand: build.query<Brand, string>({ query: (id) => `/brands/${pathPart(id)}` }),
    brandSegments: build.query<Page<string>, undefined>({ query: () => "/brand-segments" }),
    brandMatches: build.query<BrandMatches, BrandMatchQuery>({
      query: (params) => ({ url: "/brand-matches", params }),
    }),
  }),
});
