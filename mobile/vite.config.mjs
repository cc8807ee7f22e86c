/**
 * Builds the app for browsers; Metro builds it for phones. Vite drops unused code, splits the rest
 * and takes a few seconds, which is what makes both the app and a first `npm start` quick.
 */
import tailwindcss from "tailwindcss";
import { defineConfig } from "vite";
import { VitePWA } from "vite-plugin-pwa";
import app from "./app.config.ts";
import { ROUTES } from "./src/services/routes.ts";
import { compileWhileLoading, importsByPart, lazyRequires } from "./vite-plugins.mjs";

const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js"];
const JSX = { jsx: { importSource: "nativewind" } };

/** Any other address is the server's: the console, the API, a file. */
const screenAddresses = Object.values(ROUTES)
  .map((route) => (typeof route === "string" ? route : route("").pathname))
  .map((path) => new RegExp(`^${path.replace(/\[\w+\]/g, "[^/]+")}(\\?|$)`));

/** A browser compiles each script on one thread, and fetches only six files at a time over HTTP/1. */
const firstScripts = Object.entries({
  react: /node_modules[\\/]react-(dom|native-web)[\\/]/,
  router: /node_modules[\\/]expo-router[\\/]/,
  frame: /./,
}).map(([name, test]) => ({ name, test, tags: ["$initial"] }));

const offlineApp = VitePWA({
  injectRegister: false,
  manifest: {
    name: `酒店投资 ${app.name}`,
    short_name: "酒店投资",
    lang: "zh-CN",
    theme_color: app.android.adaptiveIcon.backgroundColor,
    background_color: app.android.adaptiveIcon.backgroundColor,
    icons: ["any", "maskable"].map((purpose) => ({
      src: "/icon.png",
      sizes: "1024x1024",
      purpose,
    })),
  },
  workbox: {
    globPatterns: ["**/*.{html,js,css,ttf,svg}"],
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallbackAllowlist: screenAddresses,
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
  },
});

export default defineConfig(({ mode }) => ({
  plugins: [importsByPart, lazyRequires, compileWhileLoading, offlineApp],
  publicDir: "assets",
  resolve: {
    tsconfigPaths: true,
    alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
  },
  // What Expo's own bundler tells its libraries.
  define: {
    __DEV__: mode === "development",
    global: "globalThis",
    // Expo mentions `eval` in code that never runs here, which would stop names being shortened.
    eval: "globalThis.eval",
    "process.env.EXPO_OS": '"web"',
    "process.env.EXPO_ROUTER_IMPORT_MODE": '"lazy"',
    "process.env.APP_MANIFEST": { extra: { ...app.extra, router: { sitemap: false } } },
  },
  oxc: JSX,
  css: { postcss: { plugins: [tailwindcss()] } },
  build: {
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native's libraries ship JSX in .js files, and re-export types as if they were values.
      moduleTypes: { ".js": "jsx", ".mjs": "jsx" },
      transform: JSX,
      shimMissingExports: true,
      checks: { moduleLevelDirective: false },
      output: {
        codeSplitting: { groups: firstScripts },
        // zod would try `eval`, which the security policy forbids. `z.config` would need zod loaded first.
        intro: "globalThis.__zod_globalConfig ??= { jitless: true };",
      },
    },
  },
}));
