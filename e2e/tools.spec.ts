import type { Page } from "@playwright/test";
import { openConsole } from "./support/console.ts";
import { field } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

async function chooseShanghai(page: Page) {
  await button(page, /^City:/).click();
  await page.getByRole("dialog").getByRole("button", { name: "Shanghai" }).click();
}

async function pinTheBund(page: Page) {
  await page.getByRole("searchbox").fill("外滩");
  await button(page, /外滩/).first().click();
}

test("industry data charts the country and a city, and a district once it is unlocked", async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto("/industry");
  const occupancy = page.getByTestId("industry-occupancy");
  await expect(occupancy).toContainText(/\d\d\.\d%/);
  await expect(page.getByText("Sample data")).toBeVisible();

  await chooseShanghai(page);
  await field(page, "District").selectOption("310101");
  await expect(occupancy).toHaveCount(0);
  const coverage = page.getByText(/Occupancy: \d+ months/).filter({ visible: true });
  await expect(coverage).toBeVisible();
  await button(page, "Unlock this district").click();
  await expect(page.getByTestId("buy-district-unlock")).toBeVisible();
  await expect(coverage).toBeVisible();
  await page.getByTestId("buy-district-unlock").click();
  await button(page, /^Pay/).click();
  await expect(occupancy).toBeVisible();

  await field(page, "District").selectOption("310104");
  await expect(button(page, "Unlock this district")).toBeVisible();
});

test("a district with no data is neither locked nor sold", async ({ page, signIn }) => {
  await signIn();
  // The server's answer for an empty district, whatever the sample holds there.
  await page.route("**/api/indicators?*districtCode=310151*", (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, sample: true } }),
  );
  await page.goto("/industry");
  await chooseShanghai(page);
  await field(page, "District").selectOption("310151");
  await expect(page.getByText("No data for this area yet")).toBeVisible();

  await page.goto("/membership?district=310151");
  await expect(page.getByText("This district has no data to unlock yet.")).toBeVisible();
  await page.getByTestId("buy-district-unlock").click();
  await expect(button(page, /^Pay/)).toHaveCount(0);
});

