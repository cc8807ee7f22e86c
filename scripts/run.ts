import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a shell command in a folder of the workspace. A quiet one shows its output only if it fails. */
export async function run(command: string, { folder = "", quiet = false } = {}): Promise<void> {
  const child = spawn(command, {
    cwd: join(ROOT, folder),
    shell: true,
    stdio: quiet ? "pipe" : "inherit",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (text) => (output += text));
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`\`${command}\` failed\n${output}`);
}
