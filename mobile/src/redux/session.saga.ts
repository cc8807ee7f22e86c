/** Keeps server data in step with who is asking, and in which language. */
import type { Action } from "@reduxjs/toolkit";
import type { SagaIterator } from "redux-saga";
import { call, put, select, take, takeEvery } from "redux-saga/effects";
import { eraseFiles } from "@/services/files";
import { offlineCache } from "@/services/offline-cache";
import { api, refetchAll } from "./api";
import { sliceAdopted } from "./persistence";
import { GUEST, selectOwnerId, signedIn, signedOut } from "./session.slice";
import { settingsChanged } from "./settings.slice";

function* wipe({ payload }: ReturnType<typeof signedOut>): SagaIterator {
  yield call(offlineCache.clear);
  yield call(eraseFiles, payload.ownerId);
}

function* translate({ payload }: ReturnType<typeof settingsChanged>): SagaIterator {
  if (payload.language) yield put(refetchAll());
}

const isOtherTabsSession = (action: Action): boolean =>
  sliceAdopted.match(action) && action.payload === "session";

export function* sessionSaga(): SagaIterator {
  yield takeEvery(signedOut.match, wipe);
  yield takeEvery(settingsChanged.match, translate);
  for (;;) {
    const before: string = yield select(selectOwnerId);
    yield take([signedIn.match, signedOut.match, isOtherTabsSession]);
    const after: string = yield select(selectOwnerId);
    // Refetching leaves the asking screen as it was. Only another person's data must go at once.
    yield put(before === GUEST || before === after ? refetchAll() : api.util.resetApiState());
  }
}
