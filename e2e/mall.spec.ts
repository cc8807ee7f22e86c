import { liveMallItem } from "../server/src/test/content.ts";
import { openConsole, reviewCard } from "./support/console.ts";
import { answer, button, pickImage, sendMessage } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

test("a guest browses the six service categories, and enquires after signing in", async ({
  page,
  completeSignIn,
}) => {
  await page.goto("/mall");
  await page.getByRole("radio", { name: "Services" }).click();
  await expect(page.getByRole("radiogroup", { name: "Category" }).getByRole("radio")).toHaveText([
    "All",
    "Expert consulting",
    "Room nights for cash",
    "Travel-platform operation",
    "Short-video marketing",
    "Traffic growth",
    "Renovation design",
  ]);
  await page.getByRole("radio", { name: "Room nights for cash" }).click();
  await expect(page.getByText("投资项目一对一诊断")).toBeHidden();
  await page.getByRole("button", { name: "淡季间夜预售换现金" }).click();
  await button(page, "Enquire").click();
  await completeSignIn();
  await expect(page).toHaveURL(/\/chat\//);
  await expect(page.getByRole("heading", { name: "示例酒店服务公司" })).toBeVisible();
});

test("a supplier publishes an item, and an operator approves it in the console", async ({
  page,
  signIn,
  openAs,
  backend,
  operator,
}) => {
  await signIn();
  await page.goto("/my-shop");
  await button(page, "Publish an item").click();
  await page.getByLabel("Title").fill("Bamboo slippers");
  await page.getByLabel("Starting price").fill("3.5");
  await button(page, "Submit for review").click();
  await expect(page.getByRole("alert")).toHaveCount(2);
  await page.getByRole("combobox", { name: "Category" }).selectOption("Guest amenities");
  await page.getByLabel("Description").fill("Washable, in three sizes");
  await pickImage(page, "Add photos");
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await button(page, "Submit for review").click();
  await expect(page.getByText("In review")).toBeVisible();
  await expect(page.getByText("From ¥3.50")).toBeVisible();

  const desk = await openConsole(await openAs(), operator, "mall-items");
  await button(reviewCard(desk, "Bamboo slippers"), "Approve").click();
  const newest = async () =>
    (await backend.guest.get("/mall-items?category=amenities")).body.items[0];
  await expect.poll(newest).toMatchObject({
    title: "Bamboo slippers",
    priceFromCents: 350,
    photoUrls: [expect.any(String)],
  });

  await page.reload();
  await button(page, "Edit").click();
  await page.getByLabel("Title").fill("Cotton slippers");
  await button(page, "Submit for review").click();
  await button(page, "Submit").click();
  await expect(page.getByText("In review")).toBeVisible();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(page.getByText("You have no items yet")).toBeVisible();
});

test("a quote request reaches the supplier, whose reply answers it", async ({
  page,
  signIn,
  openAs,
  backend,
  operator,
}) => {
  const supplier = await backend.signUp();
  const item = await liveMallItem(supplier, operator);
  await signIn();
  await page.goto(`/mall/${item.id}`);
  await button(page, "Request quote").click();
  await page.getByLabel("What do you need?").fill("White, by March");
  await page.getByLabel("Quantity").fill("1,200");
  await button(page, "Send request").click();
  await expect(page.getByTestId("message")).toContainText("quantity 1,200");

  const shop = await openAs(supplier);
  await shop.goto("/my-shop");
  await shop.getByRole("radio", { name: "Requests in" }).click();
  await expect(shop.getByText("Awaiting reply")).toBeVisible();
  await button(shop, "Open chat").click();
  await sendMessage(shop, "¥30 each");
  await expect(page.getByText("¥30 each")).toBeVisible();
  await button(shop, "Back").click();
  await expect(shop.getByText("Answered")).toBeVisible();
});
