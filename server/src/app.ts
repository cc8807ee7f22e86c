/** Puts the server together: the API at /api, the console at /admin and the app at /. */
import { Hono } from "hono";
import type { Logger } from "pino";
import type { Config } from "./config.ts";
import { makeDataFolder } from "./db/data-folder.ts";
import type { Database } from "./db/database.ts";
import { claimInstallation } from "./db/installation.ts";
import { addOperator, DEMO_OPERATOR } from "./features/accounts/operators.service.ts";
import { appAssociations } from "./features/accounts/relying-party.ts";
import { findCaller } from "./features/accounts/sessions.service.ts";
import { features } from "./features/index.ts";
import { createApi } from "./http/api.ts";
import { developmentCors, privateByDefault, securityHeaders } from "./http/browser-policy.ts";
import { compressJson } from "./http/compression.ts";
import { errorReply } from "./http/error-reply.ts";
import { requestLog } from "./http/request-log.ts";
import type { Services } from "./http/services.ts";
import { webBuild } from "./http/web-builds.ts";
import { Market } from "./market/market.ts";
import { APP_BUILD_DIR, CONSOLE_BUILD_DIR } from "./paths.ts";

export async function createServices(db: Database, config: Config, log: Logger): Promise<Services> {
  await makeDataFolder(config.dataDir);
  const secret = await claimInstallation(db, config.mode);
  if (config.mode === "demo") await addOperator(db, DEMO_OPERATOR);
  return { db, config, log, secret, features, market: new Market(db, config.cityCacheMb) };
}

export function createApp(services: Services): Hono {
  const { db, config, log } = services;
  const app = new Hono()
    .onError((error, http) => errorReply(error, http, log))
    .use(securityHeaders(config))
    .use("/api/*", requestLog(log), compressJson, privateByDefault);
  if (config.mode === "demo") app.use("/api/*", developmentCors());
  return app
    .route(
      "/api",
      createApi(services, (token) => findCaller(db, token)),
    )
    .route("/.well-known", appAssociations(config.phoneApps))
    .route("/admin", webBuild(CONSOLE_BUILD_DIR, "/admin"))
    .route("/", webBuild(APP_BUILD_DIR));
}
