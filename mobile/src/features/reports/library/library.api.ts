/** Screens read reports from the phone, so that they never wait for a network that isn't there. */
import type { ReportSummary } from "@hotel-invest/common/report";
import type { BaseQueryApi } from "@reduxjs/toolkit/query";
import { api } from "@/redux/api";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppState } from "@/redux/state";
import { openShelf, type Library, type Shelf } from "./shelf";

const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    reportLibrary: build.query<Library, string>({
      queryFn: async (_ownerId, { getState }) => ({ data: await openShelf(getState).library() }),
    }),
  }),
});
export const { useReportLibraryQuery } = libraryApi;

let lastTask: Promise<unknown> = Promise.resolve();

/** One at a time, so that a list fetched before a rename can't be stored after it. */
export function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(() => task());
  lastTask = result.catch(() => undefined);
  return result;
}

type Revision = (reports: ReportSummary[]) => ReportSummary[];

export interface LibraryWriter {
  shelf: Shelf;
  /** Changes the index, drops the copies that it no longer wants, and tells the screens. */
  revise(change?: Revision): Promise<void>;
}

/** Bound to the user of the moment: if another has signed in by then, nothing is written or shown. */
export function openLibrary({
  dispatch,
  getState,
}: Pick<BaseQueryApi, "dispatch" | "getState">): LibraryWriter {
  const currentOwner = (): string => selectOwnerId(getState() as AppState);
  const [ownerId, shelf] = [currentOwner(), openShelf(getState)];

  async function revise(change: Revision = (same) => same): Promise<void> {
    // What is on screen comes first: on a full disk, the stored index lags behind it.
    const shown = libraryApi.endpoints.reportLibrary.select(ownerId)(getState() as never).data;
    const onDisk = await shelf.library();
    const before = { ...onDisk, reports: shown?.reports ?? onDisk.reports };
    const reports = change(before.reports);
    if (reports !== before.reports) await shelf.putIndex(reports);

    // A copy that the index has never listed is a new report, about to be listed.
    const listed = new Set([...before.reports, ...reports].map(({ id }) => id));
    const wanted = new Set(reports.filter(({ saved }) => saved).map(({ id }) => id));
    const unwanted = before.storedIds.filter((id) => listed.has(id) && !wanted.has(id));
    await Promise.all(unwanted.map(shelf.removeReport));

    if (currentOwner() !== ownerId) return;
    const value = { reports, storedIds: before.storedIds.filter((id) => !unwanted.includes(id)) };
    dispatch(
      libraryApi.util.upsertQueryEntries([{ endpointName: "reportLibrary", arg: ownerId, value }]),
    );
  }
  return { shelf, revise };
}

export const withReport =
  (summary: ReportSummary): Revision =>
  (reports) =>
    [summary, ...reports.filter(({ id }) => id !== summary.id)].sort(
      (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
    );
