import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import iconv from "iconv-lite";
import { afterAll, expect, test } from "vitest";
import { addHotels, bareHotels, PEOPLES_SQUARE } from "../test/market.ts";
import { runCommand } from "../test/process.ts";
import { startTestServer } from "../test/server.ts";
import { readPlanFile } from "./report/plan-file.ts";

const server = await startTestServer();
afterAll(server.stop);
await addHotels(server.db, bareHotels(PEOPLES_SQUARE));

const PLAN = {
  brand: "全季",
  rent: { cents: 150, per: "sqmDay" },
  adrCents: 36_000,
  occupancy: 0.8,
};

async function planFile(content) {
  const path = join(server.storage.dataDir, "plan.json");
  await writeFile(path, content);
  return path;
}

test("the command gives a plan the answer that the API does", async () => {
  const user = await server.signUp({ credits: 1 });
  const { body } = await user.post("/site-reports", { ...PEOPLES_SQUARE, radiusKm: 3, plan: PLAN });
  const { body: appraisal } = await user.get(`/site-reports/${body.id}/appraisal`);
  const args = [
    "report",
    "--at",
    `${body.lat},${body.lng}`,
    "--plan",
    await planFile(JSON.stringify(PLAN)),
  ];
  const [text, json] = await Promise.all(
    [args, [...args, "--json"]].map((all) => runCommand(server.storage, all)),
  );
  expect(JSON.parse(json.stdout)).toEqual(appraisal);
  expect(text.stdout).toContain(`¥${(appraisal.walkAwayRentCents / 100).toFixed(2)}/m²/day`);
  expect(text.stdout).toMatch(new RegExp(`Payback +${appraisal.paybackMonths} mo`));
});

test.each(["utf-8", "utf-16le", "gbk"])(
  "a plan saved by Windows as %s reads the same",
  async (encoding) => {
    const bytes = iconv.encode(JSON.stringify(PLAN), encoding, { addBOM: true });
    expect(readPlanFile(await planFile(bytes))).toEqual(PLAN);
  },
);

test.each([
  ['{"rentFreeMonth": 6}', "no term is called rentFreeMonth"],
  ['{"occupancy": 80}', "occupancy: Must be at most 1"],
  ["rooms: 80", "JSON"],
])("the plan %s is refused", async (content, cause) => {
  const path = await planFile(content);
  expect(() => readPlanFile(path)).toThrow(cause);
});
