import { PRODUCTS } from "@hotel-invest/common/accounts";
import { expect, test } from "./support/test.ts";

test("acceptance check 11: a cancelled or failed purchase changes no entitlement", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  const before = (await user.get("/entitlements")).body;
  await page.goto("/membership");

  await page.getByTestId("buy-credit-10").click();
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect(page.getByText("Purchase cancelled")).toBeVisible();
  await page.getByTestId("buy-member-month").click();
  await page.getByRole("button", { name: "Fail" }).click();
  await expect(page.getByText("The payment failed")).toBeVisible();

  await expect(page.getByTestId("credits-left")).toHaveText("Credits left1");
  expect((await user.get("/entitlements")).body).toEqual(before);
});

test("a guest's purchase resumes after sign-in, and ends on the screen that asked", async ({
  page,
  completeSignIn,
}) => {
  await page.goto("/me");
  await page.getByRole("button", { name: "Membership and credits" }).click();
  await page.getByTestId("buy-credit-10").click();
  await completeSignIn();
  await page.getByRole("button", { name: "Pay" }).click();
  await expect(page).toHaveURL("/me");
  await expect(page.getByTestId("credits-left")).toHaveText("Credits left10");

  await page.getByRole("button", { name: "Buy credits" }).click();
  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("Nothing to restore")).toBeVisible();
  await page.getByRole("button", { name: "Credit history" }).click();
  await expect(page.getByText("+10")).toBeVisible();
});

test("the district that led to Membership is the one unlocked, and only once", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto("/membership?district=310115");
  await expect(page.getByRole("combobox", { name: "District" })).toHaveValue("310115");
  await page.getByTestId("buy-district-unlock").click();
  await page.getByRole("button", { name: "Pay" }).click();
  await expect(page.getByText(/Shanghai · Pudong/)).toBeVisible();
  await expect(page.getByTestId("buy-district-unlock")).toHaveCount(0);
  expect((await user.get("/entitlements")).body.items).toContainEqual(
    expect.objectContaining({ kind: "districtUnlock", scope: "310115" }),
  );
});

test("a district unlock that was paid for but never stored is restored, and spent on any district", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.route("**/api/entitlements/confirm", (route) => route.abort());
  await page.goto("/membership?district=310115");
  await page.getByTestId("buy-district-unlock").click();
  await page.getByRole("button", { name: "Pay" }).click();
  await expect(page.getByText(/as soon as the server confirms/)).toBeVisible();
  await page.goto("/api/health");
  await page.evaluate(() => localStorage.removeItem("persist:receipts"));
  await page.unrouteAll();

  await page.goto("/membership?district=310101");
  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("isn't used yet")).toBeVisible();
  await page.getByRole("button", { name: "Unlock District unlock" }).click();
  await expect(page.getByText(/Shanghai · Huangpu/)).toBeVisible();
  await expect(page.getByText("isn't used yet")).toHaveCount(0);
  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("Nothing to restore")).toBeVisible();
  expect((await user.get("/entitlements")).body.items).toContainEqual(
    expect.objectContaining({ kind: "districtUnlock", scope: "310101" }),
  );
});

test("a backend without a store shows prices and how to reach the operator", async ({
  page,
  backend,
}) => {
  const { body } = await backend.guest.get("/service");
  const json = { ...body, billing: "offline", contact: "Call 400-000-0000" };
  await page.route("**/api/service", (route) => route.fulfill({ json }));
  await page.goto("/membership");
  await expect(page.getByText("Call 400-000-0000")).toBeVisible();
  await expect(page.getByText("Yearly membership")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Buy/ })).toHaveCount(0);
});

test("field case Network: with only the backend reachable the app is online, until that goes", async ({
  page,
  context,
  signIn,
}) => {
  await signIn({ credits: 3 });
  const probe = page.waitForResponse("**/api/health");
  await page.goto("/membership");
  await probe;
  await expect(page.getByTestId("buy-credit-1")).toBeEnabled();

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByTestId("buy-credit-1")).toBeDisabled();
  await expect(page.getByTestId("credits-left")).toHaveText("Credits left3");
  await context.setOffline(false);
  await expect(page.getByTestId("buy-credit-1")).toBeEnabled();
});

test("a call that hangs shows a skeleton, gives up after 15 s, and can be retried", async ({
  page,
}) => {
  await page.route("**/api/products", () => undefined, { times: 1 });
  await page.goto("/membership");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await page.getByRole("button", { name: "Retry" }).click({ timeout: 30_000 });
  await expect(page.getByText("Yearly membership")).toBeVisible();
});

test("Credit history lists a membership", async ({ page, signIn }) => {
  await signIn({ products: ["member-month"] });
  await page.goto("/credit-history");
  await expect(page.getByText(PRODUCTS["member-month"].name.en)).toBeVisible();
});
