/** What must hold on any screen. */
import { AxeBuilder } from "@axe-core/playwright";
import type { Language } from "@hotel-invest/common";
import type { Page, Request } from "@playwright/test";
import { expect } from "../support/test.ts";

const FOREIGN = { en: /\p{Script=Han}+/gu, zh: /[a-z]{3,}/gi };
/** Terms and file formats that Chinese uses as they are, and each language's own name. */
const UNTRANSLATED =
  /RevPAR|ADR|GOP|IRR|NPV|OTA|PMS|PDF|[CT]SV|xlsx?|GeoJSON|GeoNames|English|简体中文|中文/g;
/** Not content: codes, which must be put into words, and areas, which have both names. */
const CODE = /^[a-z_]+([A-Z][a-z]+)*$/;
const AREAS = "/api/cities";
/** Nothing reads these replies to their end. */
const ENDLESS = /\/api\/(health|videos)/;

function textsIn(value: unknown): string[] {
  if (typeof value === "string") return value.split("\n").map((line) => line.trim());
  if (!value || typeof value !== "object" || ("nameEn" in value && value.nameEn)) return [];
  return Object.values(value).flatMap(textsIn);
}

/** Follows a page's requests, to know when it is at rest and which of its texts are content. */
export function followTraffic(page: Page) {
  const open = new Set<Request>();
  const content = new Set<string>();
  page.on("request", (request) => !ENDLESS.test(request.url()) && open.add(request));
  page.on("requestfailed", (request) => open.delete(request));
  page.on("requestfinished", async (request) => {
    if (request.url().includes("/api/") && !request.url().includes(AREAS)) {
      const reply = request.response().then((response) => response?.json());
      for (const text of textsIn(await reply.catch(() => null))) content.add(text);
    }
    open.delete(request);
  });

  async function settle(): Promise<void> {
    let before = "";
    const isAtRest = async () => {
      const earlier = before;
      before = await page.locator("body").innerText();
      const loading = await page.locator("[role=progressbar]:not([aria-valuenow])").count();
      return before !== "" && before === earlier && open.size + loading === 0;
    };
    // Coverage waits for a back-test of the whole sample.
    await expect.poll(isAtRest, { intervals: [100], timeout: 120_000 }).toBe(true);
  }

  return { content, settle };
}

const SHOWN_TEXTS = `[
  ...document.body.innerText.split("\\n"),
  ...[...document.querySelectorAll("[aria-label], [placeholder]")].flatMap((element) =>
    ["aria-label", "placeholder"].map((name) => element.getAttribute(name) ?? "")),
]`;

export async function untranslated(page: Page, language: Language, content: Set<string>) {
  const isForeign = (text: string) => text.search(FOREIGN[language]) >= 0;
  const written = [...content]
    .filter((text) => isForeign(text) && !CODE.test(text))
    .sort((a, b) => b.length - a.length);
  const shown = new Set(await page.evaluate<string[]>(SHOWN_TEXTS));
  // These are hotels' names, cut short.
  for (const caption of await page.locator(".map-caption").allInnerTexts()) shown.delete(caption);
  return [...shown]
    .filter(isForeign)
    .filter((line) => {
      const ours = written.reduce((rest, text) => rest.replaceAll(text, " "), line);
      return isForeign(ours.replace(UNTRANSLATED, ""));
    })
    .map((line) => `Untranslated: ${line}`);
}

/** Text past the window's edge, unless it is in a map or in something that scrolls sideways. */
const OVERFLOWING = `[...document.body.querySelectorAll("*")].filter((element) => {
  const { left, right, width } = element.getBoundingClientRect();
  if (element.children.length || !element.textContent || width === 0) return false;
  if ((left > -1 && right < innerWidth + 1) || element.closest(".leaflet-container")) return false;
  for (let box = element; box; box = box.parentElement) {
    if (/auto|scroll/.test(getComputedStyle(box).overflowX)) return false;
  }
  return element.checkVisibility({ visibilityProperty: true });
}).map((element) => element.textContent)`;

export async function overflows(page: Page): Promise<string[]> {
  const texts = await page.evaluate<string[]>(OVERFLOWING);
  if (await page.evaluate("document.documentElement.scrollWidth > innerWidth")) texts.push("page");
  return texts.map((text) => `Too wide: ${text}`);
}

export async function barriers(page: Page): Promise<string[]> {
  // No page has frames, so axe can do without the second tab that it opens for them.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes: [node] }) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`);
}
