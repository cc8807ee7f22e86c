import { Command } from "commander";
import { liveLog } from "../http/request-log.ts";
import type { Services } from "../http/services.ts";
import { liveSettings } from "./environment.ts";
import { dataDirOption, portOption, storageOf, type StorageOptions } from "./options.ts";
import { runServer } from "./run-server.ts";

function warnOfGaps({ config, log }: Services): void {
  if (!config.codeSenders?.email && !config.codeSenders?.phone) {
    log.warn("No code can be sent, so nobody can sign in. Set SMTP_URL or SMS_GATEWAY_URL.");
  }
  if (!config.verifyReceipt && !config.contact) {
    log.warn("Users have no way to buy. Set OPERATOR_CONTACT or RECEIPT_VERIFIER.");
  }
}

export const serveCommand = new Command("serve")
  .description("run the live backend on PostgreSQL, set up as in docs/going-live.md")
  .addOption(portOption())
  .addOption(dataDirOption())
  .action(async (options: StorageOptions & { port: number }) => {
    const { host, logLevel, config } = await liveSettings();
    await runServer({
      config: { ...storageOf(options), ...config, print: () => {} },
      log: liveLog(logLevel),
      host,
      port: options.port,
      prepare: async (services) => warnOfGaps(services),
      warmUp: async (services) => (await import("./warm-up.ts")).warmUp(services),
    });
  });