test("a brand that an operator creates is found, read, and handed to the calculator", async ({
  page,
  operator,
}) => {
  await openConsole(page, operator, "brands/create");
  const fields = {
    name: "Harbour Test Inn",
    segment: "商务",
    rank: "9000",
    franchiseFeeCents: "20万",
    feePerRoomCents: "3000",
    minRooms: "80",
  };
  for (const [name, text] of Object.entries(fields))
    await page.locator(`[name=${name}]`).fill(text);
  await page.getByRole("combobox", { name: /Tier/ }).click();
  await page.getByRole("option", { name: "Upscale" }).click();
  await button(page, "Save").click();
  await page.getByPlaceholder("Search").fill("Harbour");
  await page.getByText("Harbour Test Inn").click();
  await page.locator("[name=policyText]").fill("Ten-year term.");
  await button(page, "Save").click();
  await expect(page).toHaveURL(/#\/brands(\?|$)/);

  await page.goto("/brands");
  await expect(page.getByText("Sample data")).toBeVisible();
  await page.getByRole("searchbox").fill("harbour");
  await page.getByRole("combobox", { name: "Tier" }).selectOption("economy");
  await expect(page.getByText("No brands found")).toBeVisible();
  await page.getByRole("combobox", { name: "Tier" }).selectOption("upscale");
  await page.getByText("Harbour Test Inn").click();
  await expect(page.getByText("Ten-year term.")).toBeVisible();
  await button(page, "Estimate return").click();
  await expect(field(page, "Upfront investment")).toHaveValue("440000");
  await expect(page.getByText("only the brand's fees")).toBeVisible();
});

test("brand match takes rooms from the area, and they carry over to a scenario", async ({
  page,
  signIn,
}) => {
  const user = await signIn();
  await page.goto("/brand-match");
  await chooseShanghai(page);
  await field(page, "Budget for brand fees").fill("80万");
  await field(page, "Property area").fill("4000");
  await expect(field(page, "Rooms")).toHaveValue("100");
  await field(page, "Rooms").fill("90");
  await field(page, "Target segment").selectOption({ label: "Business" });
  await button(page, "Find brands").click();

  await expect(page.getByText("Shanghai · 90 rooms")).toBeVisible();
  await expect(page.getByTestId("brand-match")).toHaveCount(10);
  await expect(page.getByTestId("brand-match").first()).toContainText(
    /\d\d\/35.*\/25.*25\/25.*\d\/15/,
  );

  await button(page, "View brand").first().click();
  await button(page, "Estimate return").click();
  const [rooms, upfront] = ["Rooms", "Upfront investment"].map((name) =>
    page.getByRole("textbox", { name }),
  );
  await expect(rooms).toHaveValue("90");
  await field(page, "Average daily rate").fill("300");
  await field(page, "Occupancy").fill("0.8");
  const feesFor90 = Number(await upfront.inputValue());
  await button(page, "Save scenario").click();
  await expect(page.getByText("Scenario saved")).toBeVisible();

  await page.goto("/scenarios");
  await expect(page.getByText("only the brand's fees")).toBeVisible();
  await button(page, "Open in calculator").click();
  await rooms.fill("120");
  await expect.poll(async () => Number(await upfront.inputValue())).toBeGreaterThan(feesFor90);
  await button(page, "Save scenario").click();
  await expect
    .poll(async () => (await user.get("/roi-scenarios")).body)
    .toMatchObject({ items: [{ inputs: { rooms: 120 }, brandFees: {} }] });
  await upfront.fill("900万");
  await expect(page.getByText("only the brand's fees").filter({ visible: true })).toHaveCount(0);
});

test("an owner enters a month, reads both scores, and corrects a cost", async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto("/operations");
  await button(page, "Enter a month").click();
  const books = { "Hotel name": "Bund Inn", Rooms: "100", Revenue: "90万" };
  for (const [label, text] of Object.entries(books)) await field(page, label).fill(text);
  await field(page, "Tier").selectOption("midscale");
  await pinTheBund(page);
  await button(page, "Save and analyse").click();
  await expect(page.getByText("Enter at least one cost")).toBeVisible();
  await field(page, "Rent").fill("81万");
  await button(page, "Save and analyse").click();

  await expect(page.getByTestId("score-health")).toContainText("Cost health0");
  await expect(page.getByTestId("score-competitiveness")).toContainText(/Competitiveness\d+/);
  await expect(page.getByTestId("cost-rent")).toContainText(/90\.0%.*median.*Within 3 km/);
  await expect(page.getByText("Left blank, so not scored: Staff")).toBeVisible();

  await button(page, "Edit figures").click();
  await field(page, "Rent").fill("9000");
  await field(page, "Energy").fill("6");
  await button(page, "Save and analyse").click();
  await expect(page.getByTestId("score-health")).toContainText("Cost health100");
  await expect(page.getByTestId("cost-energy")).toContainText("Check this");
  await expect(page.getByTestId("cost-energy")).not.toContainText("In line");
});

test("one credit finds clients even if the reply is lost; they can be followed, and read offline", async ({
  page,
  context,
  signIn,
}) => {
  const user = await signIn({ credits: 2 });
  await page.goto("/clients");
  await pinTheBund(page);
  await expect(page.getByText("you have 2")).toBeVisible();
  await page.route("**/api/client-searches", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, "Find companies").click();
  await expect(page.getByText("you have 1")).toBeVisible();
  await button(page, "Find companies").click();
  await button(page, "Search again").click();

  const nearest = page.getByTestId("company-row").first();
  await expect(nearest).toContainText(/staff · \d\.\d\d km · (Huangpu|Hongkou|Pudong)/);
  await nearest.getByRole("button", { name: "Follow" }).click();
  await expect
    .poll(async () => (await user.get("/favourites")).body)
    .toMatchObject({ items: [{ targetType: "company" }] });
  expect((await user.get("/entitlements")).body).toMatchObject({ creditsLeft: 1 });

  await button(page, "Back").click();
  await context.setOffline(true);
  await expect(button(page, "Find companies")).toBeDisabled();
  await button(page, /Within 3 km/).click();
  await expect(nearest).toBeVisible();
});

test("a search that the user owns is offered free, even from beyond the list's first page", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 22 });
  const { id } = (await user.post("/client-searches", { cityCode: "310000" })).body;
  for (let later = 0; later < 20; later++)
    await user.post("/client-searches", { lat: 31.2304, lng: 121.4737, radiusKm: 2 });
  await page.goto("/clients");
  await page.getByRole("radio", { name: "Large firms in a city" }).click();
  await expect(button(page, /^Open your result/)).toHaveCount(0);
  await chooseShanghai(page);
  await button(page, /^Open your result of .*, free/).click();
  await expect(page).toHaveURL(`/clients/${id}`);
  expect((await user.get("/entitlements")).body).toMatchObject({ creditsLeft: 1 });
});
