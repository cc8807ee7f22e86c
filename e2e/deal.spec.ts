import type { PublicAppraisal } from "@hotel-invest/common/lease";
import type { LeasePlan, SiteReport } from "@hotel-invest/common/report";
import type { Page } from "@playwright/test";
import type { TestUser } from "./support/backend.ts";
import { answer, button } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const PIN = { lat: 31.2304, lng: 121.4737 };

/** Opens a new report, and gives readers of its plan and appraisal on the server. */
async function openReport(page: Page, user: TestUser, plan?: LeasePlan) {
  const { id } = (await user.post<SiteReport>("/site-reports", { ...PIN, radiusKm: 3, plan })).body;
  await page.goto(`/reports/${id}`);
  return {
    stored: async () => (await user.get<SiteReport>(`/site-reports/${id}`)).body.plan,
    appraisal: async () => (await user.get<PublicAppraisal>(`/site-reports/${id}/appraisal`)).body,
  };
}

// By role, which leaves out the same box on the report underneath the plan.
const box = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

async function type(page: Page, texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    await box(page, label).clear();
    await box(page, label).pressSequentially(text);
  }
}

test("a lease typed on the card gets a verdict, and the plan gives the manual's figures", async ({
  page,
  signIn,
}) => {
  const { stored } = await openReport(page, await signIn({ credits: 1 }));
  await button(page, "See the verdict").click();
  await expect(page.getByText("A verdict needs the rent.")).toBeVisible();
  await type(page, { "Floor area": "4000", Rent: "15" });
  await button(page, "See the verdict").click();
  await expect(page.getByTestId("verdict")).toHaveText("Walk away");
  await expect(page.getByTestId("strengths")).toHaveCount(0);

  await button(page, "Open the plan").click();
  await type(page, { Rent: "1.50" });
  await expect(page.getByTestId("plan-verdict")).toHaveText("Go");
  for (const group of [/^Occupancy and ADR/, /^Fees and VAT/, /^Borrowing/])
    await button(page, group).click();
  await type(page, { Occupancy: "80", ADR: "３００", "Fees and reserve": "14" });
  await expect(page.getByTestId("plan-walk-away-rent")).toHaveText("¥1.43/m²/day");
  await type(page, { VAT: "0", Loan: "600万" });
  await expect(page.getByTestId("plan-walk-away-rent")).toHaveText("¥1.58/m²/day");
  await expect(page.getByTestId("plan-verdict")).toHaveText("Negotiate");
  await expect(page.getByRole("img", { name: "70.0% at ¥270: 125" })).toBeVisible();
  await expect(
    page.getByRole("group", { name: /^Year 2: Revenue 9,023,.*Debt cover 2\.14×$/ }),
  ).toBeVisible();
  await type(page, { "Closed for works": "6", "Rent-free time": "12", "Lease term": "10" });
  await expect(page.getByTestId("plan-walk-away-rent")).toHaveText("¥1.69/m²/day");
  await expect
    .poll(stored)
    .toMatchObject({ leaseMonths: 120, rent: { cents: 150, per: "sqmDay" } });

  await button(page, /^Open in the ROI calculator/).click();
  await expect(box(page, "Average daily rate")).toHaveValue("300");
});

test("a faulty text leaves the plan as it was on entering the box, and leaving asks", async ({
  page,
  signIn,
}) => {
  const { stored } = await openReport(page, await signIn({ credits: 1 }), { rooms: 90 });
  await button(page, "All terms").click();
  const limit = await page.getByTestId("plan-walk-away-rent").textContent();
  await type(page, { Rooms: "1OO" });
  await expect(page.getByText("Not in use. The plan keeps 90.")).toBeVisible();
  await expect(page.getByTestId("plan-walk-away-rent")).toHaveText(limit!);

  await button(page, "Back").click();
  await answer(page, "Keep editing");
  await expect(page.getByText("Not used until corrected: Rooms")).toBeVisible();
  await button(page, "Back").click();
  await answer(page, "Discard");
  await expect(box(page, "Rooms")).toHaveValue("90");

  await type(page, { Rent: "400000" });
  await expect(page.getByText("Unusually high. Is it right?")).toBeVisible();
  await page.getByRole("combobox", { name: /^Quoted in/ }).selectOption("month");
  await expect(page.getByText("Unusually high. Is it right?")).toHaveCount(0);
  await expect.poll(stored).toMatchObject({ rooms: 90, rent: { cents: 40_000_000, per: "month" } });
});

