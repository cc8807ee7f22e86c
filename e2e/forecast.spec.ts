import { brandsIn, outlookFor } from "@hotel-invest/common/forecast";
import type { SiteReport } from "@hotel-invest/common/report";
import { connect } from "../server/src/db/connect.ts";
import { addHotels, bareHotels, PEOPLES_SQUARE } from "../server/src/test/market.ts";
import { createStorage } from "../server/src/test/storage.ts";
import { openConsole } from "./support/console.ts";
import { backendFixture, expect, test } from "./support/test.ts";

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

/** Back-testing the whole sample would take far longer. */
async function oneChain() {
  const storage = await createStorage();
  const { db, close } = await connect(storage);
  const hotels = bareHotels(PEOPLES_SQUARE).map((hotel) => ({
    ...hotel,
    brand: "A",
    tierOrigin: "stated" as const,
  }));
  await addHotels(db, hotels).finally(close);
  return storage;
}

const onOneChain = test.extend({ backend: backendFixture(oneChain) });

onOneChain(
  "the console shows a city's error, and marks its list complete",
  async ({ page, operator }) => {
    await openConsole(page, operator, "coverage");
    await page.getByRole("textbox", { name: "Search" }).fill("Shanghai");
    await expect(page.getByText(/On 20 chain hotels .* off by a median/)).toBeVisible();
    await expect(page.getByRole("row", { name: /Shanghai/ })).toContainText(
      /%Tier median .*%\sIn range/,
    );

    const complete = page.getByRole("switch", { name: "Shanghai: list complete" });
    await complete.click();
    await expect(complete).toBeChecked();
  },
);
