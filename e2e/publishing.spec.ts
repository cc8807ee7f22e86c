import type { Page as Paged } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import type { Page } from "@playwright/test";
import { liveListing, submitListing } from "../server/src/test/listings.ts";
import type { TestUser } from "./support/backend.ts";
import { openConsole, reviewCard } from "./support/console.ts";
import { answer, button, pickImage } from "./support/controls.ts";
import {
  cards,
  decideWithReason,
  fillInListing,
  searchFor,
  textbox,
  uniqueTitle,
} from "./support/listings.ts";
import { expect, test } from "./support/test.ts";

const submit = (page: Page) => button(page, "Submit for review").last().click();
const listingsOf = async (user: TestUser) =>
  (await user.get<Paged<Listing>>("/listings/mine")).body.items;

/** Opens the form and fills it in under a title of its own, which it gives. */
async function startListing(page: Page, values: Record<string, string> = {}) {
  const title = uniqueTitle();
  await page.goto("/publish");
  await fillInListing(page, { Title: title, ...values });
  return title;
}

test("acceptance check 2: a transfer with no price is blocked, and the price field is marked", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto("/my-listings");
  await expect(page.getByText("You have no listings")).toBeVisible();
  await button(page, "Publish").last().click();
  await fillInListing(page, { Price: "" });
  await submit(page);
  await expect(page.getByText("A transfer needs a price")).toBeVisible();
  await expect(textbox(page, "Price")).toHaveAttribute("aria-invalid", "true");
  await expect(textbox(page, "Price")).toBeFocused();
  expect(await listingsOf(user)).toEqual([]);

  const asked = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await button(page, "Save draft").click();
  await expect(cards(page)).toContainText("Draft");
  await button(page, "Edit").click();
  await expect(textbox(page, "Area")).toHaveValue("3200");
});

test("acceptance check 3: a listing is pending and unlisted until the console approves it", async ({
  page,
  signIn,
  operator,
  openAs,
}) => {
  const user = await signIn();
  const title = await startListing(page);
  await pickImage(page, "Add photos", "not a picture");
  await expect(page.getByText("That file is not a JPEG, PNG or WebP image")).toBeVisible();
  await pickImage(page, "Add photos");
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await submit(page);
  await expect(cards(page)).toContainText("Pending");
  expect(await listingsOf(user)).toMatchObject([
    { title, city: "510100", priceCents: 500_000_000 },
  ]);
  await searchFor(page, title);
  await expect(page.getByText("No listings match")).toBeVisible();

  const desk = await openConsole(await openAs(), operator, "listings");
  const card = reviewCard(desk, title);
  await expect(card.getByRole("img", { name: "Photo 1" })).toHaveJSProperty("naturalWidth", 60);
  await card.getByRole("button", { name: "Approve" }).click();
  await expect(card).toHaveCount(0);

  await searchFor(page, title);
  await expect(cards(page)).toHaveText([new RegExp(title)]);
});

test("acceptance check 4: editing a live listing's title returns it to pending", async ({
  page,
  signIn,
  operator,
}) => {
  const user = await signIn();
  const { lat, lng } = await liveListing(user, operator);
  await page.goto("/my-listings");
  await expect(cards(page)).toContainText("Live");
  await button(page, "Edit").click();
  await textbox(page, "Title").fill("A better title");
  await submit(page);
  await answer(page, "Submit for review");
  await expect(cards(page)).toContainText(/A better title.*Pending/);
  expect(await listingsOf(user)).toMatchObject([{ status: "pending", lat, lng }]);
});

test("an owner sees why a listing was rejected, resubmits, withdraws, closes and deletes it", async ({
  page,
  signIn,
  operator,
  openAs,
}) => {
  const [user, title] = [await signIn(), uniqueTitle()];
  await submitListing(user, { title });
  const desk = await openConsole(await openAs(), operator, "listings");
  await decideWithReason(desk, title, "Reject", "The price lacks a zero");

  await page.goto("/my-listings");
  await expect(cards(page)).toContainText("The price lacks a zero");
  await button(page, "Edit").click();
  await expect(page.getByText("The price lacks a zero").filter({ visible: true })).toBeVisible();
  await textbox(page, "Price").fill("5000万");
  await submit(page);
  await expect(cards(page)).toContainText("Pending");
  for (const [verb, outcome] of [
    ["Withdraw", "Withdrawn"],
    ["Close listing", "Closed"],
    ["Delete", "You have no listings"],
  ]) {
    await button(page, verb).click();
    await answer(page, verb);
    await expect(page.getByText(outcome, { exact: true })).toBeVisible();
  }
});

