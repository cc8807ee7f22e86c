import { readFile } from "node:fs/promises";
import AxeBuilder from "@axe-core/playwright";
import { across, down, workbook } from "../server/src/test/workbook.ts";
import { openConsole } from "./support/console.ts";
import { backendFixture, expect, test as sharedTest } from "./support/test.ts";

// Importing replaces the sample, so it gets a server that no other test uses.
const test = sharedTest.extend({ backend: backendFixture() });

const hotels = Array.from(
  { length: 24 },
  (_, n) => `${n},云杉酒店${n}号店,121.47,${31.2 + n / 400},¥${300 + n}`,
);
const FILE = [
  "三月酒店清单",
  "编号,酒店名称,经度,纬度,大床价",
  ...hotels,
  "99,=1+1,31.2,121.47,300",
].join("\r\n");

async function choose(page, label, option) {
  await page.getByRole("combobox", { name: label }).click();
  await page.getByRole("option", { name: option }).click();
}

async function downloaded(page, button) {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: button }).click();
  return readFile(await (await download).path(), "utf8");
}

test("an operator uploads, matches, previews, imports and takes back a file", async ({
  page,
  backend,
  operator,
}) => {
  const coverage = async () =>
    (await backend.guest.get("/site-coverage?lat=31.23&lng=121.47&radiusKm=5")).body;
  const preview = () => page.getByRole("button", { name: "Preview" }).click();

  await openConsole(page, operator, "imports");
  await page.getByRole("link", { name: "Import a file" }).click();
  expect(await downloaded(page, "Download a template")).toContain(
    "id,name,lng,lat,address,list_price",
  );
  await page.locator("input[type=file]").setInputFiles({
    name: "三月_shanghai_hotels_export.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(FILE),
  });
  await expect(page.getByRole("combobox", { name: "name" })).toHaveText("酒店名称");
  await choose(page, "List price", "大床价");
  await expect(page.getByRole("button", { name: "Preview" })).toBeDisabled();
  await choose(page, "Coordinate system", "GCJ-02");

  await preview();
  await expect(page.getByText("This database holds sample data")).toBeVisible();
  await page.getByLabel("Replace the sample data").check();
  await preview();
  await expect(
    page.getByRole("row", {
      name: "27 经度, 纬度 31.2, 121.47 has latitude and longitude swapped",
    }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Import", exact: true })).toBeDisabled();

  await page.getByLabel("Skip bad rows").check();
  await preview();
  await expect(page.getByRole("row", { name: "Shanghai 24 0 0 0" })).toBeVisible();
  expect(await coverage()).toMatchObject({ sample: true });
  expect(
    (await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations,
  ).toEqual([]);

  await page.getByRole("button", { name: "Import", exact: true }).click();
  await expect(page.getByText("Imported. Reports use it")).toBeVisible();
  expect(await coverage()).toMatchObject({ sample: false, covered: true, hotelCount: 24 });
  expect(await downloaded(page, "Download the skipped rows")).toContain("99,'=1+1,31.2");

  await page.getByRole("menuitem", { name: "Coverage" }).click();
  await expect(page.getByRole("row", { name: "Shanghai Covered 24" })).toBeVisible();

  await page.getByRole("menuitem", { name: "Imports" }).click();
  await page
    .getByRole("row", { name: /Hotels 三月.*operator@example.com/ })
    .getByRole("button", { name: "Undo" })
    .click();
  await page.getByRole("dialog").getByRole("button", { name: "Undo" }).click();
  await expect(page.getByText("Undone")).toBeVisible();
  expect(await coverage()).toMatchObject({ covered: false });
  await expect(page.getByRole("link", { name: "Import a file" })).toBeInViewport({ ratio: 1 });
});

test("an operator is asked which sheet, and which of a group's columns", async ({
  page,
  operator,
}) => {
  const data = [
    [down("酒店名称"), down("经度"), down("纬度"), across("去年同期"), null, "本期"],
    [null, null, null, "房间数", "备注", "房量"],
    ["云杉酒店", 121.47, 31.23, 80, null, 120],
  ];
  const buffer = await workbook(["1月", "2月"].map((sheet) => ({ sheet, data })));
  const preview = page.getByRole("button", { name: "Preview" });

  await openConsole(page, operator, "imports/create");
  await page.locator("input[type=file]").setInputFiles({ name: "按月.xlsx", mimeType: "", buffer });
  await expect(page.getByText("Several sheets hold this table")).toBeVisible();
  await expect(preview).toBeHidden();
  await choose(page, "Sheet", "2月");
  await choose(page, "Coordinate system", "GCJ-02");
  await page.getByLabel("Replace the sample data").check();

  await preview.click();
  await expect(page.getByRole("alert")).toHaveText(/"去年同期" may make it .* leave it out\.$/);
  await choose(page, "Rooms", "本期 / 房量");
  await preview.click();
  await expect(page.getByText(/sheet "2月" is read.* their own import: 1月/)).toBeVisible();
});

test("an operator gives the year, finds a hotel and explains a channel, with no file edited", async ({
  page,
  operator,
}) => {
  const { body } = await operator.post("/admin/import-files?name=清单.csv", Buffer.from(FILE));
  const options = { table: "hotels", datum: "gcj02", skipBadRows: true, replaceSample: true };
  await operator.post("/admin/imports", { ...options, fileId: body.id });
  const preview = () => page.getByRole("button", { name: "Preview" }).click();
  const buffer = Buffer.from(
    "门店,携程网,美团酒店,小红书,合计\n云杉3号店,900,500,40,1440\n外滩店,800,300,0,1100",
  );

  await openConsole(page, operator, "imports/create");
  await choose(page, "What the file holds", "Guests");
  await page.locator("input[type=file]").setInputFiles({ name: "渠道.csv", mimeType: "", buffer });
  await choose(page, "Year", "Same for every row");
  await page.getByLabel("Year of every row").fill("2025");
  await preview();
  await page.getByPlaceholder("Choose or type a known word").click();
  await page.getByRole("option", { name: "ota" }).click();
  await page.getByRole("combobox", { name: "外滩店" }).fill("云杉 17号");
  await page.getByRole("option", { name: "云杉酒店17号店" }).click();
  await preview();
  await expect(page.getByRole("row", { name: "云杉3号店 云杉酒店3号店 Shanghai" })).toBeVisible();
  await expect(page.getByRole("row", { name: "外滩店 云杉酒店17号店 Shanghai" })).toBeVisible();
  await page.getByRole("button", { name: "Import", exact: true }).click();
  await expect(page.getByText("Imported. Any hotel")).toBeVisible();

  await page.getByRole("menuitem", { name: "Hotels" }).click();
  await page.getByPlaceholder("Name, address or ID").fill("7号店");
  await expect(page.getByRole("row", { name: "云杉酒店" })).toHaveCount(2);
});
