import type { Page } from "@playwright/test";
import { answer, bringToFront, button, field, loseReply } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const BUND = { lat: 31.24, lng: 121.49, radiusKm: 3, name: "The Bund" };
const REPORT_PAGE = /\/reports\/[\da-f-]{36}$/;

const rows = (page: Page) => page.getByTestId("saved-report");
const creditsOf = async (user) => (await user.get("/entitlements")).body.creditsLeft;

test("another phone's change shows on opening and on coming to the front, and so does its deletion", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  const path = `/site-reports/${(await user.post("/site-reports", BUND)).body.id}`;
  await page.goto("/reports");
  await expect(rows(page)).toContainText("The Bund");
  const plan = { rooms: 100, areaSqm: 4000, rent: { cents: 900_000_000, per: "month" } };
  await user.patch(path, { plan });
  await rows(page).click();
  await expect(page.getByTestId("verdict")).toContainText(/walk away/i);

  await user.patch(path, { name: "Renamed elsewhere" });
  await bringToFront(page);
  await expect(page.getByRole("heading", { name: "Renamed elsewhere" })).toBeVisible();
  await user.delete(path);
  await bringToFront(page);
  await expect(page.getByText("This report was deleted")).toBeVisible();
});

test("Keep on this phone is one phone's setting, and a renamed report is still found by its place", async ({
  page,
  signIn,
  openAs,
}) => {
  const user = await signIn({ credits: 1 });
  await user.post("/site-reports", BUND);
  await page.goto("/reports");
  await button(page, "Rename or delete The Bund").click();
  await page.getByRole("switch", { name: "Keep on this phone" }).click();
  await field(page, "Name").fill("Mr Wang's building");
  await answer(page, "Save");
  await expect
    .poll(async () => (await user.get("/site-reports?q=bund")).body.items)
    .toMatchObject([{ name: "Mr Wang's building", saved: true }]);
  await page.context().setOffline(true);
  await expect(rows(page)).toContainText("Needs a connection");

  const other = await openAs(user);
  const fetchedAhead = other.waitForResponse(/site-reports\/[\da-f-]{36}$/);
  await other.goto("/reports");
  await fetchedAhead;
  await other.getByRole("searchbox").fill("bund");
  await expect(rows(other)).toContainText("The Bund");
  await other.route("**/api/**", (route) => route.abort());
  await rows(other).click();
  await expect(other.getByTestId("verdict-card")).toBeVisible();
});

test("after a lost reply, running 64 m away offers the report that was bought", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 2 });
  await page.goto("/evaluate?lat=31.24&lng=121.49");
  await loseReply(page, "POST", "/site-reports");
  await button(page, "Run report").click();
  await expect(page.getByText("won't be charged twice")).toBeVisible();
  await page.goto("/evaluate?lat=31.240575&lng=121.49");
  await button(page, "Run report").click();
  await expect(page.getByText("Your last run went through")).toBeVisible();
  await button(page, /^Open your report/).click();
  await expect(page).toHaveURL(REPORT_PAGE);
  expect(await creditsOf(user)).toBe(1);
});

test("a membership that ended while Evaluate was open asks before a credit goes", async ({
  page,
  signIn,
  backend,
}) => {
  const user = await signIn({ credits: 1 });
  const member = await backend.signUp({ products: ["member-month"] });
  const json = (await member.get("/entitlements")).body;
  await page.route("**/api/entitlements", (route) => route.fulfill({ json }));
  await page.goto("/evaluate?lat=31.24&lng=121.49");
  await expect(page.getByTestId("report-cost")).toHaveText("Included in your membership");
  await page.unroute("**/api/entitlements");
  await button(page, "Run report").click();
  await expect(page.getByRole("dialog")).toContainText("Your membership has ended");
  expect(await creditsOf(user)).toBe(1);
  await answer(page, "Spend 1 credit");
  await expect(page).toHaveURL(REPORT_PAGE);
  expect(await creditsOf(user)).toBe(0);
});
