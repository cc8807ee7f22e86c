/** Serves a single-page web build: its files, and its page for every other path. */
import { existsSync } from "node:fs";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

// Vite puts a content hash in the name of everything in this folder.
const HASHED = /\/assets\//;

export function webBuild(root: string, mountedAt = ""): Hono {
  const site = new Hono();
  if (!existsSync(root)) {
    return site.get("*", (http) => http.text("Not built yet. Run `npm start`.", 503));
  }
  return site.get(
    "*",
    async (http, next) => {
      await next();
      const immutable = HASHED.test(http.req.path) && http.res.ok;
      http.header("Cache-Control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
    },
    serveStatic({
      root,
      precompressed: true,
      rewriteRequestPath: (path) => path.slice(mountedAt.length) || "/",
    }),
    async (http, next) => (HASHED.test(http.req.path) ? http.notFound() : next()),
    serveStatic({ root, path: "index.html" }),
  );
}
