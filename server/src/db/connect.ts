import type { Connection } from "./database.ts";

export interface Storage {
  /** PostgreSQL if given, else the embedded database in `dataDir`. */
  databaseUrl?: string;
  /** Holds uploads on either database. */
  dataDir: string;
}

/** Opens the database and brings its schema up to date. Only the driver in use is loaded. */
export async function connect({ databaseUrl, dataDir }: Storage): Promise<Connection> {
  return databaseUrl
    ? (await import("./postgres.ts")).connectPostgres(databaseUrl)
    : (await import("./embedded.ts")).connectEmbedded(dataDir);
}
