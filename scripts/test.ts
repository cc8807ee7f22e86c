/** `npm test [-- SUITE…]`: every suite that this machine can run, then what it left out and why. */
import { findChromium } from "../e2e/support/chromium.ts";
import { run } from "./run.ts";
import { bundleServer } from "./server-bundle.ts";
import { buildWebIfStale } from "./web-builds.ts";

interface Suite {
  run(): Promise<unknown>;
  /** Set if it can't run here: how to get what it needs. */
  needs?: string | false;
}

// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";

const SUITES: Record<string, Suite> = {
  server: { run: () => run("vitest run --project common --project embedded") },
  postgres: {
    run: () => run("vitest run --project postgres"),
    needs:
      !process.env.TEST_DATABASE_URL &&
      "Install PostgreSQL 15 or later, and set TEST_DATABASE_URL to a role that may create databases.",
  },
  app: { run: () => run("jest", { folder: "mobile" }) },
  browser: {
    run: () => buildWebIfStale().then(() => run("playwright test -c e2e")),
    needs: !findChromium() && "Install Chromium and a CJK font, or set CHROMIUM_PATH.",
  },
  bundles: {
    run: () =>
      run(
        `expo export --platform ios --platform android --output-dir .expo/native --no-minify ${BYTECODE}`,
        {
          folder: "mobile",
          quiet: true,
        },
      ),
  },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in SUITES));
if (unknown)
  throw new Error(`No suite is called ${unknown}. There are: ${Object.keys(SUITES).join(", ")}.`);

await bundleServer();
const outcomes: string[] = [];
for (const [name, suite] of Object.entries(SUITES)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  if (suite.needs) {
    outcomes.push(`${name}: left out. ${suite.needs}`);
    // CI provides everything, so a suite that is left out there is a broken setup.
    if (process.env.REQUIRE_ALL_SUITES) process.exitCode = 1;
    continue;
  }
  const start = Date.now();
  const verdict = await suite.run().then(
    () => "passed",
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
      return "FAILED";
    },
  );
  outcomes.push(`${name}: ${verdict} in ${Math.round((Date.now() - start) / 1000)} s`);
}
if (!process.env.REAL_DATA_DIR) {
  outcomes.push("Checks on real files: left out. Set REAL_DATA_DIR to a folder of them.");
}
console.log(`\n${outcomes.join("\n")}`);
