/** Options that several commands share. */
import { resolve } from "node:path";
import { InvalidArgumentError, Option } from "commander";
import { connect, type Storage } from "../db/connect.ts";
import type { Database } from "../db/database.ts";

export interface StorageOptions {
  dataDir: string;
}

export const dataDirOption = (): Option =>
  new Option("--data-dir <dir>", "the embedded database and uploads").default(".data");

function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError("A port is a whole number from 0 to 65535.");
}

export const portOption = (): Option =>
  new Option("--port <n>", "0 picks a free port").argParser(parsePort).default(3000);

export const storageOf = ({ dataDir }: StorageOptions): Storage => ({
  dataDir: resolve(dataDir),
  databaseUrl: process.env.DATABASE_URL || undefined,
});

export async function withDatabase(
  options: StorageOptions,
  work: (db: Database) => Promise<void>,
): Promise<void> {
  const { db, close } = await connect(storageOf(options));
  await work(db).finally(close);
}
