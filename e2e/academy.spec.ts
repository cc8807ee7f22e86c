import { join } from "node:path";
import { ASSETS_DIR } from "../server/src/paths.ts";
import { openConsole } from "./support/console.ts";
import { button } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

const playedTo = (page) => page.locator("video").evaluate((video) => video.currentTime);
const seek = (page, seconds) =>
  page.locator("video").evaluate((video, to) => void (video.currentTime = to), seconds);

test("a lesson really plays, resumes where it was left, and is marked finished", async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto("/academy");
  await page.getByRole("radio", { name: "Invest" }).click();
  await page.getByRole("button", { name: "选址与投资测算" }).click();
  await button(page, "Start learning").click();
  await expect.poll(() => playedTo(page)).toBeGreaterThan(0.3);
  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 320);
  await seek(page, 12);
  await expect(page.getByText(/Watched to 0:1\d/)).toBeVisible();

  await page.reload();
  await button(page, "Continue learning").click();
  await expect.poll(() => playedTo(page)).toBeGreaterThan(0);
  expect(await playedTo(page)).toBeGreaterThanOrEqual(12);
  // Finished offline, and sent on reconnecting.
  await page.context().setOffline(true);
  await seek(page, 29);
  await expect(page.locator("video")).toHaveJSProperty("ended", true);
  await page.context().setOffline(false);
  await expect(page.getByRole("button", { name: "看懂商圈" })).toContainText("Finished");

  const replaySaved = page.waitForResponse((reply) =>
    /"positionSec":[1-9],/.test(reply.request().postData() ?? ""),
  );
  await page.reload();
  await page.getByRole("button", { name: "看懂商圈" }).click();
  await replaySaved;
  await page.reload();
  await expect(page.getByRole("button", { name: "看懂商圈" })).toContainText("Finished");
});

test("a lesson resumes from a position that is still unsent, and an expired link is renewed", async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.route("**/api/progress", (route) => route.abort());
  await page.goto("/academy");
  await page.getByRole("button", { name: "选址与投资测算" }).click();
  await button(page, "Start learning").click();
  await expect.poll(() => playedTo(page)).toBeGreaterThan(0.3);
  await seek(page, 12);
  await expect(page.getByText(/Watched to 0:1\d/)).toBeVisible();

  await page.reload();
  await page.route("**/api/videos/**", (route) => route.fulfill({ status: 404 }), { times: 1 });
  await button(page, "Continue learning").click();
  await expect.poll(() => playedTo(page)).toBeGreaterThan(0);
  expect(await playedTo(page)).toBeGreaterThanOrEqual(12);
});

test("a locked course shows its outline, and plays after buying a membership", async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto("/academy");
  await page.getByRole("button", { name: "合伙与融资结构设计" }).click();
  await expect(page.getByRole("button", { name: "1. 股权怎么分" })).toBeVisible();
  await button(page, "Become a member to watch").click();
  await page.getByTestId("buy-member-month").click();
  await button(page, "Pay").click();
  await expect.poll(() => playedTo(page)).toBeGreaterThan(0);
});

test("an operator publishes a course with an uploaded video, and edits it", async ({
  page,
  backend,
  operator,
}) => {
  await openConsole(page, operator, "courses/create");
  await page.getByLabel("Title", { exact: true }).fill("Reading a lease");
  await page.getByRole("combobox", { name: "Stage" }).click();
  await page.getByRole("option", { name: "Exit" }).click();
  await page.getByLabel("Lesson title").fill("Rent steps");
  await button(page, "Save").click();
  await expect(page.getByText("This is required")).toBeVisible();
  const file = page.locator("input[type=file]");
  await file.setInputFiles({ name: "a.mp4", mimeType: "video/mp4", buffer: Buffer.from("text") });
  await expect(page.getByText("not a playable MP4 video")).toBeVisible();
  await file.setInputFiles(join(ASSETS_DIR, "sample-lesson.mp4"));
  await expect(page.getByText("Replace video")).toBeVisible();
  await button(page, "Save").click();

  await page.getByRole("cell", { name: "Reading a lease" }).click();
  const newest = async () => (await backend.guest.get("/courses?stage=exit")).body.items[0];
  const [lesson] = (await newest()).lessons;
  expect(lesson).toMatchObject({ title: "Rent steps", seconds: 30 });
  await page.getByLabel("Lesson title").fill("Rent increases");
  await button(page, "Save").click();
  await expect
    .poll(newest)
    .toMatchObject({ lessons: [{ id: lesson.id, title: "Rent increases" }] });
});
