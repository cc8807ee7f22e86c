/** Where the app starts in a browser. A phone starts at index.ts. */
import "@/services/zod-setup";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { loadReportFiles } from "@/services/late-code";
import { loadAllScreens, screens } from "./screens";
import { keepInstalled } from "./service-worker";

const AFTER_START_MS = 1500;

registerRootComponent(() => <ExpoRoot context={screens} />);

// The rest comes once Home is up, so that it is there when the connection is not.
setTimeout(() => {
  void Promise.allSettled([loadAllScreens().then(loadReportFiles), keepInstalled()]);
}, AFTER_START_MS);
