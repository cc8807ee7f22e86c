import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { SiteReport } from "@hotel-invest/common/report";
import { runCommand } from "../server/src/test/process.ts";
import { createStorage } from "../server/src/test/storage.ts";
import { button, pickImage } from "./support/controls.ts";
import { backendFixture, test as onSample, expect } from "./support/test.ts";

const { REAL_DATA_DIR, SCREENSHOT_DIR } = process.env;
const EAST_STATION = { lat: 30.291, lng: 120.213 };
const A_WEDNESDAY_EVENING = "2027-01-06T21:00+08:00";

/** Names and prices but no occupancy, as most operators have: Hangzhou's real file, or an invented one. */
async function importPrices() {
  const storage = await createStorage();
  const invented = join(storage.dataDir, "hotels.csv");
  const rows = Array.from({ length: 40 }, (_, n) =>
    [
      `示例酒店${n}号`,
      "midscale",
      250 + ((n * 37) % 90),
      30.28 + n / 2000,
      120.2 + (n % 7) / 300,
    ].join(),
  );
  await writeFile(invented, ["name,tier,king_room_price,lat,lng", ...rows].join("\n"));
  const file = REAL_DATA_DIR ? join(REAL_DATA_DIR, "hotels-hangzhou.csv") : invented;
  const options = ["--datum", "gcj02", "--column", "list_price=king_room_price"];
  const outcome = await runCommand(storage, ["import", "hotels", file, ...options]);
  expect(outcome.code, outcome.stderr).toBe(0);
  return storage;
}

const test = onSample.extend({ backend: backendFixture(importPrices) });
test.use({ locale: "zh-CN" });

test("a survey made offline gives a verdict, and reaches a second phone once", async ({
  page,
  context,
  signIn,
  openAs,
}) => {
  test.slow();
  const keepPicture = (name: string) =>
    SCREENSHOT_DIR && page.screenshot({ path: join(SCREENSHOT_DIR, `${name}.png`) });
  const field = (name: string) => page.getByRole("textbox", { name });
  const user = await signIn({ credits: 1 });
  const plan = { tier: "midscale", rooms: 100, areaSqm: 4000, rent: { cents: 110, per: "sqmDay" } };
  const { id } = (
    await user.post<SiteReport>("/site-reports", { ...EAST_STATION, radiusKm: 3, plan })
  ).body;
  await page.clock.setSystemTime(A_WEDNESDAY_EVENING);
  await page.goto(`/reports/${id}`);
  const firstVerdict = await page.getByTestId("verdict").innerText();
  expect(firstVerdict).toContain("调研");

  await context.setOffline(true);
  await page.getByTestId("survey-row").click();
  await expect(page.getByTestId("survey-progress")).toContainText("0 / 10");
  await keepPicture("survey-start");
  for (const night of ["今晚", "昨晚"]) {
    await page.getByTestId("survey-stop").first().click();
    await page.getByRole("radio", { name: night }).click();
    for (let hotel = 0; hotel < 5; hotel++) {
      await expect(field("已售间数")).toHaveValue("");
      await field("标准间房价").fill(String(300 + 10 * hotel));
      await field("客房总数").fill("100");
      await field("已售间数").fill(String(80 + hotel));
      await keepPicture("survey-rival");
      await button(page, hotel < 4 ? "保存，下一家" : "保存").click();
    }
  }

  await page.getByTestId("survey-stop").nth(5).click();
  await field("客房总数").fill("50");
  await field("已售间数").fill("51");
  await button(page, "保存").click();
  await expect(page.getByText("不能多于酒店的客房数")).toBeVisible();
  await field("已售间数").fill("");
  await page.getByRole("switch", { name: "不是竞品" }).click();
  await button(page, "保存").click();

  await button(page, "添加酒店").click();
  await field("酒店名称").fill("新开的对面酒店");
  await field("标准间房价").fill("330");
  await field("备注").fill("上月开业");
  await pickImage(page, "添加照片");
  await expect(page.getByRole("img", { name: /照片/ })).toBeVisible();
  await keepPicture("survey-add");
  await button(page, "保存").click();

  await expect(page.getByTestId("survey-progress")).toContainText(
    /排除酒店 × 1.*修正房价 × 5.*补充酒店 × 1.*清点客房 × 5出租率 \+/,
  );
  const verdict = await page.getByTestId("plan-verdict").innerText();
  expect(verdict).not.toBe(firstVerdict);
  await keepPicture("survey-done");

  await context.setOffline(false);
  async function stored() {
    const rivals = (await user.get<SiteReport>(`/site-reports/${id}`)).body.survey?.rivals ?? [];
    return [
      rivals,
      rivals.flatMap((rival) => rival.visits),
      rivals.flatMap((rival) => rival.photoIds),
    ].map(({ length }) => length);
  }
  await expect.poll(stored, { timeout: 40_000 }).toEqual([7, 11, 1]);

  const second = await openAs(user);
  await second.goto(`/reports/${id}/survey`);
  await expect(second.getByTestId("plan-verdict")).toHaveText(verdict);
  await second.getByText("新开的对面酒店").click();
  await expect(second.getByRole("textbox", { name: "备注" })).toHaveValue("上月开业");
  await expect(second.getByRole("img", { name: /照片/ })).toHaveJSProperty("naturalWidth", 60);
});
