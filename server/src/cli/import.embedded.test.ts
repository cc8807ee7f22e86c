import { expect, test } from "vitest";
import { useImports } from "../test/imports.ts";
import { runCommand } from "../test/process.ts";

const { server, take, write, everything } = useImports();

test("field case Import: while a server has the folder open, the command points to the console", async () => {
  await take("hotels", "name,lat,lng\n云杉酒店,31.23,121.47");
  const before = await everything();
  const { path } = await write("name,lat,lng\n望湖宾馆,31.24,121.47");
  const { code, stderr } = await runCommand(server().storage, [
    "import",
    "hotels",
    path,
    "--datum",
    "gcj02",
  ]);
  expect([code, stderr]).toEqual([1, expect.stringContaining("console at /admin")]);
  expect(await everything()).toEqual(before);
});
