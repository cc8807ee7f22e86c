/** Release 1 kept unsent report edits and lesson positions among its values. They move to the outbox. */
import type { ProgressInput } from "@hotel-invest/common/academy";
import type { ReportChanges, ReportSummary } from "@hotel-invest/common/report";
import { readDocument } from "@/services/files";
import { progressJob, reportEditJob } from "./autosave-jobs";
import { jobQueued, type Job } from "./outbox.slice";
import type { AppStore, Persistence } from "./state";
import { valueStored } from "./values.slice";

type ToJobs = (ownerId: string, value: unknown) => Job[] | Promise<Job[]>;

const JOBS_BY_KEY: Partial<Record<string, ToJobs>> = {
  async "report-edits"(ownerId, edits) {
    const { upgradeRelease1Edit } = await import("@hotel-invest/common/report");
    const reading = readDocument({ ownerId, collection: "report-index" }, "all");
    const index = (await reading.catch(() => undefined)) as
      { content: ReportSummary[] } | undefined;
    return Object.entries(edits as Record<string, ReportChanges>).map(([id, edit]) => {
      const plan = index?.content.find((report) => report.id === id)?.plan ?? null;
      return reportEditJob(id, upgradeRelease1Edit(edit, plan));
    });
  },
  "unsent-progress": (ownerId, positions) =>
    (positions as ProgressInput[]).map((position) => progressJob(ownerId, position)),
};

export async function upgradeStorage(store: AppStore, { flush }: Persistence): Promise<void> {
  for (const { ownerId, key, value } of store.getState().values.all) {
    const jobs = await JOBS_BY_KEY[key]?.(ownerId, value);
    if (!jobs) continue;
    for (const job of jobs) store.dispatch(jobQueued({ ...job, ownerId, images: [] }));
    // The jobs must be on disk before the value goes.
    await flush();
    store.dispatch(valueStored({ ownerId, key, value: undefined }));
    await flush();
  }
}
