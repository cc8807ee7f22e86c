/** Writes that wait for the network, in the order that they were made. */
import type { ApiCall } from "@hotel-invest/common";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ApiFailure } from "@/services/failure";
import type { Folder } from "@/services/files";
import { newId } from "@/services/ids";
import { signedOut } from "./session.slice";

export interface Job<Data = unknown> {
  /**
   * A later job with the same id replaces this one. A POST sends it as its Idempotency-Key, so each
   * new thing needs a new id.
   */
  id: string;
  /** Whose list shows it, such as "listing". */
  kind: string;
  request: ApiCall<"POST" | "PUT" | "PATCH" | "DELETE"> & { data: Data };
  /** Local images. Each is uploaded first, and its URL takes the place of its URI in `data`. */
  images?: string[];
  /** Cache tags to invalidate once it is sent. */
  invalidates?: (string | { type: string; id: string })[];
  /**
   * For what is saved as the user works, with no button. It waits for typing to pause, is dropped if
   * its subject is gone or barred, and after any other refusal is tried again by itself.
   */
  autosave?: boolean;
}

export interface KeptImage {
  uri: string;
  /** Names the outbox's own copy, since the picker's may not outlast a restart. */
  copy: string;
}

export interface QueuedJob<Data = unknown> extends Omit<Job<Data>, "images"> {
  ownerId: string;
  queuedAt: string;
  /** Tells it from the job that replaced it while it was being sent. Release 1's jobs have none. */
  version?: string;
  /** Those not uploaded yet. */
  images: KeptImage[];
  /** Why the server refused it. It then stays until it is retried or discarded. */
  failure?: ApiFailure;
}

export const imageFolder = (ownerId: string): Folder => ({ ownerId, collection: "outbox-images" });

const isSame = (a: QueuedJob, b: QueuedJob): boolean => a.id === b.id && a.version === b.version;

function withReplaced(data: unknown, uri: string, url: string): unknown {
  return JSON.parse(JSON.stringify(data), (_, value) => (value === uri ? url : value));
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { jobs: [] as QueuedJob[] },
  reducers: {
    jobQueued: {
      prepare: (job: Omit<QueuedJob, "queuedAt" | "version">) => ({
        payload: { ...job, queuedAt: new Date().toISOString(), version: newId() },
      }),
      reducer(state, { payload }: PayloadAction<QueuedJob>) {
        state.jobs = [...state.jobs.filter(({ id }) => id !== payload.id), payload];
      },
    },
    imageUploaded(state, { payload }: PayloadAction<{ id: string; uri: string; url: string }>) {
      const job = state.jobs.find(({ id }) => id === payload.id);
      if (!job) return;
      job.request.data = withReplaced(job.request.data, payload.uri, payload.url);
      job.images = job.images.filter(({ uri }) => uri !== payload.uri);
    },
    /** There is no reply if the subject of an autosave was gone. */
    jobFinished(state, { payload }: PayloadAction<{ job: QueuedJob; reply?: unknown }>) {
      state.jobs = state.jobs.filter((job) => !isSame(job, payload.job));
    },
    jobRefused(state, { payload }: PayloadAction<{ job: QueuedJob; failure: ApiFailure }>) {
      const job = state.jobs.find((queued) => isSame(queued, payload.job));
      if (job) job.failure = payload.failure;
    },
    jobRetried(state, { payload }: PayloadAction<string>) {
      delete state.jobs.find(({ id }) => id === payload)?.failure;
    },
    jobRemoved(state, { payload }: PayloadAction<string>) {
      state.jobs = state.jobs.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => {
      state.jobs = state.jobs.filter(({ ownerId }) => ownerId !== payload.ownerId);
    }),
});

export const { imageUploaded, jobFinished, jobQueued, jobRefused, jobRemoved, jobRetried } =
  outboxSlice.actions;
