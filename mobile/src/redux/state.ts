/** The app's own state, apart from the server data that RTK Query holds. */
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { connectionSlice } from "./connection.slice";
import { librarySlice } from "./library.slice";
import { outboxSlice } from "./outbox.slice";
import { receiptsSlice } from "./receipts.slice";
import { sessionSlice } from "./session.slice";
import { settingsSlice } from "./settings.slice";
import { valuesSlice } from "./values.slice";

export const storedReducers = {
  outbox: outboxSlice.reducer,
  receipts: receiptsSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  values: valuesSlice.reducer,
};
export const passingReducers = {
  connection: connectionSlice.reducer,
  library: librarySlice.reducer,
};

type Reducers = typeof storedReducers & typeof passingReducers;
export type AppState = { [Name in keyof Reducers]: ReturnType<Reducers[Name]> };

export interface Persistence {
  /** Resolves once every change so far is on disk, or the user has been told that it is full. */
  flush(): Promise<unknown>;
}

// RTK Query's thunks want their own slice in the state, which would make this file circular.
export type AppDispatch = ThunkDispatch<never, Persistence, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, AppState, Persistence, UnknownAction>;
export type AppStore = Pick<Store<AppState>, "getState" | "dispatch">;
