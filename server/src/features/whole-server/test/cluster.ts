/** A PostgreSQL of the test's own, which it may stop and crash. */
import { execFile, execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export interface Cluster {
  /** Points PostgreSQL's own tools at it. */
  env: Record<string, string>;
  urlOf(database: string): string;
  start(): Promise<unknown>;
  /** `immediate` is a crash: the next start recovers from the log. */
  stop(mode: "fast" | "immediate"): Promise<unknown>;
  remove(): Promise<void>;
}

export const canStartCluster = (): boolean => !spawnSync("initdb", ["--version"]).error;

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "postgres"])));
  return { uid, gid };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

export async function startCluster(): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), "hotel-invest-cluster-"));
  const owner = clusterOwner();
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = (tool: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(tool, ["-D", folder, ...args], { ...owner, cwd: folder });

  await run(
    "initdb",
    "--username=hotel",
    "--auth=trust",
    "--encoding=UTF8",
    "--locale=C",
    "--no-sync",
  );
  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const cluster: Cluster = {
    env: { PGHOST: "127.0.0.1", PGPORT: String(port), PGUSER: "hotel" },
    urlOf: (database) => `postgres://hotel@127.0.0.1:${port}/${database}`,
    start: () => run("pg_ctl", "start", "-l", join(folder, "log"), "-o", settings),
    stop: (mode) => run("pg_ctl", "stop", "-m", mode),
    async remove() {
      await cluster.stop("immediate").finally(() => rm(folder, { recursive: true, force: true }));
    },
  };
  await cluster.start();
  return cluster;
}
