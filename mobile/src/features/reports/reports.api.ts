/** Each call to the server leaves its result on the phone too. */
import { pathPart, type Page, type PathPart } from "@hotel-invest/common";
import {
  numberIn,
  reportSummarySchema,
  type ReportRequest,
  type ReportSummary,
  type SiteReport,
} from "@hotel-invest/common/report";
import { api } from "@/redux/api";
import { libraryChanged, reportDeleted, reportListed } from "@/redux/library.slice";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppDispatch, AppState, AppThunk } from "@/redux/state";
import type { ApiFailure } from "@/services/failure";
import type { ApiRequest } from "@/services/http";
import { loadLibrary, selectIsKept, selectLibrary, type StoreAccess } from "./library/library";
import { storedReports } from "./library/stored-reports";

type Reply<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };
type Send = (request: ApiRequest) => unknown;

/** So many of the newest reports are fetched ahead; an older one is kept once it is opened. */
const FETCHED_AHEAD = 100;

const pathOf = (id: string): `/site-reports/${PathPart}` => `/site-reports/${pathPart(id)}`;
// These replies are stored as documents, so the offline cache needn't hold them.
const ask = async <Data>(send: Send, request: ApiRequest): Promise<Reply<Data>> =>
  (await send({ ...request, offline: false })) as Reply<Data>;

const summaryOf = (report: SiteReport): ReportSummary =>
  reportSummarySchema.parse({
    ...report,
    hotelCount: numberIn(report.indicators.hotel_count) ?? 0,
  });

const listIn = ({ getState }: StoreAccess): ReportSummary[] | undefined =>
  selectLibrary(getState() as AppState)?.reports;

async function noteCopies({ dispatch, getState }: StoreAccess): Promise<void> {
  dispatch(libraryChanged({ storedIds: await storedReports(getState).ids() }));
}

async function keep(store: StoreAccess, report: SiteReport): Promise<void> {
  const state = store.getState() as AppState;
  if (report.userId !== selectOwnerId(state)) return;
  if (!listIn(store)?.some(({ id }) => id === report.id))
    store.dispatch(reportListed(summaryOf(report)));
  if (!selectIsKept(state, report) || state.library.storedIds.includes(report.id)) return;
  // On a full disk the report still opens, and is stored once there is room.
  await storedReports(store.getState)
    .put(report)
    .catch(() => undefined);
  await noteCopies(store);
}

async function fetchIndex(send: Send): Promise<Reply<ReportSummary[]>> {
  const reports: ReportSummary[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const params = { limit: 100, cursor };
    const page: Reply<Page<ReportSummary>> = await ask(send, { url: "/site-reports", params });
    if (page.error) return page;
    reports.push(...page.data.items);
    cursor = page.data.nextCursor;
  }
  return { data: reports };
}

async function matchCopies(send: Send, store: StoreAccess, keptIds: string[]): Promise<void> {
  const stored = storedReports(store.getState);
  const storedIds = await stored.ids();
  // Asked afresh, since a report may have been bought while the disk was read.
  const isWanted = (id: string): boolean | undefined =>
    listIn(store)?.some(
      (report) => report.id === id && selectIsKept(store.getState() as AppState, report),
    );
  await Promise.all(storedIds.filter((id) => isWanted(id) === false).map(stored.remove));
  for (const id of keptIds.slice(0, FETCHED_AHEAD)) {
    if ((await stored.ids()).includes(id)) continue;
    const { data } = await ask<SiteReport>(send, { url: pathOf(id) });
    if (!data) return;
    if (isWanted(id)) await stored.put(data);
  }
}

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    siteReport: build.query<SiteReport, string>({
      async queryFn(id, call, _options, send) {
        await loadLibrary(call);
        const stored = await storedReports(call.getState).get(id);
        const reply = stored ? { data: stored } : await ask<SiteReport>(send, { url: pathOf(id) });
        if (reply.data) await keep(call, reply.data);
        return reply;
      },
    }),

    reportIndexSync: build.query<true, string>({
      async queryFn(_userId, call, _options, send) {
        await loadLibrary(call);
        for (;;) {
          const before = listIn(call);
          const { data: reports, error } = await fetchIndex(send);
          if (error) return { error };
          // A list that was fetched before a purchase, an edit or a deletion would undo it.
          if (listIn(call) !== before) continue;
          call.dispatch(libraryChanged({ reports }));
          return { data: true };
        }
      },
    }),

    /** Fetches the reports that should be on this phone, and removes the others. */
    reportCopies: build.query<null, string[]>({
      async queryFn(keptIds, call, _options, send) {
        await matchCopies(send, call, keptIds).catch(() => undefined);
        await noteCopies(call);
        return { data: null };
      },
    }),

    createReport: build.mutation<SiteReport, { request: ReportRequest; idempotencyKey: string }>({
      async queryFn({ request, idempotencyKey }, call, _options, send) {
        const reply = await ask<SiteReport>(send, {
          url: "/site-reports",
          method: "POST",
          // Just after an import, a report waits for the forecast to be fitted and its city scanned.
          timeout: 60_000,
          data: request,
          headers: { "Idempotency-Key": idempotencyKey },
        });
        if (reply.data) await keep(call, reply.data);
        return reply;
      },
      invalidatesTags: ["Entitlements"],
    }),

    deleteReport: build.mutation<null, string>({
      async queryFn(id, { dispatch }, _options, send) {
        const { error } = await ask(send, { url: pathOf(id), method: "DELETE" });
        if (error && error.status !== 404) return { error };
        dispatch(reportDeleted(id));
        return { data: null };
      },
    }),
  }),
});

/** The server's list as it is now. It rejects if that can't be had. */
export const fetchReportList: AppThunk<Promise<ReportSummary[]>> = async (dispatch, getState) => {
  const options = { subscribe: false, forceRefetch: true };
  await (dispatch as AppDispatch)(
    reportsApi.endpoints.reportIndexSync.initiate(selectOwnerId(getState()), options),
  ).unwrap();
  return getState().library.reports;
};

export const {
  useCreateReportMutation,
  useDeleteReportMutation,
  useReportCopiesQuery,
  useReportIndexSyncQuery,
  useSiteReportQuery,
} = reportsApi;
