import { AppState as PhoneState } from "react-native";
import { api } from "./api";
import type { AppStore } from "./state";

/** Tells RTK Query when the app is in front. Returns the function that stops it. */
export function followForeground(store: AppStore): () => void {
  const { onFocus, onFocusLost } = api.internalActions;
  const watcher = PhoneState.addEventListener("change", (state) => {
    store.dispatch(state === "active" ? onFocus() : onFocusLost());
  });
  return () => watcher?.remove();
}

/** Query options that poll in the foreground only, and catch up on returning to it. */
export const foregroundPolling = (
  seconds: number,
): { pollingInterval: number; skipPollingIfUnfocused: true; refetchOnFocus: true } => ({
  pollingInterval: seconds * 1000,
  skipPollingIfUnfocused: true,
  refetchOnFocus: true,
});
