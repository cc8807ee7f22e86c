import { testReceipt } from "@hotel-invest/common/accounts";
import type { Page } from "@playwright/test";
import type { Backend } from "./support/backend.ts";
import { answer, button, field } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const HUANGPU = "310101";
const XUHUI = "310104";

const district = (page: Page) => field(page, "District").filter({ visible: true });

async function askToUnlockHuangpu(page: Page) {
  await page.goto("/");
  await button(page, /Industry data/).click();
  await button(page, /^City:/).click();
  await page.getByRole("dialog").getByRole("button", { name: "Shanghai" }).click();
  await district(page).selectOption(HUANGPU);
  await button(page, "Unlock this district").click();
}

async function ownerOfHuangpu(backend: Backend) {
  const owner = await backend.signUp();
  const receipt = testReceipt("district-unlock", owner.id);
  await owner.post("/entitlements/confirm", { receipt, scope: HUANGPU });
  return owner;
}

test("buying another district than the one asked about names it, and lands on its data", async ({
  page,
  completeSignIn,
}) => {
  await askToUnlockHuangpu(page);
  await completeSignIn();
  await expect(page.getByTestId("buy-district-unlock")).toBeVisible();
  await district(page).selectOption(XUHUI);
  await page.getByTestId("buy-district-unlock").click();
  await expect(page.getByRole("dialog")).toContainText("Shanghai · Xuhui");
  await answer(page, "Pay");
  await expect(page.getByTestId("industry-occupancy")).toBeVisible();
  await expect(district(page)).toHaveValue(XUHUI);
  await button(page, "Back").click();
  await expect(page).toHaveURL("/");
});

test("a guest who owns the district sees its data on signing in", async ({
  page,
  backend,
  completeSignIn,
}) => {
  const { email } = await ownerOfHuangpu(backend);
  await askToUnlockHuangpu(page);
  await completeSignIn(email);
  await expect(page.getByTestId("industry-occupancy")).toBeVisible();
  await expect(page).toHaveURL(/\/industry/);
});

test("a guest who owns the district is not sold it again on signing in", async ({
  page,
  backend,
  completeSignIn,
}) => {
  const { email } = await ownerOfHuangpu(backend);
  await page.goto(`/membership?district=${HUANGPU}`);
  await page.getByTestId("buy-district-unlock").click();
  await completeSignIn(email);
  await expect(page.getByText("You already own this district")).toBeVisible();
  await expect(button(page, "Pay")).toHaveCount(0);
});
