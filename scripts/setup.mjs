// Installs the workspace unless it already matches the lock file. Plain JavaScript, because it
// runs before anything that could read TypeScript is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const root = new URL("..", import.meta.url);
const stamp = new URL("node_modules/.installed-lock", root);
const lock = readFileSync(new URL("pnpm-lock.yaml", root));
const lockHash = createHash("sha256").update(lock).digest("hex");

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== lockHash) {
  // --ignore-scripts keeps this package's own `prepare` from recursing.
  const { status } = spawnSync(
    "npx --yes pnpm@10.34.9 install --frozen-lockfile --ignore-scripts --loglevel=info",
    {
      cwd: root,
      shell: true,
      // Progress goes to stderr, so that `report --json` stays clean on a first run.
      stdio: ["ignore", 2, 2],
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lockHash);
}
