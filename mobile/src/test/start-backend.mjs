/** One real `demo` process for the whole run. Tests read sign-in codes from its log. */
import { appendFileSync } from "node:fs";
import { join } from "node:path";
import { tsImport } from "tsx/esm/api";

const fromServer = (name) => tsImport(`../../../server/src/test/${name}.ts`, import.meta.url);

export default async function startBackend() {
  const storage = await (await fromServer("storage")).createStorage();
  const server = await (await fromServer("process")).startServerProcess(storage);
  const log = join(storage.dataDir, "output.log");
  appendFileSync(log, "");
  server.child.stdout.on("data", (text) => appendFileSync(log, text));
  Object.assign(process.env, { TEST_BACKEND_URL: server.url, TEST_BACKEND_LOG: log });
  globalThis.stopBackend = () => server.stop().then(storage.remove);
}
