import type { Page } from "@hotel-invest/common";
import type { Listing } from "@hotel-invest/common/listings";
import { liveListing } from "../server/src/test/listings.ts";
import { openConsole } from "./support/console.ts";
import { button } from "./support/controls.ts";
import { cards, decideWithReason, textbox, searchFor, uniqueTitle } from "./support/listings.ts";
import { expect, test } from "./support/test.ts";

test("acceptance check 1: a guest's Contact asks for sign-in, and then opens the chat", async ({
  page,
  completeSignIn,
}) => {
  await page.goto("/listings");
  await cards(page).first().click();
  await button(page, "Contact").click();
  await expect(page).toHaveURL(/\/sign-in/);
  await completeSignIn();
  await expect(page).toHaveURL(/\/chat\/[\da-f-]{36}/);
  await expect(textbox(page, "Message")).toBeVisible();
});

test("filters narrow the list and the map alike, and a cluster opens its listings", async ({
  page,
  backend,
}) => {
  const path = "/listings?city=510100&type=transfer&minRooms=60&maxPriceCents=700000000";
  const { items } = (await backend.guest.get<Page<Listing>>(path)).body;
  expect(items.length).toBeGreaterThan(1);

  await page.goto("/listings");
  await button(page, "City: All cities").click();
  await button(page, "Chengdu").click();
  await page.getByRole("checkbox", { name: "Transfer" }).click();
  await button(page, "Filters").click();
  await textbox(page, "Max price").fill("700万");
  await textbox(page, "Min rooms").fill("60");
  await textbox(page, "Max rooms").fill("10");
  await button(page, "Show listings").click();
  await expect(page.getByText("Must not be below the minimum")).toBeVisible();
  await textbox(page, "Max rooms").fill("");
  await button(page, "Show listings").click();
  await expect(cards(page)).toHaveCount(items.length);

  await page.getByRole("tab", { name: "Map" }).click();
  await expect(page.getByText(`${items.length} in view`)).toBeVisible();
  await page.getByRole("searchbox").fill(items[0].address);
  await expect(page.getByTestId("map-count")).toHaveText(["1"]);
  await page.getByTestId("map-count").click();
  await cards(page).click();
  await expect(page).toHaveURL(`/listing/${items[0].id}`);
});

test.describe("in Chinese", () => {
  test.use({ locale: "zh-CN" });

  test("field case Money: 2,500,000,000 fen is shown as ¥2,500万", async ({
    page,
    backend,
    operator,
  }) => {
    const priceCents = 2_500_000_000;
    const listing = await liveListing(await backend.signUp(), operator, { priceCents });
    expect(listing.priceCents).toBe(priceCents);
    await page.goto(`/listing/${listing.id}`);
    await expect(page.getByText("¥2,500万", { exact: true })).toBeVisible();
  });
});

test("Evaluate this site makes a report at the pin, with the listing's terms as its plan", async ({
  page,
  backend,
  operator,
  signIn,
}) => {
  const terms = { rooms: 96, areaSqm: 4100 };
  const { id, lat, lng } = await liveListing(await backend.signUp(), operator, {
    ...terms,
    monthlyRentCents: 38_000_000,
    priceCents: 800_000_000,
    leaseRemainingMonths: 0,
  });
  const user = await signIn({ credits: 1 });
  await page.goto(`/listing/${id}`);
  await page.getByRole("button", { name: "Evaluate this site" }).click();
  await button(page, "Run report").click();
  await expect(page).toHaveURL(/\/reports\/[\da-f-]{36}$/);

  const known = { value: expect.any(Number) };
  await expect
    .poll(async () => (await user.get(`/site-reports/${page.url().slice(-36)}`)).body)
    .toMatchObject({
      lat,
      lng,
      plan: {
        ...terms,
        takeover: true,
        rent: { cents: 38_000_000, per: "month" },
        upfrontCents: 800_000_000,
        leaseMonths: 0,
      },
      indicators: { market_rent: known, transfer_price: known, transfer_rate: known },
    });
  await expect(page.getByText("No price pays back").first()).toBeVisible();

  // An edit of one term leaves the rent that another device has set meanwhile.
  const report = `/site-reports/${page.url().slice(-36)}`;
  await page.goto(`${page.url()}/plan`);
  const rooms = page.getByRole("textbox", { name: /^Rooms/ });
  await expect(rooms).toHaveValue("96");
  await expect(page.locator('path[d*="NaN"]')).toHaveCount(0);
  const rent = { cents: 30_000_000, per: "month" };
  await user.patch(report, { terms: { rent } });
  await rooms.fill("110");
  await expect
    .poll(async () => (await user.get(report)).body.plan)
    .toMatchObject({ rooms: 110, rent });
});

test("a favourite that is reported and taken down is no longer available", async ({
  page,
  backend,
  operator,
  completeSignIn,
  openAs,
}) => {
  const title = uniqueTitle();
  await liveListing(await backend.signUp(), operator, { title });
  await searchFor(page, title);
  await cards(page).filter({ hasText: title }).click();
  await button(page, "Favourite").click();
  await completeSignIn();
  await expect(button(page, "Remove from favourites")).toBeVisible();
  await button(page, "Report").click();
  await textbox(page, "What is wrong with it?").fill("<b>Sold</b> last year");
  await button(page, "Send report").click();
  await expect(page.getByText("We will look into it")).toBeVisible();
  await page.goto("/favourites");
  await expect(page.getByText(title)).toBeVisible();

  const desk = await openAs();
  await openConsole(desk, operator, "reports");
  await expect(desk.getByText("<b>Sold</b> last year")).toBeVisible();
  await decideWithReason(desk, title, "Take down", "Already sold");
  await expect(desk.getByText(title)).toHaveCount(0);

  await page.getByText(title).click();
  await expect(page.getByText("Listing no longer available")).toBeVisible();
  await button(page, "Back").last().click();
  await expect(page.getByText("No longer available", { exact: true })).toBeVisible();
  await button(page, "Remove from favourites").click();
  await expect(page.getByText("Nothing here yet")).toBeVisible();
});
