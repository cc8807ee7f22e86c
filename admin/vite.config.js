import { defineConfig } from "vite";

export default defineConfig({
  base: "/admin/",
  // The console is one bundle, loaded once by a few people at desks.
  build: { chunkSizeWarningLimit: 2000, reportCompressedSize: false },
  // `npx vite` here reloads on each edit, against a `demo` on its usual port.
  server: { proxy: { "/api": "http://127.0.0.1:3000" } },
});
