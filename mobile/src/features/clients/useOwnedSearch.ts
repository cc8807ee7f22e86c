import type { ClientSearch, NewClientSearch } from "@hotel-invest/common/clients";
import { isSameScope } from "@hotel-invest/common/report";
import { useEffect } from "react";
import { useClientSearchesInfiniteQuery } from "./clients.api";

/** The user's newest result for the same place and radius. */
export function useOwnedSearch(request: NewClientSearch | null): ClientSearch | undefined {
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } =
    useClientSearchesInfiniteQuery(undefined);
  const searches = currentData?.pages.flatMap(({ items }) => items) ?? [];
  const owned = searches.find((search) => request && isSameScope(search, request));
  // It may be older than the results that the list has loaded.
  const looksFurther = request !== null && !owned && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (looksFurther) void fetchNextPage();
  }, [looksFurther, searches.length, fetchNextPage]);
  return owned;
}
