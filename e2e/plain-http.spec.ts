/** A phone opens the app by the computer's address, where a browser withholds its secure-context APIs. */
import { findChromium } from "./support/chromium.ts";
import { button, pickImage, sendMessage } from "./support/controls.ts";
import { cards, fillInListing } from "./support/listings.ts";
import { expect, test } from "./support/test.ts";

const HOST = "laptop.test";

test("signing in, buying, a report, publishing, a quote and chat work on a plain-HTTP host name", async ({
  playwright,
  backend,
}) => {
  const browser = await playwright.chromium.launch({
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1, MAP * ~NOTFOUND`, "--no-proxy-server"],
  });
  const page = await browser.newPage({ baseURL: backend.url.replace("localhost", HOST) });
  const errors: Error[] = [];
  page.on("pageerror", (error) => errors.push(error));
  const user = await backend.signUp();

  await page.goto("/evaluate?lat=31.24&lng=121.49&label=The%20Bund");
  expect(await page.evaluate("isSecureContext")).toBe(false);
  await button(page, "Run report").click();
  await page.getByTestId("sign-in-address").fill(user.email);
  await page.getByTestId("sign-in-send").click();
  await page.getByTestId("sign-in-code").fill(await backend.codeFor(user.email));
  await expect(page.getByTestId("report-cost")).toContainText("0 credits left");
  await button(page, "Run report").click();
  await page.getByTestId("buy-credit-1").click();
  await button(page, "Pay").click();
  await button(page, "Run report").click();
  await expect(page.getByTestId("verdict-card")).toBeVisible();

  await page.goto("/publish");
  await fillInListing(page);
  await pickImage(page, "Add photos");
  await button(page, "Submit for review").click();
  await expect(cards(page)).toContainText("Pending");

  await page.goto(`/mall/${(await user.get("/mall-items")).body.items[0].id}`);
  await button(page, "Request quote").click();
  await page.getByRole("dialog").getByRole("textbox").first().fill("For 80 rooms");
  await button(page, "Send request").click();
  await sendMessage(page, "By Friday, please");
  await expect
    .poll(async () => (await user.get("/conversations")).body.items)
    .toMatchObject([{ lastSeq: 2 }]);
  expect(errors).toEqual([]);
  await browser.close();
});
