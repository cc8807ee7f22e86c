import { defineConfig } from "vitest/config";

const serverTests = "server/src/**/*.test.ts";
const limits = { testTimeout: 60_000, hookTimeout: 240_000 };

// Server tests run on both databases. `.pg.test.ts` files need real concurrency, which the
// embedded database hides; `.embedded.test.ts` files need its folder or the sample.
export default defineConfig({
  test: {
    projects: [
      { test: { name: "common", include: ["common/src/**/*.test.ts"] } },
      {
        test: {
          ...limits,
          name: "embedded",
          include: [serverTests],
          exclude: ["**/*.pg.test.ts"],
          env: { TEST_DATABASE_URL: "" },
        },
      },
      {
        test: {
          ...limits,
          name: "postgres",
          include: ["server/src/{db,features,importer,market,http,cli}/**/*.test.ts"],
          exclude: ["**/*.embedded.test.ts"],
        },
      },
    ],
  },
});
