/** Sends edits, and brings saved reports onto the phone, whenever there is a session and a network. */
import type { ReportChanges } from "@hotel-invest/common/report";
import type { Action } from "@reduxjs/toolkit";
import { buffers, type Channel, type SagaIterator } from "redux-saga";
import {
  actionChannel,
  all,
  call,
  delay,
  putResolve,
  race,
  select,
  take,
} from "redux-saga/effects";
import { connectionChanged, selectOnline } from "@/redux/connection.slice";
import { selectSignedIn, signedIn } from "@/redux/session.slice";
import type { AppState } from "@/redux/state";
import type { ApiFailure } from "@/services/failure";
import { reportsApi } from "../reports.api";
import { forgetEdit, isEditAction, selectEdits } from "./edits";

/** Long enough that a number being typed is sent once. */
const PAUSE_MS = 800;
const RETRY_MS = 30_000;

const { sendReportChanges, reportIndexSync, fetchMissingReports } = reportsApi.endpoints;

type Outcome = { error?: ApiFailure };
// redux-saga's types know nothing of thunks.
const run = (thunk: unknown): ReturnType<typeof putResolve> => putResolve(thunk as Action);

const canSync = (state: AppState): boolean => selectSignedIn(state) && selectOnline(state);
const isFreshStart = (action: Action): boolean =>
  signedIn.match(action) || connectionChanged.match(action);

function* sendEdits(): SagaIterator<boolean> {
  const edits: Record<string, ReportChanges> = yield select(selectEdits);
  let allSent = true;
  for (const [id, changes] of Object.entries(edits)) {
    const { error }: Outcome = yield run(
      sendReportChanges.initiate({ id, changes }, { track: false }),
    );
    if (error && error.status !== 404) allSent = false;
    else yield run(forgetEdit(id, changes));
  }
  return allSent;
}

function* syncIndex(): SagaIterator<boolean> {
  const options = { subscribe: false, forceRefetch: true };
  const { error }: Outcome = yield run(reportIndexSync.initiate(undefined, options));
  return !error;
}

function* fetchAhead(): SagaIterator<boolean> {
  yield run(fetchMissingReports.initiate(undefined, { track: false }));
  return true;
}

/** Runs `job` now and after each wake-up, never twice at once, and again later if it fails. */
function* repeat(
  job: () => SagaIterator<boolean>,
  isWakeUp: (action: Action) => boolean,
): SagaIterator {
  const wakeUps: Channel<Action> = yield actionChannel(isWakeUp, buffers.sliding(1));
  for (;;) {
    const done: boolean = (yield select(canSync)) ? yield call(job) : true;
    yield done ? take(wakeUps) : race([take(wakeUps), delay(RETRY_MS)]);
    yield delay(PAUSE_MS);
  }
}

export function* reportsSaga(): SagaIterator {
  yield all([
    call(repeat, sendEdits, (action) => isFreshStart(action) || isEditAction(action)),
    call(repeat, syncIndex, isFreshStart),
    call(
      repeat,
      fetchAhead,
      (action) =>
        reportIndexSync.matchFulfilled(action) || sendReportChanges.matchFulfilled(action),
    ),
  ]);
}
