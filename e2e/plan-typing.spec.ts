import type { LeasePlan, SiteReport } from "@hotel-invest/common/report";
import type { Page } from "@playwright/test";
import type { TestUser } from "./support/backend.ts";
import { answer, button, field } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

/** Opens a new report's plan from the report, and gives a reader of the plan on the server. */
async function openPlan(page: Page, user: TestUser, plan: LeasePlan) {
  const request = { lat: 31.2304, lng: 121.4737, radiusKm: 3, plan };
  const { id } = (await user.post<SiteReport>("/site-reports", request)).body;
  await page.goto(`/reports/${id}`);
  await button(page, /lease plan/i).click();
  return async () => (await user.get<SiteReport>(`/site-reports/${id}`)).body.plan;
}

async function retype(page: Page, label: string, text: string) {
  await field(page, label).clear();
  await field(page, label).pressSequentially(text);
}

test("a faulty text leaves the plan as it was on entering the field, and leaving asks", async ({
  page,
  signIn,
}) => {
  const stored = await openPlan(page, await signIn({ credits: 1 }), { adrCents: 50_000 });
  await retype(page, "Upfront investment", "2000万");
  await field(page, "Upfront investment").blur();
  const limit = await page.getByTestId("plan-walk-away-rent").textContent();

  await field(page, "Upfront investment").press("End");
  await field(page, "Upfront investment").pressSequentially("多");
  await expect(page.getByText("Not in use. The plan keeps 20,000,000 yuan.")).toBeVisible();
  await retype(page, "Upfront investment", "9OO万");
  await expect(field(page, "Upfront investment")).toHaveValue("9OO万");
  await expect(page.getByTestId("plan-walk-away-rent")).toHaveText(limit!);

  await button(page, "Back").click();
  await answer(page, "Keep editing");
  await expect(page.getByText("Not used until corrected: Upfront investment")).toBeVisible();
  await button(page, "Back").click();
  await answer(page, "Discard");
  await expect(page.getByTestId("walk-away-rent")).toHaveText(limit!);
  await expect.poll(stored).toMatchObject({ upfrontCents: 2_000_000_000 });
});

test("a rent outlasts what is typed and deleted in another box, and a valid one ends a fault", async ({
  page,
  signIn,
}) => {
  const rent = { cents: 40_000_000, per: "month" } as const;
  const stored = await openPlan(page, await signIn({ credits: 1 }), { rent });
  await field(page, "Yearly rent").pressSequentially("4");
  await expect(field(page, "Monthly rent")).toHaveValue("");
  await field(page, "Yearly rent").press("Backspace");
  await expect(field(page, "Monthly rent")).toHaveValue("400000");

  await field(page, "Rent per m² a day").pressSequentially("3,5");
  await expect(page.getByText("Not used until corrected: Rent per m² a day")).toBeVisible();
  await expect(field(page, "Monthly rent")).toHaveValue("400000");
  await field(page, "Yearly rent").pressSequentially("500万");
  await expect(field(page, "Rent per m² a day")).toHaveValue("");
  await expect(page.getByText("Not used until corrected")).toHaveCount(0);
  await expect.poll(stored).toMatchObject({ rent: { cents: 500_000_000, per: "year" } });

  await field(page, "Yearly rent").blur();
  await field(page, "Yearly rent").clear();
  await expect.poll(stored).toEqual({ tier: "midscale" });
});
