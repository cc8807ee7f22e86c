import type { Page } from "@playwright/test";
import type { TestUser } from "./support/backend.ts";
import { expect, test } from "./support/test.ts";

const BUND = "/evaluate?lat=31.24&lng=121.49&label=The%20Bund";
const REPORT_PAGE = /\/reports\/[\da-f-]{36}$/;

const runButton = (page: Page) => page.getByRole("button", { name: "Run report" });
const searchBox = (page: Page) => page.getByRole("searchbox");
const position = (page: Page) => page.getByTestId("site-position");

async function pickFirstMatch(page: Page, text: string) {
  await searchBox(page).fill(text);
  await page.getByTestId("place-match").first().click();
}

async function runReport(page: Page) {
  await runButton(page).click();
  await expect(page).toHaveURL(REPORT_PAGE);
}

async function holdings(user: TestUser) {
  const { creditsLeft } = (await user.get<{ creditsLeft: number }>("/entitlements")).body;
  const { items } = (await user.get<{ items: object[] }>("/site-reports")).body;
  return { creditsLeft, reports: items };
}

test("acceptance check 7: one credit buys a 3 km report, and a second report opens Membership", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  await page.goto(BUND);
  await expect(page.getByTestId("report-cost")).toHaveText("Costs 1 credit · 1 credit left");
  await expect(page.getByRole("listitem", { name: "Guest sources: included" })).toBeVisible();
  await runReport(page);
  await expect(page.getByRole("heading", { name: "The Bund" }).last()).toBeVisible();

  await page.goBack();
  await expect(page.getByTestId("report-cost")).toHaveText("Costs 1 credit · 0 credits left");
  await expect(page.getByRole("button", { name: /^Open your report of/ })).toBeVisible();
  await page.getByRole("radio", { name: "5 km" }).click();
  await runButton(page).click();
  await expect(page.getByTestId("credits-left")).toContainText("0");

  await page.getByTestId("buy-credit-1").click();
  await page.getByRole("button", { name: "Pay" }).click();
  await expect(page).toHaveURL(/\/evaluate/);
  await expect(page.getByTestId("report-cost")).toHaveText("Costs 1 credit · 1 credit left");
  await expect(position(page)).toContainText("31.240000, 121.490000");
  await expect(page.getByRole("radio", { name: "5 km" })).toBeChecked();
  expect(await holdings(user)).toMatchObject({ creditsLeft: 1, reports: [{ radiusKm: 3 }] });
});

test("acceptance check 8: the radius can only be 2, 3, 4 or 5 km", async ({ page }) => {
  await page.goto(`${BUND}&radiusKm=6`);
  const radii = page.getByRole("radiogroup", { name: "Radius" }).getByRole("radio");
  await expect(radii).toHaveText(["2 km", "3 km", "4 km", "5 km"]);
  await expect(radii.nth(1)).toBeChecked();
  // Held for a moment, as a finger would.
  await radii.nth(1).press("ArrowRight", { delay: 100 });
  await expect(radii.nth(2)).toBeChecked();
});

test("acceptance check 12: with location denied, a guest searches an address, signs in and runs the report", async ({
  page,
  context,
  backend,
  completeSignIn,
}) => {
  const user = await backend.signUp({ credits: 1 });
  await context.grantPermissions([]);
  await page.goto("/evaluate");
  await expect(page.getByText("Your location isn't available")).toBeVisible();
  await page.getByRole("button", { name: "Search", exact: true }).click();
  await expect(searchBox(page)).toBeFocused();
  await pickFirstMatch(page, "成都市春熙路");
  await expect(position(page)).toContainText("Chengdu");

  await runButton(page).click();
  await completeSignIn(user.email);
  await expect(page.getByTestId("report-cost")).toContainText("1 credit left");
  await runReport(page);
  expect(await holdings(user)).toMatchObject({ reports: [{ name: "春熙路", cityCode: "510100" }] });
});

test("field case Map: an address that isn't found still leads to a report, by a pin placed by hand", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  await page.goto("/evaluate");
  await searchBox(page).fill("不存在的某个地方");
  await expect(page.getByText("Nothing found.")).toBeVisible();

  await pickFirstMatch(page, "上海市徐汇区不存在路1号");
  await expect(page.getByRole("button", { name: "Confirm pin" })).toBeVisible();
  await expect(runButton(page)).toHaveCount(0);
  const centre = await position(page).innerText();
  await page.getByTestId("map").click({ position: { x: 230, y: 240 } });
  await expect(position(page)).not.toContainText(centre.slice(-10));
  await runReport(page);
  expect(await holdings(user)).toMatchObject({ reports: [{ name: null, cityCode: "310000" }] });
});

test("field case Map: the device's position is converted once, and stays put when saved", async ({
  page,
  context,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 31.2304, longitude: 121.4737 });
  await page.goto("/evaluate");
  await expect(position(page)).toContainText("31.228458, 121.478223");
  await page.reload();
  await runReport(page);
  expect(await holdings(user)).toMatchObject({ reports: [{ lat: 31.228458, lng: 121.478223 }] });
});

test("field case Location: a position that never comes gives way to address search at 8 s", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await page.addInitScript("navigator.geolocation.getCurrentPosition = () => {}");
  await page.clock.install();
  await page.goto("/evaluate");
  await expect(page.getByText("Finding your location")).toBeVisible();
  await expect(searchBox(page)).toBeEditable();
  await page.clock.fastForward(8000);
  await expect(page.getByText("Your location isn't available")).toBeVisible({ timeout: 3000 });
});

test("field case Network: a report whose reply was lost is sent again after a restart, for one debit", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  await page.goto(BUND);
  await page.route("**/api/site-reports", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await route.abort("connectionreset");
  });
  await runButton(page).click();
  await expect(page.getByText("won't be charged twice")).toBeVisible();
  const afterDrop = await holdings(user);
  expect(afterDrop).toMatchObject({ creditsLeft: 0, reports: [{ name: "The Bund" }] });

  await page.unroute("**/api/site-reports");
  await page.reload();
  await runReport(page);
  expect(await holdings(user)).toEqual(afterDrop);
});

test("a listing's figures go into the plan, and a whole city can be reported", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ products: ["member-month"] });
  await page.goto(`${BUND}&rooms=88&areaSqm=oops&monthlyRentCents=15000000`);
  await expect(page.getByTestId("report-cost")).toHaveText("Included in your membership");
  await runReport(page);
  await page.goBack();
  await page.getByRole("button", { name: "City report" }).click();
  await page.getByRole("button", { name: "Run city report" }).click();
  await expect(page).toHaveURL(REPORT_PAGE);
  const { reports } = await holdings(user);
  expect(reports).toMatchObject([{ cityCode: "310000", radiusKm: null }, { radiusKm: 3 }]);
  expect(reports[1]).toHaveProperty("plan", {
    rooms: 88,
    rent: { cents: 15_000_000, per: "month" },
  });
});

test("Run is disabled where no report can be made, and offline", async ({ page, context }) => {
  await page.goto("/evaluate?lat=22.3&lng=114.17");
  await expect(page.getByText("Area not covered yet")).toBeVisible();
  await expect(runButton(page)).toBeDisabled();

  await page.goto("/evaluate?lat=39&lng=84");
  await expect(page.getByText("Too few hotels for a report")).toBeVisible();
  await expect(runButton(page)).toBeDisabled();

  await pickFirstMatch(page, "外滩");
  await expect(runButton(page)).toBeEnabled();
  await context.setOffline(true);
  await expect(runButton(page)).toBeDisabled();
});
