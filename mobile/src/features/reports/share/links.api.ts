import { pathPart, type Page } from "@hotel-invest/common";
import type { MemoLink, MemoLinkRequest } from "@hotel-invest/common/memo-links";
import { api, cursorPaging } from "@/redux/api";

export const { useCreateMemoLinkMutation, useMemoLinksInfiniteQuery, useRevokeMemoLinkMutation } =
  api.enhanceEndpoints({ addTagTypes: ["MemoLinks"] }).injectEndpoints({
    endpoints: (build) => ({
      memoLinks: build.infiniteQuery<Page<MemoLink>, string, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: reportId, pageParam: cursor }) => ({
          url: `/site-reports/${pathPart(reportId)}/links` as const,
          params: { cursor },
        }),
        providesTags: ["MemoLinks"],
      }),
      createMemoLink: build.mutation<MemoLink, MemoLinkRequest & { reportId: string }>({
        query: ({ reportId, ...data }) => ({
          method: "POST",
          url: `/site-reports/${pathPart(reportId)}/links` as const,
          data,
        }),
        invalidatesTags: ["MemoLinks"],
      }),
      revokeMemoLink: build.mutation<null, string>({
        query: (id) => ({ method: "DELETE", url: `/memo-links/${pathPart(id)}` as const }),
        invalidatesTags: ["MemoLinks"],
      }),
    }),
  });
