import { randomUUID } from "node:crypto";
import { liveListing } from "../server/src/test/listings.ts";
import { openConsole } from "./support/console.ts";
import { answer, button, pickImage, sendMessage } from "./support/controls.ts";
import { expect, test as base } from "./support/test.ts";

async function startChat(buyer, seller, operator) {
  const listing = await liveListing(seller, operator);
  const subject = { subjectType: "listing", subjectId: listing.id };
  const { id } = (await buyer.post("/conversations", subject)).body;
  const path = `/conversations/${id}/messages`;
  return {
    id,
    listing,
    buyer,
    seller,
    say: (user, text) => user.post(path, { clientId: randomUUID(), text }),
    stored: async () => (await buyer.get(path)).body.items.map(({ text }) => text),
  };
}

/** Each test has a chat about a live listing, and its page is the buyer's. */
const test = base.extend<{ chat: Awaited<ReturnType<typeof startChat>> }>({
  chat: async ({ signIn, backend, operator }, use) =>
    use(await startChat(await signIn(), await backend.signUp(), operator)),
});

const bubble = (page, text) => page.getByTestId("message").filter({ hasText: text });

test("two people talk with text and images, and unread counts clear", async ({
  page,
  openAs,
  chat,
}) => {
  await page.goto(`/chat/${chat.id}`);
  await sendMessage(page, "长".repeat(2001));
  await expect(page.getByRole("alert")).toHaveText("Must be at most 2000 characters");
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("长".repeat(2001));
  await sendMessage(page, "<b>Is it available?</b>");
  await pickImage(page, "Send an image", "not an image");
  await expect(page.getByRole("alert")).toContainText("not a JPEG, PNG or WebP");
  await pickImage(page, "Send an image");
  await expect.poll(chat.stored).toEqual(["<b>Is it available?</b>", null]);

  const other = await openAs(chat.seller);
  await other.goto("/messages");
  await expect(other.getByRole("tab", { name: "Messages" })).toContainText("2");
  await other.getByLabel("2 unread").click();
  await expect(bubble(other, "<b>Is it available?</b>")).toBeVisible();
  await expect(other.getByTestId("message").locator("img")).toHaveJSProperty("naturalWidth", 60);
  await sendMessage(other, "Yes, come and see");
  await expect(bubble(page, "Yes, come and see")).toBeVisible();
  await expect(page.getByTestId("message")).toHaveCount(3);

  await other.getByRole("button", { name: "Back" }).click();
  await expect(other.getByRole("button", { name: "Yes, come and see" })).toBeVisible();
  await expect(other.getByLabel("2 unread")).toHaveCount(0);
  await expect(other.getByRole("tab", { name: "Messages" })).not.toContainText("2");
});

test("a chat reads offline, and what was typed is sent once, in order, after a restart", async ({
  page,
  chat,
}) => {
  await chat.say(chat.seller, "Welcome");
  await page.goto(`/chat/${chat.id}`);
  await expect(bubble(page, "Welcome")).toBeVisible();

  await page.route("**/api/**", (route) => route.abort());
  await sendMessage(page, "First");
  await sendMessage(page, "Second");
  await expect(bubble(page, "Second")).toContainText("Will be sent when you're online");
  await page.reload();
  await expect(bubble(page, "Welcome")).toBeVisible();
  await expect(bubble(page, "First")).toContainText("Will be sent");

  await page.unrouteAll();
  await expect.poll(chat.stored).toEqual(["Welcome", "First", "Second"]);
  await expect(page.getByTestId("message")).toHaveText(["Second", "First", "Welcome"]);
});

