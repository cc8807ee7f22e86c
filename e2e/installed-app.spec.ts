import { button } from "./support/controls.ts";
import { startHttpsProxy } from "./support/https-proxy.ts";
import { test as base, expect } from "./support/test.ts";

const test = base.extend({
  async https({ backend }, use) {
    const https = await startHttpsProxy(backend.url);
    await use(https);
    https.stop();
  },
  baseURL: ({ https }, use) => use(https.url),
  // A private window can't install an app, and a service worker needs a certificate that passes.
  async context({ playwright, launchOptions, baseURL }, use) {
    const args = [...launchOptions.args, "--ignore-certificate-errors"];
    const context = await playwright.chromium.launchPersistentContext("", {
      ...launchOptions,
      args,
      baseURL,
    });
    await use(context);
    await context.close();
  },
});

const untilInstalled = (page) =>
  expect.poll(() => page.evaluate("navigator.serviceWorker.controller?.state")).toBe("activated");

const setHidden = (page, hidden) =>
  page.evaluate(`{
    Object.defineProperty(document, "hidden", { value: ${hidden}, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }`);

test("on HTTPS the app can be installed, and opens a report with the server gone", async ({
  page,
  context,
  https,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  const { body: report } = await user.post("/site-reports", {
    lat: 31.2304,
    lng: 121.4737,
    radiusKm: 3,
    name: "People's Square",
  });
  await page.goto(`/reports/${report.id}`);
  await expect(page.getByTestId("report-scroll")).toBeVisible();
  await untilInstalled(page);
  const devtools = await context.newCDPSession(page);
  expect(await devtools.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
  for (const path of ["/admin/", "/api/health"])
    expect((await page.goto(path)).fromServiceWorker()).toBe(false);

  https.stop();
  await devtools.send("Network.clearBrowserCache");
  const reopened = await context.newPage();
  await page.close();
  await reopened.goto("/reports");
  await reopened.getByText("People's Square").click();
  await expect(reopened.getByTestId("report-scroll")).toBeVisible();
  await expect(reopened.getByText("You're offline").last()).toBeVisible();
});

test("an open app takes up a new release, but never over a form", async ({
  page,
  https,
  backend,
}) => {
  await page.goto("/sign-in");
  await page.getByTestId("sign-in-address").fill("138");
  await untilInstalled(page);

  async function release(path, type, from, to) {
    const body = (await (await fetch(backend.url + path)).text()).replace(from, to);
    https.replaced.set(path, { type, body });
  }
  await release("/index.html", "text/html", "<body>", '<body id="next">');
  await release("/sw.js", "text/javascript", /(?<=index\.html",revision:")/, "next");
  await page.evaluate(
    "navigator.serviceWorker.oncontrollerchange = () => (window.changed = true), 0",
  );
  await setHidden(page, false);
  await expect.poll(() => page.evaluate("window.changed")).toBe(true);

  await setHidden(page, true);
  await setHidden(page, false);
  await expect(page.getByTestId("sign-in-address")).toHaveValue("138");
  await button(page, "Back").click();
  await expect(page.getByTestId("listing-card").first()).toBeVisible();
  await expect(page.locator("#next")).toHaveCount(0);
  await setHidden(page, true);
  await expect(page.locator("#next")).toBeAttached();
});
