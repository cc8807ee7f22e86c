import AxeBuilder from "@axe-core/playwright";
import { newEmail } from "./support/backend.ts";
import { openConsole } from "./support/console.ts";
import { expect, test } from "./support/test.ts";

test.use({ viewport: { width: 1280, height: 800 } });

async function askForCode(page, email) {
  await page.getByLabel("Phone or e-mail").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
}

async function enterCode(page, code) {
  await page.getByLabel("Code", { exact: true }).fill(code);
  await page.getByRole("button", { name: "Sign in" }).click();
}

test("only an operator gets in, at the page that they asked for", async ({ page, backend }) => {
  await page.goto("/admin/#/products");
  await askForCode(page, "12345");
  await expect(page.getByText("Enter a valid mobile number")).toBeVisible();

  const stranger = newEmail();
  await askForCode(page, stranger);
  await enterCode(page, await backend.codeFor(stranger));
  await expect(page.getByText("This account is not an operator")).toBeVisible();

  await askForCode(page, "operator@example.com");
  const code = await backend.codeFor("operator@example.com");
  await enterCode(page, code === "000000" ? "000001" : "000000");
  await expect(page.getByText("That code is wrong")).toBeVisible();
  expect(
    (await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze()).violations,
  ).toEqual([]);
  await enterCode(page, code);
  await expect(page.getByRole("cell", { name: "Yearly membership" })).toBeVisible();

  await page.getByRole("button", { name: "English" }).click();
  await page.getByRole("menuitem", { name: "中文" }).click();
  await expect(page.getByRole("cell", { name: "年度会员" })).toBeVisible();
  await page.getByRole("button", { name: "operator@example.com" }).click();
  await page.getByRole("menuitem", { name: "退出登录" }).click();
  await expect(page.getByLabel("手机号或邮箱")).toBeVisible();
});

test.describe("signed in", () => {
  test("a payment is granted once, and lands in the ledger and the audit log", async ({
    page,
    operator,
    backend,
  }) => {
    const buyer = await backend.signUp();
    await openConsole(page, operator, "users");
    await page.getByPlaceholder("Name, phone or e-mail").fill(buyer.email);
    await expect(page.getByRole("row")).toHaveCount(2);
    await page.getByRole("cell", { name: buyer.email }).click();

    const dialog = page.getByRole("dialog");
    async function grant(reference) {
      await dialog.getByLabel("Payment reference").fill(reference);
      await dialog.getByRole("button", { name: "Confirm" }).click();
    }
    await page.getByRole("button", { name: "Grant a purchase" }).click();
    await grant("");
    await expect(dialog.getByText("This is required")).toBeVisible();
    await grant("ICBC-2031");
    await expect(page.getByRole("row", { name: "Added by the operator +10" })).toBeVisible();
    await page.getByRole("button", { name: "Grant a purchase" }).click();
    await grant("icbc-2031");
    await expect(dialog.getByText("This payment has already been granted")).toBeVisible();
    expect((await buyer.get("/entitlements")).body.creditsLeft).toBe(10);

    await dialog.getByRole("button", { name: "Cancel" }).click();
    await page.getByRole("menuitem", { name: "Audit log" }).click();
    await expect(
      page.getByRole("row", { name: /operator@example\.com.*Granted a purchase.*ICBC-2031/ }),
    ).toHaveCount(1);
  });

  test("a district is granted by its name", async ({ page, operator, backend }) => {
    const buyer = await backend.signUp();
    await openConsole(page, operator, `users/${buyer.id}/show`);
    await page.getByRole("button", { name: "Grant a purchase" }).click();
    await page.getByRole("combobox", { name: "Product" }).click();
    await page.getByRole("option", { name: "District unlock" }).click();
    await page.getByLabel("Payment reference").fill("ICBC-2032");
    await page.getByRole("button", { name: "Confirm" }).click();
    await expect(page.getByRole("dialog").getByText("Name the district to unlock")).toBeVisible();
    await page.getByRole("combobox", { name: "City" }).fill("Shanghai");
    await page.getByRole("option", { name: "Shanghai" }).click();
    await page.getByRole("combobox", { name: /^District/ }).click();
    await page.getByRole("option", { name: "Pudong" }).click();
    await page.getByRole("button", { name: "Confirm" }).click();
    await expect(page.getByRole("row", { name: "District unlock 1 310115" })).toBeVisible();
  });

  test("a price is typed in yuan and reaches the app in fen", async ({
    page,
    operator,
    backend,
  }) => {
    await openConsole(page, operator, "products/client-finder-year");
    await expect(page.getByLabel("Price", { exact: true })).toHaveValue("998");
    await page.getByLabel("Price", { exact: true }).fill("1。2。3");
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByText("Enter a number")).toBeVisible();
    await page.getByLabel("Price", { exact: true }).fill("1,019.99");
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByRole("cell", { name: "¥1,019.99" })).toBeVisible();
    expect((await backend.guest.get("/products")).body.items.at(-1).priceCents).toBe(101_999);
  });

  test("a later page of a list survives a reload", async ({ page, operator, backend }) => {
    const emails = Array.from({ length: 11 }, (_, n) => `paged-${n}@example.com`);
    for (const email of emails) await backend.signUp({ email });
    await openConsole(page, operator, `users?filter={"q":"paged-"}&perPage=5&page=2`);
    await expect(page.getByRole("cell", { name: "paged-" })).toHaveText(
      emails.slice(1, 6).reverse(),
    );
    await page.getByRole("button", { name: "Go to next page" }).click();
    await expect(page.getByRole("cell", { name: "paged-" })).toHaveText([emails[0]]);
    await page.reload();
    await expect(page.getByRole("cell", { name: "paged-" })).toHaveText([emails[0]]);
    await expect(page.getByRole("button", { name: "Go to next page" })).toBeDisabled();
  });
});
