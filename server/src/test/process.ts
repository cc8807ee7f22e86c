/** Runs the real `hotel-invest` command in a process of its own. */
import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import type { Storage } from "../db/connect.ts";

// `npm test` and the benchmarks run the bundle that ships. A test run by itself runs the source.
export const commandEntry = ({ SERVER_BUNDLE }: NodeJS.ProcessEnv): string[] =>
  SERVER_BUNDLE
    ? [SERVER_BUNDLE]
    : [
        "--import",
        createRequire(import.meta.url).resolve("tsx"),
        fileURLToPath(new URL("../cli/main.ts", import.meta.url)),
      ];

export interface Running {
  child: ChildProcessWithoutNullStreams;
  /** What it has printed so far. */
  output: { stdout: string; stderr: string };
  /** Its exit code. */
  ended: Promise<number | null>;
}

export function spawnCommand(storage: Storage, args: string[], env = {}): Running {
  const settings = { ...process.env, DATABASE_URL: storage.databaseUrl ?? "", ...env };
  const command = [...commandEntry(settings), ...args, "--data-dir", storage.dataDir];
  const child = spawn(process.execPath, command, { env: settings });
  const output = { stdout: "", stderr: "" };
  child.stdout.setEncoding("utf8").on("data", (text: string) => (output.stdout += text));
  child.stderr.setEncoding("utf8").on("data", (text: string) => (output.stderr += text));
  return { child, output, ended: once(child, "close").then(([code]) => code) };
}

export async function runCommand(
  storage: Storage,
  args: string[],
  env = {},
): Promise<Running["output"] & { code: number | null }> {
  const { output, ended } = spawnCommand(storage, args, env);
  return { code: await ended, ...output };
}

export interface ServerProcess extends Running {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function startServerProcess(
  storage: Storage,
  args = ["demo", "--no-sample"],
  env = {},
): Promise<ServerProcess> {
  const running = spawnCommand(storage, [...args, "--port", "0"], env);
  const { child, output, ended } = running;
  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", () => {
      const listening = /Listening on http:\S+:(\d+)\n/.exec(output.stdout);
      if (listening) resolve(listening[1]);
    });
    void ended.then(() => reject(new Error(`The server did not start: ${output.stderr}`)));
  });
  function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    child.kill(signal);
    return ended;
  }
  return { ...running, url: `http://127.0.0.1:${port}`, stop };
}
