/** Imports files written by a test into a real database, which is empty at the start of each test. */
import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { MarketTable } from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { queryRows } from "../db/database.ts";
import { type ImportJob, runImport } from "../importer/run-import.ts";
import { clearMarket, JOURNALLED_TABLES, publish } from "../market/store/state.ts";
import { startTestServer, type TestServer } from "./server.ts";

type Content = string | string[] | Uint8Array;

export function useImports() {
  let server: TestServer;
  const rows = (query: string) => queryRows<Record<string, unknown>>(server.db, sql.raw(query));
  const skippedPath = () => join(server.storage.dataDir, "skipped.csv");

  async function reset() {
    await server.db.transaction(async (tx) => {
      await clearMarket(tx);
      await tx.execute(sql`delete from brands`);
      await publish(tx, { sample: false, cityCodes: [], boundariesChanged: true });
    });
  }

  async function write(content: Content, name = "data.csv") {
    const folder = join(server.storage.dataDir, randomUUID());
    await mkdir(folder);
    await writeFile(join(folder, name), Array.isArray(content) ? content.join("\n") : content);
    return { name, path: join(folder, name) };
  }

  beforeAll(async () => void (server = await startTestServer()));
  beforeEach(reset);
  afterAll(() => server.stop());

  return {
    server: () => server,
    rows,
    write,
    skippedPath,
    async take(table: MarketTable, content: Content, options: Partial<ImportJob> = {}) {
      const files = [await write(content)];
      const job = {
        table,
        files,
        datum: "gcj02",
        ranBy: "test",
        skippedPath: skippedPath(),
      } as const;
      return runImport(server.db, { ...job, ...options });
    },
    /** Every row of market data, for comparing before and after. */
    async everything() {
      const tables = [];
      for (const table of JOURNALLED_TABLES) {
        tables.push(await queryRows(server.db, sql`select t::text from ${table} t order by 1`));
      }
      return [
        ...tables,
        await rows("select city_code, open_hotels, sources from city_markets order by 1"),
      ];
    },
  };
}
