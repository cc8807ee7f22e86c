import type { CityTable } from "@hotel-invest/common/industry";
import type { SiteReport } from "@hotel-invest/common/report";
import { expect, test } from "./support/test.ts";

test("from a budget and a city to a pin's report, with the heat map kept offline", async ({
  page,
  context,
  signIn,
}) => {
  const user = await signIn({ credits: 2 });
  const shownReport = async () =>
    (await user.get<SiteReport>(`/site-reports/${new URL(page.url()).pathname.split("/").at(-1)}`))
      .body;
  await page.goto("/evaluate?lat=31.3&lng=120.62");
  await expect(page.getByRole("button", { name: "Run report" })).toBeEnabled();
  await page.getByRole("button", { name: "City report" }).click();
  await page.getByRole("button", { name: "Run city report" }).click();
  await page.waitForURL(/\/reports\//);
  const areas = page.getByTestId("scan-area").filter({ visible: true });
  await expect(areas).toHaveCount(10);
  const { areas: ranked, scan } = await shownReport();

  await context.setOffline(true);
  await page.getByRole("textbox", { name: "Budget" }).fill("4");
  await page.getByRole("textbox", { name: "Budget" }).blur();
  await expect(page.getByTestId("budget-opens")).toContainText(
    /Economy.*Up to \d+ rooms.*Out of reach: Midscale/,
  );
  await expect(page.getByRole("radio", { name: "Economy" })).toBeChecked();
  await expect(areas.first()).toContainText(ranked!.economy[0].nameEn);

  await page.getByRole("button", { name: "Open the map" }).click();
  await page.getByRole("button", { name: "1", exact: true }).last().press("Enter");
  await expect(areas).toHaveCount(1);
  expect(scan!.tiers.economy!.bands).toMatch(/^[1-5]{500,}$/);

  await context.setOffline(false);
  await areas.getByRole("button").click();
  await page.getByRole("button", { name: "Run report" }).click();
  await page.waitForURL(/\/reports\/[^/]+$/);
  const { lat, lng, nameEn } = ranked!.economy[0];
  expect(await shownReport()).toMatchObject({ lat, lng, name: nameEn, plan: { tier: "economy" } });
});

test("the table of cities sorts by any column, and opens a city", async ({ page, backend }) => {
  const { items } = (await backend.guest.get<CityTable>("/indicators/cities")).body;
  const dearest = items.reduce((best, city) => (city.adrCents! > best.adrCents! ? city : best));
  await page.goto("/industry");
  await page.getByRole("button", { name: "Compare cities" }).click();
  await page.getByRole("button", { name: "ADR" }).click();
  await expect(page.getByTestId("city-row").first()).toContainText(dearest.nameEn);
  await page.getByTestId("city-row").first().click();
  await expect(page).toHaveURL(new RegExp(`cityCode=${dearest.cityCode}`));
});
