import type { Page } from "@playwright/test";
import { newEmail } from "./support/backend.ts";
import { button } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const storage = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test("sign-in names a bad number and a wrong code beside their fields, then returns", async ({
  page,
  backend,
}) => {
  await page.goto("/me");
  await button(page, "Sign in").click();
  await page.getByLabel("Mobile number").fill("12345");
  await button(page, "Send code").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a valid mobile number");

  await page.getByLabel("Mobile number").fill("138 0013 8000");
  await button(page, "Send code").click();
  const code = await backend.codeFor("+8613800138000");
  await page.getByLabel("Six-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText(/code/i);
  await expect(page.getByLabel("Six-digit code")).toHaveAttribute("aria-invalid", "true");

  await page.getByLabel("Six-digit code").fill(code);
  await expect(page).toHaveURL("/me");
  await expect(page.getByTestId("credits-left")).toHaveText("Credits left0");
});

test("sign-in offers a retry while the backend is unreachable, and hides what isn't set up", async ({
  page,
}) => {
  await page.route("**/api/service", (route) => route.abort());
  await page.goto("/sign-in");
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");

  const signIn = { phone: false, email: true, passkey: false };
  await page.route("**/api/service", (route) => route.fulfill({ json: { mode: "demo", signIn } }));
  await button(page, "Retry").click();
  await expect(page.getByLabel("E-mail address")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Phone" })).toHaveCount(0);
  await expect(button(page, "Use a passkey")).toHaveCount(0);
});

test("a passkey that was added in Settings signs the same person in", async ({ page, signIn }) => {
  const user = await signIn({ credits: 2 });
  const browser = await page.context().newCDPSession(page);
  await browser.send("WebAuthn.enable");
  await browser.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto("/settings");
  await button(page, "Add a passkey").click();
  await expect(button(page, "Remove")).toBeVisible();

  await button(page, "Sign out").click();
  await expect.poll(async () => (await user.get("/me")).status).toBe(401);
  await expect.poll(() => storage(page)).not.toContain(user.id);

  await button(page, "Sign in").click();
  await button(page, "Use a passkey").click();
  await expect(page.getByTestId("credits-left")).toHaveText("Credits left2");
});

test("the profile is saved, typed text isn't lost unasked, and the language stays", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto("/settings");
  await button(page, /^Profile/).click();
  await page.getByLabel("Name").fill("王丽");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, /^City/).click();
  await page.getByRole("combobox", { name: "Province" }).selectOption("Jiangsu");
  await page.getByRole("combobox", { name: "City" }).selectOption("Wuxi");
  await button(page, "Done").click();
  await button(page, /^City.*Wuxi/).click();
  await page.getByRole("searchbox").fill("xian");
  await button(page, /^Xi.?an$/).click();
  await page.getByRole("checkbox", { name: "Owner" }).click();
  await button(page, "Save").click();
  await expect(page).toHaveURL("/settings");
  expect((await user.get("/me")).body).toMatchObject({
    displayName: "王丽",
    city: "610100",
    roles: ["investor", "owner"],
  });

  await page.getByRole("radio", { name: "中文" }).click();
  await page.getByRole("radio", { name: "深色" }).click();
  await expect.poll(() => storage(page)).toContain("dark");
  await page.goto("/me");
  await expect(page.getByText("投资人 · 业主 · 西安")).toHaveCSS("color", "rgb(168, 168, 168)");
});

test("an account is deleted only after a confirmation, and leaves nothing on the phone", async ({
  page,
  backend,
  completeSignIn,
}) => {
  const email = newEmail();
  const user = await backend.signUp({ email, credits: 1 });
  await page.goto("/me");
  await button(page, "Sign in").click();
  await completeSignIn(email);
  await button(page, "Settings").click();
  await button(page, "Delete account").click();
  await button(page, "Cancel").click();
  expect((await user.get("/me")).status).toBe(200);

  await button(page, "Delete account").click();
  await button(page, "Delete for good").click();
  await expect(page.getByText("You're browsing as a guest")).toBeVisible();
  expect((await user.get("/me")).status).toBe(401);
  await expect.poll(() => storage(page)).not.toContain(user.id);
});

test("a session that ended while the app was closed opens one sign-in over the first screen", async ({
  page,
  signIn,
  completeSignIn,
}) => {
  const user = await signIn({ credits: 1 });
  await user.post("/auth/sign-out");
  await page.goto("/credit-history");
  await completeSignIn(user.email);
  await expect(page).toHaveURL("/credit-history");
  await expect(page.getByText("+1", { exact: true })).toBeVisible();
});
