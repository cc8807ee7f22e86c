/** Where the app starts in a browser. A phone starts at index.ts. */
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { startForHome } from "@/features/frame/app-store";
import { loadReportFiles, STARTED } from "@/services/late-code";
import { ROUTES } from "@/services/routes";
import { loadAllScreens, loadScreenAt, screens } from "./screens";
import { keepInstalled } from "./service-worker";

/** The export code and the offline copy are needed last, so they leave the first taps alone. */
const PAUSE_MS = 2000;

if (location.pathname === ROUTES.home) startForHome();

// React holds back a screen that arrives late for 300 ms, so a link waits for its code first.
void loadScreenAt(location.pathname)
  .catch(() => undefined)
  .then(() => registerRootComponent(() => <ExpoRoot context={screens} />));

/** Unasked, so that it is there when the connection is not. */
async function loadTheRest(): Promise<void> {
  await loadAllScreens();
  setTimeout(() => Promise.allSettled([loadReportFiles(), keepInstalled()]), PAUSE_MS);
}

addEventListener(STARTED, () => loadTheRest().catch(() => undefined), { once: true });