test("two tabs keep each other's unsent messages, and sign out together", async ({
  page,
  context,
  chat,
}) => {
  const [first, second] = [page, await context.newPage()];
  for (const tab of [first, second]) {
    await tab.goto(`/chat/${chat.id}`);
    await expect(tab.getByRole("textbox", { name: "Message" })).toBeVisible();
  }
  await context.route("**/api/**", (route) => route.abort());
  await sendMessage(first, "From the first");
  await expect(bubble(second, "From the first")).toContainText("Will be sent");
  await sendMessage(second, "From the second");
  await expect(bubble(first, "From the second")).toContainText("Will be sent");
  await first.close();
  await second.reload();
  await context.unroute("**/api/**");
  await expect.poll(chat.stored).toEqual(["From the first", "From the second"]);
  await expect(second.getByTestId("message")).toHaveText(["From the second", "From the first"]);

  const third = await context.newPage();
  await third.goto("/settings");
  await third.getByRole("button", { name: "Sign out" }).click();
  await expect(second.getByTestId("message")).toHaveCount(0);
});

test("a chat outlives its listing and its seller, and a refused message keeps its text", async ({
  page,
  chat,
}) => {
  await chat.say(chat.buyer, "Mine");
  await chat.say(chat.seller, "Theirs");
  await chat.seller.delete(`/listings/${chat.listing.id}`);
  await page.goto(`/chat/${chat.id}`);
  await expect(page.getByText("listing no longer available")).toBeVisible();
  await expect(bubble(page, "Theirs")).toBeVisible();

  await chat.seller.delete("/me");
  await sendMessage(page, "Still there?");
  await expect(bubble(page, "Still there?")).toContainText(
    "Not sent · This user has deleted their account",
  );
  await page.reload();
  await expect(page.getByRole("heading", { name: "Deleted user" })).toBeVisible();
  await expect(bubble(page, "Still there?")).toContainText("Not sent");
  await page.getByRole("button", { name: "Discard" }).click();
  await expect(page.getByTestId("message")).toHaveText(["Mine"]);
});

test("a long chat opens at its end, and polls only in the foreground", async ({ page, chat }) => {
  for (let count = 1; count <= 55; count++) await chat.say(chat.seller, `Line ${count}.`);
  await page.clock.install();
  await page.goto(`/chat/${chat.id}`);
  await expect(bubble(page, "Line 55.")).toBeInViewport();
  // Lines are drawn in batches, and each batch moves the button.
  await expect(bubble(page, "Line 6.")).toHaveCount(1);
  await page.getByRole("button", { name: "Earlier messages" }).click();
  await expect(bubble(page, "Line 1.")).toHaveCount(1);

  const becomes = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  await becomes("hidden");
  const asked = [];
  page.on(
    "request",
    (request) => /messages|unread/.test(request.url()) && asked.push(request.url()),
  );
  await page.clock.fastForward(60_000);
  await chat.say(chat.seller, "While away");
  await page.clock.fastForward(60_000);
  expect(asked).toEqual([]);
  await becomes("visible");
  await expect.poll(() => asked.join()).toContain("messages?after=55");
  await expect(bubble(page, "While away")).toHaveCount(1);
});

test("a user reports and blocks a pest, and the operator suspends them", async ({
  page,
  signIn,
  backend,
  operator,
  openAs,
}) => {
  const [user, pest] = [await signIn(), await backend.signUp()];
  const { id: subjectId } = await liveListing(user, operator);
  const { id } = (await pest.post("/conversations", { subjectType: "listing", subjectId })).body;
  const pester = async (clientId) =>
    (await pest.post(`/conversations/${id}/messages`, { clientId, text: "Buy my coins" })).body;
  await pester("1");
  await page.goto(`/chat/${id}`);
  await button(page, "Report").click();
  await page.getByRole("dialog").getByRole("textbox").fill("Sells coins");
  await answer(page, "Send report");
  await button(page, "Block this user").click();
  await answer(page, "Block");
  await expect(button(page, "Unblock")).toBeVisible();
  expect((await pester("2")).code).toBe("blocked");

  const desk = await openConsole(await openAs(), operator, "reports");
  await desk.getByRole("article").filter({ hasText: "Buy my coins" }).getByRole("link").click();
  await button(desk, "Suspend account").click();
  await expect(button(desk, "Lift suspension")).toBeVisible();
  expect((await pester("3")).code).toBe("account_suspended");
});