test("field case Map: with no native map and an address that isn't found, a tap sets the pin", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await startListing(page, { Address: "Nowhere Lane 404" });
  await submit(page);
  await expect(page.getByText("This address wasn't found")).toBeVisible();
  await expect(page.getByText("Place the pin on the map")).toBeVisible();

  await textbox(page, "Address").fill("成都市武侯区");
  await submit(page);
  await expect(page.getByText("Only the area was found")).toBeVisible();
  expect(await listingsOf(user)).toEqual([]);

  await page.getByLabel("Map. Tap to place the pin.").click();
  await submit(page);
  await expect(cards(page)).toContainText("Pending");
  expect(await listingsOf(user)).toMatchObject([{ address: "成都市武侯区", city: "510100" }]);
});

test("field case Typing: pinyin after 59 characters composes into the 60th", async ({
  page,
  context,
  signIn,
}) => {
  const user = await signIn();
  const start = "酒".repeat(59);
  await startListing(page, { Title: start });
  await textbox(page, "Title").press("End");
  const keyboard = await context.newCDPSession(page);
  await keyboard.send("Input.imeSetComposition", {
    text: "dian",
    selectionStart: 4,
    selectionEnd: 4,
  });
  await expect(textbox(page, "Title")).toHaveValue(`${start}dian`);
  await keyboard.send("Input.insertText", { text: "店" });
  await submit(page);
  await expect(cards(page)).toContainText("Pending");
  expect(await listingsOf(user)).toMatchObject([{ title: `${start}店` }]);
});

test("a listing published offline survives a restart, and arrives once, located and with its photo", async ({
  page,
  context,
  signIn,
}) => {
  const user = await signIn();
  const title = uniqueTitle();
  await page.goto("/publish");
  // Only the API goes away: a phone has the app installed, where a browser must load it again.
  await context.route("**/api/**", (route) => route.abort());
  await fillInListing(page, { Title: title });
  await pickImage(page, "Add photos");
  await expect(page.getByText("the pin is placed once you are online")).toBeVisible();
  await submit(page);
  await expect(page.getByTestId("unsent-listing")).toContainText("Waiting to be sent");
  await page.reload();
  await expect(page.getByTestId("unsent-listing")).toContainText(title);
  await button(page, "Edit").click();
  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty("naturalWidth", 60);
  await button(page, "Back").click();

  // The first attempt is stored, but its answer is lost.
  await page.route("**/api/listings", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await context.unroute("**/api/**");
  await expect(page.getByTestId("unsent-listing")).toHaveCount(0, { timeout: 45_000 });
  await expect(cards(page)).toContainText("Pending");
  expect(await listingsOf(user)).toMatchObject([
    { title, city: "510100", photoUrls: [expect.any(String)] },
  ]);
});

test("a pin far from its address is questioned, and follows a corrected address", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto("/publish");
  await fillInListing(page);
  await page.getByRole("searchbox").fill("上海市外滩");
  await expect(page.getByText(/^Found: /)).toBeVisible();
  await page.getByTestId("place-match").first().click();
  await submit(page);
  await expect(page.getByRole("dialog")).toContainText(/The pin is 1,\d+ km from/);
  await answer(page, "Check it");
  await textbox(page, "Address").fill("北京市王府井");
  await submit(page);
  await expect(cards(page)).toContainText("Pending");
  expect(await listingsOf(user)).toMatchObject([{ city: "110000" }]);

  await button(page, "Edit").click();
  await textbox(page, "Title").fill("");
  await textbox(page, "Description").fill("Far below the title");
  await submit(page);
  await expect(textbox(page, "Title")).toBeInViewport();
  await button(page, "Save draft").click();
  await expect(page.getByRole("dialog")).toContainText("Take it out of review?");
  await answer(page, "Save as draft");
  await expect(cards(page)).toContainText("Draft");
});

test("deleting a waiting listing also deletes it if only its reply was lost", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await startListing(page);
  await page.route("**/api/listings", (route) => route.fetch().then(() => route.abort()));
  await submit(page);
  await expect.poll(() => listingsOf(user)).toHaveLength(1);
  await button(page.getByTestId("unsent-listing"), "Delete").click();
  await answer(page, "Delete");
  await expect(page.getByText("You have no listings")).toBeVisible();
  expect(await listingsOf(user)).toEqual([]);
});

test("a listing's page has its exact price, Back returns to it from Evaluate, and a new review is named", async ({
  page,
  backend,
  operator,
}) => {
  const owner = await backend.signUp();
  const { id } = await liveListing(owner, operator, { priceCents: 100_490_000 });
  await page.goto(`/listing/${id}`);
  await page.getByText("Evaluate this site").click();
  await expect(button(page, "Run report")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByText("¥1,004,900")).toBeVisible();
  await owner.patch(`/listings/${id}`, { rooms: 81 });
  await page.reload();
  await expect(page.getByText("Being reviewed")).toBeVisible();
});
