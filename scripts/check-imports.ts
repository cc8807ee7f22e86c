/** Reads dependency-cruiser's JSON, and fails on a broken rule or on folders that import in a circle. */
import { json } from "node:stream/consumers";
import { format, type ICruiseResult } from "dependency-cruiser";

const isOwnSource = (path: string): boolean => !/node_modules|\.test\.tsx?$|\/test\//.test(path);

/** The two folders at which the paths part, unless one of them is a file there. */
function foldersApart(from: string, to: string): [string, string] | undefined {
  const [left, right] = [from, to].map((path) => path.split("/").slice(0, -1));
  const depth = left.findIndex((name, index) => name !== right[index]);
  if (depth < 0 || depth >= right.length) return undefined;
  return [left.slice(0, depth + 1).join("/"), right.slice(0, depth + 1).join("/")];
}

const cruised = (await json(process.stdin)) as ICruiseResult;
const { output, exitCode } = await format(cruised, { outputType: "err" });
console.log(output);
process.exitCode = exitCode;

/** For each folder, the folders that it imports, each with one import as an example. */
const imports = new Map<string, Map<string, string>>();
for (const { source, dependencies } of cruised.modules) {
  for (const { resolved } of dependencies) {
    const pair = isOwnSource(source) && isOwnSource(resolved) && foldersApart(source, resolved);
    if (!pair) continue;
    const [from, to] = pair;
    imports.set(from, (imports.get(from) ?? new Map()).set(to, `${source} → ${resolved}`));
  }
}

const visited = new Set<string>();
function visit(folder: string, path: string[], examples: string[]): void {
  if (path.includes(folder)) {
    console.error(
      ["Folders import in a circle:", ...examples.slice(path.indexOf(folder))].join("\n  "),
    );
    process.exitCode = 1;
  }
  if (visited.has(folder)) return;
  visited.add(folder);
  for (const [next, example] of imports.get(folder) ?? []) {
    visit(next, [...path, folder], [...examples, example]);
  }
}
for (const folder of imports.keys()) visit(folder, [], []);