test("a tier or brand chosen side by side becomes the plan, and asks before it clears a figure", async ({
  page,
  signIn,
}) => {
  const plan = {
    areaSqm: 4500,
    rent: { cents: 220, per: "sqmDay" },
    adrCents: 40_000,
    defaultsChanged: true,
  } as const;
  const { stored } = await openReport(page, await signIn({ credits: 1 }), plan);
  await expect(page.getByText("The default costs have changed")).toBeVisible();
  await button(page, "OK").click();

  const columns = page.getByTestId("alternatives");
  await button(columns, /^Economy: Rooms 150,/).click();
  await answer(page, "Switch");
  await page.getByRole("radio", { name: "Economy brands" }).click();
  const brand = button(columns, /示例/).first();
  const [, name, chance] = /^(.*?):.* (\S+)$/.exec((await brand.getAttribute("aria-label"))!)!;
  await brand.click();
  await expect(page.getByTestId("chance")).toHaveText(chance);
  await expect
    .poll(stored)
    .toEqual({ areaSqm: 4500, rent: plan.rent, tier: "economy", brand: name });
});

test.describe("in Chinese", () => {
  test.use({ locale: "zh-CN", viewport: { width: 320, height: 568 } });

  test("a takeover typed in 万 gets the server's highest price, on the seller's lower ADR", async ({
    page,
    signIn,
  }) => {
    const { stored, appraisal } = await openReport(page, await signIn({ credits: 1 }));
    await page.getByRole("radio", { name: "接手转让" }).click();
    await type(page, {
      转让价: "650",
      客房数: "90",
      租金: "12",
      卖方所称出租率: "99",
      卖方所称房价: "260",
    });
    await button(page, "查看结论").click();
    await expect(page.getByTestId("verdict")).toBeInViewport();
    await expect.poll(stored).toMatchObject({
      upfrontCents: 650_000_000,
      rent: { cents: 12_000_000, per: "month" },
      claimedAdrCents: 26_000,
    });
    const { highestPriceCents, adrCents, occupancy, forecast } = await appraisal();
    expect([adrCents, occupancy]).toEqual([26_000, forecast.occupancy]);
    await expect(page.getByTestId("walk-away-rent")).toHaveText(
      `¥${Math.floor(highestPriceCents! / 1e6)}万`,
    );
    await expect(page.getByTestId("risks")).toContainText("卖方的说法存疑");
  });
});

test("a listing beside an owned report opens under its own terms, free, and the earlier plan stays", async ({
  page,
  signIn,
}) => {
  const user = await signIn({ credits: 1 });
  const earlier = { areaSqm: 4500, rent: { cents: 220, per: "sqmDay" } } as const;
  const { stored } = await openReport(page, user, earlier);
  const listing =
    "label=Next+door&takeover=1&upfrontCents=300000000&rooms=60&monthlyRentCents=9000000";
  for (let visit = 0; visit < 2; visit++) {
    await page.goto(`/evaluate?lat=${PIN.lat + 0.0004}&lng=${PIN.lng}&${listing}`);
    await button(page, /^Open your report/).click();
    await expect(page.getByTestId("verdict-card")).toContainText(/At a price of ¥3M.*60 rooms/);
  }
  expect(await stored()).toEqual(earlier);
  expect((await user.get<{ items: unknown[] }>("/site-reports")).body.items).toHaveLength(2);
});
