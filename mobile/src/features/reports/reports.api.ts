/** Each call to the server leaves its result on the phone too. */
import { pathPart, type Page, type PathPart } from "@hotel-invest/common";
import {
  numberIn,
  reportSummarySchema,
  type ReportChanges,
  type ReportRequest,
  type ReportSummary,
  type SiteReport,
} from "@hotel-invest/common/report";
import { api } from "@/redux/api";
import type { ApiFailure } from "@/services/failure";
import type { ApiRequest } from "@/services/http";
import { inTurn, openLibrary, withReport, type LibraryWriter } from "./library/library.api";

type Reply<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };
type Send = (request: ApiRequest) => unknown;

/** So many of the newest saved reports are fetched ahead; an older one is kept once it is opened. */
const FETCHED_AHEAD = 100;

const pathOf = (id: string): `/site-reports/${PathPart}` => `/site-reports/${pathPart(id)}`;
// The shelf holds these replies, so the offline cache needn't.
const ask = async <Data>(send: Send, request: ApiRequest): Promise<Reply<Data>> =>
  (await send({ ...request, offline: false })) as Reply<Data>;

const summaryOf = (report: SiteReport): ReportSummary =>
  reportSummarySchema.parse({
    ...report,
    hotelCount: numberIn(report.indicators.hotel_count) ?? 0,
  });

async function keep({ shelf, revise }: LibraryWriter, report: SiteReport): Promise<void> {
  if (report.saved) await shelf.putReport(report);
  const list = withReport(summaryOf(report));
  const isListed = (reports: ReportSummary[]): boolean =>
    reports.some(({ id }) => id === report.id);
  // Not awaited: a slow list request that is ahead in the queue mustn't hold up the report.
  void inTurn(() => revise((reports) => (isListed(reports) ? reports : list(reports))));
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

async function fetchMissing(send: Send, { shelf, revise }: LibraryWriter): Promise<void> {
  const { reports, storedIds } = await shelf.library();
  const saved = reports.filter((report) => report.saved).slice(0, FETCHED_AHEAD);
  for (const { id } of saved.filter((report) => !storedIds.includes(report.id))) {
    const { data } = await ask<SiteReport>(send, { url: pathOf(id) });
    if (!data || !(await shelf.putReport(data))) return;
    await inTurn(revise);
  }
}

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    siteReport: build.query<SiteReport, string>({
      async queryFn(id, call, _options, send) {
        const library = openLibrary(call);
        const stored = await library.shelf.report(id);
        if (stored) return { data: stored };
        const reply = await ask<SiteReport>(send, { url: pathOf(id) });
        if (reply.data) await keep(library, reply.data);
        return reply;
      },
    }),

    reportIndexSync: build.query<null, undefined>({
      queryFn(_none, call, _options, send) {
        const { revise } = openLibrary(call);
        return inTurn(async () => {
          const { data, error } = await fetchIndex(send);
          if (error) return { error };
          await revise(() => data);
          return { data: null };
        });
      },
    }),

    fetchMissingReports: build.mutation<null, undefined>({
      async queryFn(_none, call, _options, send) {
        await fetchMissing(send, openLibrary(call));
        return { data: null };
      },
    }),

    createReport: build.mutation<SiteReport, { request: ReportRequest; idempotencyKey: string }>({
      async queryFn({ request, idempotencyKey }, call, _options, send) {
        const library = openLibrary(call);
        const reply = await ask<SiteReport>(send, {
          url: "/site-reports",
          method: "POST",
          data: request,
          headers: { "Idempotency-Key": idempotencyKey },
        });
        if (reply.data) await keep(library, reply.data);
        return reply;
      },
      invalidatesTags: ["Entitlements"],
    }),

    sendReportChanges: build.mutation<ReportSummary, { id: string; changes: ReportChanges }>({
      queryFn({ id, changes }, call, _options, send) {
        const { revise } = openLibrary(call);
        return inTurn(async () => {
          const request = { url: pathOf(id), method: "PATCH", data: changes } as const;
          const reply = await ask<ReportSummary>(send, request);
          if (reply.data) await revise(withReport(reply.data));
          return reply;
        });
      },
    }),

    deleteReport: build.mutation<null, string>({
      queryFn(id, call, _options, send) {
        const { revise } = openLibrary(call);
        return inTurn(async () => {
          const { error } = await ask(send, { url: pathOf(id), method: "DELETE" });
          if (error && error.status !== 404) return { error };
          await revise((reports) => reports.filter((report) => report.id !== id));
          return { data: null };
        });
      },
    }),
  }),
});

export const {
  useCreateReportMutation,
  useDeleteReportMutation,
  useReportIndexSyncQuery,
  useSiteReportQuery,
} = reportsApi;
