/** `npm run build [-- app|console|server]` */
import { bundleServer } from "./server-bundle.ts";
import { buildIfStale } from "./web-builds.ts";

const BUILDS = {
  app: () => buildIfStale("app"),
  console: () => buildIfStale("console"),
  server: bundleServer,
};

const asked = process.argv.slice(2);
const builds = Object.entries(BUILDS).filter(
  ([name]) => asked.length === 0 || asked.includes(name),
);
await Promise.all(builds.map(([, build]) => build()));
