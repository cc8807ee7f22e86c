/** Sign-in and Membership open over whichever screen asked, once, and return to it. */
import { router, type Href } from "expo-router";
import { useCallback, useEffect } from "react";
import { useStore } from "react-redux";
import { selectSignedIn } from "@/redux/session.slice";
import type { AppState } from "@/redux/state";
import { ROUTES } from "./routes";

type Gate = "/sign-in" | "/membership";

const openGates = new Set<Gate>();
let afterSignIn: (() => void) | undefined;

function open(pathname: Gate, params = {}): void {
  if (openGates.has(pathname)) return;
  openGates.add(pathname);
  router.push({ pathname, params });
}

export function openSignIn(then?: () => void): void {
  afterSignIn = then ?? afterSignIn;
  open("/sign-in");
}

/** With a district's code, Membership offers to unlock that district. */
export const openMembership = (district?: string): void =>
  open("/membership", district ? { district } : {});

/** After a deep link there is no screen to go back to, so this goes up from `/a/ID/b`, or else Home. */
export function goBackFrom(path: string): void {
  const parent = /^(\/[^/]+\/[^/]+)\/./.exec(path)?.[1] as Href | undefined;
  if (router.canGoBack()) router.back();
  else router.replace(parent ?? ROUTES.home);
}

export const goBack = (): void => goBackFrom("/");

/** For the two gate screens. Closing Sign-in with a session resumes what was asked for. */
export function useGate(gate: Gate): void {
  const store = useStore<AppState>();
  useEffect(() => {
    openGates.add(gate);
    return () => {
      openGates.delete(gate);
      if (gate !== "/sign-in") return;
      const resume = afterSignIn;
      afterSignIn = undefined;
      if (selectSignedIn(store.getState())) resume?.();
    };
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
