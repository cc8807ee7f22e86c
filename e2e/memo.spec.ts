import { readFile } from "node:fs/promises";
import { rivalFrom } from "@hotel-invest/common/forecast";
import type { PublicAppraisal } from "@hotel-invest/common/lease";
import type { SiteReport } from "@hotel-invest/common/report";
import type { Page } from "@playwright/test";
import { readXlsx } from "hucre/xlsx";
import { blankImage } from "../server/src/test/listings.ts";
import type { TestUser } from "./support/backend.ts";
import { button } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const SHANGHAI = { lat: 31.2304, lng: 121.4737, radiusKm: 3 };
const LEASE = { areaSqm: 4500, rent: { cents: 220, per: "sqmDay" } };
/** A4 inside its margins, in CSS pixels. */
const PAPER = { width: 688, height: 1016 };

async function surveyedReport(user: TestUser, request: object) {
  const { body: report } = await user.post<SiteReport>("/site-reports", {
    ...SHANGHAI,
    ...request,
  });
  const { body: photo } = await user.post<{ id: string }>(
    "/uploads",
    await blankImage(60, 40).png().toBuffer(),
  );
  const visits = [{ date: "2027-01-04", priceCents: 28_800, roomsTaken: 60 }];
  const rival = {
    ...rivalFrom(report.hotels[0]),
    rooms: 80,
    visits,
    note: "Damp lobby",
    photoIds: [photo.id],
  };
  await user.patch(`/site-reports/${report.id}`, { survey: { rivals: [rival] } });
  return report;
}

const openShare = (page: Page) => button(page, "Share").first().click();

test("a link is made, copied, read by a guest, and revoked", async ({
  page,
  context,
  signIn,
  openAs,
}) => {
  const { id } = await surveyedReport(await signIn({ credits: 1 }), { plan: LEASE });
  // As on plain HTTP, where a page has no clipboard object.
  await page.addInitScript("delete Navigator.prototype.clipboard");
  await page.goto(`/reports/${id}`);
  const verdict = await page.getByTestId("verdict").innerText();
  await openShare(page);
  await page.getByRole("switch", { name: "Include survey photos" }).click();
  await button(page, "Make a link").click();
  const address = await page.getByTestId("memo-link").innerText();
  await button(page, "Copy link").first().click();
  await expect(button(page, "Copied")).toBeVisible();

  const chat = await context.newPage();
  await chat.setContent("<input>");
  await chat.getByRole("textbox").press("ControlOrMeta+V");
  await expect(chat.getByRole("textbox")).toHaveValue(address);

  const guest = await openAs();
  await guest.goto(address);
  await expect(guest.getByRole("heading", { level: 2 }).first()).toContainText(verdict);
  await expect(guest.locator("img")).toHaveJSProperty("naturalWidth", 60);
  await expect(guest.locator("body")).not.toContainText("Damp lobby");
  await expect(guest.locator("html")).toHaveJSProperty("scrollWidth", guest.viewportSize()!.width);
  const downloading = guest.waitForEvent("download");
  await guest.getByRole("link", { name: /workbook/ }).click();
  expect((await downloading).suggestedFilename()).toMatch(/^Site report.*\.xlsx$/);

  await button(page.getByTestId("live-link"), "Revoke").click();
  await button(page, "Revoke").last().click();
  await expect(page.getByTestId("live-link")).toHaveCount(0);
  await expect(page.getByTestId("memo-link")).toHaveCount(0);
  await guest.reload();
  await expect(guest.getByText("This link no longer opens")).toBeVisible();
});

test("the fullest memo still fits two pages, in each language", async ({ page, backend }) => {
  const user = await backend.signUp({ credits: 2 });
  const full = { ...LEASE, leaseMonths: 300, loanCents: 3e8, contributionCents: 2e7 };
  const takeover = {
    takeover: true,
    upfrontCents: 12e8,
    claimedAdrCents: 90_000,
    claimedOccupancy: 0.99,
  };
  await page.setViewportSize(PAPER);
  await page.emulateMedia({ media: "print" });
  for (const plan of [
    { ...full, tier: "luxury", rooms: 400, areaSqm: 44_000 },
    { ...full, ...takeover },
  ]) {
    const { id } = await surveyedReport(user, { plan, name: "上海市黄浦区人民大道".repeat(8) });
    for (const language of ["zh", "en"]) {
      const link = await user.post<{ url: string }>(`/site-reports/${id}/links`, { language });
      await page.goto(link.body.url);
      await expect(page.locator("html")).toHaveJSProperty("scrollWidth", PAPER.width);
      for (const at of [0, 1]) {
        const { height } = (await page.locator(".page").nth(at).boundingBox())!;
        expect(height, `page ${at + 1} in ${language}`).toBeLessThan(PAPER.height);
      }
    }
  }
});

test("both files are made offline, a user's text stays text, and notes go only if chosen", async ({
  page,
  signIn,
}) => {
  const name = '=1+1 <b id="typed">&';
  const user = await signIn({ credits: 1 });
  const report = await surveyedReport(user, { name, plan: LEASE });
  const { body: appraisal } = await user.get<PublicAppraisal>(
    `/site-reports/${report.id}/appraisal`,
  );
  const writerFetched = page.waitForResponse(
    async (reply) => reply.url().endsWith(".js") && (await reply.text()).includes("monthly_year"),
  );
  await page.goto(`/reports/${report.id}`);
  const firstPage = await (await page.request.get("/")).text();
  expect(firstPage).not.toContain(new URL((await writerFetched).url()).pathname);

  const printed = page.frameLocator("#printable-report");
  const print = async () => {
    await button(page, /^PDF/).click();
    await expect(button(page, /^PDF/)).toHaveCount(0);
  };
  await openShare(page);
  for (const part of ["notes", "photos"])
    await page.getByRole("switch", { name: `Include survey ${part}` }).click();
  await print();
  await expect(printed.locator("body")).toContainText("Damp lobby");
  await expect(printed.locator("img")).toHaveJSProperty("naturalWidth", 60);

  await page.context().setOffline(true);
  await openShare(page);
  await expect(button(page, "Make a link")).toBeDisabled();
  await print();
  await expect(printed.locator("h1").first()).toHaveText(name);
  await expect(printed.locator("#typed, img")).toHaveCount(0);
  await expect(printed.locator("body")).toContainText(
    /Sample data.*Comparable hotels.*Year by year.*risks.*Assumptions.*Sources.*60 · 75%/s,
  );
  await expect(printed.locator("body")).not.toContainText(/Damp lobby|No data/);

  await openShare(page);
  const downloading = page.waitForEvent("download");
  await button(page, /^Workbook/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("Site report - 1 1 b id typed - Sample data.xlsx");
  const { sheets } = await readXlsx(await readFile(await download.path()));
  const rowsOf = (title: string) =>
    sheets.find((sheet) => sheet.name === `${title} (Sample data)`)!.rows;
  expect(rowsOf("Summary")[0]).toEqual(["Site report", name]);
  expect(rowsOf("Lease plan")[1].slice(0, 2)).toEqual([
    "Walk-away rent",
    appraisal.walkAwayRentCents! / 100,
  ]);
  expect(rowsOf("Survey")[1]).toContain(288);
  expect(rowsOf("Survey")[1]).not.toContain("Damp lobby");
  expect(rowsOf("Hotels")).toHaveLength(1 + report.hotels.length + report.pipelineHotels.length);
});
