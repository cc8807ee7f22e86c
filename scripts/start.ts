/** `npm start [-- demo's options]` */
import { BUILD_NAMES, buildIfStale } from "./web-builds.ts";

await Promise.all(BUILD_NAMES.map(buildIfStale));
process.argv.splice(2, 0, "demo");
await import("../server/src/cli/main.ts");
