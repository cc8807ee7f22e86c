import { useMemo } from "react";
import { selectOnline } from "@/redux/connection.slice";
import { useAppDispatch, useAppSelector } from "@/redux/hooks";
import {
  imageFolder,
  jobQueued,
  jobRemoved,
  jobRetried,
  type Job,
  type KeptImage,
  type QueuedJob,
} from "@/redux/outbox.slice";
import { selectOwnerId, selectSignedIn } from "@/redux/session.slice";
import { selectLanguage } from "@/redux/settings.slice";
import type { AppThunk } from "@/redux/state";
import { localFailure } from "@/services/failure";
import { keepCopy, removeDocument } from "@/services/files";
import { newId } from "@/services/ids";
import { outcomeKey, outcomes, selectOwnJobs, type Outcome } from "./outbox.saga";

// At three bytes a character at worst, the stored queue stays under 1 MB.
const MOST_CHARACTERS = 300_000;
const FULL = {
  en: "Too much is waiting to be sent. Go online, or discard something, and try again.",
  zh: "待发送的内容过多，请联网或删除部分内容后重试。",
};

const PHOTO_NOT_KEPT = {
  en: "A photo could not be stored. Free some space on this device, or choose it again.",
  zh: "照片保存失败，请清理设备存储空间或重新选择。",
};

/** For a job that was discarded or replaced: nobody waits for it, and its copies go unless still needed. */
async function release(job: QueuedJob, needed: KeptImage[] = []): Promise<void> {
  outcomes.settle(outcomeKey(job), { status: "queued" });
  const spare = job.images.filter((image) => !needed.includes(image));
  await Promise.all(spare.map(({ copy }) => removeDocument(imageFolder(job.ownerId), copy)));
}

const discardJob =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const job = selectOwnJobs(getState()).find((queued) => queued.id === id);
    if (!job) return;
    dispatch(jobRemoved(id));
    await release(job);
  };

/** Resolves once the job is on disk. */
export const queueJob =
  ({
    images: uris = [],
    ...job
  }: Job): AppThunk<Promise<{ outcome: Outcome | Promise<Outcome> }>> =>
  async (dispatch, getState, { flush }) => {
    const ownerId = selectOwnerId(getState());
    const others = getState().outbox.jobs.filter(({ id }) => id !== job.id);
    if (!job.autosave && JSON.stringify([others, job]).length > MOST_CHARACTERS) {
      throw localFailure("outbox_full", FULL[selectLanguage(getState())]);
    }
    const earlier = selectOwnJobs(getState()).find(({ id }) => id === job.id);
    const kept = earlier?.images ?? [];
    const images = [];
    for (const uri of new Set(uris)) {
      const image = kept.find((known) => known.uri === uri) ?? { uri, copy: newId() };
      if (!kept.includes(image)) {
        await keepCopy(imageFolder(ownerId), image.copy, uri).catch(() => {
          throw localFailure("photo_not_kept", PHOTO_NOT_KEPT[selectLanguage(getState())]);
        });
      }
      images.push(image);
    }
    const canSend = selectOnline(getState()) && selectSignedIn(getState());
    const queued = jobQueued({ ...job, ownerId, images });
    const outcome = canSend
      ? outcomes.wait(outcomeKey(queued.payload))
      : ({ status: "queued" } as const);
    dispatch(queued);
    await flush();
    if (earlier) await release(earlier, images);
    return { outcome };
  };

export const sendJob =
  (job: Job): AppThunk<Promise<Outcome>> =>
  async (dispatch) =>
    (await dispatch(queueJob(job))).outcome;

interface Outbox<Data> {
  /** The user's unsent jobs of this kind, oldest first. A refused one has a `failure`. */
  jobs: QueuedJob<Data>[];
  /**
   * Stores the job, replacing one with the same id, and resolves when it is sent, refused, or left
   * to wait for the network. It rejects only if the queue, or the disk for its images, is full.
   */
  send<Reply>(job: Omit<Job<Data>, "kind">): Promise<Outcome<Reply>>;
  retry(id: string): void;
  discard(id: string): Promise<void>;
}

export function useOutbox<Data>(kind: string): Outbox<Data> {
  const dispatch = useAppDispatch();
  const all = useAppSelector(selectOwnJobs);
  return useMemo(
    () => ({
      jobs: all.filter((job) => job.kind === kind) as QueuedJob<Data>[],
      send: <Reply>(job: Omit<Job<Data>, "kind">) =>
        dispatch(sendJob({ ...job, kind })) as Promise<Outcome<Reply>>,
      retry: (id) => void dispatch(jobRetried(id)),
      discard: (id) => dispatch(discardJob(id)),
    }),
    [all, dispatch, kind],
  );
}
