import type { Page } from "@playwright/test";
import { expect, test } from "./support/test.ts";

async function type(page: Page, figures: Record<string, string>) {
  for (const [label, text] of Object.entries(figures)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
}

const FIGURES = {
  Rooms: "100",
  "Average daily rate": "300",
  Occupancy: "0.8",
  "Monthly rent": "250,000",
  "Franchise fees": "40000",
  Staff: "13万",
  Energy: "50000",
  "Other costs": "30000",
  "Upfront investment": "10,000,000",
};

test("acceptance check 5: revenue 720,000, profit 220,000, payback 45.5 months; a guest signs in to save it", async ({
  page,
  completeSignIn,
}) => {
  await page.goto("/roi");
  await type(page, { ...FIGURES, "Scenario name (optional)": "Bund" });
  await expect(page.getByTestId("roi-revenue")).toContainText("¥720,000");
  await expect(page.getByTestId("roi-profit")).toContainText("¥220,000");
  await expect(page.getByTestId("roi-payback")).toContainText("45.5 months");
  await expect(page.getByTestId("roi-annualReturn")).toContainText("26.4%");

  await page.getByRole("button", { name: "Save scenario" }).click();
  await completeSignIn();
  await expect(page.getByText("Scenario saved")).toBeVisible();
  await page.goto("/scenarios");
  await expect(page.getByText("Bund")).toBeVisible();
  await page.getByRole("button", { name: "Open in calculator" }).click();
  await expect(page.getByLabel("Staff", { exact: true })).toHaveValue("130000");
});

test("acceptance check 6: costs above revenue show No payback, and bad figures show no result", async ({
  page,
}) => {
  await page.goto("/roi?rooms=junk");
  await type(page, { ...FIGURES, "Monthly rent": "600000" });
  await expect(page.getByTestId("roi-payback")).toContainText("No payback");
  await expect(page.getByTestId("roi-profit")).toContainText("−¥130,000");

  await type(page, { Occupancy: "80", Energy: "1。2。3" });
  await expect(page.getByText("Occupancy must be between 0 and 1")).toBeVisible();
  await expect(page.getByText("Enter an amount")).toBeVisible();
  await expect(page.getByTestId("roi-payback")).toContainText("—");
});
