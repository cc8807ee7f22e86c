/** Writes that wait for the network, in the order that they were made. */
import type { ApiCall } from "@hotel-invest/common";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ApiFailure } from "@/services/failure";
import { signedOut } from "./session.slice";

export interface Job<Data = unknown> {
  /** The request should carry it too, as its client id, so that a replay makes no duplicate. */
  id: string;
  /** Whose list shows it, such as "listing". */
  kind: string;
  request: ApiCall<"POST" | "PUT" | "PATCH"> & { data: Data };
  /** Local images. Each is uploaded first, and its URL takes the place of its URI in `data`. */
  images?: string[];
  /** Cache tags to invalidate once it is sent. */
  invalidates?: (string | { type: string; id: string })[];
}

export interface KeptImage {
  uri: string;
  /** Names the outbox's own copy, since the picker's may not outlast a restart. */
  copy: string;
}

export interface QueuedJob<Data = unknown> extends Omit<Job<Data>, "images"> {
  ownerId: string;
  queuedAt: string;
  /** Those not uploaded yet. */
  images: KeptImage[];
  /** Why the server refused it. It then stays until it is retried or discarded. */
  failure?: ApiFailure;
}

function withReplaced(data: unknown, uri: string, url: string): unknown {
  return JSON.parse(JSON.stringify(data), (_, value) => (value === uri ? url : value));
}

export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { jobs: [] as QueuedJob[] },
  reducers: {
    jobQueued(state, { payload }: PayloadAction<QueuedJob>) {
      state.jobs = [...state.jobs.filter(({ id }) => id !== payload.id), payload];
    },
    imageUploaded(state, { payload }: PayloadAction<{ id: string; uri: string; url: string }>) {
      const job = state.jobs.find(({ id }) => id === payload.id);
      if (!job) return;
      job.request.data = withReplaced(job.request.data, payload.uri, payload.url);
      job.images = job.images.filter(({ uri }) => uri !== payload.uri);
    },
    jobRefused(state, { payload }: PayloadAction<{ id: string; failure: ApiFailure }>) {
      const job = state.jobs.find(({ id }) => id === payload.id);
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

export const { imageUploaded, jobQueued, jobRefused, jobRemoved, jobRetried } = outboxSlice.actions;
