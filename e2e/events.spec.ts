import { announceEvent } from "../server/src/test/content.ts";
import { openConsole } from "./support/console.ts";
import { button } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

test("acceptance check 10: an event at capacity has its Register button disabled, showing Full", async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto("/events");
  await page.getByRole("button", { name: "闭门交流会" }).click();
  await expect(page.getByText("20 of 20 seats taken")).toBeVisible();
  await expect(button(page, "Full")).toBeDisabled();
  await expect(button(page, "Register")).toHaveCount(0);

  await button(page, "Back").click();
  await page.getByRole("radio", { name: "Past" }).click();
  await page.getByRole("button", { name: "淡季收益管理实战" }).click();
  await expect(button(page, "Ended")).toBeDisabled();
});

test("a guest registers by way of sign-in, cancels, and then loses the last seat", async ({
  page,
  completeSignIn,
  backend,
  operator,
}) => {
  const event = await announceEvent(operator, { capacity: 1, startsAt: "2090-05-01T06:00:00Z" });
  await page.goto(`/events/${event.id}`);
  await button(page, "Register").click();
  await completeSignIn();
  await expect(page.getByText("1 of 1 seats taken")).toBeVisible();
  await button(page, "Cancel registration").click();
  await button(page, "Give up seat").click();
  await expect(page.getByText("0 of 1 seats taken")).toBeVisible();

  await (await backend.signUp()).post("/registrations", { eventId: event.id });
  await button(page, "Register").click();
  await expect(page.getByText("This event is full")).toBeVisible();
  await expect(button(page, "Full")).toBeDisabled();
});

test("an operator announces an event, sees who is coming, and cancels it with a notice", async ({
  page,
  signIn,
  openAs,
  operator,
}) => {
  const desk = await openConsole(await openAs(), operator, "events/create");
  await desk.getByLabel("Title").fill("Lease clinic");
  await desk.getByRole("combobox", { name: "City" }).fill("Hangzhou");
  await desk.getByRole("option", { name: "Hangzhou", exact: true }).click();
  await desk.getByLabel("Venue").fill("West Lake hall");
  await desk.getByLabel("Starts").fill("2091-03-01T14:30");
  await desk.getByLabel("Seats").fill("30");
  await button(desk, "Save").click();
  const row = desk.getByRole("row").filter({ hasText: "Lease clinic" });
  await expect(row).toContainText("2091-03-01 14:30");

  const user = await signIn();
  const [event] = (await operator.get("/admin/events")).body.items;
  expect(event).toMatchObject({ city: "330100", startsAt: "2091-03-01T06:30:00.000Z" });
  await user.post("/registrations", { eventId: event.id });
  await row.click();
  await expect(desk.getByLabel("Starts")).toHaveValue("2091-03-01T14:30");
  await expect(desk.getByRole("cell", { name: user.email })).toBeVisible();
  await button(desk, "Cancel the event").click();
  await button(desk, "Confirm").click();
  await expect(button(desk, "Cancel the event")).toHaveCount(0);
  await expect(desk.getByText("The event is cancelled").first()).toBeVisible();

  await page.goto("/");
  await expect(page.getByText("“Lease clinic” on 1 Mar will not take place.")).toBeVisible();
  await button(page, "Got it").click();
  await expect(page.getByText("Event cancelled")).toHaveCount(0);
});
