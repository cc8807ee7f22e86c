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

async function administer(statement: string): Promise<number> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows.length;
}

const urlOf = (database: string): string =>
  Object.assign(new URL(process.env.TEST_DATABASE_URL ?? ""), { pathname: database }).href;

/** The name of a PostgreSQL database that `fill` filled, now or for the same code earlier. */
export async function postgresTemplate(
  label: string,
  fill: (storage: Storage) => Promise<void>,
): Promise<string> {
  const name = `hotel_invest_${label}_${await fingerprint(TEMPLATE_INPUTS.sample)}`;
  if (await administer(`select from pg_database where datname = '${name}'`)) return name;
  const draft = await createStorage();
  await fill(draft);
  await administer(
    `alter database ${new URL(draft.databaseUrl ?? "").pathname.slice(1)} rename to ${name}`,
  );
  return name;
}

/** With `sample`, always embedded: a copy of a folder is quicker than loading it again. */
export async function createStorage(
  options: { sample?: boolean; template?: string } = {},
): Promise<TestStorage> {
  const dataDir = await mkdtemp(join(tmpdir(), "hotel-invest-test-"));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  if (options.sample || !process.env.TEST_DATABASE_URL) {
    await cp(await template(options.sample ? "sample" : "empty"), dataDir, { recursive: true });
    return { dataDir, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const source = options.template ? `${options.template} strategy file_copy` : "template0";
  await administer(`create database ${name} template ${source} encoding 'UTF8'`);
  return {
    dataDir,
    databaseUrl: urlOf(name),
    remove: () => administer(`drop database ${name} with (force)`).then(removeFolder),
  };
}
