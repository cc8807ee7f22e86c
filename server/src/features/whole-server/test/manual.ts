/** Runs the very commands that docs/going-live.md gives. */
import { execFile, type PromiseWithChild } from "node:child_process";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { commandEntry } from "../../../test/process.ts";

const MANUAL = new URL("../../../../../docs/going-live.md", import.meta.url);
export const MANUALS_DATA_DIR = "/var/lib/hotel-invest";

/** The code blocks from a heading on. */
export async function manualBlocks(heading: string): Promise<string[]> {
  const section = (await readFile(MANUAL, "utf8")).split(heading)[1];
  return [...section.matchAll(/```\w*\n(.*?)```/gs)].map(([, text]) => text);
}

// The test's own cluster needs no sudo, and `npm test` has already set up and built.
const standIns = (command: string): string => `
  sudo() { if [ "$1" = -u ]; then PGUSER="$2" "\${@:3}"; else "$@"; fi; }
  npm() { case "$2 $4" in "cli serve") exec ${command} "\${@:4}";; cli*) ${command} "\${@:4}";; esac; }`;

export function runAsOperator(
  script: string,
  cwd: string,
  env: Record<string, string>,
): PromiseWithChild<{ stdout: string; stderr: string }> {
  const command = [process.execPath, ...commandEntry(process.env)]
    .map((word) => `'${word}'`)
    .join(" ");
  return promisify(execFile)("bash", ["-ec", `${standIns(command)}\n${script}`], {
    cwd,
    env: { ...process.env, ...env },
  });
}
