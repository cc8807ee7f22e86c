import { pathPart, type Page } from "@hotel-invest/common";
import type {
  MallCategory,
  MallItem,
  MallItemInput,
  MallKind,
  Quote,
  QuoteInput,
  QuoteQuery,
} from "@hotel-invest/common/mall";
import { api, cursorPaging } from "@/redux/api";

interface MallFilter {
  kind: MallKind;
  category: MallCategory | null;
}

export const {
  useMallItemsInfiniteQuery,
  useOwnMallItemsInfiniteQuery,
  useMallItemQuery,
  useSaveMallItemMutation,
  useWithdrawMallItemMutation,
  useDeleteMallItemMutation,
  useQuotesInfiniteQuery,
  useRequestQuoteMutation,
  useCloseQuoteMutation,
} = api.enhanceEndpoints({ addTagTypes: ["Mall", "Quotes", "Inbox"] }).injectEndpoints({
  endpoints: (build) => ({
    mallItems: build.infiniteQuery<Page<MallItem>, MallFilter, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: "/mall-items",
        params: { ...queryArg, cursor },
      }),
      providesTags: ["Mall"],
    }),
    ownMallItems: build.infiniteQuery<Page<MallItem>, undefined, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam: cursor }) => ({ url: "/me/mall-items", params: { cursor } }),
      providesTags: ["Mall"],
    }),
    mallItem: build.query<MallItem, string>({
      query: (id) => `/mall-items/${pathPart(id)}`,
      providesTags: ["Mall"],
    }),
    saveMallItem: build.mutation<MallItem, { id?: string; data: MallItemInput; key: string }>({
      query: ({ id, data, key }) =>
        id
          ? { url: `/mall-items/${pathPart(id)}`, method: "PUT", data }
          : { url: "/mall-items", method: "POST", data, headers: { "Idempotency-Key": key } },
      invalidatesTags: ["Mall"],
    }),
    withdrawMallItem: build.mutation<MallItem, string>({
      query: (id) => ({ url: `/mall-items/${pathPart(id)}/withdraw`, method: "POST" }),
      invalidatesTags: ["Mall"],
    }),
    deleteMallItem: build.mutation<undefined, string>({
      query: (id) => ({ url: `/mall-items/${pathPart(id)}`, method: "DELETE" }),
      invalidatesTags: ["Mall"],
    }),
    quotes: build.infiniteQuery<Page<Quote>, QuoteQuery["side"], string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: side, pageParam: cursor }) => ({
        url: "/quotes",
        params: { side, cursor },
      }),
      providesTags: ["Quotes"],
    }),
    requestQuote: build.mutation<Quote, QuoteInput & { clientId: string }>({
      query: (data) => ({
        url: "/quotes",
        method: "POST",
        data,
        headers: { "Idempotency-Key": data.clientId },
      }),
      invalidatesTags: ["Quotes", "Inbox"],
    }),
    closeQuote: build.mutation<Quote, string>({
      query: (id) => ({ url: `/quotes/${pathPart(id)}/close`, method: "POST" }),
      invalidatesTags: ["Quotes"],
    }),
  }),
});
