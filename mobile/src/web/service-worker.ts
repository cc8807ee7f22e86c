/** Keeps a copy of the app in the browser, so that it opens offline, and keeps that copy current. */
import { ROUTES } from "@/services/routes";

export async function keepInstalled(): Promise<void> {
  // Browsers also allow it on localhost, where it would hide each new build behind the last one.
  if (location.protocol !== "https:") return;
  const { serviceWorker } = navigator;
  let current = serviceWorker.controller;
  let outdated = false;
  serviceWorker.addEventListener("controllerchange", () => {
    outdated = current !== null;
    current = serviceWorker.controller;
  });
  const registration = await serviceWorker.register("/sw.js");
  // An installed app can stay open for weeks, so it looks for a release whenever it comes back.
  document.addEventListener("visibilitychange", () => {
    if (!document.hidden) registration.update().catch(() => undefined);
    // On Home and out of sight, a reload loses nothing that was typed.
    else if (outdated && location.pathname === ROUTES.home) location.reload();
  });
}
