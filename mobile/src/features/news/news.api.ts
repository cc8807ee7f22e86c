import { pathPart, type Page } from "@hotel-invest/common";
import type { Article, ArticleSummary } from "@hotel-invest/common/news";
import { api, cursorPaging } from "@/redux/api";

export const { useArticlesInfiniteQuery, useArticleQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    articles: build.infiniteQuery<Page<ArticleSummary>, undefined, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ pageParam }) => ({ url: "/articles/headlines", params: { cursor: pageParam } }),
    }),
    article: build.query<Article, string>({ query: (id) => `/articles/${pathPart(id)}` }),
  }),
});
