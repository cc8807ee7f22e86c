/** Sign-in and Membership open over whichever screen asked, once, and return to it. */
import { router, type Href } from "expo-router";
import { ROUTES } from "./routes";

export type Gate = "/sign-in" | "/membership";

const openGates = new Set<Gate>();
let afterSignIn: (() => void) | undefined;
let held: Href[] | undefined;

/** A reply can come before there is a screen for a gate to open over. */
export const holdGates = (): void => void (held = []);

export function releaseGates(): void {
  for (const gate of held ?? []) router.push(gate);
  held = undefined;
}

function open(pathname: Gate, params = {}): void {
  if (openGates.has(pathname)) return;
  openGates.add(pathname);
  if (held) held.push({ pathname, params });
  else router.push({ pathname, params });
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

export const gateOpened = (gate: Gate): void => void openGates.add(gate);

/** Closing Sign-in with a session resumes what was asked for. */
export function gateClosed(gate: Gate, isSignedIn: boolean): void {
  openGates.delete(gate);
  if (gate !== "/sign-in") return;
  const resume = afterSignIn;
  afterSignIn = undefined;
  if (isSignedIn) resume?.();
}
