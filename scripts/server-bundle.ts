/** The `hotel-invest` command as it is installed: all but the root package's dependencies in one bundle. */
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };
import { ROOT } from "./run.ts";

async function bundle(source: string, name: string, folder: string): Promise<string> {
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: { [name]: join(ROOT, source) },
    outdir: folder,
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
  return join(folder, `${name}.js`);
}

/** Also makes the servers that tests and benchmarks start run from it. */
export async function bundleServer(): Promise<void> {
  process.env.SERVER_BUNDLE = await bundle(
    "server/src/cli/main.ts",
    "hotel-invest",
    join(ROOT, "server/dist"),
  );
}

/** A module compiled as the server ships, so that a benchmark doesn't time the development loader. */
export async function importBundled<Module>(source: string): Promise<Module> {
  return import(pathToFileURL(await bundle(source, "module", join(ROOT, "bench/dist"))).href);
}
