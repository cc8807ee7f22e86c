/** SCREENSHOT_DIR keeps a picture of each screen. ALL_LOOKS=1 adds the other two pairings. */
import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { Language } from "@hotel-invest/common";
import type { Page } from "@playwright/test";
import { createContent, MARKUP, type Content } from "./every-screen/content.ts";
import { barriers, followTraffic, overflows, untranslated } from "./every-screen/inspect.ts";
import { APP_SCREENS, CONSOLE_PAGES, GUEST_SCREENS, type Screen } from "./every-screen/screens.ts";
import { openConsole } from "./support/console.ts";
import { test as base, expect } from "./support/test.ts";

const { SCREENSHOT_DIR, ALL_LOOKS } = process.env;
const PHONE = { width: 360, height: 740 };
const DESKTOP = { width: 1280, height: 800 };
const LOOKS = [
  { language: "zh", colorScheme: "light", viewport: PHONE },
  { language: "en", colorScheme: "dark", viewport: DESKTOP },
  { language: "en", colorScheme: "light", viewport: PHONE },
  { language: "zh", colorScheme: "dark", viewport: DESKTOP },
].slice(0, ALL_LOOKS ? 4 : 2) as {
  language: Language;
  colorScheme: "light" | "dark";
  viewport: typeof PHONE;
}[];

const test = base.extend<object, { content: Content }>({
  content: [
    async ({ backend, operator }, use) => use(await createContent(backend, operator)),
    { scope: "worker" },
  ],
});
test.describe.configure({ timeout: 400_000 });

const HIDDEN_HEIGHT = `Math.max(...[...document.querySelectorAll("*")]
  .filter((box) => getComputedStyle(box).overflowY === "auto")
  .map((box) => box.scrollHeight - box.clientHeight), 0)`;

/** Screens scroll inside the window, so the window grows to show the whole of one. */
async function keepPicture(page: Page, folder: string, path: string) {
  const size = page.viewportSize()!;
  const hidden = Math.min(await page.evaluate<number>(HIDDEN_HEIGHT), 6000);
  const names = [test.info().titlePath.slice(1).join(" "), path.replace(/=.*/, "")];
  await page.setViewportSize({ ...size, height: size.height + hidden });
  await page.screenshot({
    path: `${join(folder, ...names.map((n) => n.replace(/\W+/g, "_")))}.png`,
  });
  await page.setViewportSize(size);
}

/** Starting the app again for every screen would double the time that this takes. */
async function open(page: Page, url: string) {
  if (page.url() === "about:blank") return page.goto(url);
  await page.evaluate(
    `history.pushState(null, "", ${JSON.stringify(url)}); dispatchEvent(new PopStateEvent("popstate"))`,
  );
}

async function visitAll(page: Page, screens: Screen[], { ids }: Content, language: Language) {
  const traffic = followTraffic(page);
  for (const text of [MARKUP, MARKUP[0], "operator@example.com"]) traffic.content.add(text);
  const root = page.url().includes("/admin") ? "/admin/#/" : "";
  const findings: string[] = [];
  for (const { path, markup, verbatim } of screens) {
    await open(page, root + path.replace(/:(\w+)/g, (_, name) => ids[name as keyof typeof ids]));
    await traffic.settle();
    const found = [
      ...(await barriers(page)),
      ...(await overflows(page)),
      ...(verbatim ? [] : await untranslated(page, language, traffic.content)),
    ];
    if (await page.locator("[data-markup]").count()) found.push("Text became markup");
    if (markup && !(await page.getByText(MARKUP).filter({ visible: true }).count()))
      found.push("The text is missing");
    findings.push(...found.map((finding) => `${path}: ${finding}`));
    if (SCREENSHOT_DIR) await keepPicture(page, SCREENSHOT_DIR, path);
  }
  expect(findings).toEqual([]);
}

test("every route file is visited", () => {
  const routes = readdirSync(new URL("../mobile/app", import.meta.url), { recursive: true })
    .map(String)
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.tsx/g, "")}`);
  const visited = [...APP_SCREENS, ...GUEST_SCREENS].map(({ path }) =>
    path.split("?")[0].replace(/:\w+/, "[id]"),
  );
  expect(new Set(visited)).toEqual(new Set(routes));
});

for (const { language, colorScheme, viewport } of LOOKS) {
  test.describe(`${language}, ${colorScheme}, ${viewport.width} px`, () => {
    test.use({ locale: language, colorScheme, viewport });

    test("the app, signed in", async ({ openAs, content }) => {
      await visitAll(await openAs(content.user), APP_SCREENS, content, language);
    });

    test("the app, as a guest", async ({ page, content }) => {
      await visitAll(page, GUEST_SCREENS, content, language);
    });

    test("the console", async ({ page, operator, content }) => {
      await openConsole(page, operator, "audit");
      await expect(page.getByRole("menuitem").first()).toBeVisible();
      for (const entry of await page.getByRole("menuitem").all()) {
        const path = (await entry.getAttribute("href"))!.slice("#/".length);
        expect(CONSOLE_PAGES).toContainEqual(expect.objectContaining({ path }));
      }
      await visitAll(page, CONSOLE_PAGES, content, language);
    });
  });
}

test("Evaluate's panel folds away for a swipe, and comes back for a tap", async ({ page }) => {
  await page.goto("/evaluate?lat=31.24&lng=121.49");
  const run = page.getByRole("button", { name: "Run report" });
  await expect(run).toBeEnabled();
  await page.getByText("Dropped pin").dragTo(run);
  await expect(run).toBeHidden();
  await page.getByRole("button", { name: "Show the panel" }).click();
  await expect(run).toBeVisible();
});

test("a place's name stays text on the map", async ({ page }) => {
  const place = { lat: 31.245, lng: 121.48, name: MARKUP, nameEn: null, kind: "landmark" };
  await page.route("**/api/geo/map*", (route) =>
    route.fulfill({ json: { land: [], labels: [place] } }),
  );
  await page.goto("/evaluate?lat=31.24&lng=121.49");
  await expect(page.locator(".map-label")).toHaveText(MARKUP);
});
