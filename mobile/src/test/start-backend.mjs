/** A real `demo` process, whose log has the sign-in codes, and a second on release 1's database. */
import { appendFileSync } from "node:fs";
import { join } from "node:path";
import { tsImport } from "tsx/esm/api";

const fromServer = (name) => tsImport(`../../../server/src/test/${name}.ts`, import.meta.url);

export default async function startBackend() {
  const { startServerProcess } = await fromServer("process");
  const storages = await Promise.all([
    (await fromServer("storage")).createStorage(),
    (await fromServer("release-1")).release1Storage(),
  ]);
  const servers = await Promise.all(storages.map((each) => startServerProcess(each)));
  const [[storage], [server, upgraded]] = [storages, servers];
  const log = join(storage.dataDir, "output.log");
  appendFileSync(log, "");
  server.child.stdout.on("data", (text) => appendFileSync(log, text));
  Object.assign(process.env, {
    TEST_BACKEND_URL: server.url,
    TEST_BACKEND_LOG: log,
    RELEASE_1_BACKEND_URL: upgraded.url,
  });
  globalThis.stopBackend = () =>
    Promise.all(servers.map((each, index) => each.stop().then(storages[index].remove)));
}
