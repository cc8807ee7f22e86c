/** Where the app starts in a browser. A phone starts at index.ts. */
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { loadReportFiles, STARTED } from "@/services/late-code";
import { loadAllScreens, screens } from "./screens";
import { keepInstalled } from "./service-worker";

registerRootComponent(() => <ExpoRoot context={screens} />);

// The rest comes once Home is up, so that it is there when the connection is not.
addEventListener(
  STARTED,
  () => {
    void Promise.allSettled([loadAllScreens().then(loadReportFiles), keepInstalled()]);
  },
  { once: true },
);
