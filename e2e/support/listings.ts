/** Steps that the tests of browsing and of publishing share. */
import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { reviewCard } from "./console.ts";
import { expect } from "./test.ts";

/** Tests share one backend, so each finds its own listing by a word of its own. */
export const uniqueTitle = () => `Hotel ${randomUUID().slice(0, 8)}`;

export const textbox = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });
export const cards = (page: Page) => page.getByTestId("listing-card").filter({ visible: true });

export async function searchFor(page: Page, text: string) {
  await page.goto("/listings");
  await page.getByRole("searchbox").fill(text);
}

/** Presses a console button that asks for a reason, and gives one. */
export async function decideWithReason(page: Page, title: string, verb: string, reason: string) {
  await reviewCard(page, title).getByRole("button", { name: verb }).click();
  await page.getByLabel("Reason, shown to the owner").fill(reason);
  await page.getByRole("dialog").getByRole("button", { name: verb }).click();
  await expect(page.getByText("The owner will see the reason")).toBeVisible();
}

export async function fillInListing(page: Page, values: Record<string, string> = {}) {
  const usual = { Title: uniqueTitle(), Price: "500万", Rooms: "80", Area: "3,200" };
  for (const [name, text] of Object.entries({ ...usual, Address: "成都市春熙路", ...values })) {
    await textbox(page, name).fill(text);
  }
}
