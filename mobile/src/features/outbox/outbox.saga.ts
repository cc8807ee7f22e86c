import { createSelector, type Action } from "@reduxjs/toolkit";
import type { SagaIterator } from "redux-saga";
import { call, put, putResolve, select, takeEvery } from "redux-saga/effects";
import { api } from "@/redux/api";
import { connectionChanged } from "@/redux/connection.slice";
import {
  imageUploaded,
  jobQueued,
  jobRefused,
  jobRemoved,
  jobRetried,
  type KeptImage,
  type QueuedJob,
} from "@/redux/outbox.slice";
import { sliceAdopted } from "@/redux/persistence";
import { createWaiters, drain } from "@/redux/queue.saga";
import { selectOwnerId } from "@/redux/session.slice";
import { selectLanguage } from "@/redux/settings.slice";
import type { AppState, AppThunk } from "@/redux/state";
import { failureOf, isUnanswered, type ApiFailure } from "@/services/failure";
import { readCopy, removeDocument, type Shelf } from "@/services/files";
import { http } from "@/services/http";
import { uploadBytes } from "@/services/upload";

export type Outcome<Reply = unknown> =
  | { status: "sent"; reply: Reply }
  | { status: "queued" }
  | { status: "failed"; failure: ApiFailure };

export const outcomes = createWaiters<Outcome>();
export const imageShelf = (ownerId: string): Shelf => ({ ownerId, collection: "outbox-images" });

export const selectOwnJobs = createSelector(
  [(state: AppState) => state.outbox.jobs, selectOwnerId],
  (jobs, owner) => jobs.filter(({ ownerId }) => ownerId === owner),
);

const flushed: AppThunk<Promise<unknown>> = (_dispatch, _getState, { flush }) => flush();

function* upload({ id, ownerId }: QueuedJob, { uri, copy }: KeptImage): SagaIterator {
  const bytes: ArrayBuffer = yield call(readCopy, imageShelf(ownerId), copy);
  if ((yield select(selectOwnerId)) !== ownerId) return;
  const url: string = yield call(uploadBytes, bytes);
  yield put(imageUploaded({ id, uri, url }));
  // The stored job must stop needing the copy before the copy goes.
  yield putResolve(flushed as unknown as Action);
  yield call(removeDocument, imageShelf(ownerId), copy);
}

function* deliver({ id, request, invalidates = [] }: QueuedJob): SagaIterator {
  const { data: reply } = yield call(() => http.request(request));
  // Features add their tags to the api, whose own type knows nothing of them.
  yield put(api.util.invalidateTags(invalidates as never));
  yield put(jobRemoved(id));
  outcomes.settle(id, { status: "sent", reply });
}

/** One step at a time, so that the stored job never repeats an upload that is done. */
function* advance(job: QueuedJob): SagaIterator<boolean> {
  try {
    yield job.images.length > 0 ? call(upload, job, job.images[0]) : call(deliver, job);
  } catch (error) {
    const failure = failureOf(error, yield select(selectLanguage));
    if (failure.status === 401 || isUnanswered(failure)) {
      outcomes.settleAll({ status: "queued" });
      return false;
    }
    // Another tab may have taken this step meanwhile, and used up the image.
    const jobs: QueuedJob[] = yield select(selectOwnJobs);
    if (jobs.some(({ id, images }) => id === job.id && images.length < job.images.length))
      return true;
    yield put(jobRefused({ id: job.id, failure }));
    outcomes.settle(job.id, { status: "failed", failure });
  }
  return true;
}

export function* outboxSaga(): SagaIterator {
  yield takeEvery(connectionChanged.match, ({ payload: online }) => {
    if (!online) outcomes.settleAll({ status: "queued" });
  });
  // Another tab may be the one to send a job, and its answer then never comes here.
  yield takeEvery(sliceAdopted.match, ({ payload: slice }) => {
    if (slice === "outbox") outcomes.settleAll({ status: "queued" });
  });
  yield call(drain<QueuedJob>, {
    selectNext: (state) => selectOwnJobs(state).find(({ failure }) => !failure),
    attempt: advance,
    added: [jobQueued.type, jobRetried.type],
  });
}
