import { join } from "node:path";
import type { SiteReport } from "@hotel-invest/common/report";
import { runCommand } from "../server/src/test/process.ts";
import { createStorage } from "../server/src/test/storage.ts";
import { backendFixture, test as onSample, expect } from "./support/test.ts";

const FOLDER = process.env.REAL_DATA_DIR;
const IMPORTS = [
  ["hotels", "hotels-shanghai.csv", "--datum", "gcj02", "--column", "list_price=king_room_price"],
  ["places", "metro-stations.csv", "--datum", "gcj02"],
  ["population", "census-2020-districts.csv"],
];

async function importRealFiles() {
  const storage = await createStorage();
  for (const [table, file, ...options] of IMPORTS) {
    const outcome = await runCommand(storage, ["import", table, join(FOLDER!, file), ...options]);
    expect(outcome.code, outcome.stderr).toBe(0);
  }
  return storage;
}

const test = onSample.extend({ backend: backendFixture(importRealFiles) });

test.skip(!FOLDER, "REAL_DATA_DIR is not set");
test.use({ locale: "zh-CN" });

test("on real files, 陆家嘴 has its hotels, prices and census, and what they lack is marked", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  await page.goto("/evaluate");
  await page.getByRole("searchbox").fill("陆家嘴");
  await page.getByTestId("place-match").first().click();
  await page.getByRole("button", { name: "生成报告" }).click();
  await expect(page.getByTestId("walk-away-rent")).toHaveText(/^¥\d+\.\d\/m²\/天$/);

  const { body } = await user.get<SiteReport>(`/site-reports/${page.url().split("/").at(-1)}`);
  const screen = page.getByTestId("report-scroll");
  expect(body.hotels.length).toBeGreaterThan(50);
  await expect(page.getByTestId("figure-hotel_count")).toContainText(String(body.hotels.length));
  await expect(screen).toContainText(body.hotels.find(({ tier }) => tier === "midscale")!.name);
  await expect(
    screen.getByRole("img", { name: /^年龄结构 · 取自所在区县; 0–14 岁 \d/ }),
  ).toBeAttached();
  await expect(screen).toContainText("预测挂牌价的九折");
  await expect(screen).toContainText("暂无数据：同档出租率、同档房价、同档单房收益");
  await expect(page.getByTestId("risks")).toContainText("出租率缺少依据");
  await expect(screen).not.toContainText("示例数据");
});
