import type { PublicAppraisal } from "@hotel-invest/common/lease";
import type { SiteReport } from "@hotel-invest/common/report";
import type { Page } from "@playwright/test";
import type { TestUser } from "./support/backend.ts";
import { button, field } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const SHANGHAI = { lat: 31.2304, lng: 121.4737, radiusKm: 3 };
const CHENGDU = { lat: 30.657, lng: 104.08, radiusKm: 3 };

const buy = async (user: TestUser, request: object) =>
  (await user.post<SiteReport>("/site-reports", request)).body;
const onServer = async (user: TestUser, id: string) =>
  (await user.get<SiteReport>(`/site-reports/${id}`)).body;

const savedReports = (page: Page) => page.getByTestId("saved-report");

/** A phone has the app installed, so only the API goes away: the page can still be started again. */
async function cutOff(page: Page) {
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("You're offline").last()).toBeVisible();
}

const storedReports = (page: Page) =>
  page.evaluate(`new Promise(async (resolve) => {
    // Opening it before the app has would create it without its store.
    if ((await indexedDB.databases()).length === 0) return resolve(0);
    indexedDB.open("keyval-store").onsuccess = ({ target: { result } }) => {
      const keys = result.transaction("keyval").objectStore("keyval").getAllKeys();
      keys.onsuccess = () => resolve(keys.result.filter((key) => key.includes("/reports/")).length);
    };
  })`);

test("a pin leads to a walk-away rent and the evidence for each tier", async ({ page, signIn }) => {
  const user = await signIn({ credits: 1 });
  await page.goto("/evaluate?lat=31.2304&lng=121.4737");
  await button(page, "Run report").click();
  await expect(page.getByTestId("walk-away-rent")).toHaveText(/^¥\d+\.\d\d\/m²\/day$/);
  const id = page.url().split("/").at(-1)!;
  const { tiers } = await onServer(user, id);
  const adr = (tier: "economy" | "midscale") =>
    `¥${Math.round(Number(tiers[tier].tier_adr.value) / 100)}`;
  await expect(page.getByTestId("figure-tier_adr")).toContainText(adr("midscale"));
  await expect(page.getByTestId("strengths").getByRole("button")).toHaveCount(3);
  await page.getByRole("radio", { name: "Economy" }).click();
  await expect(page.getByTestId("figure-tier_adr")).toContainText(adr("economy"));
  await page.getByRole("radio", { name: "Midscale" }).click();

  const readOut = page.getByTestId("chart-read-out").first();
  const latest = await readOut.innerText();
  await page
    .getByRole("img", { name: /^Median list price by month\. All tiers: from/ })
    .click({ position: { x: 60, y: 60 } });
  await expect(readOut).not.toHaveText(latest, { useInnerText: true });
});

test("acceptance check 9: offline, a saved report opens after a restart, a new one can't be run, and edits wait", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 2 });
  // Bought on another phone, and never opened on this one.
  const { id } = await buy(user, { ...SHANGHAI, name: "People's Square" });
  await page.goto("/reports");
  await expect(savedReports(page)).toHaveCount(1);
  await expect.poll(() => storedReports(page)).toBe(1);

  await cutOff(page);
  await savedReports(page).click();
  await expect(page.getByTestId("walk-away-rent")).toContainText("¥");
  await expect(page.getByRole("heading", { name: "Guest sources" })).toBeAttached();
  await field(page, "Rooms").fill("88");
  await expect
    .poll(() => page.evaluate(`localStorage.getItem("persist:outbox")`))
    .toContain("rooms");
  await page.reload();
  await expect(field(page, "Rooms")).toHaveValue("88");
  await page.goto("/evaluate?lat=30.657&lng=104.08");
  await expect(button(page, "Run report")).toBeDisabled();
  expect((await onServer(user, id)).plan).toBeNull();

  await page.unroute("**/api/**");
  await page.evaluate(`dispatchEvent(new Event("online"))`);
  await expect.poll(async () => (await onServer(user, id)).plan).toMatchObject({ rooms: 88 });
});

