import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { SiteReport } from "@hotel-invest/common/report";
import { runCommand } from "../server/src/test/process.ts";
import { createStorage } from "../server/src/test/storage.ts";
import type { TestUser } from "./support/backend.ts";
import { button } from "./support/controls.ts";
import { backendFixture, expect, test as onSample } from "./support/test.ts";

const hotel = (at: number, price: number, status = "open") =>
  `Hotel ${at},${(31.2304 + at / 2000).toFixed(4)},121.4737,midscale,${price},${status}`;
const csvOf = (rows: string[]) =>
  Buffer.from(["name,lat,lng,tier,list_price,status", ...rows].join("\n"));

const test = onSample.extend({
  backend: backendFixture(async () => {
    const storage = await createStorage();
    const path = join(storage.dataDir, "hotels.csv");
    await writeFile(path, csvOf(Array.from({ length: 24 }, (_, at) => hotel(at + 1, 290 + at))));
    await runCommand(storage, ["import", "hotels", path, "--datum", "gcj02"]);
    return storage;
  }),
});

async function importHotels(operator: TestUser, rows: string[]) {
  const file = await operator.post<{ id: string }>(
    "/admin/import-files?name=hotels.csv",
    csvOf(rows),
  );
  const options = { table: "hotels", datum: "gcj02", fileId: file.body.id };
  const { status, body } = await operator.post("/admin/imports", options);
  expect(status, JSON.stringify(body)).toBeLessThan(300);
}

test("a report says that newer data exists, and running it again names what changed", async ({
  page,
  signIn,
  operator,
}) => {
  const user = await signIn({ credits: 2 });
  const plan = { rent: { cents: 50, per: "sqmDay" } };
  const { body: old } = await user.post<SiteReport>("/site-reports", {
    lat: 31.2304,
    lng: 121.4737,
    radiusKm: 2,
    plan,
  });
  await importHotels(operator, [hotel(0, 420), hotel(1, 400), hotel(2, 291, "closed")]);

  await page.goto(`/reports/${old.id}`);
  await expect(page.getByText("1 new, 1 gone, 1 changed price")).toBeVisible();
  await button(page, "Update").click();
  await button(page, "Run it again").click();
  await button(page, /^What changed since/).click();
  const changes = page.getByTestId("changes");
  await expect(changes).toContainText(
    /Verdict.*Opened.*Hotel 0.*Closed.*Hotel 2.*Price moves.*Hotel 1.*\+¥\d+ on your forecast price¥290 → ¥400/s,
  );
  await expect(changes).toContainText(/Forecast price¥\d+Was ¥\d+/);

  await button(page, /^Open the report of/).click();
  await expect(page.getByText(/^You ran this again on/).last()).toBeVisible();
});
