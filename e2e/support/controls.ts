/** Finds and works the app's controls as a person would: by what they say. */
import type { Locator, Page } from "@playwright/test";
import { blankImage } from "../../server/src/test/listings.ts";

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

/** Presses the button of that name in the open dialog. */
export const answer = (page: Page, name: string) => button(page.getByRole("dialog"), name).click();

/** Presses a button that asks for a picture, and picks `content`, or else a PNG 60 px wide. */
export async function pickImage(page: Page, buttonName: string, content?: string) {
  const buffer = content ? Buffer.from(content) : await blankImage(60, 40).png().toBuffer();
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer });
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await button(page, "Send").click();
}

/** The next request of this method to `path` is carried out, but its answer never arrives. */
export async function loseReply(page: Page, method: string, path: string) {
  let isLost = false;
  await page.route(`**/api${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

export const bringToFront = (page: Page) =>
  page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
