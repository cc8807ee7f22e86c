/** Builds the app and the console for the browser, each only if its sources changed. */
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { ROOT, run } from "./run.ts";

const FOLDERS = { app: "mobile", console: "admin" };

const NOT_SOURCE = /^(node_modules|dist|\..*)$|\.test\.tsx?$|\.tsbuildinfo$|-env\.d\.ts$/;

async function filesIn(folder: string): Promise<string[]> {
  const entries = await readdir(folder, { withFileTypes: true });
  const nested = entries
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .map((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });
  return (await Promise.all(nested)).flat().sort();
}

async function fingerprint(folder: string): Promise<string> {
  const hash = createHash("sha256");
  const sources = [folder, "common"].map((name) => filesIn(join(ROOT, name)));
  for (const path of [join(ROOT, "pnpm-lock.yaml"), ...(await Promise.all(sources)).flat()]) {
    hash.update(relative(ROOT, path)).update(await readFile(path));
  }
  return hash.digest("hex");
}

async function precompress(folder: string): Promise<void> {
  const paths = (await filesIn(folder)).filter((path) => /\.(js|css|ttf)$/.test(path));
  for (const path of paths)
    await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path)));
}

export async function buildIfStale(name: keyof typeof FOLDERS): Promise<void> {
  const folder = FOLDERS[name];
  const output = join(ROOT, folder, "dist");
  const stamp = join(output, ".sources");
  const sources = await fingerprint(folder);
  if (existsSync(stamp) && (await readFile(stamp, "utf8")) === sources) return;
  console.error(`Building the ${name}…`);
  await run("vite build", { folder, quiet: true });
  await precompress(output);
  await writeFile(stamp, sources);
}

export const buildWebIfStale = (): Promise<unknown> =>
  Promise.all([buildIfStale("app"), buildIfStale("console")]);
