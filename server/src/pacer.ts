import { setImmediate as yieldToEventLoop } from "node:timers/promises";

// A request waits out one of these for each of its queries.
const TURN_MS = 2;

/** Long work awaits the result often, and so lets other requests through. */
export function pacer(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < TURN_MS) return;
    await yieldToEventLoop();
    since = performance.now();
  };
}
