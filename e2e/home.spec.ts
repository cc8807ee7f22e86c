import { openConsole } from "./support/console.ts";
import { expect, test } from "./support/test.ts";

const TILES = {
  "Site evaluation": "/evaluate",
  Listings: "/listings",
  "Industry data": "/industry",
  Brands: "/brands",
  "Operations analysis": "/operations",
  "Client finder": "/clients",
  Mall: "/mall",
  Academy: "/academy",
  Events: "/events",
};

test("each of Home's nine tiles opens its module, Site evaluation first", async ({ page }) => {
  await page.goto("/");
  for (const [index, [name, path]] of Object.entries(TILES).entries()) {
    const tile = page.getByRole("button").nth(index);
    await expect(tile).toContainText(name);
    await tile.click();
    await expect(page).toHaveURL(path);
    await page.goBack();
    await expect(page).toHaveURL("/");
  }
});

test("Home shows listings, the next event and news, also when the backend can't be reached", async ({
  page,
}) => {
  async function expectContent() {
    await expect(page.getByTestId("listing-card")).toHaveCount(3);
    await expect(page.getByRole("button", { name: "酒店选址与租金谈判" })).toBeVisible();
    await expect(page.getByRole("button", { name: "先核对这五份材料" })).toBeVisible();
  }
  await page.goto("/");
  await expectContent();
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expectContent();
});

test("a session that ran out opens Sign in over Home, even if the server answers first", async ({
  page,
}) => {
  const session = { token: '"ran-out"', user: JSON.stringify({ id: "someone" }) };
  await page.addInitScript(
    (stored) => localStorage.setItem("persist:session", stored),
    JSON.stringify(session),
  );
  // Unsent work can be refused this early; the listings stand in for it.
  await page.route("**/api/listings?*", (route) => route.fulfill({ status: 401 }), { times: 1 });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  await page.goto("/");
  await expect(page).toHaveURL("/sign-in");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/");
  await expect(page.getByRole("button", { name: "Site evaluation" })).toBeVisible();
});

test("an article written in the console is read in the app, as text", async ({
  page,
  openAs,
  operator,
}) => {
  const desk = await openConsole(await openAs(), operator, "articles/create");
  await desk.getByLabel("Title").fill("Rents level off");
  await desk.getByLabel("Text").fill("First paragraph.\n\n<i>Second</i> paragraph.");
  await desk.getByRole("button", { name: "Save" }).click();
  await expect(desk.getByRole("cell", { name: "Rents level off" })).toBeVisible();

  await page.goto("/news");
  await page.getByRole("button", { name: "Rents level off" }).click();
  await expect(page.getByRole("heading", { name: "Rents level off" })).toBeVisible();
  await expect(page.getByText("<i>Second</i> paragraph.", { exact: true })).toBeVisible();
});
