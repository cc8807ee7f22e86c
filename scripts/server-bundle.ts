/** The `hotel-invest` command as it is installed: all but the root package's dependencies in one bundle. */
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };
import { ROOT } from "./run.ts";

const OUTPUT = join(ROOT, "server/dist");

/** Also makes the servers that tests and benchmarks start run from it. */
export async function bundleServer(): Promise<void> {
  await rm(OUTPUT, { recursive: true, force: true });
  await build({
    entryPoints: { "hotel-invest": join(ROOT, "server/src/cli/main.ts") },
    outdir: OUTPUT,
    bundle: true,
    splitting: true,
    platform: "node",
    target: "node20",
    format: "esm",
    minifyWhitespace: true,
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS libraries still call `require` for Node's own modules.
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
  });
  process.env.SERVER_BUNDLE = join(ROOT, manifest.bin["hotel-invest"]);
}
