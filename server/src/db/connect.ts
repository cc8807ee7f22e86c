import { mkdir } from "node:fs/promises";
import { refusalFor } from "../refusal.ts";
import type { Connection } from "./database.ts";

export interface Storage {
  /** PostgreSQL if given, else the embedded database in `dataDir`. */
  databaseUrl?: string;
  /** Holds uploads on either database. */
  dataDir: string;
}

/** Opens the database and brings its schema up to date. Only the driver in use is loaded. */
export async function connect({ databaseUrl, dataDir }: Storage): Promise<Connection> {
  await mkdir(dataDir, { recursive: true }).catch((error: unknown) => {
    throw refusalFor("Can't use the data folder", error);
  });
  return databaseUrl
    ? (await import("./postgres.ts")).connectPostgres(databaseUrl)
    : (await import("./embedded.ts")).connectEmbedded(dataDir);
}
