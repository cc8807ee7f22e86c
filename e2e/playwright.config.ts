import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/chromium.ts";

const EVERY_SCREEN = "every-screen.spec.ts";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "test-results",
  // Each worker runs a server and a browser of its own, which take about 1 GB together.
  workers: Math.min(3, availableParallelism()),
  projects: [
    // The longest tests start first, and are shared out one by one.
    { name: "screens", testMatch: EVERY_SCREEN, fullyParallel: true },
    { name: "flows", testIgnore: EVERY_SCREEN },
  ],
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // No other host can be reached. Intercepting requests instead would turn the cache off.
      args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost"],
    },
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
