import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/chromium.ts";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "test-results",
  // Each worker runs a server and a browser of its own.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
