/** What is around every screen: the first script, sheets, and the privacy notice. */
import { button, field } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

test("the page's own scripts hold no schema, map, appraisal or export code, which follows unasked", async ({
  page,
}) => {
  const scripts = new Map();
  page.on("response", async (reply) => {
    if (reply.url().endsWith(".js")) scripts.set(new URL(reply.url()).pathname, await reply.text());
  });
  const html = await (await page.goto("/")).text();
  const late = ["ZodError", "leaflet-pane", "walkAwayRent", "spreadsheetml"];
  const lateIn = (paths) =>
    late.filter((word) => paths.some((path) => scripts.get(path).includes(word)));
  await expect.poll(() => lateIn([...scripts.keys()])).toEqual(late);
  expect(lateIn(html.match(/\/assets\/[^"]+\.js/g))).toEqual([]);
});

test("a screen that can't be downloaded says so, and opens after a reload", async ({ page }) => {
  await page.route("**/all-screens-*.js", (route) => route.abort());
  await page.goto("/");
  await page.getByRole("tab", { name: /Evaluate$/ }).click();
  await expect(page.getByText("This screen couldn't be downloaded")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Reload").click();
  await expect(button(page, "Run report")).toBeVisible();
});

test("a sheet is named, holds the focus, and closes by Escape or a drag", async ({ page }) => {
  await page.goto("/evaluate");
  const sheet = page.getByRole("dialog", { name: "City report" });
  await button(page, "City report").press("Enter");
  await expect(sheet).toBeFocused();
  await button(sheet, /^City:/).click();
  await field(page, "Search by name or pinyin").fill("Wuxi");
  await button(page, "Wuxi").click();
  await expect(button(sheet, "City: Wuxi")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(button(page, "City report")).toBeFocused();

  await page.keyboard.press("Enter");
  // The sheet ignores a drag in its first half second.
  await expect(async () => {
    await sheet.getByRole("heading").hover();
    await page.mouse.down();
    await page.mouse.move(170, 840, { steps: 8 });
    await page.mouse.up();
    await expect(sheet).toHaveCount(0, { timeout: 2000 });
  }).toPass({ timeout: 15_000 });
  await page.getByRole("radio", { name: "5 km" }).click();
});

test.describe("on a phone that gives only a coarse position", () => {
  test.use({
    permissions: ["geolocation"],
    geolocation: { latitude: 31.2304, longitude: 121.4737, accuracy: 3000 },
  });

  test("the pin has to be confirmed before a report can be paid for", async ({ page }) => {
    await page.goto("/evaluate");
    await expect(page.getByText("This position is only approximate")).toBeVisible();
    await expect(button(page, "Run report")).toHaveCount(0);
    await button(page, "Confirm pin").click();
    await expect(button(page, "Run report")).toBeEnabled();
  });

  test("no position is read until the operator's notice is agreed to, once a policy", async ({
    page,
    backend,
  }) => {
    const service = {
      ...(await backend.guest.get("/service")).body,
      privacyUrl: "https://example.com/privacy",
      icpNumber: "沪ICP备00000000号-1A",
    };
    await page.route("**/api/service", (route) => route.fulfill({ json: service }));
    await page.addInitScript(`{
      const read = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
      navigator.geolocation.getCurrentPosition = (...args) => ((window.located = true), read(...args));
    }`);
    const notice = page.getByRole("dialog", { name: "Your privacy" });
    await page.goto("/evaluate");
    await expect(notice.getByRole("link")).toHaveText(["Privacy policy", service.icpNumber]);
    await button(notice, "Decline and only browse").click();
    await expect(page.getByTestId("listing-card").first()).toBeVisible();
    await expect(page.getByRole("link", { name: service.icpNumber })).toBeVisible();

    await page.getByRole("tab", { name: /Evaluate$/ }).click();
    await expect(page.getByText("Run report")).toBeAttached();
    expect(await page.evaluate("window.located")).toBeUndefined();
    await button(notice, "Agree and continue").click();
    await expect(button(page, "Confirm pin")).toBeVisible();
    expect(await page.evaluate("window.located")).toBe(true);

    await page.goto("/settings");
    await expect(page.getByRole("link", { name: "Privacy policy" })).toBeVisible();
    await expect(notice).toHaveCount(0);
    service.privacyUrl += "?v=2";
    await page.reload();
    await expect(notice).toBeVisible();
  });
});
