const preset = require("jest-expo/jest-preset");

// Packages that ship only ES modules, or untranspiled JSX, to React Native.
const UNTRANSPILED =
  "nativewind|@rn-primitives|immer|react-redux|@reduxjs|@shopify|d3-|internmap|hucre|uuid";

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src"],
  globalSetup: "./src/test/start-backend.mjs",
  globalTeardown: "./src/test/stop-backend.mjs",
  setupFilesAfterEnv: ["react-native-gesture-handler/jestSetup", "./src/test/setup.ts"],
  resolver: "react-native-worklets/jest/resolver",
  testTimeout: 120_000,
  // The store is made while the router's helper has timers faked, and keeps this function for good.
  fakeTimers: { doNotFake: ["queueMicrotask"] },
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(.pnpm|", `(.pnpm|${UNTRANSPILED}|`),
  ),
  moduleNameMapper: {
    "\\.css$": "<rootDir>/src/test/no-styles.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
    // Its React Native build needs XMLHttpRequest, which is a stub here.
    "^axios$": require.resolve("axios"),
  },
};
