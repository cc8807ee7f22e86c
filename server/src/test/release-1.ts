/** The database, uploads and replies of the first release. */
import { readFileSync } from "node:fs";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { PGlite } from "@electric-sql/pglite";
import pg from "pg";
import { createStorage, type TestStorage } from "./storage.ts";

const FOLDER = fileURLToPath(new URL("../../../fixtures/release-1", import.meta.url));
const read = (name: string): string => readFileSync(join(FOLDER, name), "utf8");

type ReportName = "typed" | "partial" | "takeover" | "city";

export const RELEASE_1: {
  tokens: Record<"owner" | "operator", string>;
  reportIds: Record<ReportName, string>;
  /** By indicator. */
  answers: Record<ReportName, Record<string, number | null>>;
  imports: unknown;
  /** By path. */
  replies: Record<string, unknown>;
} = JSON.parse(read("replies.json"));

/** Not yet migrated. Only its sessions are renewed, so that its tokens still sign in. `edits` is SQL. */
export async function release1Storage(edits = ""): Promise<TestStorage> {
  const dump = `${read("database.sql")} update public.sessions set created_at = now(); ${edits}`;
  let storage: TestStorage;
  if (process.env.TEST_DATABASE_URL) {
    storage = await createStorage();
    const client = new pg.Client(storage.databaseUrl);
    await client.connect();
    await client.query(dump).finally(() => client.end());
  } else {
    const dataDir = await mkdtemp(join(tmpdir(), "hotel-invest-test-"));
    storage = { dataDir, remove: () => rm(dataDir, { recursive: true, force: true }) };
    const client = await PGlite.create(join(dataDir, "database"));
    await client.exec(dump).finally(() => client.close());
  }
  await cp(join(FOLDER, "files"), storage.dataDir, { recursive: true });
  return storage;
}
