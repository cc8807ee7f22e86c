import { pathPart, type Page } from "@hotel-invest/common";
import type { Conversation, Subject, UnreadTotal } from "@hotel-invest/common/conversations";
import { api, cursorPaging } from "@/redux/api";
import { foregroundPolling } from "@/redux/foreground";
import { useSignedIn } from "@/redux/hooks";

export const INBOX_POLLING = foregroundPolling(30);

const conversationsApi = api
  .enhanceEndpoints({ addTagTypes: ["Inbox", "Blocks"] })
  .injectEndpoints({
    endpoints: (build) => ({
      conversations: build.infiniteQuery<Page<Conversation>, undefined, string | null>({
        infiniteQueryOptions: cursorPaging,
        query: ({ pageParam }) => ({ url: "/conversations", params: { cursor: pageParam } }),
        providesTags: ["Inbox"],
      }),
      conversation: build.query<Conversation, string>({
        query: (id) => `/conversations/${pathPart(id)}`,
        providesTags: ["Blocks"],
      }),
      setBlocked: build.mutation<Conversation, { id: string; blocked: boolean }>({
        query: ({ id, ...data }) => ({
          url: `/conversations/${pathPart(id)}/block`,
          method: "PUT",
          data,
        }),
        invalidatesTags: ["Blocks"],
      }),
      unreadTotal: build.query<UnreadTotal, undefined>({
        query: () => "/me/unread",
        providesTags: ["Inbox"],
      }),
      openConversation: build.mutation<Conversation, Subject>({
        query: (data) => ({ url: "/conversations", method: "POST", data }),
        invalidatesTags: ["Inbox"],
      }),
      markRead: build.mutation<undefined, { id: string; seq: number }>({
        query: ({ id, seq }) => ({
          url: `/conversations/${pathPart(id)}/read`,
          method: "POST",
          data: { seq },
        }),
        invalidatesTags: ["Inbox"],
      }),
    }),
  });

export const {
  useConversationsInfiniteQuery,
  useConversationQuery,
  useOpenConversationMutation,
  useMarkReadMutation,
  useSetBlockedMutation,
} = conversationsApi;

/** For the badge on the Messages tab. */
export function useUnreadCount(): number {
  return conversationsApi.useUnreadTotalQuery(undefined, {
    ...INBOX_POLLING,
    skip: !useSignedIn(),
    // Otherwise each poll would draw the tabs again, twice.
    selectFromResult: ({ currentData }) => ({ total: currentData?.total ?? 0 }),
  }).total;
}
