/** The one RTK Query api. Features add their endpoints and tags to it from their own folders. */
import type { ApiPath, Page } from "@hotel-invest/common";
import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import {
  failureOf,
  isUnanswered,
  isWithdrawn,
  OWNER_CHANGED,
  type ApiFailure,
} from "@/services/failure";
import { http, type ApiRequest } from "@/services/http";
import { offlineCache } from "@/services/offline-cache";
import { selectOnline } from "./connection.slice";
import { selectOwnerId } from "./session.slice";
import { selectLanguage } from "./settings.slice";
import type { AppState } from "./state";

interface CacheEntry {
  read(): Promise<unknown>;
  write(data: unknown): void;
}

const isRead = ({ method = "GET" }: ApiRequest): boolean => method.toUpperCase() === "GET";

/** What was last fetched from this address by this user, or nothing if the request is not kept. */
function cacheEntry(state: AppState, request: ApiRequest): CacheEntry | undefined {
  if (!isRead(request) || request.offline === false) return undefined;
  const [ownerId, url] = [selectOwnerId(state), http.getUri(request)];
  return {
    read: () => offlineCache.read(ownerId, url),
    write: (data) => void offlineCache.write(ownerId, url, data),
  };
}

const send: BaseQueryFn<ApiPath<"GET"> | ApiRequest, unknown, ApiFailure> = async (
  input,
  call,
  extra,
) => {
  const request = typeof input === "string" ? { url: input } : input;
  const state = call.getState() as AppState;
  const cached = cacheEntry(state, request);
  // On a dead network a request can hang for its whole timeout. Reconnecting fetches again.
  if (cached && !selectOnline(state)) {
    const data = await cached.read();
    // Whoever is signed in by now must not have their reply stored under the earlier user.
    if (selectOwnerId(call.getState() as AppState) !== selectOwnerId(state))
      return send(input, call, extra);
    if (data !== undefined) return { data };
  }
  try {
    const { data } = await http.request({ ...request, signal: call.signal });
    cached?.write(data);
    return { data };
  } catch (thrown) {
    const error = failureOf(thrown, selectLanguage(state));
    if (error.code === OWNER_CHANGED) return isRead(request) ? send(input, call, extra) : { error };
    if (isWithdrawn(error)) cached?.write(undefined);
    const data = isUnanswered(error) ? await cached?.read() : undefined;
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
