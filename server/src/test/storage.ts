/** Throwaway databases. A test gets PostgreSQL if TEST_DATABASE_URL is set, else the embedded one. */
import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { monthAt } from "@hotel-invest/common";
import pg from "pg";
import { lock } from "proper-lockfile";
import type { Storage } from "../db/connect.ts";
import { startServerProcess } from "./process.ts";

export interface TestStorage extends Storage {
  remove(): Promise<void>;
}

const SERVER_DIR = fileURLToPath(new URL("../..", import.meta.url));
const TEMPLATE_INPUTS = {
  empty: /^drizzle\/.*\.sql$/,
  sample: /^drizzle\/.*\.sql$|^src\/(geo|market\/(sample|store|blocks))\/.*\.ts$|\.sample\.ts$/,
};

async function fingerprint(inputs: RegExp): Promise<string> {
  const hash = createHash("sha256").update(String(monthAt(new Date())));
  for (const folder of ["drizzle", "src"]) {
    const names = await readdir(join(SERVER_DIR, folder), { recursive: true });
    for (const path of names.map((name) => `${folder}/${name}`).sort()) {
      if (inputs.test(path) && !path.endsWith(".test.ts")) {
        hash.update(await readFile(join(SERVER_DIR, path)));
      }
    }
  }
  return hash.digest("hex").slice(0, 16);
}

/** A data folder as `demo` leaves it, built once for each version of the code that fills it. */
async function template(kind: keyof typeof TEMPLATE_INPUTS): Promise<string> {
  const folder = join(tmpdir(), "hotel-invest-templates", await fingerprint(TEMPLATE_INPUTS[kind]));
  if (existsSync(folder)) return folder;
  const draft = `${folder}.draft`;
  await mkdir(join(folder, ".."), { recursive: true });
  const retries = { retries: 600, factor: 1, minTimeout: 500 };
  const unlock = await lock(folder, { realpath: false, retries, stale: 30_000 });
  try {
    if (!existsSync(folder)) {
      await rm(draft, { recursive: true, force: true });
      const args = kind === "empty" ? ["demo", "--no-sample"] : ["demo"];
      await (await startServerProcess({ dataDir: draft }, args)).stop();
      await rename(draft, folder);
    }
  } finally {
    await unlock();
  }
  return folder;
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** With `sample`, always embedded: a copy of a folder is quicker than loading it again. */
export async function createStorage({ sample = false } = {}): Promise<TestStorage> {
  const dataDir = await mkdtemp(join(tmpdir(), "hotel-invest-test-"));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (sample || !serverUrl) {
    await cp(await template(sample ? "sample" : "empty"), dataDir, { recursive: true });
    return { dataDir, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(serverUrl, `create database ${name} template template0 encoding 'UTF8'`);
  return {
    dataDir,
    databaseUrl: Object.assign(new URL(serverUrl), { pathname: name }).href,
    remove: () => administer(serverUrl, `drop database ${name} with (force)`).then(removeFolder),
  };
}
