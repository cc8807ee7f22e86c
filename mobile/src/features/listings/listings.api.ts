import { pathPart, type Page } from "@hotel-invest/common";
import type {
  Listing,
  ListingCluster,
  ListingFilter,
  OwnerStatus,
} from "@hotel-invest/common/listings";
import { api, cursorPaging } from "@/redux/api";

export const listingsApi = api.enhanceEndpoints({ addTagTypes: ["Listings"] }).injectEndpoints({
  endpoints: (build) => ({
    listings: build.infiniteQuery<Page<Listing>, ListingFilter, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: "/listings",
        params: { ...queryArg, cursor },
      }),
      providesTags: ["Listings"],
    }),
    /** The argument is how many. */
    latestListings: build.query<Listing[], number>({
      query: (limit) => ({ url: "/listings", params: { limit } }),
      transformResponse: ({ items }: Page<Listing>) => items,
      providesTags: ["Listings"],
    }),
    /** The latest hundred. The argument is the city's code. */
    cityListings: build.query<Listing[], string>({
      query: (city) => ({ url: "/listings", params: { city, limit: 100 } }),
      transformResponse: ({ items }: Page<Listing>) => items,
      providesTags: ["Listings"],
    }),
    listingClusters: build.query<ListingCluster[], ListingFilter>({
      // No two views of a map are alike, so storing them would only push lists out.
      query: (params) => ({ url: "/listings/map", params, offline: false }),
      transformResponse: ({ items }: Page<ListingCluster>) => items,
      providesTags: ["Listings"],
    }),
    myListings: build.infiniteQuery<Page<Listing>, undefined, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: "/listings/mine", params: { cursor } }),
      providesTags: ["Listings"],
    }),
    listing: build.query<Listing, string>({
      query: (id) => `/listings/${pathPart(id)}`,
      providesTags: ["Listings"],
    }),
    moveListing: build.mutation<Listing, { id: string; status: OwnerStatus }>({
      query: ({ id, status }) => ({
        url: `/listings/${pathPart(id)}`,
        method: "PATCH",
        data: { status },
      }),
      invalidatesTags: ["Listings"],
    }),
    deleteListing: build.mutation<unknown, string>({
      query: (id) => ({ url: `/listings/${pathPart(id)}`, method: "DELETE" }),
      invalidatesTags: ["Listings"],
    }),
  }),
});

export const {
  useListingsInfiniteQuery,
  useLatestListingsQuery,
  useCityListingsQuery,
  useListingClustersQuery,
  useMyListingsInfiniteQuery,
  useListingQuery,
  useMoveListingMutation,
  useDeleteListingMutation,
} = listingsApi;
