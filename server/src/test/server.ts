/** The real server on a real database and port, in the test's own process. */
import { randomUUID } from "node:crypto";
import type { PassKind } from "@hotel-invest/common/accounts";
import { pino } from "pino";
import { createApp, createServices } from "../app.ts";
import type { Config } from "../config.ts";
import { connect } from "../db/connect.ts";
import type { Database } from "../db/database.ts";
import { operators, users } from "../features/accounts/accounts.table.ts";
import { startSession } from "../features/accounts/sessions.service.ts";
import { passes } from "../features/credits/credits.table.ts";
import { addCredits } from "../features/credits/ledger.service.ts";
import { listen } from "../http/listen.ts";
import type { Services } from "../http/services.ts";
import { apiClient, type Client } from "./client.ts";
import { createStorage, type TestStorage } from "./storage.ts";

interface Grants {
  credits?: number;
  passes?: PassKind[];
  operator?: boolean;
}

export type TestUser = Client & { id: string; email: string; token: string };

export interface TestServer {
  url: string;
  db: Database;
  services: Services;
  /** Give it to `startServerProcess` for more processes on the same PostgreSQL. */
  storage: TestStorage;
  /** The lines that `demo` would have printed. */
  printed: string[];
  guest: Client;
  /** A new signed-in user. */
  signUp(grants?: Grants): Promise<TestUser>;
  stop(): Promise<void>;
}

async function signUp(db: Database, url: string, grants: Grants = {}): Promise<TestUser> {
  const userId = randomUUID();
  const email = `${userId}@example.com`;
  await db.insert(users).values({ id: userId, email, displayName: `User ${userId.slice(0, 4)}` });
  if (grants.operator) await db.insert(operators).values({ userId });
  if (grants.credits) {
    await addCredits(db, { userId, reason: "grant", causeId: userId }, grants.credits);
  }
  for (const kind of grants.passes ?? []) await db.insert(passes).values({ userId, kind });
  const token = await startSession(db, userId);
  return { ...apiClient(url, token), id: userId, email, token };
}

export async function startTestServer(
  options: { sample?: boolean; storage?: TestStorage; config?: Partial<Config> } = {},
): Promise<TestServer> {
  const storage = options.storage ?? (await createStorage(options));
  const { db, close } = await connect(storage);
  const printed: string[] = [];
  const print = (line: string): void => void printed.push(line);
  const config: Config = { ...storage, mode: "demo", print, ...options.config };
  const services = await createServices(db, config, pino({ level: "error" }));
  const { url, close: stopListening } = await listen(createApp(services), "127.0.0.1", 0);
  return {
    url,
    db,
    services,
    storage,
    printed,
    guest: apiClient(url),
    signUp: (grants) => signUp(db, url, grants),
    stop: () => stopListening().then(close).then(storage.remove),
  };
}