test("a change of tier on one phone keeps what another has typed since", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  const { id } = await buy(user, { ...SHANGHAI, plan: { rooms: 90, adrCents: 30_000 } });
  await page.goto(`/reports/${id}/indicators`);
  await button(page, "Back").click();
  await expect(page.getByTestId("walk-away-rent")).toBeVisible();
  await user.patch(`/site-reports/${id}`, { terms: { adrCents: 45_000 } });
  await page.getByRole("radio", { name: "Economy" }).click();
  await expect
    .poll(async () => (await onServer(user, id)).plan)
    .toEqual({ rooms: 90, adrCents: 45_000, tier: "economy" });
});

test("saved reports are named, searched, compared and deleted", async ({ page, signIn }) => {
  const user = await signIn({ credits: 3 });
  const plan = { adrCents: 30000, occupancy: 0.8 };
  const shanghai = await buy(user, { ...SHANGHAI, plan });
  const chengdu = await buy(user, { ...CHENGDU, plan: { adrCents: 27000, occupancy: 0.7 } });
  const city = await buy(user, { cityCode: "330100" });
  await page.goto("/reports");
  await expect.poll(() => storedReports(page)).toBe(3);

  await page.getByRole("button", { name: /^Rename or delete Huangpu/ }).click();
  await field(page, "Name").fill("Old cinema");
  await button(page, "Save").click();
  await page.getByRole("searchbox").fill("cinema 上海");
  await expect(savedReports(page)).toHaveText([/^Old cinema/]);
  await expect.poll(async () => (await onServer(user, shanghai.id)).name).toBe("Old cinema");
  await page.getByRole("searchbox").clear();

  await button(page, "Compare").click();
  await page.getByRole("checkbox", { name: /Chengdu/ }).click();
  await page.getByRole("checkbox", { name: /Old cinema/ }).click();
  await button(page, "Compare 2 reports").click();
  const rents = page.getByTestId("compare-At a glance walk_away_rent");
  for (const { id } of [chengdu, shanghai]) {
    const { body } = await user.get<PublicAppraisal>(`/site-reports/${id}/appraisal`);
    await expect(rents).toContainText(`¥${(body.walkAwayRentCents! / 100).toFixed(2)}`);
  }
  await expect(rents.getByRole("img", { name: "leads" })).toHaveCount(1);
  await expect(page.getByTestId("compare-assumed adr")).toContainText("your figure");
  await page.getByRole("radio", { name: "Plan 2 (Old cinema) for all" }).click();
  await expect(page.getByTestId("compare-assumed adr")).toContainText(/forecast.*forecast/);

  await page.goto(`/reports/${city.id}/indicators`);
  await page.getByRole("searchbox").fill("nearest rival");
  await expect(page.getByTestId("indicator-rival_km")).toContainText("Doesn't apply");

  await page.goto(`/reports/${city.id}`);
  await expect(page.getByText(/^Whole city/)).toBeVisible();
  await button(page, "Rename or delete").click();
  await button(page, "Delete report").click();
  await button(page, "Delete").click();
  await expect(page.getByText("Report deleted")).toBeVisible();
  await page.goto("/reports");
  await expect(savedReports(page)).toHaveCount(2);
  expect((await user.get(`/site-reports/${city.id}`)).status).toBe(404);
  await expect.poll(() => storedReports(page)).toBe(2);
});

test("on a full disk, reports are still listed and opened from the server", async ({
  page,
  signIn,
}) => {
  await buy(await signIn({ credits: 1 }), SHANGHAI);
  await page.addInitScript(`IDBObjectStore.prototype.put = () => {
    throw new DOMException("The disk is full", "QuotaExceededError");
  };`);
  await page.goto("/reports");
  await savedReports(page).click();
  await expect(page.getByTestId("walk-away-rent")).toContainText("¥");
});
