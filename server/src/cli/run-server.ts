/** What `demo` and `serve` have in common: open, prepare, listen, and stop cleanly on a signal. */
import { once } from "node:events";
import type { Logger } from "pino";
import { createApp, createServices } from "../app.ts";
import type { Config } from "../config.ts";
import { connect } from "../db/connect.ts";
import { listen, type Listener } from "../http/listen.ts";
import type { Services } from "../http/services.ts";

interface ServerPlan {
  config: Config;
  log: Logger;
  host: string;
  port: number;
  prepare?(services: Services): Promise<void>;
  announce?(listener: Listener): void;
}

export async function runServer(plan: ServerPlan): Promise<void> {
  const { db, close } = await connect(plan.config);
  try {
    const services = await createServices(db, plan.config, plan.log);
    await plan.prepare?.(services);
    const listener = await listen(createApp(services), plan.host, plan.port);
    const stopAsked = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
    console.log(`Listening on ${listener.url}`);
    plan.announce?.(listener);
    await stopAsked;
    await listener.close();
  } finally {
    await close();
  }
}
