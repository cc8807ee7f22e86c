/** Keeps the stored slices on disk, and in step with the other tabs of a browser. */
import { createAction, type Reducer } from "@reduxjs/toolkit";
import {
  getStoredState,
  KEY_PREFIX,
  persistReducer,
  REHYDRATE,
  type PersistConfig,
} from "redux-persist";
import { watchOtherTabs } from "@/services/other-tabs";
import { sliceStorage, type ListShape } from "./slice-storage";
import { storedReducers, type AppStore, type Persistence } from "./state";

type SliceName = keyof typeof storedReducers;

/** Another tab changed this slice, and this tab's copy has just followed. */
export const sliceAdopted = createAction<SliceName>("persistence/sliceAdopted");

const LISTS: Partial<Record<SliceName, ListShape>> = {
  outbox: { field: "jobs", identity: ["id"] },
  receipts: { field: "held", identity: ["receipt"] },
  values: { field: "all", identity: ["ownerId", "key"] },
};

interface PersistedSlices {
  reducers: typeof storedReducers;
  /** Returns the function that stops it. */
  followOtherTabs(store: AppStore, persistence: Persistence): () => void;
}

/** Each slice has a key of its own, so that no one value grows large. */
export function persistSlices(): PersistedSlices {
  const configs = (Object.keys(storedReducers) as SliceName[]).map(
    (key): PersistConfig<unknown> & { key: SliceName } =>
      // With a timeout, a slow disk would start the slice empty and then overwrite what was stored.
      ({ key, storage: sliceStorage(LISTS[key]), timeout: 0 }),
  );
  const reducers = configs.map((config) => [
    config.key,
    persistReducer(config, storedReducers[config.key] as Reducer),
  ]);
  return {
    reducers: Object.fromEntries(reducers),
    followOtherTabs: ({ dispatch }, { flush }) =>
      watchOtherTabs(async (changedKey) => {
        const config = configs.find(({ key }) => KEY_PREFIX + key === changedKey);
        if (!config) return;
        await flush();
        dispatch({ type: REHYDRATE, key: config.key, payload: await getStoredState(config) });
        dispatch(sliceAdopted(config.key));
      }),
  };
}
