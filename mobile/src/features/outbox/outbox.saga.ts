import { createSelector, type Action } from "@reduxjs/toolkit";
import type { SagaIterator } from "redux-saga";
import { call, delay, fork, put, putResolve, select, take, takeEvery } from "redux-saga/effects";
import { api } from "@/redux/api";
import { connectionChanged } from "@/redux/connection.slice";
import {
  imageFolder,
  imageUploaded,
  jobFinished,
  jobQueued,
  jobRefused,
  jobRetried,
  type KeptImage,
  type QueuedJob,
} from "@/redux/outbox.slice";
import { sliceAdopted } from "@/redux/persistence";
import { createWaiters, drain } from "@/redux/queue.saga";
import { selectOwnerId, signedIn } from "@/redux/session.slice";
import { selectLanguage } from "@/redux/settings.slice";
import type { AppState, AppThunk } from "@/redux/state";
import { failureOf, isUnanswered, isWithdrawn, type ApiFailure } from "@/services/failure";
import { readCopy, removeDocument } from "@/services/files";
import { http } from "@/services/http";
import { uploadBytes } from "@/services/upload";

export type Outcome<Reply = unknown> =
  | { status: "sent"; reply: Reply }
  | { status: "queued" }
  | { status: "failed"; failure: ApiFailure };

export const outcomes = createWaiters<Outcome>();
export const outcomeKey = ({ id, version }: QueuedJob): string => version ?? id;

/** Long enough that a number being typed is sent once. */
const TYPING_PAUSE_MS = 800;

export const selectOwnJobs = createSelector(
  [(state: AppState) => state.outbox.jobs, selectOwnerId],
  (jobs, owner) => jobs.filter(({ ownerId }) => ownerId === owner),
);

const flushed: AppThunk<Promise<unknown>> = (_dispatch, _getState, { flush }) => flush();

function* upload({ id, ownerId }: QueuedJob, { uri, copy }: KeptImage): SagaIterator {
  const bytes: ArrayBuffer = yield call(readCopy, imageFolder(ownerId), copy);
  if ((yield select(selectOwnerId)) !== ownerId) return;
  const url: string = yield call(uploadBytes, bytes);
  yield put(imageUploaded({ id, uri, url }));
  // The stored job must stop needing the copy before the copy goes.
  yield putResolve(flushed as unknown as Action);
  yield call(removeDocument, imageFolder(ownerId), copy);
}

function* deliver(job: QueuedJob): SagaIterator {
  const { id, request, autosave, invalidates = [] } = job;
  if (autosave) {
    yield delay(Math.min(TYPING_PAUSE_MS, Date.parse(job.queuedAt) + TYPING_PAUSE_MS - Date.now()));
    const jobs: QueuedJob[] = yield select(selectOwnJobs);
    if (!jobs.includes(job)) return;
  }
  const headers = request.method === "POST" ? { "Idempotency-Key": id } : {};
  const { data: reply } = yield call(() =>
    http.request({ ...request, headers, paywall: !autosave }),
  );
  // Features add their tags to the api, whose own type knows nothing of them.
  yield put(api.util.invalidateTags(invalidates as never));
  yield put(jobFinished({ job, reply }));
  outcomes.settle(outcomeKey(job), { status: "sent", reply });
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
    // A 404 that is not the API's own, such as a proxy's, says nothing of the subject.
    const isPointless = job.autosave && isWithdrawn(failure) && failure.code !== "unexpected";
    yield put(isPointless ? jobFinished({ job }) : jobRefused({ job, failure }));
    outcomes.settle(outcomeKey(job), { status: "failed", failure });
  }
  return true;
}

function* retryAutosaves(): SagaIterator {
  for (;;) {
    const jobs: QueuedJob[] = yield select(selectOwnJobs);
    for (const { id, autosave, failure } of jobs)
      if (autosave && failure) yield put(jobRetried(id));
    yield take([connectionChanged.type, signedIn.type, api.internalActions.onFocus.type]);
  }
}

export function* outboxSaga(): SagaIterator {
  yield fork(retryAutosaves);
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
