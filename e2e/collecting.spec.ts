/** Twelve hotels each send June's results as their own system saves them, with names and no ids. */
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { runCommand } from "../server/src/test/process.ts";
import { createStorage } from "../server/src/test/storage.ts";
import { across, down, workbook } from "../server/src/test/workbook.ts";
import { openConsole } from "./support/console.ts";
import { backendFixture, expect, test as sharedTest } from "./support/test.ts";

const NAMES = "云杉 梧桐 银杏 香樟 白桦 青竹 海棠 玉兰 紫藤 丁香 水杉 木棉"
  .split(" ")
  .map((tree) => `${tree}酒店(人民广场店)`);

const test = sharedTest.extend({
  backend: backendFixture(async () => {
    const storage = await createStorage();
    const names = [...NAMES, ...NAMES.map((name) => name.replace("人民广场", "外滩"))];
    const rows = names.map(
      (name, at) => `${name},121.47,${31.23 + at / 2000},100,${at < 6 ? "中档" : "经济型"}`,
    );
    const path = join(storage.dataDir, "hotels.csv");
    await writeFile(path, ["酒店名称,经度,纬度,客房数,档次", ...rows].join("\n"));
    expect(await runCommand(storage, ["import", "hotels", path, "--datum", "gcj02"])).toMatchObject(
      { code: 0 },
    );
    return storage;
  }),
});

const text = (...lines: string[]) => Buffer.from(lines.join("\r\n"));

// prettier-ignore
const FILES: [extension: string, content: (hotel: string) => Buffer | Promise<Buffer>][] = [
  ["csv", (hotel) => text("酒店名称,月份,已售间夜,客房收入", `${hotel},2026-06,2400,840000`)],
  ["csv", (hotel) => text("\uFEFF门店名称,统计月份,可售房晚,已售房晚,房费收入", `${hotel},2026年6月,3000,"2,250","¥765,000.00"`)],
  ["tsv", (hotel) => text("Period\tProperty\tRooms Revenue\tRooms Sold", `2026/06\t${hotel}\t693000\t2100`)],
  ["csv", (hotel) => text("六月经营月报", "", "店名,年月,间夜数,客房收入(万元)", `${hotel},202606,2550,91.8`, "合计,,2550,91.8")],
  ["xlsx", (hotel) => workbook([["日期", "酒店", "出租间夜", "平均房价", "客房营收"], ["2026-06-30", hotel, 2340, 345, 807300]])],
  ["xlsx", (hotel) => workbook([[down("门店"), down("月份"), across("经营数据"), null], [null, null, "间夜量", "房费"], [hotel, "2026.06", 1860, 595200]])],
  ["csv", (hotel) => text("分店名称;月份;售出间夜;客房收入", `${hotel.replace("(", "（").replace(")", "）")};2026-6;2700;513000`)],
  ["txt", (hotel) => Buffer.from(`\uFEFF酒店名\t时间\t已售间夜数\t客房收入（元）\n${hotel}\t2026年06月\t2580\t464400`, "utf16le")],
  ["csv", (hotel) => text("酒店名称,月份,已售间夜,客房收入(不含税)", `${hotel},2026-06,2460,400000`)],
  ["xlsx", (hotel) => workbook([{ sheet: "说明", data: [["前厅部制表"]] }, { sheet: "月报", data: [["月份", "客房收入", "间夜数", "门店名称"], ["2026-06", 432000, 2400, ` ${hotel} `]] }])],
  ["csv", (hotel) => text("hotel,month,nights_sold,room_revenue,occupancy", `${hotel},2026-06,1260,226800,42%`)],
  ["csv", (hotel) => text("序号,名称,月份,可出租间夜,出租间夜,钟点房,房费收入,备注", `1,${hotel},2026/6/1,3000,2640,35,488400,迟报`)],
];
const CORRECTED = text(
  "hotel,month,nights_sold,room_revenue,occupancy",
  `${NAMES[10]},2026-06,2520,453600,84%`,
);

test("twelve hotels' files are collected, one corrected and one last, and then published", async ({
  page,
  backend,
  operator,
}) => {
  test.slow();
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  const confirm = (name: string) => page.getByRole("dialog").getByRole("button", { name }).click();
  async function collect(at: number, content?: Buffer) {
    const [extension, make] = FILES[at];
    await page.goto("/admin/#/imports/create");
    await page.getByRole("combobox", { name: "What the file holds" }).click();
    await page.getByRole("option", { name: "Monthly figures" }).click();
    await page.locator("input[type=file]").setInputFiles({
      name: `${NAMES[at]}6月.${extension}`,
      mimeType: "application/octet-stream",
      buffer: content ?? (await make(NAMES[at])),
    });
    await button("Preview").click();
    await expect(page.getByRole("cell", { name: NAMES[at] }).last()).toBeVisible();
    await button("Import").click();
    await expect(page.getByText(/^Collected/)).toBeVisible();
  }
  async function figures() {
    const buyer = await backend.signUp({ credits: 1 });
    const { body } = await buyer.post("/site-reports", { lat: 31.23, lng: 121.47, radiusKm: 3 });
    expect(JSON.stringify(body.sources)).not.toContain("人民广场店");
    return ["midscale", "economy"].map((tier) => [
      body.tiers[tier].tier_occ.value,
      body.tiers[tier].tier_adr.value,
    ]);
  }

  await openConsole(page, operator, "imports");
  for (let at = 0; at < 11; at++) await collect(at);
  await collect(10, CORRECTED);
  await page.getByRole("menuitem", { name: "Publishing" }).click();
  await page.getByRole("row", { name: /Shanghai Monthly figures 2026-06/ }).click();
  await expect(page.getByText("Hotels that will count: 11.")).toBeVisible();
  expect((await figures()).flat()).toEqual([null, null, null, null]);

  await collect(11);
  await page.goto("/admin/#/publishing/310000/hotel_months");
  await expect(page.getByRole("img", { name: "Counts once published" })).toHaveCount(12);
  const { violations } = await new AxeBuilder({ page }).include("#main-content").analyze();
  expect(violations).toEqual([]);
  await button("Publish").click();
  await confirm("Publish");
  await expect(page.getByRole("img", { name: "Counted" })).toHaveCount(12);
  // 13,500 of 18,000 nights for ¥4,618,500, and 15,300 for ¥2,775,400.
  const [midscale, economy] = [
    [0.75, 342_00],
    [0.85, 181_00],
  ];
  expect(await figures()).toEqual([midscale, economy]);

  await button("Withdraw 2026-06").first().click();
  await confirm("Withdraw");
  await button("Restate 2026-06").click();
  expect(await figures()).toEqual([midscale, [null, null]]);
  await expect(page.getByRole("dialog")).toContainText("can compare the two");
  await confirm("Restate");
  await expect(page.getByRole("img", { name: "Counted" })).toHaveCount(12);
  expect(await figures()).toEqual([midscale, economy]);
});
