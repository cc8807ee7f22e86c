import { configureStore, type Store } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";
import createSagaMiddleware, { type Saga } from "redux-saga";
import { watchConnection } from "@/services/connection";
import { api, refetchAll } from "./api";
import { connectionChanged, selectOnline } from "./connection.slice";
import { followForeground } from "./foreground";
import { connectHttp } from "./http-session";
import { persistSlices } from "./persistence";
import { sessionSaga } from "./session.saga";
import { passingReducers, type AppState, type Persistence } from "./state";
import { upgradeStorage } from "./upgrade-storage";

export interface RunningStore {
  store: Store<AppState>;
  stop(): void;
}

function followConnection(store: Store<AppState>): () => void {
  return watchConnection((online) => {
    if (online === selectOnline(store.getState())) return;
    store.dispatch(connectionChanged(online));
    if (online) store.dispatch(refetchAll());
  });
}

/** Resolves once what was stored has been read back and the sagas run. */
export async function startStore(featureSagas: Saga[]): Promise<RunningStore> {
  const persistence: Persistence = { flush: async () => undefined };
  const slices = persistSlices();
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: { ...slices.reducers, ...passingReducers, [api.reducerPath]: api.reducer },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: persistence },
        // Both checks walk the whole state on each action, and reports are large.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, sagas),
    enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
  });
  await new Promise<void>((rehydrated) => {
    persistence.flush = persistStore(store, null, rehydrated).flush;
  });
  await upgradeStorage(store, persistence);
  const stoppers = [
    connectHttp(store),
    followConnection(store),
    followForeground(store),
    slices.followOtherTabs(store, persistence),
    ...[sessionSaga, ...featureSagas].map((saga) => sagas.run(saga).cancel),
    // Clears the timers that would later drop unused data.
    () => store.dispatch(api.util.resetApiState()),
  ];
  return { store, stop: () => stoppers.forEach((stop) => stop()) };
}
