/** A chat's messages. Each poll asks only for those after the last one held, and appends them. */
import { pathPart, type Page } from "@hotel-invest/common";
import type { Message } from "@hotel-invest/common/conversations";
import { api } from "@/redux/api";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppState } from "@/redux/state";
import { isUnanswered } from "@/services/failure";
import { offlineCache } from "@/services/offline-cache";

interface Span {
  id: string;
  /** Messages up to this seq are not loaded. */
  after: number;
}

const KEPT_OFFLINE = 50;

const historyApi = api.enhanceEndpoints({ addTagTypes: ["ChatHistory"] }).injectEndpoints({
  endpoints: (build) => ({
    chatHistory: build.query<Message[], Span>({
      providesTags: ["ChatHistory"],
      async queryFn(span, { getState }, _, send) {
        const url = `/conversations/${pathPart(span.id)}/messages` as const;
        const ownerId = selectOwnerId(getState() as AppState);
        const held = heldHistory(getState(), span);
        let history = held ?? [];
        for (let more = true; more;) {
          const params = { after: history.at(-1)?.seq ?? span.after };
          const { data, error } = await send({ url, params, offline: false });
          if (error) {
            const stored = !held && isUnanswered(error) && (await offlineCache.read(ownerId, url));
            return stored ? { data: stored as Message[] } : { error };
          }
          const { items, nextCursor } = data as Page<Message>;
          if (items.length > 0) history = [...history, ...items];
          more = nextCursor !== null;
        }
        if (history !== held) void offlineCache.write(ownerId, url, history.slice(-KEPT_OFFLINE));
        return { data: history };
      },
    }),
  }),
});

function heldHistory(state: unknown, span: Span): Message[] | undefined {
  return historyApi.endpoints.chatHistory.select(span)(state as never).data;
}

export const { useChatHistoryQuery } = historyApi;
