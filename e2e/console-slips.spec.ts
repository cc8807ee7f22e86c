/** What an operator does by accident, or at a bad moment, loses nothing. */
import { submitListing } from "../server/src/test/listings.ts";
import { openConsole } from "./support/console.ts";
import { button } from "./support/controls.ts";
import { expect, test } from "./support/test.ts";

test("the second click of a double click approves nothing", async ({ page, backend, operator }) => {
  const owner = await backend.signUp();
  await owner.patch("/me", { displayName: "Queue Owner" });
  const submitted = [await submitListing(owner), await submitListing(owner)];
  const approvals = [];
  page.on("request", (request) => request.url().endsWith("/approve") && approvals.push(request));
  await openConsole(page, operator, "listings");
  await expect(page.getByRole("link", { name: "Queue Owner" })).toHaveCount(2);

  const approve = button(page.getByRole("article").filter({ hasText: "Queue Owner" }), "Approve");
  await approve.first().click();
  await expect(approve).toHaveCount(1);
  await approve.hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await page.getByRole("menuitem", { name: "Audit log" }).click();
  await page.getByPlaceholder("Search").fill(submitted[0].title);
  await expect(
    page.getByRole("row", { name: `Approved a listing ${submitted[0].title}` }).first(),
  ).toBeVisible();
  expect(approvals).toHaveLength(1);
  for (const { id } of submitted) await owner.delete(`/listings/${id}`);
});

test("an article keeps its text through an ended session, and another operator's edit", async ({
  page,
  backend,
  operator,
}) => {
  const article = (await operator.post("/admin/articles", { title: "Rents", body: "Flat" })).body;
  const path = `/admin/articles/${article.id}`;
  const desk = await backend.signUp({ email: operator.email });
  await openConsole(page, desk, `articles/${article.id}`);
  await page.locator("[name=body]").fill("Mine");
  await operator.put(path, { ...article, title: "Their title", body: "Their text" });
  await desk.post("/auth/sign-out");

  await button(page, "Save").click();
  await page.getByLabel("Phone or e-mail").fill(operator.email);
  await button(page, "Send code").click();
  await page.getByLabel("Code", { exact: true }).fill(await backend.codeFor(operator.email));
  await button(page, "Sign in").click();
  await expect(page.getByText(/Save again to replace their version: Their text/)).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await operator.get(path)).body)
    .toMatchObject({ title: "Their title", body: "Mine" });
  await operator.delete(path);
});

test("a course can't be saved while its video uploads", async ({ page, operator }) => {
  const held = new Promise((resolve) => void page.route("**/api/admin/videos", resolve));
  await openConsole(page, operator, "courses/create");
  await page.locator("[name=title]").fill("Waiting");
  await page
    .locator("input[type=file]")
    .setInputFiles(new URL("../server/assets/sample-lesson.mp4", import.meta.url).pathname);
  const upload = await held;
  await expect(button(page, "Save")).toBeDisabled();
  await upload.continue();
  await expect(button(page, "Save")).toBeEnabled();
});
