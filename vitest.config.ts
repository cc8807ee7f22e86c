import { defineConfig } from "vitest/config";

const serverTests = "server/src/**/*.test.ts";
// Files share a process, since loading the server takes longer than most of them run.
const shared = { isolate: false, restoreMocks: true, testTimeout: 90_000, hookTimeout: 240_000 };

// Server tests run on both databases. `.pg.test.ts` files need real concurrency, which the
// embedded database hides; `.embedded.test.ts` files need its folder or the sample.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "common",
          isolate: false,
          testTimeout: 60_000,
          include: ["common/src/**/*.test.ts"],
        },
      },
      {
        test: {
          ...shared,
          name: "embedded",
          include: [serverTests],
          exclude: ["**/*.pg.test.ts"],
          env: { TEST_DATABASE_URL: "" },
        },
      },
      {
        test: {
          ...shared,
          name: "postgres",
          include: ["server/src/{db,features,importer,market,http,cli}/**/*.test.ts"],
          exclude: ["**/*.embedded.test.ts"],
        },
      },
    ],
  },
});
