/** The latest position in each lesson is kept on the phone until the server has taken it. */
import type { ProgressInput } from "@hotel-invest/common/academy";
import type { Action } from "@reduxjs/toolkit";
import type { SagaIterator } from "redux-saga";
import { call, put, putResolve, select } from "redux-saga/effects";
import { storeValue } from "@/redux/hooks";
import { drain } from "@/redux/queue.saga";
import { selectOwnerId } from "@/redux/session.slice";
import type { AppState, AppThunk } from "@/redux/state";
import { selectValue, valueStored } from "@/redux/values.slice";
import { isWithdrawn, type ApiFailure } from "@/services/failure";
import { academyApi } from "./academy.api";

const KEY = "unsent-progress";

const selectUnsent = (state: AppState): ProgressInput[] =>
  (selectValue(state, selectOwnerId(state), KEY) as ProgressInput[] | undefined) ?? [];

export const keepProgress =
  (ownerId: string, progress: ProgressInput): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const others = selectUnsent(getState()).filter(
      ({ lessonId }) => lessonId !== progress.lessonId,
    );
    return dispatch(storeValue(ownerId, KEY, [...others, progress]));
  };

function* attempt(progress: ProgressInput): SagaIterator<boolean> {
  const saving: unknown = academyApi.endpoints.saveProgress.initiate(progress, { track: false });
  const { error }: { error?: ApiFailure } = yield putResolve(saving as Action);
  if (error && !isWithdrawn(error)) return false;
  const state: AppState = yield select();
  // A position that was kept while this one was being sent stays.
  const value = selectUnsent(state).filter((unsent) => unsent !== progress);
  yield put(valueStored({ ownerId: selectOwnerId(state), key: KEY, value }));
  return true;
}

export function* progressSaga(): SagaIterator {
  yield call(drain<ProgressInput>, {
    selectNext: (state: AppState) => selectUnsent(state)[0],
    attempt,
    added: [valueStored.type],
  });
}
