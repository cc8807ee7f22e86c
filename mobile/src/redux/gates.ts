import { useCallback, useEffect } from "react";
import { useStore } from "react-redux";
import { gateClosed, gateOpened, openSignIn, type Gate } from "@/services/navigation";
import { selectSignedIn } from "./session.slice";
import type { AppState } from "./state";

/** For the Sign-in and Membership screens, so that neither opens twice. */
export function useGate(gate: Gate): void {
  const store = useStore<AppState>();
  useEffect(() => {
    gateOpened(gate);
    return () => gateClosed(gate, selectSignedIn(store.getState()));
  }, [gate, store]);
}

/** `requireSignIn(then)` runs `then` now, or once the user has signed in and is back. */
export function useRequireSignIn(): (then: () => void) => void {
  const store = useStore<AppState>();
  return useCallback(
    (then) => (selectSignedIn(store.getState()) ? then() : openSignIn(then)),
    [store],
  );
}
