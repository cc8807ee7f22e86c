import type { Page } from "@playwright/test";
import type { TestUser } from "./backend.ts";

/** Turns `page` into an operator's desk, open at one of the console's paths. */
export async function openConsole(page: Page, operator: TestUser, path: string): Promise<Page> {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.addInitScript((token) => localStorage.setItem("console.token", token), operator.token);
  await page.goto(`/admin/#/${path}`);
  return page;
}

/** An item in a queue that awaits the operator's decision. */
export const reviewCard = (desk: Page, title: string) =>
  desk.getByRole("article").filter({ hasText: title });
