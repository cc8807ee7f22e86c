/** The one RTK Query api. Features add their endpoints and tags to it from their own folders. */
import type { Page } from "@hotel-invest/common";
import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { failureOf, isUnanswered, OWNER_CHANGED, type ApiFailure } from "@/services/failure";
import { http, type ApiRequest } from "@/services/http";
import { offlineCache } from "@/services/offline-cache";
import { selectOwnerId } from "./session.slice";
import { selectLanguage } from "./settings.slice";
import type { AppState } from "./state";

const send: BaseQueryFn<string | ApiRequest, unknown, ApiFailure> = async (input, call, extra) => {
  const request = typeof input === "string" ? { url: input } : input;
  const state = call.getState() as AppState;
  const ownerId = selectOwnerId(state);
  const isRead = (request.method ?? "GET").toUpperCase() === "GET";
  const cacheKey = isRead && request.offline !== false ? http.getUri(request) : null;
  try {
    const { data } = await http.request({ ...request, signal: call.signal });
    if (cacheKey) void offlineCache.write(ownerId, cacheKey, data);
    return { data };
  } catch (thrown) {
    const error = failureOf(thrown, selectLanguage(state));
    if (error.code === OWNER_CHANGED) return isRead ? send(input, call, extra) : { error };
    if (!cacheKey || !isUnanswered(error)) return { error };
    const data = await offlineCache.read(ownerId, cacheKey);
    return data === undefined ? { error } : { data };
  }
};

export const api = createApi({
  baseQuery: send,
  tagTypes: ["Entitlements"],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 10,
  endpoints: () => ({}),
});

/** Fetches again whatever is on a screen, and forgets the rest. */
export const refetchAll = api.internalActions.onOnline;

/** The `infiniteQueryOptions` of every list that the API pages by cursor. */
export const cursorPaging = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};
