/** Where the app starts in a browser. A phone starts at index.ts. */
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { loadReportFiles, STARTED } from "@/services/late-code";
import { ROUTES } from "@/services/routes";
import { loadAllScreens, screens } from "./screens";
import { keepInstalled } from "./service-worker";

/** The export code and the offline copy are needed last, so they leave the first taps alone. */
const PAUSE_MS = 2000;

// A link to another screen fetches its code while the frame is being drawn.
if (location.pathname !== ROUTES.home) loadAllScreens().catch(() => undefined);

registerRootComponent(() => <ExpoRoot context={screens} />);

/** Unasked, so that it is there when the connection is not. */
async function loadTheRest(): Promise<void> {
  await loadAllScreens();
  setTimeout(() => Promise.allSettled([loadReportFiles(), keepInstalled()]), PAUSE_MS);
}

addEventListener(STARTED, () => loadTheRest().catch(() => undefined), { once: true });
