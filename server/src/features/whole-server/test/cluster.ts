/** A PostgreSQL of the test's own, which it may stop and crash. */
import { execFile, execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export interface Cluster {
  port: number;
  /** Points PostgreSQL's own tools at its socket, where `postgres` needs no password. */
  env: Record<string, string>;
  /** As the role that the manual makes. */
  urlOf(database: string): string;
  start(): Promise<unknown>;
  /** `immediate` is a crash: the next start recovers from the log. */
  stop(mode: "fast" | "immediate"): Promise<unknown>;
  remove(): Promise<void>;
}

/** CI installs them all, so there a missing program fails the test that needs it. */
export const hasPrograms = (...names: string[]): boolean =>
  Boolean(process.env.REQUIRE_ALL_SUITES) ||
  names.every((name) => !spawnSync(name, ["--version"]).error);

/** PostgreSQL refuses to run as root. */
export function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ["-u", "-g"].map((flag) => Number(execFileSync("id", [flag, "postgres"])));
  return { uid, gid };
}

export async function freePort(): Promise<number> {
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
    "--username=postgres",
    "--auth-local=trust",
    "--auth-host=scram-sha-256",
    "--encoding=UTF8",
    "--locale=C",
    "--no-sync",
  );
  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const cluster: Cluster = {
    port,
    env: { PGHOST: folder, PGPORT: String(port) },
    urlOf: (database) => `postgres://hotel:PASSWORD@127.0.0.1:${port}/${database}`,
    start: () => run("pg_ctl", "start", "-l", join(folder, "log"), "-o", settings),
    stop: (mode) => run("pg_ctl", "stop", "-m", mode),
    async remove() {
      await cluster.stop("immediate").finally(() => rm(folder, { recursive: true, force: true }));
    },
  };
  await cluster.start();
  return cluster;
}
