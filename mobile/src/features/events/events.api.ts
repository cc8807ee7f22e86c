import { pathPart, type Page } from "@hotel-invest/common";
import type {
  EventQuery,
  HeldSeat,
  Notice,
  Registration,
  SalonEvent,
} from "@hotel-invest/common/events";
import { api, cursorPaging } from "@/redux/api";
import { foregroundPolling } from "@/redux/foreground";

/** How soon an open app hears that an event was cancelled or moved. */
export const SEAT_POLLING = foregroundPolling(120);

export const {
  useEventsInfiniteQuery,
  useEventQuery,
  useHeldSeatsQuery,
  useTakeSeatMutation,
  useGiveUpSeatMutation,
  useNoticesQuery,
  useDismissNoticeMutation,
} = api.enhanceEndpoints({ addTagTypes: ["Events"] }).injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery<Page<SalonEvent>, EventQuery["when"], string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: when, pageParam }) => ({
        url: "/events",
        params: { when, cursor: pageParam },
      }),
      providesTags: ["Events"],
    }),
    event: build.query<SalonEvent, string>({
      query: (id) => `/events/${pathPart(id)}`,
      providesTags: ["Events"],
    }),
    heldSeats: build.query<Page<HeldSeat>, undefined>({
      // iOS keeps only the 64 soonest reminders. A stored reply could bring a removed one back.
      query: () => ({ url: "/registrations", params: { limit: 60 }, offline: false }),
      providesTags: ["Events"],
    }),
    takeSeat: build.mutation<Registration, string>({
      query: (eventId) => ({ url: "/registrations", method: "POST", data: { eventId } }),
      invalidatesTags: ["Events"],
    }),
    giveUpSeat: build.mutation<Registration, string>({
      query: (eventId) => ({ url: `/registrations/${pathPart(eventId)}`, method: "DELETE" }),
      invalidatesTags: ["Events"],
    }),
    notices: build.query<Page<Notice>, undefined>({
      query: () => "/notices",
      providesTags: ["Events"],
    }),
    dismissNotice: build.mutation<undefined, string>({
      query: (id) => ({ url: `/notices/${pathPart(id)}`, method: "DELETE" }),
      invalidatesTags: ["Events"],
    }),
  }),
});
