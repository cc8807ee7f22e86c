import { brandsIn, outlookFor } from "@hotel-invest/common/forecast";
import type { SiteReport } from "@hotel-invest/common/report";
import { openConsole } from "./support/console.ts";
import { expect, test } from "./support/test.ts";

const PIN = { lat: 30.2741, lng: 120.1551, radiusKm: 2 };

test("a brand of any tier is chosen offline, and the evidence explains its price", async ({
  page,
  context,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  const { id, forecast } = (await user.post<SiteReport>("/site-reports", PIN)).body;
  const brand = brandsIn(forecast!).find(
    ({ tier, nearestKm }) => tier === "economy" && nearestKm! < 3,
  )!;
  const outlook = outlookFor(forecast!, { tier: "economy", brand: brand.name, newRooms: 100 })!;
  await page.goto(`/reports/${id}`);
  await expect(page.getByTestId("forecast-card")).toContainText(/In Hangzhou, .* invented data/);

  await page.getByText("See the evidence").click();
  await expect(page.getByTestId("evidence-hotel")).toHaveCount(6);
  await context.setOffline(true);
  await page.getByTestId("brand-picker").last().click();
  await page.getByPlaceholder("Search brands of every tier").fill(brand.name);
  await page.getByTestId("brand-choice").click();

  await expect(page.getByTestId("forecast-answer")).toContainText(
    `¥${Math.round(outlook.listPriceCents / 100)}`,
  );
  await expect(page.getByTestId("evidence-hotel").first()).toContainText(outlook.evidence[0].name);
  await expect(page.getByTestId("forecast-steps")).toContainText(
    /What the brand adds.*What the location adds.*What new supply takes away/,
  );
  await expect(page.getByText("Chains protect their hotels’ territory").last()).toBeVisible();
});

test("the console shows each city's error, and takes the operator's word on its list", async ({
  page,
  operator,
}) => {
  await openConsole(page, operator, "coverage");
  await page.getByRole("textbox", { name: "Search" }).fill("Lhasa");
  await expect(page.getByText(/off by a median .* invented data/)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole("row", { name: /Lhasa/ })).toContainText(
    /%Tier median .*%\sIn range/,
  );

  const complete = page.getByRole("switch", { name: "Lhasa: list complete" });
  await complete.click();
  await expect(complete).not.toBeChecked();
});
